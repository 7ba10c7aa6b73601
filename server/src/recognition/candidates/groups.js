// Sorts the listings that an item's text and picture brought up into products.
import { groupBy } from "@tagworth/rules/lists";
import { stemOf } from "../../catalogue/tokens.js";
import { isNaming } from "./listings.js";
import {
    agreedProduct,
    distinctProducts,
    listingsWith,
    weightOf,
} from "./products.js";

// The pictures of unrelated covers can be this similar.
export const UNRELATED_ARTWORK = 0.7;
// If fewer of a title's sellers give the author that was read, the rest may sell another author's book.
const COMMON_DETAIL = 0.4;
// The rest of the plainest seller's name for a product may be their own.
const WHOLE_NAME = 0.75;

/** The products that `isPossible` allows, among listings whose tokens say what was `read`. @returns {Candidate[]} */
export function productsAmong(listings, isPossible) {
    const products = groupsOf(listings)
        .map(group => agreedProduct(group))
        .filter(product => isWholeName(product) && isPossible(product))
        .sort((a, b) => b.weight - a.weight);
    return distinctProducts(products).filter(
        product => !products.some(other => onlyAddsDetail(product, other)),
    );
}

/** The listings that share a name, or as much of one as was read. Other kinds and sequels are kept apart, read or not. */
function groupsOf(listings) {
    // A cover's picture can match when none of its text was read.
    const nameReadOf = ({ nameTerms, tokens, similarity }) =>
        nameTerms.filter(
            term =>
                similarity > UNRELATED_ARTWORK ||
                tokens.some(token => token.term === term && token.read > 0),
        );
    const names = groupBy(
        listings.flatMap(listing => [nameReadOf(listing), listing.nameTerms]),
        name => name.toSorted().join(),
    );
    names.delete("");

    return [...names.values()].flatMap(([name]) => {
        const sequelOf = ({ product }) =>
            product.variants.filter(term => name.includes(stemOf(term))).join();
        return [
            ...groupBy(listingsWith(name, listings), sequelOf).values(),
        ].flatMap(splitByKind);
    });
}

/** A listing that states no kind goes with the commonest. */
function splitByKind(listings) {
    const byKind = groupBy(listings, ({ product }) => product.kind);
    const unstated = byKind.get(null) ?? [];
    byKind.delete(null);
    const [commonest = [], ...others] = [...byKind.values()].sort(
        (a, b) => weightOf(b) - weightOf(a),
    );
    return [[...commonest, ...unstated], ...others];
}

/** Two films that share a word agree on that word, but no seller calls either of them just that. */
function isWholeName({ terms, listings }) {
    return listings.some(
        ({ nameTerms }) =>
            nameTerms.filter(term => terms.includes(term)).length >=
            WHOLE_NAME * nameTerms.length,
    );
}

/** Whether `narrow` is `wide` with a detail that many of its sellers add, such as the author. */
function onlyAddsDetail(narrow, wide) {
    const isDetail = term =>
        listingsWith([term], wide.listings).some(
            ({ nameTerms }) => !nameTerms.includes(term),
        );
    return (
        narrow.weight < wide.weight &&
        narrow.listings.every(listing => wide.listings.includes(listing)) &&
        narrow.tokens
            .filter(
                token =>
                    isNaming(token) &&
                    token.read > 0 &&
                    !wide.terms.includes(token.term),
            )
            .every(
                ({ term }) =>
                    isDetail(term) &&
                    weightOf(listingsWith([term], wide.listings)) >=
                        COMMON_DETAIL * wide.weight,
            )
    );
}
