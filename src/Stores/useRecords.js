import { useEffect, useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { indexById } from "../Domain/records";
import { useAccount } from "./ServicesContext";

/** Returns the cached records of collection `name`, merged with the queued writes. */
export const useRecords = name => {
    const { records } = useAccount();
    return useSyncExternalStore(records.subscribe, () => records.getAll(name));
};

export const useRecordsById = name => {
    const records = useRecords(name);
    return useMemo(() => indexById(records), [records]);
};

export const useRecord = (name, id) => useRecords(name).find(record => record.id === id);

/** Returns `{user, company}`. */
export const useProfile = () => {
    const { records } = useAccount();
    return useSyncExternalStore(records.subscribe, records.getProfile);
};

/** Returns whether collection `name` is on the phone, and reads it from storage if it is deferred. */
export const useIsCached = name => {
    const { cache } = useAccount();
    const isCached = useStore(cache.store, ({ collections }) => collections[name] !== undefined);
    useEffect(() => {
        if (!isCached) {
            cache.loadDeferredCollections();
        }
    }, [cache, isCached]);
    return isCached;
};
