import { STATUS_NAMES } from "./itemStatus.js";
import { foldText } from "./text.js";

const withStatus = status => ({
    name: STATUS_NAMES[status],
    matches: item => item.status === status,
});

/** A rare filter is offered only when it would find something. */
export const ITEM_FILTERS = {
    all: { name: "All", matches: () => true },
    sourced: withStatus("sourced"),
    listed: withStatus("listed"),
    sold: withStatus("sold"),
    unsold: withStatus("unsold"),
    unknownCost: {
        name: "Cost unknown",
        matches: item => item.cost === null,
        isRare: true,
    },
};

/** `rankOf(item, profitOf)` gives what an order compares. Items where it is null come last. */
export const ITEM_ORDERS = {
    newest: {
        name: "Newest first",
        rankOf: item => item.purchaseDate ?? item.soldDate,
        isFalling: true,
    },
    oldest: {
        name: "Oldest first",
        rankOf: item => item.purchaseDate ?? item.soldDate,
    },
    sold: {
        name: "Recently sold",
        rankOf: item => item.soldDate,
        isFalling: true,
    },
    profit: {
        name: "Highest profit",
        rankOf: (item, profitOf) => profitOf(item),
        isFalling: true,
    },
    cost: { name: "Highest cost", rankOf: item => item.cost, isFalling: true },
    title: { name: "Title A to Z", rankOf: item => foldText(item.title) },
};

// An iPhone's keyboard types curly quotes, and a marketplace's report has straight ones.
const searchable = text => foldText(text).replace(/['‘’"“”]/g, "");

// No item can hold this character.
const SEPARATOR = "\0";

// Folding one long text is far quicker than folding thousands of short ones.
function searchTextsOf(items) {
    const texts = items.map(
        ({ title, category, source, notes }) =>
            `${title} ${category} ${source} ${notes}`,
    );
    return searchable(texts.join(SEPARATOR)).split(SEPARATOR);
}

/**
 * Gives a function that finds the items holding every word of a query. No character has a
 * special meaning. The first search does the preparing, so opening a list does not wait for it.
 */
export function searchOver(items) {
    let texts;
    return query => {
        const words = searchable(query).split(/\s+/).filter(Boolean);
        if (words.length === 0) return items;
        texts ??= searchTextsOf(items);
        return items.filter((item, index) =>
            words.every(word => texts[index].includes(word)),
        );
    };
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
                direction * compare(a.item.createdAt, b.item.createdAt) ||
                compare(a.item.id, b.item.id),
        )
        .map(({ item }) => item);
}

/** The categories or sources in use, commonest first, so that one shop gets one spelling. */
export function usualValues(items, field) {
    const counts = new Map();
    for (const { [field]: value } of items) {
        if (value) counts.set(value, (counts.get(value) ?? 0) + 1);
    }
    return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a));
}
