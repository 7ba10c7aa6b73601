import { feesOn } from "./platforms.js";
import { isRemoved } from "./removals.js";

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
        isRemoved(item) ||
        item.listPrice === null ||
        item.cost === null
    ) {
        return null;
    }
    const { fees, shipping } = expectedSaleCosts(item, platform);
    return item.listPrice - fees - shipping - item.cost;
}

/** Marketplaces take their percentage of all that the buyer pays, shipping included. */
export const usualFees = ({ soldPrice, shippingCharged }, platform) =>
    feesOn(soldPrice + shippingCharged, platform);

/** Whether a sale's fees are what Mark sold filled in. Before 1.2.0 that left the buyer's shipping out. */
export const hasUsualFees = (sale, platform) =>
    [usualFees(sale, platform), feesOn(sale.soldPrice, platform)].includes(
        sale.fees,
    );

/** What posting an item costs unless it has a shipping cost of its own. */
export const usualShipping = (item, platform) =>
    item.buyerPaysShipping ? 0 : platform.shippingDefault;

/** The fees and shipping to expect if an item in stock sells at its list price. */
export function expectedSaleCosts(item, platform) {
    return {
        fees: feesOn(item.listPrice ?? 0, platform),
        shipping: item.shipping || usualShipping(item, platform),
    };
}
