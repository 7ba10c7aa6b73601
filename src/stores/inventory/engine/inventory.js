// Nothing in this folder imports React Native, so that tests and benchmarks run it in Node.
import { createStore } from "zustand/vanilla";
import { checkedChanges, checkedNewItem } from "./edits.js";
import { createLedger } from "./ledger.js";
import { createSyncer } from "./syncer.js";

/**
 * One account's inventory on one phone. An action ends once its edit is in storage, and throws
 * if the edit is invalid or cannot be stored. Sending it happens afterwards.
 *
 * `api` has `sendEdit(edit)` and `readChanges(cursor)`.
 */
export function createInventory({ storage, api, newId, now = Date.now }) {
    const store = createStore(() => ({
        items: [],
        // False until the first download ends. Totals made before that would be too low.
        isWhole: false,
        waiting: [],
        rejected: [],
        syncError: null,
    }));
    const ledger = createLedger(storage, store.setState);
    const syncer = createSyncer({ ledger, api, now, onChange: store.setState });

    /**
     * An edit is timed by the server's clock as last heard, and always after the item that the
     * user was looking at. A phone with the wrong time would otherwise lose its edits.
     */
    function timeOfEdit(item, clockOffset) {
        const earliest = item ? Date.parse(item.updatedAt) + 1 : 0;
        return new Date(Math.max(now() + clockOffset, earliest)).toISOString();
    }

    async function queue(itemId, describe) {
        await ledger.queue(itemId, (item, clockOffset) => {
            const edit = describe(item);
            return (
                edit && {
                    ...edit,
                    id: newId(),
                    updatedAt: timeOfEdit(item, clockOffset),
                }
            );
        });
        syncer.sync();
    }

    function queueChanges(itemId, changes) {
        return queue(itemId, item => {
            const fields = checkedChanges(item, changes);
            const isEmpty = Object.keys(fields).length === 0;
            return !isEmpty && { kind: "change", title: item.title, fields };
        });
    }

    return {
        ...syncer,
        store,

        /** Adding the same `id` again does nothing, so a double tap adds one item. */
        async addItem({ id = newId(), ...input }) {
            const fields = checkedNewItem(input);
            await queue(
                id,
                item => !item && { kind: "add", title: fields.title, fields },
            );
            return id;
        },

        /** A photo is an edit of its own, so that nothing waits for it or is refused with it. */
        async editItem(id, { photoId, ...changes }) {
            await queueChanges(id, changes);
            if (photoId !== undefined) await queueChanges(id, { photoId });
        },

        deleteItem: id =>
            queue(id, item => item && { kind: "delete", title: item.title }),

        dismissRejection: ledger.forget,

        async isPhotoWaiting(photoId) {
            const edits = await ledger.waitingEdits();
            return edits.some(edit => edit.fields?.photoId === photoId);
        },
    };
}
