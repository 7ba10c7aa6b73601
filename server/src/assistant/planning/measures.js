import { MEASURES } from "../answers/measures.js";
import { isCalendarUnit } from "../calendar.js";
import { CannotAnswer, namesA, namesItems, says } from "./asked.js";
import { IN_STOCK, isWhatIf } from "./status.js";

const OVERVIEW = ["profit", "revenue", "roi"];
const STATEMENT = ["revenue", "cogs", "fees", "shipping", "profit"];
const EXPENSES = ["expenses", "cogs", "fees", "shipping"];
const MERITS = ["averageProfit", "profit", "roi"];

/** What a word means for each kind of item: the "price" of something sold is its sold price. */
const MEANINGS = {
    sold: { age: "daysToSell", price: "soldPrice", value: "revenue" },
    listed: {
        age: "daysListed",
        daysToSell: "daysListed",
        price: "listPrice",
        profit: "potential",
        revenue: "value",
        soldPrice: "listPrice",
    },
    stock: {
        age: "daysHeld",
        daysToSell: "daysHeld",
        price: "value",
        profit: "potential",
        revenue: "value",
        soldPrice: "listPrice",
        cogs: "cost",
    },
    any: { age: "daysHeld", price: "soldPrice" },
};

export function measureFor(word, status = "any") {
    return (MEANINGS[status] ?? MEANINGS.stock)[word] ?? word;
}

/** "What did eBay cost me?" is about fees, not about the items sold there. */
function isPaidToPlatform(asked, groupBy) {
    const isAboutPlatform = groupBy === "platform" || namesA(asked, "platform");
    const isAboutItems =
        asked.status ||
        namesItems(asked) ||
        says(asked, "item", "inventory", "buy", "list", "many");
    return (
        isAboutPlatform &&
        (says(asked, "take") || (says(asked, "pay") && !isAboutItems))
    );
}

/** The measures that a question implies without naming one. */
function implied(asked, status, groupBy) {
    const [rank] = asked.ranks;
    const isByNumber =
        ["most", "fewest"].includes(rank) && !says(asked, "howMuch");
    const isByMerit = ["best", "worst"].includes(rank) || says(asked, "should");

    if (says(asked, "statement") || (says(asked, "breakdown") && !groupBy))
        return STATEMENT;
    if (groupBy === "status") return ["count"];
    if (
        says(asked, "share") &&
        (says(asked, "loss") || asked.bounds.length > 0)
    )
        return ["count"];
    if (says(asked, "make", "loss")) return ["profit"];
    if (isPaidToPlatform(asked, groupBy)) return ["fees"];
    if (says(asked, "pay")) return ["cost"];
    if (says(asked, "price")) return [says(asked, "buy") ? "cost" : "price"];
    if (IN_STOCK.includes(status)) {
        if (isByNumber || says(asked, "share")) return ["count"];
        if (rank === "oldest" || rank === "newest") return ["age"];
        return says(asked, "stale", "sit") ? ["cost"] : ["value"];
    }
    if (says(asked, "worthIt") || (says(asked, "should") && !groupBy))
        return MERITS;
    if (says(asked, "overview") && says(asked, "sell") && !rank)
        return OVERVIEW;
    if (isByMerit) return ["profit"];
    if (says(asked, "sell", "sale")) {
        if (says(asked, "share")) return ["count", "revenue"];
        if (isByNumber) return ["count"];
        return rank && !groupBy && !says(asked, "compare", "comparative")
            ? ["soldPrice"]
            : ["revenue"];
    }
    if (says(asked, "buy")) return isByNumber ? ["count"] : ["cost"];
    if (says(asked, "list") || (isByNumber && says(asked, "item", "flip")))
        return ["count"];
    return rank || groupBy || says(asked, "average", "share") || asked.per
        ? ["profit"]
        : OVERVIEW;
}

/** Where two measures are named and one only describes the other. */
function withoutRedundant(asked) {
    const has = key => asked.measures.includes(key);
    const isRedundant = {
        cost: (has("fees") || has("shipping")) && !says(asked, "and"),
        value:
            (has("cost") && !says(asked, "and", "compare")) ||
            has("listPrice") ||
            has("revenue"),
        age: has("daysToSell") || has("daysHeld") || has("daysToList"),
        profit: has("potential"),
        // "Best selling, by revenue".
        count:
            asked.ranks.length > 0 &&
            asked.measures.length > 1 &&
            !says(asked, "and"),
    };
    return asked.measures.filter(key => !isRedundant[key]);
}

/** The keys of the measures to answer with, the main one first. */
export function measuresOf(asked, status, groupBy) {
    if (isWhatIf(asked)) return ["potential"];

    // A slow month is one with few sales.
    if (
        says(asked, "slow") &&
        (isCalendarUnit(groupBy) || groupBy === "weekday")
    )
        return ["count"];

    if (asked.measures.includes("expenses") && asked.measures.length === 1)
        return EXPENSES;

    const named = withoutRedundant(asked);
    const words =
        named.length > 0 && !says(asked, "statement")
            ? named
            : implied(asked, status, groupBy);
    const keys = [...new Set(words.map(word => measureFor(word, status)))];

    const ofSales = keys.find(key => MEASURES[key].about === "sold");
    if (ofSales && IN_STOCK.includes(status)) {
        throw new CannotAnswer(
            `${MEASURES[ofSales].label} is only known for sold items. For stock, ask what you would make if it sold.`,
        );
    }
    return keys;
}
