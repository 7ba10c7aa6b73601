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

/** The words that a model number makes needless: the kind for "Levi's 501", and the brand too for "iPhone 12". */
export function impliedWordsIn(words) {
    const name = nameOf(words);
    if (!name.some(isNumber)) return [];

    const hasOwnWord = tellingWordsIn(name).some(
        word => isFullWord(word) && !knownByOf(word),
    );
    return [
        ...words.filter(knownByOf),
        ...(hasOwnWord ? brandWordsIn(name) : []),
    ];
}
