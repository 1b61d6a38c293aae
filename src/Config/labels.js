import { joinDetails } from "./formatters";

// The words that users see for the API's enum values.

export const ROLE_LABELS = { SE: "Sales executive", HEAD: "Area head", ADMIN: "Administrator" };

export const CUSTOMER_TYPE_LABELS = {
    RETAILER: "Retailer",
    DISTRIBUTOR: "Distributor",
    DEALER: "Dealer",
};

export const VISIT_OUTCOME_LABELS = {
    ORDER: "Order taken",
    NO_ORDER: "No order",
    SHOP_CLOSED: "Shop closed",
};

export const FEEDBACK_KIND_LABELS = { COMPLAINT: "Complaint", FEEDBACK: "Feedback" };

export const PROMOTION_TYPE_LABELS = {
    RETAILER_MEET: "Retailer meet",
    CLUSTER_MEET: "Cluster meet",
    OTHER: "Other activity",
};

export const LEAVE_TYPE_LABELS = { CASUAL: "Casual", SICK: "Sick", EARNED: "Earned" };

export const LEAVE_STATUS_LABELS = {
    PENDING: "Pending",
    APPROVED: "Approved",
    REJECTED: "Rejected",
    CANCELLED: "Cancelled",
};

export const REPORT_KIND_LABELS = { EOD: "End-of-day report", NON_VISIT: "Non-visit report" };

export const NON_VISIT_REASON_LABELS = {
    TRAINING: "Training",
    LEAVE: "Leave",
    OFFICE: "Office work",
    OTHER: "Other",
};

/** "End-of-day report", "Non-visit report · Training" */
export const describeReport = ({ kind, nonVisitReason }) =>
    joinDetails(REPORT_KIND_LABELS[kind], NON_VISIT_REASON_LABELS[nonVisitReason]);

/** Converts a table of labels to the `[{value, label}]` options of a picker or a chip row. */
export const toOptions = labels =>
    Object.entries(labels).map(([value, label]) => ({ value, label }));

export const toUserOption = ({ id, name, employeeCode, role }) => ({
    value: id,
    label: name,
    description: joinDetails(employeeCode, ROLE_LABELS[role]),
});
