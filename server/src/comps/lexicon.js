// Which of a title's words name a brand or a kind of thing, and which only describe it.
import { KINDS } from "../recognition/kindList.js";
import { BRANDS } from "./brands.js";
import { wordsOf } from "./words.js";

export const KIND_WORDS = new Set(KINDS.flatMap(kind => wordsOf(kind.name)));

export const DESCRIPTIONS = new Set(
    wordsOf(`men women ladies kids boys girls baby unisex old antique retro small medium large long
        black white grey gray red blue green yellow orange pink purple brown beige navy gold silver sterling
        leather wool cotton silk linen denim wood wooden metal steel plastic ceramic electric wireless
        lot set pair tool jewelry clothes`),
);

// Of the kinds that end in one noun, the first listed decides.
const knownByNoun = new Map(
    KINDS.toReversed().map(kind => [wordsOf(kind.name).at(-1), kind.knownBy]),
);

const brandsByFirstWord = new Map();
for (const brand of BRANDS.map(wordsOf)) {
    brandsByFirstWord.set(brand[0], [
        ...(brandsByFirstWord.get(brand[0]) ?? []),
        brand,
    ]);
}

/** What identifies a thing that `noun` names: "brand", "model" or "title". Undefined if it names no kind. */
export function knownByOf(noun) {
    return knownByNoun.get(noun);
}

/** The words of every brand that stands whole among `words`. */
export function brandWordsIn(words) {
    const standsAt = (brand, place) =>
        brand.every((word, offset) => words[place + offset] === word);
    return words.flatMap(
        (word, place) =>
            brandsByFirstWord
                .get(word)
                ?.filter(brand => standsAt(brand, place))
                .flat() ?? [],
    );
}

/** The words that say what a thing is, rather than who made it or how it looks. */
export function tellingWordsIn(words) {
    const brand = brandWordsIn(words);
    return words.filter(
        word => !brand.includes(word) && !DESCRIPTIONS.has(word),
    );
}
