import {
    CONFIDENT_COMP_COUNT,
    compWindow,
    percentile,
} from "@tagworth/rules/compFigures";
import { brandWordsIn, knownByOf } from "./lexicon.js";
import { modelOf, nameOf } from "./name.js";
import { isNumber } from "./words.js";

// Under this mean likeness, the sales are of the same kind of thing and no more.
const MIN_MEAN_LIKENESS = 0.3;
// When the middle half of the prices ends at over this many times its start, they are of several products.
const MAX_SPREAD = 2.8;
// A word that this share of the sales have is part of their product's name.
const NEARLY_ALL = 0.85;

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
    const mostSay = word => shareWith(word) >= 0.5;
    const mostSayAnyOf = words => words.length === 0 || words.some(mostSay);

    // Hardly any say "Ruby" and nearly all say "Emerald".
    const isAnotherModel =
        wanted.words.some(isOnlyOurs) &&
        listings.some(({ words }) => words.some(isOnlyTheirs));
    return (
        !isAnotherModel &&
        !isFamily(wanted, listings) &&
        nameOf(wanted.words).every(word => shareWith(word) > 0) &&
        modelOf(wanted.words).every(mostSay) &&
        mostSayAnyOf(brandWordsIn(wanted.words)) &&
        mostSayAnyOf(wanted.words.filter(knownByOf))
    );
}

/** "Dell Latitude" and "silver dollar" leave out the model or year in which their listings differ. */
function isFamily(wanted, listings) {
    if (wanted.words.some(isNumber)) return false;

    const models = listings.flatMap(
        ({ words }) => nameOf(words).find(isNumber) ?? [],
    );
    const isUsual = model =>
        models.filter(other => other === model).length > models.length / 2;
    return models.length > listings.length / 2 && !models.some(isUsual);
}

function meanLikeness(sales) {
    return sales.reduce((sum, sale) => sum + sale.likeness, 0) / sales.length;
}

function spreadOf(sales) {
    const prices = sales.map(sale => sale.soldPrice);
    return percentile(prices, 0.75) / percentile(prices, 0.25);
}
