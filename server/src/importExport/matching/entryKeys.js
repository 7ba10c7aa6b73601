import { hash } from "node:crypto";
import { plainTitle } from "../titles.js";

export const keysOf = entries => new Set(entries.map(entry => entry.key));
export const byKey = entries =>
    new Map(entries.map(entry => [entry.key, entry]));

/** An entry without an order is an order of its own, which its refund rows join. */
export const orderKeyOf = ({ origin, order, saleKey, key }) =>
    order ? `${origin} ${order}` : (saleKey ?? key);

/**
 * Gives each entry a `key` that it will have in any later file too, and an item its `plainTitle`.
 * Identical lines are numbered. Keys are stored, so the way that they are made must never change.
 */
export function addKeys(entries) {
    const timesSeen = new Map();
    for (const entry of entries) {
        entry.plainTitle = entry.fields && plainTitle(entry.fields.title);
        const identity = JSON.stringify([
            entry.origin,
            entry.order,
            ...identityOf(entry),
        ]);
        const occurrence = (timesSeen.get(identity) ?? 0) + 1;
        timesSeen.set(identity, occurrence);
        entry.key = hash("sha256", identity + occurrence, "base64url");
    }
}

function identityOf({
    order,
    reference,
    exportedId,
    fields,
    plainTitle: title,
    isUnitsLeft,
}) {
    if (!fields) return [reference];
    if (order || exportedId) return [title, exportedId];
    if (isUnitsLeft) return [title, "left", fields.purchaseDate, fields.sku];
    return fields.status === "sold"
        ? [title, "sold", fields.soldDate, fields.soldPrice, fields.platform]
        : [title, fields.purchaseDate, fields.cost];
}

/** A row's units left don't count, since next month's sheet can have them too. */
export const isKnownRow = entry =>
    (entry.itemId || entry.soldBefore) && !entry.isUnitsLeft;

/** Gives new rows the `sheetId` of the known rows beside them, or else one of their own. */
export function addSheetId(entries) {
    const rows = entries.filter(entry => entry.fields && !entry.order);
    const known = rows.find(isKnownRow);
    const sheetId = known ? known.sheetId : rows[0]?.key;
    for (const row of rows) if (!row.itemId) row.sheetId = sheetId;
}
