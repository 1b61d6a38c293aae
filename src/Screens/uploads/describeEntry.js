import {
    formatCount,
    formatDate,
    formatDateRange,
    formatDateTime,
    formatMoney,
    joinDetails,
} from "../../Config/formatters";
import {
    FEEDBACK_KIND_LABELS,
    PROMOTION_TYPE_LABELS,
    REPORT_KIND_LABELS,
} from "../../Config/labels";
import { parseMoney } from "../../Domain/money";

const describeTotal = ({ total }) => formatMoney(parseMoney(total));
const describePhotos = ({ photoUrls }) =>
    photoUrls.length > 0 && formatCount(photoUrls.length, "photo");

/** For each write kind: its icon, its tone, and a function from a queue entry to its title. */
const DESCRIPTIONS = {
    dutyStart: ["play", "green", () => "Day started"],
    dutyEnd: ["square", "red", () => "Day ended"],
    locationStatus: [
        "crosshair",
        "amber",
        ({ body }) => `Location switched ${body.isLocationOff ? "off" : "on"}`,
    ],
    customer: ["user-plus", "green", ({ body }) => joinDetails("New outlet", body.name)],
    stopSkip: ["skip-forward", "amber", () => "Skipped stop"],
    checkIn: ["map-pin", "indigo", () => "Check-in"],
    checkOut: ["log-out", "indigo", () => "Check-out"],
    discussion: ["edit-3", "indigo", () => "Discussion note"],
    order: ["shopping-bag", "blue", ({ record }) => joinDetails("Order", describeTotal(record))],
    orderCancel: [
        "x-circle",
        "red",
        ({ record }) => joinDetails("Order cancellation", describeTotal(record)),
    ],
    report: [
        "clipboard",
        "amber",
        ({ body }) => `${REPORT_KIND_LABELS[body.kind]}, ${formatDate(body.date)}`,
    ],
    leave: ["calendar", "green", ({ body }) => `Leave, ${formatDateRange(body.from, body.to)}`],
    leaveCancel: [
        "calendar",
        "red",
        ({ record }) => `Leave cancellation, ${formatDateRange(record.from, record.to)}`,
    ],
    photo: ["image", "cyan", () => "Photo"],
    feedback: [
        "message-square",
        "pink",
        ({ body }) => joinDetails(FEEDBACK_KIND_LABELS[body.kind], describePhotos(body)),
    ],
    competitorRecord: ["eye", "violet", ({ body }) => joinDetails("Competitor info", body.brand)],
    promotion: [
        "flag",
        "red",
        ({ body }) => joinDetails(PROMOTION_TYPE_LABELS[body.type], describePhotos(body)),
    ],
    coachingCall: ["award", "violet", () => "Coaching call"],
};

/** Returns the `ListRow` props that describe a queue entry. */
const describeEntry = entry => {
    const [icon, tone, getTitle] = DESCRIPTIONS[entry.kind];
    const subtitle = joinDetails(entry.record?.customerName, formatDateTime(entry.createdAt));
    return { icon, tone, title: getTitle(entry), subtitle };
};

export default describeEntry;
