import { STATUS_NAMES } from "./itemStatus.js";
import { groupBy, rising } from "./lists.js";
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
const searchable = text => foldText(text.replace(/['‘’"“”]/g, ""));

const searchTextOf = ({ title, category, source, notes }) =>
    searchable(`${title} ${category} ${source} ${notes}`);

/**
 * Gives a function that finds the items holding every word of a query. No character has a
 * special meaning. The first search does the preparing, so opening a list does not wait for it.
 */
export function searchOver(items) {
    let texts;
    return query => {
        const words = searchable(query).split(/\s+/).filter(Boolean);
        if (words.length === 0) return items;
        texts ??= items.map(searchTextOf);
        return items.filter((item, index) =>
            words.every(word => texts[index].includes(word)),
        );
    };
}

const falling = (a, b) => rising(b, a);

/** Many items share a day or a price, so the ranks are sorted rather than every item. */
export function sortItems(items, order, profitOf) {
    const itemsByRank = groupBy(items, item => order.rankOf(item, profitOf));

    const compare = order.isFalling ? falling : rising;
    // Ties keep one order, so that a row stays put when it is edited.
    const compareTied = (a, b) =>
        compare(a.createdAt, b.createdAt) || rising(a.id, b.id);
    const ranks = [...itemsByRank.keys()].filter(rank => rank !== null);
    return [...ranks.sort(compare), null].flatMap(
        rank => itemsByRank.get(rank)?.sort(compareTied) ?? [],
    );
}

/** The categories or sources in use, commonest first, so that one shop gets one spelling. */
export function usualValues(items, field) {
    const groups = groupBy(items, item => item[field]);
    return [...groups.keys()]
        .filter(Boolean)
        .sort((a, b) => groups.get(b).length - groups.get(a).length);
}
