import { useStore } from "zustand";
import { countUnsentUploads } from "../Services/auth/userStorage";
import { useAccount } from "./ServicesContext";

export const useIsOnline = () => useStore(useAccount().connectionStore, state => state.isOnline);

export const useSyncedAt = () => useStore(useAccount().cache.store, state => state.syncedAt);

/** Returns `{isSyncing, error}`. */
export const useSyncState = () => useStore(useAccount().sync.store);

export const useWriteEntries = () => {
    const { uploadQueue } = useAccount();
    return useStore(uploadQueue.store, uploadQueue.getEntries);
};

export const usePingEntries = () => {
    const { pingQueue } = useAccount();
    return useStore(pingQueue.store, pingQueue.getEntries);
};

/** Returns `{unsentCount, hasFailedUploads}`. */
export const useUploadCounts = () => {
    const writeEntries = useWriteEntries();
    const pingEntries = usePingEntries();
    return {
        unsentCount: countUnsentUploads(writeEntries, pingEntries.length),
        hasFailedUploads: [...writeEntries, ...pingEntries].some(
            ({ status }) => status === "FAILED",
        ),
    };
};

/** Returns `refreshAll()`, which uploads, syncs and refetches the queries. */
export const useRefreshAll = () => {
    const { scheduler, queryClient } = useAccount();
    return () => Promise.all([scheduler.refresh(), queryClient.invalidateQueries()]);
};
