// Compares the print read from a photo with a title, or with the print on another picture.
// The text reader drops spaces and misreads letters, so the unit is a run of three characters.
import { foldText } from "@tagworth/rules/text";
import { distance } from "fastest-levenshtein";

const RUN = 3;

/** A text's words, in lower case without accents or punctuation. */
export function splitWords(text) {
    return (
        foldText(text)
            .replace(/['’]/g, "")
            .match(/[a-z0-9]+/g) ?? []
    );
}

const squeeze = text => splitWords(text).join("");

/** Every stretch of `letters` from `shortest` to `longest` characters long. */
export function stretchesOf(letters, shortest, longest = shortest) {
    const stretches = [];
    for (let length = shortest; length <= longest; length++)
        for (let start = 0; start + length <= letters.length; start++)
            stretches.push(letters.slice(start, start + length));
    return stretches;
}

/** A picture's lines as `{text, words, letters, weight}`. The most prominent line weighs 1. */
export function printOn(picture, lines) {
    const prominence = line => {
        const offCentre = Math.hypot(
            line.x / picture.width - 0.5,
            line.y / picture.height - 0.5,
        );
        return (line.height * (1 - offCentre)) ** 2;
    };
    const legible = lines.filter(line => squeeze(line.text).length > 1);
    const greatest = Math.max(...legible.map(prominence));
    return legible.map(line => ({
        ...line,
        ...wordingOf(line.text),
        weight: prominence(line) / greatest,
    }));
}

const wordingOf = text => ({
    text,
    words: splitWords(text),
    letters: squeeze(text),
});

/** Whether a line is more than a price or a smudge. */
export const isWording = line => /[a-z]{3}/.test(line.letters);

export const textOf = print => print.map(line => line.text).join(" ");

/** How much of `word` is in the print, from 0 to 1. */
export function shareRead(word, print) {
    if (print.some(line => line.words.includes(word))) return 1;
    if (word.length < RUN) return 0;

    const runs = stretchesOf(word, RUN);
    const share =
        runs.filter(run => print.some(line => line.letters.includes(run)))
            .length / runs.length;
    const isOneLetterOff =
        word.length >= 5 &&
        print.some(line => line.words.some(read => distance(read, word) === 1));
    if (isOneLetterOff) return Math.max(share, 1 - 1 / word.length);
    return share >= 0.5 ? share : 0;
}

/** How much of the print `text` accounts for, from 0 to 1. Prominent lines count for more. */
export function shareExplained(print, text) {
    const { words, letters } = wordingOf(text);
    let explained = 0;
    let total = 0;
    for (const line of print) {
        const covered = new Array(line.letters.length).fill(
            words.includes(line.letters),
        );
        stretchesOf(line.letters, RUN).forEach((run, start) => {
            if (letters.includes(run)) covered.fill(true, start, start + RUN);
        });
        explained += line.weight * covered.filter(Boolean).length;
        total += line.weight * covered.length;
    }
    return total === 0 ? 0 : explained / total;
}
