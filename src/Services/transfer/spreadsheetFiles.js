const MIME_TYPES = {
    csv: "text/csv",
    xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

// Android's file providers disagree about the type of a CSV file.
const PICKER_MIME_TYPES = [
    ...Object.values(MIME_TYPES),
    "application/csv",
    "application/vnd.ms-excel",
    "text/comma-separated-values",
    "text/plain",
    "text/tab-separated-values",
];

// The server tells the format by the content, so the copy needs no extension.
const IMPORT_FILE = { area: "cache", name: "import", mimeType: "application/octet-stream" };

/**
 * Resolves with `{name, file}`, or with null when cancelled. `file` is a copy, so that the preview
 * and the import read the same content even if the original changes in between.
 */
export const pickSpreadsheet = async ({ documentPicker, fileSystem }) => {
    const spreadsheet = await documentPicker.pickDocument(PICKER_MIME_TYPES);
    if (!spreadsheet) {
        return null;
    }
    await fileSystem.copyFile(spreadsheet.uri, IMPORT_FILE.area, IMPORT_FILE.name);
    return { name: spreadsheet.name, file: IMPORT_FILE };
};

const shareDownload = async ({ api, platform }, { path, stem, format, period = {} }) => {
    const file = { area: "cache", name: `${stem}.${format}` };
    await api.downloadFile(`${path}?${new URLSearchParams({ format, ...period })}`, file);
    await platform.shareSheet.shareFile({ ...file, mimeType: MIME_TYPES[format], title: stem });
};

export const shareTemplate = (account, kind) =>
    shareDownload(account, {
        path: `/imports/${kind}/template`,
        stem: `${kind}-template`,
        format: "xlsx",
    });

/** `period` is `{from, to}`, `{month}` or empty, and becomes part of the file's name. */
export const shareExport = (account, { kind, format, period }) =>
    shareDownload(account, {
        path: `/exports/${kind}`,
        stem: [kind, ...new Set(Object.values(period))].join("_"),
        format,
        period,
    });
