import { setCompanyTimeZone } from "../dates";
import { isBehindPlan } from "../team";

setCompanyTimeZone("Asia/Kolkata");

const parseTime = time => Date.parse(`2027-01-12T${time}:00+05:30`);
const buildEntry = fields => ({
    startAt: "2027-01-12T09:05:00+05:30",
    plannedStopCount: 10,
    ...fields,
});

// At 14:00, five of nine hours have passed: 10 × (5/9 − 0.15) = 4.06 stops are due.
test.each([
    ["09:30", 0, false],
    ["14:00", 4, true],
    ["14:00", 5, false],
    ["21:00", 9, false],
])("at %s, %i of 10 stops visited gives isBehind=%s", (time, visitedStopCount, expected) => {
    expect(isBehindPlan(buildEntry({ visitedStopCount }), parseTime(time))).toBe(expected);
});

test("someone who has not started is not also behind", () => {
    const entry = buildEntry({ startAt: null, visitedStopCount: 0 });

    expect(isBehindPlan(entry, parseTime("14:00"))).toBe(false);
});
