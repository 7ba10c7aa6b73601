import { ITEMS } from "@tagworth/rules/items";
import { scanIdsOf } from "@tagworth/rules/scannedItems";
import { useMemo } from "react";
import { useLoadState, useRecords } from "./records";

export const useItems = () => ({
    items: useRecords(ITEMS),
    ...useLoadState(ITEMS),
});

/** The item with this id, or undefined if there is none. */
export const useItem = id => useRecords(ITEMS).find(item => item.id === id);

/** The item that a scan is of, or undefined if it has not been added. */
export function useItemOfScan({ id }) {
    const items = useRecords(ITEMS);
    return useMemo(
        () => items.find(item => scanIdsOf(item).includes(id)),
        [items, id],
    );
}
