// The one place that decides whether likely comps are comps, or only similar sales.
import { CONFIDENT_COMP_COUNT, compWindow } from "@tagworth/rules/compFigures";
import { groupBy, sumOf } from "@tagworth/rules/lists";
import { isTerse, leadingOf } from "../catalogue/compare.js";
import { listedKind } from "../catalogue/lexicon.js";
import { isLoneWord } from "../catalogue/vague.js";
import { hasWholeTitle, isExact } from "./match.js";
import { medianOf, priceAt } from "./prices.js";
import { OVERPRICED, signalsOf } from "./signals.js";

/** A logistic regression on the Signals. `npm run bench:prices -- DIR --fit` prints it. */
const MODEL = {
    intercept: -3.11,
    weights: {
        similarity: 1.4,
        spread: -1.04,
        cheapComps: -1.98,
        cheapNeighbours: -1.77,
        noise: -0.99,
    },
    minLogOdds: 0.1,
};

// Sales that share less of the title are of something else, however well their prices agree.
const MIN_SIMILARITY = 0.45;
// How many times the cheapest of a product's sales the dearest may be. Plain wording leaves only wear to explain it.
const MAX_RANGE = { few: 2, plain: 3 };
// Plainly worded sales add this many terms each on average, and no term is added by more than this share of them.
const PLAIN = { additions: 2, share: 2 / 3 };
// How many of a seller's first terms can name the product. A brand and a kind say most of a shirt.
const NAME_TERMS = { knownByBrand: 2, other: 4 };

/** Those of the `likely` comps that are of the wanted product. Both lists are RatedSales, best first. */
export function confirmComps(likely, sales, search) {
    const signals = signalsFor(likely, sales, search);
    const isTrusted = signals && logOddsOf(signals, MODEL) >= MODEL.minLogOdds;
    return isTrusted ? likely : certainComps(likely, search.wanted.product);
}

export function logOddsOf(signals, { intercept, weights }) {
    return (
        intercept +
        sumOf(Object.keys(weights), name => weights[name] * signals[name])
    );
}

/** The Signals of the `likely` comps, or null if their words already cast doubt on them. */
export function signalsFor(likely, sales, search) {
    // A Deep Scan's longer tail must not make it less sure than a standard scan.
    const best = likely.slice(0, compWindow(false).limit);
    return wordsCastDoubt(best, search.wanted.product)
        ? null
        : signalsOf(best, sales, search);
}

function wordsCastDoubt(sales, wanted) {
    return (
        sales.length === 0 ||
        isLoneWord(wanted) ||
        sales[0].similarity < MIN_SIMILARITY ||
        lackName(sales, wanted) ||
        areFamily(sales, wanted)
    );
}

/** The comps that their words or barcode put beyond doubt, whatever the model makes of their prices. */
export function certainComps(likely, wanted) {
    const whole = likely.filter(hasWholeTitle);
    const exact = whole.filter(isExact);
    if (areFewAndAlike(whole, wanted) || arePlainAndAlike(whole, wanted))
        return whole;

    // A few terse listings among many fuller ones may be of any of those products.
    const areTypical = exact.length >= whole.length / 2;
    return areTypical && !areFamily(exact, wanted)
        ? exact
        : exact.filter(sale => sale.hasBarcode);
}

/** So few sales tell the model little, and make no BUY. */
function areFewAndAlike(sales, wanted) {
    return (
        sales.length < CONFIDENT_COMP_COUNT &&
        !isLoneWord(wanted) &&
        !areFamily(sales, wanted) &&
        areWithin(MAX_RANGE.few, sales)
    );
}

/** Each seller adds only a word or two of their own. One that most add may name another product. */
function arePlainAndAlike(sales, wanted) {
    const additions = sales.flatMap(sale => sale.additions);
    return (
        !wordsCastDoubt(sales, wanted) &&
        areWithin(MAX_RANGE.plain, sales) &&
        // A sale at the low end of their range must still pay for the item.
        medianOf(sales) <= OVERPRICED * priceAt(0.1, sales) &&
        additions.length <= PLAIN.additions * sales.length &&
        [...groupBy(additions, term => term).values()].every(
            uses => uses.length <= PLAIN.share * sales.length,
        )
    );
}

const areWithin = (range, sales) =>
    priceAt(1, sales) <= range * priceAt(0, sales);

/** The sales lack one of the title's names, which may be that of a rare model or of an accessory. */
function lackName(sales, wanted) {
    const { terms, names, models, byline, kind } = wanted;
    const reach =
        listedKind(kind)?.knownBy === "brand"
            ? NAME_TERMS.knownByBrand
            : NAME_TERMS.other;
    // With no model number, a short title has only its names to go by, so others can't make up the five.
    const enough =
        isTerse(wanted) && models.length === 0
            ? Math.min(CONFIDENT_COMP_COUNT, sales.length)
            : 1;
    const isUnsaid = name =>
        sales.filter(
            ({ comparison: { lacking, implied } }) =>
                !lacking.includes(name) || implied.has(name),
        ).length < enough;
    // The 8 of a "Lodge skillet 8" is as much its name.
    const numbers = isTerse(wanted)
        ? terms.filter(term => /^\d$/.test(term))
        : [];
    return [...names, ...numbers]
        .filter(
            name =>
                !byline.includes(name) &&
                (isTerse(wanted) || terms.indexOf(name) < reach),
        )
        .some(isUnsaid);
}

/** The title leaves out the model, year or kind of thing in which its sales differ. */
function areFamily(sales, wanted) {
    const products = sales.map(({ product }) => product);
    const isNumbered =
        wanted.models.length + wanted.variants.length + wanted.years.length > 0;
    // The years and numbers in a film's or a book's listings are those of its printings.
    const isWhole = isNumbered || listedKind(wanted.kind)?.knownBy === "title";
    const numberOf = product =>
        leadingOf(product, [...product.models, ...product.years])[0];
    return (
        (!isWhole && differIn(products, numberOf)) ||
        (!wanted.kind && differIn(products, product => product.kind))
    );
}

/** Most of the products state a value, and no value is that of most of those. */
function differIn(products, valueOf) {
    const stating = products.filter(valueOf);
    return (
        stating.length > products.length / 2 &&
        [...groupBy(stating, valueOf).values()].every(
            group => group.length <= stating.length / 2,
        )
    );
}
