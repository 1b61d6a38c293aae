const pickFiles = ({ accept, multiple }) =>
    new Promise(resolve => {
        const input = Object.assign(document.createElement("input"), {
            type: "file",
            accept,
            multiple,
        });
        input.onchange = () => resolve([...input.files]);
        input.oncancel = () => resolve([]);
        input.click();
    });

export const encodeJpeg = (canvas, qualityPercent) =>
    new Promise(resolve => canvas.toBlob(resolve, "image/jpeg", qualityPercent / 100));

export const browserGallery = {
    pickPhotos: async limit => {
        const files = await pickFiles({ accept: "image/*", multiple: limit > 1 });
        return files.slice(0, limit).map(file => ({ uri: URL.createObjectURL(file) }));
    },
};

export const browserDocumentPicker = {
    pickDocument: async mimeTypes => {
        const [file] = await pickFiles({ accept: mimeTypes.join(","), multiple: false });
        return file ? { uri: URL.createObjectURL(file), name: file.name } : null;
    },
};

export const browserImageResizer = {
    resizeImage: async (uri, { maxSizePx, qualityPercent }) => {
        const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
        const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
        const canvas = Object.assign(document.createElement("canvas"), {
            width: Math.max(1, Math.round(bitmap.width * scale)),
            height: Math.max(1, Math.round(bitmap.height * scale)),
        });
        canvas.getContext("2d").drawImage(bitmap, 0, 0, canvas.width, canvas.height);
        const blob = await encodeJpeg(canvas, qualityPercent);
        return { uri: URL.createObjectURL(blob), sizeBytes: blob.size };
    },
};
