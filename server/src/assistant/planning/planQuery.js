import { MEASURES } from "../answers/measures.js";
import { says, wanted } from "./asked.js";
import { filtersOf } from "./filters.js";
import { groupingOf, rateUnitOf } from "./grouping.js";
import { kindOf } from "./kind.js";
import { measureFor, measuresOf } from "./measures.js";
import { sidesOf } from "./sides.js";
import { statusSaid } from "./status.js";

function formOf(asked, measures, groupBy) {
    if (says(asked, "share") && measures.some(key => MEASURES[key].isExpense))
        return "ofRevenue";
    if (says(asked, "share") && MEASURES[measures[0]].isSum) return "share";
    if (says(asked, "median")) return "median";

    // "Where are prices best?" and "what do I sell jeans for?" are about the usual price, not the sum.
    const isAboutPrices =
        says(asked, "price") || asked.measures.includes("soldPrice");
    const isUsualPrice = isAboutPrices && (groupBy || says(asked, "habit"));
    return isUsualPrice || (says(asked, "average") && !rateUnitOf(asked))
        ? "average"
        : undefined;
}

/** "Profit as a percent", with nothing to be a share of, is the margin. */
function withMargin(asked) {
    const isOfProfit = asked.measures.includes("profit") || says(asked, "make");
    const isShareOfPart =
        asked.names.length +
            asked.bounds.length +
            asked.groupings.length +
            asked.reported.length >
        0;
    if (
        !says(asked, "share") ||
        says(asked, "trend") ||
        !isOfProfit ||
        isShareOfPart ||
        asked.measures.some(key => MEASURES[key]?.isExpense)
    )
        return asked;
    return { ...asked, measures: ["margin"] };
}

/** "Is eBay my best platform?" and "was May my best month?" rank them all. */
function withRivals(asked) {
    const candidates = [
        ...wanted(asked.names).filter(({ field }) =>
            asked.groupings.includes(field),
        ),
        ...wanted(asked.periods).filter(({ kind }) =>
            asked.groupings.includes(kind),
        ),
    ];
    if (
        candidates.length !== 1 ||
        asked.ranks.length === 0 ||
        says(asked, "what")
    )
        return asked;
    return {
        ...asked,
        names: asked.names.filter(name => name !== candidates[0]),
        periods: asked.periods.filter(period => period !== candidates[0]),
    };
}

/** The measures to give of whatever ranks first, besides the one that it is ranked by. */
function reportedOf(asked, measures, { status }) {
    const isByDate = asked.ranks.some(rank =>
        ["newest", "oldest"].includes(rank),
    );
    if (!isByDate) return asked.reported.map(word => measureFor(word, status));
    const isNamed =
        asked.measures.length > 0 || says(asked, "price", "pay", "make");
    return measures.filter(
        key => isNamed && ["money", "percent"].includes(MEASURES[key].unit),
    );
}

function isLowestFirst(asked, [measure]) {
    const ranked = (...ranks) => ranks.some(rank => asked.ranks.includes(rank));
    if (says(asked, "loss") && measure === "profit")
        return !ranked("lowest", "fewest");
    if (
        ranked("lowest", "fewest") ||
        (says(asked, "slow") && measure === "count")
    )
        return true;
    if (ranked("highest")) return false;
    if (ranked("worst", "best"))
        return ranked("worst") !== Boolean(MEASURES[measure].isBetterLow);
    return ranked("newest");
}

const OPPOSITE_RANKS = [
    ["best", "worst"],
    ["most", "fewest"],
    ["highest", "lowest"],
];

const wantsBothEnds = asked =>
    says(asked, "and") &&
    asked.measures.length < 2 &&
    OPPOSITE_RANKS.some(pair => pair.every(rank => asked.ranks.includes(rank)));

/** Fills in what a question leaves unsaid, and gives the query that answers it. */
export function planQuery(question, today) {
    const asked = withRivals(withMargin(question));
    const groupBy = groupingOf(asked);
    const said = statusSaid(asked, groupBy);
    const measures = measuresOf(asked, said, groupBy);
    const form = formOf(asked, measures, groupBy);
    const filters = filtersOf(
        asked,
        { said: form === "ofRevenue" ? "sold" : said, measures, groupBy },
        today,
    );

    const query = {
        measures:
            form === "ofRevenue"
                ? measures.filter(key => MEASURES[key].isExpense)
                : measures,
        reported: reportedOf(asked, measures, filters),
        form,
        filters,
        groupBy,
        per: rateUnitOf(asked),
        sides: sidesOf(asked, filters),
        rank:
            asked.ranks.find(rank => rank === "newest" || rank === "oldest") ??
            asked.ranks[0],
        isLowestFirst: isLowestFirst(asked, measures),
        endsInStatus: asked.endsInStatus,
        wantsBothEnds: wantsBothEnds(asked),
        place: asked.place,
        hasPeriod: asked.periods.length > 0,
        listLength: asked.listLength,
        price: asked.price,
        wantedProfit: asked.wantedProfit,
    };
    return { ...query, kind: kindOf(asked, query) };
}
