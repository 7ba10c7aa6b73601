import {
    DESCRIPTIONS,
    KIND_WORDS,
    brandWordsIn,
    knownByOf,
    tellingWordsIn,
} from "./lexicon.js";
import { isNumber } from "./words.js";

// The lists can't hold every brand and kind. With this few other words, a title's listings decide.
const FEW_WORDS = 2;
// Listings of one product repeat each other. Where under this share of their words is common to
// most of them, they have only a brand or a kind in common.
const MIN_AGREEMENT = 0.5;

/** Whether a title stops short of naming a product: "dress", "Nike", "Canon film camera". */
export function isVague({ words }, sales) {
    const brand = brandWordsIn(words);
    const telling = tellingWordsIn(words);
    const knownBy = knownByOf(telling.findLast(knownByOf));
    const others = telling.filter(word => !KIND_WORDS.has(word));
    if (others.length === 0) {
        // Beside a brand, enough plain words make a name: "Pokémon Yellow Game Boy".
        return (
            brand.length === 0 ||
            (knownBy !== "brand" && words.length - brand.length <= FEW_WORDS)
        );
    }
    const saysEnough =
        others.length > FEW_WORDS || brand.length > 0 || hasModelNumber(words);
    if (saysEnough) return false;

    const listings = sales
        .map(sale => sale.listing)
        .filter(({ places }) => others.every(word => places.has(word)));
    const needsBrand = knownBy === "brand" || knownBy === "model";
    return needsBrand
        ? !leadsMost(others[0], listings)
        : isLoosePhrase(words, listings);
}

/** One word of a longer title, or two that all sorts of listings use. */
function isLoosePhrase(words, listings) {
    if (words.length > FEW_WORDS) return false;

    const isFragment =
        words.length === 1 &&
        listings.every(listing => listing.words.length > 1);
    const isOneProduct =
        agreementOf(listings) >= MIN_AGREEMENT || opensOneKind(words, listings);
    return isFragment || !isOneProduct;
}

/** However wordy its listings, "Kindle Paperwhite" opens most of them, and they name no kind but e-readers. */
function opensOneKind([first], listings) {
    const opened = listings.filter(
        ({ words }) => tellingWordsIn(words)[0] === first,
    );
    const kinds = new Set(
        opened.flatMap(({ words }) => words.find(knownByOf) ?? []),
    );
    return opened.length > listings.length / 2 && kinds.size <= 1;
}

/** The 501 of "501 jeans", but not the 35 of "35mm camera". */
function hasModelNumber(words) {
    const isUnit = word =>
        word !== undefined && !isNumber(word) && word.length <= 2;
    return words.some(
        (word, place) => isNumber(word) && !isUnit(words[place + 1]),
    );
}

/** Sellers lead with a brand, the "Mavi" of "Mavi jeans", and not with the "cordless" of "cordless drill". */
function leadsMost(word, listings) {
    const led = listings.filter(
        ({ words }) => words.find(other => !DESCRIPTIONS.has(other)) === word,
    );
    return led.length > listings.length / 2;
}

function agreementOf(listings) {
    const counts = new Map();
    for (const { places } of listings) {
        for (const word of places.keys())
            counts.set(word, (counts.get(word) ?? 0) + 1);
    }
    const isCommon = word => counts.get(word) > listings.length / 2;
    const shares = listings.map(
        ({ words }) => words.filter(isCommon).length / words.length,
    );
    return shares.reduce((sum, share) => sum + share / shares.length, 0);
}
