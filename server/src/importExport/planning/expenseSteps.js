import { randomUUID } from "node:crypto";
import { MAX_NOTE_LENGTH } from "@tagworth/rules/expenses";

/**
 * @typedef {object} ExpenseStep An expense to add, change or delete.
 * @property {import("../reading/entries.js").Entry} entry
 * @property {object} [before]
 * @property {object} [after]
 */

export const amountsOf = cents => ({
    amount: Math.abs(cents),
    isCredit: cents < 0,
});

/**
 * What no sale takes of an adjustment is an expense, until a later file brings its sale.
 * `leftovers` and `previousLeftovers` are what `settle` gives with and without this file.
 * @returns {ExpenseStep[]}
 */
export function expenseSteps(
    entries,
    leftovers,
    previousLeftovers,
    { expenses, currency },
) {
    const saved = new Map(expenses.map(expense => [expense.id, expense]));

    return entries
        .filter(entry => entry.adjustment?.date)
        .flatMap(entry => {
            const cents = leftovers.get(entry.key) ?? 0;
            const before = saved.get(entry.expenseId);
            if (!before)
                return cents === 0
                    ? []
                    : { entry, after: newExpense(entry, cents, currency) };

            if (before.deletedAt || cents === previousLeftovers.get(entry.key))
                return [];
            return {
                entry,
                before,
                after:
                    cents === 0
                        ? undefined
                        : { ...before, ...amountsOf(cents) },
            };
        });
}

function newExpense(
    { origin, order, adjustment: { date, category, note } },
    cents,
    currency,
) {
    const details = order ? `${origin} order ${order}` : origin;
    return {
        id: randomUUID(),
        currency,
        date,
        category,
        note: `${note} (${details})`.slice(0, MAX_NOTE_LENGTH).toWellFormed(),
        ...amountsOf(cents),
    };
}
