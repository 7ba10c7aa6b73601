import { listedBrand } from "../../catalogue/lexicon.js";
import { tokensOf } from "../../catalogue/tokens.js";
import { memoize } from "../../core/memoize.js";
import { NICKNAMES } from "../vocabulary/synonyms.js";
import { fold, keysOf } from "./words.js";

/** A text that this does not match has no word with the key. */
function stemsOf(key) {
    const nicknames = [...NICKNAMES.keys()].filter(
        word => NICKNAMES.get(word) === key,
    );
    const stems = [key.replace(/y$/, ""), ...nicknames];
    return new RegExp(`(?<![a-z](?=[a-z]))(${stems.join("|")})`);
}

const spaced = keys => ` ${keys.join(" ")} `;

// Most questions need no search, and splitting a text into words is slow, so both wait until they are needed.
function searchOver(records, textOf) {
    const entries = memoize(() =>
        records.map(row => ({ id: row.id, text: fold(textOf(row)) })),
    );
    const wordsIn = memoize(text => spaced(keysOf(text)));
    const hasRun = keys => entry => wordsIn(entry.text).includes(spaced(keys));
    const holding = memoize(phrase => {
        const [key, ...others] = phrase.split(" ");
        const stems = stemsOf(key);
        return (others.length > 0 ? holding(others.join(" ")) : entries())
            .filter(({ text }) => stems.test(text))
            .filter(hasRun([key]));
    });

    return {
        /** The ids of the records that hold all these words, in any order. */
        idsWith: keys => new Set(holding(keys.join(" ")).map(({ id }) => id)),
        hasPhrase: keys => holding(keys.join(" ")).some(hasRun(keys)),
        /** One of these words that some record holds, if there is one. */
        oneOf(words) {
            const any = new RegExp(`\\b(${words.join("|")})s?\\b`);
            const found = entries().find(({ text }) => any.test(text));
            return found?.text.match(any)[1];
        },
    };
}

const titleOf = ({ title, category, sku }) =>
    `${title} ${category} ${sku && `sku ${sku}`}`;

function brandOf(title) {
    const token = tokensOf(title).find(({ role }) => role === "brand");
    return listedBrand(token?.term)?.name ?? "";
}

/** Adds searches of items' `titles` and of expenses' `notes` to a summary, and a `brandOf` that reads each title once. */
export const withSearches = summary => ({
    ...summary,
    titles: searchOver(summary.items, titleOf),
    notes: searchOver(summary.expenses, expense => expense.note),
    brandOf: memoize(brandOf),
});
