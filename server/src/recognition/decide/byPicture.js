// Names an item after what the listings that look like it agree on.
import { groupBy, rising } from "@tagworth/rules/lists";
import { isNaming } from "../candidates/listings.js";
import {
    agreedProduct,
    distinctProducts,
    isNamed,
    isSpecific,
    listingsWith,
    weightOf,
} from "../candidates/products.js";
import { linesOf } from "../evidence/views.js";

// A picture's vote grows from nothing at the first similarity to one at the second.
const VOTE = { none: 0.7, one: 0.9 };
// A vote halves for each step of this size behind the nearest picture.
const HALVING_STEP = 0.04;
// The vote for a product that the store lacks. It takes two pictures to outweigh it, or one that is nearly the same.
const DOUBT = 0.7;
// So that a version which is printed on the item outvotes as many pictures of another.
const PRINTED_VERSION_FACTOR = 3;
const NO_PRODUCT = { product: null, choices: [] };

/** The `product` that the look-alikes agree on, or null, and the more specific `choices` among them. */
export function decideByPicture(lookAlikes, views, { mayBe }) {
    const printed = new Set(
        linesOf(views).flatMap(line => line.tokens.map(({ term }) => term)),
    );
    const nearest = Math.max(...lookAlikes.map(({ similarity }) => similarity));
    const voters = lookAlikes
        .filter(({ product }) => !product.kind || product.kinds.some(mayBe))
        .map(listing => {
            const isConfirmed = versionsOf(listing).some(term =>
                printed.has(term),
            );
            return {
                ...listing,
                weight:
                    voteOf(listing.similarity, nearest) *
                    (isConfirmed ? PRINTED_VERSION_FACTOR : 1),
            };
        })
        .filter(({ weight }) => weight > 0);
    if (voters.length === 0) return NO_PRODUCT;

    // A similar picture says nothing of an item's year or capacity, and little of its edition.
    const visible = voters
        .flatMap(({ tokens }) => tokens)
        .filter(token => isNaming(token) && token.role !== "descriptor")
        .map(({ term }) => term);
    const editions = voters
        .flatMap(({ product }) => product.editions)
        .filter(term => !printed.has(term));
    const product = agreedProduct(
        withOnly(
            visible.filter(term => !editions.includes(term)),
            voters,
        ),
        DOUBT,
    );
    if (!isNamed(product)) return NO_PRODUCT;

    const narrower = narrowerProducts(product, withOnly(visible, voters));
    return {
        product,
        choices: distinctProducts(
            narrower.length > 1 ? narrower : [...narrower, product],
        ).filter(isSpecific),
    };
}

const withOnly = (terms, listings) =>
    listings.map(({ product, ...listing }) => ({
        ...listing,
        product: {
            ...product,
            terms: product.terms.filter(term => terms.includes(term)),
        },
    }));

const versionsOf = ({ product }) => [
    ...product.models,
    ...product.variants,
    ...product.editions,
];

function voteOf(similarity, nearest) {
    const strength = (similarity - VOTE.none) / (VOTE.one - VOTE.none);
    return strength * 2 ** ((similarity - nearest) / HALVING_STEP);
}

/** Splits a product's listings by the further terms that several of them share, such as "disc" and "digital". */
function narrowerProducts(product, listings) {
    const own = listingsWith(product.terms, listings);
    const supportOf = term => weightOf(listingsWith([term], own));
    const mainVersionOf = listing =>
        versionsOf(listing)
            .filter(term => !product.terms.includes(term))
            .sort((a, b) => supportOf(b) - supportOf(a) || rising(a, b))[0];

    return [...groupBy(own, mainVersionOf)]
        .filter(([version, group]) => version && group.length > 1)
        .map(([, group]) =>
            agreedProduct(group.map(listing => ({ ...listing, weight: 1 }))),
        );
}
