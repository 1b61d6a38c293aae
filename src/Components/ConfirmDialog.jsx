import { StyleSheet, View } from "react-native";
import { colors, radius, shadow, spacing } from "../Config/theme";
import AppText from "./AppText";
import Button from "./Button";
import ModalLayer from "./ModalLayer";

const ConfirmDialog = ({
    title,
    message,
    confirmLabel = "Confirm",
    cancelLabel = "Cancel",
    isDestructive = false,
    onAnswer,
}) => (
    <ModalLayer label={title} onClose={() => onAnswer(false)}>
        <View style={styles.container}>
            <View style={styles.dialog}>
                <AppText role="heading" variant="heading">
                    {title}
                </AppText>
                {message ? <AppText color="textSecondary">{message}</AppText> : null}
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
        width: "100%",
        maxWidth: 360,
        gap: spacing.sm,
        padding: spacing.xl,
        paddingBottom: spacing.md,
        borderRadius: radius.sheet,
        backgroundColor: colors.surface,
        ...shadow.floating,
    },
    buttons: { marginTop: spacing.md, gap: spacing.xs },
});

export default ConfirmDialog;
