import fc from "fast-check";
import { parseMoney, sumMoney, toDecimalString } from "../money";

test.each([
    ["120.50", 12050],
    ["120.5", 12050],
    ["120", 12000],
    ["0.07", 7],
    ["4.35", 435],
])("parseMoney(%s) is %d minor units", (decimalString, minorUnits) => {
    expect(parseMoney(decimalString)).toBe(minorUnits);
});

test("every safe amount survives a round trip through its decimal string", () => {
    const survivesRoundTrip = minorUnits => parseMoney(toDecimalString(minorUnits)) === minorUnits;

    fc.assert(fc.property(fc.maxSafeNat(), survivesRoundTrip), { seed: 1 });
});

test("sumMoney has no float error", () => {
    expect(sumMoney(["0.10", "0.20"])).toBe(30);
});
