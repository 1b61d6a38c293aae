import { screen } from "@testing-library/react-native";
import { buildCustomer } from "../../../../test/helpers/factories";
import { renderApp } from "../../../../test/helpers/renderApp";
import { enterText, pressControl } from "../../../../test/helpers/userActions";

const CUSTOMERS = [
    buildCustomer({ id: "tamil", name: "முருகன் ஸ்டோர்ஸ்" }),
    buildCustomer({ id: "devanagari", name: "शर्मा किराना", type: "DEALER" }),
];

const renderCustomers = customers => renderApp({ route: "Customers", sync: { customers } });

test.each([
    ["முருக", "முருகன் ஸ்டோர்ஸ்"],
    ["किराना", "शर्मा किराना"],
])(
    "field case 17: searching for %s finds the customer in that script",
    async (query, expectedName) => {
        await renderCustomers(CUSTOMERS);

        await enterText("Search by name, code or phone", query);

        expect(await screen.findByText("1 customer")).toBeOnTheScreen();
        expect(screen.getByText(expectedName)).toBeOnTheScreen();
    },
);

test("the type filter keeps only that type", async () => {
    await renderCustomers(CUSTOMERS);

    await pressControl("radio", "Dealer");

    expect(await screen.findByText("1 customer")).toBeOnTheScreen();
    expect(screen.getByText("शर्मा किराना")).toBeOnTheScreen();
});

test("a user whose only customer is inactive sees the empty state", async () => {
    await renderCustomers([buildCustomer({ active: false })]);

    expect(await screen.findByText("No customers in your territories.")).toBeOnTheScreen();
});
