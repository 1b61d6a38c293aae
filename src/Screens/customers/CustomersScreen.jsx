import { useMemo, useState } from "react";
import CacheState from "../../Components/CacheState";
import CardList from "../../Components/CardList";
import Chip from "../../Components/Chip";
import EmptyState from "../../Components/EmptyState";
import FilterChips from "../../Components/FilterChips";
import OfflineBanner from "../../Components/OfflineBanner";
import PickerSheet from "../../Components/PickerSheet";
import Screen from "../../Components/Screen";
import SearchField from "../../Components/SearchField";
import SectionTitle from "../../Components/SectionTitle";
import { formatCount, joinDetails } from "../../Config/formatters";
import { CUSTOMER_TYPE_LABELS, toOptions } from "../../Config/labels";
import { collectSubtreeIds } from "../../Domain/tree";
import { useAccount } from "../../Stores/ServicesContext";
import { useRecord, useRecords } from "../../Stores/useRecords";
import { useSearch } from "../../Stores/useSearch";
import CustomerRow from "./CustomerRow";

const NO_FILTERS = { query: "", type: null, territoryId: null };
const TYPE_OPTIONS = [{ value: null, label: "All" }, ...toOptions(CUSTOMER_TYPE_LABELS)];

const getSearchText = ({ name, code, phone, address }) => joinDetails(name, code, phone, address);
const renderCustomer = ({ item }) => <CustomerRow customer={item} />;

const useActiveCustomers = () => {
    const customers = useRecords("customers");
    return useMemo(() => customers.filter(({ active }) => active), [customers]);
};

const useMatchingCustomers = (customers, { query, type, territoryId }) => {
    const territories = useRecords("territories");
    const matches = useSearch(customers, getSearchText, query);

    return useMemo(() => {
        const territoryIds = territoryId && new Set(collectSubtreeIds(territoryId, territories));
        return matches.filter(
            customer =>
                (type === null || customer.type === type) &&
                (territoryId === null || territoryIds.has(customer.territoryId)),
        );
    }, [matches, territories, type, territoryId]);
};

/** Offers only the territories that hold at least one of `customers`. */
const useTerritoryOptions = customers => {
    const territories = useRecords("territories");
    return useMemo(() => {
        const usedIds = new Set(customers.map(({ territoryId }) => territoryId));
        const options = territories
            .filter(({ id }) =>
                collectSubtreeIds(id, territories).some(other => usedIds.has(other)),
            )
            .map(({ id, name }) => ({ value: id, label: name }));
        return [{ value: null, label: "All territories" }, ...options];
    }, [customers, territories]);
};

const CustomersScreen = ({ navigation }) => {
    const { scheduler } = useAccount();
    const [filters, setFilters] = useState(NO_FILTERS);
    const [isPickingTerritory, setIsPickingTerritory] = useState(false);
    const customers = useActiveCustomers();
    const matches = useMatchingCustomers(customers, filters);
    const territoryOptions = useTerritoryOptions(customers);
    const territory = useRecord("territories", filters.territoryId);

    const updateFilters = changes => setFilters({ ...filters, ...changes });
    const addAction = {
        icon: "plus",
        label: "Add outlet",
        onPress: () => navigation.navigate("NewOutlet"),
    };

    const listHeader = (
        <>
            <FilterChips
                label="Customer type"
                options={TYPE_OPTIONS}
                value={filters.type}
                onChange={type => updateFilters({ type })}
            />
            <SectionTitle
                title={formatCount(matches.length, "customer")}
                trailing={
                    <Chip
                        role="button"
                        label={territory?.name ?? "All territories"}
                        trailingIcon="chevron-down"
                        isSelected={territory !== undefined}
                        onPress={() => setIsPickingTerritory(true)}
                    />
                }
            />
        </>
    );

    const emptyState =
        customers.length === 0 ? (
            <EmptyState icon="users" title="No customers in your territories." action={addAction} />
        ) : (
            <EmptyState
                icon="search"
                title="No customers match"
                message="Try another name, code or phone number."
                action={{ label: "Clear filters", onPress: () => setFilters(NO_FILTERS) }}
            />
        );

    return (
        <Screen
            title="Customers"
            actions={[addAction]}
            isScrollable={false}
            banner={<OfflineBanner />}
            header={
                <SearchField
                    placeholder="Search by name, code or phone"
                    value={filters.query}
                    onChangeText={query => updateFilters({ query })}
                />
            }
        >
            <CacheState collection="customers" isPadded>
                <CardList
                    data={matches}
                    renderItem={renderCustomer}
                    header={customers.length > 0 && listHeader}
                    empty={emptyState}
                    onRefresh={scheduler.refresh}
                />
            </CacheState>
            <PickerSheet
                isVisible={isPickingTerritory}
                title="Territory"
                options={territoryOptions}
                value={filters.territoryId}
                onSelect={territoryId => updateFilters({ territoryId })}
                onClose={() => setIsPickingTerritory(false)}
            />
        </Screen>
    );
};

export default CustomersScreen;
