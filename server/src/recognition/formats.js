// A film's disc, tape and novel share their title and often their cover, but not their price.
import { splitWords, textOf } from "./print.js";

/** The words that name each format in a title, and the kinds that it looks like. */
const FORMATS = [
    {
        words: ["paperback", "hardcover", "hardback"],
        kinds: ["book", "textbook", "comic book"],
    },
    { words: ["dvd"], kinds: ["DVD"] },
    { words: ["blu", "bluray"], kinds: ["Blu-ray"] },
    { words: ["vhs"], kinds: ["VHS tape"] },
    { words: ["cd"], kinds: ["CD"] },
    { words: ["lp"], kinds: ["vinyl record"] },
];
// The true format is seldom further than this behind the likeliest.
const MAX_LIKENESS_BEHIND = 0.02;

export const isFormatWord = word =>
    FORMATS.some(format => format.words.includes(word));

/** Whether a title names only formats that the item neither looks like nor has printed on it. */
export function isWrongFormat(title, sights, print) {
    const printed = formatsIn(textOf(print));
    const likenessOf = format =>
        sights.find(sight => format.kinds.includes(sight.name)).likeness;
    const best = Math.max(...FORMATS.map(likenessOf));
    const named = formatsIn(title);
    return (
        named.length > 0 &&
        named.every(
            format =>
                !printed.includes(format) &&
                best - likenessOf(format) > MAX_LIKENESS_BEHIND,
        )
    );
}

export function differInFormat(firstTitle, secondTitle) {
    const [first, second] = [firstTitle, secondTitle].map(formatsIn);
    return (
        first.length > 0 &&
        second.length > 0 &&
        !first.some(format => second.includes(format))
    );
}

function formatsIn(title) {
    const words = splitWords(title);
    return FORMATS.filter(format =>
        format.words.some(word => words.includes(word)),
    );
}
