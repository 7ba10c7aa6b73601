// Known words can come in an arrangement that no answer fits. Planning then drops one, and the answer
// would be to another question. So each part is held against the query, which must have a use for it.
import { hasCue } from "../reading/looseWords.js";
import { familyOf, wanted } from "./asked.js";
import { CUE_USES } from "./cueUses.js";

const DIRECTIONS = {
    best: "up",
    most: "up",
    highest: "up",
    worst: "down",
    fewest: "down",
    lowest: "down",
    newest: "newest",
    oldest: "oldest",
};

/** The answers that give the same figures whatever is asked. */
const FIXED_MEASURES = {
    settings: ["roi", "profit"],
    roiTarget: ["roi"],
    goal: ["profit", "count", "age"],
    inAndOut: ["count", "cost", "revenue", "profit"],
};

const THINGS = ["item", "sale", "flip", "sell", "list", "inventory", "show"];

/** Several measures must be a list, as in "profit, ROI and fees", and not as in "how many had fees". */
function usesMeasure(part, { query, earlier }) {
    if (query.kind in FIXED_MEASURES)
        return FIXED_MEASURES[query.kind].includes(part.measure);
    if (["offer", "breakEven"].includes(query.kind))
        return !["count", "roi", "margin"].includes(part.measure);
    if (part.plain === "how many" && query.kind === "items") return false;
    if (query.form === "ofRevenue")
        return [...query.measures, "revenue"].includes(part.measure);

    const last = earlier.findLast(other => other.measure);
    if (!last || last.measure === part.measure || query.measures.length === 1)
        return true;
    return (
        last.end === part.start ||
        earlier
            .slice(earlier.indexOf(last))
            .some(other => hasCue(other, "and", "compare"))
    );
}

function usesReported(part, { query }) {
    if (query.kind === "items") return part.reported !== "count";
    return query.kind === "groups" && !query.form;
}

/** An answer is sorted one way, and only items can be sorted by date. */
function usesRank(part, { query, earlier, later }) {
    // "More or less" and "better or worse" ask one thing.
    if (
        hasCue(part, "comparative") &&
        !["items", "groups"].includes(query.kind)
    )
        return true;
    // "My biggest expense" gets every kind of expense.
    if (query.measures.includes("expenses")) return true;
    // "Better than last" ranks nothing.
    if (
        query.kind === "comparison" &&
        part.plain === "last" &&
        later.length === 0
    )
        return true;
    if (query.wantsBothEnds) return query.kind === "groups";
    if (
        earlier.some(
            other =>
                other.rank && DIRECTIONS[other.rank] !== DIRECTIONS[part.rank],
        )
    )
        return false;
    if (["newest", "oldest"].includes(part.rank)) {
        // A shopping trip is several items, and the answer would price only one.
        const meansTrip =
            part.plain === "last time" || later[0]?.words[0] === "haul";
        return (
            query.kind === "items" && !(meansTrip && query.reported.length > 0)
        );
    }
    if (query.kind === "items") return query.measures[0] !== "count";
    return ["groups", "comparison", "breakEven"].includes(query.kind);
}

const usesPlace = (part, { query, later }) =>
    Boolean(later[0]?.rank) && ["items", "groups"].includes(query.kind);

function usesGrouping(part, { query, earlier }) {
    if (query.kind === "goal") return ["month", "day"].includes(part.groupBy);
    if (query.kind in FIXED_MEASURES) return false;

    // "The best flip in each category" wants an item from each group.
    const [rank, noun] = earlier.slice(-2);
    const ranksItems =
        rank?.rank &&
        !["most", "fewest"].includes(rank.rank) &&
        hasCue(noun, "item", "flip", "sale");
    const splits =
        /^(by|each|every|per)\b/.test(part.wordBefore) ||
        /^(by|per) /.test(part.plain);
    return !(ranksItems && splits);
}

const usesRate = (part, { query }) =>
    query.kind === "rate" ||
    query.groupBy === part.per ||
    (query.kind === "goal" && part.per === "day");

/** A limit picks items. "Months over $500" and "did I make over $500?" set one on a total. */
function usesBounds({ plain, bounds: [{ unit }] }, { query, parts, later }) {
    if (plain === "free" && later[0]?.plain === "shipping") return false;

    const isAboutItems =
        unit === "days" ||
        parts.some(
            other =>
                other.status ||
                other.measure === "count" ||
                hasCue(other, ...THINGS),
        );
    if (isAboutItems) return true;
    return (
        !parts.some(other => other.groupBy) &&
        !(query.kind === "items" && hasCue(parts[0], "make", "pay"))
    );
}

function subjectOf(part) {
    if (hasCue(part, "make")) return "profit";
    return (
        part.measure ??
        part.cues.find(cue => ["sell", "buy", "list", "pay"].includes(cue))
    );
}

/** True for "profit on eBay and fees on Depop", where each of two like filters has its own subject. */
function changesSubject(earlier, isAlike) {
    const index = earlier.findLastIndex(isAlike);
    if (index === -1) return false;
    const [first, second] = [earlier.slice(0, index), earlier.slice(index)].map(
        clause => clause.map(subjectOf).filter(Boolean),
    );
    return first.length > 0 && second.some(subject => !first.includes(subject));
}

/** The sides of a comparison differ in one thing, unlike "shoes on eBay vs books on Depop". */
function usesName({ name }, { query, earlier }) {
    const isAlike = other => familyOf(other) === familyOf(name);
    // An item's platform is where it sells, so it can't tell what was "bought on eBay".
    if (name.field === "platform" && earlier.at(-1)?.plain.endsWith("buy"))
        return false;

    const [side] = query.sides;
    const blursSides =
        query.kind === "comparison" &&
        wanted(side.names ?? query.filters.names).filter(isAlike).length > 1;
    return (
        query.kind !== "settings" &&
        !blursSides &&
        !changesSubject(earlier, other => other.name && isAlike(other.name))
    );
}

function usesPeriod({ period, wordBefore }, { query, earlier }) {
    // "My first 90 days" are not the last 90.
    if (period.days && wordBefore === "first") return false;
    if (query.kind === "goal") return period.kind !== "week";
    return (
        query.kind !== "settings" &&
        !changesSubject(
            earlier,
            other => other.period && other.period.on === period.on,
        )
    );
}

function usesStatus(part, { query, earlier }) {
    if (query.groupBy === "status") return true;
    // "Which platforms haven't sold?" asks about the platforms, not about unsold items.
    if (part.words[0] === "sold" && earlier.at(-1)?.groupBy) return false;

    const isRival = other =>
        other.status
            ? other.status !== part.status
            : hasCue(other, "list") && part.status === "sourced";
    return !(hasCue(earlier.at(-1), "and", "compare") && earlier.some(isRival));
}

const USES = {
    measure: usesMeasure,
    reported: usesReported,
    rank: usesRank,
    place: usesPlace,
    groupBy: usesGrouping,
    per: usesRate,
    bounds: usesBounds,
    name: usesName,
    period: usesPeriod,
    status: usesStatus,
};

/** The first part of the question that the query has no use for, if any. */
export function unusedPart(parts, query) {
    return parts.find((part, index) => {
        const uses = [
            ...Object.keys(USES)
                .filter(meaning => part[meaning])
                .map(meaning => USES[meaning]),
            ...part.cues.flatMap(cue => CUE_USES[cue] ?? []),
        ];
        const setting = {
            query,
            parts,
            earlier: parts.slice(0, index),
            later: parts.slice(index + 1),
        };
        return !uses.every(isUsed => isUsed(part, setting));
    });
}
