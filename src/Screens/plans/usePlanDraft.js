import { useMemo, useState } from "react";
import { getInitialCustomerIds } from "../../Domain/planEditing";
import { indexById } from "../../Domain/records";
import { useRecords } from "../../Stores/useRecords";

/**
 * Holds the unsaved stops of `day` in `schedule`, which is undefined while it loads. `stops` and
 * `customers` hold only the customers that may be planned; `omittedCount` counts the other stops.
 */
const usePlanDraft = (schedule, day) => {
    const [draftIds, setDraftIds] = useState(null);
    const visibleCustomers = useRecords("customers");
    const plannableTerritoryIds = schedule?.territoryIds;
    const customers = useMemo(() => {
        const territoryIds = new Set(plannableTerritoryIds);
        return visibleCustomers.filter(
            ({ active, uploadStatus, territoryId }) =>
                active && !uploadStatus && territoryIds.has(territoryId),
        );
    }, [visibleCustomers, plannableTerritoryIds]);
    const customersById = useMemo(() => indexById(customers), [customers]);

    const initialIds = getInitialCustomerIds(schedule?.plans ?? [], day);
    const customerIds = draftIds ?? initialIds;
    const stops = customerIds.map(id => customersById.get(id)).filter(Boolean);

    return {
        customers,
        stops,
        omittedCount: customerIds.length - stops.length,
        isDirty: customerIds.join() !== initialIds.join(),
        setCustomerIds: setDraftIds,
        setStops: newStops => setDraftIds(newStops.map(({ id }) => id)),
        /** Discards this render's draft only, so that an edit made during a save is kept. */
        discard: () => setDraftIds(currentIds => (currentIds === draftIds ? null : currentIds)),
    };
};

export default usePlanDraft;
