import useOverlay from "./useOverlay";

/**
 * Returns `withDiscardConfirmation(action)`, which wraps an action that replaces the content of a
 * screen, so that it asks first while `isDirty`. `message` names what has not been saved.
 */
const useDiscardConfirmation = (isDirty, message) => {
    const { confirmAction } = useOverlay();
    const prompt = {
        title: "Discard your changes?",
        message,
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
    };

    return action =>
        async (...actionArguments) => {
            if (!isDirty || (await confirmAction(prompt))) {
                action(...actionArguments);
            }
        };
};

export default useDiscardConfirmation;
