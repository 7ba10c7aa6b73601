import { createPersistedStore } from "./persistedStore.js";

const EMPTY_SHELF = { askingPrice: null, scanIds: [], keptIds: [] };

const without = (ids, id) => ids.filter(other => other !== id);

/** The shelf that the user is working down. It is stored, so that what they kept outlasts the app. */
export function createShelf(storage) {
    const store = createPersistedStore(storage, "shelf/v1", EMPTY_SHELF);

    return {
        store,
        setAskingPrice: askingPrice => store.setState({ askingPrice }),

        /** Adds a scan at the front, or moves it there. */
        showFirst: scanId =>
            store.setState(({ scanIds }) => ({
                scanIds: [scanId, ...without(scanIds, scanId)],
            })),

        setKept: (scanId, isKept) =>
            store.setState(({ keptIds }) => ({
                keptIds: [
                    ...without(keptIds, scanId),
                    ...(isKept ? [scanId] : []),
                ],
            })),

        clear: () => store.setState(EMPTY_SHELF),
    };
}
