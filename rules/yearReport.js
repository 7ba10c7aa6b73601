// The year's report, for the phone, the API, the PDF and its rows.
import {
    inCurrency,
    linesIn,
    salesByPlatform,
    salesTotals,
} from "./analytics.js";
import { netTotals } from "./analyticsReport.js";
import { addDays } from "./dates.js";
import { rateFor } from "./distances.js";
import { expensesIn } from "./expenses.js";
import { linesOfItem, returnsByItem } from "./ledger.js";
import { isWithin } from "./periods.js";
import { costOf, isHeldOn, isRemovedIn, staysInStock } from "./stock.js";
import { taxYearPeriod, taxYearText } from "./taxYear.js";
import { yearProblems } from "./yearProblems.js";

/** The records behind each of a period's figures, in the account's currency. */
export function recordsBehind(books, period) {
    const { items, returns, expenses, currency } = books;
    const returnsOf = returnsByItem(returns);
    const dayBefore = addDays(period.from, -1);
    const records = {
        lines: [],
        openingStock: [],
        purchases: [],
        removals: [],
        closingStock: [],
        expenses: inCurrency(expensesIn(period, expenses), currency),
    };

    // One pass, because a large inventory costs more to fetch from memory than to look at.
    for (const item of items) {
        if (item.currency !== currency) continue;
        const itemReturns = returnsOf(item);
        const stays = staysInStock(item, itemReturns);
        records.lines.push(...linesIn(linesOfItem(item, itemReturns), period));
        if (isHeldOn(dayBefore, stays)) records.openingStock.push(item);
        if (isWithin(stays[0].from, period)) records.purchases.push(item);
        if (isRemovedIn(period, item)) records.removals.push(item);
        if (isHeldOn(period.to, stays)) records.closingStock.push(item);
    }
    return records;
}

/** A period's figures. Fees are less those given back, and postage includes that of returns. */
export function periodReport(
    books,
    period,
    records = recordsBehind(books, period),
) {
    const sales = salesTotals(records.lines);
    const { expenses, removed, netProfit } = netTotals(
        { ...books, items: records.removals, expenses: records.expenses },
        period,
        sales.profit,
    );

    return {
        itemsSold: sales.itemsSold,
        returnCount: sales.returnCount,
        revenue: sales.revenue,
        refunds: sales.refunds,
        fees: sales.fees,
        postage: sales.shipping,
        openingStock: costOf(records.openingStock),
        purchases: costOf(records.purchases),
        removals: costOf(records.removals),
        closingStock: costOf(records.closingStock),
        costOfGoodsSold: sales.cost,
        unknownCostProceeds: sales.unknownCostProceeds,
        profit: sales.profit,
        expenses: expenses.total,
        netProfit,
        removalsByReason: removed,
        expensesByCategory: expenses.byCategory,
        distances: expenses.distances,
        platforms: salesByPlatform(records.lines, books.platforms)
            .map(
                ({
                    key,
                    name,
                    itemsSold,
                    revenue,
                    refunds,
                    fees,
                    shipping,
                }) => ({
                    id: key,
                    name,
                    itemsSold,
                    revenue,
                    refunds,
                    fees,
                    postage: shipping,
                }),
            )
            .sort((a, b) => b.revenue - a.revenue),
    };
}

/** The report of the tax year that starts in `year`, with what would make it wrong. */
export function yearReport(books, year) {
    const period = taxYearPeriod(year, books.taxYearStart);
    const records = recordsBehind(books, period);
    return {
        year,
        name: taxYearText(year, books.taxYearStart),
        ...period,
        currency: books.currency,
        ...periodReport(books, period, records),
        distanceRate: rateFor(year, books),
        problems: yearProblems(books, period, records),
    };
}

export const reportFileName = year => `tagworth-report-${year}.pdf`;

export const ledgerFileName = year =>
    year ? `tagworth-ledger-${year}.csv` : "tagworth-ledger.csv";
