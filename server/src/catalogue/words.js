import { foldText } from "@tagworth/rules/text";

// Letters and digits part, so that "AE-1", "AE 1" and "ae1" read alike. The index limits a word's length.
const LETTERS = /\p{L}(?:['’`´]?[\p{L}\p{M}]){0,39}/u;
const NUMBER = /\d{1,40}(?:[.,]\d{1,2}(?!\d))?/;
// The R of "5RII".
const LETTER_BEFORE_NUMERAL = /(?<=\d)[a-hj-z](?=(?:ii|iii|iv)\b)/;
const WORD = new RegExp(
    `${LETTER_BEFORE_NUMERAL.source}|${LETTERS.source}|${NUMBER.source}|[+&]`,
    "giu",
);

/**
 * @typedef {object} Word
 * @property {string} word Lower case and singular, without accents or apostrophes.
 * @property {number} start Where it begins in the text.
 * @property {number} end
 */

/** @returns {Word[]} */
export function splitWords(text) {
    return Array.from(text.matchAll(WORD), ({ 0: written, index }) => ({
        word: plainForm(written),
        start: index,
        end: index + written.length,
    })).filter(({ word }) => word !== "");
}

/** Every word of a text, in order: "Levi’s AE-1 Cameras" gives levi, ae, 1, camera. */
export function wordsOf(text) {
    return splitWords(text).map(({ word }) => word);
}

export function isNumber(word = "") {
    return word[0] >= "0" && word[0] <= "9";
}

function plainForm(written) {
    if (written === "&") return "and";
    if (written === "+") return "with";
    if (isNumber(written)) return written.replace(",", ".");
    return singular(foldText(written).replace(/\P{L}/gu, ""));
}

function singular(word) {
    if (word.length <= 3 || /(ss|us|lens|series)$/.test(word)) return word;
    return word.replace(/(?<=ss|x|ch|sh|lens)es$|s$/, "");
}
