// The sales ledger: a line for each sale and each return, dated when it happened.
// Every sales figure is a sum over these lines, so a return never changes its sale's period.
import { itemProfit } from "./itemFigures.js";
import { groupBy, rising, sumOf } from "./lists.js";
import { negated } from "./money.js";

/**
 * A sale's line is its item as it was sold. A return's line is a credit note against that sale: it
 * has the same platform, category and source, `soldDate` is the day of the return, and fees given
 * back and the cost of a restocked item are negative.
 *
 * @typedef {object} LedgerLine An item's fields, and for a return also:
 * @property {string} [returnId]
 * @property {number} [refund]
 * @property {boolean} [restock]
 */

export const isReturn = line => line.returnId !== undefined;

/** A function from an item to its returns, oldest first. */
export function returnsByItem(returns) {
    const groups = groupBy(returns, each => each.itemId);
    for (const group of groups.values()) group.sort(oldestFirst);
    return item => groups.get(item.id) ?? NO_RETURNS;
}

const NO_RETURNS = [];

// Of two restocks on one day, the first is the one whose sale was made first.
const orderOf = ({ date, sale }) => `${date} ${sale?.soldDate ?? ""}`;

const oldestFirst = (a, b) =>
    rising(orderOf(a), orderOf(b)) || rising(a.createdAt, b.createdAt);

/**
 * Each time that an item has sold. The item holds only its present sale: a return that restocks it
 * keeps the sale that it ended.
 */
export function salesOfItem(item, itemReturns) {
    const sales = itemReturns
        .filter(({ restock, saleId }) => restock && saleId !== item.saleId)
        .map(({ sale, saleId }) => ({
            ...item,
            ...sale,
            saleId,
            status: "sold",
        }));
    return item.status === "sold" ? [...sales, item] : sales;
}

export function returnLine(sale, saleReturn) {
    const { id, date, refund, feesRefunded, returnPostage, restock } =
        saleReturn;
    const costBack = restock ? sale.cost : 0;
    // Adding fields after a leading spread gives each line a shape of its own, which slows every sum.
    return {
        returnId: id,
        restock,
        refund,
        ...sale,
        soldDate: date,
        soldPrice: 0,
        shippingCharged: 0,
        fees: negated(feesRefunded),
        shipping: returnPostage,
        cost: sale.cost === null ? null : negated(costBack),
    };
}

/** @returns {LedgerLine[]} One item's sales, each followed by its returns. */
export function linesOfItem(item, itemReturns) {
    if (itemReturns.length === 0) return item.status === "sold" ? [item] : [];
    return salesOfItem(item, itemReturns).flatMap(sale => [
        sale,
        ...itemReturns
            .filter(({ saleId }) => saleId === sale.saleId)
            .map(saleReturn => returnLine(sale, saleReturn)),
    ]);
}

/** @returns {LedgerLine[]} */
export function ledgerLines({ items, returns }) {
    const returnsOf = returnsByItem(returns);
    // A phone runs this over every item after each edit, and flatMap takes several times as long.
    const lines = [];
    for (const item of items) {
        for (const line of linesOfItem(item, returnsOf(item))) lines.push(line);
    }
    return lines;
}

/** Every sale, including those of items that have since come back. */
export function salesOf(records) {
    return ledgerLines(records).filter(line => !isReturn(line));
}

/** What all of an item's sales and returns have made, or null if its cost is unknown. */
export function profitAfterReturns(item, itemReturns) {
    return item.cost === null
        ? null
        : sumOf(linesOfItem(item, itemReturns), lineProfit);
}

/** What a line adds to profit, or null if its item's cost is unknown. */
export function lineProfit(line) {
    return line.cost === null ? null : itemProfit(line) - (line.refund ?? 0);
}
