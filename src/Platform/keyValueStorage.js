import { createAsyncStorage } from "@react-native-async-storage/async-storage";

// Each key is one SQL variable, and SQLite on older Android versions allows 999 per statement.
const MAX_BATCH_SIZE = 500;

const storage = createAsyncStorage("beatbook");

const splitIntoBatches = keys =>
    Array.from({ length: Math.ceil(keys.length / MAX_BATCH_SIZE) }, (_, index) =>
        keys.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
    );

export const keyValueStorage = {
    getAllKeys: () => storage.getAllKeys(),

    async getMany(keys) {
        const batches = splitIntoBatches(keys).map(batch => storage.getMany(batch));
        return Object.assign({}, ...(await Promise.all(batches)));
    },

    /** Writes `entries` in one transaction. */
    setMany: entries => storage.setMany(entries),

    async removeMany(keys) {
        await Promise.all(splitIntoBatches(keys).map(batch => storage.removeMany(batch)));
    },
};
