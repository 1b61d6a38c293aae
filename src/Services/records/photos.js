import { v4 as createId } from "uuid";
import { AppError } from "../../Api/errors";

// A photo has its final URL, "/media/{id}", from the moment it is taken. Its file is in the area
// "documents" while a form holds it, in "outbox" while it is queued, and in "cache" once downloaded.
const PHOTO_AREAS = ["cache", "outbox", "documents"];
const MEDIA_URL_PREFIX = "/media/";
const TARGET_SIZE_BYTES = 500 * 1024;
const COMPRESSION_STEPS = [
    { maxSizePx: 1600, qualityPercent: 80 },
    { maxSizePx: 1600, qualityPercent: 65 },
    { maxSizePx: 1600, qualityPercent: 50 },
    { maxSizePx: 1280, qualityPercent: 50 },
    { maxSizePx: 1024, qualityPercent: 45 },
];

const getPhotoId = url => url.slice(MEDIA_URL_PREFIX.length);
const getFileName = url => `${getPhotoId(url)}.jpg`;

/** Compresses the image at `sourceUri` into a form's storage, and resolves with the photo's URL. */
export const storeDraftPhoto = async ({ platform }, sourceUri) => {
    const url = MEDIA_URL_PREFIX + createId();
    try {
        for (const step of COMPRESSION_STEPS) {
            const { uri, sizeBytes } = await platform.imageResizer.resizeImage(sourceUri, step);
            // Each attempt replaces the previous one, which leaves no temporary file behind.
            await platform.fileSystem.moveFile(uri, "documents", getFileName(url));
            if (sizeBytes <= TARGET_SIZE_BYTES) {
                break;
            }
        }
    } catch (cause) {
        throw new AppError("photo_not_stored", `storing source_uri=${sourceUri} failed`, { cause });
    }
    return url;
};

/** Like `storeDraftPhoto`, and deletes the camera's full-size file at `captureUri`. */
export const storeCapturedPhoto = async (account, captureUri) => {
    const { fileSystem } = account.platform;
    const name = `capture-${createId()}.jpg`;
    await fileSystem.moveFile(captureUri, "cache", name);
    try {
        return await storeDraftPhoto(account, await fileSystem.getFileUri("cache", name));
    } finally {
        await fileSystem.removeFile("cache", name);
    }
};

export const removeDraftPhotos = ({ platform }, urls = []) =>
    Promise.all(urls.map(url => platform.fileSystem.removeFile("documents", getFileName(url))));

/** Copies a draft photo to the outbox, and resolves with the queue's write for it. */
export const preparePhotoWrite = async ({ platform: { fileSystem } }, url) => {
    const id = getPhotoId(url);
    const name = getFileName(url);
    await fileSystem.copyFile(await fileSystem.getFileUri("documents", name), "outbox", name);
    const file = { area: "outbox", name, mimeType: "image/jpeg" };
    return { kind: "photo", recordId: id, body: { id }, file };
};

/** Resolves with a local URI of the photo at `url`, downloading it when the phone has no copy. */
export const loadPhotoUri = async ({ api, platform: { fileSystem } }, url) => {
    const name = getFileName(url);
    for (const area of PHOTO_AREAS) {
        if (await fileSystem.hasFile(area, name)) {
            return fileSystem.getFileUri(area, name);
        }
    }
    await api.downloadFile(url, { area: "cache", name });
    return fileSystem.getFileUri("cache", name);
};
