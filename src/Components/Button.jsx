import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, sizes, spacing, tones } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";
import useAsyncAction from "./useAsyncAction";

const VARIANTS = {
    primary: { fill: colors.primary, content: colors.onPrimary },
    outline: { fill: colors.surface, content: colors.primary, border: colors.primary },
    tint: { fill: tones.primary.tint, content: colors.primary },
    danger: { fill: colors.error, content: colors.onPrimary },
    dangerTint: { fill: tones.error.tint, content: colors.error },
    text: { fill: colors.transparent, content: colors.primary },
};

/** When `onPress` returns a promise, the button is busy and ignores presses until it settles. */
const Button = ({
    label,
    accessibilityLabel = label,
    onPress,
    variant = "primary",
    icon,
    isCompact = false,
    isDisabled = false,
    isBusy = false,
    style,
}) => {
    const [runAction, isRunning] = useAsyncAction(onPress);
    const { fill, content, border = colors.transparent } = VARIANTS[variant];
    const isWaiting = isBusy || isRunning;

    return (
        <Touchable
            label={accessibilityLabel}
            aria-busy={isWaiting}
            isDisabled={isDisabled}
            onPress={isBusy ? undefined : runAction}
            hitSlop={isCompact ? spacing.xs : undefined}
            style={[
                styles.button,
                isCompact && styles.compact,
                { backgroundColor: fill, borderColor: border },
                style,
            ]}
        >
            {icon && <Icon name={icon} color={content} style={isWaiting && styles.hidden} />}
            <AppText
                variant="bodyStrong"
                color={content}
                align="center"
                style={[styles.label, isWaiting && styles.hidden]}
            >
                {label}
            </AppText>
            {isWaiting && (
                <ActivityIndicator aria-hidden color={content} style={StyleSheet.absoluteFill} />
            )}
        </Touchable>
    );
};

const styles = StyleSheet.create({
    button: {
        minHeight: sizes.touchTarget,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.xs,
        borderRadius: radius.control,
        borderWidth: 1,
    },
    compact: { minHeight: sizes.compactControl, minWidth: 76, paddingHorizontal: spacing.md },
    label: { flexShrink: 1 },
    // The label keeps its space, so the width does not change while the button is busy.
    hidden: { opacity: 0 },
});

export default Button;
