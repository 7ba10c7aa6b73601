// The store keeps each title's words as this file reads them. A change here needs a migration
// that fills comp_titles.word_vector and comp_words anew.
import { foldText } from "@tagworth/rules/text";

// What sellers write about anything at all.
const FILLER = new Set(
    `the an and of in on with w by to from new used brand vintage vtg rare nice great good excellent
     beautiful condition authentic genuine original tested working work free fast ship shipping size sz`.split(
        /\s+/,
    ),
);
// A shoe or a shirt is the same product in any size.
const SIZE =
    /\b(?:size|sz)[ :.]*(?:\d{1,2}(?:[.,]5)?|x*[sl]|m|small|medium|large)\b/g;
// So are jeans: "34x32", "W34 L32".
const WAIST_AND_LEG = /\bw?[2-4]\dw? ?(?:x ?l?|l)(?:2[6-9]|3[0-8])l?\b/g;
// "Mark 2", "mk2" and "MkII" all read as "II".
const MARK = /(?<![a-z])(?:mark|mk)[ .]?(2|3|4|ii|iii|iv)\b/g;
const NUMERALS = { 2: "ii", 3: "iii", 4: "iv" };
// Letters and digits part, so that "AE-1", "AE 1" and "ae1" read alike. The index limits a word's length.
const WORD = /\p{L}{1,50}|\d{1,50}(?:[.,]\d{1,2}(?!\d))?/gu;
// Up to this many letters beside a number are part of a code or a unit: "ms64", "16gb".
const MAX_CODE_LETTERS = 3;

/** A title's words in order: lower case, singular, without accents or filler. */
export function wordsOf(title) {
    const plain = foldText(title.replace(/['’`´™]/g, ""))
        .replace(WAIST_AND_LEG, " ")
        .replace(SIZE, " ")
        .replace(MARK, (_, mark) => ` ${NUMERALS[mark] ?? mark}`);
    return (plain.match(WORD) ?? [])
        .map(plainForm)
        .filter(word => !FILLER.has(word));
}

/** Where each word first stands. The two halves of a code also count as one word. */
export function placesOf(words) {
    const places = new Map();
    words.forEach((word, place) => {
        if (!places.has(word)) places.set(word, place);
        if (place > 0 && isCode(words[place - 1], word))
            places.set(words[place - 1] + word, place);
    });
    return places;
}

export function isNumber(word) {
    return word[0] >= "0" && word[0] <= "9";
}

/** Not a number, an initial or a unit, which turn up in titles of every kind. */
export function isFullWord(word) {
    return !isNumber(word) && word.length > 2;
}

function plainForm(word) {
    if (isNumber(word)) return word.replace(",", ".");
    const isPlural =
        word.length > 3 && word.endsWith("s") && !word.endsWith("ss");
    return isPlural ? word.replace(/(?<=ss|x|ch|sh)es$|s$/, "") : word;
}

function isCode(first, second) {
    const letters = isNumber(first) ? second : first;
    return (
        isNumber(first) !== isNumber(second) &&
        letters.length <= MAX_CODE_LETTERS
    );
}
