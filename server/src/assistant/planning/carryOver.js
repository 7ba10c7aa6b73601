// The three ways in which a follow-up borrows from the question before it.
import { MEASURES } from "../answers/measures.js";
import { familyOf, namesA, namesItems, says } from "./asked.js";

export const QUESTION_CUES = [
    "what",
    "where",
    "when",
    "show",
    "howMuch",
    "overview",
    "flip",
    "item",
];
const SHAPE_CUES = ["compare", "others", "worthIt", "trend", "combined"];

const orElse = (list, fallback) => (list.length > 0 ? list : fallback);

const undated = periods =>
    periods.map(period => ({ ...period, on: undefined }));

/** A new name takes the place of its like: eBay gives way to Depop, and Shoes stays. */
function mergeNames(earlier, later) {
    const isReplaced = name =>
        later.some(
            other =>
                familyOf(other) === familyOf(name) &&
                !(name.isExcluded && other.isExcluded),
        );
    return [...earlier.filter(name => !isReplaced(name)), ...later];
}

/** After "best platform?", "what about Depop?" wants Depop's own figure, not a ranking of one. */
function withoutRanking({ asked, query }) {
    const cues = asked.cues.filter(
        cue => !["what", "where", "habit", "item"].includes(cue),
    );
    return {
        ...asked,
        cues,
        groupings: [],
        ranks: [],
        reported: [],
        measures: query.measures,
    };
}

/** "What about Depop?" is the last question again, with what this one says changed. */
export function varied(previous, asked) {
    const { query } = previous;
    const last = namesA(asked, query.groupBy)
        ? withoutRanking(previous)
        : previous.asked;

    // After "listed over 90 days", "what about 60 days?" is another age and not a period.
    const days = asked.periods[0]?.days;
    const age = query.filters.bounds.find(({ unit }) => unit === "days");
    if (days && age) return { ...last, bounds: [{ ...age, value: days }] };

    const addsSide =
        says(asked, "compare") &&
        asked.names.length + asked.periods.length === 1;
    const reranks = asked.ranks.length > 0 && query.groupBy;
    const namesOtherGoods = asked.names.some(
        name => familyOf(name) === "category",
    );
    const keptNames = last.names.filter(
        name => name.isExcluded || !asked.groupings.includes(name.field),
    );
    const periods = asked.periods.map(period => ({
        ...period,
        on: last.periods[0]?.on,
    }));

    return {
        ...last,
        cues: [...last.cues, ...asked.cues],
        groupings: orElse(asked.groupings, last.groupings),
        ranks: orElse(asked.ranks, last.ranks),
        measures: reranks ? query.measures : last.measures,
        names: addsSide
            ? [...last.names, ...asked.names]
            : mergeNames(keptNames, asked.names),
        periods: addsSide
            ? [...last.periods, ...periods]
            : orElse(periods, last.periods),
        bounds: orElse(asked.bounds, last.bounds),
        itemIds: namesOtherGoods ? undefined : last.itemIds,
        earlierBy:
            asked.earlierBy ??
            (periods.length > 0 ? undefined : last.earlierBy),
        place: asked.ranks.length > 0 ? asked.place : last.place,
        per: asked.per ?? last.per,
        listLength: asked.listLength ?? last.listLength,
        price: asked.price ?? last.price,
        status: asked.status ?? last.status,
    };
}

/** "What did I pay for those?" is a new question about the items of the last answer. */
export function aboutSameItems({ query, focus }, asked) {
    const meansMany =
        says(asked, "many") || (query.listLength > 1 && !says(asked, "one"));
    const pointedAt = {
        ...query.filters,
        ...(meansMany ? focus.many : focus.one),
    };
    const merged = mergeNames(pointedAt.names, asked.names);

    // "What did I spend there?" and "that month" borrow a place or a time, not the sales made in it.
    const isOtherEvent =
        pointedAt.status === "sold" && says(asked, "buy", "pay", "list");
    if (isOtherEvent && !meansMany && !namesItems(pointedAt)) {
        return {
            ...asked,
            names: merged,
            periods: orElse(asked.periods, undated(pointedAt.periods)),
        };
    }
    const isReplaced = ({ on }) =>
        asked.periods.some(period => (period.on ?? on) === on);
    return {
        ...asked,
        names: merged,
        periods: [
            ...pointedAt.periods.filter(period => !isReplaced(period)),
            ...asked.periods,
        ],
        bounds: [...pointedAt.bounds, ...asked.bounds],
        itemIds: pointedAt.itemIds,
        earlierStatus: pointedAt.status,
    };
}

/** "And fees?" keeps the filters and the shape. "And how many sold?" keeps only the filters. */
export function continued({ asked: last, query }, asked) {
    const keepsItems =
        !asked.status &&
        !says(
            asked,
            "buy",
            "pay",
            "sell",
            "sale",
            "make",
            "list",
            "inventory",
        ) &&
        asked.measures.every(
            key =>
                MEASURES[key]?.about !== "sold" ||
                query.filters.status === "sold",
        );
    const keepsShape =
        !says(asked, ...QUESTION_CUES) &&
        asked.groupings.length + asked.ranks.length === 0;
    return {
        ...asked,
        ...(keepsShape && {
            groupings: query.groupBy ? [query.groupBy] : [],
            ranks: last.ranks,
            listLength: last.listLength,
            itemIds: last.itemIds,
            earlierBy: last.earlierBy,
            cues: [
                ...asked.cues,
                ...last.cues.filter(cue => SHAPE_CUES.includes(cue)),
            ],
        }),
        names: mergeNames(last.names, asked.names),
        periods: orElse(asked.periods, undated(last.periods)),
        ...(keepsItems && {
            earlierStatus: query.filters.status,
            bounds: orElse(asked.bounds, query.filters.bounds),
        }),
    };
}
