import { QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import { createApiClient } from "../../Api/client";
import { configureFormats } from "../../Config/formatters";
import { createBackgroundWork } from "../backgroundWork";
import { createDuty, findActiveSession } from "../field/duty";
import { createOrders } from "../field/orders";
import { createVisits } from "../field/visits";
import { createScheduler } from "../scheduler";
import { openDrafts } from "../storage/drafts";
import { openCache } from "../sync/cache";
import { createRecords } from "../sync/records";
import { createSync } from "../sync/sync";
import { createPositionSource } from "../tracking/positionSource";
import { createTracker } from "../tracking/tracker";
import { openPingQueue } from "../uploads/pingQueue";
import { openUploadQueue } from "../uploads/uploadQueue";
import { createUserStorage } from "./userStorage";

/** Requests fail fast instead of pausing offline, so that a screen can show its last copy. */
const QUERY_OPTIONS = {
    queries: { networkMode: "always", retry: false, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: Infinity },
};

/**
 * Opens everything that belongs to one signed-in user, from storage alone. Nothing is sent until
 * `scheduler.start()`. `profile` is the `{user, company}` of the sign-in reply.
 */
export const openAccount = async ({ platform, profile, accessToken, onAccessRevoked }) => {
    const storage = createUserStorage(platform.keyValueStorage, profile.user.id);
    const connectionStore = createStore(() => ({ isOnline: true }));
    const api = createApiClient({
        platform,
        userId: profile.user.id,
        initialAccessToken: accessToken,
        onReachabilityChange: isOnline => connectionStore.setState({ isOnline }),
        onAccessRevoked,
    });

    const cache = await openCache(storage.cache);
    const drafts = await openDrafts(storage.drafts);
    const uploadQueue = await openUploadQueue({
        storage: storage.writes,
        api,
        fileSystem: platform.fileSystem,
        onAcknowledged: () => pingQueue.sendDueEntries(),
        onIdle: () => scheduler.finishUploadRun(),
    });
    const pingQueue = await openPingQueue({
        storage: storage.pings,
        api,
        getWriteEntry: uploadQueue.getEntry,
    });
    const records = createRecords({ cache, uploadQueue, initialProfile: profile });
    configureFormats(records.getProfile().company);

    const account = { platform, api, connectionStore, cache, drafts, records };
    account.uploadQueue = uploadQueue;
    account.pingQueue = pingQueue;
    account.queryClient = new QueryClient({ defaultOptions: QUERY_OPTIONS });
    account.sync = createSync(account);
    account.getActiveSession = () => findActiveSession(account);
    account.positionSource = createPositionSource(platform.location);
    account.backgroundWork = createBackgroundWork(account);
    account.tracker = createTracker({ ...account, onPosition: () => scheduler.runDueWork() });
    account.visits = createVisits(account);
    account.orders = createOrders({ ...account, getOpenVisit: account.visits.getOpenVisit });
    account.duty = createDuty(account);
    const scheduler = createScheduler(account);
    return { ...account, scheduler };
};

/** Stops the account's work. Once this resolves, it writes nothing more to its cache or drafts. */
export const closeAccount = async account => {
    account.api.cancelRequests();
    await account.scheduler.stop();
    await account.drafts.close();
    account.queryClient.clear();
};
