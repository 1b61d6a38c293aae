import { formatCount, formatDate, joinDetails, NO_BREAK_SPACE } from "../../Config/formatters";
import { LEAVE_TYPE_LABELS } from "../../Config/labels";
import { countDays } from "../../Domain/dates";

// With no-break spaces, a long range wraps between its two dates.
const formatUnbrokenDate = date => formatDate(date).replaceAll(" ", NO_BREAK_SPACE);

/** "Mon 18 Jan", "Mon 18 Jan – Tue 19 Jan" */
export const formatLeaveDates = ({ from, to }) =>
    from === to ? formatDate(from) : `${formatUnbrokenDate(from)} – ${formatUnbrokenDate(to)}`;

/** "Casual leave · 2 days" */
export const formatLeaveSummary = ({ type, from, to }) =>
    joinDetails(`${LEAVE_TYPE_LABELS[type]} leave`, formatCount(countDays(from, to), "day"));
