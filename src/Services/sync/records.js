import { isUpdateKind, WRITE_KINDS } from "../../Api/writes";
import { mergeRecords } from "../../Domain/records";

const NO_RECORDS = [];
const UPLOAD_STATUSES = { PENDING: "QUEUED", FAILED: "FAILED" };

const convertEntryToChange = ({ kind, recordId, record, result, status }) => ({
    recordId,
    isUpdate: isUpdateKind(kind),
    fields: result ?? record,
    uploadStatus: UPLOAD_STATUSES[status],
});

/** The one source for screens: the cached server state merged with the queued writes. */
export const createRecords = ({ cache, uploadQueue, initialProfile }) => {
    const memoizedMerges = new Map();

    const getCached = name => cache.store.getState().collections[name] ?? NO_RECORDS;

    const mergeEntries = (name, entries) =>
        mergeRecords(
            getCached(name),
            entries
                .filter(({ kind }) => WRITE_KINDS[kind].collection === name)
                .map(convertEntryToChange),
        );

    /** Returns the records of collection `name`; the same array until its inputs change. */
    const getAll = name => {
        const cachedRecords = getCached(name);
        const entries = uploadQueue.getEntries();
        const memoized = memoizedMerges.get(name);
        if (memoized?.cachedRecords === cachedRecords && memoized.entries === entries) {
            return memoized.records;
        }
        const records = mergeEntries(name, entries);
        memoizedMerges.set(name, { cachedRecords, entries, records });
        return records;
    };

    const subscribe = listener => {
        const subscriptions = [cache.store, uploadQueue.store].map(store =>
            store.subscribe(listener),
        );
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
    };

    return {
        getAll,
        getCached,
        /** Returns the records as the server has confirmed them, without unsent writes. */
        getConfirmed: name => mergeEntries(name, uploadQueue.getAcknowledgedEntries()),
        /** Returns `{user, company}`. */
        getProfile: () => getCached("profiles")[0] ?? initialProfile,
        subscribe,
    };
};
