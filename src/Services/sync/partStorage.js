/** At three UTF-8 bytes a character, a chunk stays well below Android's 2 MB row limit. */
const MAX_CHUNK_LENGTH = 200_000;
const MANIFEST_KEY = "manifest";
const EMPTY_MANIFEST = { generation: 0, chunkKeysByPart: {}, metadata: {} };

const splitIntoChunks = rows => {
    const chunks = [[]];
    let chunkLength = 0;
    for (const row of rows) {
        const rowLength = JSON.stringify(row).length;
        if (chunkLength + rowLength > MAX_CHUNK_LENGTH) {
            chunks.push([]);
            chunkLength = 0;
        }
        chunks.at(-1).push(row);
        chunkLength += rowLength;
    }
    return chunks;
};

/**
 * Stores named arrays ("parts") in chunks. A write adds chunks under new keys and then replaces
 * the manifest that lists them, so an interrupted write leaves the previous parts readable.
 */
export const openPartStorage = async storage => {
    let manifest = (await storage.read(MANIFEST_KEY)) ?? EMPTY_MANIFEST;

    /** Resolves with `{partName: rows}`. */
    const readParts = async partNames => {
        const readPart = async partName => {
            const chunks = await storage.readMany(manifest.chunkKeysByPart[partName]);
            return [partName, chunks.flat()];
        };
        return Object.fromEntries(await Promise.all(partNames.map(readPart)));
    };

    const removeUnlistedChunks = async () => {
        const listedKeys = new Set([
            MANIFEST_KEY,
            ...Object.values(manifest.chunkKeysByPart).flat(),
        ]);
        await storage.removeMany((await storage.listKeys()).filter(key => !listedKeys.has(key)));
    };

    /** Replaces `changedParts` ({partName: rows}) and `metadata`, and drops `removedPartNames`. */
    const writeParts = async ({ changedParts, removedPartNames, metadata }) => {
        const generation = manifest.generation + 1;
        const chunkKeysByPart = { ...manifest.chunkKeysByPart };
        const chunksByKey = {};
        for (const [partName, rows] of Object.entries(changedParts)) {
            chunkKeysByPart[partName] = splitIntoChunks(rows).map((chunk, index) => {
                const key = `${partName}@${generation}.${index}`;
                chunksByKey[key] = chunk;
                return key;
            });
        }
        removedPartNames.forEach(partName => delete chunkKeysByPart[partName]);

        const nextManifest = { generation, chunkKeysByPart, metadata };
        await storage.writeMany(chunksByKey);
        await storage.writeMany({ [MANIFEST_KEY]: nextManifest });
        manifest = nextManifest;
    };

    return {
        getMetadata: () => manifest.metadata,
        getPartNames: () => Object.keys(manifest.chunkKeysByPart),
        readParts,
        writeParts,
        removeUnlistedChunks,
    };
};
