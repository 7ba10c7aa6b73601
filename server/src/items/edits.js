// An edit is `{user, itemId, editId, updatedAt, now}`. Each kind is safe to send again.
// Make it with the user locked.
import { dateIn } from "@tagworth/rules/dates";
import { winningChanges, withChanges } from "@tagworth/rules/itemMerge";
import { BLANK_ITEM, brokenRule, problemWithEdit } from "@tagworth/rules/items";
import { checkRoom } from "../account/room.js";
import { notFound, Refusal } from "../core/refusal.js";
import { checkLinks } from "./links.js";
import { noteEdit } from "./repeats.js";
import { findRecords, newRecord, writeRecords } from "./store.js";

export async function addItem(tx, edit, fields) {
    const { user, itemId, now } = edit;
    const existing = await recordOf(tx, edit);
    if (existing?.deletedAt) throw alreadyDeleted();
    if (existing) return existing;

    const instant = instantOf(edit);
    const record = newRecord(
        {
            id: itemId,
            currency: user.currency,
            purchaseDate: dateIn(user.timeZone, new Date(instant)),
            ...fields,
        },
        instant,
    );
    refuse(brokenRule(record));
    await checkLinks(tx, user.id, fields);
    await writeRecords(tx, user.id, [record], now);
    await checkRoom(tx, user.id, "items");
    return record;
}

export async function changeItem(tx, edit, changes) {
    const { user, editId, now } = edit;
    const record = await recordOf(tx, edit);
    if (!record) throw notFound("item");
    if (record.deletedAt) throw alreadyDeleted();
    const isRepeat = editId && !(await noteEdit(tx, user.id, editId, now));
    if (isRepeat) return record;

    const instant = instantOf(edit, record);
    const winning = winningChanges(record, changes, instant);
    refuse(problemWithEdit(record, winning));
    await checkLinks(tx, user.id, winning);
    const changed = withChanges(record, winning, instant);
    await writeRecords(tx, user.id, [changed], now);
    return changed;
}

export async function deleteItem(tx, edit) {
    const record = await recordOf(tx, edit);
    if (!record) throw notFound("item");
    if (record.deletedAt) return;

    const emptied = {
        ...record,
        ...BLANK_ITEM,
        title: "",
        deletedAt: edit.now,
    };
    await writeRecords(tx, edit.user.id, [emptied], edit.now);
}

async function recordOf(tx, { user, itemId }) {
    const [record] = await findRecords(tx, user.id, [itemId]);
    return record;
}

/**
 * When an edit counts as made. A time in the future counts as now, and now is never before the
 * item's last edit, which a server with a faster clock may have taken.
 */
function instantOf({ updatedAt, now }, record) {
    const latest = Math.max(now, record ? Date.parse(record.updatedAt) : 0);
    const claimed = updatedAt ? Date.parse(updatedAt) : latest;
    return new Date(Math.min(claimed, latest)).toISOString();
}

function refuse(problem) {
    if (problem) {
        throw new Refusal(400, "invalid", problem.message, {
            field: problem.field,
        });
    }
}

function alreadyDeleted() {
    return new Refusal(410, "item_deleted", "This item has been deleted.");
}
