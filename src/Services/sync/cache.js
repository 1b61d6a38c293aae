import { createStore } from "zustand/vanilla";
import { CACHED_DAY_COUNT } from "../../Config/constants";
import { addDays, getNowIso } from "../../Domain/dates";
import { createSerialExecutor } from "../storage/serialExecutor";
import { openPartStorage } from "./partStorage";

// A collection is stored as one part ("customers") or as several ("orders/2027-01-12").
const DAY_COLLECTIONS = ["visits", "orders", "stopSkips"];
/** Large collections that Home does not need. They are read after the app has opened. */
const DEFERRED_COLLECTIONS = ["items", "histories"];

const getCollectionName = partName => partName.split("/")[0];
const isDeferred = partName => DEFERRED_COLLECTIONS.includes(getCollectionName(partName));

const convertReplyToParts = ({ since, profile, days = [], histories = [], ...collections }) => ({
    ...collections,
    ...(profile && { profiles: [profile] }),
    ...Object.fromEntries(
        days.flatMap(day => DAY_COLLECTIONS.map(name => [`${name}/${day.date}`, day[name]])),
    ),
    ...Object.fromEntries(
        histories.map(({ bucket, customers }) => [`histories/${bucket}`, customers]),
    ),
});

/** The server sends dates up to its own tomorrow, so the phone's clock plays no part in this. */
const findExpiredPartNames = partNames => {
    const getDate = partName => partName.split("/")[1];
    const dayPartNames = partNames.filter(name =>
        DAY_COLLECTIONS.includes(getCollectionName(name)),
    );
    const firstDate = addDays(dayPartNames.map(getDate).sort().at(-1), -CACHED_DAY_COUNT - 1);
    return dayPartNames.filter(partName => getDate(partName) < firstDate);
};

/**
 * Opens one user's copy of the server's state. `store` holds `collections` ({name: rows}), in which
 * a collection is undefined until it is available, and `syncedAt`.
 */
export const openCache = async storage => {
    const partStorage = await openPartStorage(storage);
    const store = createStore(() => ({ collections: {}, syncedAt: null }));
    const runSerially = createSerialExecutor();
    const rowsByPart = {};

    const publishParts = (changedParts, removedPartNames = []) => {
        Object.assign(rowsByPart, changedParts);
        removedPartNames.forEach(partName => delete rowsByPart[partName]);

        const collections = { ...store.getState().collections };
        const partNames = [...Object.keys(changedParts), ...removedPartNames];
        for (const name of new Set(partNames.map(getCollectionName))) {
            collections[name] = Object.keys(rowsByPart)
                .filter(partName => getCollectionName(partName) === name)
                .flatMap(partName => rowsByPart[partName]);
        }
        store.setState({ collections, syncedAt: partStorage.getMetadata().syncedAt ?? null });
    };

    const loadParts = async shouldLoad => {
        const partNames = partStorage
            .getPartNames()
            .filter(partName => shouldLoad(partName) && !(partName in rowsByPart));
        if (partNames.length > 0) {
            publishParts(await partStorage.readParts(partNames));
        }
    };

    /** Stores a `GET /sync` reply, and shows it only once it is stored. */
    const storeReply = reply =>
        runSerially(async () => {
            await loadParts(isDeferred);
            const changedParts = convertReplyToParts(reply);
            const removedPartNames = findExpiredPartNames([
                ...partStorage.getPartNames(),
                ...Object.keys(changedParts),
            ]);
            const metadata = { since: reply.since, syncedAt: getNowIso() };
            await partStorage.writeParts({ changedParts, removedPartNames, metadata });
            publishParts(changedParts, removedPartNames);
            await partStorage.removeUnlistedChunks();
        });

    await loadParts(partName => !isDeferred(partName));

    return {
        store,
        getSince: () => partStorage.getMetadata().since,
        loadDeferredCollections: () => runSerially(() => loadParts(isDeferred)),
        storeReply,
    };
};
