import { buildTimeline, mergeOwnDay } from "../attendance";
import { setCompanyTimeZone } from "../dates";

setCompanyTimeZone("Asia/Kolkata");

const DATE = "2027-01-12";
const formatInstant = time => `${DATE}T${time}:00+05:30`;
const buildSession = (start, end, flags = []) => ({
    id: start,
    startAt: formatInstant(start),
    endAt: end && formatInstant(end),
    flags,
});
const listEventTypes = (day, now = formatInstant("20:00")) =>
    buildTimeline({ visits: [], orders: [], gaps: [], ...day }, Date.parse(now)).map(
        ({ type }) => type,
    );

describe("buildTimeline", () => {
    test("orders the events of two sessions by time", () => {
        const types = listEventTypes({
            sessions: [buildSession("14:00", "18:00"), buildSession("09:00", "14:00")],
            visits: [{ id: "visit-1", checkInAt: formatInstant("15:00") }],
            gaps: [{ startAt: formatInstant("10:00") }],
        });

        expect(types).toEqual([
            "DAY_STARTED",
            "GAP",
            "DUTY_PAUSED",
            "DUTY_RESUMED",
            "VISIT",
            "DAY_ENDED",
        ]);
    });

    test("ends a session of zero length after its start", () => {
        const types = listEventTypes({ sessions: [buildSession("09:00", "09:00")] });

        expect(types).toEqual(["DAY_STARTED", "DAY_ENDED"]);
    });

    test("shows a session without an end as auto-closed after 23:59", () => {
        const day = { sessions: [buildSession("09:00", null)] };

        expect(listEventTypes(day).at(-1)).toBe("ON_DUTY");
        expect(listEventTypes(day, "2027-01-13T08:00:00+05:30").at(-1)).toBe("AUTO_CLOSED");
    });
});

test("mergeOwnDay applies a queued check-out and keeps the server's travel distance", () => {
    const serverVisit = { id: "visit-1", date: DATE, checkOutAt: null, travelDistanceM: 900 };
    const queuedVisit = {
        id: "visit-1",
        date: DATE,
        checkOutAt: formatInstant("10:00"),
        uploadStatus: "QUEUED",
    };

    const day = mergeOwnDay(
        { visits: [serverVisit] },
        { visits: [queuedVisit], leaveRequests: [] },
        DATE,
    );

    expect(day.visits).toEqual([{ ...queuedVisit, travelDistanceM: 900 }]);
});
