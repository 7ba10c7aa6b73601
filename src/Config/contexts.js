import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** What the entry point handed to App: the API's address and the device's abilities. */
export const ServicesContext = createContext(null);
export const useServices = () => useContext(ServicesContext);

export const SessionContext = createContext(null);
export const useSession = selector =>
    useStore(useContext(SessionContext), selector);

/** What belongs to the signed-in account alone: `{ account, api, authHeaders, storage, photos }`. */
export const AccountScopeContext = createContext(null);
export const useAccountScope = () => useContext(AccountScopeContext);

/** The account's sync engine. `stores/sync/engine.js` lists its actions. */
export const SyncContext = createContext(null);
export const useSync = () => useContext(SyncContext);

export const ScanStoreContext = createContext(null);
export const useScanStore = () => useContext(ScanStoreContext);

/** A function that shows a short confirmation. */
export const ToastContext = createContext(null);
export const useToast = () => useContext(ToastContext);
