import { useEffect, useState } from "react";
import { Animated, Easing, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, spacing } from "../Config/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import KeyboardAwareScrollView from "./KeyboardAwareScrollView";
import ModalLayer from "./ModalLayer";
import OverlayOutlet from "./OverlayOutlet";

const SLIDE_DISTANCE = 240;
const SLIDE_DURATION_MS = 200;

const OpenSheet = ({ title, subtitle, onClose, footer, isScrollable = true, children }) => {
    const insets = useSafeAreaInsets();
    const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

    useEffect(() => {
        const animation = Animated.timing(translateY, {
            toValue: 0,
            duration: SLIDE_DURATION_MS,
            easing: Easing.out(Easing.cubic),
            useNativeDriver: true,
        });
        animation.start();
        return () => animation.stop();
    }, [translateY]);

    return (
        <ModalLayer label={title} onClose={onClose}>
            <KeyboardAvoidingView
                behavior="padding"
                keyboardVerticalOffset={-insets.bottom}
                style={[styles.container, { paddingTop: insets.top + spacing.sm }]}
            >
                <Animated.View
                    style={[
                        styles.sheet,
                        !isScrollable && styles.fill,
                        { paddingBottom: insets.bottom, transform: [{ translateY }] },
                    ]}
                >
                    <View style={styles.header}>
                        <View style={styles.fill}>
                            <AppText role="heading" variant="heading" numberOfLines={2}>
                                {title}
                            </AppText>
                            {subtitle ? (
                                <AppText variant="caption" color="textSecondary">
                                    {subtitle}
                                </AppText>
                            ) : null}
                        </View>
                        <IconButton icon="x" label="Close" size="large" onPress={onClose} />
                    </View>
                    {isScrollable ? (
                        <KeyboardAwareScrollView contentContainerStyle={styles.content}>
                            {children}
                        </KeyboardAwareScrollView>
                    ) : (
                        <View style={styles.fill}>{children}</View>
                    )}
                    {footer ? <View style={styles.footer}>{footer}</View> : null}
                </Animated.View>
            </KeyboardAvoidingView>
            <OverlayOutlet />
        </ModalLayer>
    );
};

/**
 * Mounts its children only while `isVisible`. It is as tall as its content, or with
 * `isScrollable` false as tall as the screen allows, for content that scrolls by itself.
 */
const BottomSheet = ({ isVisible = true, ...sheetProps }) =>
    isVisible ? <OpenSheet {...sheetProps} /> : null;

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
    sheet: {
        flexShrink: 1,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
    fill: { flex: 1 },
    header: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        paddingTop: spacing.md,
        paddingBottom: spacing.sm,
    },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
    footer: {
        borderTopWidth: 1,
        borderTopColor: colors.border,
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
    },
});

export default BottomSheet;
