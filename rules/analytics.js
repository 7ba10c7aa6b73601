// The one definition of each sales figure, for Home, Analytics, Goals and the assistant.
import { percentile } from "./compFigures.js";
import { daysBetween, monthOf } from "./dates.js";
import { itemProfit, itemRevenue } from "./itemFigures.js";
import { groupBy, sumOf } from "./lists.js";
import { roiOf } from "./money.js";
import { isWithin } from "./periods.js";
import { NO_PLATFORM } from "./platforms.js";
import { foldText } from "./text.js";

/** Amounts in different currencies never add up, so every total starts from this. */
export function inCurrency(items, currency) {
    return items.filter(item => item.currency === currency);
}

export function soldIn(items, period) {
    return items.filter(
        item => item.status === "sold" && isWithin(item.soldDate, period),
    );
}

// One pass, because a phone runs this over every sale for each breakdown.
function addUp(sales) {
    const sums = {
        soldPrice: 0,
        revenue: 0,
        cost: 0,
        fees: 0,
        shipping: 0,
        profit: 0,
    };
    for (const sale of sales) {
        sums.soldPrice += sale.soldPrice;
        sums.revenue += itemRevenue(sale);
        sums.cost += sale.cost ?? 0;
        sums.fees += sale.fees;
        sums.shipping += sale.shipping;
        sums.profit += itemProfit(sale) ?? 0;
    }
    return sums;
}

/** Rounds down, so that the smallest loss stays a loss. */
const averageOf = (total, count) =>
    count > 0 ? Math.floor(total / count) : null;

/**
 * What some sales add up to. A sale whose cost is unknown counts in items sold, revenue, fees and
 * shipping, and in nothing that needs a cost.
 */
export function salesTotals(sales) {
    const { soldPrice, revenue, cost, fees, shipping, profit } = addUp(sales);
    const uncosted = sales.filter(sale => sale.cost === null);
    const costedRevenue = revenue - sumOf(uncosted, itemRevenue);

    return {
        revenue,
        cost,
        fees,
        shipping,
        profit,
        itemsSold: sales.length,
        unknownCostCount: uncosted.length,
        roiPct: roiOf(profit, cost),
        marginPct: costedRevenue > 0 ? (profit * 100) / costedRevenue : null,
        averageProfit: averageOf(profit, sales.length - uncosted.length),
        averageSoldPrice: averageOf(soldPrice, sales.length),
    };
}

/** True when there are sales and none has a cost, so that a profit of 0 would say too much. */
export function isProfitUnknown({ itemsSold, unknownCostCount }) {
    return itemsSold > 0 && unknownCostCount === itemsSold;
}

/** Days from listing to sale. Null unless the item was listed and then sold. */
function daysToSell({ listedDate, soldDate }) {
    if (listedDate === null || soldDate === null || soldDate < listedDate)
        return null;
    return daysBetween(listedDate, soldDate);
}

export function sellingSpeed(sales) {
    const days = sales.map(daysToSell).filter(count => count !== null);
    return {
        medianDays: percentile(days, 0.5),
        undatedCount: sales.length - days.length,
    };
}

const groupOf = (key, name, sales) => ({
    key,
    name,
    sales,
    ...salesTotals(sales),
});

const mostProfitableFirst = (a, b) =>
    isProfitUnknown(a) - isProfitUnknown(b) ||
    b.profit - a.profit ||
    b.itemsSold - a.itemsSold ||
    (a.name < b.name ? -1 : 1);

/** Groups of `{key, name, sales, ...salesTotals}`. Sales without a platform have the key null. */
export function salesByPlatform(sales, platforms) {
    const nameOf = id =>
        (platforms.find(platform => platform.id === id) ?? NO_PLATFORM).name;
    return [...groupBy(sales, sale => sale.platformId)]
        .map(([id, group]) => groupOf(id, nameOf(id), group))
        .sort(mostProfitableFirst);
}

/**
 * The same groups by "category" or "source". Spellings that differ only in case or accents are one
 * group, named by the commonest.
 */
export function salesByField(sales, field) {
    const spellings = [...groupBy(sales, sale => sale[field]).values()].sort(
        (a, b) => b.length - a.length,
    );
    return [...groupBy(spellings, ([sale]) => foldText(sale[field]))]
        .map(([key, alike]) => {
            const group = alike.flat();
            return groupOf(
                key || null,
                group[0][field] || `No ${field}`,
                group,
            );
        })
        .sort(mostProfitableFirst);
}

/** A Map from each "YYYY-MM" that had a sale to its sales. */
export function salesByMonth(sales) {
    return groupBy(sales, sale => monthOf(sale.soldDate));
}

/** Of `salesByPlatform`, the platform with the highest total profit, or null. */
export function bestPlatform(groups) {
    return (
        groups.find(group => group.key !== null && !isProfitUnknown(group)) ??
        null
    );
}
