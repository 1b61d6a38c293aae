import { createStore } from "zustand/vanilla";
import { createSerialExecutor } from "./serialExecutor";

/**
 * Holds values that survive a restart but never leave the phone, such as the cart and unfinished
 * forms. A change is visible at once; its promise settles when it is stored.
 */
export const openDrafts = async storage => {
    const keys = await storage.listKeys();
    const values = await storage.readMany(keys);
    const store = createStore(() =>
        Object.fromEntries(keys.map((key, index) => [key, values[index]])),
    );
    const runSerially = createSerialExecutor();
    let isClosed = false;

    return {
        store,
        get: key => store.getState()[key],
        save: (key, value) => {
            store.setState({ [key]: value });
            return runSerially(() => (isClosed ? undefined : storage.writeMany({ [key]: value })));
        },
        remove: key => {
            store.setState({ [key]: undefined });
            return runSerially(() => storage.removeMany([key]));
        },
        /** Waits for the writes in progress. A screen that saves while it unmounts stores nothing. */
        close: () =>
            runSerially(() => {
                isClosed = true;
            }),
    };
};
