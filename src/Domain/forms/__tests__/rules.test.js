import { PRICE_TEXT } from "../rules";

describe("PRICE_TEXT", () => {
    test("reads a decimal comma", () => {
        expect(PRICE_TEXT.parse("120,50")).toBe("120.50");
    });

    test.each(["", "1,200", "1.005", "-1", "10000000"])("refuses %p", text => {
        expect(PRICE_TEXT.safeParse(text).success).toBe(false);
    });
});
