import ImageResizer from "@bam.tech/react-native-image-resizer";
import { imageResizer } from "../imageResizer";

jest.mock("@bam.tech/react-native-image-resizer", () => ({
    createResizedImage: jest.fn(async () => ({ uri: "file:///out.jpg", size: 480000 })),
}));

const OPTIONS = { maxSizePx: 1600, qualityPercent: 70 };

test("resizeImage writes a JPEG without metadata and never upscales", async () => {
    await imageResizer.resizeImage("file:///in.png", OPTIONS);

    expect(ImageResizer.createResizedImage.mock.lastCall).toEqual([
        ...["file:///in.png", 1600, 1600, "JPEG", 70, 0, null, false],
        { onlyScaleDown: true },
    ]);
});

test("resizeImage returns the new file and its size", async () => {
    const image = await imageResizer.resizeImage("file:///in.png", OPTIONS);

    expect(image).toEqual({ uri: "file:///out.jpg", sizeBytes: 480000 });
});
