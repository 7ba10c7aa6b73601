import { MEASURES } from "../answers/measures.js";
import { CannotAnswer, familyOf, names, namesItems, says } from "./asked.js";
import { IN_STOCK } from "./status.js";

const SUBJECT_CUES = [
    "what",
    "where",
    "when",
    "show",
    "howMuch",
    "overview",
    "statement",
    "make",
    "pay",
    "buy",
    "sell",
    "sale",
    "list",
    "price",
    "loss",
    "inventory",
    "stale",
    "flip",
    "item",
];
const QUESTION_CUES = [
    "what",
    "where",
    "when",
    "show",
    "howMuch",
    "overview",
    "flip",
    "item",
];
const NARROWING_CUES = ["narrows", "continues", "and", "list", "stale", "item"];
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

/** "What about Depop?" is the last question again, with what this one says changed. */
function varied({ asked: last, query }, asked) {
    // After "listed over 90 days", "what about 60 days?" is another age and not a period.
    const days = asked.periods[0]?.days;
    const age = query.filters.bounds.find(({ unit }) => unit === "days");
    if (days && age) return { ...last, bounds: [{ ...age, value: days }] };

    const addsSide =
        says(asked, "compare") &&
        asked.names.length + asked.periods.length === 1;
    const picksGroup = names(asked, query.groupBy);
    const regroups = asked.groupings.length > 0;
    const periods = asked.periods.map(period => ({
        ...period,
        on: last.periods[0]?.on,
    }));

    return {
        ...last,
        cues: [
            ...last.cues.filter(
                cue =>
                    !(
                        picksGroup &&
                        ["what", "where", "habit", "item"].includes(cue)
                    ),
            ),
            ...asked.cues,
        ],
        groupings: picksGroup ? [] : orElse(asked.groupings, last.groupings),
        ranks: picksGroup ? [] : orElse(asked.ranks, last.ranks),
        measures:
            picksGroup || (asked.ranks.length > 0 && query.groupBy)
                ? query.measures
                : last.measures,
        names: addsSide
            ? [...last.names, ...asked.names]
            : mergeNames(last.names, asked.names).filter(
                  name =>
                      !regroups ||
                      !asked.groupings.includes(name.field) ||
                      name.isExcluded,
              ),
        periods: addsSide
            ? [...last.periods, ...periods]
            : orElse(periods, last.periods),
        bounds: orElse(asked.bounds, last.bounds),
        itemIds: asked.names.some(name => familyOf(name) === "category")
            ? undefined
            : last.itemIds,
        earlierBy:
            asked.earlierBy ??
            (periods.length > 0 ? undefined : last.earlierBy),
        per: asked.per ?? last.per,
        length: asked.length ?? last.length,
        price: asked.price ?? last.price,
        status: asked.status ?? last.status,
    };
}

/** "What did I pay for those?" is a new question about the items of the last answer. */
function aboutSameItems({ query, focus }, asked) {
    const meansMany =
        says(asked, "many") || (query.length > 1 && !says(asked, "one"));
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
function continued({ asked: last, query }, asked) {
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
            length: last.length,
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

/** "It" and "those" point back, and so does a price with no item: "would I lose money at 20?" */
function pointsBack(asked) {
    if (names(asked, "title") || asked.names.length > 1) return false;
    const pricesSomething =
        asked.price !== undefined || asked.intent === "breakEven";
    return (
        says(asked, "one", "many") ||
        (pricesSomething && !names(asked, "category"))
    );
}

export const isFollowUp = ({ asked, isFragment }) =>
    isFragment || pointsBack(asked) || says(asked, "continues");

function variesLast(previous, { asked, isFragment }) {
    // "And the slowest?" names a measure, but only the one already in use.
    const onlyReranks =
        asked.ranks.length > 0 &&
        asked.measures.every(measure =>
            previous.asked.measures.includes(measure),
        );
    const hasSubject =
        asked.intent ||
        (asked.measures.length > 0 && !onlyReranks) ||
        says(asked, ...SUBJECT_CUES);
    const comparesWithLast =
        pointsBack(asked) &&
        says(asked, "compare", "trend") &&
        asked.measures.length === 0;
    const reranksGroups = isFragment && onlyReranks && previous.query.groupBy;
    const narrowsStock =
        says(asked, "narrows") &&
        IN_STOCK.includes(previous.query.filters.status) &&
        asked.measures.length === 0 &&
        asked.cues.every(cue => NARROWING_CUES.includes(cue));
    return !hasSubject || comparesWithLast || reranksGroups || narrowsStock;
}

/** The question in full: as it stands, or filled in from the last one if it leans on that. */
export function withFollowUp(reading, previous) {
    const { asked, isFragment } = reading;
    if (!previous && pointsBack(asked) && asked.names.length === 0) {
        throw new CannotAnswer(
            "I'm not sure which items you mean. Name an item, a category, a platform or a store.",
        );
    }
    if (!previous || !isFollowUp(reading)) return asked;

    if (variesLast(previous, reading)) return varied(previous, asked);

    const isBareQuestion = isFragment && says(asked, ...QUESTION_CUES);
    return pointsBack(asked) || isBareQuestion
        ? aboutSameItems(previous, asked)
        : continued(previous, asked);
}
