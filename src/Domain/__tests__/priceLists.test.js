import { findNextPriceList, findPriceListInForce, getPriceListStatus } from "../priceLists";

const buildList = (id, effectiveFrom, createdAt = "2027-01-01T10:00:00Z") => ({
    id,
    effectiveFrom,
    createdAt,
});

const LISTS = [
    buildList("march", "2027-03-01"),
    buildList("february-draft", "2027-02-01"),
    buildList("february", "2027-02-01", "2027-01-02T10:00:00Z"),
    buildList("january", "2027-01-01"),
    buildList("december", "2026-12-01"),
];

test.each([
    ["2026-11-30", undefined],
    ["2027-01-31", "january"],
    ["2027-02-01", "february"],
])("the list in force on %s is %s", (date, expectedId) => {
    expect(findPriceListInForce(LISTS, date)?.id).toBe(expectedId);
});

test("the next list is the last upload for the nearest future date", () => {
    expect(findNextPriceList(LISTS, "2027-01-15").id).toBe("february");
});

test("a list is replaced by a later date in force, or by a later upload for its own date", () => {
    const statuses = LISTS.map(list => getPriceListStatus(list, LISTS, "2027-01-15"));

    expect(statuses).toEqual(["SCHEDULED", "REPLACED", "SCHEDULED", "IN_FORCE", "REPLACED"]);
});
