import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import useOverlay from "./useOverlay";

export const DISCARD_PROMPT = {
    title: "Discard your changes?",
    message: "What you entered has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true,
};

/**
 * Asks before the screen is removed while `isDirty`. Returns `disableGuard`, to be called after a
 * successful submit and before navigating. `onDiscard` is awaited after the user confirms.
 */
const useUnsavedChangesGuard = (isDirty, { onDiscard } = {}) => {
    const navigation = useNavigation();
    const { confirmAction } = useOverlay();
    const isDisabledRef = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        if (!isDisabledRef.current) {
            if (!(await confirmAction(DISCARD_PROMPT))) {
                return;
            }
            await onDiscard?.();
        }
        navigation.dispatch(data.action);
    });

    return useCallback(() => {
        isDisabledRef.current = true;
    }, []);
};

export default useUnsavedChangesGuard;
