import { omit } from "@tagworth/rules/lists";
import { SCAN_PHOTO } from "../../Config/photos.js";
import { createPersistedStore } from "./persistedStore.js";

// Long enough to add a weekend's finds on Monday.
const HOLD_MS = 4 * 24 * 60 * 60 * 1000;

/**
 * The photos of barcode scans. Each stays on the phone, under its scan's id, and is uploaded only
 * if the digits name no product or the item is kept.
 */
export function createHeldPhotos({ storage, photos }) {
    const store = createPersistedStore(storage, "heldPhotos/v1", {
        heldAt: {},
    });
    const saving = new Map();

    async function save(scanId, takingPhoto) {
        await photos.keep(scanId, await takingPhoto, SCAN_PHOTO);
        await store.setState(({ heldAt }) => ({
            heldAt: { ...heldAt, [scanId]: Date.now() },
        }));
    }

    return {
        store,

        /** `takingPhoto` is the promise of a uri. A barcode is priced just as well if that fails. */
        hold(scanId, takingPhoto) {
            saving.set(
                scanId,
                save(scanId, takingPhoto).catch(() => {}),
            );
        },

        async has(scanId) {
            await saving.get(scanId);
            return Boolean(await photos.uriOf(scanId));
        },

        /** Removes the old photos, other than those of `neededIds`. */
        async load(neededIds) {
            await store.persist.rehydrate();
            const { heldAt } = store.getState();
            const oldIds = Object.keys(heldAt).filter(
                id =>
                    Date.now() - heldAt[id] > HOLD_MS &&
                    !neededIds.includes(id),
            );
            if (oldIds.length === 0) return;
            await Promise.all(oldIds.map(id => photos.remove(id)));
            await store.setState({ heldAt: omit(heldAt, oldIds) });
        },
    };
}
