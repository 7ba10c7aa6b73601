import { shallow } from "zustand/vanilla/shallow";
import { afterEdit } from "./edits.js";
import { savedInventory } from "./savedInventory.js";

const UNREAD_FEED = { cursor: "0", clockOffset: 0, isWhole: false };

/**
 * The phone's books: the items as the server last gave them, and the edits made since. Users see
 * the one with the other laid over it, so rolling an edit back is only leaving it out.
 *
 * Every change reaches storage before memory, in an order that a crash can cut anywhere: at
 * worst an edit is sent again or a page is read again, and both are harmless.
 */
export function createLedger(storage, onChange) {
    const saved = savedInventory(storage);
    let confirmed, shown, edits, feed;
    // Null once `shown` has changed. Screens sort and total again whenever this list is new.
    let shownList = null;
    let lastTurn = Promise.resolve();

    const waitingEdits = () => edits.filter(edit => !edit.rejection);
    const waitingEditsOf = itemId =>
        edits.filter(edit => edit.itemId === itemId && !edit.rejection);

    function layEditsOver(itemId) {
        const item = waitingEditsOf(itemId).reduce(
            afterEdit,
            confirmed.get(itemId),
        );
        if (shallow(item, shown.get(itemId))) return;

        if (item) shown.set(itemId, item);
        else shown.delete(itemId);
        shownList = null;
    }

    function publish() {
        shownList ??= [...shown.values()];
        onChange({
            items: shownList,
            isWhole: feed.isWhole,
            waiting: waitingEdits(),
            rejected: edits.filter(edit => edit.rejection),
        });
    }

    async function load() {
        const found = await saved.read();
        confirmed = new Map(found.items.map(item => [item.id, item]));
        shown = new Map(confirmed);
        edits = found.edits;
        feed = found.feed ?? UNREAD_FEED;
        for (const edit of edits) layEditsOver(edit.itemId);
        publish();
    }

    /** Makes a function that waits for the books to load and for every earlier call to end. */
    function inTurn(work) {
        return (...input) => {
            const turn = lastTurn.then(async () => {
                if (!feed) await load();
                return work(...input);
            });
            lastTurn = turn.catch(() => {});
            return turn;
        };
    }

    async function confirm({ items = [], deletedIds = [] }) {
        await saved.saveItems(items);
        await saved.removeItems(deletedIds);
        for (const item of items) confirmed.set(item.id, item);
        for (const id of deletedIds) confirmed.delete(id);
        [...items.map(item => item.id), ...deletedIds].forEach(layEditsOver);
    }

    function setEdits(nextEdits, changedItemId) {
        edits = nextEdits;
        layEditsOver(changedItemId);
        publish();
    }

    async function forget(edit) {
        await saved.removeEdit(edit);
        setEdits(
            edits.filter(other => other.id !== edit.id),
            edit.itemId,
        );
    }

    return {
        cursor: inTurn(() => feed.cursor),
        waitingEdits: inTurn(waitingEdits),
        forget: inTurn(forget),

        /** Queues the edit that `makeEdit(item, clockOffset)` gives, if it gives one. */
        queue: inTurn(async (itemId, makeEdit) => {
            const made = makeEdit(shown.get(itemId), feed.clockOffset);
            if (!made) return;
            const position = (edits.at(-1)?.position ?? 0) + 1;
            const edit = { ...made, itemId, position };
            await saved.saveEdit(edit);
            setEdits([...edits, edit], itemId);
        }),

        /** `item` is the server's answer, which a delete lacks. */
        accept: inTurn(async (edit, item) => {
            if (edit.kind !== "delete") {
                await confirm({ items: [item] });
                return forget(edit);
            }
            await confirm({ deletedIds: [edit.itemId] });
            // The delete may have overtaken a photo, which now has nowhere to go.
            for (const done of waitingEditsOf(edit.itemId)) await forget(done);
        }),

        /** Rolls an edit back, but keeps it until the user has read why. */
        reject: inTurn(async (edit, rejection) => {
            const rejected = { ...edit, rejection };
            await saved.saveEdit(rejected);
            setEdits(
                edits.map(other => (other.id === edit.id ? rejected : other)),
                edit.itemId,
            );
        }),

        takePage: inTurn(async (page, clockOffset) => {
            const isWhole = feed.isWhole || !page.more;
            const nextFeed = { cursor: page.cursor, clockOffset, isWhole };
            await confirm(page);
            await saved.saveFeed(nextFeed);
            feed = nextFeed;
            if (!page.more) publish();
        }),
    };
}
