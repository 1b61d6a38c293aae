import { getRefreshTokenName } from "../../Api/accessTokens";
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

/** Deletes all that a sign-out does not keep. The upload queues and their files stay. */
export const clearUserData = async ({ keyValueStorage, fileSystem, secureStorage }, userId) => {
    const { cache, drafts } = createUserStorage(keyValueStorage, userId);
    await Promise.all([cache.clear(), drafts.clear()]);
    for (const area of ["cache", "documents"]) {
        const names = await fileSystem.listFiles(area);
        await Promise.all(names.map(name => fileSystem.removeFile(area, name)));
    }
    await secureStorage.removeSecret(getRefreshTokenName(userId));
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
