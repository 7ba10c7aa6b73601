import { percentile } from "@tagworth/rules/compFigures";
import { nameOf } from "./oneProduct.js";
import { isNumber } from "./words.js";

// Under this, the closest sale shares only stray words with the title.
const MIN_LIKENESS = 0.22;
// The share of the closest sale's likeness that any other needs. It rises with that likeness,
// except for a sale that has the whole name and its model number.
const BAR = { base: 0.45, rise: 0.3, sameModel: 0.6 };
// A title sold this often, at this far from the wanted title's price, is a product of its own.
const OWN_PRICE = { sales: 3, gap: 0.2 };

/** The rated sales that are about as close to the wanted listing as the closest one is. */
export function closeSales(wanted, sales) {
    const closest = sales.reduce(
        (best, sale) => (sale.likeness > best.likeness ? sale : best),
        { likeness: 0 },
    );
    if (closest.likeness < MIN_LIKENESS || sharesOneWord(wanted, closest))
        return [];

    // Where the store knows the whole title a sale needs all of its name, and elsewhere its model number.
    const name = nameOf(wanted);
    const needed = holds(closest, wanted.words)
        ? name
        : name.filter(word => isNumber(word) && holds(closest, [word]));
    const close = sales.filter(
        sale =>
            (closest.isVariant || !sale.isVariant) &&
            (sale.hasBarcode || holds(sale, needed)) &&
            (clearsBar(sale, closest, name) ||
                isOwnShorthand(sale, wanted, name)),
    );
    return withoutSiblings(close);
}

export function isOwn(sale) {
    return sale.origin === "own";
}

function holds({ listing }, words) {
    return words.every(word => listing.places.has(word));
}

/** All that "iPhone 12" has in common with "HP 12C Calculator". */
function sharesOneWord({ words }, sale) {
    return (
        !sale.hasBarcode &&
        words.length > 1 &&
        words.filter(word => holds(sale, [word])).length === 1
    );
}

function clearsBar(sale, closest, name) {
    const isSameModel = name.some(isNumber) && holds(sale, name);
    const usualBar = BAR.base + BAR.rise * closest.likeness;
    return (
        sale.likeness >=
        closest.likeness *
            (isSameModel ? Math.min(usualBar, BAR.sameModel) : usualBar)
    );
}

/** People record their own stock tersely: "Canon AE1" has the name and says nothing else. */
function isOwnShorthand(sale, wanted, name) {
    const saysNothingElse = sale.listing.words.every(word =>
        wanted.places.has(word),
    );
    return (
        isOwn(sale) && !sale.isVariant && holds(sale, name) && saysNothingElse
    );
}

/** Only its price tells "Wii Sports Resort" from a wordier listing of "Wii Sports". */
function withoutSiblings(sales) {
    const exact = sales.filter(sale => sale.likeness === 1);
    if (exact.length === 0) return sales;

    const usualPrice = medianPrice(exact);
    const others = sales.filter(sale => sale.likeness < 1 && !isOwn(sale));
    const siblings = [...new Set(others.map(sale => sale.title))].filter(
        title => {
            const sold = others.filter(sale => sale.title === title);
            return (
                sold.length >= OWN_PRICE.sales &&
                Math.abs(medianPrice(sold) - usualPrice) >
                    OWN_PRICE.gap * usualPrice
            );
        },
    );
    return sales.filter(
        sale => sale.likeness === 1 || !siblings.includes(sale.title),
    );
}

function medianPrice(sales) {
    return percentile(
        sales.map(sale => sale.soldPrice),
        0.5,
    );
}
