import { titlesOf } from "../titles.js";
import { readAmount } from "./amounts.js";
import { isFiller, meaningOf, VOCABULARY } from "./meanings.js";
import {
    namesIn,
    readPartOfName,
    readTitle,
    readWeekdays,
    readWholeName,
} from "./names.js";
import { readPeriod } from "./periods.js";
import { respell } from "./spelling.js";
import { phrasesOf, wordsOf } from "./words.js";

// Each such word is held against every title. A question with more is gibberish, and is refused at once.
const MOST_TITLE_WORDS = 20;
const MOST_TYPOS = 5;
const MONTH_FIRST_CURRENCIES = ["USD", "CAD"];

/** What would be lost in splitting a question into plain words. */
const SHORTHAND = [
    [/\bw\/o\b/gi, "without"],
    [/\bw\//gi, "with "],
    [/(?<=[a-z$])\/(?=item|sale|flip|day|week|wk|mo|year)/gi, " per "],
    [/(\$?\d+)\+/g, "at least $1"],
    [/ ['’](\d\d)\b/g, " 20$1"],
    [/(?<=\d\/\d+) ?[-–] ?(?=\d+\/)/g, " to "],
    [
        /(?<=\d|jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|ber|ary) ?[-–] ?(?=jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)/gi,
        " to ",
    ],
    [/\b(christmas|xmas|thanksgiving|black friday) week\b/gi, "week of $1"],
    [/(?<!\bi )\bsell[ -]?(through|thru)\b/gi, "sellthrough"],
    [/(?<=\b(last|this|on) )sat\b/gi, "saturday"],
    [/\byoy\b/gi, "year over year"],
    [/\b(total|my|all) costs\b/gi, "expenses"],
    [/^\W*((please|can you|now|and) )?list\b(?! price)/gi, "show"],
    [/\bcost of goods( sold)?/gi, "cogs"],
    [/\b(difference|comparison|better) between\b/gi, "compare"],
    [/\bp\/l\b/gi, "pnl"],
    [
        /(\d)(?:st|nd|rd|th)? (?:to|through|thru) (?:the )?(\d+)(?:st|nd|rd|th)\b(?! of)/gi,
        "$1-$2",
    ],
    [/\bpays\b(?! off)/gi, "makes"],
    [/\bstocks\b/gi, "stock market"],
];

/** Gives each word to the longest phrase that some reader understands. */
function cover(words, read) {
    const parts = [];
    const isFree = words.map(() => true);
    for (const phrase of phrasesOf(words)) {
        if (!isFree.slice(phrase.start, phrase.end).every(Boolean)) continue;
        const meaning =
            read(phrase) ??
            (phrase.words.length === 1 ? { isUnknown: true } : null);
        if (!meaning) continue;
        parts.push({ cues: [], ...phrase, ...meaning });
        isFree.fill(false, phrase.start, phrase.end);
    }
    return parts
        .filter(part => !part.isFiller)
        .sort((a, b) => a.start - b.start);
}

/**
 * Splits a question into its parts, in order. Every word ends up as filler, which is dropped, or in
 * a part, and a word that nothing explains is a part with `isUnknown`.
 */
export function readParts(question, summary) {
    const words = wordsOf(
        SHORTHAND.reduce(
            (text, [mark, meaning]) => text.replace(mark, meaning),
            question,
        ),
    );
    const names = namesIn(summary);
    const calendar = {
        today: summary.today,
        isDayFirst: !MONTH_FIRST_CURRENCIES.includes(summary.currency),
    };

    const read = phrase =>
        readWeekdays(phrase) ??
        readPeriod(phrase.plain, calendar) ??
        readWholeName(phrase, names) ??
        meaningOf(phrase.plain) ??
        readAmount(phrase.plain) ??
        readPartOfName(phrase, names.own) ??
        readPartOfName(phrase, names.lacking);
    const withoutTitles = cover(words, read);
    const unexplained = withoutTitles.filter(
        part => part.isUnknown || part.topic,
    );
    if (unexplained.length === 0 || unexplained.length > MOST_TITLE_WORDS)
        return { parts: withoutTitles, respelled: [] };

    const titles = titlesOf(summary);
    const readWithTitles = phrase => read(phrase) ?? readTitle(phrase, titles);
    const asTyped = cover(words, readWithTitles);
    const typos = asTyped.filter(part => part.isUnknown);
    if (typos.length === 0 || typos.length > MOST_TYPOS)
        return { parts: asTyped, respelled: [] };

    const knownWords = [
        ...[...names.own, ...names.lacking].flatMap(({ label }) =>
            wordsOf(label),
        ),
        ...VOCABULARY,
        ...titles.allWords(),
    ];
    const respelled = typos
        .map(({ words: [typed] }) => ({
            typed,
            meant: respell(typed, knownWords),
        }))
        .filter(({ meant }) => meant);
    const meantWords = words.map(
        word => respelled.find(({ typed }) => typed === word)?.meant ?? word,
    );

    return {
        parts: cover(meantWords, readWithTitles),
        respelled: respelled.filter(({ meant }) => !isFiller(meant)),
    };
}
