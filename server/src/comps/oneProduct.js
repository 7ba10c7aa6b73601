import {
    CONFIDENT_COMP_COUNT,
    compWindow,
    percentile,
} from "@tagworth/rules/compFigures";
import { brandWordsIn, knownByOf } from "./lexicon.js";
import { isNumber } from "./words.js";

// A brand and a model fit in a title's first few words: "canon ae 1 program".
const NAME_LENGTH = 4;
// Under this mean likeness, the sales are of the same kind of thing and no more.
const MIN_MEAN_LIKENESS = 0.3;
// When the middle half of the prices ends at over this many times its start, they are of several products.
const MAX_SPREAD = 2.6;
// A word that this share of the sales have is part of their product's name.
const NEARLY_ALL = 0.85;

/** Any number after the first is a measure rather than a model: the 35 of "Canon AE-1 35mm". */
export function nameOf({ words }) {
    const model = words.find(isNumber);
    return words
        .slice(0, NAME_LENGTH)
        .filter(word => !isNumber(word) || word === model);
}

/** Whether the matches, best first, are sales of the wanted product rather than of ones like it. */
export function areOneProduct(wanted, matches) {
    if (
        matches.filter(sale => sale.likeness === 1).length >=
        CONFIDENT_COMP_COUNT
    )
        return true;

    // A Deep Scan's longer tail must not make it less sure than a standard scan.
    const best = matches.slice(0, compWindow(false).limit);
    return (
        !best.some(sale => sale.isVariant) &&
        agreeInWords(
            wanted,
            best.map(sale => sale.listing),
        ) &&
        meanLikeness(best) >= MIN_MEAN_LIKENESS &&
        spreadOf(best) <= MAX_SPREAD
    );
}

function agreeInWords(wanted, listings) {
    const shareWith = word =>
        listings.filter(({ places }) => places.has(word)).length /
        listings.length;
    const isOnlyOurs = word => shareWith(word) < 1 - NEARLY_ALL;
    const isOnlyTheirs = word =>
        !wanted.places.has(word) && shareWith(word) >= NEARLY_ALL;
    const mostSayAnyOf = words =>
        words.length === 0 || words.some(word => shareWith(word) >= 0.5);

    // Hardly any say "Ruby" and nearly all say "Emerald".
    const isAnotherModel =
        wanted.words.some(isOnlyOurs) &&
        listings.some(({ words }) => words.some(isOnlyTheirs));
    return (
        !isAnotherModel &&
        nameOf(wanted).every(word => shareWith(word) > 0) &&
        mostSayAnyOf(brandWordsIn(wanted.words)) &&
        mostSayAnyOf(wanted.words.filter(knownByOf))
    );
}

function meanLikeness(sales) {
    return sales.reduce((sum, sale) => sum + sale.likeness, 0) / sales.length;
}

function spreadOf(sales) {
    const prices = sales.map(sale => sale.soldPrice);
    return percentile(prices, 0.75) / percentile(prices, 0.25);
}
