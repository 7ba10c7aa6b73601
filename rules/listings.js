// An item can be listed on several platforms. `listedOn` has true for each platform where its listing
// is up and false where that has ended, so two phones that change different platforms both keep theirs.
import isEqual from "fast-deep-equal";
import { isSold } from "./itemStatus.js";
import { isRemoved } from "./removals.js";

const markedIds = ({ listedOn }) =>
    Object.keys(listedOn).filter(id => listedOn[id]);

const marks = (ids, isUp) => Object.fromEntries(ids.map(id => [id, isUp]));

/**
 * The platforms that a listed item is on, with its own `platformId` first. An item that marks none
 * in `listedOn` is on that one alone.
 */
export function listedPlatformIds(item) {
    if (item.status !== "listed") return [];
    const { platformId } = item;
    const others = markedIds(item)
        .filter(id => id !== platformId)
        .sort();
    const isOnItsOwn = item.listedOn[platformId] || others.length === 0;
    return platformId && isOnItsOwn ? [platformId, ...others] : others;
}

/** Most items can answer without making their list of platforms. */
export function isListedOn(item, id) {
    if (item.status !== "listed") return false;
    if (item.listedOn[id]) return true;
    return item.platformId === id && listedPlatformIds(item).includes(id);
}

/** The changes that leave an item on exactly these platforms. */
export function listedOnOnly(item, platformIds) {
    return {
        platformId: platformIds.includes(item.platformId)
            ? item.platformId
            : (platformIds[0] ?? null),
        listedOn: {
            ...marks(markedIds(item), false),
            ...marks(platformIds, true),
        },
    };
}

/** The changes that note these platforms' listings as ended. */
export const listingsEnded = platformIds => ({
    listedOn: marks(platformIds, false),
});

/** The platforms that still offer an item which has been sold or removed from stock. */
export function listingsToEnd(item) {
    if (isRemoved(item))
        return listedPlatformIds(item).filter(
            id => item.listedOn[id] !== false,
        );
    if (!isSold(item) || item.stockStatus === "unsold") return [];
    return markedIds(item).filter(id => id !== item.platformId);
}

/**
 * `listedOn` after an edit that changes `platformId` alone. A sale elsewhere leaves the listing up,
 * and any other edit moves it.
 */
export function listedOnAfter(before, after) {
    const { listedOn, platformId } = after;
    const isPlatformOnly =
        platformId !== before.platformId && isEqual(listedOn, before.listedOn);
    if (!isPlatformOnly || isSold(before)) return listedOn;
    if (isSold(after))
        return { ...listedOn, ...marks(listedPlatformIds(before), true) };
    if (!listedOn[before.platformId] || listedOn[platformId]) return listedOn;

    return {
        ...listedOn,
        [before.platformId]: false,
        ...(platformId && { [platformId]: true }),
    };
}
