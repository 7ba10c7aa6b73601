// Finds a listing's words in OCR text, which drops spaces and misreads letters.
import { sumOf } from "@tagworth/rules/lists";
import search from "approx-string-match";
import { termOf } from "../../catalogue/lexicon.js";

/**
 * A stretch of a line's letters, and the `share` of a token that it spells.
 *
 * @typedef {{line: TextLine, start: number, end: number, share: number}} TextMatch
 */

// Fewer letters than this turn up inside other words by chance.
const MIN_LETTERS = 4;
// With more errors than one in this many letters, a word is as likely another.
const LETTERS_PER_ERROR = 5;

/**
 * Gives a function that adds to each of a title's tokens its `matches` in the lines, and the share
 * of it that was `read`. Listings share most of their words, so each is looked for once.
 */
export function textMatcher(lines) {
    const found = new Map();
    function find(letters) {
        if (!found.has(letters))
            found.set(letters, findLetters(letters, lines));
        return found.get(letters);
    }

    return tokens =>
        tokens.map((token, at) => {
            const { letters } = token;
            const pairs = [
                tokens[at - 1] && tokens[at - 1].letters + letters,
                tokens[at + 1] && letters + tokens[at + 1].letters,
            ];
            // A short word that lost its spaces is known by its neighbour. So is the 2 of a sequel from that of "2 discs".
            const alone = find(letters).filter(
                ({ line }) =>
                    token.role !== "variant" || line.letters === letters,
            );
            const spelled = [...alone, ...pairs.filter(Boolean).flatMap(find)]
                .map(match => ({
                    ...match,
                    share: 1 - match.errors / letters.length,
                }))
                .filter(({ share }) => share > 1 / 2);

            const matches = [
                ...spelled,
                ...otherSpellings(token, lines, find),
                ...overTwoLines(letters, lines),
            ];
            return {
                ...token,
                matches,
                read: Math.max(0, ...matches.map(({ share }) => share)),
            };
        });
}

/** How much of one picture's text the tokens account for, from 0 to 1. Prominent lines count for more. */
export function shareExplained(lines, tokens) {
    const matches = tokens.flatMap(token => token.matches);
    const lettersExplained = line => {
        const isCovered = new Uint8Array(line.letters.length);
        for (const match of matches)
            if (match.line === line) isCovered.fill(1, match.start, match.end);
        return sumOf(isCovered, Number);
    };
    const total = sumOf(lines, line => line.weight * line.letters.length);
    return (
        total &&
        sumOf(lines, line => line.weight * lettersExplained(line)) / total
    );
}

/** One digit tells a model from the next, so numbers must be read exactly. */
function findLetters(letters, lines) {
    const numbers = letters.match(/[\d.]+/g) ?? [];
    const maxErrors = Math.floor(letters.length / LETTERS_PER_ERROR);
    const isDistinct = letters.length >= MIN_LETTERS || numbers.length > 0;
    // With more pieces than errors, a match has one piece whole. That spares most lines the slow search.
    const pieces = piecesOf(letters, maxErrors + 1);
    return lines
        .filter(line => pieces.some(piece => line.letters.includes(piece)))
        .filter(line =>
            (isDistinct ? numbers : [letters]).every(word =>
                line.words.includes(word),
            ),
        )
        .flatMap(line =>
            search(line.letters, letters, maxErrors).map(match => ({
                ...match,
                line,
            })),
        );
}

function piecesOf(text, count) {
    const cutAt = n => Math.floor((n * text.length) / count);
    return Array.from({ length: count }, (_, n) =>
        text.slice(cutAt(n), cutAt(n + 1)),
    );
}

/** "PS4" for "PlayStation 4", or "Season Two" for "Season 2". */
function otherSpellings({ term }, lines, find) {
    return lines.flatMap(line =>
        line.tokens
            .filter(printed => printed.term === term)
            .flatMap(({ start, end }) =>
                find(termOf(line.text.slice(start, end))),
            )
            .map(match => ({ ...match, share: 1 })),
    );
}

function overTwoLines(letters, lines) {
    const pieces = lines.filter(
        line =>
            line.letters.length >= MIN_LETTERS &&
            line.letters.length < letters.length,
    );
    const heads = pieces.filter(line => letters.startsWith(line.letters));
    const tails = pieces.filter(line => letters.endsWith(line.letters));
    const longest = some =>
        Math.max(0, ...some.map(line => line.letters.length));
    const share = Math.min(
        1,
        (longest(heads) + longest(tails)) / letters.length,
    );
    if (share <= 1 / 2) return [];
    return [...heads, ...tails].map(line => ({
        line,
        start: 0,
        end: line.letters.length,
        share,
    }));
}
