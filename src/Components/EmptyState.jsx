import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import AppText from "./AppText";
import Button from "./Button";
import IconBadge from "./IconBadge";

/** `action` holds the props of a `Button`. `isCompact` suits the inside of a card. */
const EmptyState = ({ icon = "inbox", tone, title, message, action, isCompact = false }) => (
    <View style={[styles.container, isCompact && styles.compact]}>
        <IconBadge icon={icon} tone={tone} size={isCompact ? "medium" : "large"} />
        <View style={styles.text}>
            {title ? (
                <AppText variant={isCompact ? "bodyMedium" : "subheading"} align="center">
                    {title}
                </AppText>
            ) : null}
            {message ? (
                <AppText color="textSecondary" align="center">
                    {message}
                </AppText>
            ) : null}
        </View>
        {action && <Button {...action} style={styles.action} />}
    </View>
);

const styles = StyleSheet.create({
    container: {
        alignItems: "center",
        gap: spacing.lg,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.xxl + spacing.lg,
    },
    compact: { gap: spacing.sm, paddingHorizontal: 0, paddingVertical: spacing.md },
    text: { alignSelf: "stretch", gap: spacing.xs },
    action: { minWidth: 140 },
});

export default EmptyState;
