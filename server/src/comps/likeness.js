import { brandWordsIn, tellingWordsIn } from "./lexicon.js";
import {
    amountRatioOf,
    areIncomparable,
    differencesOf,
    traitsOf,
} from "./traits.js";
import { isNumber, placesOf, wordsOf } from "./words.js";

// Sellers lead with the name, so the twentieth word weighs half as much as the first.
const WEIGHT_LOSS_PER_PLACE = 0.05;
// A listing that adds words is closer than one that lacks them.
const EXTRA_WORDS_SHARE = 1 / 3;
// What is left of a likeness for each trait that differs.
const DIFFERENCE_FACTOR = 0.75;
// A set of six says much of a set of four, and under a quarter of the amount is another product.
const AMOUNT = { power: 0.15, minRatio: 0.25 };

/** A title as the matcher sees it. `words` replaces its own once they are respelled. */
export function readListing({ title, condition, words = wordsOf(title) }) {
    return {
        words,
        places: placesOf(words),
        traits: traitsOf(title, condition, words),
    };
}

/**
 * How like the `wanted` listing another is: a `likeness` from 0 to 1, which is 1 only for the same
 * words, and whether it `isVariant`, such as a lot, an accessory or another generation.
 */
export function compare(wanted, other, rarityOf) {
    if (areIncomparable(wanted.traits, other.traits))
        return { likeness: 0, isVariant: true };

    const differences = [
        ...differencesOf(wanted.traits, other.traits),
        isMadeFor(other, wanted) || isMadeFor(wanted, other),
        addsSuffixTo(other, wanted) || addsSuffixTo(wanted, other),
        renumbers(other, wanted),
        onlyMentions(other, wanted),
    ].filter(Boolean).length;
    const amountRatio = amountRatioOf(wanted.traits, other.traits);
    return {
        likeness:
            shareFoundIn(other, wanted, rarityOf) ** (1 - EXTRA_WORDS_SHARE) *
            shareFoundIn(wanted, other, () => 1) ** EXTRA_WORDS_SHARE *
            amountRatio ** AMOUNT.power *
            DIFFERENCE_FACTOR ** differences,
        isVariant: differences > 0 || amountRatio < AMOUNT.minRatio,
    };
}

/** The share of `listing`'s words, by weight, that `holder` has too. */
function shareFoundIn(holder, listing, rarityOf) {
    let found = 0;
    let total = 0;
    for (const [word, place] of listing.places) {
        const weight = rarityOf(word) / (1 + WEIGHT_LOSS_PER_PLACE * place);
        total += weight;
        if (holder.places.has(word)) found += weight;
    }
    return total > 0 ? found / total : 0;
}

/** "Grip for Canon AE-1" is made for "Canon AE-1". */
function isMadeFor(listing, product) {
    const afterFor = word =>
        listing.places.get(word) > listing.places.get("for");
    return (
        listing.places.has("for") &&
        !product.places.has("for") &&
        product.words.slice(0, 2).every(afterFor)
    );
}

/** "Sony A7R" adds a suffix to "Sony A7", and "Shrek 2" to "Shrek". */
function addsSuffixTo(listing, product) {
    return listing.traits.suffixes.some(
        ({ stem, suffix }) =>
            product.places.has(stem) && !product.places.has(suffix),
    );
}

/** "PlayStation 5 with 4 games" has both words of "PlayStation 4", but another number where the model's goes. */
function renumbers(listing, { words }) {
    const place = words.findIndex(isNumber);
    if (place < 1 || !listing.places.has(words[place])) return false;

    const model = words[place];
    const theirs =
        listing.words[listing.places.get(words[place - 1]) + 1] ?? "";
    return (
        isNumber(theirs) && theirs.length === model.length && theirs !== model
    );
}

/** "Halo 3 Xbox 360" has a name of its own before it comes to a bare brand and model, "Xbox 360". */
function onlyMentions(listing, { words }) {
    if (words.length !== 2 || !brandWordsIn(words).includes(words[0]))
        return false;

    const before = listing.words.slice(0, listing.places.get(words[0]) ?? 0);
    return tellingWordsIn(before).length > 1;
}
