import { isSold } from "@tagworth/rules/itemStatus";
import { salesOfItem } from "@tagworth/rules/ledger";
import { listedOnOnly } from "@tagworth/rules/listings";
import { groupBy } from "@tagworth/rules/lists";
import { newPlatformId } from "@tagworth/rules/platforms";
import { listingsOf } from "../platformNames.js";

const NONE = [];

/**
 * An item's record with four more fields. A sale that a return has ended has this shape too: it
 * is the item as it was sold.
 *
 * @typedef {object} HeldItem
 * @property {?string} platform Its platform's name.
 * @property {string[]} listings The names of the platforms that it is listed on, sorted.
 * @property {object[]} returns
 * @property {object[]} imports The earlier entries about it.
 */

/** With the new fields last, V8 would give each item a hidden class of its own, of over 1 kB. */
export const heldItem = record => ({
    platform: null,
    listings: NONE,
    returns: NONE,
    imports: NONE,
    ...record,
});

/** A working copy of the items that a file may be about. Planning puts their new states in it. */
export function openInventory({ items, returns, platforms }, earlier) {
    const platformNames = new Map(platforms.map(({ id, name }) => [id, name]));
    const platformIds = new Map(platforms.map(({ id, name }) => [name, id]));
    const returnsByItem = groupBy(returns, each => each.itemId);
    const importsByItem = groupBy(earlier, entry => entry.itemId);

    const endedSalesOf = item =>
        salesOfItem(item, item.returns)
            .filter(sale => sale !== item)
            .map(sale => ({
                ...sale,
                listings: NONE,
                platform: platformNames.get(sale.platformId) ?? null,
            }));

    const saved = new Map();
    const endedSales = new Map();
    for (const item of items) {
        item.platform = platformNames.get(item.platformId) ?? null;
        item.listings = listingsOf(item, platformNames);
        item.returns = returnsByItem.get(item.id) ?? NONE;
        item.imports = importsByItem.get(item.id) ?? NONE;
        saved.set(item.id, item);
        if (item.returns !== NONE) endedSales.set(item.id, endedSalesOf(item));
    }
    const planned = new Map();
    const get = id => planned.get(id) ?? saved.get(id);

    function platformIdOf(name) {
        if (!platformIds.has(name)) {
            platformIds.set(name, newPlatformId({ name }, platforms));
            platformNames.set(platformIds.get(name), name);
        }
        return platformIds.get(name);
    }

    return {
        /** The items and their ended sales, as they are saved. */
        all: () => [...saved.values(), ...[...endedSales.values()].flat()],
        /** The saved item, or the one of its ended sales that `isTheSale`. */
        find: (id, isTheSale) =>
            [saved.get(id), ...(endedSales.get(id) ?? NONE)].find(
                sale => sale && isTheSale(sale),
            ) ?? saved.get(id),
        saved: id => saved.get(id),
        get,
        /** The saved and the new items, as they are now planned. */
        allPlanned: () => [...new Map([...saved, ...planned]).values()],
        /** Each of an item's sales, as it is now planned. */
        salesOf: id => [...endedSalesOf(get(id)), get(id)].filter(isSold),
        /** A saved item as it is now planned. An ended sale stays as it is. */
        upToDate: item =>
            (item === saved.get(item.id) && planned.get(item.id)) || item,
        put: item => planned.set(item.id, item),

        /** The item with `changes`, which give platforms by name. */
        withChanges(item, changes) {
            const changed = { ...item, ...changes };
            const { platform, listings } = changes;
            if (platform !== undefined)
                changed.platformId = platform && platformIdOf(platform);
            if (listings && changed.status === "listed") {
                const { platformId, listedOn } = listedOnOnly(
                    changed,
                    listings.map(platformIdOf),
                );
                changed.platformId = platformId;
                changed.platform = platformNames.get(platformId) ?? null;
                changed.listedOn = { ...item.listedOn, ...listedOn };
            }
            return changed;
        },
    };
}
