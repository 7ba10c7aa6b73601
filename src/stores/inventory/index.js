import { useContext } from "react";
import { useStore } from "zustand";
import { InventoryContext } from "./InventoryProvider";

export { default as InventoryProvider } from "./InventoryProvider";

/** `{ addItem, editItem, deleteItem, dismissRejection, isPhotoWaiting, sync }` */
export const useInventoryActions = () => useContext(InventoryContext);

export const useInventoryState = selector =>
    useStore(useContext(InventoryContext).store, selector);

/**
 * Every item, with waiting edits applied. It is loading, or has an error, only until the phone
 * has downloaded the whole inventory once.
 */
export function useItems() {
    const { sync } = useInventoryActions();
    const items = useInventoryState(state => state.items);
    const isWhole = useInventoryState(state => state.isWhole);
    const error = useInventoryState(state =>
        state.isWhole ? null : state.syncError,
    );
    return { items, isLoading: !isWhole && !error, error, retry: sync };
}

export const useWaitingEditCount = () =>
    useInventoryState(state => state.waiting.length);

export const useHasWaitingEdit = itemId =>
    useInventoryState(state =>
        state.waiting.some(edit => edit.itemId === itemId),
    );
