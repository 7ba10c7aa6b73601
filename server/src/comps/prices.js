// Figures of a group of RatedSales.
import { percentile } from "@tagworth/rules/compFigures";
import { sumOf } from "@tagworth/rules/lists";

// Medians this far apart are two prices, and not one price with its scatter.
const PRICE_GAP = 1.2;
// One or two sales stray further than that by chance.
const FEW = { sales: 2, priceGap: 1.6 };

export const priceAt = (share, sales) =>
    percentile(
        sales.map(({ sale }) => sale.soldPrice),
        share,
    );

export const medianOf = sales => priceAt(0.5, sales);

/** How many sales these are, with the older ones that they stand for. */
export const countOf = sales =>
    Math.round(sumOf(sales, ({ sale }) => sale.standsFor));

/** Whether two groups sell at prices of their own: their medians differ and their middle halves don't meet. */
export function arePricedApart(first, second) {
    if (first.length === 0 || second.length === 0) return false;
    const [cheap, dear] = [first, second].sort(
        (a, b) => medianOf(a) - medianOf(b),
    );
    const areFew = Math.min(cheap.length, dear.length) <= FEW.sales;
    return (
        medianOf(dear) >
            (areFew ? FEW.priceGap : PRICE_GAP) * medianOf(cheap) &&
        priceAt(0.25, dear) > priceAt(0.75, cheap)
    );
}
