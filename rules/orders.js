// Items sold together are one order: one price, one fee and one label, shared among their sales.
import { binsOf } from "./bins.js";
import { ITEMS } from "./items.js";
import { sumOf } from "./lists.js";
import { change } from "./records/edits.js";
import { splitByValue, splitCents } from "./split.js";
import { isInStock } from "./stock.js";

const SHARED_BY_PRICE = ["fees", "shipping", "shippingCharged"];

/** Why these items can't be sold as one order, or null if they can. */
export function whyNotAnOrder(items) {
    const gone = items.find(item => !isInStock(item));
    if (gone)
        return `“${gone.title}” is no longer in stock. Select only items that are.`;
    if (items.some(item => item.currency !== items[0].currency))
        return "These items are in different currencies, so they can't share a price.";
    return items.length < 2 ? "Select two or more items." : null;
}

/** Each item's part of an order's price, by list price. */
export function priceShares(soldPrice, items) {
    return splitByValue(
        soldPrice,
        items.map(item => item.listPrice),
    );
}

/** Each item's part of an order's amounts. Fees and shipping follow the price. */
export function orderShares(order, items) {
    const prices = priceShares(order.soldPrice, items);
    const shares = prices.map(soldPrice => ({ soldPrice }));
    for (const field of SHARED_BY_PRICE) {
        splitCents(order[field], prices).forEach((cents, place) => {
            shares[place][field] = cents;
        });
    }
    return shares;
}

/** The edits that sell `items` as one order, to be saved together. Any listed after the sale take `listedDate`. */
export function orderEdits(
    { id, soldDate, listedDate, platformId, ...amounts },
    items,
) {
    const shares = orderShares(amounts, items);
    return items.map((item, place) => ({
        ...change(ITEMS, item.id, {
            ...shares[place],
            status: "sold",
            soldDate,
            platformId,
            orderId: id,
            ...(item.listedDate > soldDate && { listedDate }),
        }),
        // Otherwise a sale that has arrived from another phone since would be corrected, and so lost.
        seen: item,
    }));
}

/** Several items of one currency as if they were one, for the form of their sale. */
export function asOneItem(items) {
    const totalOf = field =>
        items.some(item => item[field] === null)
            ? null
            : sumOf(items, item => item[field]);
    const latest = field =>
        items
            .map(item => item[field])
            .filter(Boolean)
            .sort()
            .at(-1) ?? null;
    return {
        ...ITEMS.blank,
        currency: items[0].currency,
        platformId: items.find(item => item.platformId)?.platformId ?? null,
        bin: binsOf(items)
            .map(({ name }) => name)
            .join(", "),
        cost: totalOf("cost"),
        listPrice: totalOf("listPrice"),
        purchaseDate: latest("purchaseDate"),
        listedDate: latest("listedDate"),
    };
}
