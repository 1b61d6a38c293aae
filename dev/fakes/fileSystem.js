import { createMemoryStore } from "./storage";

const getPath = (area, name) => `${area}/${name}`;

/**
 * Holds each file as a `Blob` in `store`. A source URI is one returned by `getFileUri`, or a
 * `data:` or `blob:` URI.
 */
export const createFileSystem = ({
    store = createMemoryStore(),
    createUri = path => `file:///${path}`,
    fetchResponse = (url, options) => fetch(url, options),
} = {}) => {
    const urisByPath = new Map();

    const findPath = uri => [...urisByPath].find(([, fileUri]) => fileUri === uri)?.[0];

    const readPath = path => {
        if (!store.entries.has(path)) {
            throw new Error(`file path=${path} does not exist`);
        }
        return store.entries.get(path);
    };

    const writePath = async (path, blob) => {
        await store.setEntries([[path, blob]]);
        urisByPath.delete(path);
    };

    const copyFile = async (sourceUri, area, name) => {
        const sourcePath = findPath(sourceUri);
        const blob = sourcePath ? readPath(sourcePath) : await (await fetch(sourceUri)).blob();
        await writePath(getPath(area, name), blob);
    };

    return {
        copyFile,
        moveFile: async (sourceUri, area, name) => {
            const sourcePath = findPath(sourceUri);
            await copyFile(sourceUri, area, name);
            if (sourcePath) {
                await store.removeKeys([sourcePath]);
            }
        },
        hasFile: async (area, name) => store.entries.has(getPath(area, name)),
        getFileUri: async (area, name) => {
            const path = getPath(area, name);
            if (!urisByPath.has(path)) {
                urisByPath.set(path, createUri(path, store.entries.get(path)));
            }
            return urisByPath.get(path);
        },
        listFiles: async area =>
            [...store.entries.keys()]
                .filter(path => path.startsWith(`${area}/`))
                .map(path => path.slice(area.length + 1)),
        removeFile: (area, name) => store.removeKeys([getPath(area, name)]),
        downloadFile: async ({ url, headers, area, name }) => {
            const response = await fetchResponse(url, { headers });
            const blob = await response.blob();
            if (response.status === 200) {
                await writePath(getPath(area, name), blob);
            }
            return { statusCode: response.status, headers: Object.fromEntries(response.headers) };
        },
        createUploadPart: async ({ area, name, mimeType }) =>
            new File([readPath(getPath(area, name))], name, { type: mimeType }),

        readBlob: (area, name) => readPath(getPath(area, name)),
        writeFile: (area, name, content) => writePath(getPath(area, name), new Blob([content])),
    };
};
