import { compWindow } from "@tagworth/rules/compFigures";
import { countText } from "@tagworth/rules/text";

const WEEKS_A_MONTH = 52 / 12;

/** "36 sales in 90 days", or "At least 1,240 similar sales in 90 days" if the count stopped early. */
export function saleCountText({ match, saleCount, isSaleCountPartial }, deep) {
    const sales = countText(
        saleCount,
        match === "similar" ? "similar sale" : "sale",
    );
    return `${isSaleCountPartial ? "At least " : ""}${sales} in ${compWindow(deep).days} days`;
}

/** "About 3 a week", "About 2 a month", or null where sales are too rare to have a pace. */
export function paceText({ salesPerWeek, isSaleCountPartial }) {
    const perMonth = salesPerWeek * WEEKS_A_MONTH;
    if (perMonth < 1) return null;

    const [pace, period] =
        salesPerWeek >= 1 ? [salesPerWeek, "week"] : [perMonth, "month"];
    return isSaleCountPartial
        ? `At least ${Math.floor(pace)} a ${period}`
        : `About ${Math.round(pace)} a ${period}`;
}
