import {
    addDays,
    countDays,
    getAutoCloseTime,
    getWeekDates,
    setCompanyTimeZone,
    toDate,
} from "../dates";

beforeEach(() => setCompanyTimeZone("Asia/Kolkata"));

test("a date changes at the company's midnight", () => {
    expect(toDate("2027-01-11T18:29:59Z")).toBe("2027-01-11");
    expect(toDate("2027-01-11T18:30:00Z")).toBe("2027-01-12");
});

test("a week runs from Monday to Sunday", () => {
    const dates = getWeekDates("2027-01-17");

    expect([dates[0], dates[6]]).toEqual(["2027-01-11", "2027-01-17"]);
});

test("a change to daylight saving time loses no date", () => {
    setCompanyTimeZone("Europe/London");

    expect(countDays("2027-03-27", "2027-03-29")).toBe(3);
    expect(addDays("2027-03-28", 1)).toBe("2027-03-29");
});

test.each(["00:00:00", "23:59:30"])("a session started at %s closes on its own date", time => {
    expect(getAutoCloseTime(`2027-01-12T${time}+05:30`)).toBe(Date.parse("2027-01-12T23:59+05:30"));
});
