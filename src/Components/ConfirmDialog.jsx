import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, shadow, spacing } from "../Config/theme";
import AppText from "./AppText";
import Button from "./Button";
import ModalLayer from "./ModalLayer";

// An answer often closes the sheet below as well. UIKit dismisses one view controller at a time,
// so a second `Modal` could leave the sheet's own presented, where it blocks every touch.
const IS_INLINE = Platform.OS === "ios";

const ConfirmDialog = ({
    title,
    message,
    confirmLabel = "Confirm",
    cancelLabel = "Cancel",
    isDestructive = false,
    onAnswer,
}) => (
    <ModalLayer label={title} isInline={IS_INLINE} onClose={() => onAnswer(false)}>
        <View style={styles.container}>
            <View style={styles.dialog}>
                <AppText role="heading" variant="heading">
                    {title}
                </AppText>
                {message ? (
                    <ScrollView alwaysBounceVertical={false} style={styles.message}>
                        <AppText color="textSecondary">{message}</AppText>
                    </ScrollView>
                ) : null}
                <View style={styles.buttons}>
                    <Button
                        label={confirmLabel}
                        variant={isDestructive ? "danger" : "primary"}
                        onPress={() => onAnswer(true)}
                    />
                    <Button label={cancelLabel} variant="text" onPress={() => onAnswer(false)} />
                </View>
            </View>
        </View>
    </ModalLayer>
);

const styles = StyleSheet.create({
    container: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        padding: spacing.xl,
        pointerEvents: "box-none",
    },
    dialog: {
        flexShrink: 1,
        width: "100%",
        maxWidth: 360,
        gap: spacing.sm,
        padding: spacing.xl,
        paddingBottom: spacing.md,
        borderRadius: radius.sheet,
        backgroundColor: colors.surface,
        ...shadow.floating,
    },
    message: { flexGrow: 0 },
    buttons: { marginTop: spacing.md, gap: spacing.xs },
});

export default ConfirmDialog;
