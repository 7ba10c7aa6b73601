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

export function wantsList(asked, { bounds }) {
    if (asked.measures.includes("expenses")) return false;
    if (asked.ranks.length > 0 || asked.length || asksForDetails(asked))
        return true;
    if (
        namesItems(asked) &&
        asked.measures.length === 0 &&
        asked.cues.every(cue => ["howMuch", "one"].includes(cue))
    )
        return true;
    if (
        asked.measures.length > 0 ||
        isWhatIf(asked) ||
        says(
            asked,
            "howMuch",
            "average",
            "median",
            "overview",
            "statement",
            "breakdown",
        )
    )
        return false;
    if (bounds.length > 0) return true;
    if (says(asked, "make", "pay", "take", "loss")) return false;
    if (says(asked, "sale", "inventory")) return says(asked, "show");
    return (
        Boolean(asked.status) ||
        namesItems(asked) ||
        says(
            asked,
            "show",
            "item",
            "sell",
            "buy",
            "list",
            "have",
            "sit",
            "many",
            "when",
        )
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

/** Which kind of answer the question wants. */
export function kindOf(asked, { filters, groupBy, sides, per, form }) {
    if (asked.intent === "goal" && asked.measures.includes("roi"))
        return "roiTarget";
    if (asked.wantedProfit !== undefined) return "breakEven";
    if (asked.intent) return asked.intent;
    if (asked.price !== undefined) return "offer";
    if (
        says(asked, "need") &&
        !asked.status &&
        (says(asked, "howMuch", "comparative") ||
            asked.measures.includes("count") ||
            per)
    )
        return "goal";
    if (says(asked, "will", "if") && !isWhatIf(asked) && !says(asked, "should"))
        throw new CannotAnswer(TOPICS.forecast.reply);

    const comparesPeriods = sides.some(side => side.period);
    if ((groupBy || sides.length > 0) && per)
        throw new CannotAnswer(ONE_AT_A_TIME);
    if (groupBy && comparesPeriods && says(asked, "compare", "trend"))
        throw new CannotAnswer(
            `I can split by ${groupBy} or compare two periods, but not both at once.`,
        );
    if (setsBuyingAgainstSelling(asked)) {
        if (
            groupBy ||
            per ||
            form ||
            (asked.ranks.length > 0 && !says(asked, "comparative"))
        )
            throw new CannotAnswer(ONE_AT_A_TIME);
        return "inAndOut";
    }
    if (groupBy) return "groups";
    if (
        sides.length > 0 &&
        (says(asked, "compare", "comparative", "trend", "should", "worthIt") ||
            !wantsList(asked, filters))
    )
        return "comparison";
    if (per) return "rate";
    if (form === "share") return "share";
    if ((says(asked, "should") && !asked.status) || says(asked, "must"))
        throw new CannotAnswer(
            "I can't make that decision for you, but I can tell you how your own buying and selling has gone.",
        );
    return wantsList(asked, filters) ? "items" : "total";
}
