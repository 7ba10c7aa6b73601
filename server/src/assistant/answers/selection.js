import { groupBy } from "@tagworth/rules/lists";
import { isWithin } from "@tagworth/rules/periods";
import { isInStock } from "@tagworth/rules/portfolio";
import { weekdayOf } from "../calendar.js";
import { CannotAnswer, familyOf, wanted } from "../planning/asked.js";
import { titlesOf } from "../titles.js";
import { MEASURES } from "./measures.js";

const RELATIONS = {
    over: (value, limit) => value > limit,
    under: (value, limit) => value < limit,
    atLeast: (value, limit) => value >= limit,
    atMost: (value, limit) => value <= limit,
};

/** A bound holds its number as typed, and money is compared in cents. */
export const limitOf = ({ measure, value }) =>
    MEASURES[measure].unit === "money" ? Math.round(value * 100) : value;

function hasStatus(item, status) {
    if (status === "offered")
        return item.status === "sold" || item.status === "listed";
    return (
        status === "any" ||
        item.status === status ||
        (status === "stock" && isInStock(item))
    );
}

/** A test that an item passes if it matches one of each kind of wanted filter, and no excluded one. */
function anyOfEachKind(filters, kindOf, matches) {
    const kinds = [...groupBy(wanted(filters), kindOf).values()];
    const excluded = filters.filter(filter => filter.isExcluded);
    return item =>
        kinds.every(kind => kind.some(filter => matches(item, filter))) &&
        !excluded.some(filter => matches(item, filter));
}

export function selectItems(filters, summary) {
    const { status, names, periods, bounds, itemIds } = filters;
    const dateField = dateFieldOf(filters);
    const itemsByTitleKey = new Map(
        names
            .filter(({ field }) => field === "title")
            .flatMap(({ values }) => values)
            .map(key => [key, new Set(titlesOf(summary).itemsWith(key))]),
    );
    const hasNames = anyOfEachKind(
        names,
        familyOf,
        (item, { field, values }) => {
            if (field === "title")
                return values.every(key => itemsByTitleKey.get(key).has(item));
            if (field === "weekday")
                return (
                    item[dateField] !== null &&
                    values.includes(weekdayOf(item[dateField]))
                );
            return values.includes(
                item[field === "platform" ? "platformId" : field],
            );
        },
    );
    // Sell-through sets the sales of a period against whatever is listed now.
    const isUndated = (item, period) =>
        period.kind === "all" ||
        (status === "offered" &&
            period.on === "soldDate" &&
            item.status === "listed");
    const hasDates = anyOfEachKind(
        periods,
        period => period.on,
        (item, period) =>
            isUndated(item, period) || isWithin(item[period.on], period),
    );
    const isInBounds = item =>
        bounds.every(bound => {
            const value = MEASURES[bound.measure].of([item], summary);
            return (
                value !== null &&
                RELATIONS[bound.relation](value, limitOf(bound))
            );
        });

    return summary.items.filter(
        item =>
            hasStatus(item, status) &&
            (itemIds?.includes(item.id) ?? true) &&
            hasDates(item) &&
            hasNames(item) &&
            isInBounds(item),
    );
}

/** A ranking from its "second" or "third" place on, or all of it. */
export function fromPlace(ranking, place) {
    const rest = ranking.slice({ second: 1, third: 2 }[place]);
    if (place && rest.length === 0)
        throw new CannotAnswer(`There are too few to have a ${place} place.`);
    return rest;
}

/** The date that places an item in time, for the kind of item that the filters select. */
export function dateFieldOf({ status, periods }) {
    return (
        periods[0]?.on ??
        { sold: "soldDate", offered: "soldDate", listed: "listedDate" }[
            status
        ] ??
        "purchaseDate"
    );
}
