import { useContext } from "react";
import { OverlayActionsContext } from "./OverlayContext";

/**
 * Returns `showToast(message, {tone})` and
 * `confirmAction({title, message, confirmLabel, cancelLabel, isDestructive})`, whose promise
 * resolves to true when the user confirms.
 */
const useOverlay = () => useContext(OverlayActionsContext);

export default useOverlay;
