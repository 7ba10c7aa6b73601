import { compFigures, percentile } from "@tagworth/rules/compFigures";
import { brandWordsIn, knownByOf } from "./lexicon.js";
import { modelOf, nameOf, saysAll } from "./name.js";
import { isFullWord, isNumber } from "./words.js";

// Under this, the closest sale shares only stray words with the title. It needs more if it has
// neither the title's kind nor its brand.
const MIN_LIKENESS = { usual: 0.22, otherKind: 0.3 };
// The share of the closest sale's likeness that any other needs. It rises with that likeness,
// except for a sale that has the whole name and its model number.
const BAR = { base: 0.5, rise: 0.25 };
// A title sold this often, at this far from the wanted title's price, is a product of its own.
const OWN_PRICE = { sales: 3, gap: 0.2 };

/** The rated sales that may be of the wanted product. */
export function closeSales(wanted, sales, today) {
    return sales.some(sale => sale.saysItAll)
        ? salesOfKnownTitle(wanted, sales, today)
        : nearestSales(wanted, sales);
}

/** Those that say all that the title does and, if they are too few, close ones that have its name. */
function salesOfKnownTitle(wanted, sales, today) {
    // A terse "iPhone 12 case" rates above a wordy listing of the phone, and must not set the bar.
    const plain = sales.filter(sale => !sale.isVariant);
    const closest = closestOf(plain);
    if (isStray(closest, wanted)) return [];

    const name = nameOf(wanted.words);
    const isClose = sale =>
        saysAll(sale.listing, name) &&
        (clearsBar(sale, closest, name) || isOwnShorthand(sale, wanted, name));
    const isSure = sale => sale.saysItAll || (isOwn(sale) && isClose(sale));

    const sure = withoutSiblings(plain.filter(isSure));
    if (compFigures(sure, today).confidence === "high") return sure;
    return withoutSiblings(plain.filter(sale => isSure(sale) || isClose(sale)));
}

/** Those about as close as the closest, with as much of the title's model as it has. */
function nearestSales(wanted, sales) {
    const closest = closestOf(sales);
    if (isStray(closest, wanted)) return [];

    const name = nameOf(wanted.words);
    const model = modelOf(wanted.words).filter(word => holds(closest, [word]));
    return sales.filter(
        sale =>
            (closest.isVariant || !sale.isVariant) &&
            (sale.hasBarcode || holds(sale, model)) &&
            (clearsBar(sale, closest, name) ||
                isOwnShorthand(sale, wanted, name)) &&
            !sharesByChance(sale, wanted),
    );
}

export function isOwn(sale) {
    return sale.origin === "own";
}

function closestOf(sales) {
    return sales.reduce(
        (best, sale) => (sale.likeness > best.likeness ? sale : best),
        { likeness: 0 },
    );
}

function holds({ listing }, words) {
    return words.every(word => listing.places.has(word));
}

function isStray(sale, wanted) {
    if (sale.likeness < MIN_LIKENESS.usual) return true;

    const kinds = wanted.words.filter(knownByOf);
    const isOtherKind =
        kinds.length > 0 &&
        ![...kinds, ...brandWordsIn(wanted.words)].some(word =>
            holds(sale, [word]),
        );
    return (
        sharesByChance(sale, wanted) ||
        (isOtherKind && sale.likeness < MIN_LIKENESS.otherKind)
    );
}

/** One word, as "iPhone 12" shares with "HP 12C", or no full word, as "Minolta X-700" with "Topps 700 X-Fractor". */
function sharesByChance(sale, { words, places }) {
    if (sale.hasBarcode || holds(sale, words)) return false;

    const isShared = word => holds(sale, [word]);
    return (
        words.filter(isShared).length === 1 ||
        ![...places.keys()].filter(isShared).some(isFullWord)
    );
}

function clearsBar(sale, closest, name) {
    const isSameModel = name.some(isNumber) && holds(sale, name);
    const bar = BAR.base + (isSameModel ? 0 : BAR.rise * closest.likeness);
    return sale.likeness >= bar * closest.likeness;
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
    const best = Math.max(...sales.map(sale => sale.likeness));
    const closest = sales.filter(sale => sale.likeness === best);
    const isExact = best === 1;
    if (!isExact && closest.length < OWN_PRICE.sales) return sales;

    // Without the very title, only one that adds words to the closest is surely not the one meant.
    const others = sales.filter(
        sale =>
            sale.likeness < best &&
            !isOwn(sale) &&
            (isExact || holds(sale, closest[0].listing.words)),
    );
    const usualPrice = medianPrice(closest);
    const siblings = [...new Set(others.map(sale => sale.title))]
        .map(title => others.filter(sale => sale.title === title))
        .filter(
            sold =>
                sold.length >= OWN_PRICE.sales &&
                Math.abs(medianPrice(sold) - usualPrice) >
                    OWN_PRICE.gap * usualPrice,
        )
        .flat();
    return sales.filter(sale => !siblings.includes(sale));
}

function medianPrice(sales) {
    return percentile(
        sales.map(sale => sale.soldPrice),
        0.5,
    );
}
