// Picks the sales that may be of the wanted product. doubt.js decides whether they are.
import { CONFIDENT_COMP_COUNT } from "@tagworth/rules/compFigures";
import { leadingOf, saysAll } from "../catalogue/compare.js";
import { arePricedApart } from "./prices.js";

// The share of the best sale's score that another needs. It rises with the best one's similarity.
const SCORE_SHARE = { base: 0.6, rise: 0.2 };
// It takes this many sales to show that an added word has a price of its own.
const SIBLING_SALES = 3;

/** Whether a sale has the wanted barcode, or says all that the title does and nothing more that matters. */
export function isExact(rated) {
    return (
        rated.hasBarcode ||
        (saysAll(rated.comparison) && rated.additions.length === 0)
    );
}

export const hasWholeTitle = rated =>
    !rated.isOther && (rated.hasBarcode || saysAll(rated.comparison));

/** Among RatedSales, best first, those that may be of the wanted product. */
export function likelyComps(sales, wanted) {
    const possible = withoutPlainer(
        withoutSiblings(sales.filter(sale => !sale.isOther)),
        wanted,
    );
    const whole = possible.filter(
        sale => hasWholeTitle(sale) || isOwnShorthand(sale, wanted),
    );
    if (whole.length >= CONFIDENT_COMP_COUNT) return whole;

    const near = nearest(possible);
    return possible.filter(
        (sale, rank) => rank < CONFIDENT_COMP_COUNT || near.includes(sale),
    );
}

/** Among RatedSales, best first, those about as close as the best, and any that have the whole title. */
export function nearest(sales) {
    const barOf = best =>
        best.score * (SCORE_SHARE.base + SCORE_SHARE.rise * best.similarity);
    return sales.filter(
        sale => hasWholeTitle(sale) || sale.score >= barOf(sales[0]),
    );
}

/** People record their own stock tersely: "Canon AE1" has the name and says nothing else. */
function isOwnShorthand({ sale, comparison, additions }, { names }) {
    return (
        sale.origin === "own" &&
        additions.length === 0 &&
        !names.some(name => comparison.lacking.includes(name))
    );
}

/** Only its price tells "Wii Sports Resort" from a wordier listing of "Wii Sports". */
function withoutSiblings(sales) {
    const exact = sales.filter(isExact);
    if (exact.length < SIBLING_SALES) return sales;

    const siblings = new Set(
        [
            ...holdersOf(
                sales.filter(sale => !isExact(sale)),
                sale => sale.additions,
            ).values(),
        ]
            .filter(
                holders =>
                    holders.length >= SIBLING_SALES &&
                    arePricedApart(holders, exact),
            )
            .flat(),
    );
    return sales.filter(sale => !siblings.has(sale));
}

/** Nor is "Wii Sports" a terser listing of "Wii Sports Resort", if the two sell apart. */
function withoutPlainer(sales, wanted) {
    return leadingOf(wanted, wanted.names).reduce((kept, name) => {
        const lacksIt = sale =>
            !sale.hasBarcode && sale.comparison.lacking.includes(name);
        const holders = kept.filter(sale => !lacksIt(sale));
        return arePricedApart(holders, kept.filter(lacksIt)) ? holders : kept;
    }, sales);
}

/** A Map from each term that `termsOf` gives to the sales that it gives it for. */
function holdersOf(sales, termsOf) {
    const holders = new Map();
    for (const sale of sales) {
        for (const term of termsOf(sale)) {
            if (!holders.has(term)) holders.set(term, []);
            holders.get(term).push(sale);
        }
    }
    return holders;
}
