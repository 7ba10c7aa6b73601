import { isReturn, linesOfItem } from "./ledger.js";
import { rising } from "./lists.js";
import { isRemoved } from "./removals.js";

/**
 * @typedef {object} ItemEvent
 * @property {"bought"|"listed"|"repriced"|"unsold"|"sold"|"returned"|"removed"} type
 * @property {?string} date
 * @property {?number} [listPrice] For a listing or a new price.
 * @property {number} [oldPrice] For a new price.
 * @property {import("./ledger.js").LedgerLine} [line] For a sale or a return.
 */

/** Whether an earlier listing ended because the item was listed on this date, rather than repriced. */
function endedByListing(earlier, listedDate) {
    if (listedDate === null || listedDate === earlier.listedDate) return false;
    // An older date is a correction.
    return earlier.listedDate === null || listedDate >= earlier.until;
}

function listingEvents(item) {
    const events = [];
    let { listedDate, listPrice } = item;
    for (const earlier of [...item.earlierListings].reverse()) {
        const oldPrice = earlier.listPrice;
        if (endedByListing(earlier, listedDate)) {
            events.push({ type: "listed", date: listedDate, listPrice });
            listedDate = earlier.listedDate;
        } else if (oldPrice && listPrice && oldPrice !== listPrice) {
            events.push({
                type: "repriced",
                date: earlier.until,
                listPrice,
                oldPrice,
            });
        }
        listPrice = oldPrice;
    }
    const isUndated = item.status === "listed" && item.listedDate === null;
    if (listedDate || isUndated)
        events.push({ type: "listed", date: listedDate, listPrice });
    return events.reverse();
}

/** @returns {ItemEvent[]} What has happened to an item, from its purchase on. */
export function historyOf(item, itemReturns) {
    const sales = linesOfItem(item, itemReturns).map(line => ({
        type: isReturn(line) ? "returned" : "sold",
        date: line.soldDate,
        line,
    }));
    return [
        { type: "bought", date: item.purchaseDate },
        ...[...listingEvents(item), ...sales].sort((a, b) =>
            rising(a.date ?? "", b.date ?? ""),
        ),
        item.status === "unsold" && { type: "unsold", date: null },
        isRemoved(item) && { type: "removed", date: item.removedDate },
    ].filter(Boolean);
}
