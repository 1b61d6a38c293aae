export const PDF_MIME_TYPE = "application/pdf";
const STORED_NAME_PREFIX = "price-list-";

const removeOtherPriceLists = async (fileSystem, currentName) => {
    const names = await fileSystem.listFiles("documents");
    const oldNames = names.filter(
        name => name.startsWith(STORED_NAME_PREFIX) && name !== currentName,
    );
    await Promise.all(oldNames.map(name => fileSystem.removeFile("documents", name)));
};

/**
 * Opens the share sheet with the PDF of `priceList`. The download is kept in "documents", because
 * the system may empty "cache", the only area that the share sheet can read.
 */
export const sharePriceList = async ({ api, platform }, priceList) => {
    const { fileSystem, shareSheet } = platform;
    const storedName = `${STORED_NAME_PREFIX}${priceList.id}.pdf`;
    if (!(await fileSystem.hasFile("documents", storedName))) {
        await api.downloadFile(priceList.pdfUrl, { area: "documents", name: storedName });
        await removeOtherPriceLists(fileSystem, storedName);
    }

    const name = `Price-list-${priceList.effectiveFrom}.pdf`;
    await fileSystem.copyFile(await fileSystem.getFileUri("documents", storedName), "cache", name);
    const title = `Price list ${priceList.version}`;
    await shareSheet.shareFile({ area: "cache", name, mimeType: PDF_MIME_TYPE, title });
};

/** Uploads the picked PDF at `uri` as `mediaId`, and resolves with its URL. */
export const uploadPdf = async ({ api, platform: { fileSystem } }, { mediaId, uri }) => {
    const file = { area: "cache", name: `${mediaId}.pdf`, mimeType: PDF_MIME_TYPE };
    await fileSystem.copyFile(uri, file.area, file.name);
    try {
        return (await api.uploadFile("/media", { file, fields: { id: mediaId } })).url;
    } finally {
        await fileSystem.removeFile(file.area, file.name);
    }
};
