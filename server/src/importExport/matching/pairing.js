import { isDeepStrictEqual } from "node:util";
import { isSold } from "@tagworth/rules/itemStatus";
import { isInStock } from "@tagworth/rules/stock";
import { Refusal } from "../../core/refusal.js";
import { bySoldDate } from "../reading/entries.js";
import { findCorrections, findMistakenSales } from "./corrections.js";
import { byKey, isKnownRow, keysOf } from "./entryKeys.js";
import { lookalikesAmong } from "./lookalikes.js";

/**
 * @typedef {object} Pair The item that an entry is about.
 * @property {import("./inventory.js").HeldItem} item
 * @property {boolean} [isGuess] Only their likeness ties them, so the seller can say no.
 * @property {object} [corrects] The earlier entry that this one is a correction of.
 * @property {object} [retracts] The earlier entry that took this row for a sale.
 * @property {object} [oldReading] The entry that an earlier version made of this row.
 */

/**
 * Pairs entries with items, one to one and the surest first. Ids and corrections are paired at
 * once, and lookalikes as `pairLookalikes` is called.
 */
export function startPairing(entries, inventory, known, choices) {
    const newLines = new Set(choices.newLines);
    /** @type {Map<object, Pair>} */
    const pairs = new Map();
    const taken = new Set();
    const isUnpaired = entry => !pairs.has(entry) && !newLines.has(entry.line);
    const isFree = item =>
        !taken.has(item) && !item.deletedAt && item.currency === known.currency;
    const itemOf = ({ itemId, saleId }) =>
        inventory.find(itemId, sale => sale.saleId === saleId);

    function pair(entry, item, details) {
        if (!item || taken.has(item) || pairs.has(entry)) return;
        pairs.set(entry, { item, ...details });
        taken.add(item);
    }

    const pairing = {
        inventory,
        known,
        pairs,
        taken,
        isUnpaired,
        isFree,
        itemOf,
        pair,
    };
    pairExportedRows(entries, pairing);
    pairMisreadRows(entries, pairing);
    pairKnownRows(entries, newLines, pairing);
    pairLinkedRows(entries, choices.links, pairing);
    pairChangedRows(entries, pairing);

    const others = inventory.all().filter(isFree);
    const lookalikes = lookalikesAmong(others, known.similarTitles, taken);
    return {
        pairOf: entry => pairs.get(entry),
        /** Lets later entries find an item that this import puts in stock. */
        offer: lookalikes.add,
        pairLookalikes(some) {
            // A late sale must not take the only stock that was bought in time for an early one.
            const earliestFirst = some.filter(isUnpaired).sort(bySoldDate);
            for (const search of lookalikes.searches) {
                for (const entry of earliestFirst.filter(isUnpaired))
                    pair(entry, search(entry), { isGuess: true });
            }
        },
    };
}

/** A row that was copied to start a new one shares its id with the original, so titles decide first. */
function pairExportedRows(entries, { inventory, isUnpaired, pair }) {
    const itemOf = ({ exportedId, fields }) =>
        inventory.find(exportedId, sale => sale.soldDate === fields.soldDate);
    const exported = entries.filter(
        entry => entry.exportedId && isUnpaired(entry),
    );
    for (const entry of exported)
        if (itemOf(entry)?.title === entry.fields.title)
            pair(entry, itemOf(entry));
    for (const entry of exported) pair(entry, itemOf(entry), { isGuess: true });
}

function pairMisreadRows(entries, { known, itemOf, pair }) {
    for (const entry of entries) {
        const oldReading = known.toMend.get(entry.key);
        if (oldReading) pair(entry, itemOf(oldReading), { oldReading });
    }
}

function pairKnownRows(entries, newLines, pairing) {
    const { inventory, known, taken, itemOf, pair } = pairing;
    const earlier = byKey(known.earlier);
    // If a sheet's item has sold and an identical row is in stock, that row is a second item.
    const soldFirst = entries
        .filter(entry => entry.itemId)
        .sort((a, b) => isSold(b.fields) - isSold(a.fields));
    for (const entry of soldFirst) {
        const item = itemOf(entry);
        // A listing or a row that still has stock after a sale has other units, which are a new item.
        if (item && isSold(item) && hasSoldMore(entry, earlier.get(entry.key)))
            continue;
        // A ledger's purchase shares its item with the sale.
        if (entry.isPurchase) taken.delete(item);
        if (!(item?.deletedAt && newLines.has(entry.line))) pair(entry, item);
    }

    // A running count's earlier sales are still in the sheet, as part of its row.
    for (const id of entries.flatMap(entry => entry.soldBefore?.itemIds ?? []))
        if (inventory.saved(id)) taken.add(inventory.saved(id));
}

function hasSoldMore(entry, earlier) {
    return (
        entry.unitsSold > earlier.unitsSold ||
        !isDeepStrictEqual(entry.leftAfter, earlier.leftAfter)
    );
}

function pairLinkedRows(entries, links, pairing) {
    const { inventory, pairs, isFree, pair } = pairing;
    const itemIds = new Map(links.map(({ line, itemId }) => [line, itemId]));
    const linked = entries.filter(
        entry =>
            itemIds.has(entry.line) && !pairs.has(entry) && !entry.isUnitsLeft,
    );
    for (const entry of linked) {
        const item = inventory.get(itemIds.get(entry.line));
        if (!item || !isInStock(item) || !isFree(item)) throw badLink(entry);
        pair(entry, item, { isGuess: true });
    }
}

function pairChangedRows(entries, { known, taken, isUnpaired, itemOf, pair }) {
    const fileKeys = keysOf(entries);
    const goneRows = known.earlier.filter(
        earlier =>
            earlier.itemId &&
            !earlier.order &&
            !fileKeys.has(earlier.key) &&
            !taken.has(itemOf(earlier)),
    );
    const mistaken = findMistakenSales(
        entries.filter(isUnpaired),
        goneRows,
        itemOf,
    );
    for (const [entry, retracts] of mistaken)
        pair(entry, itemOf(retracts), { isGuess: true, retracts });

    const corrected = findCorrections(
        entries.filter(entry => !entry.order && isUnpaired(entry)),
        goneRows,
        entries.filter(isKnownRow),
    );
    for (const [entry, corrects] of corrected)
        pair(entry, itemOf(corrects), { isGuess: true, corrects });
}

function badLink({ line }) {
    return new Refusal(
        400,
        "invalid",
        `The item linked to line ${line} isn't in your stock, or is linked to another line.`,
        { field: "links" },
    );
}
