import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";

/** Lays out buttons side by side with equal widths. */
const ButtonRow = ({ children }) => (
    <View style={styles.row}>
        {Children.toArray(children).map(child => (
            <View key={child.key} style={styles.cell}>
                {child}
            </View>
        ))}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    cell: { flex: 1 },
});

export default ButtonRow;
