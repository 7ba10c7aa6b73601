// What Home, Analytics and Goals show.
import {
    inCurrency,
    linesIn,
    salesByField,
    salesByMonth,
    salesByPlatform,
    salesTotals,
    sellingSpeed,
} from "./analytics.js";
import { addMonths, monthOf } from "./dates.js";
import { expensesIn, expenseTotals } from "./expenses.js";
import { goalProgress } from "./goals.js";
import { isReturn, ledgerLines, returnsByItem } from "./ledger.js";
import { isWithin, periodToCompare } from "./periods.js";
import { portfolioOf } from "./portfolio.js";
import { acquiredOn, costByReason, isInStock, removedIn } from "./stock.js";

/**
 * All of an account's records, in any currency, with the settings that its figures depend on.
 *
 * @typedef {object} Books
 * @property {object[]} items
 * @property {object[]} returns
 * @property {object[]} hauls
 * @property {object[]} expenses
 * @property {object[]} distanceRates
 * @property {object[]} recordedValues
 * @property {object[]} platforms
 * @property {object[]} goals
 * @property {string} currency
 * @property {string} taxYearStart
 */

const CHART_MONTHS = 12;

function totalsIn(currency, lines) {
    return {
        ...salesTotals(inCurrency(lines, currency)),
        otherCurrencyCount: lines.filter(
            line => line.currency !== currency && !isReturn(line),
        ).length,
    };
}

/** The `salesTotals` of a period, with how many of its sales were in other currencies. */
export function periodTotals(books, period) {
    return totalsIn(books.currency, linesIn(ledgerLines(books), period));
}

/** A period's expenses and removed stock, and what they leave of its profit. */
export function netTotals(books, period, profit) {
    const { currency } = books;
    const expenses = expenseTotals(
        inCurrency(expensesIn(period, books.expenses), currency),
        books,
    );
    const removed = costByReason(
        inCurrency(removedIn(period, books.items), currency),
    );
    return {
        expenses,
        removed,
        netProfit: profit - expenses.total - removed.lost,
    };
}

/** The portfolio now, with how many items in stock are in other currencies. */
export function stockTotals({ items, currency }) {
    const everyItem = items.filter(isInStock);
    const stock = inCurrency(everyItem, currency);
    return {
        ...portfolioOf(stock),
        otherCurrencyCount: everyItem.length - stock.length,
    };
}

/** `{month, ...goalProgress}` for each month of the period that has begun and has a target. */
export function goalResults(books, period, today) {
    const months = salesByMonth(inCurrency(ledgerLines(books), books.currency));
    return goalResultsOf(months, books, period, today);
}

function goalResultsOf(months, { goals, currency }, period, today) {
    return goals
        .filter(
            ({ month }) =>
                isWithin(`${month}-01`, period) && `${month}-01` <= today,
        )
        .map(goal => ({
            month: goal.month,
            ...goalProgress(goal, salesTotals(months.get(goal.month) ?? []), {
                currency,
                today,
            }),
        }))
        .filter(result => result.profit || result.itemsSold);
}

/** The date of the first purchase, sale or expense, before which there is nothing to show. */
export function firstBusinessDay({ items, returns, expenses }, today) {
    const returnsOf = returnsByItem(returns);
    return [
        ...items.map(item => acquiredOn(item, returnsOf(item))),
        ...expenses.map(expense => expense.date),
    ].reduce((first, date) => (date < first ? date : first), today);
}

/** `{month, ...salesTotals}` for the twelve months that end with the period, or with today. */
function chartMonths(months, period, today) {
    const lastDay = period.to !== null && period.to < today ? period.to : today;
    return Array.from({ length: CHART_MONTHS }, (_, place) => {
        const month = monthOf(addMonths(lastDay, place + 1 - CHART_MONTHS));
        return { month, ...salesTotals(months.get(month) ?? []) };
    });
}

/** The sales figures of the Analytics screen for one period. */
export function analyticsReport(books, period, today) {
    const { currency } = books;
    const everyLine = ledgerLines(books);
    const inPeriod = linesIn(everyLine, period);
    const lines = inCurrency(inPeriod, currency);
    const totals = totalsIn(currency, inPeriod);
    const months = salesByMonth(inCurrency(everyLine, currency));
    const before =
        period.kind === "all" ? null : periodToCompare(period, today);

    return {
        totals,
        totalsBefore: before && totalsIn(currency, linesIn(everyLine, before)),
        net: netTotals(books, period, totals.profit),
        speed: sellingSpeed(lines),
        platforms: salesByPlatform(lines, books.platforms),
        categories: salesByField(lines, "category"),
        sources: salesByField(lines, "source"),
        months: chartMonths(months, period, today),
        goals: goalResultsOf(months, books, period, today),
    };
}
