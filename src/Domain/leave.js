import { isCounted } from "./records";

export const MAX_LEAVE_DAY_COUNT = 366;

/**
 * Returns true for a pending request that has not been refused or cancelled on this phone. A queued
 * cancellation sets `isCancelRequested` and leaves `status` alone, since a decision can precede it.
 */
export const isAwaitingDecision = request =>
    request.status === "PENDING" && !request.isCancelRequested && isCounted(request);

/** Returns the first date of `from..to` on which the user has pending or approved leave, or null. */
export const findFirstOverlapDate = (requests, { from, to }) =>
    requests
        .filter(request => request.status === "APPROVED" || isAwaitingDecision(request))
        .filter(request => request.from <= to && request.to >= from)
        .map(request => (request.from > from ? request.from : from))
        .sort()[0] ?? null;

export const findApprovedLeave = (requests, date) =>
    requests.find(({ status, from, to }) => status === "APPROVED" && from <= date && date <= to);
