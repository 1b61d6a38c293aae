import { createContext, useContext } from "react";

export const PlatformContext = createContext(null);

/** Returns the device capabilities that the entry point injected. */
export const usePlatform = () => useContext(PlatformContext);
