import { useMemo } from "react";
import { createSearchIndex, searchRecords } from "../Domain/search";

/** Returns the `records` that match `query`. A new `getText(record)` function rebuilds the index. */
export const useSearch = (records, getText, query) => {
    const searchIndex = useMemo(() => createSearchIndex(records, getText), [records, getText]);
    return useMemo(() => searchRecords(searchIndex, query), [searchIndex, query]);
};
