import { Modal, Pressable, StyleSheet } from "react-native";
import { colors } from "../Config/theme";

/** An edge-to-edge `Modal` with a scrim. A press on the scrim or Android's back calls `onClose`. */
const ModalLayer = ({ label, onClose, children }) => (
    <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={onClose}
    >
        <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        {children}
    </Modal>
);

const styles = StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
});

export default ModalLayer;
