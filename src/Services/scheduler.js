import { SECOND_MS } from "../Config/constants";
import { configureFormats } from "../Config/formatters";
import { watchLeaveDecisions } from "./sync/leaveNotifications";

const CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Decides when one account uploads, syncs and rechecks its tracking. */
export const createScheduler = account => {
    const { platform, cache, connectionStore, records, sync, tracker } = account;
    const queues = [account.uploadQueue, account.pingQueue];
    let cleanupFunctions = [];
    let nextCheckTime = 0;

    const isRunning = () => cleanupFunctions.length > 0;

    /** Called by a timer and for each position, since either can stall in the background. */
    const runDueWork = () => {
        if (!isRunning()) {
            return;
        }
        queues.forEach(queue => queue.sendDueEntries());
        sync.synchronizeIfDue();
        if (performance.now() >= nextCheckTime) {
            nextCheckTime = performance.now() + CHECK_INTERVAL_MS / 2;
            tracker.updateTracking();
            // A draft stays after a storage failure, so the next check tries again.
            account.visits.queueInterruptedDiscussion().catch(() => {});
            account.orders.closeEndedCart().catch(() => {});
        }
    };

    /** Sends both queues at once. Pings go last too, since they wait for their session's start. */
    const sendUploads = async () => {
        await Promise.all(queues.map(queue => queue.sendNow()));
        await account.pingQueue.sendDueEntries();
    };

    /** Uploads and syncs at once: on a new connection, on return to the app, on pull to refresh. */
    const refresh = async () => {
        tracker.updateTracking();
        sendUploads();
        await sync.synchronize();
    };

    /** Called when the queue of writes has nothing more that it can send. */
    const finishUploadRun = () => {
        if (!isRunning()) {
            return;
        }
        const hasAcknowledgedWrites = account.uploadQueue.getAcknowledgedEntries().length > 0;
        if (hasAcknowledgedWrites && connectionStore.getState().isOnline) {
            sync.synchronize();
        }
        // Off duty, the system may suspend the app before the next periodic check.
        if (account.getActiveSession() === null) {
            tracker.updateTracking();
        }
    };

    const applyConnectivity = isConnected =>
        isConnected ? refresh() : connectionStore.setState({ isOnline: false });

    const applyCacheChange = ({ collections }, { collections: previousCollections }) => {
        if (collections.profiles !== previousCollections.profiles) {
            configureFormats(records.getProfile().company);
        }
        if (collections.dutySessions !== previousCollections.dutySessions) {
            tracker.updateTracking();
        }
    };

    const start = () => {
        const timer = setInterval(runDueWork, CHECK_INTERVAL_MS);
        cleanupFunctions = [
            () => clearInterval(timer),
            cache.store.subscribe(applyCacheChange),
            watchLeaveDecisions({ records, notifications: platform.notifications }),
            platform.connectivity.subscribe(applyConnectivity),
        ];
        runDueWork();
    };

    const stop = async () => {
        cleanupFunctions.splice(0).forEach(cleanUp => cleanUp());
        await Promise.all([tracker.stop(), ...queues.map(queue => queue.stop())]);
        await sync.waitUntilIdle();
    };

    return { start, stop, refresh, sendUploads, runDueWork, finishUploadRun };
};
