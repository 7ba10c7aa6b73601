import { daysBetween } from "./dates.js";

// A daily markdown for a year. Past that the oldest prices go, so that an item stays small.
export const MOST_EARLIER_LISTINGS = 366;

// Nobody reprices by this factor at once.
const IMPOSSIBLE_FACTOR = 50;
// A clearance can take a price to a tenth, but not this soon after it was set.
const DAYS_TO_NOTICE_A_SLIP = 14;

/** Whether a new list price puts right a slip of the decimal point. */
function isTypoFix({ listPrice, editedAt, createdAt }, newPrice, today) {
    if (!listPrice || !newPrice) return false;
    const factor = Math.max(listPrice / newPrice, newPrice / listPrice);
    if (Math.round(factor) !== 10) return factor >= IMPOSSIBLE_FACTOR;

    const pricedOn = (editedAt.listPrice ?? createdAt).slice(0, 10);
    return daysBetween(pricedOn, today) <= DAYS_TO_NOTICE_A_SLIP;
}

/**
 * An item's `earlierListings` after an edit made `today`. Each is `{listPrice, listedDate, until}`:
 * how the item was listed before that day. They keep a markdown from changing the days before it.
 */
export function earlierListingsAfter(before, after, today) {
    const { listPrice, listedDate, earlierListings } = before;
    const isRelisted = after.status === "listed" && before.status !== "listed";
    const isRepriced = after.listPrice !== listPrice;
    if (
        !(isRelisted || isRepriced) ||
        isTypoFix(before, after.listPrice, today)
    ) {
        return earlierListings;
    }

    const isBackDated =
        isRelisted && after.listedDate !== null && after.listedDate < today;
    const until = isBackDated ? after.listedDate : today;
    const ended = earlierListings.filter(listing => listing.until < until);
    const ending = earlierListings[ended.length] ?? { listPrice, listedDate };
    return [...ended, { ...ending, until }].slice(-MOST_EARLIER_LISTINGS);
}
