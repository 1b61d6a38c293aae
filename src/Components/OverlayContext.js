import { createContext } from "react";

/** The functions that change overlays. They are stable, so consumers never render for one. */
export const OverlayActionsContext = createContext(null);

/** `{toast, footerHeight, confirmation, activeOutletId, registerOutlet}`, for `OverlayOutlet`. */
export const OverlayStateContext = createContext(null);
