// The words of a title that name its product.
import { brandWordsIn, knownByOf, tellingWordsIn } from "./lexicon.js";
import { isFullWord, isNumber, placesOf } from "./words.js";

// A brand and a model fit in a title's first few words: "canon ae 1 program".
const NAME_LENGTH = 4;

/** Any number after the first is a measure rather than a model: the 35 of "Canon AE-1 35mm". */
export function nameOf(words) {
    const model = words.find(isNumber);
    return words
        .slice(0, NAME_LENGTH)
        .filter(word => !isNumber(word) || word === model);
}

/** The name's number, and the codes that it makes with the initials beside it: "1893" and "1893s". */
export function modelOf(words) {
    const name = nameOf(words);
    const place = name.findIndex(isNumber);
    if (place < 0) return [];
    const parts = name.filter(
        (word, at) => Math.abs(at - place) <= 1 && !isFullWord(word),
    );
    return [...placesOf(parts).keys()].filter(word =>
        word.includes(name[place]),
    );
}

/** Whether a listing has the model and every word of `words`, or leaves out only what the model implies. */
export function saysAll(listing, words) {
    const model = modelOf(words);
    const has = word => listing.places.has(word);
    if (model.length === 0) return words.every(has);
    return (
        model.every(has) &&
        words.every(word => has(word) || isImplied(word, words, listing))
    );
}

/** "Levi's 501" implies jeans, and "iPhone 12" Apple, unless the listing names another kind or brand. */
function isImplied(word, words, listing) {
    const isOurs = other => words.includes(other);
    if (knownByOf(word)) return listing.words.filter(knownByOf).every(isOurs);

    // The "iPhone" of "Apple iPhone 12". "Tiffany 925" has no such word, and needs its brand.
    const beforeNumber = words.slice(0, words.findIndex(isNumber));
    const range = tellingWordsIn(beforeNumber).findLast(isFullWord);
    return (
        brandWordsIn(beforeNumber).includes(word) &&
        range !== undefined &&
        !knownByOf(range) &&
        brandWordsIn(listing.words).every(isOurs)
    );
}
