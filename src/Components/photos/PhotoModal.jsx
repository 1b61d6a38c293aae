import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../Config/theme";
import AppText from "../AppText";
import IconButton from "../IconButton";
import ModalLayer from "../ModalLayer";
import OverlayOutlet from "../OverlayOutlet";

const FOOTER_HEIGHT = 104;

/** The dark full-screen frame of the camera and the photo viewer. */
const PhotoModal = ({ title, onClose, footer, children }) => {
    const insets = useSafeAreaInsets();

    return (
        <ModalLayer label={title} onClose={onClose}>
            <View style={[styles.frame, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
                <View style={styles.bar}>
                    <IconButton
                        icon="x"
                        size="large"
                        color="onPrimary"
                        label="Close"
                        onPress={onClose}
                    />
                    <AppText role="heading" variant="heading" color="onPrimary">
                        {title}
                    </AppText>
                </View>
                <View style={styles.body}>{children}</View>
                <View style={styles.footer}>{footer}</View>
            </View>
            <OverlayOutlet />
        </ModalLayer>
    );
};

const styles = StyleSheet.create({
    frame: { flex: 1, backgroundColor: colors.text },
    bar: { flexDirection: "row", alignItems: "center", gap: spacing.xxs, padding: spacing.xs },
    body: { flex: 1 },
    footer: { minHeight: FOOTER_HEIGHT, justifyContent: "center", padding: spacing.lg },
});

export default PhotoModal;
