import { foldText } from "@tagworth/rules/text";
import { splitWords, wordsOf } from "../../catalogue/words.js";
import { NICKNAMES, SYNONYMS } from "../vocabulary/synonyms.js";

// The catalogue would drop these, so they are spelled out for it.
const SIGNS = [
    [/\b([wt]hat)['’]?s\b/gi, "$1 is"],
    [/%/g, " percent "],
    [/#/g, " number "],
    [/\+/g, " plus "],
    [/ [-–] /g, " to "],
    [/[$£€₹](?!\d)/g, " dollars "],
];
// Where the catalogue parts what a question needs whole: "Q3", "15th", "1,200" and "11/15".
const JOINT = /^(\d[,./-]?\d|\d\p{L}|\p{L}\d)$/u;

export const fold = text => foldText(text).replace(/['’`´]/g, "");

// The catalogue leaves "supplies" as "supplie".
const withY = word => word.replace(/ie$/, "y");

/** The words by which names and titles are compared, so that "posh" finds Poshmark and "ae1" finds "AE-1". */
export const keysOf = text =>
    wordsOf(text).map(word => NICKNAMES.get(word) ?? withY(word));

/** Each word as `{typed, plain}`. `plain` is the vocabulary's word for it: "spent" gives "pay". */
export function readWords(question) {
    const text = SIGNS.reduce((all, sign) => all.replace(...sign), question);
    const spans = [];
    for (const { word, start, end } of splitWords(text)) {
        const last = spans.at(-1);
        if (last && JOINT.test(text.slice(last.end - 1, start + 1)))
            spans.push({ start: spans.pop().start, end });
        else if (/[$£€₹]/.test(text.charAt(start - 1)))
            spans.push({ start: start - 1, end });
        else spans.push({ word: withY(word), start, end });
    }
    return spans.map(({ word, start, end }) => {
        const typed = fold(text.slice(start, end));
        const plain =
            SYNONYMS.get(typed) ?? SYNONYMS.get(word) ?? word ?? typed;
        return { typed, plain };
    });
}
