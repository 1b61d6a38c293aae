/**
 * Returns `cachedRecords` with the queued `changes` applied in order, one record per ID.
 *
 * A change is `{recordId, isUpdate, fields, uploadStatus}`. Its `uploadStatus` ("QUEUED", "FAILED",
 * or undefined once acknowledged) is copied to the record; "FAILED" is never overwritten.
 * A record that is already cached wins over the change that creates it.
 */
export const mergeRecords = (cachedRecords, changes) => {
    if (changes.length === 0) {
        return cachedRecords;
    }
    const recordsById = new Map(cachedRecords.map(record => [record.id, record]));
    for (const { recordId, isUpdate, fields, uploadStatus } of changes) {
        const record = recordsById.get(recordId);
        if (isUpdate === (record !== undefined)) {
            recordsById.set(recordId, {
                ...record,
                ...fields,
                id: recordId,
                uploadStatus: record?.uploadStatus === "FAILED" ? "FAILED" : uploadStatus,
            });
        }
    }
    return [...recordsById.values()];
};

/** Returns false for a record that the server refused, which therefore counts in no figure. */
export const isCounted = record => record.uploadStatus !== "FAILED";

export const selectCountedOnDate = (records, date) =>
    records.filter(record => record.date === date && isCounted(record));

export const indexById = records => new Map(records.map(record => [record.id, record]));

/** Returns one record per ID; a later list's version wins. */
export const uniteById = (...recordLists) => [...indexById(recordLists.flat()).values()];

/** Returns a copy of `records`, sorted by the date or instant in `field`, newest first. */
export const sortNewestFirst = (records, field) =>
    [...records].sort((first, second) => Date.parse(second[field]) - Date.parse(first[field]));

/** Like `sortNewestFirst`, oldest first. */
export const sortOldestFirst = (records, field) =>
    [...records].sort((first, second) => Date.parse(first[field]) - Date.parse(second[field]));
