// Sellers word one product in many ways. Its name is what their listings agree on.
import { groupBy, sumOf } from "@tagworth/rules/lists";
import { isTerm, readProduct } from "../../catalogue/listing.js";
import { isVague } from "../../catalogue/vague.js";
import { EMPTY_VOCABULARY } from "../../catalogue/vocabulary.js";
import { usualNameOf } from "./names.js";

/**
 * A product that the item may be.
 *
 * @typedef {object} Candidate
 * @property {string} name
 * @property {FoundListing["tokens"]} tokens Those of the name.
 * @property {string[]} terms
 * @property {?string} kind
 * @property {?string} category
 * @property {FoundListing[]} listings Those that support it.
 * @property {number} weight Their weights together.
 */

// A clear majority, so that the words of two products never make one name.
const AGREED_SHARE = 0.6;
// If fewer sellers name a kind, it may be a stray word of theirs.
const MIN_SHARE_STATING = 0.25;

export const weightOf = listings => sumOf(listings, listing => listing.weight);

export const listingsWith = (terms, listings) =>
    listings.filter(({ product }) =>
        terms.every(term => product.terms.includes(term)),
    );

/**
 * What `listings` agree on. `doubt` is a weight that agrees with none of them.
 *
 * @returns {Candidate}
 */
export function agreedProduct(listings, doubt = 0) {
    const weight = weightOf(listings);
    const allTerms = new Set(listings.flatMap(({ product }) => product.terms));
    const agreed = [...allTerms].filter(
        term =>
            weightOf(listingsWith([term], listings)) >=
            AGREED_SHARE * (weight + doubt),
    );
    const kind = agreedKindOf(listings);
    const { name, tokens } = usualNameOf(listings, agreed, kind);
    return {
        name,
        tokens,
        terms: tokens.filter(isTerm).map(({ term }) => term),
        kind,
        category: listings.find(({ category }) => category)?.category ?? null,
        listings,
        weight,
    };
}

/** Many sellers leave the kind unsaid, which is no disagreement. */
function agreedKindOf(listings) {
    const stating = listings.filter(({ product }) => product.kind);
    if (weightOf(stating) < MIN_SHARE_STATING * weightOf(listings)) return null;

    const byKind = [...groupBy(stating, ({ product }) => product.kind)];
    const [kind = null] =
        byKind.find(
            ([, group]) => weightOf(group) >= AGREED_SHARE * weightOf(stating),
        ) ?? [];
    return kind;
}

/** The first candidate for each set of terms. One with no terms names nothing. */
export function distinctProducts(candidates) {
    const keys = candidates.map(({ terms, kind }) =>
        [...terms.toSorted(), kind].join(),
    );
    return candidates.filter(
        ({ terms }, at) => terms.length > 0 && keys.indexOf(keys[at]) === at,
    );
}

/** Whether a product has a name or a brand, and not only a kind, a colour or a number. */
export const isNamed = ({ tokens }) =>
    tokens.some(({ role }) => role === "brand" || role === "name");

/** Whether a product's name is enough to price it by: not "Nike", or "Canon film camera". */
export const isSpecific = ({ name }) =>
    !isVague(readProduct(name), [], EMPTY_VOCABULARY);
