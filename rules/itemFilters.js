import { binsOf, codeKey } from "./bins.js";
import { isSold, STATUS_NAMES, statusOf } from "./itemStatus.js";
import { isListedOn, listedPlatformIds } from "./listings.js";
import { groupBy } from "./lists.js";
import { STALE_FILTERS } from "./staleStock.js";

export const STATUS_FILTERS = {
    all: "All",
    ...STATUS_NAMES,
    removed: "Removed",
};

/** The items under each of STATUS_FILTERS. */
export function itemsByStatus(items) {
    const groups = groupBy(items, statusOf).set("all", items);
    return Object.fromEntries(
        Object.keys(STATUS_FILTERS).map(status => [
            status,
            groups.get(status) ?? [],
        ]),
    );
}

/** Where an item sold, or else where it is listed. */
export const platformIdsOf = item =>
    isSold(item) ? [item.platformId].filter(Boolean) : listedPlatformIds(item);

const isOnPlatform = (item, id) =>
    isSold(item) ? item.platformId === id : isListedOn(item, id);

const NEEDS = {
    ...STALE_FILTERS,
    unknownCost: {
        name: "Cost unknown",
        testOn: () => item => item.cost === null,
    },
};

/**
 * @typedef {object} Filters What narrows the list beside its search and status. Null is any.
 * @property {?string} need A key of STALE_FILTERS, or "unknownCost".
 * @property {?string} platformId
 * @property {?string} bin
 */
export const NO_FILTERS = { need: null, platformId: null, bin: null };

export const needName = need => NEEDS[need].name;

/** @param {Filters} filters */
export function filterItems(items, { need, platformId, bin }, today) {
    const hasNeed = need && NEEDS[need].testOn(today);
    const binKey = bin && codeKey(bin);
    return items.filter(
        item =>
            (!need || hasNeed(item)) &&
            (!platformId || isOnPlatform(item, platformId)) &&
            (!bin || codeKey(item.bin) === binKey),
    );
}

const hasItems = choice => choice.items.length > 0;

const CHOICES_OF = {
    need: (items, { today }) =>
        Object.entries(NEEDS)
            .map(([value, { name, testOn }]) => ({
                value,
                name,
                items: items.filter(testOn(today)),
            }))
            .filter(
                choice => choice.value in STALE_FILTERS || hasItems(choice),
            ),

    platformId: (items, { platforms }) =>
        platforms
            .map(({ id, name }) => ({
                value: id,
                name,
                items: items.filter(item => isOnPlatform(item, id)),
            }))
            .filter(hasItems),

    bin: items => binsOf(items).map(bin => ({ ...bin, value: bin.name })),
};

/**
 * The choices for the filter `name`, as `{value, name, items}`: what each would show beside the
 * other filters. One that would show nothing is left out, except an age of stale stock.
 */
export function filterChoices(name, items, { filters, platforms, today }) {
    const within = filterItems(items, { ...filters, [name]: null }, today);
    return CHOICES_OF[name](within, { platforms, today });
}
