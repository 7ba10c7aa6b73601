import { wordsOf } from "../comps/words.js";
import { isFormatWord } from "./formats.js";
import { shareExplained, shareRead, splitWords } from "./print.js";

const YEAR = /^(19|20)\d\d$/;
const VERSION = /^([2-9]|ii|iii|iv|pro|max|plus|mini|lite)$/;
const COUNTING_WORD =
    /^(one|two|three|four|five|six|seven|eight|nine|first|second|third|fourth|fifth|sixth|seventh|eighth|ninth)$/;
const SELLER_WORDS =
    /^(a|book|ray|very|like|sealed|edition|widescreen|fullscreen|nwt|nib|euc|cib)$/;
// This many letters match some title by chance, so a title must show several times as many.
const CHANCE_LETTERS = 3;
// Sellers lead with the name. The author, the subtitle and the sales talk come later.
const WEIGHT_KEPT_PER_WORD = 0.75;
const NAME_WORDS = 2;

const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/**
 * How well a title fits the print on an item's pictures, a print for each. `fit` runs from 0 to 1,
 * and is high when the title is in the print (`read`) and the print is in the title (`explained`).
 */
export function fitOf(title, prints) {
    const words = weighWords(title, prints.flat()).filter(isPrintedOnItems);
    const lettersRead = sum(
        words.map(({ word, share }) => word.length * share),
    );
    const weights = words.map(
        ({ word }, place) => word.length * WEIGHT_KEPT_PER_WORD ** place,
    );
    const read =
        sum(words.map(({ share }, place) => share * weights[place])) /
        (sum(weights) || 1);
    const explained = Math.max(
        ...prints.map(print => shareExplained(print, title)),
    );
    return {
        // Covers carry more than their title, so `explained` counts for less.
        fit:
            (read * Math.sqrt(explained) * lettersRead) /
            (lettersRead + CHANCE_LETTERS),
        read,
        isNameRead: words.slice(0, NAME_WORDS).every(({ share }) => share > 0),
        words: words.map(({ word }) => word),
        isVersionInDoubt:
            words.some(isUnreadVersion) ||
            printsAnotherVersion(title, prints.flat()),
    };
}

function weighWords(title, print) {
    const isPrinted = letters =>
        print.some(line => line.letters.includes(letters));
    const isNumberPrinted = number =>
        print.some(line => numbersIn(line.text).includes(number));
    return splitWords(title).map((word, place, words) => {
        // One digit tells a model from the next, so a number is read exactly or not at all.
        if (!numbersIn(word).every(isNumberPrinted)) return { word, share: 0 };

        // A short word that lost its spaces is known by its neighbour.
        const pairs = [
            words.slice(place - 1, place + 1),
            words.slice(place, place + 2),
        ];
        const isPaired = pairs.some(
            pair => pair.length === 2 && isPrinted(pair.join("")),
        );
        if (isPaired) return { word, share: 1 };

        const initialShare = isInitialOf(word, words[place + 1], print)
            ? 1 / word.length
            : 0;
        return { word, share: shareRead(word, print) || initialShare };
    });
}

/** Whether the print has "P. Young" for Paul Young. */
function isInitialOf(name, surname, print) {
    return print.some(
        line =>
            line.words.includes(surname) &&
            new RegExp(`${name[0]}\\. ?${surname}`, "i").test(line.text),
    );
}

function isUnreadVersion({ word, share }) {
    return (
        share === 0 &&
        (/\d/.test(word) || VERSION.test(word) || COUNTING_WORD.test(word))
    );
}

/** Whether the print goes on where the title stops, as "Rocky II" does for "Rocky". */
function printsAnotherVersion(title, print) {
    const inTitle = word => wordsOf(title).includes(word);
    return print.some(line => {
        const words = wordsOf(line.text);
        return words.some(
            (word, place) =>
                VERSION.test(word) &&
                !inTitle(word) &&
                inTitle(words[place - 1]),
        );
    });
}

const numbersIn = text => text.match(/\d+/g) ?? [];

function isPrintedOnItems({ word }, place) {
    const isFiller = wordsOf(word).length === 0 || SELLER_WORDS.test(word);
    // A year that leads a title, as on a coin or a card, is part of the name.
    const isReleaseYear = place > 0 && YEAR.test(word);
    return !isFiller && !isReleaseYear && !isFormatWord(word);
}
