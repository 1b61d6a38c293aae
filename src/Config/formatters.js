import moment from "moment-timezone";
import { setCompanyTimeZone } from "../Domain/dates";
import { MINUTE_MS } from "./constants";

/** Keeps a figure and its unit on one line. */
export const NO_BREAK_SPACE = "\u00A0";

const createNumberFormats = currency => {
    const locale = currency === "INR" ? "en-IN" : "en";
    const createMoneyFormat = digitCount =>
        new Intl.NumberFormat(locale, {
            style: "currency",
            currency,
            minimumFractionDigits: digitCount,
            maximumFractionDigits: digitCount,
        });
    return {
        count: new Intl.NumberFormat(locale),
        exactMoney: createMoneyFormat(2),
        roundedMoney: createMoneyFormat(0),
    };
};

let numberFormats = createNumberFormats("INR");

/** Applies the company's time zone and currency to every formatter. */
export const configureFormats = ({ timeZone, currency }) => {
    setCompanyTimeZone(timeZone);
    numberFormats = createNumberFormats(currency);
};

/** Formats minor units for a price or an order's total: "₹2,334.50". */
export const formatMoney = minorUnits => numberFormats.exactMoney.format(minorUnits / 100);

/** Formats minor units for a summary figure: "₹1,24,500". */
export const formatRoundedMoney = minorUnits => numberFormats.roundedMoney.format(minorUnits / 100);

export const formatNumber = value => numberFormats.count.format(value);

/** "1 stop", "12 stops" */
export const formatCount = (count, singular, plural = `${singular}s`) =>
    `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Rounds down, so that 100% is shown only for a target that has been met. */
export const formatPercent = percent => `${formatNumber(Math.floor(percent))}%`;

export const formatKilometres = distanceKm => `${distanceKm.toFixed(1)}${NO_BREAK_SPACE}km`;

/** "350 m", "1.1 km" */
export const formatDistance = distanceM =>
    distanceM < 995
        ? `${Math.round(distanceM / 10) * 10}${NO_BREAK_SPACE}m`
        : formatKilometres(distanceM / 1000);

/** "6 min", "3 h 05 min" */
export const formatDuration = durationMs => {
    const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
    if (minuteCount < 60) {
        return `${minuteCount} min`;
    }
    return `${Math.floor(minuteCount / 60)} h ${String(minuteCount % 60).padStart(2, "0")} min`;
};

/** "9:12 am" */
export const formatTime = instant => moment(instant).format(`h:mm${NO_BREAK_SPACE}a`);

/** "Tue 12 Jan", with the year when it is not the current one. Takes a date or an instant. */
export const formatDate = date =>
    moment(date).format(moment().isSame(date, "year") ? "ddd D MMM" : "ddd D MMM YYYY");

/** "9:12 am – 6:04 pm", or "Since 9:12 am" without `endAt`. */
export const formatTimeRange = (startAt, endAt) =>
    endAt ? `${formatTime(startAt)} – ${formatTime(endAt)}` : `Since ${formatTime(startAt)}`;

/** "Tue 12 Jan, 9:12 am" */
export const formatFullDateTime = instant => `${formatDate(instant)}, ${formatTime(instant)}`;

/** "9:12 am" for today, otherwise "Tue 12 Jan, 9:12 am". */
export const formatDateTime = instant =>
    moment().isSame(instant, "day") ? formatTime(instant) : formatFullDateTime(instant);

/** "18 Jan" */
export const formatShortDate = date => moment(date).format("D MMM");

/** "18 Jan", "18–19 Jan", "30 Jan – 2 Feb" */
export const formatDateRange = (startDate, endDate) => {
    const end = formatShortDate(endDate);
    if (startDate === endDate) {
        return end;
    }
    return moment(startDate).isSame(endDate, "month")
        ? `${moment(startDate).format("D")}–${end}`
        : `${formatShortDate(startDate)} – ${end}`;
};

/** "January 2027". Takes a month or a date. */
export const formatMonth = month => moment(month).format("MMMM YYYY");

export const formatMonthName = month => moment(month).format("MMMM");

/** "Mon" */
export const formatShortWeekday = date => moment(date).format("ddd");

/** "Monday" for weekday 1. */
export const formatWeekday = weekday => moment().isoWeekday(weekday).format("dddd");

/** "just now", "12 min ago", "3 h ago", "2 days ago" */
export const formatAge = (instant, now = Date.now()) => {
    const minuteCount = moment(now).diff(instant, "minutes");
    if (minuteCount < 1) {
        return "just now";
    }
    if (minuteCount < 60) {
        return `${minuteCount} min ago`;
    }
    const hourCount = Math.floor(minuteCount / 60);
    return hourCount < 24
        ? `${hourCount} h ago`
        : `${formatCount(Math.floor(hourCount / 24), "day")} ago`;
};

export const formatCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** "KR" for "Kavya Rao". */
export const formatInitials = name =>
    name
        .trim()
        .split(/\s+/)
        .slice(0, 2)
        .map(word => Array.from(word)[0])
        .join("")
        .toUpperCase();

/** Joins the parts that are present: "11:05 am · Order ₹4,260". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(" · ");
