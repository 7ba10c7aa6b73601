// Readers of the account's own words. A name's value is `{label, values}`: the platforms, categories
// or sources that it stands for. A title's is `{label, keys}`: words that must all be in an item's title or category.
import { binText } from "@tagworth/rules/bins";
import { groupBy } from "@tagworth/rules/lists";
import { PLATFORM_PRESETS } from "@tagworth/rules/platforms";
import { brandSpelled, listedKind, termOf } from "../../catalogue/lexicon.js";
import { WEEKDAYS } from "../calendar.js";
import { has, is } from "../patterns.js";
import { OTHER_MARKETPLACES } from "../vocabulary/synonyms.js";
import { meaningOf, QUESTION_WORDS } from "./phrases.js";
import { keysOf } from "./words.js";

const entry = (tag, label, values = [label]) => ({
    tag,
    label,
    values,
    key: keysOf(label).join(" ").replace(/^the /, ""),
});

export const MARKETPLACES = [
    ...PLATFORM_PRESETS.map(({ name }) => name),
    ...OTHER_MARKETPLACES,
].map(name => entry("platformName", name, []));

export function namesIn({ items, platforms }) {
    const used = field =>
        [...new Set(items.map(item => item[field]))].filter(Boolean);
    return [
        ...platforms.map(({ name }) => entry("platformName", name)),
        ...used("category").map(name => entry("categoryName", name)),
        ...used("source").map(name => entry("sourceName", name)),
        ...used("bin").map(name => entry("binName", binText(name))),
    ];
}

/** Facebook can be both where an item sold and where it came from, so a platform keeps its `asSource`. */
function nameAmong(entries) {
    const [name, ...others] = [...groupBy(entries, ({ tag }) => tag)].map(
        ([tag, alike]) => {
            const spellings = [...groupBy(alike, ({ key }) => key).values()];
            const labels = spellings.map(([first]) => first.label).sort();
            const values = alike.flatMap(each => each.values);
            return { tag, value: { label: labels.join(" or "), values } };
        },
    );
    const asSource = others.find(({ tag }) => tag === "sourceName");
    return name ? [{ ...name, asSource }] : null;
}

const unspaced = key => key.replaceAll(" ", "");
const isFiller = word =>
    meaningOf(word.plain)?.every(part => is(part, "preposition"));
const isCommon = word =>
    meaningOf(word.plain)?.every(({ tag }) => tag !== "topic");
const couldBeName = ({ words }) =>
    !isFiller(words[0]) && !isFiller(words.at(-1)) && !words.every(isCommon);

/** A name made of common words, like "Target", counts only after a word like "at". */
export function readWholeName({ words, keys, wordBefore }, names) {
    const name = nameAmong(
        names.filter(({ key }) => unspaced(key) === keys.join("")),
    );
    const isIntroduced = /^(at|from|on|in|about|vs|or|are)$/.test(wordBefore);
    return name && (isIntroduced || !words.every(isCommon)) ? name : null;
}

/** The names that hold a phrase, as "Goodwill Bins" holds "bins". */
export function readPartOfName(phrase, names) {
    const part = ` ${phrase.keys.join(" ")} `;
    const name = nameAmong(
        names.filter(
            ({ tag, key }) => tag !== "binName" && ` ${key} `.includes(part),
        ),
    );
    return name && couldBeName(phrase) ? name : null;
}

const means = ({ plain }, tags) => has(meaningOf(plain) ?? [], tags);

/** A large account has nearly every word in some title, so the words must also read as a thing's name. */
function readsAsThing({ words, text, wordBefore }) {
    if (/^(at|how|i)$/.test(wordBefore)) return false;
    if (
        text.startsWith("sku ") ||
        brandSpelled(termOf(text)) ||
        listedKind(termOf(text))
    )
        return true;
    if (
        means(words[0], "asking|most|vs|and|sell|list") ||
        means(words.at(-1), "figure|held|sell|list")
    )
        return false;
    const isVerbLike =
        /^\w{3,}(ing|ed|ly)$/.test(text) &&
        !/^(on|the|my|of|any|many)$/.test(wordBefore);
    const isOwnWord = ({ plain }) =>
        !QUESTION_WORDS.has(plain) && !/^[\d.]+$/.test(plain);
    return !isVerbLike && words.some(isOwnWord);
}

/** Words of an item's title, or with the tag "note", of an expense's note. */
export function readText(phrase, search, tag) {
    const { text, keys } = phrase;
    return couldBeName(phrase) && readsAsThing(phrase) && search.hasPhrase(keys)
        ? [{ tag, value: { label: `“${text}”`, keys } }]
        : null;
}

/** "Mondays" and "weekends" mean every one of them, unlike "Monday" and "the weekend". */
export function readWeekdays({ text }) {
    const days = WEEKDAYS.map(day => `${day}s`);
    const values =
        text === "weekends"
            ? days.slice(5)
            : days.filter(day => day.toLowerCase() === text);
    const value = { label: values.join(" and "), values };
    return values.length > 0 && [{ tag: "weekdayName", value }];
}
