// Restocking, and undoing it, also edit the item. A phone sends both edits; these routes make them.
import { ITEMS } from "@tagworth/rules/items";
import { returnsByItem } from "@tagworth/rules/ledger";
import {
    returnEdits,
    RETURNS,
    returnUndoneEdits,
    whyNotUndone,
} from "@tagworth/rules/returns";
import { refusingInvalid } from "../core/input.js";
import { notFound, Refusal } from "../core/refusal.js";
import { findRecords, listRecords } from "../records/store.js";

async function requireItemOf(tx, userId, { itemId }) {
    const [item] = await listRecords(tx, ITEMS, userId, { id: itemId });
    if (!item) throw notFound("item", { field: "itemId" });
    return item;
}

async function editsToAdd(tx, userId, { recordId, fields }) {
    const item = await requireItemOf(tx, userId, fields);
    return refusingInvalid(() =>
        returnEdits(item, { ...fields, id: recordId }),
    );
}

async function editsToUndo(tx, userId, saleReturn) {
    const { itemId } = saleReturn;
    const [item] = await listRecords(tx, ITEMS, userId, { id: itemId });
    if (!item) return null;

    const returns = await listRecords(tx, RETURNS, userId, { itemId });
    const reason = whyNotUndone(saleReturn, item, returnsByItem(returns)(item));
    if (reason) throw new Refusal(409, "item_moved_on", reason);
    return returnUndoneEdits(saleReturn);
}

async function editsFor(tx, userId, edit) {
    const [saved] = await findRecords(tx, RETURNS, userId, [edit.recordId]);
    if (edit.action === "add" && !saved) return editsToAdd(tx, userId, edit);
    if (!saved || saved.deletedAt) return [edit];

    if (edit.action === "delete")
        return (await editsToUndo(tx, userId, saved)) ?? [edit];
    // A deleted item's return counts nowhere, so its correction would be lost.
    if (edit.action === "change") await requireItemOf(tx, userId, saved);
    return [edit];
}

/** A deleted item's returns count in no figure, so they are not listed. */
async function listReturns(db, userId) {
    const returns = await listRecords(db, RETURNS, userId);
    const items = await listRecords(db, ITEMS, userId, {
        id: returns.map(each => each.itemId),
    });
    const itemIds = new Set(items.map(item => item.id));
    return returns.filter(each => itemIds.has(each.itemId));
}

export const RETURN_ROUTE_OPTIONS = {
    defaults: () => ({ restock: false }),
    changesSchema: RETURNS.schema.omit(["itemId"]).partial(),
    editsFor,
    list: listReturns,
};
