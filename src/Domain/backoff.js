import { MINUTE_MS, SECOND_MS } from "../Config/constants";

const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = MINUTE_MS;

/** Returns the jittered delay before the next attempt, after `failureCount` (1 or more) failures. */
export const computeBackoffMs = failureCount =>
    Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS) *
    (0.5 + Math.random() / 2);
