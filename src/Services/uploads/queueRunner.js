import { isRefusal } from "../../Api/errors";
import { computeBackoffMs } from "../../Domain/backoff";

/** After this many failures while the API is healthy, an entry stops blocking later entries. */
const MAX_BLOCKING_FAILURE_COUNT = 5;

/** Returns a deadline on the monotonic clock, which a change of the phone's time does not move. */
const computeRetryTime = failureCount => performance.now() + computeBackoffMs(failureCount);

/**
 * Sends the entries of `entryStore`, one request at a time, and retries without limit.
 *
 * `selectBatch(dueEntries)` picks the entries of the next request; an empty array means none.
 * `sendBatch(batch)` sends them and records the acknowledgement.
 * `onIdle()` is called when nothing more can be sent.
 */
export const createQueueRunner = ({ entryStore, api, selectBatch, sendBatch, onIdle }) => {
    const entryFailures = new Map();
    let queueFailureCount = 0;
    let queueRetryTime = 0;
    let activeRun = null;
    let retryTimer = null;
    let isStopped = false;

    const isDue = ({ id, status }) =>
        status === "PENDING" && (entryFailures.get(id)?.retryTime ?? 0) <= performance.now();

    /** Defers `batch` alone once it has failed often enough, and until then the whole queue. */
    const scheduleRetry = async batch => {
        const isApiHealthy = (await api.fetchHealth()) !== null;
        const failureCount =
            (entryFailures.get(batch[0].id)?.failureCount ?? 0) + Number(isApiHealthy);
        const isBlocking = !isApiHealthy || failureCount < MAX_BLOCKING_FAILURE_COUNT;
        const retryTime = isBlocking ? 0 : computeRetryTime(failureCount);
        batch.forEach(({ id }) => entryFailures.set(id, { failureCount, retryTime }));
        if (isBlocking) {
            queueRetryTime = computeRetryTime(++queueFailureCount);
        }
    };

    const attemptBatch = async batch => {
        try {
            await sendBatch(batch);
        } catch (error) {
            if (!isRefusal(error)) {
                await scheduleRetry(batch);
                return;
            }
            const { code, message, fields } = error;
            await entryStore.updateEntries(
                batch.map(({ id }) => id),
                { status: "FAILED", error: { code, message, fields } },
            );
        }
        batch.forEach(({ id }) => entryFailures.delete(id));
        queueFailureCount = 0;
    };

    const findNextBatch = () =>
        isStopped || queueRetryTime > performance.now()
            ? []
            : selectBatch(entryStore.getEntries().filter(isDue));

    const startRetryTimer = () => {
        const now = performance.now();
        const retryTimes = [...entryFailures.values()].map(({ retryTime }) => retryTime);
        const nextTime = Math.min(...[queueRetryTime, ...retryTimes].filter(time => time > now));
        clearTimeout(retryTimer);
        if (!isStopped && Number.isFinite(nextTime)) {
            retryTimer = setTimeout(sendDueEntries, Math.ceil(nextTime - now));
        }
    };

    const sendBatches = async firstBatch => {
        for (let batch = firstBatch; batch.length > 0; batch = findNextBatch()) {
            await attemptBatch(batch);
        }
        activeRun = null;
        startRetryTimer();
        onIdle?.();
    };

    /** Sends whatever is due. Resolves when the queue is empty, blocked or backing off. */
    const sendDueEntries = async () => {
        if (activeRun === null) {
            const batch = findNextBatch();
            if (batch.length === 0) {
                startRetryTimer();
                return;
            }
            activeRun = sendBatches(batch);
        }
        await activeRun;
    };

    /** Like `sendDueEntries`, without waiting for the backoff deadlines. */
    const sendNow = async () => {
        await activeRun;
        queueRetryTime = 0;
        entryFailures.forEach(failure => Object.assign(failure, { retryTime: 0 }));
        await sendDueEntries();
    };

    /** Makes the failed entries among `ids` pending again, and sends at once. */
    const retryEntries = async ids => {
        const failedIds = ids.filter(id => entryStore.getEntry(id)?.status === "FAILED");
        await entryStore.updateEntries(failedIds, { status: "PENDING", error: undefined });
        await sendNow();
    };

    const stop = async () => {
        isStopped = true;
        clearTimeout(retryTimer);
        await activeRun;
    };

    return { sendDueEntries, sendNow, retryEntries, stop };
};
