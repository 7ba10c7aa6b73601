// Gives each stretch of a title its role.
import { amountAt } from "./amounts.js";
import { withChildren } from "./children.js";
import { inContext, isMaker } from "./context.js";
import { listedBrand, phraseAt } from "./lexicon.js";
import { isNumber, splitWords } from "./words.js";

/**
 * @typedef {object} Token
 * @property {"brand"|"kind"|"part"|"name"|"model"|"year"|"variant"|"edition"|"descriptor"|"measure"|
 *     "size"|"quantity"|"condition"|"form"|"link"|"chatter"} role
 * @property {string} term The same however it was written: "TNF" and "North Face" are "thenorthface".
 * @property {number} start Where it stands in the title. "Denim jacket" is two tokens in one place.
 * @property {number} end
 */

// Up to this many letters beside a number are part of its code, as in "FM2" and "1878-CC".
const CODE_LETTERS = 2;
const MARKS = ["numeral", "letter", "generation"];
const STEMS = ["brand", "name", "model", "variant"];
const YEAR = /^(1[7-9]\d\d|20[0-3]\d)$/;

/** @returns {Token[]} */
export function tokensOf(title) {
    const words = withJoints(splitWords(title), title);
    const tokens = [];
    for (const [at, { start }] of words.entries()) {
        if (start < (tokens.at(-1)?.end ?? 0)) continue;
        const amount = amountAt(title, start);
        tokens.push(
            ...(amount ? [amount] : tokensAt(words, at, tokens, title)),
        );
    }
    return withChildren(withVariants(inContext(tokens, title), title), title);
}

/** A word `isJoined` to the one before it if at most a hyphen parts them. */
function withJoints(words, title) {
    return words.map(({ word, start, end }, at) => ({
        word,
        start,
        end,
        isJoined: at > 0 && /^-?$/.test(title.slice(words[at - 1].end, start)),
    }));
}

function tokensAt(words, at, before, title) {
    const { word, start, end } = words[at];
    const phrase = phraseAt(words, at);
    if (opensCode(words, at, phrase, before, title)) return codeAt(words, at);
    if (phrase && !repeatsBrand(phrase, before)) {
        const last = words[at + phrase.length - 1];
        return phrase.meaning.map(({ role, term }) => ({
            role,
            term,
            start,
            end: last.end,
        }));
    }
    const role = /^[a-z]$/.test(word) ? "letter" : "name";
    return [{ role, term: word, start, end }];
}

/** The X of "Xbox Series X box" ends the model's name, and does not spell the brand again. */
function repeatsBrand({ meaning: [{ role, term }] }, before) {
    return (
        role === "brand" &&
        before.at(-1)?.role === "generation" &&
        before.at(-2)?.term === term
    );
}

function opensCode(words, at, phrase, before, title) {
    const [{ word }, next] = words.slice(at, at + 2);
    if (phrase?.length > 1) return false;
    if (isNumber(word)) return !phrase || isSuffix(words, at + 1);
    if (word.length > CODE_LETTERS || !isNumber(next?.word)) return false;
    // "EF 50mm" is a name and a measure.
    if (!next.isJoined && amountAt(title, next.start)) return false;

    if (!phrase) return next.isJoined || !/^[smlx]$/.test(word);

    // The TI of "TI-84" is no generation, but the PS of "PS2" is still a brand.
    const [{ role, term }] = phrase.meaning;
    if (next.isJoined) return !listedBrand(term);

    const isStem = token => STEMS.includes(token.role) && !isMaker(token);
    return role === "generation" && !before.some(isStem);
}

/** A model number such as "FM2", and the variant that a letter after it makes: "FM2n". */
function codeAt(words, at) {
    const numberAt = isNumber(words[at].word) ? at : at + 1;
    const parts = words.slice(at, numberAt + 1);
    const term = parts.map(({ word }) => word).join("");
    const code = {
        role: YEAR.test(term) ? "year" : "model",
        term,
        start: parts[0].start,
        end: parts.at(-1).end,
    };
    if (!isSuffix(words, numberAt + 1)) return [code];

    const { word, start, end } = words[numberAt + 1];
    return [code, variantOf(code, { term: word, start, end })];
}

function isSuffix(words, at) {
    const [suffix, next] = words.slice(at, at + 2);
    if (!suffix || isNumber(suffix.word)) return false;
    if (suffix.word.length > CODE_LETTERS) return false;

    const role = phraseAt(words, at)?.meaning[0].role;
    if (suffix.isJoined) return !MARKS.includes(role);

    const opensNextWord =
        next?.isJoined || (suffix.word.length > 1 && isNumber(next?.word));
    return !role && !opensNextWord && /^([^mlx])\1?$/.test(suffix.word);
}

/** A numeral, a letter or a generation makes a variant of the name before it: "Shrek 2", "Pixel 6 Pro". */
function withVariants(tokens, title) {
    const read = [];
    for (const [at, token] of tokens.entries()) {
        const isMark = MARKS.includes(token.role);
        read.push(
            isMark ? readMark(token, read, tokens[at + 1], title) : token,
        );
    }
    return read;
}

function readMark(mark, before, next, title) {
    const as = (role, term = mark.term) => ({ ...mark, role, term });
    if (mark.term === "plus" && next?.role === "numeral")
        return as("link", "with");

    // "Lite" belongs to the name in "Switch console Lite" too, but "2" counts in "Switch console 2 games".
    const stem = before.findLast(
        ({ role, term }) =>
            STEMS.includes(role) ||
            (mark.role !== "generation" &&
                role !== "chatter" &&
                term !== "and"),
    );
    const isAfterModel =
        stem?.role === "variant" || listedBrand(stem?.term)?.maker;
    if (/^[sml]$/.test(mark.term) && !isAfterModel) return as("size");
    if (!STEMS.includes(stem?.role))
        return as(mark.role === "letter" ? "chatter" : "descriptor");

    // A model's generation is written "II". A digit after it counts something: "T480 8th gen".
    if (stem.role === "model" && isNumber(title[mark.start]))
        return as("descriptor");

    const isRepeat = stem.term.endsWith(`.${mark.term}`);
    const isInitial =
        mark.role === "letter" && stem.role === "brand" && !isAfterModel;
    return isRepeat || isInitial ? as("chatter") : variantOf(stem, mark);
}

function variantOf(stem, { term, start, end }) {
    return { role: "variant", term: `${stem.term}.${term}`, start, end };
}

/** What a variant is a variant of: "shrek" for "shrek.2". */
export function stemOf(variant) {
    return variant.slice(0, variant.lastIndexOf("."));
}
