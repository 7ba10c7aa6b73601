import { randomUUID } from "node:crypto";
import { ITEMS } from "@tagworth/rules/items";
import { groupBy, omit } from "@tagworth/rules/lists";
import { firstProblem } from "@tagworth/rules/records/kind";
import { kindNamed } from "@tagworth/rules/records/kinds";
import { changedValues } from "@tagworth/rules/records/values";
import { RETURNS } from "@tagworth/rules/returns";
import { withUserLocked } from "../../account/lock.js";
import { listRecords } from "../../records/store.js";
import { countersOf } from "../amounts.js";
import { keysOf } from "../matching/entryKeys.js";
import {
    findEntries,
    findRepeats,
    forgetEntries,
    writeEntries,
} from "./entryStore.js";
import { deleteImport, takeLastBatch } from "./importLog.js";
import { findChanged, saveChanges } from "./saveChanges.js";
import { forgetChoices } from "./sheetChoices.js";

const SALE_FIELDS = [
    "saleId",
    "status",
    "soldPrice",
    "soldDate",
    "fees",
    "shipping",
    "shippingCharged",
];

const KEPT_WHOLE = { changes: [], entries: [], isKept: true };

/**
 * Reverses an import a batch at a time, so one that is cut off can be carried on. Gives how many
 * items and expenses it `kept`, in whole or in part, because they have been edited since or
 * stand for a later import's rows too.
 */
export async function undoImport(db, userId, importId, now) {
    let kept = 0;
    let writes;
    do {
        writes = await withUserLocked(db, userId, async tx => {
            const batch = await takeLastBatch(tx, userId, importId);
            if (batch) kept += await undoBatch(tx, userId, batch, now);
            return batch;
        });
    } while (writes);

    await forgetChoices(db, userId, importId);
    await deleteImport(db, userId, importId);
    return { kept };
}

async function undoBatch(tx, userId, writes, now) {
    await updateExpenseIds(tx, userId, writes);
    const itemIds = writes.flatMap(({ itemId }) => itemId ?? []);
    const current = await findChanged(tx, userId, [
        ...writes.flatMap(write => write.records),
        ...itemIds.map(id => ({ kind: ITEMS.name, id })),
    ]);
    const returns = groupBy(
        await listRecords(tx, RETURNS, userId, { itemId: itemIds }),
        each => each.itemId,
    );

    const isReliedOn = await relianceFinder(tx, userId, writes, current);

    const undoings = writes.map(write =>
        isReliedOn(write)
            ? KEPT_WHOLE
            : undoingOf(write, current, returns.get(write.itemId) ?? []),
    );
    const changes = undoings.flatMap(undoing => undoing.changes);
    const entries = undoings.flatMap(undoing => undoing.entries);
    await saveChanges(tx, userId, changes, now);
    await forgetEntries(tx, userId, {
        keys: entries.filter(({ before }) => !before).map(({ key }) => key),
        itemIds: changes
            .filter(({ kind, after }) => kind === ITEMS.name && !after)
            .map(({ id }) => id),
    });
    await writeEntries(
        tx,
        userId,
        entries.flatMap(({ before }) => before ?? []),
    );
    return undoings.filter(undoing => undoing.isKept).length;
}

/** Makes a function that says whether a later import left out a row because a write's expense or return counts it. */
async function relianceFinder(tx, userId, writes, current) {
    const ownKeys = keysOf(writes.flatMap(write => write.entries));
    const itemIds = writes
        .filter(({ records }) =>
            records.some(({ kind }) => kind === RETURNS.name),
        )
        .map(write => write.itemId);
    const others = [
        ...(await findRepeats(tx, userId)),
        ...(await findEntries(tx, userId, { keys: [], itemIds })),
    ].filter(({ key }) => !ownKeys.has(key));
    const counters = new Set([
        ...countersOf(others),
        ...others.flatMap(entry => entry.returnIds ?? []),
    ]);
    return ({ records, entries }) =>
        records.some(
            ({ kind, id, before }) =>
                kind !== ITEMS.name &&
                !before &&
                !current.get(id).deletedAt &&
                (counters.has(id) ||
                    entries.some(({ key }) => counters.has(key))),
        );
}

/** Undoing a later import can have given an expense a new id (see `addingAgain`). */
async function updateExpenseIds(tx, userId, writes) {
    const ofExpenses = writes.filter(
        ({ itemId, records }) => !itemId && records.length > 0,
    );
    const changes = new Map(
        ofExpenses.map(({ entries, records }) => [entries[0]?.key, records[0]]),
    );
    for (const { key, expenseId } of await findEntries(tx, userId, {
        keys: [...changes.keys()],
    })) {
        if (expenseId) changes.get(key).id = expenseId;
    }
}

/** The `changes` that reverse a write, and the `entries` that go back to what they were. */
function undoingOf({ itemId, records, entries }, current, itemReturns) {
    const deleted = records.find(({ after }) => !after);
    if (deleted) return addingAgain(deleted, entries);
    if (current.get(itemId)?.deletedAt) return { changes: [], entries };

    const standing = records
        .filter(({ id }) => !current.get(id).deletedAt)
        .map(change => ({
            ...change,
            edited: editedSince(change, current.get(change.id)),
        }));
    const changes = standing.map(({ kind, id, before, edited }) => ({
        kind,
        id,
        after: before && omit(before, edited),
    }));
    if (
        standing.some(standsWhole) ||
        (itemId && wouldBreak(current.get(itemId), itemReturns, changes))
    ) {
        return KEPT_WHOLE;
    }
    return {
        changes,
        entries,
        isKept: standing.some(({ edited }) => edited.length > 0),
    };
}

function editedSince({ kind: name, before, after }, record) {
    const kind = kindNamed(name);
    const edits = before
        ? changedValues(kind, record, after)
        : changedValues(kind, { ...kind.blank, ...after }, record);
    return Object.keys(edits).filter(
        field => field in after || !kind.fields[field].isDerived,
    );
}

/** An edit makes a new record, or a new sale, the seller's own. */
function standsWhole({ before, after, edited }) {
    return before
        ? "saleId" in after && edited.some(field => SALE_FIELDS.includes(field))
        : edited.length > 0;
}

/** For one, a return that the seller has entered since needs its item and its sale. */
function wouldBreak(item, itemReturns, changes) {
    const undone = record => {
        const change = changes.find(({ id }) => id === record.id);
        return change ? change.after && { ...record, ...change.after } : record;
    };
    const returns = itemReturns.map(undone).filter(Boolean);
    return undone(item)
        ? Boolean(firstProblem(ITEMS.rules, undone(item), { returns }))
        : returns.length > 0;
}

/** A deleted record stays deleted, so one that the import deleted comes back under a new id. */
function addingAgain({ kind, before }, entries) {
    const id = randomUUID();
    for (const entry of entries) {
        if (kind === ITEMS.name) entry.before.itemId = id;
        else entry.before.entry.expenseId = id;
    }
    return { changes: [{ kind, id, after: before }], entries };
}
