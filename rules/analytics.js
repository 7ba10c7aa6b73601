// The one definition of each sales figure, for Home, Analytics, Goals and the assistant.
import { percentile } from "./compFigures.js";
import { daysBetween, monthOf } from "./dates.js";
import { itemRevenue } from "./itemFigures.js";
import { isReturn, lineProfit } from "./ledger.js";
import { groupBy } from "./lists.js";
import { roiOf } from "./money.js";
import { isWithin } from "./periods.js";
import { NO_PLATFORM } from "./platforms.js";
import { foldText } from "./text.js";

/** Amounts in different currencies never add up, so every total starts from this. */
export function inCurrency(items, currency) {
    return items.filter(item => item.currency === currency);
}

/** The ledger lines, of sales and of returns, that are dated in a period. */
export function linesIn(lines, period) {
    return lines.filter(line => isWithin(line.soldDate, period));
}

// One pass, because a phone runs this over every sale for each breakdown.
function addUp(lines) {
    const sums = {
        itemsSold: 0,
        unknownCostCount: 0,
        soldPrice: 0,
        revenue: 0,
        costedRevenue: 0,
        refunds: 0,
        cost: 0,
        costBeforeReturns: 0,
        fees: 0,
        shipping: 0,
        profit: 0,
    };
    for (const line of lines) {
        sums.cost += line.cost ?? 0;
        sums.fees += line.fees;
        sums.shipping += line.shipping;
        sums.profit += lineProfit(line) ?? 0;
        if (isReturn(line)) {
            sums.refunds += line.refund;
            continue;
        }

        sums.itemsSold += 1;
        sums.soldPrice += line.soldPrice;
        sums.revenue += itemRevenue(line);
        if (line.cost === null) {
            sums.unknownCostCount += 1;
        } else {
            sums.costedRevenue += itemRevenue(line);
            sums.costBeforeReturns += line.cost;
        }
    }
    return sums;
}

/** Rounds down, so that the smallest loss stays a loss. */
const averageOf = (total, count) =>
    count > 0 ? Math.floor(total / count) : null;

/**
 * What some ledger lines add up to. Fees, shipping and cost are net of returns. A sale whose cost is
 * unknown counts in items sold, revenue, refunds, fees and shipping, and in nothing that needs a cost.
 */
export function salesTotals(lines) {
    const { soldPrice, costedRevenue, ...sums } = addUp(lines);
    const { itemsSold, unknownCostCount, profit } = sums;
    const proceeds = sums.revenue - sums.refunds - sums.fees - sums.shipping;

    return {
        returnCount: lines.length - itemsSold,
        ...sums,
        unknownCostProceeds: proceeds - sums.cost - profit,
        // A restock of an earlier period's sale must not shrink what this period's ROI is measured by.
        roiPct: roiOf(profit, sums.costBeforeReturns),
        marginPct: costedRevenue > 0 ? (profit * 100) / costedRevenue : null,
        averageProfit: averageOf(profit, itemsSold - unknownCostCount),
        averageSoldPrice: averageOf(soldPrice, itemsSold),
    };
}

/** True when there are sales and none has a cost, so that a profit of 0 would say too much. */
export function isProfitUnknown({ itemsSold, unknownCostCount, profit }) {
    return itemsSold > 0 && unknownCostCount === itemsSold && profit === 0;
}

/** Days from listing to sale. Null unless the item was listed and then sold. */
function daysToSell({ listedDate, soldDate }) {
    if (listedDate === null || soldDate === null || soldDate < listedDate)
        return null;
    return daysBetween(listedDate, soldDate);
}

export function sellingSpeed(lines) {
    const sales = lines.filter(line => !isReturn(line));
    const days = sales.map(daysToSell).filter(count => count !== null);
    return {
        medianDays: percentile(days, 0.5),
        undatedCount: sales.length - days.length,
    };
}

const groupOf = (key, name, lines) => ({ key, name, ...salesTotals(lines) });

const mostProfitableFirst = (a, b) =>
    isProfitUnknown(a) - isProfitUnknown(b) ||
    b.profit - a.profit ||
    b.itemsSold - a.itemsSold ||
    (a.name < b.name ? -1 : 1);

/** Groups of `{key, name, ...salesTotals}`. Sales without a platform have the key null. */
export function salesByPlatform(lines, platforms) {
    const nameOf = id =>
        (platforms.find(platform => platform.id === id) ?? NO_PLATFORM).name;
    return [...groupBy(lines, line => line.platformId)]
        .map(([id, group]) => groupOf(id, nameOf(id), group))
        .sort(mostProfitableFirst);
}

/**
 * The same groups by "category" or "source". Spellings that differ only in case or accents are one
 * group, named by the commonest.
 */
export function salesByField(lines, field) {
    const spellings = [...groupBy(lines, line => line[field]).values()].sort(
        (a, b) => b.length - a.length,
    );
    return [...groupBy(spellings, ([line]) => foldText(line[field]))]
        .map(([key, alike]) => {
            const group = alike.length === 1 ? alike[0] : alike.flat();
            return groupOf(
                key || null,
                group[0][field] || `No ${field}`,
                group,
            );
        })
        .sort(mostProfitableFirst);
}

/** A Map from each "YYYY-MM" that had a sale or a return to its lines. */
export function salesByMonth(lines) {
    return groupBy(lines, line => monthOf(line.soldDate));
}

/** Of `salesByPlatform`, the platform with the highest total profit, or null. */
export function bestPlatform(groups) {
    return (
        groups.find(
            group =>
                group.key !== null &&
                group.itemsSold > 0 &&
                !isProfitUnknown(group),
        ) ?? null
    );
}
