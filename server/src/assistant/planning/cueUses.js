// For each cue that changes what a question asks, whether a query has a use for it. See unused.js.
import { MEASURES } from "../answers/measures.js";
import { hasCue, opensSecondQuestion } from "../reading/looseWords.js";
import { namesItems } from "./asked.js";

const isOneFigure = query => ["total", "rate", "share"].includes(query.kind);
const mainMeasure = query => MEASURES[query.measures[0]];

/** The answer about a named item tells its whole story. Any other total has no date or place. */
const tellsWhereAndWhen = query =>
    !isOneFigure(query) || namesItems(query.filters);

const canBeASide = part =>
    part.period ||
    part.earlierBy ||
    part.name ||
    part.plain === "last" ||
    hasCue(part, "others", "one", "many");

export const CUE_USES = {
    when: (part, { query, earlier }) =>
        earlier.length > 0 || tellsWhereAndWhen(query),
    where: (part, { query }) => tellsWhereAndWhen(query),
    item: (part, { query }) =>
        part.wordBefore !== "what" || !isOneFigure(query),

    average(part, { query }) {
        if (query.kind === "items") return query.reported.length > 0;
        return (
            mainMeasure(query).unit !== "count" ||
            Boolean(query.per || query.rank)
        );
    },
    median: (part, { query }) =>
        mainMeasure(query).unit === "money" ||
        query.measures[0] === "daysToSell",
    share: (part, { query }) =>
        ["share", "groups", "goal", "roiTarget"].includes(query.kind) ||
        (query.form === "ofRevenue" && query.kind !== "items") ||
        mainMeasure(query).unit === "percent",

    others: (part, { query }) => ["comparison", "groups"].includes(query.kind),
    trend: (part, { query }) => query.kind !== "items" && !isOneFigure(query),
    compare(part, { query, later }) {
        // "More than usual" and "less than asking" name nothing that can be compared with.
        if (part.plain === "than" && query.kind === "comparison")
            return later.some(canBeASide);
        if (query.kind === "groups" && later[0]?.period) return false;
        const weighs = [
            "comparison",
            "groups",
            "inAndOut",
            "goal",
            "roiTarget",
        ].includes(query.kind);
        return (
            weighs ||
            part.plain === "or" ||
            (isOneFigure(query) &&
                query.measures.length > 1 &&
                later.some(other => other.measure))
        );
    },

    /** A second question can ask for more figures, but not for a ranking or a split of its own. */
    and(part, { query, earlier, later }) {
        const opensQuestion =
            earlier.length > 0 &&
            (later[0]?.rank || opensSecondQuestion(part, later[0]));
        return (
            !opensQuestion ||
            query.wantsBothEnds ||
            !later.some(other => other.rank || other.groupBy)
        );
    },
    /** "Profit on what I bought and sold" means the items that were both, not buying beside selling. */
    buy(part, { query, earlier, later }) {
        const namesBoth = hasCue(later[0], "and") && hasCue(later[1], "sell");
        const asksForFigure = earlier.some(
            other =>
                hasCue(other, "make") ||
                (other.measure && other.measure !== "count"),
        );
        return !(query.kind === "inAndOut" && namesBoth && asksForFigure);
    },

    /** "How many did I list and sell?" counts two things. */
    list: (part, { query, later }) =>
        query.filters.status !== "sold" || !hasCue(later[0], "and"),
    price: (part, { query }) =>
        ["items", "offer", "breakEven"].includes(query.kind) ||
        query.filters.bounds.length > 0 ||
        query.measures.some(
            key => MEASURES[key].unit === "money" && key !== "profit",
        ),
    pay: (part, { query }) =>
        !isOneFigure(query) ||
        namesItems(query.filters) ||
        query.filters.bounds.length > 0 ||
        query.measures.some(
            key => MEASURES[key].isExpense || key === "shippingCharged",
        ),
};
