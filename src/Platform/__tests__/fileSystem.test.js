import * as fs from "@dr.pogodin/react-native-fs";
import { fileSystem } from "../fileSystem";

// Like iOS, this file system refuses to overwrite a file or to remove a missing one.
jest.mock("@dr.pogodin/react-native-fs", () => {
    const files = new Map();
    const copyFile = async (source, destination) => {
        if (!files.has(source) || files.has(destination)) {
            throw new Error(`cannot copy ${source} to ${destination}`);
        }
        files.set(destination, files.get(source));
    };
    const unlink = async path => {
        if (!files.delete(path)) {
            throw new Error(`cannot remove ${path}`);
        }
    };
    const listPaths = directory => [...files.keys()].filter(key => key.startsWith(`${directory}/`));
    return {
        files,
        CachesDirectoryPath: "/caches",
        DocumentDirectoryPath: "/app",
        copyFile,
        unlink,
        moveFile: (source, destination) => copyFile(source, destination).then(() => unlink(source)),
        exists: async path => files.has(path) || listPaths(path).length > 0,
        readdir: async directory => listPaths(directory).map(path => path.split("/").pop()),
        mkdir: jest.fn(),
        downloadFile: jest.fn(),
    };
});

const DOWNLOAD = {
    url: "https://beatbook.example.com/media/1",
    headers: { Authorization: "Bearer token" },
    area: "documents",
    name: "prices.pdf",
};

const getFiles = () => Object.fromEntries(fs.files);

/** Makes a download write "new" to its target, then settle as `finishDownload` does. */
const mockDownload = finishDownload =>
    fs.downloadFile.mockImplementation(options => {
        fs.files.set(options.toFile, "new");
        return { promise: finishDownload(options) };
    });

beforeEach(() => fs.files.clear());

test("moveFile moves a temporary file into persistent storage", async () => {
    fs.files.set("/tmp/photo.jpg", "photo");

    await fileSystem.moveFile("file:///tmp/photo.jpg", "outbox", "1.jpg");

    expect(getFiles()).toEqual({ "/app/outbox/1.jpg": "photo" });
});

test.each([
    ["file:///tmp/Price%20list.pdf", "/tmp/Price list.pdf"],
    ["content://downloads/document/msf%3A7", "content://downloads/document/msf%3A7"],
])("copyFile reads %s from %s", async (sourceUri, sourcePath) => {
    fs.files.set(sourcePath, "pdf");

    await fileSystem.copyFile(sourceUri, "cache", "a.pdf");

    expect(getFiles()).toEqual({ [sourcePath]: "pdf", "/caches/files/a.pdf": "pdf" });
});

test("moveFile keeps the existing file when the source is missing", async () => {
    fs.files.set("/app/outbox/1.jpg", "photo");

    await expect(fileSystem.moveFile("file:///tmp/gone.jpg", "outbox", "1.jpg")).rejects.toThrow();

    expect(getFiles()).toEqual({ "/app/outbox/1.jpg": "photo" });
});

test("listFiles returns the names in one area", async () => {
    fs.files.set("/app/outbox/1.jpg", "photo").set("/app/documents/a.pdf", "pdf");

    expect(await fileSystem.listFiles("outbox")).toEqual(["1.jpg"]);
});

test("removeFile accepts a missing file", async () => {
    await expect(fileSystem.removeFile("outbox", "1.jpg")).resolves.toBeUndefined();
});

test("createUploadPart returns the object that React Native's FormData expects", async () => {
    const file = { area: "cache", name: "List #2.pdf", mimeType: "application/pdf" };

    expect(await fileSystem.createUploadPart(file)).toEqual({
        uri: "file:///caches/files/List%20%232.pdf",
        name: "List #2.pdf",
        type: "application/pdf",
    });
});

describe("downloadFile", () => {
    beforeEach(() => fs.files.set("/app/documents/prices.pdf", "old"));

    test.each([
        [200, "new"],
        [401, "old"],
    ])("with status %d leaves only the %s file", async (statusCode, expected) => {
        mockDownload(async () => ({ statusCode, headers: {} }));

        await fileSystem.downloadFile(DOWNLOAD);

        expect(getFiles()).toEqual({ "/app/documents/prices.pdf": expected });
    });

    test("returns the status and lower-case header names", async () => {
        mockDownload(async () => ({ statusCode: 404, headers: { "X-Api-Name": "beatbook" } }));

        expect(await fileSystem.downloadFile(DOWNLOAD)).toEqual({
            statusCode: 404,
            headers: { "x-api-name": "beatbook" },
        });
    });

    test("leaves no partial file after a network failure", async () => {
        mockDownload(() => Promise.reject(new Error("timeout")));

        await expect(fileSystem.downloadFile(DOWNLOAD)).rejects.toThrow("timeout");

        expect(getFiles()).toEqual({ "/app/documents/prices.pdf": "old" });
    });

    test("rejects when iOS offers to resume instead of failing", async () => {
        mockDownload(options => new Promise(() => options.resumable()));

        await expect(fileSystem.downloadFile(DOWNLOAD)).rejects.toThrow("download interrupted");
    });
});
