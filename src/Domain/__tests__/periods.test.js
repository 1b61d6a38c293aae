import { getPeriod } from "../periods";

test.each([
    ["DAY", "2027-01-12", "2027-01-12", "2027-01-12"],
    ["WEEK", "2027-01-03", "2026-12-28", "2027-01-03"],
    ["MONTH", "2028-02-10", "2028-02-01", "2028-02-29"],
])("the %s of %s lasts from %s to %s", (unit, date, startDate, endDate) => {
    expect(getPeriod(unit, date)).toEqual({ startDate, endDate });
});
