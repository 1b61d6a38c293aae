import { useMemo } from "react";
import { sortNewestFirst, uniteById } from "../Domain/records";
import { useProfile, useRecord, useRecords } from "../Stores/useRecords";
import { useApiQuery, usePagedQuery } from "./useApiQuery";
import { WRITE_KINDS } from "./writes";

/** The number of records of each kind that `GET /sync` sends. */
const SYNCED_RECORD_COUNT = 50;

/**
 * Returns the user's `records` of `kind`, newest first, and the `historyQuery` that adds those
 * older than the cache holds. `historyQuery` is null when the cache holds them all.
 */
export const useOwnFieldRecords = kind => {
    const { collection, path } = WRITE_KINDS[kind];
    const cachedRecords = useRecords(collection);
    const enabled = cachedRecords.length >= SYNCED_RECORD_COUNT;
    const query = usePagedQuery(path, { userId: useProfile().user.id }, { enabled });
    const records = useMemo(() => {
        const allRecords = uniteById(query.data ?? [], cachedRecords);
        return sortNewestFirst(sortNewestFirst(allRecords, "createdAt"), "date");
    }, [query.data, cachedRecords]);
    return { records, historyQuery: enabled ? query : null };
};

/** Returns a query for one record, which asks the server only when the phone does not hold it. */
export const useFieldRecord = (kind, id) => {
    const { collection, path } = WRITE_KINDS[kind];
    const cachedRecord = useRecord(collection, id);
    const query = useApiQuery(`${path}/${id}`, {}, { enabled: !cachedRecord });
    return cachedRecord ? { data: cachedRecord } : query;
};

/** Lists the readable records of `kind`. Without `userId` or `date`, that filter is off. */
export const useTeamRecords = (kind, { userId, date }) =>
    usePagedQuery(WRITE_KINDS[kind].path, { userId, from: date, to: date });

/** `data.items` is an array of `{userId, userName, date}`. */
export const useMissingReports = ({ userId, date }) =>
    useApiQuery("/team/missing-reports", { userId, date });
