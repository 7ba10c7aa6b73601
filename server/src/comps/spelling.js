// Mends typos and spacing. The store's vocabulary suggests another spelling, and it is taken only
// if the listings that best fit the rest of the title use it.
import { vocabularyOf } from "./vocabulary.js";
import { isNumber } from "./words.js";

const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
// Shorter words are one letter from too many others: "gold" and "golf", "Dune" and "Duke".
const TYPO_LENGTHS = { min: 5, max: 16 };
// Sellers mistype too, but a word in more than a few titles plus this share of them is no typo.
const TYPO_TITLES = { few: 5, share: 0.0001 };
// Nearly any two letters are a word in some title.
const MIN_HALF_LENGTH = 3;

/** Each `{ typed, meant }` whose `meant` the store knows. Both are lists of words. */
export async function findRespellings(db, words) {
    const { countOf, titleCount } = await vocabularyOf(db, words);
    const isSuspect = word =>
        !isNumber(word) &&
        countOf(word) <= TYPO_TITLES.few + TYPO_TITLES.share * titleCount;
    const possible = [
        ...joinsOf(words),
        ...words.filter(isSuspect).flatMap(word =>
            [...slipsOf(word), ...splitsOf(word)].map(meant => ({
                typed: [word],
                meant,
            })),
        ),
    ];

    const known = await vocabularyOf(
        db,
        possible.flatMap(({ meant }) => meant),
    );
    const countIn = ({ meant }) => Math.min(...meant.map(known.countOf));
    return possible
        .filter(respelling => countIn(respelling) > 0)
        .sort((a, b) => countIn(b) - countIn(a));
}

/** The words, with each respelling that the listings bear out. */
export function respell(typedWords, respellings, listings) {
    return respellings.reduce((words, { typed, meant }) => {
        const place = words.findIndex((_, start) =>
            typed.every((word, offset) => words[start + offset] === word),
        );
        if (place < 0) return words;

        const fittest = fittestFor(
            words.toSpliced(place, typed.length),
            listings,
        );
        const usesOf = spelling =>
            fittest.filter(({ places }) =>
                spelling.every(word => places.has(word)),
            ).length;
        // Other letters may make another word, so a single use of the typed ones keeps them.
        const isOnlySpacing = typed.join("") === meant.join("");
        const isMeant =
            usesOf(meant) > usesOf(typed) &&
            (isOnlySpacing || usesOf(typed) === 0);
        return isMeant ? words.toSpliced(place, typed.length, ...meant) : words;
    }, typedWords);
}

function fittestFor(words, listings) {
    const fits = listings.map(
        ({ places }) => words.filter(word => places.has(word)).length,
    );
    const best = Math.max(...fits);
    return listings.filter((_, at) => fits[at] === best);
}

/** "corning ware" may be "corningware". */
function joinsOf(words) {
    return words
        .slice(1)
        .map((word, before) => [words[before], word])
        .filter(pair => !pair.some(isNumber))
        .map(pair => ({ typed: pair, meant: [pair.join("")] }));
}

/** "gameboy" may be "game boy". */
function splitsOf(word) {
    return cutsOf(word).filter(halves =>
        halves.every(half => half.length >= MIN_HALF_LENGTH),
    );
}

/** The word with two letters swapped, or with one added, dropped or changed. */
function slipsOf(word) {
    const cuts = cutsOf(word);
    const swapped = cuts.map(
        ([head, tail]) =>
            head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2),
    );
    const edited = cuts.flatMap(([head, tail]) => [
        head + tail.slice(1),
        ...LETTERS.map(letter => head + letter + tail),
        ...LETTERS.map(letter => head + letter + tail.slice(1)),
    ]);
    const slips = new Set([
        ...swapped,
        ...edited.filter(
            slip => Math.max(slip.length, word.length) >= TYPO_LENGTHS.min,
        ),
    ]);
    slips.delete(word);
    return [...slips].map(slip => [slip]);
}

/** Each `[head, tail]` of a word. The head is never empty, since people rarely slip on the first letter. */
function cutsOf(word) {
    if (word.length > TYPO_LENGTHS.max) return [];
    return Array.from({ length: word.length }, (_, at) => [
        word.slice(0, at + 1),
        word.slice(at + 1),
    ]);
}
