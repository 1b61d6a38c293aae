import { COMPETITOR_RECORD_SCHEMA } from "../fieldRecordForms";

const priceSchema = COMPETITOR_RECORD_SCHEMA.shape.price;

test.each([
    ["", null],
    [" 120.50 ", "120.50"],
    ["120,5", "120.5"],
])("the price %j is sent as %j", (text, expectedPrice) => {
    expect(priceSchema.parse(text)).toBe(expectedPrice);
});

test.each(["1,200", "-5", "12.345", "10000000", "free"])("the price %j is refused", text => {
    expect(priceSchema.safeParse(text).success).toBe(false);
});
