import { MEASURES } from "../answers/measures.js";
import { namesItems, says } from "./asked.js";

export const IN_STOCK = ["stock", "listed", "sourced", "unsold"];

/** "What would I make if it all sold?" */
export const isWhatIf = asked =>
    asked.price === undefined &&
    !asked.intent &&
    (says(asked, "if")
        ? says(asked, "sell")
        : says(asked, "will") &&
          (says(asked, "list", "inventory") ||
              (namesItems(asked) && !says(asked, "when", "sell")) ||
              IN_STOCK.includes(asked.status) ||
              IN_STOCK.includes(asked.earlierStatus)));

/** The items that the wording is about: a status, "stock" for all but sold, "any", or undefined. */
export function statusSaid(asked, groupBy) {
    if (groupBy === "status")
        return !says(asked, "sell") &&
            (asked.status || says(asked, "inventory"))
            ? "stock"
            : "any";
    if (isWhatIf(asked)) return "listed";
    if (asked.status) return asked.status;
    if (says(asked, "sell", "sale")) return "sold";
    if (says(asked, "list") && !says(asked, "should")) {
        const isPastEvent = asked.periods.some(
            period => period.on === "listedDate" && period.kind !== "all",
        );
        return isPastEvent && !says(asked, "have") ? "any" : "listed";
    }
    if (says(asked, "stale", "sit")) return "stock";
    const isAboutPurchases =
        says(asked, "pay") || (says(asked, "buy") && !says(asked, "where"));
    if (says(asked, "inventory") && !isAboutPurchases) return "stock";

    const isAboutSales =
        says(asked, "make", "loss", "flip") ||
        asked.measures.some(key => MEASURES[key]?.about === "sold");
    if (isAboutSales) return "sold";
    if (says(asked, "have")) return "stock";

    const isAboutAge =
        asked.ranks.includes("oldest") ||
        asked.bounds.some(({ measure }) => measure === "age");
    return (
        asked.earlierStatus ??
        (isAboutAge && !says(asked, "buy") ? "stock" : undefined)
    );
}
