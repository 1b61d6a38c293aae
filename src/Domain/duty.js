import { getAutoCloseTime } from "./dates";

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
