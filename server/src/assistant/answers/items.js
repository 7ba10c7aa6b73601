import { rising } from "@tagworth/rules/lists";
import { namesItems } from "../planning/asked.js";
import { measureFor } from "../planning/measures.js";
import { IN_STOCK } from "../planning/status.js";
import { measuresIn } from "./forms.js";
import {
    briefText,
    purchaseText,
    standingText,
    storyText,
} from "./itemWording.js";
import { MEASURES } from "./measures.js";
import { dateFieldOf, fromPlace, selectItems } from "./selection.js";
import {
    figureOf,
    gapNotes,
    itemCountText,
    listText,
    measureText,
    nothingText,
    nounOf,
    scopeText,
    sentences,
} from "./wording.js";

const USUAL_LENGTH = 5;
const UNRANKED_LENGTH = 10;
const LONGEST_LIST = 25;

const SALE_FIGURES = [
    "soldPrice",
    "cost",
    "fees",
    "shipping",
    "profit",
    "roi",
    "daysToSell",
];
const STOCK_FIGURES = [
    "listPrice",
    "cost",
    "potential",
    "daysHeld",
    "daysListed",
];
const DATE_WORDS = {
    soldDate: "sold",
    purchaseDate: "purchase",
    listedDate: "listed",
};

export function itemFigures(items, measure, summary, detailOf = storyText) {
    return items.map(item => ({
        ...figureOf(measure, [item], summary),
        label: item.title,
        detail: detailOf(item, summary),
        itemId: item.id,
    }));
}

/** Everything about one item, led by the measure that was asked for, if any. */
export function describeItem(item, { filters }, summary, measure) {
    const usual = (item.status === "sold" ? SALE_FIGURES : STOCK_FIGURES).map(
        key => MEASURES[key],
    );
    const lead = measure
        ? measureText(measure, [item], filters, summary)
        : standingText(item, summary);
    return {
        text: sentences(
            `${item.title}: ${lead}.`,
            `${measure ? storyText(item, summary) : purchaseText(item, summary)}.`,
            `That is ${itemCountText(1, filters)}${scopeText(filters, summary)}.`,
            measure?.unit === "money" && measure.definition,
        ),
        figures: [...new Set([measure ?? usual[0], ...usual])]
            .map(each => figureOf(each, [item], summary))
            .filter(({ value }) => value !== null),
        focus: { one: { itemIds: [item.id] } },
    };
}

/** Says that nothing matches. "Did the lamp sell?" also hears what became of the lamp. */
export function answerNothing({ filters }, summary) {
    const byTitle = {
        ...filters,
        status: "any",
        periods: [],
        bounds: [],
        names: filters.names.filter(({ field }) => field === "title"),
    };
    const named = namesItems(filters) ? selectItems(byTitle, summary) : [];
    const shown = named.slice(0, USUAL_LENGTH);
    return {
        text: sentences(
            nothingText(filters, summary),
            named.length === 1 &&
                `${named[0].title}: ${standingText(named[0], summary)}.`,
            named.length > 1 &&
                `Otherwise ${named.length} items match. Here are ${shown.length}, with their cost.`,
        ),
        figures: itemFigures(shown, MEASURES.cost, summary),
        focus: named.length > 0 ? { one: byTitle, many: byTitle } : {},
    };
}

/** How a list is sorted, and the measure that it shows. Unranked, stock goes oldest first and the rest newest. */
function orderOf({ rank, isLowestFirst, measures: [key], filters }, summary) {
    const isStock = IN_STOCK.includes(filters.status);
    if (rank && rank !== "newest" && rank !== "oldest") {
        const measure = MEASURES[key];
        const [least, most] =
            measure.unit === "days"
                ? ["fewest", "most"]
                : ["lowest", "highest"];
        const words = `${isLowestFirst ? least : most} ${nounOf(measure)}`;
        return {
            measure,
            words,
            isRising: isLowestFirst,
            valueOf: item => measure.of([item], summary),
        };
    }
    const field = dateFieldOf(filters);
    const isRising = rank ? rank === "oldest" : isStock;
    return {
        measure:
            MEASURES[
                isStock
                    ? measureFor("age", filters.status)
                    : filters.status === "sold"
                      ? "profit"
                      : "cost"
            ],
        words: `${isRising ? "earliest" : "latest"} ${DATE_WORDS[field]} date`,
        isRising,
        valueOf: item => item[field],
    };
}

/** Items that lack the value come last. */
function sorted(items, { valueOf, isRising }) {
    return items
        .map(item => ({ item, value: valueOf(item) }))
        .sort(
            (a, b) =>
                rising(a.value === null, b.value === null) ||
                rising(a.value, b.value) * (isRising ? 1 : -1),
        )
        .map(({ item }) => item);
}

export function answerItems(query, summary) {
    const { filters, rank } = query;
    const items = selectItems(filters, summary);
    if (items.length === 0) return answerNothing(query, summary);
    if (items.length === 1 && namesItems(filters))
        return describeItem(items[0], query, summary);

    const order = orderOf(query, summary);
    const length = Math.min(
        query.listLength ?? (rank ? USUAL_LENGTH : UNRANKED_LENGTH),
        LONGEST_LIST,
    );
    const shown = fromPlace(sorted(items, order), query.place).slice(0, length);
    const [first, second] = shown;
    const scope = `${itemCountText(items.length, filters)}${scopeText(filters, summary)}`;
    const figures = itemFigures(
        shown,
        order.measure,
        summary,
        namesItems(filters) ? storyText : briefText,
    );
    const notes = gapNotes([order.measure], items);

    if (!rank || order.valueOf(first) === null) {
        const totals = (
            filters.status === "sold" ? ["revenue", "profit"] : ["cost"]
        ).map(key => measureText(MEASURES[key], items, filters, summary));
        const which =
            shown.length < items.length
                ? `the ${shown.length} with the ${order.words}`
                : "each";
        return {
            text: sentences(
                `${scope}, with ${listText(totals)}. Below: ${nounOf(order.measure)} for ${which}.`,
                notes,
            ),
            figures,
        };
    }

    const measures = [
        ...new Set([
            order.measure,
            ...query.reported.map(key => MEASURES[key]),
        ]),
    ];
    const totals = (
        query.reported.length > 0
            ? measuresIn({ ...query, measures: query.reported })
            : measures.filter(({ isSum }) => isSum)
    ).map(measure => measureText(measure, shown, filters, summary));
    const isTied = second && order.valueOf(second) === order.valueOf(first);
    return {
        text: sentences(
            `${first.title} ${isTied ? "shares" : "has"} the ${sentences(query.place, order.words)} of ${scope}.`,
            measures.map(
                measure =>
                    `${measure.label}: ${figureOf(measure, [first], summary).text}.`,
            ),
            `${storyText(first, summary)}.`,
            query.listLength > 1 &&
                totals.length > 0 &&
                `The ${shown.length} below come to ${listText(totals)}.`,
            notes,
        ),
        figures,
        focus: {
            one: { itemIds: [first.id] },
            many: { itemIds: shown.map(({ id }) => id) },
        },
    };
}
