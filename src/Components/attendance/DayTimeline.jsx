import { useState } from "react";
import { formatDuration, formatTime, formatTimeRange, joinDetails } from "../../Config/formatters";
import { buildTimeline } from "../../Domain/attendance";
import TimelineRow from "../TimelineRow";
import VisitSheet from "./VisitSheet";
import VisitTimelineRow from "./VisitTimelineRow";

const describeBoundary = (title, icon, at, note) => ({
    title,
    icon,
    tone: "primary",
    isFilled: true,
    subtitle: joinDetails(formatTime(at), note),
});

const getClockNote = session => session.flags?.includes("CLOCK_SKEW") && "phone clock was wrong";
const getOverlapNote = session => session.flags?.includes("OVERLAP") && "another session began";

/** Returns the `TimelineRow` props for each event type other than a visit. */
const EVENT_DESCRIBERS = {
    DAY_STARTED: ({ at, session }) =>
        describeBoundary("Day started", "play", at, getClockNote(session)),
    DUTY_RESUMED: ({ at, session }) =>
        describeBoundary("Back on duty", "play", at, getClockNote(session)),
    DUTY_PAUSED: ({ at, session }) =>
        describeBoundary("Off duty", "pause", at, getOverlapNote(session)),
    DAY_ENDED: ({ at, session }) =>
        describeBoundary("Day ended", "check", at, getOverlapNote(session)),
    ON_DUTY: () => ({ title: "On duty now", icon: "navigation", tone: "primary" }),
    AUTO_CLOSED: ({ session }) => ({
        title: "Closed automatically at 11:59\u00A0pm",
        subtitle:
            session.lastActivityAt &&
            `Last recorded activity ${formatTime(session.lastActivityAt)}`,
        icon: "moon",
        tone: "warning",
    }),
    GAP: ({ gap: { startAt, endAt } }, now) => ({
        title: `No location for ${formatDuration((endAt ? Date.parse(endAt) : now) - Date.parse(startAt))}`,
        subtitle: formatTimeRange(startAt, endAt),
        icon: "wifi-off",
        tone: "warning",
    }),
};

const DayTimeline = ({ day, now }) => {
    const [openVisitId, setOpenVisitId] = useState(null);
    const events = buildTimeline(day, now);
    const openVisit = events.find(({ key }) => key === openVisitId)?.visit;

    return (
        <>
            {events.map((event, index) => {
                const edgeProps = { isFirst: index === 0, isLast: index === events.length - 1 };
                return event.visit ? (
                    <VisitTimelineRow
                        key={event.key}
                        visit={event.visit}
                        onPress={() => setOpenVisitId(event.key)}
                        {...edgeProps}
                    />
                ) : (
                    <TimelineRow
                        key={event.key}
                        {...EVENT_DESCRIBERS[event.type](event, now)}
                        {...edgeProps}
                    />
                );
            })}
            {openVisit && <VisitSheet visit={openVisit} onClose={() => setOpenVisitId(null)} />}
        </>
    );
};

export default DayTimeline;
