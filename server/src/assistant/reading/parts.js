// Cuts a question into parts. The longest phrase that means something takes its words.
import { has, only } from "../patterns.js";
import { readAmount } from "./amounts.js";
import {
    MARKETPLACES,
    namesIn,
    readPartOfName,
    readText,
    readWeekdays,
    readWholeName,
} from "./names.js";
import { readPeriod } from "./periods.js";
import { meaningOf } from "./phrases.js";
import { meantBy } from "./spelling.js";
import { keysOf, readWords } from "./words.js";

const LONGEST_PHRASE = 10;
// A question with more unknown words than this is not worth searching for typos.
const MOST_TYPOS = 3;
const MONTH_FIRST_CURRENCIES = ["USD", "CAD"];

/** Every run of neighbouring words. */
function phrasesOf(words) {
    const keys = words.map(({ typed }) => keysOf(typed));
    return words.flatMap((_, start) =>
        words.slice(start, start + LONGEST_PHRASE).map((__, more) => {
            const end = start + more + 1;
            const run = words.slice(start, end);
            return {
                start,
                end,
                words: run,
                text: run.map(({ typed }) => typed).join(" "),
                plain: run.map(({ plain }) => plain).join(" "),
                keys: keys.slice(start, end).flat(),
                wordBefore: words[start - 1]?.plain ?? "",
            };
        }),
    );
}

/** The readings that cover a question, in its order. Of two that overlap, the longer wins, or else the earlier reader's. */
function readingsOf(words, readers) {
    const all = phrasesOf(words).flatMap(phrase => {
        const order = readers.findIndex(read => read(phrase));
        return order === -1 ? [] : { ...phrase, order };
    });
    all.sort((a, b) => b.words.length - a.words.length || a.order - b.order);

    const kept = [];
    for (const each of all) {
        const isApart = ({ start, end }) =>
            end <= each.start || start >= each.end;
        if (kept.every(isApart))
            kept.push({ ...each, meaning: readers[each.order](each) });
    }
    return kept.sort((a, b) => a.start - b.start);
}

function partsOf(words, readers) {
    const said = readingsOf(words, readers).filter(
        each => each.meaning.length > 0,
    );
    const filler = (start, end) =>
        words
            .slice(start, end)
            .map(word => word.plain)
            .join(" ");
    return said.flatMap(({ meaning, text, start }, place) =>
        meaning.map((each, at) => ({
            ...each,
            text,
            lead: at === 0 ? filler(said[place - 1]?.end, start) : "",
        })),
    );
}

/** Makes a function from a question to `{parts, respelled}`, for one account. */
export function partsReader(summary) {
    const names = namesIn(summary);
    const { titles, notes } = summary;
    const calendar = {
        today: summary.today,
        isDayFirst: !MONTH_FIRST_CURRENCIES.includes(summary.currency),
    };
    const readers = [
        phrase => readWholeName(phrase, names),
        readWeekdays,
        ({ plain }) => readPeriod(plain, calendar),
        ({ plain }) => meaningOf(plain),
        ({ plain }) => readAmount(plain),
        phrase => readPartOfName(phrase, names),
        phrase => readPartOfName(phrase, MARKETPLACES),
        phrase => readText(phrase, titles, "title"),
        phrase => readText(phrase, notes, "note"),
        ({ words }) => words.length === 1 && [{ tag: "unknown" }],
    ];

    return question => {
        const words = readWords(question);
        const parts = partsOf(words, readers);
        const unknown = only(parts, "unknown");
        const asTyped = { parts, respelled: [] };
        if (unknown.length === 0 || unknown.length > MOST_TYPOS) return asTyped;

        const respelled = unknown.flatMap(part => {
            const before = parts[parts.indexOf(part) - 1];
            const word = meantBy(part.text, before, { names, titles });
            return word ? [[part.text, word]] : [];
        });
        const meant = new Map(respelled);
        const mended = words.map(({ typed }) => meant.get(typed) ?? typed);
        const reread = partsOf(readWords(mended.join(" ")), readers);
        return has(reread, "unknown") ? asTyped : { parts: reread, respelled };
    };
}
