import { shelfOrder } from "./bins.js";
import { statusOf } from "./itemStatus.js";
import { groupBy, rising } from "./lists.js";
import { foldText } from "./text.js";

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
    listed: {
        name: "Listed longest",
        rankOf: item => (statusOf(item) === "listed" ? item.listedDate : null),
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
        isMoney: true,
    },
    cost: {
        name: "Highest cost",
        rankOf: item => item.cost,
        isFalling: true,
        isMoney: true,
    },
    title: { name: "Title A to Z", rankOf: item => foldText(item.title) },
    bin: { name: "Bin", rankOf: item => shelfOrder(item.bin) || null },
};

const falling = (a, b) => rising(b, a);

/** Amounts in two currencies can't be compared, so `currency` comes first and each other one after it. */
export function sortItems(items, order, { profitOf, currency } = {}) {
    if (!order.isMoney) return sortByRank(items, order);
    const groups = groupBy(items, item =>
        item.currency === currency ? "" : item.currency,
    );
    return [...groups.keys()]
        .sort()
        .flatMap(key => sortByRank(groups.get(key), order, profitOf));
}

/** Many items share a day or a price, so the ranks are sorted rather than every item. */
function sortByRank(items, order, profitOf) {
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

/** The categories, sources or bins in use, commonest first, so that one shop gets one spelling. */
export function usualValues(items, field) {
    const groups = groupBy(items, item => item[field]);
    return [...groups.keys()]
        .filter(Boolean)
        .sort((a, b) => groups.get(b).length - groups.get(a).length);
}
