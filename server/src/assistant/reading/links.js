// Parts that act on their neighbours. Each step takes the parts and gives them with one kind joined up.
import { EVERYDAY_WORDS } from "../vocabulary/synonyms.js";
import { readAmount } from "./amounts.js";
import {
    hasCue,
    opensSecondQuestion,
    settleLooseWords,
    unknown,
} from "./looseWords.js";
import { titleName } from "./names.js";
import { applyNegations } from "./negations.js";
import { readPeriod } from "./periods.js";
import { SUPERLATIVE_STEPS } from "./superlatives.js";

const isGoods = part => ["title", "category"].includes(part?.names?.[0].field);

const isTitle = part => part.names?.[0].field === "title";

/** "Nike shoes" is one thing, not Nike and also shoes. */
function joinGoods(parts) {
    const joined = [];
    for (const part of parts) {
        const last = joined.at(-1);
        if ([last, part].every(isGoods) && [last, part].some(isTitle)) {
            const words = [...last.words, ...part.words];
            joined.splice(-1, 1, {
                ...last,
                words,
                end: part.end,
                names: [titleName(words)],
            });
        } else {
            joined.push(part);
        }
    }
    return joined;
}

/** Titles hold "big" and "running", but alone such a word is more likely one that was not understood. */
function doubtLoneTitleWords(parts) {
    return parts.map((part, index) => {
        if (!isTitle(part) || part.words.length > 1) return part;
        const before = parts[index - 1];
        // "What are fees running?"
        const isVerb =
            part.words[0].endsWith("ing") &&
            before?.end === part.start &&
            (before.names || (before.measure && before.measure !== "count"));
        return isVerb || EVERYDAY_WORDS.has(part.plain) ? unknown(part) : part;
    });
}

/** In "stuff that sold" and "my shoes, what did they cost", the pronoun points at nothing earlier in the chat. */
function dropLocalPronouns(parts) {
    const isThings = part => isGoods(part) || hasCue(part, "item", "inventory");
    const isNoun = part =>
        isThings(part) ||
        part.names ||
        part.period ||
        part.groupBy ||
        hasCue(part, "show", "sale", "list", "flip");

    const joinAt = parts.findIndex((part, index) =>
        opensSecondQuestion(part, parts[index + 1]),
    );

    return parts.filter((part, index) => {
        if (
            part.plain === "it" &&
            hasCue(parts[index + 1], "worthIt", "comparative") &&
            parts.some(other => other.names)
        )
            return false;
        if (part.plain === "that")
            return !(
                parts[index - 1]?.end === part.start && isNoun(parts[index - 1])
            );
        const hasReferent =
            parts.slice(0, index).some(isThings) ||
            (joinAt > 0 && joinAt < index);
        return !(/^(it|they|them|their)$/.test(part.plain) && hasReferent);
    });
}

/** A name that is both a platform and a source is the source in a question about buying. */
function chooseFields(parts) {
    const isAboutFees = parts.some(part =>
        ["fees", "shipping"].includes(part.measure),
    );
    const isAboutBuying =
        !isAboutFees &&
        parts.some(
            part => hasCue(part, "buy", "pay") || part.groupBy === "source",
        );
    return parts.map(part => {
        if (!part.names) return part;
        const source =
            isAboutBuying && part.names.find(name => name.field === "source");
        return { ...part, name: source || part.names[0] };
    });
}

/** "60 days" is an age in "sitting 60 days", a speed in "sold in 60 days" and otherwise the last 60 days. */
function placeDurations(parts, today) {
    const isAboutAge = parts.some(
        part => part.status || hasCue(part, "sit", "list", "stale", "have"),
    );
    return parts.map((part, index) => {
        const isOneUnit =
            part.per &&
            isAboutAge &&
            !parts.some(other => hasCue(other, "average", "habit"));
        const amount = isOneUnit
            ? readAmount(part.plain.replace(/^in /, ""))?.amount
            : part.amount;
        if (amount?.unit !== "days") return part;

        const bare = {
            ...part,
            amount: undefined,
            per: undefined,
            groupBy: undefined,
        };
        if (isAboutAge)
            return { ...bare, bounds: [{ ...amount, relation: "atLeast" }] };
        if (hasCue(parts[index - 1], "sell"))
            return { ...bare, bounds: [{ ...amount, relation: "atMost" }] };
        const { period } =
            readPeriod(`last ${amount.value} day`, { today }) ?? {};
        return period
            ? { ...bare, period: { ...period, days: amount.value } }
            : unknown(bare);
    });
}

const MONEY_MEASURES = [
    "profit",
    "cost",
    "fees",
    "shipping",
    "soldPrice",
    "listPrice",
    "value",
    "revenue",
];
const MEASURE_OF_CUE = {
    make: "profit",
    loss: "loss",
    pay: "cost",
    buy: "cost",
    list: "listPrice",
    sell: "soldPrice",
    sale: "soldPrice",
};

/** A bound limits the measure beside it, which is then not what the question asks for. */
function attachBounds(parts) {
    const used = new Set();
    const attached = parts.map((part, index) => {
        if (!part.bounds) return part;
        const [{ unit }] = part.bounds;
        const fitting =
            { days: ["age", "daysToSell"], percent: ["roi", "margin"] }[unit] ??
            MONEY_MEASURES;
        const [before, after] = [parts[index - 1], parts[index + 1]];

        const neighbour = [after, before].find(other =>
            fitting.includes(other?.measure),
        );
        used.add(neighbour);
        const cue =
            fitting === MONEY_MEASURES &&
            before?.cues.find(name => name in MEASURE_OF_CUE);
        const measure =
            neighbour?.measure ??
            MEASURE_OF_CUE[cue] ??
            { days: "age", percent: "roi" }[unit] ??
            "price";
        // "Over 10 sales" bounds a count, which no item has.
        const countsThings =
            unit === null &&
            after?.start === part.end &&
            hasCue(after, "sale", "item", "flip");
        return countsThings
            ? unknown(part)
            : {
                  ...part,
                  bounds: part.bounds.map(bound => ({ measure, ...bound })),
              };
    });
    return attached.map(part =>
        used.has(part) ? { ...part, measure: undefined } : part,
    );
}

function dateNamedBy(part) {
    if (hasCue(part, "buy")) return "purchaseDate";
    if (hasCue(part, "list")) return "listedDate";
    const isSale =
        hasCue(part, "sell", "sale", "make") ||
        ["profit", "revenue"].includes(part.measure);
    return isSale ? "soldDate" : null;
}

/** A period dates the nearest event before it, or else after it: "bought in May and sold in June". */
function attachPeriods(parts) {
    return parts.map((part, index) => {
        if (!part.period) return part;
        const nearestFirst = [
            ...parts.slice(0, index).reverse(),
            ...parts.slice(index + 1),
        ];
        return {
            ...part,
            period: {
                ...part.period,
                on: nearestFirst.map(dateNamedBy).find(Boolean),
            },
        };
    });
}

/** In "May vs June 2025", the year is May's too. */
function shareYear(parts) {
    const year = parts
        .findLast(part => part.period)
        ?.plain.match(/ (20\d\d)$/)?.[1];
    const lacksYear = part =>
        part.period &&
        ["month", "quarter"].includes(part.period.kind) &&
        part.words.length === 1;
    return parts.map(part =>
        year && lacksYear(part)
            ? { ...part, ...readPeriod(`${part.plain} ${year}`, {}) }
            : part,
    );
}

export function linkParts(parts, today) {
    const steps = [
        joinGoods,
        doubtLoneTitleWords,
        dropLocalPronouns,
        settleLooseWords,
        chooseFields,
        shareYear,
        applyNegations,
        placeDurations,
        attachBounds,
        attachPeriods,
        ...SUPERLATIVE_STEPS,
    ];
    return steps.reduce((linked, step) => step(linked, today), parts);
}
