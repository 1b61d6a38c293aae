import { AppError } from "../../Api/errors";

/** Stores JSON values under the keys of `keyValueStorage` that start with `prefix`. */
export const createJsonStorage = (keyValueStorage, prefix) => {
    const addPrefix = key => prefix + key;

    const listKeys = async () =>
        (await keyValueStorage.getAllKeys())
            .filter(key => key.startsWith(prefix))
            .map(key => key.slice(prefix.length));

    /** Resolves with one value per key, null for a missing key. */
    const readMany = async keys => {
        const texts = await keyValueStorage.getMany(keys.map(addPrefix));
        return keys.map(key => JSON.parse(texts[addPrefix(key)] ?? "null"));
    };

    /** Stores all of `values` ({key: value}) or none. */
    const writeMany = async values => {
        const entries = Object.entries(values).map(([key, value]) => [
            addPrefix(key),
            JSON.stringify(value),
        ]);
        try {
            await keyValueStorage.setMany(Object.fromEntries(entries));
        } catch (cause) {
            throw new AppError("storage_failed", `cannot write under prefix=${prefix}`, { cause });
        }
    };

    const removeMany = keys => keyValueStorage.removeMany(keys.map(addPrefix));

    return {
        listKeys,
        readMany,
        read: async key => (await readMany([key]))[0],
        writeMany,
        removeMany,
        clear: async () => removeMany(await listKeys()),
    };
};
