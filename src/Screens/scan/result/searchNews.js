import { countText } from "@tagworth/rules/text";

const missingFrom = (sales, others) =>
    sales.filter(sale => !others.some(({ id }) => id === sale.id));

/** What a search changed that the new result does not show by itself, or null. */
export function searchNews(before, after, { forgetsTitle }) {
    const { comps: earlier = after.comps } = before;
    const setAside = missingFrom(earlier, after.comps).filter(
        sale => sale.origin === "added",
    );
    if (setAside.length > 0)
        return `This search doesn't count the ${countText(setAside.length, "sale")} that you added earlier.`;
    if (forgetsTitle) return "Your title for this barcode is forgotten.";

    const isRepeat = ["title", "titleSource", "condition"].every(
        field => before[field] === after[field],
    );
    if (!isRepeat) return null;
    const newCount = missingFrom(after.comps, earlier).length;
    return newCount > 0
        ? `Found ${countText(newCount, "more sale")}.`
        : "No more sales since your last search.";
}
