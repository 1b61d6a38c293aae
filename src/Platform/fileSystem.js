import * as fs from "@dr.pogodin/react-native-fs";
import { v4 as createId } from "uuid";
import { buildFileUri, getDirectoryPath, getFilePath, toSourcePath } from "./filePaths";

const DOWNLOAD_IDLE_TIMEOUT_MS = 30_000;

const removePath = async path => {
    if (await fs.exists(path)) {
        await fs.unlink(path);
    }
};

const moveIntoArea = async (sourcePath, area, name) => {
    await fs.mkdir(getDirectoryPath(area));
    // iOS refuses to move onto an existing file.
    await removePath(getFilePath(area, name));
    await fs.moveFile(sourcePath, getFilePath(area, name));
};

/** Gives `action` a temporary path, so that an interrupted write leaves nothing in an area. */
const runWithTemporaryPath = async action => {
    const temporaryPath = `${fs.CachesDirectoryPath}/${createId()}.partial`;
    try {
        return await action(temporaryPath);
    } finally {
        await removePath(temporaryPath);
    }
};

const copyFile = (sourceUri, area, name) =>
    runWithTemporaryPath(async temporaryPath => {
        await fs.copyFile(toSourcePath(sourceUri), temporaryPath);
        await moveIntoArea(temporaryPath, area, name);
    });

const downloadToPath = (url, headers, path) =>
    new Promise((resolve, reject) => {
        fs.downloadFile({
            fromUrl: url,
            toFile: path,
            headers,
            cacheable: false,
            connectionTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
            readTimeout: DOWNLOAD_IDLE_TIMEOUT_MS,
            // When iOS could resume an interrupted download, it calls this and never settles `promise`.
            resumable: () => reject(new Error(`download interrupted: url=${url}`)),
        }).promise.then(resolve, reject);
    });

const toLowerCaseNames = headers =>
    Object.fromEntries(Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]));

export const fileSystem = {
    /** Removes the source last, so that a failure at any step leaves it in place. */
    async moveFile(sourceUri, area, name) {
        await copyFile(sourceUri, area, name);
        await removePath(toSourcePath(sourceUri));
    },

    copyFile,

    hasFile: (area, name) => fs.exists(getFilePath(area, name)),

    getFileUri: async (area, name) => buildFileUri(area, name),

    async listFiles(area) {
        const directoryPath = getDirectoryPath(area);
        return (await fs.exists(directoryPath)) ? fs.readdir(directoryPath) : [];
    },

    removeFile: (area, name) => removePath(getFilePath(area, name)),

    /** Resolves for every HTTP status, and stores the file only for a complete 200. */
    downloadFile: ({ url, headers, area, name }) =>
        runWithTemporaryPath(async temporaryPath => {
            const response = await downloadToPath(url, headers, temporaryPath);
            if (response.statusCode === 200) {
                await moveIntoArea(temporaryPath, area, name);
            }
            return { statusCode: response.statusCode, headers: toLowerCaseNames(response.headers) };
        }),

    createUploadPart: async ({ area, name, mimeType }) => ({
        uri: buildFileUri(area, name),
        name,
        type: mimeType,
    }),
};
