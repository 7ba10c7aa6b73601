// A listing's title is often the item's with search words added. Titles here are plain titles.
import { groupBy } from "@tagworth/rules/lists";

// Bounds the work for a title, however few words a shop's titles are made of.
const MOST_COMPARISONS = 100;

const withWords = title => ({ title, words: title.split(" ") });

/** A Map from each of `fileTitles` to the `heldTitles` that have all its words, or whose words it all has. */
export function similarTitles(fileTitles, heldTitles) {
    const inFile = fileTitles.map(withWords);
    const fileWords = new Set(inFile.flatMap(({ words }) => words));
    const held = heldTitles
        .filter(title => title.split(" ").some(word => fileWords.has(word)))
        .map(withWords);

    const similar = new Map();
    function note(fileTitle, heldTitle) {
        if (!similar.has(fileTitle)) similar.set(fileTitle, []);
        if (similar.get(fileTitle).length < MOST_COMPARISONS)
            similar.get(fileTitle).push(heldTitle);
    }
    forEachContained(inFile, held, note);
    forEachContained(held, inFile, (heldTitle, fileTitle) =>
        note(fileTitle, heldTitle),
    );
    return similar;
}

/** A longer title that contains a shorter one has its rarest word, so only that word is indexed. */
function forEachContained(shorterOnes, longerOnes, onPair) {
    const counts = new Map();
    for (const { words } of longerOnes)
        words.forEach(word => counts.set(word, (counts.get(word) ?? 0) + 1));
    const countOf = word => counts.get(word) ?? 0;
    const byRarestWord = groupBy(
        shorterOnes
            .filter(({ words }) => words.every(countOf))
            .sort((a, b) => a.words.length - b.words.length),
        ({ words }) =>
            words.reduce((rarest, word) =>
                countOf(word) < countOf(rarest) ? word : rarest,
            ),
    );

    for (const longer of longerOnes) {
        for (const word of longer.words) {
            for (const shorter of byRarestWord
                .get(word)
                ?.slice(0, MOST_COMPARISONS) ?? []) {
                if (names(shorter, longer)) onPair(shorter.title, longer.title);
            }
        }
    }
}

function names(shorter, { title, words }) {
    if (
        shorter.title === title ||
        !shorter.words.every(word => words.includes(word))
    )
        return false;
    // "Battery for Sony A7" is not the camera, but "Mario Kart for Wii" is Mario Kart Wii.
    const subject = words.includes("for")
        ? words.slice(0, words.indexOf("for") + 1)
        : words;
    return subject.some(word => shorter.words.includes(word));
}
