// What a word like "best" ranks, and by what, depends on where it stands.
import { hasCue, opensSecondQuestion } from "./looseWords.js";

const OPENS_A_RANKING = /^(top|rank|ranked|ranking)$/;
const ONE_ITEM =
    /^(item|thing|piece|product|flip|sale|order|score|find|buy|purchase|loss)$/;
const MEASURE_OF_CUE = { make: "profit", pay: "cost", price: "price" };

/** In "top 5 oldest", "top" only asks for a list. */
function dropOpener(parts) {
    const opener = parts.find(
        part => part.rank && OPENS_A_RANKING.test(part.plain),
    );
    const isRedundant =
        parts.some(part => part.rank && part !== opener) &&
        !parts.some(part => hasCue(part, "and"));
    return parts.map(part =>
        part === opener && isRedundant
            ? { ...part, rank: undefined, cues: ["show"] }
            : part,
    );
}

/** "How does Goodwill rank?" ranks the sources. */
function rankAmongPeers(parts) {
    return parts.map((part, index) => {
        const field = parts[index - 1]?.name?.field;
        return part.plain === "rank" && field && field !== "title"
            ? { ...part, groupBy: field }
            : part;
    });
}

/** "Which platform was my biggest sale on?" wants a detail of one item, not a ranking of platforms. */
function askAboutOneItem(parts) {
    const index = parts.findIndex(
        part => part.rank && part.measure !== "count",
    );
    const noun = parts
        .slice(index + 1)
        .find(part => !part.measure && !part.name);
    if (index === -1 || !noun || !ONE_ITEM.test(noun.words.join(" ")))
        return parts;
    // Neither "best to buy" nor "lowest item cost" names an item.
    if (
        noun.wordBefore === "to" ||
        parts.some(part => part.measure && part.start === noun.end)
    )
        return parts;

    return parts.map(part =>
        hasCue(part, "where") || (part.groupBy && part.wordBefore === "what")
            ? { ...part, groupBy: undefined, cues: ["show"] }
            : part,
    );
}

/** The parts that ask something about the winner, rather than say what it wins at. */
function partsAboutWinner(parts, index) {
    const [before, rank, after] = [
        parts.slice(0, index),
        parts[index],
        parts.slice(index + 1),
    ];
    const asksAt = before.findLastIndex(part => hasCue(part, "what", "where"));
    const nounAt = after.findIndex(part => !part.measure);
    const joinAt = after.findIndex((part, at) =>
        opensSecondQuestion(part, after[at + 1]),
    );
    return [
        // "The ROI on my biggest sale".
        ...(rank.wordBefore === "my" ? before.slice(asksAt + 1) : []),
        // "What did my biggest sale cost?"
        ...(rank.twoWordsBefore === "did my" ? after.slice(nounAt + 1) : []),
        // "Biggest sale, and what was its ROI?"
        ...(joinAt === -1 ? [] : after.slice(joinAt)),
    ];
}

/** A measure that is asked of the winner is `reported`, and nothing is ranked by it. */
function separateReported(parts) {
    const index = parts.findIndex(
        part =>
            part.rank &&
            !["newest", "oldest"].includes(part.rank) &&
            !hasCue(part, "comparative"),
    );
    if (index === -1) return parts;

    const aboutWinner = partsAboutWinner(parts, index);
    const isNamed = aboutWinner.some(part => part.measure);
    return parts.map(part => {
        if (!aboutWinner.includes(part)) return part;
        const implied = part.cues.map(cue => MEASURE_OF_CUE[cue]).find(Boolean);
        return {
            ...part,
            measure: undefined,
            reported: isNamed ? part.measure : implied,
            cues: part.cues.filter(cue => !(cue in MEASURE_OF_CUE)),
        };
    });
}

export const SUPERLATIVE_STEPS = [
    dropOpener,
    rankAmongPeers,
    askAboutOneItem,
    separateReported,
];
