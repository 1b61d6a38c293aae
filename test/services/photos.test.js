import { createFakePlatform } from "../../dev/fakes/createFakePlatform";
import { SAMPLE_PHOTO_URI } from "../../dev/fakes/samplePhoto";
import { storeCapturedPhoto, storeDraftPhoto } from "../../src/Services/records/photos";

/** Returns an account whose resizer produces files of `sizesKb`, one size per call. */
const createAccount = sizesKb => {
    const resizeImage = jest.fn(async () => ({
        uri: SAMPLE_PHOTO_URI,
        sizeBytes: sizesKb.shift() * 1024,
    }));
    return { platform: createFakePlatform({ imageResizer: { resizeImage } }) };
};

test("compression lowers the quality until the photo fits 500 KB", async () => {
    const account = createAccount([900, 501, 500]);

    await storeDraftPhoto(account, SAMPLE_PHOTO_URI);

    expect(account.platform.imageResizer.resizeImage.mock.calls.map(([, step]) => step)).toEqual([
        { maxSizePx: 1600, qualityPercent: 80 },
        { maxSizePx: 1600, qualityPercent: 65 },
        { maxSizePx: 1600, qualityPercent: 50 },
    ]);
});

test("a photo that never fits is kept at the last step", async () => {
    const account = createAccount([900, 900, 900, 900, 600]);

    await storeDraftPhoto(account, SAMPLE_PHOTO_URI);

    expect(await account.platform.fileSystem.listFiles("documents")).toHaveLength(1);
});

test("the camera's full-size file is deleted", async () => {
    const account = createAccount([300]);
    const { fileSystem } = account.platform;
    await fileSystem.writeFile("cache", "original.jpg", "full size");

    await storeCapturedPhoto(account, await fileSystem.getFileUri("cache", "original.jpg"));

    expect(await fileSystem.listFiles("cache")).toEqual([]);
});

test("an unreadable image is reported as photo_not_stored", async () => {
    const account = createAccount([]);
    account.platform.imageResizer.resizeImage.mockRejectedValue(new Error("decoding failed"));

    await expect(storeDraftPhoto(account, SAMPLE_PHOTO_URI)).rejects.toMatchObject({
        code: "photo_not_stored",
    });
});
