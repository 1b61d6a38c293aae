// Android cannot read back a row that is larger than its 2 MB cursor window.
const MAX_VALUE_SIZE_BYTES = 2 * 1024 * 1024;

/** The backing store of the storage and file system fakes. `entries` is open to tests. */
export const createMemoryStore = (entries = new Map()) => ({
    entries,
    setEntries: async newEntries => newEntries.forEach(([key, value]) => entries.set(key, value)),
    removeKeys: async keys => keys.forEach(key => entries.delete(key)),
});

const assertStorable = ([key, value]) => {
    const sizeBytes = new TextEncoder().encode(value).length;
    if (typeof value !== "string" || sizeBytes > MAX_VALUE_SIZE_BYTES) {
        throw new Error(
            `value of key=${key} must be a string of at most ${MAX_VALUE_SIZE_BYTES} bytes, ` +
                `got type=${typeof value} size=${sizeBytes}`,
        );
    }
};

export const createKeyValueStorage = (store = createMemoryStore()) => ({
    entries: store.entries,
    getAllKeys: async () => [...store.entries.keys()],
    getMany: async keys =>
        Object.fromEntries(keys.map(key => [key, store.entries.get(key) ?? null])),
    setMany: async values => {
        const entries = Object.entries(values);
        entries.forEach(assertStorable);
        await store.setEntries(entries);
    },
    removeMany: keys => store.removeKeys(keys),
});

export const createSecureStorage = (store = createMemoryStore()) => ({
    entries: store.entries,
    getSecret: async name => store.entries.get(name) ?? null,
    setSecret: (name, value) => store.setEntries([[name, value]]),
    removeSecret: name => store.removeKeys([name]),
});
