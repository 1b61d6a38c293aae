import { formatAge, formatCount, formatTime, joinDetails } from "../../Config/formatters";
import { NON_VISIT_REASON_LABELS } from "../../Config/labels";

const STATUS_CHIPS = {
    ON_DUTY: { label: "On duty", tone: "primary" },
    IN_VISIT: { label: "In a visit", tone: "success" },
    NOT_STARTED: { label: "Not started", tone: "error" },
    ON_LEAVE: { label: "On leave", tone: "violet" },
    ENDED: { label: "Day ended", tone: "neutral" },
};

/** Returns the `StatusChip` props for a member of `buildTeamMembers`. */
export const getStatusChip = (member, now) => {
    if (member.isLocationOff) {
        return { label: "Location off", tone: "warning", icon: "alert-triangle" };
    }
    if (member.isStale) {
        const label = member.lastSeenAt ? formatAge(member.lastSeenAt, now) : "No location";
        return { label, tone: "neutral", icon: "wifi-off" };
    }
    if (member.status === "NOT_STARTED" && member.nonVisitReason) {
        return { label: NON_VISIT_REASON_LABELS[member.nonVisitReason], tone: "violet" };
    }
    return STATUS_CHIPS[member.status];
};

export const getAvatarTone = (member, now) => {
    const { tone } = getStatusChip(member, now);
    return tone === "success" ? "primary" : tone;
};

const describeVisits = ({ visitCount, plannedStopCount }) =>
    plannedStopCount > 0
        ? `${visitCount} of ${formatCount(plannedStopCount, "visit")}`
        : formatCount(visitCount, "visit");

/** "7 of 12 visits · 3 orders", or the plan of someone who has not started. */
export const describeProgress = member => {
    if (member.startAt) {
        return joinDetails(describeVisits(member), formatCount(member.orderCount, "order"));
    }
    if (member.status === "ON_LEAVE") {
        return "Approved leave";
    }
    return member.plannedStopCount > 0
        ? `${formatCount(member.plannedStopCount, "stop")} planned`
        : "No stops planned";
};

/** "1 min ago", "Last seen 11:52 am", "Ended 6:04 pm", or null before the day has started. */
export const describeLastUpdate = ({ isOnDuty, isStale, lastSeenAt, endAt }, now) => {
    if (!isOnDuty) {
        return endAt && `Ended ${formatTime(endAt)}`;
    }
    if (!lastSeenAt) {
        return "No position yet";
    }
    return isStale ? `Last seen ${formatTime(lastSeenAt)}` : `Seen ${formatAge(lastSeenAt, now)}`;
};

export const describeDutyCount = members =>
    `${members.filter(({ isOnDuty }) => isOnDuty).length} of ${members.length} on duty`;
