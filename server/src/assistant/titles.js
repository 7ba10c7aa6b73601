import { foldWords, nameKey, stemsOf, wordsOf } from "./reading/words.js";

function searchOf(items) {
    const titles = items.map(item => ({
        item,
        text: foldWords(`${item.title} ${item.category}`),
        keys: null,
    }));
    const found = new Map([["", titles]]);

    // Splitting a title into words is slow, so it is done only for those that could match.
    function titlesWith(keys) {
        const key = keys.join(" ");
        if (found.has(key)) return found.get(key);

        const stems = stemsOf(keys.at(-1));
        const matches = titlesWith(keys.slice(0, -1))
            .filter(({ text }) => stems.some(stem => text.includes(stem)))
            .filter(title => {
                title.keys ??= ` ${wordsOf(title.text).map(nameKey).join(" ")} `;
                return title.keys.includes(` ${key} `);
            });
        found.set(key, matches);
        return matches;
    }

    return {
        /** The items whose title or category has these `nameKey`s side by side. */
        itemsWith: key => titlesWith(key.split(" ")).map(({ item }) => item),
        allWords: () =>
            new Set(
                titles
                    .map(({ text }) => text)
                    .join(" ")
                    .match(/\p{L}+/gu),
            ),
    };
}

const searches = new WeakMap();

/** Searches titles and categories. Most questions need none, so they are read on first use. */
export function titlesOf(summary) {
    if (!searches.has(summary)) searches.set(summary, searchOf(summary.items));
    return searches.get(summary);
}
