import { onlineManager } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { v4 as newId } from "uuid";
import { useStore } from "zustand";
import { useIsAppActive, useIsOnline } from "../Api/connection";
import { createQueryClient, persistOptionsFor } from "../Api/queryCache";
import { refreshUsage } from "../Api/usage";
import {
    AccountScopeContext,
    ScanStoreContext,
    SyncContext,
    useServices,
    useToast,
} from "../Config/contexts";
import { purchaseSenders } from "./purchaseSenders";
import { openScans } from "./scans/openScans";
import { followChange, restoreSenders } from "./scans/restoreSenders";
import { scanSenders } from "./scans/senders";
import { createSyncEngine } from "./sync/engine";

// How soon an open app shows another device's changes. An idle check costs a few index lookups.
const CHECK_EVERY_MS = 30_000;

function createStores(scope, { billing, toast }) {
    const queryClient = createQueryClient();
    // A scan takes its charge as it arrives, and gives it back if it fails.
    const onCharge = () => refreshUsage(queryClient);
    const scans = openScans({
        ...scope,
        onEnded: onCharge,
        onBackedUp: scan => followChange(engine, scan),
    });
    const isOnline = () => onlineManager.isOnline();
    const sending = {
        scope,
        billing,
        scans,
        onCharge,
        toast,
        sendNow: entry => engine.retry(entry),
        save: requests => engine.save(requests),
    };
    const senders = {
        ...scanSenders(sending),
        // After a restore they run in this order, so that credits are back before the scans that spent them.
        ...purchaseSenders(sending),
        ...restoreSenders(sending),
    };
    const engine = createSyncEngine(scope, { senders, isOnline, newId });
    return {
        queryClient,
        persistOptions: persistOptionsFor(scope.storage),
        scans,
        engine,
    };
}

function useSyncWhileActive(engine) {
    const isOnline = useIsOnline();
    const isActive = useIsAppActive();

    useEffect(() => {
        engine.start();
        return engine.stop;
    }, [engine]);

    useEffect(() => {
        if (!isOnline || !isActive) return;
        engine.sync();
        const timer = setInterval(engine.sync, CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, [engine, isOnline, isActive]);
}

/**
 * Opens one account's stores, and shows its children once they can be read. Everything is made
 * anew at each sign-in, so one account never sees another's data.
 */
const AccountProvider = ({ scope, children }) => {
    const { billing } = useServices();
    const toast = useToast();
    const [{ queryClient, persistOptions, scans, engine }] = useState(() =>
        createStores(scope, { billing, toast }),
    );
    const isOpen = useStore(engine.store, state => state.isOpen);
    const storageError = useStore(engine.store, state => state.storageError);
    const [areCachesRead, setAreCachesRead] = useState(false);

    useSyncWhileActive(engine);
    useEffect(() => () => queryClient.clear(), [queryClient]);

    // Without its storage the app can do nothing. The crash guard offers to try again.
    if (storageError) throw storageError;
    // The engine goes first, since it moves what an earlier version stored.
    if (!isOpen) return null;

    // Both caches only copy the server, so the app opens though one cannot be read.
    const show = () => setAreCachesRead(true);
    const readScans = () =>
        scans.load(engine.store.getState().waiting).then(show, show);
    return (
        <AccountScopeContext value={scope}>
            <SyncContext value={engine}>
                <ScanStoreContext value={scans}>
                    <PersistQueryClientProvider
                        client={queryClient}
                        persistOptions={persistOptions}
                        onSuccess={readScans}
                        onError={readScans}
                    >
                        {areCachesRead && children}
                    </PersistQueryClientProvider>
                </ScanStoreContext>
            </SyncContext>
        </AccountScopeContext>
    );
};

export default AccountProvider;
