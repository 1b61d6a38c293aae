import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../Config/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconBadge from "./IconBadge";
import Touchable from "./Touchable";
import useIsNarrow from "./useIsNarrow";

/**
 * `value` and `trailing` are part of the pressable area. `action` is a control of its own and is
 * rendered outside it, because a screen reader cannot reach a control nested in another.
 */
const ListRow = ({
    title,
    subtitle,
    overline,
    icon,
    tone,
    leading,
    value,
    trailing,
    action,
    onPress,
    label,
    hasChevron = Boolean(onPress) && !value && !trailing && !action,
    style,
    children,
}) => {
    const Container = onPress ? Touchable : View;
    const hasRoomForIcon = !useIsNarrow() || !(value || trailing || action);

    return (
        <View style={[styles.row, style]}>
            <Container {...(onPress && { onPress, label })} style={styles.main}>
                {icon && hasRoomForIcon ? <IconBadge icon={icon} tone={tone} /> : leading}
                <View style={styles.text}>
                    {overline ? (
                        <AppText variant="caption" color="textSecondary">
                            {overline}
                        </AppText>
                    ) : null}
                    <AppText variant="bodyMedium" numberOfLines={3}>
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
                            {subtitle}
                        </AppText>
                    ) : null}
                    {children ? <View style={styles.details}>{children}</View> : null}
                </View>
                {value || trailing ? (
                    <View style={styles.trailing}>
                        {value ? (
                            <AppText variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
                                {value}
                            </AppText>
                        ) : null}
                        {trailing}
                    </View>
                ) : null}
                {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
            </Container>
            {action}
        </View>
    );
};

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
    main: {
        flex: 1,
        minHeight: sizes.touchTarget,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingVertical: spacing.md,
    },
    text: { flex: 1, gap: 1 },
    details: { marginTop: spacing.xxs, gap: spacing.xs },
    trailing: { maxWidth: "48%", alignItems: "flex-end", gap: spacing.xxs },
});

export default ListRow;
