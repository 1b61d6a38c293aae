import { v4 as createId } from "uuid";
import { createMemoryStore } from "../storage";

const OBJECT_STORE_NAME = "entries";

const awaitRequest = request =>
    new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });

const getTabId = () => {
    const tabId = sessionStorage.getItem("tabId") ?? createId();
    sessionStorage.setItem("tabId", tabId);
    return tabId;
};

/** Returns a memory store that writes through to an IndexedDB database owned by this tab. */
export const openIndexedDbStore = async name => {
    const openRequest = indexedDB.open(`beatbook-${getTabId()}-${name}`);
    openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(OBJECT_STORE_NAME);
    const database = await awaitRequest(openRequest);

    const reader = database.transaction(OBJECT_STORE_NAME).objectStore(OBJECT_STORE_NAME);
    const [storedKeys, storedValues] = await Promise.all(
        [reader.getAllKeys(), reader.getAll()].map(awaitRequest),
    );
    const memoryStore = createMemoryStore(
        new Map(storedKeys.map((key, index) => [key, storedValues[index]])),
    );

    const commitChanges = applyChanges =>
        new Promise((resolve, reject) => {
            const transaction = database.transaction(OBJECT_STORE_NAME, "readwrite");
            transaction.oncomplete = resolve;
            transaction.onabort = () => reject(transaction.error);
            applyChanges(transaction.objectStore(OBJECT_STORE_NAME));
        });

    return {
        entries: memoryStore.entries,
        setEntries: async entries => {
            await commitChanges(writer =>
                entries.forEach(([key, value]) => writer.put(value, key)),
            );
            await memoryStore.setEntries(entries);
        },
        removeKeys: async keys => {
            await commitChanges(writer => keys.forEach(key => writer.delete(key)));
            await memoryStore.removeKeys(keys);
        },
    };
};
