import { createContext, useContext } from "react";

export const ServicesContext = createContext(null);
export const AccountContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

/** Returns the services of the signed-in user. Only screens behind sign-in may call this. */
export const useAccount = () => useContext(AccountContext);
