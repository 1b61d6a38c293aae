import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import AppText from "./AppText";

/** A label with its `value` (text or a node) beside it, or below it when `isStacked`. */
const DetailRow = ({ label, value, isStacked = false, isStrong = false }) => (
    <View style={isStacked ? styles.stack : styles.row}>
        <AppText
            variant={isStacked ? "caption" : "body"}
            color="textSecondary"
            style={!isStacked && styles.label}
        >
            {label}
        </AppText>
        {typeof value === "object" ? (
            value
        ) : (
            <AppText
                selectable
                variant={isStrong ? "subheading" : "bodyMedium"}
                style={!isStacked && styles.value}
            >
                {value}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "baseline",
        justifyContent: "space-between",
        gap: spacing.lg,
    },
    stack: { gap: spacing.xxs },
    label: { maxWidth: "55%" },
    value: { flex: 1, textAlign: "right" },
});

export default DetailRow;
