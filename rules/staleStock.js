import { daysBetween } from "./dates.js";
import { costOf, isInStock } from "./stock.js";

/**
 * How long an item in stock has been listed, or null if it is not. One that was imported without a
 * listed date counts from the day that it was entered.
 */
export function daysListed(item, today) {
    if (item.status !== "listed" || !isInStock(item)) return null;
    const since = item.listedDate ?? item.createdAt.slice(0, 10);
    return Math.max(daysBetween(since, today), 0);
}

export const isNeverListed = item =>
    item.status === "sourced" && item.listedDate === null && isInStock(item);

const listedOver = days => ({
    name: `Listed over ${days} days`,
    matches: (item, today) => daysListed(item, today) > days,
});

/** Each longer age is part of the shorter ones. */
export const STALE_FILTERS = {
    neverListed: { name: "Never listed", matches: isNeverListed },
    over30: listedOver(30),
    over60: listedOver(60),
    over90: listedOver(90),
};

/** What was paid, in `currency`, for those of the items that are still in stock. */
export const cashTiedUp = (items, currency) =>
    costOf(items.filter(item => item.currency === currency && isInStock(item)));
