import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useIsCached, useRecords } from "../../Stores/useRecords";
import SelectField from "../SelectField";

/** A `SelectField` over the active customers or items of the cached `collection`. */
const CachedRecordField = ({ collection, control, name, ...fieldProps }) => {
    const isCached = useIsCached(collection);
    const records = useRecords(collection);
    const selectedId = useWatch({ control, name });
    const options = useMemo(
        () =>
            records
                .filter(record => record.active || record.id === selectedId)
                .map(record => ({
                    value: record.id,
                    label: record.name,
                    description: record.code,
                })),
        [records, selectedId],
    );

    return (
        <SelectField
            control={control}
            name={name}
            options={options}
            searchPlaceholder="Search by name or code"
            emptyMessage={isCached ? undefined : "This list hasn't reached your phone yet."}
            {...fieldProps}
        />
    );
};

export default CachedRecordField;
