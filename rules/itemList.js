import { ITEM_STATUSES } from "./items.js";
import { STATUS_NAMES } from "./itemStatus.js";
import { foldText } from "./text.js";

export const ITEM_FILTERS = [
    { key: "all", name: "All", matches: () => true },
    ...ITEM_STATUSES.map(status => ({
        key: status,
        name: STATUS_NAMES[status],
        matches: item => item.status === status,
    })),
    { key: "noCost", name: "No cost", matches: item => item.cost === null },
];

const whenBought = item =>
    item.purchaseDate && item.purchaseDate + item.createdAt;

/** `rankOf(item, profitOf)` gives what an order compares. Items where it is null come last. */
export const ITEM_ORDERS = [
    {
        key: "newest",
        name: "Newest first",
        rankOf: whenBought,
        isFalling: true,
    },
    { key: "oldest", name: "Oldest first", rankOf: whenBought },
    {
        key: "sold",
        name: "Recently sold",
        rankOf: item => item.soldDate,
        isFalling: true,
    },
    {
        key: "profit",
        name: "Highest profit",
        rankOf: (item, profitOf) => profitOf(item),
        isFalling: true,
    },
    {
        key: "cost",
        name: "Highest cost",
        rankOf: item => item.cost,
        isFalling: true,
    },
    {
        key: "title",
        name: "Title A to Z",
        rankOf: item => foldText(item.title),
    },
];

// An iPhone's keyboard types curly quotes, and a marketplace's report has straight ones.
const searchable = text => foldText(text).replace(/['‘’"“”]/g, "");

// An edit replaces its item, so an item's text is folded once and never goes stale.
const searchTexts = new WeakMap();

function searchTextOf(item) {
    if (!searchTexts.has(item)) {
        const { title, category, source, notes } = item;
        searchTexts.set(
            item,
            searchable(`${title} ${category} ${source} ${notes}`),
        );
    }
    return searchTexts.get(item);
}

/** The items that hold every word of the query. No character has a special meaning. */
export function searchItems(items, query) {
    const words = searchable(query).split(/\s+/).filter(Boolean);
    return items.filter(item =>
        words.every(word => searchTextOf(item).includes(word)),
    );
}

export function sortItems(items, order, profitOf) {
    const direction = order.isFalling ? -1 : 1;
    const compare = (a, b) => (a < b ? -1 : Number(a > b));
    return items
        .map(item => ({ item, rank: order.rankOf(item, profitOf) }))
        .sort(
            (a, b) =>
                compare(a.rank === null, b.rank === null) ||
                direction * compare(a.rank, b.rank) ||
                // Ties keep one order, so that a row stays put when it is edited.
                compare(b.item.createdAt, a.item.createdAt) ||
                compare(a.item.id, b.item.id),
        )
        .map(({ item }) => item);
}
