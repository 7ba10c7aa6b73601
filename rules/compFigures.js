import { daysBetween } from "./dates.js";

/**
 * A sale that a scan keeps.
 *
 * @typedef {object} Comp
 * @property {number} soldPrice
 * @property {string} soldDate
 * @property {"market" | "own" | "added"} origin
 * @property {"same" | "similar"} match Whether the lookup took it for the same product.
 * @property {boolean} [markedSame] The user says that this similar sale is of the same product.
 * @property {boolean} [leftOut] The user says that it should not count.
 */

export const RECENT_DAYS = 90;
export const CONFIDENT_COMP_COUNT = 5;

// Prices vary widely when the dearest quarter of the comps sold for this many times the cheapest.
// On real sales, the median of such comps misses the next price by three times as much as others do.
const WIDE_SPREAD = 1.5;

/** How far back a scan looks, and how many comps it keeps. */
export function compWindow(deep) {
    return deep ? { days: 180, limit: 60 } : { days: RECENT_DAYS, limit: 20 };
}

/** The value `share` (0 to 1) of the way through the numbers, between neighbours if need be. */
export function percentile(numbers, share) {
    if (numbers.length === 0) return null;
    const sorted = [...numbers].sort((a, b) => a - b);
    const position = (sorted.length - 1) * share;
    const below = sorted[Math.floor(position)];
    const above = sorted[Math.ceil(position)];
    return below + (above - below) * (position % 1);
}

export const isSimilar = comp => comp.match === "similar" && !comp.markedSame;

export const soldWithin = (days, today) => sale =>
    daysBetween(sale.soldDate, today) <= days;

export function withCompChanged(comps, compId, changes) {
    return comps.map(comp =>
        comp.id === compId ? { ...comp, ...changes } : comp,
    );
}

/** The sales behind the figures: those of the same product or, failing that, the similar ones. */
export function countedSales(comps) {
    const kept = comps.filter(comp => !comp.leftOut);
    const same = kept.filter(comp => !isSimilar(comp));
    return same.length > 0 ? same : kept;
}

function matchOf(counted) {
    if (counted.length === 0) return null;
    return counted.some(isSimilar) ? "similar" : "same";
}

/** The value range of the counted sales, and how far it can be trusted. */
export function compFigures(comps, today) {
    const counted = countedSales(comps);
    const match = matchOf(counted);
    const prices = counted.map(comp => comp.soldPrice);
    const priceAt = (share, round = Math.round) =>
        prices.length > 0 ? round(percentile(prices, share)) : null;
    const recentCount = counted.filter(soldWithin(RECENT_DAYS, today)).length;
    const isConfident = match === "same" && recentCount >= CONFIDENT_COMP_COUNT;

    return {
        match,
        compCount: counted.length,
        recentCount,
        compLow: priceAt(0.1),
        // Half a cent up could lift the suggested list price by a whole unit.
        compMedian: priceAt(0.5, Math.floor),
        compHigh: priceAt(0.9),
        confidence: isConfident ? "high" : "low",
        // A result with low confidence already states its doubt.
        variesWidely:
            isConfident && priceAt(0.75) >= WIDE_SPREAD * priceAt(0.25),
    };
}

/**
 * A scan's comp figures, with the true number of sales in its window. `unlistedCounts` are the
 * sales that were found but did not fit in `comps`, as `{ same, similar, isPartial }`, or null if
 * they were not counted. A count `isPartial` if the search stopped before the last sale.
 */
export function scanFigures({ comps, unlistedCounts, deep, appraisedOn }) {
    const figures = compFigures(comps, appraisedOn);
    const { days } = compWindow(deep);
    const listed = countedSales(comps).filter(soldWithin(days, appraisedOn));
    const saleCount = listed.length + (unlistedCounts?.[figures.match] ?? 0);
    // Neither similar sales nor the few that a user adds or marks say how often the product sells.
    const wasFound = comp => comp.match === "same" && comp.origin !== "added";
    const isPaceKnown = Boolean(unlistedCounts) && listed.some(wasFound);

    return {
        ...figures,
        saleCount,
        isSaleCountPartial: Boolean(unlistedCounts?.isPartial),
        salesPerWeek: isPaceKnown ? (saleCount * 7) / days : null,
        leftOutCount: comps.filter(comp => comp.leftOut).length,
    };
}
