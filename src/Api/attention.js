import { useApiQuery, useApiWrite, usePagedQuery } from "./useApiQuery";

/** @typedef {import("./schema").components["schemas"]["AttentionItem"]} AttentionItem */
/** @typedef {import("./schema").components["schemas"]["AttentionSummary"]} AttentionSummary */

/** `data` is an array of `AttentionItem`. */
export const useAttentionItems = isReviewed => usePagedQuery("/attention", { isReviewed });

/** `data` is an `AttentionSummary`. */
export const useAttentionSummary = () => useApiQuery("/attention/summary");

/** Returns `saveReview(item, isReviewed)`. */
export const useSaveReview = () => {
    const sendWrite = useApiWrite();
    return ({ kind, recordId }, isReviewed) =>
        sendWrite(api => api.put("/attention/reviews", { kind, recordId, isReviewed }));
};
