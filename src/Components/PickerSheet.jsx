import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import { useSearch } from "../Stores/useSearch";
import BottomSheet from "./BottomSheet";
import Button from "./Button";
import EmptyState from "./EmptyState";
import FilteredList from "./FilteredList";
import NoMatchState from "./NoMatchState";
import OptionRow from "./OptionRow";
import SearchField from "./SearchField";

const MAX_OPTIONS_WITHOUT_SEARCH = 7;

const getOptionKey = option => String(option.value);
const getOptionText = option => `${option.label} ${option.description ?? ""}`;

const SearchableOptions = ({ options, renderOption, searchPlaceholder }) => {
    const [query, setQuery] = useState("");
    const matches = useSearch(options, getOptionText, query);

    return (
        <>
            <View style={styles.search}>
                <SearchField
                    variant="surface"
                    placeholder={searchPlaceholder}
                    value={query}
                    onChangeText={setQuery}
                />
            </View>
            <FilteredList
                // A new query remounts the list, which returns it to the first match.
                key={query}
                data={matches}
                keyExtractor={getOptionKey}
                renderItem={({ item }) => renderOption(item)}
                contentContainerStyle={styles.list}
                ListEmptyComponent={<NoMatchState />}
            />
        </>
    );
};

const OpenPicker = ({
    options,
    value,
    isMultiple = false,
    onSelect,
    onClose,
    searchPlaceholder,
    emptyMessage = "There is nothing to choose from yet.",
    ...sheetProps
}) => {
    const [selectedValues, setSelectedValues] = useState(isMultiple ? (value ?? []) : [value]);
    const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;

    const submitSelection = selection => {
        onClose();
        onSelect(selection);
    };

    const toggleValue = optionValue =>
        setSelectedValues(values =>
            values.includes(optionValue)
                ? values.filter(selectedValue => selectedValue !== optionValue)
                : [...values, optionValue],
        );

    const renderOption = option => (
        <OptionRow
            label={option.label}
            description={option.description}
            isMultiple={isMultiple}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => (isMultiple ? toggleValue : submitSelection)(option.value)}
        />
    );

    const doneButton = (
        <Button
            label={selectedValues.length > 0 ? `Done · ${selectedValues.length} selected` : "Done"}
            onPress={() => submitSelection(selectedValues)}
        />
    );

    return (
        <BottomSheet
            {...sheetProps}
            onClose={onClose}
            isScrollable={!isSearchable}
            footer={isMultiple && doneButton}
        >
            {isSearchable ? (
                <SearchableOptions {...{ options, renderOption, searchPlaceholder }} />
            ) : (
                <View>
                    {options.map(option => (
                        <View key={getOptionKey(option)}>{renderOption(option)}</View>
                    ))}
                    {options.length === 0 && <EmptyState isCompact message={emptyMessage} />}
                </View>
            )}
        </BottomSheet>
    );
};

/**
 * Picks from `options` (`{value, label, description?}`). Calls `onClose` and then `onSelect` with
 * one value, or with the values in selection order when `isMultiple`.
 */
const PickerSheet = ({ isVisible = true, ...pickerProps }) =>
    isVisible ? <OpenPicker {...pickerProps} /> : null;

const styles = StyleSheet.create({
    search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
    list: { paddingHorizontal: spacing.lg },
});

export default PickerSheet;
