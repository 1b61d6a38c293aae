import { StyleSheet, View } from "react-native";
import { spacing } from "../Config/theme";
import AppText from "./AppText";
import Button from "./Button";
import IconBadge from "./IconBadge";
import useIsNarrow from "./useIsNarrow";

/** `action` holds the props of a `Button`. `isCompact` suits the inside of a card. */
const EmptyState = ({ icon = "inbox", tone, title, message, action, isCompact = false }) => {
    // A narrow phone is also short, and `action` has to stay above the footer.
    const isNarrow = useIsNarrow();

    return (
        <View style={[styles.container, isNarrow && styles.narrow, isCompact && styles.compact]}>
            <IconBadge icon={icon} tone={tone} size={isCompact || isNarrow ? "medium" : "large"} />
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
};

const styles = StyleSheet.create({
    container: {
        alignItems: "center",
        gap: spacing.lg,
        paddingHorizontal: spacing.xl,
        paddingVertical: spacing.xxl + spacing.lg,
    },
    narrow: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
    compact: { gap: spacing.sm, paddingHorizontal: 0, paddingVertical: spacing.md },
    text: { alignSelf: "stretch", gap: spacing.xs },
    action: { minWidth: 140 },
});

export default EmptyState;
