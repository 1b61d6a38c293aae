import { MINUTE_MS } from "../../Config/constants";
import { setCompanyTimeZone } from "../dates";
import { computeDutyDurationMs } from "../duty";

const DATE = "2027-01-12";
const getInstant = time => `${DATE}T${time}+05:30`;

setCompanyTimeZone("Asia/Kolkata");

test("the sessions of a day add up, and an open one ends at 23:59", () => {
    const sessions = [
        { startAt: getInstant("09:00"), endAt: getInstant("10:00") },
        { startAt: getInstant("23:00"), endAt: null },
    ];

    expect(computeDutyDurationMs(sessions, Date.parse("2027-01-14"))).toBe(119 * MINUTE_MS);
});
