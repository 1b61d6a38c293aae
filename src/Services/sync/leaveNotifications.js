import { formatDateRange } from "../../Config/formatters";

const DECISION_TITLES = { APPROVED: "Leave approved", REJECTED: "Leave rejected" };

/** Shows a notification when a sync decides a pending request. Returns an unsubscribe function. */
export const watchLeaveDecisions = ({ records, notifications }) => {
    let previousRequests = records.getAll("leaveRequests");

    return records.subscribe(() => {
        const pendingIds = previousRequests
            .filter(({ status }) => status === "PENDING")
            .map(({ id }) => id);
        previousRequests = records.getAll("leaveRequests");

        for (const { id, status, from, to, comment } of previousRequests) {
            if (status in DECISION_TITLES && pendingIds.includes(id)) {
                const body = [formatDateRange(from, to), comment].filter(Boolean).join(": ");
                notifications.showNotification({ id, title: DECISION_TITLES[status], body });
            }
        }
    });
};
