import { formatDate, formatWeekday } from "../../Config/formatters";
import { getWeekday } from "../../Domain/dates";

/** "Monday" */
export const formatWeekdayOfDate = date => formatWeekday(getWeekday(date));

/** "every Monday", "Mon 18 Jan" */
export const formatPlanDay = ({ kind, date }) =>
    kind === "DAILY" ? formatDate(date) : `every ${formatWeekdayOfDate(date)}`;
