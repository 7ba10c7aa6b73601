// Mends typos and spacing, and completes a line's name. Another spelling is taken only
// if the listings that best fit the rest of the title use it.
import { isListedWord, lineCalled } from "./lexicon.js";
import { readProduct } from "./listing.js";
import { vocabularyOf } from "./vocabulary.js";
import { splitWords, wordsOf } from "./words.js";

const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
// Shorter words are one letter from too many others: "gold" and "golf", "Dune" and "Duke".
const TYPO_LENGTHS = { min: 5, max: 16 };
// Sellers mistype too, but a word in more than a few products plus this share of them is no typo.
const TYPO_PRODUCTS = { few: 3, share: 0.00005 };
// Nearly any two letters are a word in some title.
const MIN_HALF_LENGTH = 3;
// Each suspect costs some hundreds of index probes, and a title's first words matter most.
const MAX_SUSPECTS = 3;

/**
 * @typedef {object} Respelling
 * @property {string} typed A word of the title.
 * @property {string} meant What may have been meant: one word, or two.
 * @property {string[]} terms The terms that the title gains by it.
 */

/** The respellings whose terms the store knows, the commonest first. @returns {Promise<Respelling[]>} */
export async function findRespellings(db, title, { countOf, productCount }) {
    const { names, terms } = readProduct(title);
    const mended = names
        .filter(
            name =>
                countOf(name) <=
                TYPO_PRODUCTS.few + TYPO_PRODUCTS.share * productCount,
        )
        .slice(0, MAX_SUSPECTS)
        .flatMap(typed =>
            [...typosOf(typed), ...splitsOf(typed)].map(meant => ({
                typed,
                meant,
            })),
        );
    const completed = names.filter(lineCalled).map(typed => ({
        typed,
        meant: wordsOf(lineCalled(typed).name).join(" "),
    }));
    const possible = [...completed, ...mended];
    if (possible.length === 0) return [];

    const known = await vocabularyOf(
        db,
        possible.flatMap(({ meant }) => meant.split(" ")),
    );
    const usesOf = ({ meant }) =>
        Math.min(
            ...meant
                .split(" ")
                .map(word => known.countOf(word) || Number(isListedWord(word))),
        );
    return possible
        .filter(respelling => usesOf(respelling) > 0)
        .sort((a, b) => usesOf(b) - usesOf(a))
        .map(respelling => ({
            ...respelling,
            terms: readProduct(respelled(title, respelling)).terms.filter(
                term => !terms.includes(term),
            ),
        }))
        .filter(respelling => respelling.terms.length > 0);
}

/** The title, with each respelling that the `products` bear out. */
export function respell(typedTitle, respellings, products) {
    return respellings.reduce((title, respelling) => {
        const { typed, meant, terms } = respelling;
        const rest = readProduct(title).terms.filter(term => term !== typed);
        const fittest = fittestFor(rest, products);
        const usesOf = some =>
            fittest.filter(product =>
                some.every(term => product.terms.includes(term)),
            ).length;
        // Other letters may make another word, so a single use of the typed ones keeps them.
        const keepsLetters =
            typed === meant.replace(" ", "") || meant.endsWith(` ${typed}`);
        const isMeant =
            usesOf(terms) > usesOf([typed]) &&
            (keepsLetters || usesOf([typed]) === 0);
        return isMeant ? respelled(title, respelling) : title;
    }, typedTitle);
}

function respelled(title, { typed, meant }) {
    const found = splitWords(title).find(({ word }) => word === typed);
    return found
        ? title.slice(0, found.start) + meant + title.slice(found.end)
        : title;
}

function fittestFor(terms, products) {
    const fits = products.map(
        product => terms.filter(term => product.terms.includes(term)).length,
    );
    const best = Math.max(...fits);
    return products.filter((_, at) => fits[at] === best);
}

/** "mariokart" may be "mario kart". */
function splitsOf(word) {
    return cutsOf(word)
        .filter(halves => halves.every(half => half.length >= MIN_HALF_LENGTH))
        .map(halves => halves.join(" "));
}

/** The word with two letters swapped, or with one added, dropped or changed. */
export function typosOf(word) {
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
    const typos = new Set([
        ...swapped,
        ...edited.filter(
            typo => Math.max(typo.length, word.length) >= TYPO_LENGTHS.min,
        ),
    ]);
    typos.delete(word);
    return [...typos];
}

/** Each `[head, tail]` of a word. The head is never empty, since people rarely slip on the first letter. */
function cutsOf(word) {
    if (word.length > TYPO_LENGTHS.max) return [];
    return Array.from({ length: word.length }, (_, at) => [
        word.slice(0, at + 1),
        word.slice(at + 1),
    ]);
}
