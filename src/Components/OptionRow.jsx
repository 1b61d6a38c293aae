import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** A radio row, or a checkbox row when `isMultiple`. */
const OptionRow = ({ label, description, isSelected, isMultiple = false, onPress }) => (
    <Touchable
        role={isMultiple ? "checkbox" : "radio"}
        aria-checked={isSelected}
        onPress={onPress}
        style={styles.row}
    >
        <View style={styles.text}>
            <AppText variant="bodyMedium" color={isSelected ? "primary" : "text"}>
                {label}
            </AppText>
            {description ? (
                <AppText variant="caption" color="textSecondary">
                    {description}
                </AppText>
            ) : null}
        </View>
        <View style={[styles.indicator, isMultiple && styles.square, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" size="tiny" color="onPrimary" />}
        </View>
    </Touchable>
);

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touchTarget + spacing.xs,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingVertical: 10,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
    text: { flex: 1 },
    indicator: {
        width: 22,
        height: 22,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
        borderWidth: 1.5,
        borderColor: colors.textSecondary,
    },
    square: { borderRadius: 6 },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});

export default OptionRow;
