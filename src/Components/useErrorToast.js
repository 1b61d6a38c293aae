import { useCallback } from "react";
import { getErrorMessage } from "../Config/errorMessages";
import useOverlay from "./useOverlay";

/**
 * Returns `withErrorToast(action)`, which wraps an async action so that a failure is shown in the
 * user's words. `screenMessages` ({code: text}) must be a constant.
 */
const useErrorToast = screenMessages => {
    const { showToast } = useOverlay();

    return useCallback(
        action =>
            async (...actionArguments) => {
                try {
                    await action(...actionArguments);
                } catch (error) {
                    showToast(getErrorMessage(error, screenMessages), { tone: "error" });
                }
            },
        [showToast, screenMessages],
    );
};

export default useErrorToast;
