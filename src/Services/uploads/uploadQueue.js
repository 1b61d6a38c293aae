import { AppError } from "../../Api/errors";
import { isUpdateKind, sendQueuedWrite } from "../../Api/writes";
import { findDependants, isBlocked } from "../../Domain/uploadDependencies";
import { openEntryStore } from "./entryStore";
import { createQueueRunner } from "./queueRunner";

/** A write that creates a record takes the record's ID, so that other writes can depend on it. */
const createEntry = ({ dependsOn = [], ...write }) => {
    const { kind, recordId } = write;
    const ids = dependsOn.filter(Boolean);
    return isUpdateKind(kind)
        ? { ...write, id: `${recordId}.${kind}`, dependsOn: [recordId, ...ids] }
        : { ...write, id: recordId, dependsOn: ids };
};

/**
 * Opens one user's first-in, first-out queue of writes. An acknowledged entry stays in the queue
 * until a sync has brought its record into the cache.
 */
export const openUploadQueue = async ({ storage, api, fileSystem, onAcknowledged, onIdle }) => {
    const entryStore = await openEntryStore(storage);
    const { getEntry, getEntries } = entryStore;

    const removeEntryFile = ({ file }) => file && fileSystem.removeFile(file.area, file.name);

    const selectBatch = dueEntries => {
        const entry = dueEntries.find(candidate => !isBlocked(candidate, getEntry));
        return entry ? [entry] : [];
    };

    const sendBatch = async ([entry]) => {
        const result = await sendQueuedWrite(api, entry);
        await entryStore.updateEntries([entry.id], { status: "ACKNOWLEDGED", result });
        onAcknowledged();
    };

    const runner = createQueueRunner({ entryStore, api, selectBatch, sendBatch, onIdle });

    /**
     * Stores all of `writes` or none, then starts uploading. Confirm to the user only after this
     * resolves. A write is `{kind, recordId, body, record, dependsOn?, after?, file?}`, where
     * `record` holds the fields that screens show until the server's version arrives.
     */
    const enqueue = async (...writes) => {
        await entryStore.addEntries(writes.map(createEntry));
        runner.sendDueEntries();
    };

    /** A file goes after its entry: an entry that outlived its file could never be resent. */
    const removeEntries = async entries => {
        await entryStore.removeEntries(entries.map(({ id }) => id));
        await Promise.all(entries.map(removeEntryFile));
    };

    /** Removes the failed entry `entryId` and the entries that depend on it. */
    const discardEntry = async entryId => {
        const entry = getEntry(entryId);
        if (entry?.status !== "FAILED") {
            throw new AppError("not_discardable", `entry_id=${entryId} has not failed`);
        }
        await removeEntries([entry, ...findDependants(entryId, getEntries())]);
        runner.sendDueEntries();
    };

    return {
        ...runner,
        store: entryStore.store,
        getEntry,
        getEntries,
        getAcknowledgedEntries: () =>
            getEntries().filter(({ status }) => status === "ACKNOWLEDGED"),
        enqueue,
        removeEntries,
        discardEntry,
    };
};
