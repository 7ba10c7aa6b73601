import { TOPICS } from "../vocabulary/topics.js";
import {
    CannotAnswer,
    namesBuyingAndSelling,
    namesItems,
    says,
} from "./asked.js";
import { asksForDetails } from "./grouping.js";
import { isWhatIf } from "./status.js";

const ONE_AT_A_TIME = "That's two questions in one. Ask them one at a time.";
const NO_DECISIONS =
    "I can't make that decision for you, but I can tell you how your own buying and selling has gone.";

const ASKS_FOR_A_FIGURE = [
    "howMuch",
    "average",
    "median",
    "overview",
    "statement",
    "breakdown",
];
const ASKS_FOR_ITEMS = [
    "show",
    "item",
    "sell",
    "buy",
    "list",
    "have",
    "sit",
    "many",
    "when",
];

/** "How much was the lamp?" could mean its cost or its price, so it gets both. */
function asksVaguePrice(asked) {
    return (
        namesItems(asked) &&
        asked.cues.every(cue => ["howMuch", "one"].includes(cue))
    );
}

/** True when the items themselves are wanted, rather than a figure about them. */
export function wantsList(asked, { bounds }) {
    if (asked.measures.includes("expenses")) return false;
    if (asked.ranks.length > 0 || asked.listLength) return true;
    if (asked.measures.length > 0 || isWhatIf(asked)) return false;
    if (asksForDetails(asked) || asksVaguePrice(asked)) return true;
    if (says(asked, ...ASKS_FOR_A_FIGURE)) return false;
    if (bounds.length > 0) return true;
    if (says(asked, "make", "pay", "take", "loss")) return false;
    if (says(asked, "sale", "inventory")) return says(asked, "show");
    return (
        Boolean(asked.status) ||
        namesItems(asked) ||
        says(asked, ...ASKS_FOR_ITEMS)
    );
}

/** "What did I spend vs make?" and "how many did I buy and sell?" */
function setsBuyingAgainstSelling(asked) {
    const joinsTwoFilters =
        asked.names.length > 1 ||
        asked.periods.length > 1 ||
        asked.bounds.length > 0;
    return (
        namesBuyingAndSelling(asked) &&
        says(asked, "compare", "and") &&
        !says(asked, "continues") &&
        !joinsTwoFilters &&
        !namesItems(asked)
    );
}

/** The kinds that have an answer of their own, such as a goal or a price. */
function specialKindOf(asked) {
    const { intent, measures, price, wantedProfit } = asked;
    if (intent === "goal" && measures.includes("roi")) return "roiTarget";
    if (wantedProfit !== undefined) return "breakEven";
    if (intent) return intent;
    if (price !== undefined) return "offer";

    // "How many more do I need?"
    const asksAmount =
        says(asked, "howMuch", "comparative") ||
        measures.includes("count") ||
        asked.per;
    return says(asked, "need") && asksAmount && !asked.status ? "goal" : null;
}

/** Refuses parts that no one answer could honour together. */
function checkCombination(asked, { groupBy, sides, per, form }) {
    if (
        says(asked, "will", "if") &&
        !isWhatIf(asked) &&
        !says(asked, "should")
    ) {
        throw new CannotAnswer(TOPICS.forecast.reply);
    }
    const comparesPeriods =
        sides.some(side => side.period) && says(asked, "compare", "trend");
    if (groupBy && comparesPeriods) {
        throw new CannotAnswer(
            `I can split by ${groupBy} or compare two periods, but not both at once.`,
        );
    }

    const isRanked = asked.ranks.length > 0 && !says(asked, "comparative");
    const splitsRate = per && (groupBy || sides.length > 0);
    const refinesBoth =
        setsBuyingAgainstSelling(asked) && (groupBy || per || form || isRanked);
    if (splitsRate || refinesBoth) throw new CannotAnswer(ONE_AT_A_TIME);
}

/** Which kind of answer the question wants. */
export function kindOf(asked, query) {
    const specialKind = specialKindOf(asked);
    if (specialKind) return specialKind;
    checkCombination(asked, query);

    const isList = wantsList(asked, query.filters);
    const weighsSides = says(
        asked,
        "compare",
        "comparative",
        "trend",
        "should",
        "worthIt",
    );
    if (setsBuyingAgainstSelling(asked)) return "inAndOut";
    if (query.groupBy) return "groups";
    if (query.sides.length > 0 && (weighsSides || !isList)) return "comparison";
    if (query.per) return "rate";
    if (query.form === "share") return "share";

    const asksWhatToDo =
        (says(asked, "should") && !asked.status) || says(asked, "must");
    if (asksWhatToDo) throw new CannotAnswer(NO_DECISIONS);
    return isList ? "items" : "total";
}
