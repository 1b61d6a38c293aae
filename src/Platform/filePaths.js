import { CachesDirectoryPath, DocumentDirectoryPath } from "@dr.pogodin/react-native-fs";

const FILE_SCHEME = "file://";

// The iOS container path changes when the app updates, so only (area, name) is ever stored.
const DIRECTORY_BY_AREA = {
    outbox: `${DocumentDirectoryPath}/outbox`,
    documents: `${DocumentDirectoryPath}/documents`,
    cache: `${CachesDirectoryPath}/files`,
};

export const getDirectoryPath = area => DIRECTORY_BY_AREA[area];

export const getFilePath = (area, name) => `${getDirectoryPath(area)}/${name}`;

export const buildFileUri = (area, name) =>
    `${FILE_SCHEME}${encodeURI(getDirectoryPath(area))}/${encodeURIComponent(name)}`;

/** Decodes a file URI, which react-native-fs does not do. Returns a content:// URI unchanged. */
export const toSourcePath = uri =>
    uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;
