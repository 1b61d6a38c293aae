import { createStore } from "zustand/vanilla";
import { MINUTE_MS, SECOND_MS, SYNC_INTERVAL_MS } from "../../Config/constants";
import { createSerialExecutor } from "../storage/serialExecutor";

const RETRY_INTERVAL_MS = 20 * SECOND_MS;
/** On Android the timeout covers the reply's body, and a large catalogue takes minutes on 2G. */
const REQUEST_OPTIONS = { timeout: 3 * MINUTE_MS };

/** Keeps `cache` current. `store` holds `isSyncing` and the `error` of the last attempt. */
export const createSync = ({ api, cache, uploadQueue }) => {
    const store = createStore(() => ({ isSyncing: false, error: null }));
    const runSerially = createSerialExecutor();
    let waitingSync = null;
    let nextSyncTime = 0;

    const runSync = async () => {
        waitingSync = null;
        store.setState({ isSyncing: true });
        let error = null;
        try {
            // Only a sync that starts after an acknowledgement is certain to include its record.
            const acknowledgedEntries = uploadQueue.getAcknowledgedEntries();
            const reply = await api.get("/sync", { since: cache.getSince() }, REQUEST_OPTIONS);
            await cache.storeReply(reply);
            await uploadQueue.removeEntries(acknowledgedEntries);
        } catch (syncError) {
            error = syncError;
        }
        nextSyncTime = performance.now() + (error ? RETRY_INTERVAL_MS : SYNC_INTERVAL_MS);
        store.setState({ isSyncing: false, error });
    };

    /** Resolves after a sync that started no earlier than this call. Never rejects. */
    const synchronize = () => (waitingSync ??= runSerially(runSync));

    const synchronizeIfDue = () => {
        if (!store.getState().isSyncing && performance.now() >= nextSyncTime) {
            synchronize();
        }
    };

    return { store, synchronize, synchronizeIfDue, waitUntilIdle: () => runSerially(() => {}) };
};
