import { feesOn, netOf } from "./platforms.js";

/** What the buyer paid, shipping included. Null until the item is sold. */
export function itemRevenue(item) {
    return item.status === "sold"
        ? item.soldPrice + item.shippingCharged
        : null;
}

/** Null unless the item is sold and its cost is known. */
export function itemProfit(item) {
    if (item.status !== "sold" || item.cost === null) return null;
    return itemRevenue(item) - item.cost - item.fees - item.shipping;
}

/** The profit if an item in stock sells at its list price. It belongs in no total. */
export function estimatedProfit(item, platform) {
    if (
        item.status === "sold" ||
        item.listPrice === null ||
        item.cost === null
    ) {
        return null;
    }
    return netOf(item.listPrice, platform) - item.cost;
}

/** The fees and shipping to expect of a sale, until the seller enters the real ones. */
export function expectedSaleCosts(price, platform) {
    return {
        fees: feesOn(price, platform),
        shipping: platform.shippingDefault,
    };
}
