import { daysBetween } from "@tagworth/rules/dates";
import { compareProducts, saysAll } from "../catalogue/compare.js";
import { priceShiftOf, similarityOf } from "../catalogue/similarity.js";
import { areUnrelated } from "../catalogue/unrelated.js";
import { unsaidPartOf, usualKindOf } from "../catalogue/unsaid.js";
import { withoutDevices } from "./devices.js";

// Under this, a sale shares only stray words. It needs more if it has neither the title's kind nor its brand.
const MIN_SIMILARITY = { kindred: 0.15, stranger: 0.27 };

// In log price: about a fifth.
const TELLING_EFFECT = 0.2;

// What a sale's score loses against its similarity.
const PENALTIES = {
    // For each thing that makes it another product.
    difference: 0.15,
    // For each unit of log price by which its words should make it dearer or cheaper.
    priceShift: 0.5,
    // Prices move: a tenth in a week and a fifth in two months.
    age: 0.05,
    // For being new when the title doesn't say so, or used when it does.
    condition: 0.1,
};

/**
 * A sale beside the wanted product.
 *
 * @typedef {object} RatedSale
 * @property {object} sale
 * @property {import("../catalogue/listing.js").Product} product
 * @property {?string} category
 * @property {import("../catalogue/compare.js").Comparison} comparison
 * @property {string[]} additions The terms that it adds which could make it another product.
 * @property {boolean} hasBarcode Whether it sold under the wanted barcode.
 * @property {boolean} isOther Whether it is surely another product.
 * @property {number} similarity
 * @property {number} score Its similarity, less the PENALTIES.
 */

/** The sales that have more than stray words in common with the wanted title, best first. @returns {RatedSale[]} */
export function rateSales(search) {
    const { candidates, barcode, wanted } = search;
    const isKnown =
        barcode &&
        candidates.some(({ sales }) =>
            sales.some(sale => sale.barcode === barcode),
        );
    const isBroken = wanted.condition === "broken";
    const products = candidates.map(({ product }) => product);
    const context = {
        ...search,
        barcode: isKnown ? barcode : null,
        usualKind: usualKindOf(wanted.product, products),
        unsaidPart: unsaidPartOf(wanted.product, products),
    };
    const rated = candidates
        .flatMap(candidate => rateCandidate(candidate, context))
        .filter(({ sale }) => (sale.wear === "broken") === isBroken);
    return withoutDevices(rated, search).sort((a, b) => b.score - a.score);
}

function rateCandidate({ product, category, sales }, search) {
    const { wanted, vocabulary, barcode, usualKind, unsaidPart } = search;
    // A seller who names no kind is selling the usual one.
    const meant =
        usualKind && !product.kind
            ? { ...product, kind: usualKind, kinds: [usualKind] }
            : product;
    const comparison = compareProducts(wanted.product, meant, vocabulary);
    const inWords = similarityOf(
        wanted.product,
        product,
        comparison,
        vocabulary,
    );
    const isRelated = areUnrelated(wanted.product, meant)
        ? product.parts.includes(unsaidPart) && saysAll(comparison)
        : isMoreThanChance(wanted.product, comparison, inWords);
    const penalty = penaltyOfProduct(comparison, vocabulary);
    const additions = additionsOf(product, comparison, vocabulary);
    // A barcode outranks the wording, but a lot or an empty box of the product bears it too.
    const isWhole = ![...product.forms, "lot"].some(form =>
        comparison.differences.includes(form),
    );

    return sales.flatMap(sale => {
        const hasBarcode =
            Boolean(barcode) && sale.barcode === barcode && isWhole;
        const isOtherEdition =
            Boolean(barcode && sale.barcode) && sale.barcode !== barcode;
        if (!isRelated && !hasBarcode) return [];

        const similarity = hasBarcode ? 1 : inWords;
        return {
            sale,
            product,
            category,
            comparison,
            additions,
            hasBarcode,
            isOther:
                !hasBarcode &&
                (isOtherEdition || comparison.differences.length > 0),
            similarity,
            score:
                similarity *
                Math.exp(
                    -penaltyOfSale(sale, search) - (hasBarcode ? 0 : penalty),
                ),
        };
    });
}

/** Any name or model number, and a description that the store has seen move the price, such as "cashmere". */
function additionsOf(
    { names, models, brands, kinds, years },
    { added, implied },
    { effectOf },
) {
    const isTelling = term =>
        [...names, ...models].includes(term) ||
        (![...brands, ...kinds, ...years].includes(term) &&
            Math.abs(effectOf(term)) > TELLING_EFFECT);
    return added.filter(term => !implied.has(term) && isTelling(term));
}

/** Not one word, as "iPhone 12" shares with "HP 12C", nor only numbers. */
function isMoreThanChance(wanted, comparison, similarity) {
    const shared = wanted.terms.filter(
        term => !comparison.lacking.includes(term),
    );
    if (shared.length > 0 && saysAll(comparison)) return true;
    if (shared.length < 2 || !shared.some(term => /\p{L}{3}/u.test(term)))
        return false;

    const isKindred = [wanted.kind, ...wanted.brands].some(term =>
        shared.includes(term),
    );
    return (
        similarity >=
        (isKindred ? MIN_SIMILARITY.kindred : MIN_SIMILARITY.stranger)
    );
}

function penaltyOfProduct(comparison, vocabulary) {
    return (
        PENALTIES.difference * comparison.differences.length +
        PENALTIES.priceShift * Math.abs(priceShiftOf(comparison, vocabulary))
    );
}

function penaltyOfSale({ soldDate, wear }, { wanted, condition, today }) {
    const age = Math.max(0, daysBetween(soldDate, today));
    const likeliestWear =
        condition === "any" ? (wanted.condition ?? "used") : condition;
    const isUnlike = wear !== "unstated" && wear !== likeliestWear;
    return (
        PENALTIES.age * Math.log1p(age) + (isUnlike ? PENALTIES.condition : 0)
    );
}
