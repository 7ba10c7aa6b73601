import { useStore } from "zustand";
import { useSync } from "../Config/contexts";

export const useSyncState = selector => useStore(useSync().store, selector);

/** Every record of a kind, with waiting edits applied. The list is new only when it has changed. */
export const useRecords = kind =>
    useSyncState(state => state.records[kind.name]);

/** A kind is loading, or has an error, only until the phone has downloaded all of it once. */
export function useLoadState(kind) {
    const { sync } = useSync();
    const isHere = state =>
        kind.loadsFirst ? state.hasFirstKinds : state.hasFinishedFirstSync;
    const isLoaded = useSyncState(isHere);
    const error = useSyncState(state =>
        isHere(state) ? null : state.syncError,
    );
    return { isLoaded, isLoading: !isLoaded && !error, error, retry: sync };
}

/** `data` in the shape of a query's result, so that it is undefined until the kind has loaded. */
export function useWhenLoaded(kind, data) {
    const { isLoaded, error, retry } = useLoadState(kind);
    return { data: isLoaded ? data : undefined, error, refetch: retry };
}

/** How many edits of records the server does not have yet. */
export const useWaitingEditCount = () =>
    useSyncState(state => state.waiting.filter(entry => entry.recordId).length);

/** How much of the user's work the server does not have yet. Fetching a scan's copy is none of it. */
export const useUnsyncedCount = () =>
    useSyncState(
        state => state.waiting.filter(({ type }) => type !== "scanCopy").length,
    );

export const useHasWaitingEdit = recordId =>
    useSyncState(state =>
        state.waiting.some(entry => entry.recordId === recordId),
    );
