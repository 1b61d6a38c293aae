import { useEffect } from "react";
import { Keyboard, Modal, Pressable, StyleSheet, View } from "react-native";
import { colors } from "../Config/theme";

/**
 * An edge-to-edge `Modal` with a scrim. A press on the scrim or Android's back calls `onClose`.
 * With `isInline` it covers its parent view instead, and does not receive Android's back.
 */
const ModalLayer = ({ label, isInline = false, onClose, children }) => {
    // A keyboard that is already open would cover the layer.
    useEffect(() => {
        Keyboard.dismiss();
    }, []);

    const content = (
        <>
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                style={[StyleSheet.absoluteFill, styles.scrim]}
            />
            {children}
        </>
    );

    return isInline ? (
        <View
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
            style={StyleSheet.absoluteFill}
        >
            {content}
        </View>
    ) : (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
        >
            {content}
        </Modal>
    );
};

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
});

export default ModalLayer;
