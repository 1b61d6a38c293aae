import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../../Components/AppText";
import HeaderGradient from "../../Components/HeaderGradient";
import KeyboardAwareScrollView from "../../Components/KeyboardAwareScrollView";
import Logo from "../../Components/Logo";
import { colors, radius, spacing } from "../../Config/theme";

/** The blue, branded frame of the screens before sign-in. `children` fill a sheet at the bottom. */
const BrandFrame = ({ children }) => {
    const insets = useSafeAreaInsets();

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <HeaderGradient />
            <View style={{ height: insets.top }} />
            <KeyboardAwareScrollView contentContainerStyle={styles.content}>
                <View style={styles.brand}>
                    <Logo size={88} />
                    <AppText role="heading" variant="display" color="onPrimary">
                        Beatbook
                    </AppText>
                    <AppText color="onPrimarySecondary" align="center">
                        Your sales day, with or without signal
                    </AppText>
                </View>
                {children ? (
                    <View style={[styles.sheet, { paddingBottom: spacing.xl + insets.bottom }]}>
                        {children}
                    </View>
                ) : null}
            </KeyboardAwareScrollView>
        </KeyboardAvoidingView>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.primary },
    content: { flexGrow: 1 },
    brand: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        padding: spacing.xl,
    },
    sheet: {
        gap: spacing.lg,
        padding: spacing.xl,
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
        backgroundColor: colors.surface,
    },
});

export default BrandFrame;
