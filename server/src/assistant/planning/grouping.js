import { isCalendarUnit } from "../calendar.js";
import { CannotAnswer, namesA, namesItems, says, wanted } from "./asked.js";

/** "Average monthly profit" is one figure, and "average profit by month" is one a month. */
export function rateUnitOf(asked) {
    // "The most in a month" ranks the months.
    if (asked.per)
        return asked.ranks.length > 0 && asked.groupings.includes(asked.per)
            ? undefined
            : asked.per;
    const isRate =
        says(asked, "average") &&
        !says(asked, "breakdown") &&
        asked.ranks.length === 0;
    return isRate ? asked.groupings.find(isCalendarUnit) : undefined;
}

/** "Where did I buy the lamp?" wants the item's own details. */
export function asksForDetails(asked) {
    const asksWhereOrWhen =
        says(asked, "where", "when") ||
        (says(asked, "what") && asked.groupings.length > 0);
    return (
        namesItems(asked) &&
        asksWhereOrWhen &&
        asked.ranks.length + asked.measures.length === 0 &&
        !says(asked, "should", "habit")
    );
}

function namedGroupings(asked) {
    // "The Shoes category" and "which platform, eBay or Depop" only say what the names are.
    const describesNames = field => {
        const count = wanted(asked.names).filter(
            name => name.field === field,
        ).length;
        return count > 1 || (count === 1 && asked.ranks.length === 0);
    };
    const describesPeriods = unit =>
        asked.periods.length > 0 &&
        asked.periods.every(
            ({ kind, isExcluded }) => kind === unit && !isExcluded,
        );
    return asked.groupings.filter(
        field =>
            !describesNames(field) &&
            !describesPeriods(field) &&
            field !== rateUnitOf(asked),
    );
}

function impliedGrouping(asked) {
    const isRanked = asked.ranks.some(
        rank => !["newest", "oldest"].includes(rank),
    );
    const unlessChosen = field =>
        wanted(asked.names).filter(name => name.field === field).length > 1
            ? undefined
            : field;

    const statusesNamed = [
        asked.status,
        says(asked, "sell"),
        says(asked, "list") && asked.status !== "listed",
    ].filter(Boolean);
    if (
        statusesNamed.length > 1 &&
        says(asked, "compare") &&
        asked.names.length < 2
    )
        return "status";

    if (says(asked, "where"))
        return unlessChosen(
            says(asked, "buy", "pay") &&
                !says(asked, "sale") &&
                !asked.measures.includes("fees")
                ? "source"
                : "platform",
        );
    if (says(asked, "when") && isRanked && !says(asked, "flip", "sale"))
        return "month";
    if (says(asked, "breakdown") && says(asked, "inventory")) return "status";
    if (
        says(asked, "breakdown") &&
        asked.measures.some(key => key !== "expenses")
    )
        return "platform";

    const isAboutKinds =
        says(asked, "habit") ||
        asked.measures.includes("count") ||
        asked.measures.includes("sellThrough");
    const asksWhatToStock =
        says(asked, "should") && says(asked, "what") && !asked.status;
    const hasSides = wanted(asked.names).length > 1 || says(asked, "compare");
    const isOpen =
        !hasSides &&
        !namesA(asked, "category") &&
        !namesItems(asked) &&
        (says(asked, "what") || !says(asked, "comparative"));
    return isOpen && ((isRanked && isAboutKinds) || asksWhatToStock)
        ? "category"
        : undefined;
}

export function groupingOf(asked) {
    if (asksForDetails(asked)) return undefined;
    const [first, second] = namedGroupings(asked);
    if (second)
        throw new CannotAnswer(
            `I can split by one thing at a time. Ask by ${first}, or by ${second}.`,
        );
    if (first === "day" && says(asked, "habit")) return "weekday";
    return first ?? impliedGrouping(asked);
}
