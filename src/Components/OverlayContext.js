import { createContext } from "react";

/** `{showToast, confirmAction}`. Its value is stable, so consumers never render for an overlay. */
export const OverlayActionsContext = createContext(null);

/** `{toast, confirmation, activeOutletId, registerOutlet}`, read by `OverlayOutlet` only. */
export const OverlayStateContext = createContext(null);
