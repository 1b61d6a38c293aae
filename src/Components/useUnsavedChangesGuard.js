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
 * successful submit and before navigating.
 */
const useUnsavedChangesGuard = isDirty => {
    const navigation = useNavigation();
    const { confirmAction } = useOverlay();
    const isDisabledRef = useRef(false);

    usePreventRemove(isDirty, async ({ data }) => {
        if (isDisabledRef.current || (await confirmAction(DISCARD_PROMPT))) {
            navigation.dispatch(data.action);
        }
    });

    return useCallback(() => {
        isDisabledRef.current = true;
    }, []);
};

export default useUnsavedChangesGuard;
