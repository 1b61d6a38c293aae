import { setTimeout as sleep } from "node:timers/promises";

const WRITE_DELAY_MS = 200;

/** Reports a queue entry as stored before it is, as a write-behind cache would. */
const deferQueueWrites = storage => ({
    ...storage,
    setMany: async values => {
        if (!Object.keys(values).some(key => key.includes("/writes/"))) {
            return storage.setMany(values);
        }
        sleep(WRITE_DELAY_MS)
            .then(() => storage.setMany(values))
            .catch(() => {});
    },
});

const UNCHANGED = { serverArguments: ["-m", "beatbook"], wrapStorage: storage => storage };

/** Each mutation removes one guarantee from outside the product. The simulation must then fail. */
export const MUTATIONS = {
    none: UNCHANGED,
    "no-idempotency": {
        ...UNCHANGED,
        serverArguments: ["test/simulation/serve_without_idempotency.py"],
    },
    "confirm-before-persist": { ...UNCHANGED, wrapStorage: deferQueueWrites },
};
