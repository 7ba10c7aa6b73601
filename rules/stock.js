// When each item was in stock, and what the stock cost. Each function takes the items of one currency.
import { returnsByItem, salesOfItem } from "./ledger.js";
import { sumOf } from "./lists.js";
import { isWithin } from "./periods.js";
import { isRemoved, REMOVAL_REASONS } from "./removals.js";

export const isInStock = item => item.status !== "sold" && !isRemoved(item);

export const costOf = items => sumOf(items, item => item.cost ?? 0);

/**
 * The day on which an item entered the stock. Without a purchase date, that is the day on which it
 * was entered in Tagworth, or else the day on which it first left, if that is earlier.
 */
export function acquiredOn(item, itemReturns) {
    if (item.purchaseDate !== null) return item.purchaseDate;

    const enteredOn = item.createdAt.slice(0, 10);
    const leftOn =
        salesOfItem(item, itemReturns)[0]?.soldDate ?? item.removedDate;
    return leftOn && leftOn < enteredOn ? leftOn : enteredOn;
}

/**
 * An item's stays in stock, as `{from, until}`: the day that it came in, and the day that it left or
 * null. Each restocked return starts another.
 */
export function staysInStock(item, itemReturns) {
    const stays = [];
    let from = acquiredOn(item, itemReturns);
    for (const { restock, sale, date } of itemReturns) {
        if (!restock) continue;
        stays.push({ from, until: sale.soldDate });
        from = date;
    }
    stays.push({ from, until: item.soldDate ?? item.removedDate ?? null });
    return stays;
}

/** Whether an item with these stays was in stock at the end of a day. */
export const isHeldOn = (date, stays) =>
    stays.some(
        ({ from, until }) => from <= date && (until === null || until > date),
    );

/** The items in stock at the end of a day. */
export function stockOn(date, { items, returns }) {
    const returnsOf = returnsByItem(returns);
    return items.filter(item =>
        isHeldOn(date, staysInStock(item, returnsOf(item))),
    );
}

export function purchasedIn(period, { items, returns }) {
    const returnsOf = returnsByItem(returns);
    return items.filter(item =>
        isWithin(acquiredOn(item, returnsOf(item)), period),
    );
}

export const isRemovedIn = (period, item) =>
    isRemoved(item) && isWithin(item.removedDate, period);

export function removedIn(period, items) {
    return items.filter(item => isRemovedIn(period, item));
}

/** The cost of some removed items, as `{donated, lost, kept}`. */
export function costByReason(removed) {
    return Object.fromEntries(
        Object.keys(REMOVAL_REASONS).map(reason => [
            reason,
            costOf(removed.filter(item => item.removalReason === reason)),
        ]),
    );
}
