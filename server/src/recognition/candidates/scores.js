// Scores products by how well their names fit the item's text, helped on a cover by the image model.
import { sumOf } from "@tagworth/rules/lists";
import { isGameSystem } from "../../catalogue/gameSystems.js";
import { listedKind } from "../../catalogue/lexicon.js";
import { stemOf } from "../../catalogue/tokens.js";
import { productsAmong, UNRELATED_ARTWORK } from "./groups.js";
import { isNaming, isUnusual, isVersion } from "./listings.js";
import { shareExplained, textMatcher } from "./textMatch.js";
import { isCoverKind } from "../evidence/kind.js";
import { linesOf } from "../evidence/views.js";

/**
 * A Candidate whose tokens say how much of each was `read`, with these fields added.
 *
 * @typedef {object} ScoredCandidate
 * @property {number} read The share of its name that is in the text.
 * @property {number} score About 0 to 1.
 * @property {boolean} isVersionInDoubt
 */

// This many letters match some name by chance, so a name must show several times as many.
const CHANCE_LETTERS = 3;
// A name's first words matter most. The author and the subtitle come later.
const WEIGHT_KEPT_PER_WORD = 0.75;
// So that a cover's picture of 0.9 reaches a certain score by itself.
const ARTWORK_WEIGHT = 2;
// The F of "Sue F. Miller" makes no other version of the book.
const INITIAL = /^\D+\.[a-z]$/;

/** The products that the listings support, best first. @returns {ScoredCandidate[]} */
export function scoreProducts(found, views, appearance) {
    const lines = linesOf(views);
    const match = textMatcher(lines);
    const listings = found
        .map(listing => ({ ...listing, tokens: match(listing.tokens) }))
        .filter(listing => fitsItem(listing, appearance));

    return productsAmong(
        listings,
        product =>
            !printsAnotherVersion(product, lines) && !isOnlyLogo(product),
    )
        .map(product => scored(product, views, appearance))
        .sort((a, b) => b.score - a.score);
}

/** A disc is not the tape of the same film. Nor is it a lot or a broken one, unless its own title says so. */
function fitsItem({ product, tokens }, { mayBe }) {
    const formats = product.kinds.filter(kind => isCoverKind(listedKind(kind)));
    return (
        (formats.length === 0 || product.kinds.some(mayBe)) &&
        tokens.filter(isUnusual).every(token => token.read > 0)
    );
}

function scored(product, views, { isCover }) {
    const words = product.tokens.filter(isNaming);
    const weights = words.map(
        ({ letters }, place) => letters.length * WEIGHT_KEPT_PER_WORD ** place,
    );
    const read =
        sumOf(
            words.map((word, place) => word.read * weights[place]),
            Number,
        ) / (sumOf(weights, Number) || 1);
    const lettersRead = sumOf(words, word => word.read * word.letters.length);
    const explained = Math.max(
        ...views.map(view => shareExplained(view.lines, product.tokens)),
    );
    // An item carries more text than its name, so `explained` counts for less.
    const textScore =
        (read * Math.sqrt(explained) * lettersRead) /
        (lettersRead + CHANCE_LETTERS);

    const similarity = Math.max(
        ...product.listings.map(listing => listing.similarity ?? 0),
    );
    const artworkScore = isCover
        ? ARTWORK_WEIGHT * Math.max(0, similarity - UNRELATED_ARTWORK)
        : 0;
    return {
        ...product,
        read,
        score: textScore + artworkScore,
        isVersionInDoubt: words.some(
            word => (isVersion(word) || isGameSystem(word)) && word.read === 0,
        ),
    };
}

/** Whether the text goes on where the name stops, as "Rocky II" does for "Rocky". */
function printsAnotherVersion({ terms }, lines) {
    return lines
        .flatMap(line => line.tokens)
        .filter(({ role, term }) => role === "variant" && !terms.includes(term))
        .some(
            ({ term }) => terms.includes(stemOf(term)) && !INITIAL.test(term),
        );
}

/** A console's logo is on every game and accessory that is made for it. */
function isOnlyLogo({ tokens }) {
    return (
        tokens.some(isGameSystem) &&
        !tokens.some(({ role, read }) => role === "name" && read > 0)
    );
}
