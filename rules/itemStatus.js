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

/** The changes that put an item back in stock after a sale marked by mistake. */
export function saleUndone(item) {
    const wasListed = item.listedDate !== null && item.listPrice !== null;
    return {
        status: wasListed ? "listed" : "sourced",
        soldPrice: null,
        soldDate: null,
        fees: 0,
        shipping: 0,
        shippingCharged: 0,
    };
}

/**
 * Why `changes` may not move the item to their status, or null if they may. Only an edit that
 * clears the sold price undoes a sale, so a phone that has not heard of the sale cannot.
 */
export function whyNotMoved(item, { status = item.status, soldPrice }) {
    if (status === item.status || nextStatuses(item).includes(status))
        return null;
    if (item.status !== "sold") {
        return `This item is ${item.status}, so it can't be marked ${status}.`;
    }
    return soldPrice === null
        ? null
        : "This item is already sold. Undo the sale first.";
}
