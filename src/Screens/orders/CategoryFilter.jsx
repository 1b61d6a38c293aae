import { StyleSheet, View } from "react-native";
import AppText from "../../Components/AppText";
import FilterChips from "../../Components/FilterChips";
import Icon from "../../Components/Icon";
import TextLink from "../../Components/TextLink";
import { formatCount } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import { useRecords } from "../../Stores/useRecords";

/** Drills from all items to a category and to a sub-category. `selectedId` is null for all items. */
const CategoryFilter = ({ selectedId, itemCount, onSelect }) => {
    const categories = useRecords("categories");
    const categoryId = categories.find(({ id }) => id === selectedId)?.parentId ?? selectedId;
    const category = categories.find(({ id }) => id === categoryId);
    const options = categories
        .filter(({ parentId }) => parentId === categoryId)
        .map(({ id, name }) => ({ value: id, label: name }));

    return (
        <>
            <View style={styles.breadcrumb}>
                {category && (
                    <>
                        <TextLink label="All items" onPress={() => onSelect(null)} />
                        <Icon name="chevron-right" size="small" color="textSecondary" />
                    </>
                )}
                <AppText variant="bodyMedium" numberOfLines={1} style={styles.current}>
                    {category?.name ?? "All items"}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {formatCount(itemCount, "item")}
                </AppText>
            </View>
            <FilterChips
                key={categoryId}
                label={category ? "Sub-category" : "Category"}
                options={[{ value: categoryId, label: "All" }, ...options]}
                value={selectedId}
                onChange={onSelect}
            />
        </>
    );
};

const styles = StyleSheet.create({
    breadcrumb: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
    current: { flex: 1 },
});

export default CategoryFilter;
