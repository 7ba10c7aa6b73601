// A name is `{field, label, values}`: the items whose platform, category, source or weekday is one of `values`.
// For the field "title", `values` are words that must all be in an item's title or category.
import { PLATFORM_PRESETS } from "@tagworth/rules/platforms";
import { WEEKDAYS } from "../calendar.js";
import { OTHER_MARKETPLACES } from "../vocabulary/synonyms.js";
import { isCommonWord, isFiller } from "./meanings.js";
import { nameKey, wordsOf } from "./words.js";

const BEFORE_A_NAME =
    /^(at|from|on|in|about|vs|or|are|platform|category|source)$/;

const keyOf = words => words.map(nameKey).join(" ");
const unspaced = key => key.replace(/^the |\s/g, "");
const contains = (key, part) =>
    key.includes(part) && ` ${key} `.includes(` ${part} `);

/** Every platform, category and source of the account, and the marketplaces that it lacks. */
export function namesIn({ items, platforms }) {
    function entry(field, label, value) {
        const key = keyOf(wordsOf(label));
        return { field, label, value, key, unspacedKey: unspaced(key) };
    }
    const used = field =>
        [...new Set(items.map(item => item[field]))]
            .filter(Boolean)
            .map(text => entry(field, text, text));

    return {
        own: [
            ...platforms.map(({ id, name }) => entry("platform", name, id)),
            ...used("category"),
            ...used("source"),
        ],
        lacking: [
            ...PLATFORM_PRESETS.map(({ name }) => name),
            ...OTHER_MARKETPLACES,
        ].map(name => entry("platform", name)),
    };
}

/** One name for each field: Facebook can be both where an item came from and where it sold. */
function byField(entries) {
    return [...new Set(entries.map(({ field }) => field))].map(field => {
        const alike = entries.filter(entry => entry.field === field);
        const labels = new Map(
            alike.toReversed().map(({ key, label }) => [key, label]),
        );
        return {
            field,
            label: [...labels.values()].sort().join(" or "),
            values: alike.flatMap(({ value }) => value ?? []),
        };
    });
}

/** The names that a phrase spells in full. One like "Target" counts only after a word like "at". */
export function readWholeName({ words, key, wordBefore }, names) {
    if (
        words.length === 1 &&
        isCommonWord(words[0]) &&
        !BEFORE_A_NAME.test(wordBefore)
    )
        return null;
    const unspacedKey = nameKey(words.join(""));
    const found = names.own.filter(
        name => name.key === key || name.unspacedKey === unspacedKey,
    );
    return found.length > 0 ? { names: byField(found) } : null;
}

const couldBeName = words =>
    !isFiller(words[0]) &&
    !isFiller(words.at(-1)) &&
    !words.every(isCommonWord);

/** The names that hold a phrase, as "Goodwill Bins" holds "bins". */
export function readPartOfName({ words, key }, entries) {
    const found = entries.filter(name => contains(name.key, key));
    return found.length > 0 && couldBeName(words)
        ? { names: byField(found) }
        : null;
}

export function readTitle({ words, key, wordBefore }, titles) {
    // "At Ross" names a store and "how fat" a degree, even if some title has that word.
    if (
        ["at", "how"].includes(wordBefore) ||
        !couldBeName(words) ||
        titles.itemsWith(key).length === 0
    )
        return null;
    return { names: [titleName(words)] };
}

/** "Mondays" and "weekends" mean every one of them, unlike "Monday" and "the weekend". */
export function readWeekdays({ words }) {
    const typed = words.join(" ");
    const day = WEEKDAYS.findIndex(name => `${name.toLowerCase()}s` === typed);
    if (day !== -1)
        return {
            names: [
                { field: "weekday", label: `${WEEKDAYS[day]}s`, values: [day] },
            ],
        };
    return typed === "weekends"
        ? { names: [{ field: "weekday", label: typed, values: [5, 6] }] }
        : null;
}

export function titleName(words) {
    return {
        field: "title",
        label: words.join(" "),
        values: words.map(nameKey),
    };
}
