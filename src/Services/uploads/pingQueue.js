import { MAX_PING_BATCH_SIZE } from "../../Config/constants";
import { isUnsent } from "../../Domain/uploadDependencies";
import { openEntryStore } from "./entryStore";
import { createQueueRunner } from "./queueRunner";

const getIds = entries => entries.map(({ id }) => id);

/**
 * Opens one user's queue of location pings. It is separate from the queue of writes, so that a
 * slow photo does not delay the live marker. `getWriteEntry(id)` reads that other queue.
 */
export const openPingQueue = async ({ storage, api, getWriteEntry }) => {
    const entryStore = await openEntryStore(storage);
    let lastUploadTime = null;

    /** A batch holds one session's pings, because the server refuses a batch as a whole. */
    const selectBatch = dueEntries => {
        const firstEntry = dueEntries.find(({ ping }) => !isUnsent(getWriteEntry(ping.sessionId)));
        return dueEntries
            .filter(({ ping }) => ping.sessionId === firstEntry?.ping.sessionId)
            .slice(0, MAX_PING_BATCH_SIZE);
    };

    const sendBatch = async batch => {
        await api.post("/pings", { pings: batch.map(({ ping }) => ping) });
        lastUploadTime = Date.now();
        await entryStore.removeEntries(getIds(batch));
    };

    const runner = createQueueRunner({ entryStore, api, selectBatch, sendBatch });

    const enqueue = async ping => {
        await entryStore.addEntries([{ id: ping.id, ping }]);
        runner.sendDueEntries();
    };

    const getFailedIds = () =>
        getIds(entryStore.getEntries().filter(({ status }) => status === "FAILED"));

    return {
        ...runner,
        store: entryStore.store,
        getEntries: entryStore.getEntries,
        getLastUploadTime: () => lastUploadTime,
        enqueue,
        retryFailedPings: () => runner.retryEntries(getFailedIds()),
        discardFailedPings: () => entryStore.removeEntries(getFailedIds()),
    };
};
