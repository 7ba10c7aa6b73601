import { termOf } from "../../catalogue/lexicon.js";
import { tokensOf } from "../../catalogue/tokens.js";
import { wordsOf } from "../../catalogue/words.js";

/**
 * A line as OCR gave it (see `readText`), with these fields added.
 *
 * @typedef {object} TextLine
 * @property {string[]} words
 * @property {string} letters The words run together, since OCR drops spaces.
 * @property {Token[]} tokens
 * @property {number} across How far right of the picture's middle it is, once it is turned upright.
 * @property {number} down How far below the middle, likewise.
 * @property {number} weight How large and central it is. A picture's most prominent line weighs 1.
 */

const MAIN_LINES = 3;

/** @returns {TextLine[]} */
export function textLinesOf(picture, ocrLines) {
    const prominence = line => {
        const offCentre = Math.hypot(
            line.x / picture.width - 0.5,
            line.y / picture.height - 0.5,
        );
        return (line.height * (1 - offCentre)) ** 2;
    };
    const legible = ocrLines
        .map(line => ({ ...line, words: wordsOf(line.text) }))
        .map(line => ({ ...line, letters: line.words.join("") }))
        .filter(line => line.letters !== "");
    const greatest = Math.max(...legible.map(prominence));
    return legible.map(line => ({
        ...line,
        ...uprightPositionOf(line, picture),
        tokens: tokensOf(line.text),
        weight: prominence(line) / greatest,
    }));
}

function uprightPositionOf(line, { width, height }) {
    const [x, y] = [line.x - width / 2, line.y - height / 2];
    const radians = (line.degrees * Math.PI) / 180;
    const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
    return { across: x * cos + y * sin, down: y * cos - x * sin };
}

/** Whether a line is more than a price or a smudge. */
export const hasWords = line => /\p{L}{3}/u.test(line.letters);

/** A picture's most prominent lines of words, which are likely to hold a name. */
export function mainLines(lines) {
    return lines
        .filter(hasWords)
        .sort((a, b) => b.weight - a.weight)
        .slice(0, MAIN_LINES);
}

/** The letters of every two main lines run together, since a name can be split over two. */
export function joinedLines(lines) {
    const main = mainLines(lines);
    return main.flatMap(first =>
        main
            .filter(second => second !== first)
            .map(second => termOf(first.text + second.text)),
    );
}

/** Every run of neighbours in a list or a text, from `shortest` to `longest` long. */
export function runsOf(sequence, shortest, longest) {
    const runs = [];
    for (let length = shortest; length <= longest; length++)
        for (let start = 0; start + length <= sequence.length; start++)
            runs.push(sequence.slice(start, start + length));
    return runs;
}
