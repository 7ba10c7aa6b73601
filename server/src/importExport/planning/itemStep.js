import { randomUUID } from "node:crypto";
import { BLANK_ITEM, ITEMS } from "@tagworth/rules/items";
import { isSold, saleUndone } from "@tagworth/rules/itemStatus";
import { changedEntries, omit } from "@tagworth/rules/lists";
import { firstProblem } from "@tagworth/rules/records/kind";
import { isEmpty } from "@tagworth/rules/records/values";
import { keptSale } from "@tagworth/rules/returns";
import { CANCELLED } from "../reading/entries.js";
import { mergeInto } from "./merge.js";
import { readingUndone } from "./misreadItems.js";
import { planReturns } from "./returns.js";

const NEW_ITEM = {
    ...BLANK_ITEM,
    id: null,
    currency: null,
    title: "",
    platform: null,
    listings: [],
    returns: [],
    imports: [],
};

/**
 * What one entry does to its item, or why it is skipped.
 *
 * @typedef {object} ItemStep
 * @property {import("../reading/entries.js").Entry} entry
 * @property {string} [skip]
 * @property {import("../matching/inventory.js").HeldItem} [item] As it was. A new item has none.
 * @property {boolean} [isGuess]
 * @property {object} [retracts]
 * @property {object} [oldReading]
 * @property {string} [itemId]
 * @property {?string} [saleId]
 * @property {object} [changes]
 * @property {string[]} [kept] The fields in which the seller's own value stands.
 * @property {object[]} [changedReturns]
 * @property {string[]} [returnIds]
 * @property {object} [estimates]
 */

/** @returns {ItemStep} It also puts the item's new state in the inventory. */
export function itemStep(entry, pair, previous, { inventory, known, choices }) {
    const item = pair && inventory.upToDate(pair.item);
    const isGuess = pair?.isGuess;
    if (item?.deletedAt)
        return { entry, skip: "You deleted this item.", wasDeleted: true };
    if (entry.reversed === CANCELLED && !canBeCancelled(item, entry))
        return { entry, skip: CANCELLED };

    const undone = pair && undoneBy(pair, item);
    const { changes, kept } = undone
        ? changesAfter(undone, entry, item, known)
        : changesBy(entry, item, previous, known);
    const subject = item ?? {
        ...NEW_ITEM,
        id: randomUUID(),
        currency: known.currency,
    };
    const after = isEmpty(changes)
        ? subject
        : inventory.withChanges(subject, changes);
    if (isSold(after) !== isSold(subject))
        after.saleId = isSold(after) ? randomUUID() : null;

    const isItsSale = isSold(entry.fields) && isSold(after);
    // The account's own export only sums up the returns that it has.
    const isOwnExport = entry.exportedId === after.id;
    const { returns, changedReturns, returnIds } = planReturns(
        after,
        isItsSale && !isOwnExport ? entry : {},
        previous,
        choices.restock,
    );
    if (after !== subject || changedReturns.length > 0) {
        const state = stateAfter(after, returns, changes, inventory);
        const problem = firstProblem(ITEMS.rules, state, {
            returns: state.returns,
        });
        if (problem)
            return {
                entry,
                skip: problem.message.replace(/\.?$/, "."),
                item,
                isGuess,
            };
        inventory.put(state);
    }
    const saleId = isItsSale ? after.saleId : entry.saleId;
    return {
        entry,
        item,
        isGuess,
        retracts: pair?.retracts,
        oldReading: pair?.oldReading,
        itemId: after.id,
        saleId,
        changes,
        kept,
        changedReturns,
        returnIds: returnIds ?? entry.returnIds,
    };
}

function canBeCancelled(item, entry) {
    return (
        Boolean(item) &&
        isSold(item) &&
        item.saleId === entry.saleId &&
        item.returns.length === 0
    );
}

function changesBy(entry, item, previous, { platforms, today }) {
    if (entry.reversed === CANCELLED)
        return { changes: changedEntries(item, saleUndone(item)) };

    const { changes, kept } = item
        ? mergeInto(item, entry, previous?.fields, platforms)
        : { changes: entry.fields };
    // A sheet seldom says when something was given away.
    const needsDate =
        changes.removalReason && !changes.removedDate && !item?.removedDate;
    return {
        changes: needsDate ? { ...changes, removedDate: today } : changes,
        kept,
    };
}

/** The changes that take back what was wrongly made of the row before, or null. */
function undoneBy({ retracts, oldReading }, item) {
    if (oldReading) return readingUndone(item, oldReading);
    return retracts ? saleUndone(item) : null;
}

function changesAfter(undone, entry, item, known) {
    const { changes, kept } = changesBy(
        entry,
        { ...item, ...undone },
        undefined,
        known,
    );
    return { changes: changedEntries(item, { ...undone, ...changes }), kept };
}

/** A sale that a return ends moves from the item into that return. */
function stateAfter(sale, returns, changes, inventory) {
    const ending = returns.find(
        ({ restock, saleId }) => restock && saleId === sale.saleId,
    );
    if (!ending) return returns === sale.returns ? sale : { ...sale, returns };

    const kept = keptSale(sale);
    const withSaleKept = returns.map(each =>
        each === ending ? { ...each, sale: kept } : each,
    );
    const hadEnded = sale.returns.some(({ id }) => id === ending.id);
    const item = hadEnded
        ? {
              ...inventory.get(sale.id),
              ...omit(changes, [...Object.keys(kept), "platform"]),
          }
        : { ...sale, ...saleUndone(sale), saleId: null };
    return { ...item, returns: withSaleKept };
}
