import ImageResizer from "@bam.tech/react-native-image-resizer";

const ROTATION_DEGREES = 0;
const DEFAULT_OUTPUT_PATH = null;
const KEEP_METADATA = false;

export const imageResizer = {
    /** Writes a temporary JPEG with the EXIF rotation applied and the metadata removed. */
    async resizeImage(uri, { maxSizePx, qualityPercent }) {
        const image = await ImageResizer.createResizedImage(
            uri,
            maxSizePx,
            maxSizePx,
            "JPEG",
            qualityPercent,
            ROTATION_DEGREES,
            DEFAULT_OUTPUT_PATH,
            KEEP_METADATA,
            { onlyScaleDown: true },
        );
        return { uri: image.uri, sizeBytes: image.size };
    },
};
