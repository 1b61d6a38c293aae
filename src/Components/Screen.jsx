import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, shadow, spacing } from "../Config/theme";
import KeyboardAwareScrollView from "./KeyboardAwareScrollView";
import ScreenHeader from "./ScreenHeader";
import useFooterLayout from "./useFooterLayout";
import useRefreshControl from "./useRefreshControl";

const OVERLAP_HEIGHT = 40;

/**
 * The frame of every screen: header, optional `banner`, content and pinned `footer`.
 * With `isOverlapping` the content, `banner` first, starts on top of the header's lower edge.
 * With `isScrollable` false the content has no padding and fills the space, for a list or a map.
 */
const Screen = ({
    header,
    banner,
    footer,
    isScrollable = true,
    isOverlapping = false,
    onRefresh,
    contentStyle,
    children,
    ...headerProps
}) => {
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl(onRefresh);
    const onFooterLayout = useFooterLayout(Boolean(footer));

    return (
        <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the bottom inset, which the content and footer already pad.
            keyboardVerticalOffset={-insets.bottom}
            style={styles.screen}
        >
            <ScreenHeader {...headerProps} style={isOverlapping && styles.extendedHeader}>
                {header}
            </ScreenHeader>
            {!isOverlapping && banner}
            <View style={[styles.body, isOverlapping && styles.overlappingBody]}>
                {isScrollable ? (
                    <KeyboardAwareScrollView
                        refreshControl={refreshControl}
                        contentContainerStyle={[
                            styles.content,
                            isOverlapping && styles.overlappingContent,
                            !footer && { paddingBottom: spacing.lg + insets.bottom },
                            contentStyle,
                        ]}
                    >
                        {isOverlapping && banner}
                        {children}
                    </KeyboardAwareScrollView>
                ) : (
                    <View style={[styles.body, contentStyle]}>{children}</View>
                )}
            </View>
            {footer ? (
                <View
                    onLayout={onFooterLayout}
                    style={[styles.footer, { paddingBottom: spacing.md + insets.bottom }]}
                >
                    {footer}
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    extendedHeader: { paddingBottom: spacing.sm + OVERLAP_HEIGHT },
    body: { flex: 1 },
    overlappingBody: { marginTop: -OVERLAP_HEIGHT },
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
    overlappingContent: { paddingTop: 0 },
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.md,
        backgroundColor: colors.surface,
        ...shadow.footer,
    },
});

export default Screen;
