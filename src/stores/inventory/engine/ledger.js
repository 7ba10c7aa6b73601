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
    const confirmed = new Map();
    let edits = [];
    let feed = null;
    let lastTurn = Promise.resolve();

    const waitingEdits = () => edits.filter(edit => !edit.rejection);

    function findItem(itemId) {
        return waitingEdits()
            .filter(edit => edit.itemId === itemId)
            .reduce(afterEdit, confirmed.get(itemId));
    }

    function publish() {
        const waiting = waitingEdits();
        const editedIds = new Set(waiting.map(edit => edit.itemId));
        const untouched = [...confirmed.values()].filter(
            item => !editedIds.has(item.id),
        );
        onChange({
            items: untouched.concat(
                [...editedIds].map(findItem).filter(Boolean),
            ),
            isWhole: feed.isWhole,
            waiting,
            rejected: edits.filter(edit => edit.rejection),
        });
    }

    async function load() {
        const found = await saved.read();
        for (const item of found.items) confirmed.set(item.id, item);
        edits = found.edits;
        feed = found.feed ?? UNREAD_FEED;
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

    async function confirm({ items, deletedIds }) {
        await saved.saveItems(items);
        await saved.removeItems(deletedIds);
        for (const item of items) confirmed.set(item.id, item);
        for (const id of deletedIds) confirmed.delete(id);
    }

    async function forget(edit) {
        await saved.removeEdit(edit);
        edits = edits.filter(other => other.id !== edit.id);
        publish();
    }

    return {
        cursor: inTurn(() => feed.cursor),
        oldestWaitingEdit: inTurn(() => edits.find(edit => !edit.rejection)),
        isPhotoWaiting: inTurn(photoId =>
            waitingEdits().some(edit => edit.fields?.photoId === photoId),
        ),
        forget: inTurn(forget),

        /** Queues the edit that `makeEdit(item, clockOffset)` gives, if it gives one. */
        queue: inTurn(async (itemId, makeEdit) => {
            const made = makeEdit(findItem(itemId), feed.clockOffset);
            if (!made) return;
            const edit = {
                ...made,
                itemId,
                position: (edits.at(-1)?.position ?? 0) + 1,
            };
            await saved.saveEdit(edit);
            edits.push(edit);
            publish();
        }),

        /** `item` is the server's answer, which a delete lacks. */
        accept: inTurn(async (edit, item) => {
            await confirm(
                edit.kind === "delete"
                    ? { items: [], deletedIds: [edit.itemId] }
                    : { items: [item], deletedIds: [] },
            );
            await forget(edit);
        }),

        /** Rolls an edit back, but keeps it until the user has read why. */
        reject: inTurn(async (edit, rejection) => {
            const rejected = { ...edit, rejection };
            await saved.saveEdit(rejected);
            edits = edits.map(other =>
                other.id === edit.id ? rejected : other,
            );
            publish();
        }),

        takePage: inTurn(async (page, clockOffset) => {
            const isWhole = feed.isWhole || !page.more;
            const isNews =
                page.cursor !== feed.cursor || isWhole !== feed.isWhole;
            const nextFeed = { cursor: page.cursor, clockOffset, isWhole };
            await confirm(page);
            await saved.saveFeed(nextFeed);
            feed = nextFeed;
            if (isNews && isWhole) publish();
        }),
    };
}
