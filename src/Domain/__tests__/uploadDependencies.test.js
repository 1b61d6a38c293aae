import { findDependants, isBlocked } from "../uploadDependencies";

const buildEntry = (id, fields) => ({ id, status: "PENDING", dependsOn: [], ...fields });

const isLastEntryBlocked = (...entries) =>
    isBlocked(entries.at(-1), entryId => entries.find(({ id }) => id === entryId));

test.each([
    ["PENDING", true],
    ["FAILED", true],
    ["ACKNOWLEDGED", false],
])("an order behind a %s check-in has isBlocked=%s", (status, expected) => {
    const order = buildEntry("order", { dependsOn: ["visit"] });

    expect(isLastEntryBlocked(buildEntry("visit", { status }), order)).toBe(expected);
});

test("a check-in waits for the previous check-out", () => {
    const nextVisit = buildEntry("visit", { after: "checkOut" });

    expect(isLastEntryBlocked(buildEntry("checkOut"), nextVisit)).toBe(true);
});

describe("after a visit to a refused outlet", () => {
    const entries = [
        buildEntry("outlet", { status: "FAILED" }),
        buildEntry("visit2", { dependsOn: ["outlet"], after: "checkOut1" }),
        buildEntry("checkOut2", { dependsOn: ["visit2"] }),
        buildEntry("visit3", { after: "checkOut2" }),
    ];

    test("the next check-in does not wait for that visit's check-out", () => {
        expect(isLastEntryBlocked(...entries)).toBe(false);
    });

    test("the next check-in still waits for the check-out before that visit", () => {
        expect(isLastEntryBlocked(buildEntry("checkOut1"), ...entries)).toBe(true);
    });

    test("only that visit and its check-out depend on the outlet", () => {
        expect(findDependants("outlet", entries)).toEqual([entries[1], entries[2]]);
    });
});
