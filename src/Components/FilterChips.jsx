import { ScrollView, StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import Chip from "./Chip";

/** A single-choice row that scrolls to the screen edges. `children` follow the options. */
const FilterChips = ({ label = "Filter", options, value, onChange, children }) => (
    <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
    >
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(option => (
                <Chip
                    key={String(option.value)}
                    label={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
        {children}
    </ScrollView>
);

const styles = StyleSheet.create({
    scroll: {
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -spacing.lg,
        marginVertical: -spacing.xs,
    },
    content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
    group: { flexDirection: "row", gap: spacing.sm },
});

export default FilterChips;
