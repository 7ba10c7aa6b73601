import { binText } from "@tagworth/rules/bins";
import { EXPENSE_CATEGORIES } from "@tagworth/rules/expenses";
import { platformIdsOf } from "@tagworth/rules/itemFilters";
import { weekdayOf, WEEKDAYS } from "../calendar.js";

export function platformNamesOf(item, { summary }) {
    const ids = platformIdsOf(item);
    const own = summary.platforms.filter(({ id }) => ids.includes(id));
    return own.map(({ name }) => name);
}

const dayName = date => `${WEEKDAYS[weekdayOf(date)]}s`;

/**
 * What rows can be grouped by ("platform") or picked by name ("platformName"). `of(row, selection)` gives
 * a row's names, and an answer says them `after` a preposition.
 */
export const FIELDS = {
    product: { after: "of", of: item => [item.title] },
    brand: {
        after: "of",
        of: (item, { summary }) => [summary.brandOf(item.title)],
    },
    category: { after: "in", of: item => [item.category] },
    source: { after: "from", of: item => [item.source] },
    platform: { after: "on", of: platformNamesOf },
    bin: { after: "in", of: item => [item.bin && binText(item.bin)] },
    expense: { after: "for", of: row => [EXPENSE_CATEGORIES[row.category]] },
    weekday: {
        after: "on",
        of: (row, { kind }) => [dayName(kind.dateOf(row))],
    },
};
