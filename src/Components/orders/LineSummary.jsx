import { StyleSheet, View } from "react-native";
import { formatCount, formatNumber } from "../../Config/formatters";
import { spacing } from "../../Config/theme";
import AppText from "../AppText";

/** The names and quantities of the first `limit` cart `lines`, and the number of the others. */
const LineSummary = ({ lines, limit = lines.length }) => (
    <View style={styles.lines}>
        {lines.slice(0, limit).map(({ itemId, itemName, qty }) => (
            <View key={itemId} style={styles.line}>
                <AppText style={styles.name}>{itemName}</AppText>
                <AppText variant="bodyStrong">× {formatNumber(qty)}</AppText>
            </View>
        ))}
        {lines.length > limit && (
            <AppText variant="caption" color="textSecondary">
                and {formatCount(lines.length - limit, "more item")}
            </AppText>
        )}
    </View>
);

const styles = StyleSheet.create({
    lines: { gap: spacing.sm },
    line: { flexDirection: "row", gap: spacing.md },
    name: { flex: 1 },
});

export default LineSummary;
