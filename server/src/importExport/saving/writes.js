import { isDeepStrictEqual } from "node:util";
import { EXPENSES } from "@tagworth/rules/expenses";
import { ITEMS } from "@tagworth/rules/items";
import { listedPlatformIds } from "@tagworth/rules/listings";
import { groupBy, pick } from "@tagworth/rules/lists";
import {
    changedValues,
    isEmpty,
    withoutBlanks,
} from "@tagworth/rules/records/values";
import { RETURNS } from "@tagworth/rules/returns";
import { byKey } from "../matching/entryKeys.js";
import { storedRow } from "./entryStore.js";

/**
 * What is saved together, and undone together: an item with its returns, or an expense.
 *
 * @typedef {object} Write
 * @property {string} [itemId]
 * @property {RecordChange[]} records
 * @property {{key: string, before?: object, after?: object}[]} entries Stored rows.
 *
 * @typedef {object} RecordChange
 * @property {string} kind
 * @property {string} id
 * @property {object} [before] The changed fields' old values. A new record has none.
 * @property {object} [after] A deleted record has none.
 */

/** @returns {Iterable<Write>} */
export function* writesOf(plan) {
    const { steps, expenses, deletions, inventory, entries, earlier } = plan;
    const earlierByKey = byKey(earlier);
    function entryChanges(entry) {
        const known = earlierByKey.get(entry.key);
        const [before, after] = [known && storedRow(known), storedRow(entry)];
        return isDeepStrictEqual(before, after)
            ? []
            : [{ key: entry.key, before, after }];
    }

    for (const { item, oldReading } of deletions)
        yield {
            itemId: item.id,
            records: recordChanges(ITEMS, item),
            entries: [forgetting(oldReading)],
        };
    for (const oldReading of plan.keptReadings)
        yield {
            records: [],
            entries: entryChanges({ ...oldReading, mayBeMisread: undefined }),
        };

    const taken = steps.filter(step => !step.skip);
    const isOnlyRow = taken.every(
        ({ entry }) => entry.line === taken[0].entry.line,
    );
    for (const [id, itemSteps] of groupBy(taken, step => step.itemId)) {
        const records = itemChanges(inventory.saved(id), inventory.get(id));
        // Our own export is known by its ids, so a row that changes nothing needs no remembering.
        const remembered = itemSteps
            .filter(isOfItemRow)
            .filter(
                ({ entry }) => records.length > 0 || entry.exportedId !== id,
            )
            .flatMap(step => entriesAfter(step, isOnlyRow))
            .flatMap(entryChanges)
            .concat(
                itemSteps
                    .flatMap(step => step.oldReading ?? [])
                    .map(forgetting),
            );
        if (records.length + remembered.length > 0)
            yield { itemId: id, records, entries: remembered };
    }

    // Adjustments go last: once one is remembered, its sale counts as having taken it.
    const expensesByKey = new Map(expenses.map(step => [step.entry.key, step]));
    const takenKeys = new Set(
        taken.filter(isOfItemRow).map(step => step.entry.key),
    );
    for (const entry of entries.filter(
        ({ key, adjustment, reversed }) =>
            (adjustment || reversed) && !takenKeys.has(key),
    )) {
        const step = expensesByKey.get(entry.key);
        const write = step
            ? {
                  records: recordChanges(EXPENSES, step.before, step.after),
                  entries: entryChanges({
                      ...entry,
                      expenseId: step.after?.id,
                  }),
              }
            : { records: [], entries: entryChanges(entry) };
        if (write.records.length + write.entries.length > 0) yield write;
    }

    for (const { expense, madeBy } of plan.itemised)
        yield {
            records: recordChanges(EXPENSES, expense),
            entries: madeBy ? [keeping(madeBy)] : [],
        };
}

/** Logged so that undoing can point the entry at its expense's new id. */
const keeping = entry => ({ ...forgetting(entry), after: storedRow(entry) });

const forgetting = entry => ({ key: entry.key, before: storedRow(entry) });

const isOfItemRow = step => !step.entry.adjustment;

function entriesAfter(
    { entry, itemId, saleId, returnIds, estimates, retracts },
    isOnlyRow,
) {
    const after = {
        ...entry,
        fields: entry.statedFields ?? entry.fields,
        itemId,
        saleId,
        returnIds,
        estimates: estimates
            ? { ...entry.estimates, ...estimates }
            : entry.estimates,
        mayBeMisread: undefined,
        wasOnlyRow: (isOnlyRow && !entry.order) || undefined,
    };
    // If the row is marked sold again it has its old key, and that must then be news.
    // With an order, the copy would be recalled as a second item of it.
    return retracts
        ? [after, { ...after, key: retracts.key, order: undefined }]
        : [after];
}

function itemChanges(saved, planned) {
    if (saved === planned) return [];
    return [
        ...recordChanges(ITEMS, saved, planned),
        ...planned.returns.flatMap(each =>
            recordChanges(
                RETURNS,
                saved?.returns.find(({ id }) => id === each.id),
                each,
            ),
        ),
    ];
}

function recordChanges(kind, saved, planned) {
    const record = { kind: kind.name, id: (saved ?? planned).id };
    if (!saved) return [{ ...record, after: withoutBlanks(kind, planned) }];
    if (!planned) return [{ ...record, before: withoutBlanks(kind, saved) }];

    const after = changedValues(kind, saved, planned);
    return isEmpty(after)
        ? []
        : [{ ...record, before: valuesBefore(saved, after), after }];
}

/** A key can't be taken out of `listedOn`, so a new listing is undone by ending it. */
function valuesBefore(saved, after) {
    const before = pick(saved, Object.keys(after));
    if (!after.listedOn) return before;

    const wasUp = id =>
        saved.listedOn[id] ?? listedPlatformIds(saved).includes(id);
    const listedOn = Object.fromEntries(
        Object.keys(after.listedOn).map(id => [id, wasUp(id)]),
    );
    return { ...before, listedOn };
}
