import { z } from "zod";
import { formatDate } from "../../Config/formatters";
import { countDays } from "../dates";
import { findFirstOverlapDate, MAX_LEAVE_DAY_COUNT } from "../leave";
import { requireText } from "./rules";

/** Names the first date of `range` that one of `requests` already covers. Null without one. */
export const describeOverlap = (requests, range) => {
    const overlapDate = findFirstOverlapDate(requests, range);
    return (
        overlapDate && `You already have leave on ${formatDate(overlapDate)}. Choose other dates.`
    );
};

const findRangeError = (requests, range) => {
    const dayCount = countDays(range.from, range.to);
    if (dayCount < 1) {
        return "The last day can't be before the first day.";
    }
    if (dayCount > MAX_LEAVE_DAY_COUNT) {
        return `One request covers up to ${MAX_LEAVE_DAY_COUNT} days.`;
    }
    return describeOverlap(requests, range);
};

/** Returns the schema of a new request by a user who already has `requests`. */
export const createLeaveSchema = requests =>
    z
        .object({
            type: z.string(),
            from: z.string().min(1, "Choose the first day."),
            to: z.string().min(1, "Choose the last day."),
            reason: requireText("Give a reason for your leave."),
        })
        .superRefine(({ from, to }, context) => {
            const message = from && to && findRangeError(requests, { from, to });
            if (message) {
                context.addIssue({ code: "custom", path: ["to"], message });
            }
        });
