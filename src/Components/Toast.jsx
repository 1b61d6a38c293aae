import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, shadow, spacing, tones } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import useKeyboardHeight from "./useKeyboardHeight";

const ICONS = { success: "check", warning: "alert-triangle", error: "alert-circle" };
// Leaves room for a one-button footer, such as a sheet's.
const MIN_CLEARANCE = 84;

/** `footerHeight` includes the bottom inset. */
const Toast = ({ message, tone, footerHeight = 0 }) => {
    const insets = useSafeAreaInsets();
    const bottom =
        useKeyboardHeight() + Math.max(insets.bottom + MIN_CLEARANCE, footerHeight + spacing.sm);

    return (
        <View role="status" style={[styles.toast, { bottom }]}>
            <View style={[styles.icon, { backgroundColor: tones[tone].color }]}>
                <Icon name={ICONS[tone] ?? "info"} size="small" color="onPrimary" />
            </View>
            <AppText variant="bodyMedium" color="onPrimary" style={styles.message}>
                {message}
            </AppText>
        </View>
    );
};

const styles = StyleSheet.create({
    toast: {
        position: "absolute",
        left: spacing.lg,
        right: spacing.lg,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radius.card,
        backgroundColor: colors.text,
        pointerEvents: "none",
        ...shadow.floating,
    },
    icon: {
        width: 28,
        height: 28,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.pill,
    },
    message: { flex: 1 },
});

export default Toast;
