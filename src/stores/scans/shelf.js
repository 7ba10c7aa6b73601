import { useStore } from "zustand";
import { useScanStore } from "../../Config/contexts";
import { useKnownScans } from "./reading";

/** The shelf's asking price and actions, its `scans` from the newest, and the `kept` ones in the order of keeping. */
export function useShelf() {
    const { store, ...actions } = useScanStore().shelf;
    const { askingPrice, scanIds, keptIds } = useStore(store);
    const known = new Map(useKnownScans().map(scan => [scan.id, scan]));
    const scansOf = ids => ids.flatMap(id => known.get(id) ?? []);

    return {
        ...actions,
        askingPrice,
        scans: scansOf(scanIds),
        kept: scansOf(keptIds),
    };
}
