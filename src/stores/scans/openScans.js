import { createHeldPhotos } from "./heldPhotos.js";
import { createScanBackups } from "./scanBackups.js";
import { createScanStore } from "./scanStore.js";
import { createShelf } from "./shelfStore.js";

/** An account's scan store, with its `backups`, its `heldPhotos` and its `shelf`. */
export function openScans({ storage, photos, onEnded, onBackedUp = () => {} }) {
    const backups = createScanBackups(storage);
    async function backUp(scan) {
        if (await backups.keep(scan)) await onBackedUp(scan);
    }
    // The server has the scan, so a failed write is no reason not to show it.
    const onAnswer = scan => backUp(scan).catch(() => {});
    const scans = createScanStore({ storage, onEnded, onAnswer });
    const heldPhotos = createHeldPhotos({ storage, photos });
    const shelf = createShelf(storage);

    return {
        ...scans,
        backups,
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
                backups.removeOld(),
                heldPhotos.load([...keptIds, ...waitingIds]),
            ]);
        },
    };
}
