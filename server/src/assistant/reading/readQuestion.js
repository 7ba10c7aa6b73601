import { TOPICS } from "../vocabulary/topics.js";
import { linkParts } from "./links.js";
import { hasCue } from "./looseWords.js";
import { readParts } from "./parts.js";

const OPENS_A_FRAGMENT = /^(on|in|at|for|from|by|as|per|with|now)$/;

/** Neighbouring unknown words, joined: "value village". */
function unknownPhrases(parts, respelled) {
    const asTyped = word =>
        respelled.find(({ meant }) => meant === word)?.typed ?? word;
    const phrases = [];
    parts.forEach((part, index) => {
        const continuesLast = parts[index - 1]?.end === part.start;
        phrases.push([...(continuesLast ? phrases.pop() : []), ...part.words]);
    });
    return phrases.map(words => words.map(asTyped).join(" "));
}

/** A number is a price in "if I take 25", a profit in "and still make 10" and the length of a list in "top 5". */
function roleOfNumber({ amount: { value, unit }, wordBefore }, parts) {
    if (unit === "percent") return null;
    if (["make", "clear", "net", "profit"].includes(wordBefore))
        return parts.some(
            part => part.intent === "breakEven" || hasCue(part, "need"),
        )
            ? "wantedProfit"
            : null;
    const isHypothetical = parts.some(
        part =>
            hasCue(part, "if", "will", "should") || part.intent === "breakEven",
    );
    const isRanked = parts.some(part => part.rank || hasCue(part, "show"));
    if (isRanked && unit === null && Number.isInteger(value) && value > 0)
        return "listLength";
    const changesLastPrice = parts.every(
        part => part.amount || hasCue(part, "continues", "and"),
    );
    return isHypothetical || changesLastPrice ? "price" : null;
}

function standsAlone(part) {
    if (part.plain === "how many") return false;
    const namesSubject =
        part.measure ||
        part.intent ||
        part.status ||
        (part.groupBy && part.rank);
    return (
        Boolean(namesSubject) ||
        hasCue(
            part,
            "overview",
            "statement",
            "inventory",
            "sale",
            "stale",
            "loss",
            "trend",
            "compare",
        )
    );
}

/** Too little to be a question by itself. */
function isFragment(parts) {
    const [first, second] = parts;
    // "By ROI" and "on eBay in May".
    if (first?.start === 1 && OPENS_A_FRAGMENT.test(first.wordBefore)) {
        if (parts.length === 1 || parts.every(part => part.name || part.period))
            return true;
    }
    if (parts.length !== 2) return parts.length === 1 && !standsAlone(first);

    // "Vs May", "how much did I pay?", "what were the fees?" and "which store?".
    if (["vs", "compare"].includes(first.plain)) return !second.groupBy;
    if (
        hasCue(first, "what", "howMuch") &&
        (["pay", "asking"].includes(second.words.join(" ")) ||
            (second.measure && second.wordBefore === "the"))
    )
        return true;
    return (
        first.plain === "what" &&
        Boolean(second.groupBy || second.rank) &&
        !standsAlone(second)
    );
}

const isStatus = part =>
    !part?.bounds && Boolean(part?.status || hasCue(part, "sell", "list"));

/** What a question says, with nothing assumed yet. */
export function readQuestion(question, summary) {
    const read = readParts(question, summary);
    const parts = linkParts(read.parts, summary.today);
    const all = key => [...new Set(parts.flatMap(part => part[key] ?? []))];

    const number = parts.find(part => part.amount && roleOfNumber(part, parts));
    const role = number && roleOfNumber(number, parts);
    const unexplained = parts.filter(
        part => part.isUnknown || (part.amount && part !== number),
    );

    return {
        parts,
        topic: Object.keys(TOPICS).find(topic => all("topic").includes(topic)),
        unknown: unknownPhrases(unexplained, read.respelled),
        respelled: read.respelled,
        isEmpty: parts.length === 0,
        isFragment: isFragment(parts),
        asked: {
            // A goal is named by loose words, such as "how far", so any other intent comes first.
            intent:
                all("intent").find(intent => intent !== "goal") ??
                all("intent")[0],
            measures: all("measure"),
            reported: all("reported"),
            cues: [
                ...all("cues"),
                ...(parts[0]?.plain === "and" ? ["continues"] : []),
            ],
            groupings: all("groupBy"),
            ranks: all("rank"),
            place: all("place")[0],
            per: all("per")[0],
            ...(role && {
                [role]:
                    role === "listLength"
                        ? number.amount.value
                        : Math.round(number.amount.value * 100),
            }),
            status:
                all("status").find(status => status !== "stock") ??
                all("status")[0],
            endsInStatus: isStatus(
                parts.findLast(
                    part => part.name || part.bounds || isStatus(part),
                ),
            ),
            names: all("name"),
            periods: all("period"),
            earlierBy: all("earlierBy")[0],
            bounds: all("bounds"),
        },
    };
}
