import { createStore } from "zustand/vanilla";
import { getNowIso } from "../../Domain/dates";
import { createSerialExecutor } from "../storage/serialExecutor";

/**
 * Opens the persistent entries of one queue, each under its own storage key, in the order of
 * insertion. An entry's `status` is "PENDING", "FAILED" or "ACKNOWLEDGED".
 */
export const openEntryStore = async storage => {
    const storedEntries = await storage.readMany(await storage.listKeys());
    storedEntries.sort((first, second) => first.sequence - second.sequence);

    // A Map and a revision counter keep the cost of a change independent of the queue's length.
    const entriesById = new Map(storedEntries.map(entry => [entry.id, entry]));
    const store = createStore(() => ({ revision: 0 }));
    const runSerially = createSerialExecutor();
    let lastSequence = storedEntries.at(-1)?.sequence ?? 0;
    let snapshot = storedEntries;

    const publishChange = () => {
        snapshot = null;
        store.setState(({ revision }) => ({ revision: revision + 1 }));
    };

    const persistEntries = entries =>
        storage.writeMany(Object.fromEntries(entries.map(entry => [entry.id, entry])));

    const publishEntries = entries => {
        entries.forEach(entry => entriesById.set(entry.id, entry));
        publishChange();
    };

    /** Stores all of `inputs` or none, before they become visible. Known IDs are skipped. */
    const addEntries = inputs =>
        runSerially(async () => {
            const entries = inputs
                .filter(({ id }) => !entriesById.has(id))
                .map(input => ({
                    ...input,
                    sequence: ++lastSequence,
                    createdAt: getNowIso(),
                    status: "PENDING",
                }));
            await persistEntries(entries);
            publishEntries(entries);
        });

    /**
     * Applies `changes` even when storage is full, so that uploads continue. The stored entry then
     * keeps its earlier status, and resending it after a restart is idempotent.
     */
    const updateEntries = (ids, changes) =>
        runSerially(async () => {
            const entries = ids
                .filter(id => entriesById.has(id))
                .map(id => ({ ...entriesById.get(id), ...changes }));
            await persistEntries(entries).catch(() => {});
            publishEntries(entries);
        });

    const removeEntries = ids =>
        runSerially(async () => {
            await storage.removeMany(ids);
            ids.forEach(id => entriesById.delete(id));
            publishChange();
        });

    return {
        store,
        getEntry: id => entriesById.get(id),
        /** Returns the same array until an entry changes. */
        getEntries: () => (snapshot ??= [...entriesById.values()]),
        addEntries,
        updateEntries,
        removeEntries,
    };
};
