import { useMemo } from "react";
import { collectSubtreeIds } from "../../Domain/tree";
import { useRecords } from "../../Stores/useRecords";
import { useSearch } from "../../Stores/useSearch";

const getSearchText = ({ name, code, address }) => `${name} ${code} ${address ?? ""}`;

/**
 * Returns the `matches` among the `customers` that are not yet `stops`, and the options of the
 * territory filter. A null `territoryId` matches every territory.
 */
const useCustomerCandidates = ({ customers, stops, territoryId, query }) => {
    const territories = useRecords("territories");
    const textMatches = useSearch(customers, getSearchText, query);

    const territoryOptions = useMemo(() => {
        const usedIds = new Set(customers.map(customer => customer.territoryId));
        const options = territories
            .filter(({ id }) => usedIds.has(id))
            .map(({ id, name }) => ({ value: id, label: name }));
        return [{ value: null, label: "All" }, ...options];
    }, [customers, territories]);

    const matches = useMemo(() => {
        const stopIds = new Set(stops.map(({ id }) => id));
        const territoryIds = territoryId && new Set(collectSubtreeIds(territoryId, territories));
        return textMatches.filter(
            customer =>
                !stopIds.has(customer.id) && (territoryIds?.has(customer.territoryId) ?? true),
        );
    }, [textMatches, stops, territoryId, territories]);

    return { matches, territoryOptions };
};

export default useCustomerCandidates;
