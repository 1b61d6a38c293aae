import { StyleSheet, View } from "react-native";
import { radius, spacing, tones } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const StatusChip = ({ label, tone = "neutral", icon, style }) => {
    const { color, tint } = tones[tone];

    // The outer row keeps the chip at its content width inside a column.
    return (
        <View style={[styles.row, style]}>
            <View style={[styles.chip, { backgroundColor: tint }]}>
                {icon && <Icon name={icon} size="tiny" color={color} />}
                <AppText variant="captionMedium" color={color} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", maxWidth: "100%" },
    chip: {
        flexDirection: "row",
        flexShrink: 1,
        alignItems: "center",
        gap: spacing.xs,
        paddingHorizontal: 10,
        paddingVertical: 3,
        borderRadius: radius.control,
    },
    label: { flexShrink: 1 },
});

export default StatusChip;
