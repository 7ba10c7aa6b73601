import { listedKind, termOf } from "../../catalogue/lexicon.js";
import { isTerm, partsOfTitle, readListing } from "../../catalogue/listing.js";
import { tokensOf } from "../../catalogue/tokens.js";
import { isNumber } from "../../catalogue/words.js";

/**
 * A stored listing that a barcode, some text or a picture brought up. It has a Listing's fields too.
 *
 * @typedef {object} FoundListing
 * @property {string} title
 * @property {?string} category
 * @property {number} weight How much say it has in a product's name.
 * @property {(Token & {text: string, letters: string})[]} tokens Without those of its extras.
 * @property {number} detailsStart Where in the title the name ends and the seller's details begin.
 * @property {string[]} nameTerms The terms of that name.
 */

/** @returns {FoundListing} */
export function foundListing(row) {
    const { own, madeFor } = partsOfTitle(tokensOf(row.title), row.title);
    const all = [...own, ...madeFor];
    // A photo of a cover can't tell a paperback from a hardcover.
    const isBinding = (token, at) =>
        token.start === all[at + 1]?.start && isFormat(all[at + 1]);
    const tokens = all
        .filter((token, at) => !isBinding(token, at))
        .map(token => {
            const text = row.title.slice(token.start, token.end);
            return { ...token, text, letters: termOf(text) };
        });
    const detailsStart = detailsStartOf(tokens);
    const nameTerms = tokens
        .filter(token => isNaming(token) && token.start < detailsStart)
        .map(({ term }) => term);
    return {
        ...row,
        ...readListing(row.title),
        tokens,
        detailsStart,
        nameTerms,
    };
}

export const distinctListings = listings =>
    listings.filter(
        (listing, at) =>
            listings.findIndex(({ title }) => title === listing.title) === at,
    );

/** A model number, a generation, a sequel or a season. */
export const isVersion = ({ role, term }) =>
    role === "model" ||
    role === "variant" ||
    (role === "descriptor" && isNumber(term));

/** Whether a token may be part of the name that is printed on an item. */
export const isNaming = token =>
    isTerm(token) &&
    !["year", "measure"].includes(token.role) &&
    !isFormat(token);

/** "DVD", "paperback" and the like, which sellers add to a title. */
export const isFormat = ({ role, term }) =>
    role === "kind" && listedKind(term).knownBy === "title";

/** Whether a token marks a lot, or a broken, empty, graded or copied item. */
export const isUnusual = ({ role, term }) =>
    role === "form" || (role === "condition" && term === "broken");

/** Sellers lead with the name, and go on to details after a format, a year or "by": "Con Air (DVD) Action". */
function detailsStartOf(tokens) {
    const firstDetail = tokens
        .slice(tokens.findIndex(isNaming))
        .find(
            token =>
                isFormat(token) || token.role === "year" || token.term === "by",
        );
    return firstDetail?.start ?? Infinity;
}
