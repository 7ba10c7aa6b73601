import { distance } from "fastest-levenshtein";
import { NEAR_WORDS } from "../vocabulary/synonyms.js";
import { singular } from "./words.js";

// In a shorter word, one other letter usually makes another real word: boots, books; coats, costs.
const LETTERS_FOR_ONE_EDIT = 6;
const LETTERS_FOR_TWO_EDITS = 9;
const SHORTEST_SLIP = 3;

const sortedLetters = word => [...word].sort().join("");
const undoubled = word => word.replace(/(.)\1+/g, "$1");

function isSlipFor(typed, word) {
    if (undoubled(typed) === undoubled(word)) return true;

    const edits = distance(typed, word);
    if (edits === 1)
        return (
            typed.length >= LETTERS_FOR_ONE_EDIT ||
            (typed.length > SHORTEST_SLIP && word.length > typed.length)
        );
    return (
        edits === 2 &&
        (typed.length >= LETTERS_FOR_TWO_EDITS ||
            sortedLetters(typed) === sortedLetters(word))
    );
}

/** The known word that `typed` was most likely meant to be, or null. Earlier words win a tie. */
export function respell(typed, knownWords) {
    if (typed.length < SHORTEST_SLIP || /\d/.test(typed)) return null;

    const [, near] =
        Object.entries(NEAR_WORDS).find(([word]) => word === singular(typed)) ??
        [];
    if (knownWords.includes(near)) return near;
    if (knownWords.includes(typed)) return null;

    const slips = knownWords
        .filter(word => word[0] === typed[0] && !/\d/.test(word))
        .flatMap(word => [word, `${word}s`])
        .filter(word => isSlipFor(typed, word));
    const unlikeliness = word =>
        sortedLetters(typed) === sortedLetters(word)
            ? 0
            : distance(typed, word);
    return slips.sort((a, b) => unlikeliness(a) - unlikeliness(b))[0] ?? null;
}
