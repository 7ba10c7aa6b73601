import { createContext, useEffect, useState } from "react";
import { v4 as newId } from "uuid";
import { useIsAppActive, useIsOnline } from "../../Api/connection";
import { itemCalls } from "../../Api/items";
import { usePlatforms } from "../../Api/platforms";
import { useAccountScope, useToast } from "../../Config/contexts";
import { createInventory } from "./engine/inventory";

// How soon an open app shows another device's changes. An idle check costs one index lookup.
const CHECK_EVERY_MS = 30_000;

export const InventoryContext = createContext(null);

const InventoryProvider = ({ children }) => {
    const scope = useAccountScope();
    const toast = useToast();
    const isOnline = useIsOnline();
    const isActive = useIsAppActive();
    const [inventory] = useState(() =>
        createInventory({
            storage: scope.storage,
            api: itemCalls(scope),
            newId,
        }),
    );

    // Fetched now, since estimates and sales need their fees once the signal has gone.
    usePlatforms();

    useEffect(() => {
        inventory.start();
        return inventory.stop;
    }, [inventory]);

    useEffect(() => {
        if (!isOnline || !isActive) return;
        inventory.sync();
        const timer = setInterval(inventory.sync, CHECK_EVERY_MS);
        return () => clearInterval(timer);
    }, [inventory, isOnline, isActive]);

    // The user may be on any screen when an edit is turned down.
    useEffect(
        () =>
            inventory.store.subscribe((state, before) => {
                if (state.rejected.length > before.rejected.length) {
                    toast("An inventory change wasn't saved.");
                }
            }),
        [inventory, toast],
    );

    return <InventoryContext value={inventory}>{children}</InventoryContext>;
};

export default InventoryProvider;
