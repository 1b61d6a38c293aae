import { AppError } from "../../Api/errors";

/** Increase this, and migrate in `ensureStorageFormat`, when a stored shape changes. */
const STORAGE_FORMAT_VERSION = 1;

/** Marks new storage with the format version, and refuses to open storage of another version. */
export const ensureStorageFormat = async appStorage => {
    const storedVersion = await appStorage.read("formatVersion");
    if (storedVersion === null) {
        await appStorage.writeMany({ formatVersion: STORAGE_FORMAT_VERSION });
    } else if (storedVersion !== STORAGE_FORMAT_VERSION) {
        throw new AppError(
            "storage_format_unknown",
            `stored formatVersion=${storedVersion}, supported version=${STORAGE_FORMAT_VERSION}`,
        );
    }
};
