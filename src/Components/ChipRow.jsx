import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";

/** A wrapping row for `StatusChip` and `HeaderChip` elements. */
const ChipRow = ({ style, children }) => <View style={[styles.row, style]}>{children}</View>;

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
});

export default ChipRow;
