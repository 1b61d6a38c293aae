import { getAutoCloseTime } from "./dates";
import { isCounted } from "./records";

export const isSessionOpen = (session, now) =>
    !session.endAt && now < getAutoCloseTime(session.startAt);

/** Returns the time worked in `sessions` up to `now`. An open session ends at 23:59 at the latest. */
export const computeDutyDurationMs = (sessions, now) =>
    sessions.reduce((durationMs, { startAt, endAt }) => {
        const endTime = endAt ? Date.parse(endAt) : Math.min(now, getAutoCloseTime(startAt));
        return durationMs + Math.max(0, endTime - Date.parse(startAt));
    }, 0);

export const findOpenVisit = (visits, session) =>
    visits.find(visit => visit.sessionId === session?.id && !visit.checkOutAt) ?? null;

/** Returns the report in force on `date`, or null. A visit supersedes a non-visit report. */
export const findReportInForce = (reports, visits, date) => {
    const hasVisits = visits.some(visit => visit.date === date && isCounted(visit));
    const isSuperseded = report =>
        report.isSuperseded || (report.kind === "NON_VISIT" && hasVisits);
    return (
        reports.find(
            report => report.date === date && isCounted(report) && !isSuperseded(report),
        ) ?? null
    );
};
