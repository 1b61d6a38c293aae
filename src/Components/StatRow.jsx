import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import AppText from "./AppText";

/** `stats` are `{label, value, suffix?, color?}`. A figure that does not fit wraps to a new row. */
const StatRow = ({ stats }) => (
    <View style={styles.row}>
        {stats.map(({ label, value, suffix, color }) => (
            <View key={label} accessible style={styles.stat}>
                <AppText variant="heading" color={color}>
                    {value}
                    {suffix ? (
                        <AppText variant="caption" color="textSecondary">{` ${suffix}`}</AppText>
                    ) : null}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {label}
                </AppText>
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
    stat: { flexGrow: 1, minWidth: "22%", maxWidth: "100%" },
});

export default StatRow;
