import { daysBetween } from "./dates.js";

export const RECENT_DAYS = 90;
export const CONFIDENT_COMP_COUNT = 5;

// Prices vary widely when their middle half spans more than this share of the median.
const WIDE_SPREAD = 0.3;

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

export function withLeftOut(comps, compId, leftOut) {
    return comps.map(comp =>
        comp.id === compId ? { ...comp, leftOut } : comp,
    );
}

/** The value range and confidence of the comps that the user has not left out. */
export function compFigures(comps, today) {
    const counted = comps.filter(comp => !comp.leftOut);
    const prices = counted.map(comp => comp.soldPrice);
    const priceAt = share =>
        prices.length > 0 ? Math.round(percentile(prices, share)) : null;
    const recentCount = counted.filter(
        comp => daysBetween(comp.soldDate, today) <= RECENT_DAYS,
    ).length;

    return {
        compCount: counted.length,
        recentCount,
        compLow: priceAt(0.1),
        // Half a cent up could lift the suggested list price by a whole unit.
        compMedian:
            prices.length > 0 ? Math.floor(percentile(prices, 0.5)) : null,
        compHigh: priceAt(0.9),
        confidence: recentCount >= CONFIDENT_COMP_COUNT ? "high" : "low",
        variesWidely:
            prices.length > 1 &&
            priceAt(0.75) - priceAt(0.25) > WIDE_SPREAD * priceAt(0.5),
    };
}
