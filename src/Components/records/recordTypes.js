import { formatCount, formatMoney, joinDetails } from "../../Config/formatters";
import { FEEDBACK_KIND_LABELS, PROMOTION_TYPE_LABELS } from "../../Config/labels";
import { parseMoney } from "../../Domain/money";

// What the shared list, form and detail screens need to know about each kind of record. `kind` is
// its key in WRITE_KINDS, and `summarizeRecord` returns the texts of its row.

export const FEEDBACK = {
    kind: "feedback",
    title: "Product feedback",
    icon: "message-square",
    tone: "pink",
    formRoute: "FeedbackForm",
    detailRoute: "FeedbackDetail",
    createLabel: "New feedback",
    saveLabel: "Save feedback",
    savedMessage: "Feedback saved",
    emptyTitle: "No feedback yet",
    emptyMessage: "Record what a customer says about a product, with a photo.",
    summarizeRecord: record => ({
        title: record.customerName,
        subtitle: joinDetails(FEEDBACK_KIND_LABELS[record.kind], record.itemName),
        excerpt: record.text,
    }),
};

export const COMPETITOR_RECORD = {
    kind: "competitorRecord",
    title: "Competitor info",
    icon: "eye",
    tone: "violet",
    formRoute: "CompetitorForm",
    detailRoute: "CompetitorDetail",
    createLabel: "New competitor info",
    saveLabel: "Save competitor info",
    savedMessage: "Competitor info saved",
    emptyTitle: "No competitor info yet",
    emptyMessage: "Record a rival product, its price and its scheme when you see one.",
    summarizeRecord: record => ({
        title: joinDetails(record.brand, record.product),
        subtitle: joinDetails(
            record.price && formatMoney(parseMoney(record.price)),
            record.customerName,
        ),
        excerpt: record.scheme || record.notes,
    }),
};

export const PROMOTION = {
    kind: "promotion",
    title: "Promotional activity",
    icon: "flag",
    tone: "red",
    formRoute: "PromotionForm",
    detailRoute: "PromotionDetail",
    createLabel: "New activity",
    saveLabel: "Save activity",
    savedMessage: "Activity saved",
    emptyTitle: "No activities yet",
    emptyMessage: "Record a retailer meet, a cluster meet or another promotion.",
    summarizeRecord: record => ({
        title: record.place,
        subtitle: joinDetails(
            PROMOTION_TYPE_LABELS[record.type],
            formatCount(record.attendees, "attendee"),
        ),
        excerpt: record.notes,
    }),
};

export const COACHING_CALL = {
    kind: "coachingCall",
    title: "Coaching",
    icon: "award",
    tone: "amber",
    formRoute: "CoachingForm",
    detailRoute: "CoachingDetail",
    createLabel: "New coaching call",
    saveLabel: "Save coaching call",
    savedMessage: "Coaching call saved",
    emptyTitle: "No coaching calls yet",
    emptyMessage: "Notes from a day in the market with a head appear here.",
    summarizeRecord: record => ({
        title: record.seNames.join(", "),
        subtitle: record.markets,
        excerpt: record.observations,
    }),
};

export const RECORD_TYPES = [FEEDBACK, COMPETITOR_RECORD, PROMOTION, COACHING_CALL];

export const getAuthorName = record => record.userName ?? record.headName;
