import { StyleSheet, View } from "react-native";
import { colors, fonts, radius, sizes, spacing, typography } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** The label above a form control, and its `error` (or else `hint`) below. */
const FieldFrame = ({ label, isOptional = false, hint, error, style, children }) => (
    <View style={[styles.frame, style]}>
        {label ? (
            <AppText variant="bodyMedium">
                {label}
                {isOptional && (
                    <AppText variant="caption" color="textSecondary">
                        {"  Optional"}
                    </AppText>
                )}
            </AppText>
        ) : null}
        {children}
        {error ? (
            <View role="alert" aria-live="polite" style={styles.error}>
                <Icon name="alert-circle" size="small" color="error" />
                <AppText variant="captionMedium" color="error" style={styles.errorText}>
                    {error}
                </AppText>
            </View>
        ) : null}
        {hint && !error ? (
            <AppText variant="caption" color="textSecondary">
                {hint}
            </AppText>
        ) : null}
    </View>
);

/** The outlined box shared by text, select and date controls. */
export const controlStyles = StyleSheet.create({
    box: {
        minHeight: sizes.touchTarget + 2,
        flexDirection: "row",
        alignItems: "center",
        borderRadius: radius.control,
        borderWidth: 1,
        borderColor: colors.borderStrong,
        backgroundColor: colors.surface,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.md,
        paddingVertical: 0,
        fontFamily: fonts.regular,
        fontSize: typography.body.fontSize,
        color: colors.text,
    },
    focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
    invalid: { borderColor: colors.error },
    readOnly: { backgroundColor: colors.background },
});

const styles = StyleSheet.create({
    frame: { gap: 6 },
    error: { flexDirection: "row", gap: spacing.xs },
    errorText: { flex: 1 },
});

export default FieldFrame;
