import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A selectable pill. `role` is "radio", "checkbox", or "button" for one that opens a picker. */
const Chip = ({ label, isSelected = false, onPress, role = "radio", trailingIcon }) => {
    const color = isSelected ? "onPrimary" : "text";

    return (
        <Touchable
            role={role}
            label={label}
            aria-checked={role === "button" ? undefined : isSelected}
            onPress={onPress}
            style={styles.target}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                <AppText variant="bodyMedium" color={color} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} size="small" color={color} />}
            </View>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    target: { minHeight: sizes.touchTarget, maxWidth: 256, justifyContent: "center" },
    chip: {
        minHeight: 36,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: 14,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
});

export default Chip;
