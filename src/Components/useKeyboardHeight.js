import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

const subscribeToKeyboard = listener => {
    const subscriptions = ["keyboardDidShow", "keyboardDidHide"].map(eventName =>
        Keyboard.addListener(eventName, listener),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
};

const getKeyboardHeight = () => (Keyboard.isVisible() ? Keyboard.metrics().height : 0);

/** Unlike `KeyboardAvoidingView`, this also knows of a keyboard that opened before the mount. */
const useKeyboardHeight = () => useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);

export default useKeyboardHeight;
