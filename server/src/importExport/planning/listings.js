import { isDeepStrictEqual } from "node:util";

function listingsIn({ status, platform, listings }) {
    if (status !== "listed") return [];
    return listings ?? (platform ? [platform] : []);
}

/**
 * The platforms that a cross-listed item will be on, or null if they stay the same. A row adds the
 * listings that are new in it, and ends only those that it named before: no report knows them all.
 */
export function mergedListings(item, changes, fields, previous) {
    const statuses = [fields.status, changes.status ?? item.status];
    if (statuses.some(status => status !== "listed")) return null;

    const [now, before] = [fields, previous].map(listingsIn);
    const replaced = changes.platform ? [...before, item.platform] : before;
    const listings = [
        ...new Set([
            ...item.listings.filter(
                name => now.includes(name) || !replaced.includes(name),
            ),
            ...now.filter(name => !before.includes(name)),
        ]),
    ].sort();
    const isCrossListed = listings.length > 1 || item.listings.length > 1;
    return isCrossListed && !isDeepStrictEqual(listings, item.listings)
        ? listings
        : null;
}
