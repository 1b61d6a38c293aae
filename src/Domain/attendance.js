import { getAutoCloseTime } from "./dates";
import { isSessionOpen } from "./duty";
import { findApprovedLeave } from "./leave";
import { selectCountedOnDate, sortOldestFirst } from "./records";

/** Adds the phone's records that the server lacks, and applies the changes still to upload. */
const overlayRecords = (serverRecords = [], localRecords) => {
    const recordsById = new Map(serverRecords.map(record => [record.id, record]));
    for (const record of localRecords) {
        if (record.uploadStatus || !recordsById.has(record.id)) {
            recordsById.set(record.id, { ...recordsById.get(record.id), ...record });
        }
    }
    return [...recordsById.values()];
};

/**
 * Returns the user's own attendance on `date`: `serverDay`, which may be undefined, completed with
 * the phone's collections in `local`.
 */
export const mergeOwnDay = (serverDay, { leaveRequests, report, ...local }, date) => {
    const mergeCollection = name =>
        overlayRecords(serverDay?.[name], selectCountedOnDate(local[name], date));

    return {
        date,
        route: [],
        gaps: [],
        distanceKm: null,
        ...serverDay,
        ...Object.fromEntries(Object.keys(local).map(name => [name, mergeCollection(name)])),
        report: serverDay?.report ?? report,
        leave: serverDay?.leave ?? findApprovedLeave(leaveRequests, date) ?? null,
    };
};

/** Returns the day's visits in time order, each with its `number` and its `orders`. */
export const numberVisits = ({ visits, orders }) =>
    sortOldestFirst(visits, "checkInAt").map((visit, index) => ({
        ...visit,
        number: index + 1,
        orders: orders.filter(order => order.visitId === visit.id),
    }));

/** Returns `{startAt, endAt}` over all `sessions`; `endAt` is null until the last one has ended. */
export const getDutyInterval = sessions => {
    const sortedSessions = sortOldestFirst(sessions, "startAt");
    return { startAt: sortedSessions[0].startAt, endAt: sortedSessions.at(-1).endAt ?? null };
};

const getEndType = (session, isLastSession, now) => {
    if (isSessionOpen(session, now)) {
        return "ON_DUTY";
    }
    if (!session.endAt || session.flags?.includes("AUTO_CLOSED")) {
        return "AUTO_CLOSED";
    }
    return isLastSession ? "DAY_ENDED" : "DUTY_PAUSED";
};

/** Returns the day's events in time order, as `{key, type, at, session?, visit?, gap?}`. */
export const buildTimeline = (day, now) => {
    const sessions = sortOldestFirst(day.sessions, "startAt");
    const sessionEvents = sessions.flatMap((session, index) => [
        {
            key: `start-${session.id}`,
            type: index === 0 ? "DAY_STARTED" : "DUTY_RESUMED",
            at: session.startAt,
            session,
        },
        {
            key: `end-${session.id}`,
            type: getEndType(session, index === sessions.length - 1, now),
            at: session.endAt ?? new Date(getAutoCloseTime(session.startAt)).toISOString(),
            session,
        },
    ]);
    const activityEvents = [
        ...numberVisits(day).map(visit => ({
            key: visit.id,
            type: "VISIT",
            at: visit.checkInAt,
            visit,
        })),
        ...day.gaps.map(gap => ({ key: `gap-${gap.startAt}`, type: "GAP", at: gap.startAt, gap })),
    ];
    // The sort is stable, so events at the same instant keep this order.
    return sortOldestFirst(
        [...sessionEvents.slice(0, -1), ...activityEvents, ...sessionEvents.slice(-1)],
        "at",
    );
};
