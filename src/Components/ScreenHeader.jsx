import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, sizes, spacing } from "../Config/theme";
import AppText from "./AppText";
import HeaderGradient from "./HeaderGradient";
import IconButton from "./IconButton";
import useIsNarrow from "./useIsNarrow";

const HeaderAction = action => <IconButton color="onPrimary" size="large" {...action} />;

const ScreenHeader = ({ title, subtitle, leftAction, actions = [], right, style, children }) => {
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const visibleActions = actions.filter(Boolean);
    const titleVariant = useIsNarrow() && visibleActions.length > 1 ? "subheading" : "heading";
    const backAction = { icon: "arrow-left", label: "Back", onPress: () => navigation.goBack() };

    return (
        <View style={[styles.header, { paddingTop: insets.top + spacing.xxs }, style]}>
            <HeaderGradient />
            <View style={styles.bar}>
                {leftAction !== null && <HeaderAction {...(leftAction ?? backAction)} />}
                <View style={[styles.titles, leftAction === null && styles.indented]}>
                    <AppText
                        role="heading"
                        variant={titleVariant}
                        color="onPrimary"
                        numberOfLines={2}
                    >
                        {title}
                    </AppText>
                    {subtitle ? (
                        <AppText variant="caption" color="onPrimarySecondary" numberOfLines={2}>
                            {subtitle}
                        </AppText>
                    ) : null}
                </View>
                {right ? <View style={styles.right}>{right}</View> : null}
                {visibleActions.map(action => (
                    <HeaderAction key={action.label} {...action} />
                ))}
            </View>
            {children ? <View style={styles.slot}>{children}</View> : null}
        </View>
    );
};

const styles = StyleSheet.create({
    header: { paddingBottom: spacing.md, backgroundColor: colors.primary },
    bar: {
        minHeight: sizes.touchTarget,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: spacing.xs,
    },
    titles: { flex: 1, paddingLeft: spacing.xxs, paddingRight: spacing.sm },
    indented: { paddingLeft: spacing.md },
    right: { paddingRight: spacing.md },
    slot: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});

export default ScreenHeader;
