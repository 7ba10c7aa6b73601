import {
    entryRow,
    OUTBOX_PREFIX,
    readRows,
    removeRows,
    writeRows,
} from "./rows.js";
import { createSentPhotos } from "./sentPhotos.js";
import { takingTurns } from "./turns.js";

/**
 * @typedef {object} Entry Something that the server does not have yet.
 * @property {string} id
 * @property {string} type Names its sender.
 * @property {number} position
 * @property {string[]} [photoIds] The files on the phone that it needs.
 * @property {{status: number, code: string, message: string, body: object}} [refusal] Why it waits for the user.
 */

/** Every waiting entry, oldest first. A change reaches storage before it reaches memory. */
export function createOutbox({ storage, photos, onChange }) {
    const sentPhotos = createSentPhotos({ storage, photos });
    let entries = [];
    let lastPosition = 0;

    async function publish(next) {
        const photoIdsOf = list => list.flatMap(entry => entry.photoIds ?? []);
        const stillNeeded = new Set([
            ...photoIdsOf(next),
            ...sentPhotos.fileIds(),
        ]);
        const unneeded = photoIdsOf(entries).filter(id => !stillNeeded.has(id));

        entries = next.sort((a, b) => a.position - b.position);
        onChange(entries);
        await Promise.all(unneeded.map(id => photos.remove(id)));
    }

    async function put(saved) {
        await writeRows(storage, saved.map(entryRow));
        await publish([...without(saved), ...saved]);
    }

    function without(others) {
        const ids = new Set(others.map(entry => entry.id));
        return entries.filter(entry => !ids.has(entry.id));
    }

    const actions = takingTurns({
        async load(allKeys) {
            await sentPhotos.load(allKeys);
            await publish(await readRows(storage, allKeys, OUTBOX_PREFIX));
            lastPosition = Math.max(entries.at(-1)?.position ?? 0, 0);
        },

        add: added =>
            put(added.map(entry => ({ ...entry, position: ++lastPosition }))),

        addFirst(added) {
            const start = Math.min(entries[0]?.position ?? 0, 0) - added.length;
            return put(
                added.map((entry, n) => ({ ...entry, position: start + n })),
            );
        },

        /** Does nothing if the entry has been removed meanwhile. */
        async update(id, changes) {
            const entry = entries.find(other => other.id === id);
            if (entry) await put([{ ...entry, ...changes }]);
        },

        async remove(removed) {
            if (removed.length === 0) return;
            await removeRows(
                storage,
                removed.map(({ id }) => OUTBOX_PREFIX + id),
            );
            await publish(without(removed));
        },
    });
    return { list: () => entries, sentPhotos, ...actions };
}
