import { useMemo } from "react";
import { useRecords } from "../../Stores/useRecords";

/** Returns a map from each value of `field` to the number of active records that have it. */
const useActiveCounts = (collection, field) => {
    const records = useRecords(collection);
    return useMemo(() => {
        const counts = new Map();
        for (const record of records.filter(({ active }) => active)) {
            counts.set(record[field], (counts.get(record[field]) ?? 0) + 1);
        }
        return counts;
    }, [records, field]);
};

export default useActiveCounts;
