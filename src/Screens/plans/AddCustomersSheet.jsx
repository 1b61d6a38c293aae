import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import Banner from "../../Components/Banner";
import BottomSheet from "../../Components/BottomSheet";
import Button from "../../Components/Button";
import EmptyState from "../../Components/EmptyState";
import FilterChips from "../../Components/FilterChips";
import FilteredList from "../../Components/FilteredList";
import NoMatchState from "../../Components/NoMatchState";
import OptionRow from "../../Components/OptionRow";
import SearchField from "../../Components/SearchField";
import SectionTitle from "../../Components/SectionTitle";
import { formatCount, joinDetails } from "../../Config/formatters";
import { CUSTOMER_TYPE_LABELS } from "../../Config/labels";
import { spacing } from "../../Config/theme";
import { MAX_STOP_COUNT } from "../../Domain/planEditing";
import { useRecordsById } from "../../Stores/useRecords";
import useCustomerCandidates from "./useCustomerCandidates";

const NO_CANDIDATES = {
    icon: "users",
    title: "No customers to add",
    message: "Only active customers in this person's territories can be planned, each once a day.",
};

/** Picks among the `customers` that are not yet `stops`, and calls `onAdd(customers)`. */
const AddCustomersSheet = ({ customers, stops, onAdd, onClose }) => {
    const [query, setQuery] = useState("");
    const [territoryId, setTerritoryId] = useState(null);
    const [selection, setSelection] = useState([]);
    const territoriesById = useRecordsById("territories");
    const { matches, territoryOptions } = useCustomerCandidates({
        customers,
        stops,
        territoryId,
        query,
    });
    const selectedIds = useMemo(() => new Set(selection.map(({ id }) => id)), [selection]);
    const unselectedMatches = matches.filter(({ id }) => !selectedIds.has(id));
    const excessCount = stops.length + selection.length - MAX_STOP_COUNT;

    const selectCustomers = added => setSelection([...selection, ...added]);
    const deselectCustomers = removed => {
        const removedIds = new Set(removed.map(({ id }) => id));
        setSelection(selection.filter(({ id }) => !removedIds.has(id)));
    };

    const addSelection = () => {
        onClose();
        onAdd(selection);
    };

    const renderCustomer = ({ item: customer }) => (
        <OptionRow
            isMultiple
            label={customer.name}
            description={joinDetails(
                customer.code,
                CUSTOMER_TYPE_LABELS[customer.type],
                territoriesById.get(customer.territoryId)?.name,
            )}
            isSelected={selectedIds.has(customer.id)}
            onPress={() =>
                (selectedIds.has(customer.id) ? deselectCustomers : selectCustomers)([customer])
            }
        />
    );

    const footer = (
        <>
            {excessCount > 0 && (
                <Banner
                    tone="warning"
                    message={`A plan holds up to ${MAX_STOP_COUNT} stops. Untick ${formatCount(excessCount, "customer")}.`}
                />
            )}
            <Button
                label={
                    selection.length > 0
                        ? `Add ${formatCount(selection.length, "stop")}`
                        : "Add stops"
                }
                isDisabled={selection.length === 0 || excessCount > 0}
                onPress={addSelection}
            />
        </>
    );

    return (
        <BottomSheet title="Add customers" isScrollable={false} onClose={onClose} footer={footer}>
            <View style={styles.filters}>
                <SearchField
                    variant="surface"
                    placeholder="Search name, code or address"
                    value={query}
                    onChangeText={setQuery}
                />
                <FilterChips
                    label="Territory"
                    options={territoryOptions}
                    value={territoryId}
                    onChange={setTerritoryId}
                />
                {matches.length > 0 && (
                    <SectionTitle
                        title={formatCount(matches.length, "customer")}
                        action={
                            unselectedMatches.length > 0
                                ? {
                                      label: "Select all",
                                      onPress: () => selectCustomers(unselectedMatches),
                                  }
                                : { label: "Clear", onPress: () => deselectCustomers(matches) }
                        }
                    />
                )}
            </View>
            <FilteredList
                // A new filter remounts the list, which returns it to the first match.
                key={`${territoryId} ${query}`}
                data={matches}
                keyExtractor={({ id }) => id}
                renderItem={renderCustomer}
                contentContainerStyle={styles.list}
                ListEmptyComponent={
                    query ? (
                        <NoMatchState message="Check the spelling or try another territory." />
                    ) : (
                        <EmptyState {...NO_CANDIDATES} />
                    )
                }
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    filters: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
    list: { paddingHorizontal: spacing.lg },
});

export default AddCustomersSheet;
