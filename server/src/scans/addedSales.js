import { MAX_ADDED_SALES } from "@tagworth/rules/scans";
import { Refusal } from "../core/refusal.js";

/** The scan's comps with a sale that the user saw elsewhere. A repeat adds nothing. */
export function withAddedSale({ status, title, isGuess, comps }, sale, today) {
    if (comps.some(comp => comp.id === sale.id)) return comps;

    if (status !== "done") {
        throw new Refusal(
            409,
            "no_result",
            "This scan has no result to add a sale to.",
        );
    }
    if (isGuess) {
        throw new Refusal(
            409,
            "unconfirmed",
            "Confirm this item's title before adding a sale.",
        );
    }
    if (sale.soldDate > today) {
        throw new Refusal(400, "invalid", "The sale can't be in the future", {
            field: "soldDate",
        });
    }
    if (
        comps.filter(comp => comp.origin === "added").length >= MAX_ADDED_SALES
    ) {
        throw new Refusal(
            409,
            "too_many_sales",
            `You can add up to ${MAX_ADDED_SALES} sales to a scan.`,
        );
    }

    const added = {
        ...sale,
        title: sale.title || title,
        url: null,
        condition: null,
        origin: "added",
        leftOut: false,
    };
    return [added, ...comps];
}
