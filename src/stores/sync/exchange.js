import { pick } from "@tagworth/rules/lists";
import { kindNamed, MAX_EDITS_AT_ONCE } from "@tagworth/rules/records/kinds";
import { noticeOf, NOTICES } from "@tagworth/rules/records/notices";
import { withoutBlanks } from "@tagworth/rules/records/values";
import { isRefusal } from "../../Api/failures.js";

// What a weak signal can still send before the request times out.
const BATCH_BYTES = 200_000;

const EDIT_KEYS = [
    "id",
    "kind",
    "action",
    "recordId",
    "updatedAt",
    "fields",
    "base",
    "copy",
];

/** The edits at the head of the lane that go in one request. A group is never split. */
export function nextBatch(entries) {
    let bytes = 0;
    let lastBreak = 0;
    for (const [count, entry] of entries.entries()) {
        const continuesGroup =
            entry.groupId && entry.groupId === entries[count - 1]?.groupId;
        if (!continuesGroup) lastBreak = count;
        const isFull =
            count === MAX_EDITS_AT_ONCE ||
            (bytes > BATCH_BYTES && !continuesGroup);
        if (entry.type !== "edit" || isFull) return entries.slice(0, lastBreak);
        bytes += JSON.stringify(entry).length;
    }
    return entries;
}

/**
 * Gives a function that sends a batch of edits and reads the feed to its end, usually in one
 * request. The edits leave the outbox only then, when the phone's copy includes them.
 */
export function createExchange({ sendSync, replica, isRunning }) {
    // The feed as read so far for a server that has forgotten this phone's cursor.
    let download = null;

    async function sendAndRead(batch) {
        let edits = batch.map(entry => pick(entry, EDIT_KEYS));
        while (isRunning()) {
            const page = await sendSync({
                cursor: await replica.cursor(),
                edits,
            });
            edits = [];
            await replica.takePage(page);
            if (!page.more) return replica.drop(batch);
        }
    }

    async function startOver() {
        while (download.more && isRunning()) {
            const page = await sendSync({ cursor: download.cursor, edits: [] });
            download = {
                ...page,
                changes: download.changes.concat(page.changes),
            };
        }
        if (download.more) return;
        await replica.startOver(download);
        download = null;
    }

    /** A refused edit, and those saved together with it, make way for notices of what they held. */
    async function setAside(batch, refused, message) {
        const group = batch.filter(
            entry =>
                entry === refused ||
                (entry.groupId && entry.groupId === refused.groupId),
        );
        const notices = group
            .filter(entry => entry.kind !== NOTICES.name && !entry.isSideEffect)
            .map(entry => noticeRequest(entry, message));
        await replica.queue(notices);
        await replica.drop(group);
    }

    /** Gives false if it did something else instead, and must be called again. */
    return async function exchange(batch) {
        try {
            if (download) await startOver();
            else return await sendAndRead(batch).then(() => true);
        } catch (error) {
            const refused = batch.find(({ id }) => id === error.body?.editId);
            if (error.code === "unknown_cursor")
                download = { cursor: null, changes: [], more: true };
            else if (isRefusal(error) && refused)
                await setAside(batch, refused, error.message);
            else throw error;
        }
        return false;
    };
}

/** The notice takes the edit's id, so that a crash before the edit is dropped makes no second one. */
export function noticeRequest(
    { id, kind: name, recordId, fields, base, copy, updatedAt },
    message,
) {
    const kind = kindNamed(name);
    const snapshot = { ...base, ...copy, ...fields };
    const loss = {
        reason: "refused",
        problem: { message },
        setAside: fields ?? withoutBlanks(kind, copy ?? {}),
        snapshot,
        typedAt: updatedAt,
    };
    return {
        kind: NOTICES,
        action: "add",
        recordId: id,
        fields: noticeOf(kind, recordId, loss),
    };
}
