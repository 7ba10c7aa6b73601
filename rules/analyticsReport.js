// What the screens show. Here `items` are all of the account's, in any currency.
import {
    inCurrency,
    salesByField,
    salesByMonth,
    salesByPlatform,
    salesTotals,
    sellingSpeed,
    soldIn,
} from "./analytics.js";
import { monthText } from "./dates.js";
import { goalProgress } from "./goals.js";
import { isWithin, periodToCompare } from "./periods.js";
import { isInStock, portfolioLine, portfolioOf } from "./portfolio.js";

/** The `salesTotals` of a period, with how many of its sales were in other currencies. */
export function periodTotals({ items, currency, period }) {
    const everySale = soldIn(items, period);
    const sales = inCurrency(everySale, currency);
    return {
        ...salesTotals(sales),
        otherCurrencyCount: everySale.length - sales.length,
    };
}

/** The portfolio now, with how many items in stock are in other currencies. */
function stockTotals({ items, currency }) {
    const everyItem = items.filter(isInStock);
    const stock = inCurrency(everyItem, currency);
    return {
        ...portfolioOf(stock),
        otherCurrencyCount: everyItem.length - stock.length,
    };
}

/** `{month, ...goalProgress}` for each month of the period that has begun and has a target. */
export function goalResults({ items, goals, currency, period, today }) {
    const months = salesByMonth(inCurrency(soldIn(items, period), currency));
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

/** The date of the first purchase or sale, before which there is nothing to show. */
export function firstBusinessDay(items, today) {
    return items.reduce((first, item) => {
        const date = item.purchaseDate ?? item.soldDate ?? today;
        return date < first ? date : first;
    }, today);
}

function monthsNewestFirst(sales) {
    return [...salesByMonth(sales)]
        .map(([key, group]) => ({
            key,
            name: monthText(key),
            ...salesTotals(group),
        }))
        .sort((a, b) => (a.key < b.key ? 1 : -1));
}

/** Every figure of the Analytics screen for one period. */
export function analyticsReport({
    items,
    platforms,
    goals,
    snapshots,
    currency,
    period,
    today,
}) {
    const counted = inCurrency(items, currency);
    const sales = soldIn(counted, period);
    const before =
        period.kind === "all" ? null : periodToCompare(period, today);

    return {
        totals: periodTotals({ items, currency, period }),
        totalsBefore:
            before && periodTotals({ items, currency, period: before }),
        speed: sellingSpeed(sales),
        platforms: salesByPlatform(sales, platforms),
        categories: salesByField(sales, "category"),
        sources: salesByField(sales, "source"),
        months: monthsNewestFirst(sales),
        goals: goalResults({ items, goals, currency, period, today }),
        stock: stockTotals({ items, currency }),
        line: portfolioLine(counted, snapshots, today).filter(point =>
            isWithin(point.date, period),
        ),
    };
}
