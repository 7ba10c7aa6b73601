import { nameKey, wordsOf } from "./reading/words.js";

const indexes = new WeakMap();

function indexTitles(items) {
    const keys = new Map();
    function keyOf(word) {
        if (!keys.has(word)) keys.set(word, nameKey(word));
        return keys.get(word);
    }
    const texts = new Map(
        items.map(item => [
            item,
            ` ${wordsOf(`${item.title} ${item.category}`).map(keyOf).join(" ")} `,
        ]),
    );
    const known = new Set([...keys.values()].join(" ").split(" "));
    const allTexts = [...texts.values()].join("\n");

    return {
        words: [...keys.keys()],
        has: key =>
            key.split(" ").every(word => known.has(word)) &&
            allTexts.includes(` ${key} `),
        itemHas: (item, key) => texts.get(item).includes(` ${key} `),
    };
}

/** The words of every title and category. Most questions need none, so they are read on first use. */
export function titlesOf(summary) {
    if (!indexes.has(summary)) indexes.set(summary, indexTitles(summary.items));
    return indexes.get(summary);
}
