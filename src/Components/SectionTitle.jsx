import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import AppText from "./AppText";
import TextLink from "./TextLink";

/** `trailing` is a caption string or a node. `action` is `{label, onPress}`. */
const SectionTitle = ({ title, trailing, action, style }) => (
    <View style={[styles.row, style]}>
        <AppText role="heading" aria-level={2} variant="bodyStrong" style={styles.title}>
            {title}
        </AppText>
        {typeof trailing === "string" ? (
            <AppText variant="caption" color="textSecondary" align="right" style={styles.trailing}>
                {trailing}
            </AppText>
        ) : (
            trailing
        )}
        {action && <TextLink {...action} />}
    </View>
);

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    title: { flexGrow: 1, flexShrink: 1 },
    trailing: { flexShrink: 1 },
});

export default SectionTitle;
