// Sellers often book a month's labels or fees as one expense.
import { addMonths, monthOf, monthText } from "@tagworth/rules/dates";
import { isSold } from "@tagworth/rules/itemStatus";
import { groupBy } from "@tagworth/rules/lists";
import { countText } from "@tagworth/rules/text";
import { costOf, totalOf } from "../amounts.js";
import { kindOf } from "../layouts/movements.js";
import { keysOf } from "../matching/entryKeys.js";

const CATEGORIES = { fees: "fees", shipping: "postage" };

/**
 * @typedef {object} Charge
 * @property {object} entry What it came in. A typed expense has only its id here, as the `key`.
 * @property {string} month
 * @property {string} category
 * @property {number} cents
 *
 * @typedef {object} MonthlyTotal
 * @property {Charge[]} parts
 * @property {number} cents
 * @property {string} countedAs The parts in words.
 */

/** @returns {Charge[]} Those of an entry, but for any of a sale's fields that are `leftOut`. */
export function chargesIn(entry, leftOut = []) {
    const { adjustment, countedBy } = entry;
    if (adjustment) {
        return adjustment.date && !adjustment.refund && !countedBy
            ? [chargeOf(entry, adjustment, costOf(adjustment))]
            : [];
    }
    const fields = entry.statedFields ?? entry.fields;
    if (!isSold(fields)) return [];
    return Object.entries(CATEGORIES)
        .filter(([field]) => fields[field] && !leftOut.includes(field))
        .map(([field, category]) =>
            chargeOf(entry, { date: fields.soldDate, category }, fields[field]),
        );
}

const chargeOf = (entry, expense, cents) => ({
    entry,
    month: monthOf(expense.date),
    category: kindOf(expense),
    cents,
});

/** @returns {MonthlyTotal[]} For each source and category: the sales' charges, the others, and both. */
export function monthlyTotals(charges) {
    const months = groupBy(
        charges,
        ({ entry, month, category }) => `${entry.origin} ${month} ${category}`,
    );
    return [...months.values()]
        .flatMap(all => {
            const halves = groupBy(all, ({ entry }) => Boolean(entry.fields));
            return halves.size > 1 ? [all, ...halves.values()] : [all];
        })
        .filter(parts => parts.length > 1 || parts[0].entry.fields)
        .map(parts => ({
            parts,
            cents: totalOf(parts, "cents"),
            countedAs: `${countText(parts.length, "charge")} in ${monthText(parts[0].month)}`,
        }));
}

/** Whether an expense of the total's amount is of its kind, and from its month or the next. */
export function couldBeTotal(expense, { parts: [{ month, category }] }) {
    return (
        category !== "other" &&
        kindOf(expense) === category &&
        [expense.date, addMonths(expense.date, -1)].map(monthOf).includes(month)
    );
}

/** The Repeats (see repeats.js) among `some` of the file's `entries`: each sums up charges that the account has. */
export function totalsOfKnownCharges(
    some,
    entries,
    { monthsCharges, currency },
) {
    const fileKeys = keysOf(entries);
    const imported = monthsCharges.entries.filter(
        ({ key }) => !fileKeys.has(key),
    );
    const typed = monthsCharges.typed
        .filter(expense => expense.currency === currency && !expense.isCredit)
        .map(expense => chargeOf({ key: expense.id }, expense, expense.amount));
    const totals = groupBy(
        monthlyTotals([
            ...typed,
            ...imported.flatMap(entry => chargesIn(entry)),
        ]),
        total => total.cents,
    );
    const taken = new Set(
        entries.flatMap(entry =>
            Object.keys(entry.countedBy ?? {}).map(
                key => `${key} ${kindOf(entry.adjustment)}`,
            ),
        ),
    );
    const nameOf = ({ entry, category }) => `${entry.key} ${category}`;

    return some.flatMap(entry => {
        const total = totals
            .get(costOf(entry.adjustment))
            ?.find(
                each =>
                    couldBeTotal(entry.adjustment, each) &&
                    !each.parts.some(part => taken.has(nameOf(part))),
            );
        if (!total) return [];

        const { parts, countedAs } = total;
        parts.forEach(part => taken.add(nameOf(part)));
        const countedBy = Object.fromEntries(
            parts.map(part => [part.entry.key, part.cents]),
        );
        return { entry, countedBy, countedAs };
    });
}
