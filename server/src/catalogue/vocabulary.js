// Reads back what the store has taught: see learning/.
import { LONGEST_BRAND } from "./learning/brands.js";
import { USUAL_NOISE } from "./learning/priceEffects.js";
import { brandSpelled, listedBrand, termOf } from "./lexicon.js";

/**
 * @typedef {object} Vocabulary
 * @property {number} productCount
 * @property {(term: string) => number} countOf How many products hold it.
 * @property {(term: string) => number} rarityOf Its inverse document frequency.
 * @property {(term: string) => number} effectOf What it adds to the log of a price.
 * @property {(term: string) => number} noiseOf How much its products' prices vary beyond their terms' effects.
 * @property {(term: string) => string[]} impliedBy The terms that go without saying beside it.
 */

/** What the store knows of `terms`. @returns {Promise<Vocabulary>} */
export async function vocabularyOf(db, terms) {
    const { known, productCount } = await db.row(
        `select product_count,
                (select json_agg(json_build_array(term, product_count, price_effect, price_noise, implies))
                 from comp_terms where term = any($1)) as known
         from comp_catalogue`,
        [[...new Set(terms)]],
    );
    return vocabularyFrom(productCount, known ?? []);
}

/** For comparing titles by the lists alone. */
export const EMPTY_VOCABULARY = vocabularyFrom(0, []);

function vocabularyFrom(productCount, known) {
    const byTerm = new Map(
        known.map(([term, count, effect, noise, implies]) => [
            term,
            { count, effect, noise, implies },
        ]),
    );
    const countOf = term => byTerm.get(term)?.count ?? 0;
    return {
        productCount,
        countOf,
        rarityOf: term =>
            Math.log(1 + (productCount + 1) / (countOf(term) + 1)),
        effectOf: term => byTerm.get(term)?.effect ?? 0,
        noiseOf: term => byTerm.get(term)?.noise ?? USUAL_NOISE,
        impliedBy: term => [
            ...(byTerm.get(term)?.implies ?? []),
            ...makersOf(term),
        ],
    };
}

function makersOf(term) {
    const maker = listedBrand(term)?.maker;
    return maker ? [termOf(maker)] : [];
}

/** The listed and learned brands among `phrases`, as `{term, name}`. The term is the phrase's own. */
export async function brandsAmong(db, phrases) {
    const terms = [...new Set(phrases.map(termOf))];
    const listed = terms
        .filter(brandSpelled)
        .map(term => ({ term, name: brandSpelled(term).name }));
    const learned = await db.rows(
        "select term, name from comp_brands where term = any($1)",
        [terms],
    );
    return [...listed, ...learned];
}

/** Those of a product's names that make up a brand which the store has taught. */
export async function brandWordsOf(db, { names }) {
    const runs = names.flatMap((_, start) =>
        Array.from({ length: LONGEST_BRAND }, (__, more) =>
            names.slice(start, start + more + 1),
        ),
    );
    const brands = await db.rows(
        "select term from comp_brands where term = any($1)",
        [runs.map(run => run.join(""))],
    );
    return runs
        .filter(run => brands.some(({ term }) => term === run.join("")))
        .flat();
}
