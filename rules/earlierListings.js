// Nobody reprices by this factor at once. It is a slip of the decimal point being put right.
const TYPO_FACTOR = 9;

// A weekly markdown for a year. Past that the oldest prices go, so that an item stays small.
export const MOST_EARLIER_LISTINGS = 52;

function isTypoFix(price, newPrice) {
    if (!price || !newPrice) return false;
    return Math.max(price, newPrice) >= TYPO_FACTOR * Math.min(price, newPrice);
}

/**
 * An item's `earlierListings` after an edit made `today`. Each is `{listPrice, listedDate, until}`:
 * how the item was listed before that day. They keep a markdown from changing the days before it.
 */
export function earlierListingsAfter(before, after, today) {
    const { listPrice, listedDate, earlierListings } = before;
    const isRelisted = after.status === "listed" && before.status !== "listed";
    const isRepriced = after.listPrice !== listPrice;
    if (!(isRelisted || isRepriced) || isTypoFix(listPrice, after.listPrice)) {
        return earlierListings;
    }

    const isBackDated =
        isRelisted && after.listedDate !== null && after.listedDate < today;
    const until = isBackDated ? after.listedDate : today;
    const ended = earlierListings.filter(listing => listing.until < until);
    const ending = earlierListings[ended.length] ?? { listPrice, listedDate };
    return [...ended, { ...ending, until }].slice(-MOST_EARLIER_LISTINGS);
}
