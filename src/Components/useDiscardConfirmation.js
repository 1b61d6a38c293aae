import useOverlay from "./useOverlay";
import { DISCARD_PROMPT } from "./useUnsavedChangesGuard";

/**
 * Returns `withDiscardConfirmation(action)`, which wraps an action that replaces the content of a
 * screen, so that it asks first while `isDirty`. `message` names what has not been saved.
 */
const useDiscardConfirmation = (isDirty, message) => {
    const { confirmAction } = useOverlay();

    return action =>
        async (...actionArguments) => {
            if (!isDirty || (await confirmAction({ ...DISCARD_PROMPT, message }))) {
                action(...actionArguments);
            }
        };
};

export default useDiscardConfirmation;
