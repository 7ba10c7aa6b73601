import { addDays, daysBetween } from "./dates.js";
import { costOf, isInStock } from "./stock.js";

const isOnOffer = item => item.status === "listed" && isInStock(item);

/** An item that was imported without a listed date counts from the day that it was entered. */
const listedSince = item => item.listedDate ?? item.createdAt.slice(0, 10);

/** How long an item in stock has been listed, or null if it is not. */
export function daysListed(item, today) {
    if (!isOnOffer(item)) return null;
    return Math.max(daysBetween(listedSince(item), today), 0);
}

export const isNeverListed = item =>
    item.status === "sourced" && item.listedDate === null && isInStock(item);

const listedOver = days => ({
    name: `Listed over ${days} days`,
    testOn(today) {
        const cutoff = addDays(today, -days);
        return item => isOnOffer(item) && listedSince(item) < cutoff;
    },
});

/** `testOn(today)` gives the test of an item. Each longer age is part of the shorter ones. */
export const STALE_FILTERS = {
    neverListed: { name: "Never listed", testOn: () => isNeverListed },
    over30: listedOver(30),
    over60: listedOver(60),
    over90: listedOver(90),
};

/** What was paid, in `currency`, for those of the items that are still in stock. */
export const cashTiedUp = (items, currency) =>
    costOf(items.filter(item => item.currency === currency && isInStock(item)));
