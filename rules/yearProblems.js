// What would make a year's report wrong.
import { linesIn } from "./analytics.js";
import { expenseCost, expensesIn } from "./expenses.js";
import { ledgerLines, returnsByItem } from "./ledger.js";
import { groupBy } from "./lists.js";
import { isWithin } from "./periods.js";
import { isAtOddsWithReturns } from "./returnRules.js";
import { costOf, purchasedIn, removedIn, stockOn } from "./stock.js";
import { countText } from "./text.js";

/**
 * @typedef {object} Problem
 * @property {string} code
 * @property {string} title
 * @property {string} effect What it does to the report.
 * @property {string} kind The kind of record to fix: items, expenses or hauls.
 * @property {string[]} ids
 */

const heldInYear = ({ openingStock, purchases }) => [
    ...openingStock,
    ...purchases,
];

// `find(books, period, records)` gives the records at fault. `records` are from `recordsBehind`.
const CHECKS = [
    {
        code: "sale_without_cost",
        kind: "items",
        title: count => `${countText(count, "sale")} without a cost`,
        effect: "Counted in sales, but left out of profit.",
        find: (books, period, { lines }) =>
            lines.filter(line => line.cost === null),
    },
    {
        code: "stock_without_cost",
        kind: "items",
        title: count => `${countText(count, "item")} of stock without a cost`,
        effect: "Counted as nothing in stock and purchases.",
        find: (books, period, { closingStock, removals }) =>
            [...closingStock, ...removals].filter(item => item.cost === null),
    },
    {
        code: "no_purchase_date",
        kind: "items",
        title: count => `${countText(count, "item")} without a purchase date`,
        effect: "Counted as bought when entered or sold, whichever came first.",
        // One entered after the year's end may well have been in stock during it.
        find: ({ items, currency }, { from }) =>
            items.filter(
                item =>
                    item.purchaseDate === null &&
                    item.cost > 0 &&
                    item.currency === currency &&
                    (item.soldDate ?? item.removedDate ?? from) >= from,
            ),
    },
    {
        code: "return_mismatch",
        kind: "items",
        title: count =>
            `${countText(count, "item")} with a return that doesn't fit the sale`,
        effect: "A date or an amount of one or the other is wrong.",
        find({ returns }, period, records) {
            const returnsOf = returnsByItem(returns);
            return heldInYear(records).filter(item =>
                isAtOddsWithReturns(item, returnsOf(item)),
            );
        },
    },
    {
        code: "haul_mismatch",
        kind: "hauls",
        title: count =>
            `${countText(count, "haul")} whose items don't add up to the total`,
        effect: "Purchases count the items' costs, not the total.",
        find({ hauls, items }, period) {
            const itemsOf = groupBy(items, item => item.haulId);
            return hauls.filter(
                haul =>
                    isWithin(haul.date, period) &&
                    itemsOf.has(haul.id) &&
                    costOf(itemsOf.get(haul.id)) !== haul.total,
            );
        },
    },
    {
        code: "trip_without_rate",
        kind: "expenses",
        title: count => `${countText(count, "trip")} with no mileage rate`,
        effect: "The distance is shown, but nothing is taken off for it.",
        find: (books, period, { expenses }) =>
            expenses.filter(expense => expenseCost(expense, books) === null),
    },
    {
        code: "item_in_other_currency",
        kind: "items",
        title: count => `${countText(count, "item")} in another currency`,
        effect: "Left out. Switch currency in Settings for their own report.",
        find({ items, returns, currency }, period) {
            const foreign = {
                items: items.filter(item => item.currency !== currency),
                returns,
            };
            return [
                ...purchasedIn(period, foreign),
                ...linesIn(ledgerLines(foreign), period),
                ...removedIn(period, foreign.items),
                ...stockOn(period.to, foreign),
            ];
        },
    },
    {
        code: "expense_in_other_currency",
        kind: "expenses",
        title: count => `${countText(count, "expense")} in another currency`,
        effect: "Left out. Switch currency in Settings for their own report.",
        find: ({ expenses, currency }, period) =>
            expensesIn(period, expenses).filter(
                expense => expense.currency !== currency,
            ),
    },
];

/** @returns {Problem[]} */
export function yearProblems(books, period, records) {
    return CHECKS.flatMap(({ code, kind, title, effect, find }) => {
        const ids = [
            ...new Set(find(books, period, records).map(({ id }) => id)),
        ];
        return ids.length === 0
            ? []
            : { code, title: title(ids.length), effect, kind, ids };
    });
}
