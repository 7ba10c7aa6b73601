import { codeKey } from "./bins.js";
import { foldText } from "./text.js";

// An iPhone's keyboard types curly quotes, and a marketplace's report has straight ones.
const withoutQuotes = text => text.replace(/['‘’"“”]/g, "");

const searchKey = text => codeKey(withoutQuotes(text));

const spaced = text => ` ${text.replace(/[\s.,;:#()/]+/g, " ")} `;

function entryOf({ title, category, source, notes, bin, sku }) {
    const binKey = bin && searchKey(bin);
    return {
        text: foldText(
            withoutQuotes(`${title} ${category} ${source} ${notes}`),
        ),
        codes: [binKey, bin && `bin ${binKey}`, sku && searchKey(sku)].filter(
            Boolean,
        ),
    };
}

const hasWords =
    words =>
    ({ text, codes }) =>
        words.every(
            word =>
                text.includes(word) ||
                codes.some(code => ` ${code} `.includes(` ${word} `)),
        );

const hasCode =
    code =>
    ({ text, codes }) =>
        codes.includes(code) ||
        (text.includes(code) && spaced(text).includes(spaced(code)));

/**
 * Gives a function that finds the items holding every word of a query. No character has a special
 * meaning. A word of a bin or a SKU only matches whole, and so does a query that is a bin or a SKU.
 * The first search does the preparing, so opening a list does not wait for it.
 */
export function searchOver(items) {
    let entries;
    return typed => {
        const query = searchKey(typed);
        if (query === "") return items;
        entries ??= items.map(entryOf);
        const isCode = entries.some(({ codes }) => codes.includes(query));
        const matches = isCode ? hasCode(query) : hasWords(query.split(" "));
        return items.filter((item, index) => matches(entries[index]));
    };
}
