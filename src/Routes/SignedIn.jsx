import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { createQueryClient, persistOptionsFor } from "../Api/queryCache";
import { AccountScopeContext } from "../Config/contexts";
import PurchaseWatcher from "../Screens/billing/PurchaseWatcher";
import { InventoryProvider } from "../stores/inventory";
import { ScanQueueProvider } from "../stores/scans";
import MenuDrawer from "./MenuDrawer";

/** Everything here is made anew at each sign-in, so one account never sees another's cache. */
const SignedIn = ({ scope }) => {
    const [queryClient] = useState(createQueryClient);
    const [persistOptions] = useState(() => persistOptionsFor(scope.storage));
    const [isCacheRead, setIsCacheRead] = useState(false);

    useEffect(() => () => queryClient.clear(), [queryClient]);

    return (
        <AccountScopeContext value={scope}>
            <PersistQueryClientProvider
                client={queryClient}
                persistOptions={persistOptions}
                onSuccess={() => setIsCacheRead(true)}
                onError={() => setIsCacheRead(true)}
            >
                {isCacheRead && <PurchaseWatcher />}
                <InventoryProvider>
                    <ScanQueueProvider>
                        {isCacheRead && <MenuDrawer />}
                    </ScanQueueProvider>
                </InventoryProvider>
            </PersistQueryClientProvider>
        </AccountScopeContext>
    );
};

export default SignedIn;
