import { foldText } from "@tagworth/rules/text";
import { NICKNAMES, SYNONYMS } from "../vocabulary/synonyms.js";

// Amounts and dates, such as $1,200.50 and 11/15, stay in one piece.
const WORD = /[$£€₹]?[\p{L}\p{N}]+(?:(?<=\d)[.,/-]\d+k?)*|[$%#&+]/gu;
const LONGEST_PHRASE = 12;

function lookupOf(table) {
    return new Map(
        Object.entries(table).flatMap(([word, others]) =>
            others.split(" ").map(other => [other, word]),
        ),
    );
}

const synonyms = lookupOf(SYNONYMS);
const nicknames = lookupOf({ ...NICKNAMES, and: "&" });

export const foldWords = text => foldText(text).replace(/['’‘`]/g, "");

export const wordsOf = text => foldWords(text).match(WORD) ?? [];

export function singular(word) {
    if (/\ds$/.test(word)) return word.slice(0, -1);
    if (word.length <= 3 || /(ss|us|is)$/.test(word)) return word;
    return word.replace(/ies$/, "y").replace(/(?<=ch|sh|ss|x)es$|s$/, "");
}

const inTable = (table, word) =>
    table.get(word) ?? table.get(singular(word)) ?? singular(word);

/** The word that the vocabulary uses for this one: "spent" gives "pay". */
export const plainWord = word => inTable(synonyms, word);

/** The form in which names and titles are compared, so that "hoodies" finds "Hoodie" and "ae1" finds "AE-1". */
export function nameKey(word) {
    return inTable(nicknames, word)
        .replace(/(ie|is|i)$/, "y")
        .replace(/(?<=[a-z])(?=\d)/g, " ");
}

/** A text that holds none of these has no word with this `nameKey`. */
export function stemsOf(key) {
    const others = [...nicknames.keys()].filter(
        word => nicknames.get(word) === key,
    );
    return [key.replace(/y$/, ""), ...others];
}

/** Every run of neighbouring words, longest first. */
export function phrasesOf(words) {
    const plain = words.map(plainWord);
    const keys = words.map(nameKey);
    const phrases = [];
    for (
        let length = Math.min(words.length, LONGEST_PHRASE);
        length > 0;
        length--
    ) {
        for (let start = 0; start + length <= words.length; start++) {
            const end = start + length;
            phrases.push({
                start,
                end,
                words: words.slice(start, end),
                plain: plain.slice(start, end).join(" "),
                key: keys.slice(start, end).join(" "),
                wordBefore: plain[start - 1] ?? "",
                twoWordsBefore: plain
                    .slice(Math.max(start - 2, 0), start)
                    .join(" "),
            });
        }
    }
    return phrases;
}
