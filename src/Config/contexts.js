import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** What the entry point handed to App: the API's address and the device's abilities. */
export const ServicesContext = createContext(null);
export const useServices = () => useContext(ServicesContext);

export const SessionContext = createContext(null);
export const useSession = selector =>
    useStore(useContext(SessionContext), selector);

/** What belongs to the signed-in account alone: `{ api, authHeaders, storage, photos }`. */
export const AccountScopeContext = createContext(null);
export const useAccountScope = () => useContext(AccountScopeContext);

/** A function that shows a short confirmation. */
export const ToastContext = createContext(null);
export const useToast = () => useContext(ToastContext);
