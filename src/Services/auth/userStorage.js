import { isUnsent } from "../../Domain/uploadDependencies";
import { createJsonStorage } from "../storage/jsonStorage";

/** Returns the storage areas of one user. Only `writes` and `pings` outlive a sign-out. */
export const createUserStorage = (keyValueStorage, userId) => {
    const createArea = name => createJsonStorage(keyValueStorage, `user/${userId}/${name}/`);
    return {
        cache: createArea("cache"),
        drafts: createArea("drafts"),
        writes: createArea("writes"),
        pings: createArea("pings"),
    };
};

/** Counts the uploads as the Uploads screen lists them: all waiting pings are one upload. */
export const countUnsentUploads = (writeEntries, pingCount) =>
    writeEntries.filter(isUnsent).length + Math.min(pingCount, 1);

/** Counts the uploads that wait in storage for a user who is not signed in. */
export const countStoredUploads = async (keyValueStorage, userId) => {
    const { writes, pings } = createUserStorage(keyValueStorage, userId);
    const writeEntries = await writes.readMany(await writes.listKeys());
    return countUnsentUploads(writeEntries, (await pings.listKeys()).length);
};
