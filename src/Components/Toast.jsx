import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, shadow, spacing, tones } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import useKeyboardHeight from "./useKeyboardHeight";

const ICONS = { success: "check", warning: "alert-triangle", error: "alert-circle" };
// The height of a sheet's one-button footer, which is not measured.
const SHEET_FOOTER_HEIGHT = 76;

/** `footerHeight` is that of the top screen, with the bottom inset. A modal passes none. */
const Toast = ({ message, tone, footerHeight }) => {
    const insets = useSafeAreaInsets();
    const coveredHeight = footerHeight ?? insets.bottom + SHEET_FOOTER_HEIGHT;
    const bottom = useKeyboardHeight() + Math.max(coveredHeight, insets.bottom) + spacing.sm;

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
