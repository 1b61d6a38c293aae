import { buildCustomer, SHOP_POSITION } from "../../../test/helpers/factories";
import { findPossibleDuplicates } from "../outletDuplicates";

const FAR_POSITION = { lat: 12.98, lng: 77.59 };
const CUSTOMERS = [
    buildCustomer({ name: "Sri Balaji Stores", phone: "+91 98450 12345" }),
    buildCustomer({ name: "முருகன் ஸ்டோர்ஸ்" }),
];

test.each([
    ["the same phone, written differently", { phone: "09845012345" }, ["SAME_PHONE"]],
    ["a similar name nearby", { name: "Shri Balaji Store" }, ["SIMILAR_NAME"]],
    ["a similar Tamil name nearby", { name: "முருகன் ஸ்டோர்" }, ["SIMILAR_NAME"]],
    ["the same name 1 km away", { name: "Sri Balaji Stores", position: FAR_POSITION }, []],
    ["the same name with no position", { name: "Sri Balaji Stores", position: null }, []],
    ["another name and no phone", {}, []],
])("findPossibleDuplicates with %s", (_, fields, expectedReasons) => {
    const outlet = { name: "Ganesh Traders", phone: "", position: SHOP_POSITION, ...fields };

    const duplicates = findPossibleDuplicates(outlet, CUSTOMERS);

    expect(duplicates.map(({ reason }) => reason)).toEqual(expectedReasons);
});
