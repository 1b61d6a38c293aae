import moment from "moment-timezone";

// A `date` is a "YYYY-MM-DD" string in the company's time zone. An `instant` is an ISO 8601
// timestamp or a number of milliseconds since the epoch.
const DATE_FORMAT = "YYYY-MM-DD";

/** Makes every date calculation and format use `timeZone` instead of the phone's zone. */
export const setCompanyTimeZone = timeZone => {
    moment.tz.setDefault(timeZone);
};

export const getNowIso = () => new Date().toISOString();

export const toDate = instant => moment(instant).format(DATE_FORMAT);

export const getToday = () => toDate(Date.now());

/** Returns the "YYYY-MM" month of `date`. */
export const toMonth = date => date.slice(0, 7);

export const getHour = instant => moment(instant).hour();

export const addDays = (date, dayCount) => moment(date).add(dayCount, "days").format(DATE_FORMAT);

export const addMonths = (month, monthCount) =>
    moment(month).add(monthCount, "months").format("YYYY-MM");

/** Returns the number of dates from `startDate` to `endDate`, both included. */
export const countDays = (startDate, endDate) => moment(endDate).diff(startDate, "days") + 1;

/** Returns 1 for Monday to 7 for Sunday. */
export const getWeekday = date => moment(date).isoWeekday();

/** Returns the seven dates, Monday first, of the week that contains `date`. */
export const getWeekDates = date =>
    Array.from({ length: 7 }, (_, index) => addDays(date, index + 1 - getWeekday(date)));

/** Returns 23:59 on the date of `startAt`, in milliseconds since the epoch. */
export const getAutoCloseTime = startAt =>
    moment(startAt).set({ hour: 23, minute: 59, second: 0, millisecond: 0 }).valueOf();
