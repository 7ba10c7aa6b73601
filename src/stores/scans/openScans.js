import { createHeldPhotos } from "./heldPhotos.js";
import { createScanStore } from "./scanStore.js";
import { createShelf } from "./shelfStore.js";

/** An account's scan store, with its `heldPhotos` and its `shelf`. */
export function openScans({ storage, photos, onEnded }) {
    const scans = createScanStore({ storage, onEnded });
    const heldPhotos = createHeldPhotos({ storage, photos });
    const shelf = createShelf(storage);

    return {
        ...scans,
        heldPhotos,
        shelf,

        /** Reads all three. Nothing is forgotten that the shelf or a `waiting` outbox entry needs. */
        async load(waiting) {
            await shelf.store.persist.rehydrate();
            const { keptIds } = shelf.store.getState();
            const waitingIds = waiting.flatMap(entry => [
                entry.id,
                ...(entry.photoIds ?? []),
            ]);
            await Promise.all([
                scans.load(keptIds),
                heldPhotos.load([...keptIds, ...waitingIds]),
            ]);
        },
    };
}
