import { isRemoved, REMOVAL_REASONS } from "./removals.js";

export const STATUS_NAMES = {
    sourced: "Sourced",
    listed: "Listed",
    sold: "Sold",
    unsold: "Unsold",
};

// Nothing follows a sale, though it can be undone.
const NEXT_STATUSES = {
    sourced: ["listed", "sold"],
    listed: ["unsold", "sold"],
    unsold: ["listed", "sold"],
    sold: [],
};

export function nextStatuses(item) {
    return NEXT_STATUSES[item.status];
}

export const isSold = item => item.status === "sold";

/** A removed item keeps its status for when the removal is undone, but counts under none of them. */
export const statusOf = item => (isRemoved(item) ? "removed" : item.status);

/** "Listed", or for a removed item, "Donated". */
export const statusText = item =>
    isRemoved(item)
        ? REMOVAL_REASONS[item.removalReason]
        : STATUS_NAMES[item.status];

/** The item's status, or for a sold one, the status that it would go back to. */
export function stockStatusOf(item) {
    if (!isSold(item)) return item.status;
    // An imported sale has no earlier status on record.
    const status =
        item.stockStatus ?? (item.listedDate === null ? "sourced" : "listed");
    return status === "listed" && item.listPrice === null ? "sourced" : status;
}

/** The changes that put an item back in stock after a sale marked by mistake. */
export function saleUndone(item) {
    return {
        status: stockStatusOf(item),
        soldPrice: null,
        soldDate: null,
        fees: 0,
        shipping: 0,
        shippingCharged: 0,
        orderId: null,
    };
}

/**
 * Why `changes` may not move the item to their status, or null if they may. Only an edit that
 * clears the sold price undoes a sale, so a phone that has not heard of the sale cannot.
 * Likewise, only an edit that takes back the listed date undoes a listing.
 */
export function whyNotMoved(
    item,
    { status = item.status, soldPrice, listedDate },
) {
    if (status === item.status || nextStatuses(item).includes(status))
        return null;
    if (item.status === "listed" && listedDate !== undefined) return null;
    if (item.status !== "sold") {
        return `This item is ${item.status}, so it can't be marked ${status}.`;
    }
    return soldPrice === null
        ? null
        : `This item is already sold, so it can't be marked ${status}.`;
}
