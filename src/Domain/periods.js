import { addDays, addMonths, getWeekDates, toMonth } from "./dates";

/** Returns `{startDate, endDate}` of the "DAY", "WEEK" or "MONTH" that contains `date`. */
export const getPeriod = (unit, date) => {
    if (unit === "DAY") {
        return { startDate: date, endDate: date };
    }
    if (unit === "WEEK") {
        const dates = getWeekDates(date);
        return { startDate: dates[0], endDate: dates.at(-1) };
    }
    const month = toMonth(date);
    return { startDate: `${month}-01`, endDate: addDays(`${addMonths(month, 1)}-01`, -1) };
};
