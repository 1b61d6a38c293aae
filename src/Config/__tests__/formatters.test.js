import { COMPANY } from "../../../test/helpers/factories";
import { MINUTE_MS } from "../constants";
import * as formatters from "../formatters";

const NOW = "2027-01-12T10:00:00+05:30";

beforeEach(() => {
    formatters.configureFormats(COMPANY);
    jest.useFakeTimers({ now: new Date(NOW) });
});
afterEach(() => jest.useRealTimers());

test.each([
    ["formatMoney", [12_345_650], "₹1,23,456.50"],
    ["formatRoundedMoney", [12_450_049], "₹1,24,500"],
    ["formatCount", [1, "stop"], "1 stop"],
    ["formatCount", [0, "stop"], "0 stops"],
    ["formatPercent", [99.9], "99%"],
    ["formatDistance", [994], "990 m"],
    ["formatDistance", [995], "1.0 km"],
    ["formatDuration", [185 * MINUTE_MS], "3 h 05 min"],
    ["formatDuration", [-MINUTE_MS], "0 min"],
    ["formatDate", ["2026-12-31"], "Thu 31 Dec 2026"],
    ["formatDateTime", ["2027-01-11T18:30:00Z"], "12:00 am"],
    ["formatDateTime", ["2027-01-11T18:29:00Z"], "Mon 11 Jan, 11:59 pm"],
    ["formatDateRange", ["2027-01-18", "2027-01-19"], "18–19 Jan"],
    ["formatDateRange", ["2027-01-30", "2027-02-02"], "30 Jan – 2 Feb"],
    ["formatAge", ["2027-01-12T10:05:00+05:30"], "just now"],
    ["formatAge", ["2027-01-11T10:00:00+05:30"], "1 day ago"],
    ["formatInitials", [" kavya  rao nair"], "KR"],
])("%s(%j) is %s", (name, args, expected) => {
    expect(formatters[name](...args).replaceAll("\u00a0", " ")).toBe(expected);
});

test("another currency brings its own symbol and digit grouping", () => {
    formatters.configureFormats({ timeZone: "Europe/London", currency: "GBP" });

    expect(formatters.formatMoney(12_345_650)).toBe("£123,456.50");
});
