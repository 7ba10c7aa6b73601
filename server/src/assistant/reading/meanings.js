import {
    CUE_PHRASES,
    FILLER,
    INTENT_PHRASES,
    STATUS_PHRASES,
} from "../vocabulary/cues.js";
import {
    GROUP_PHRASES,
    MEASURE_PHRASES,
    PER_PHRASES,
    PLACE_PHRASES,
    RANK_PHRASES,
} from "../vocabulary/measures.js";
import { EVERYDAY_WORDS, SYNONYMS } from "../vocabulary/synonyms.js";
import { TOPICS } from "../vocabulary/topics.js";
import { BOUND_WORDS } from "./amounts.js";
import { PERIOD_WORDS } from "./periods.js";
import { plainWord } from "./words.js";

const patternOf = phrases =>
    new RegExp(`^(${phrases.split(/,\s+/).join("|")})$`);
const patternsOf = table =>
    Object.entries(table).map(([meaning, phrases]) => ({
        meaning,
        pattern: patternOf(phrases),
    }));

const filler = patternOf(FILLER);
const cues = patternsOf(CUE_PHRASES);
const kinds = {
    measure: patternsOf(MEASURE_PHRASES),
    rank: patternsOf(RANK_PHRASES),
    place: patternsOf(PLACE_PHRASES),
    groupBy: patternsOf(GROUP_PHRASES),
    per: patternsOf(PER_PHRASES),
    status: patternsOf(STATUS_PHRASES),
    intent: patternsOf(INTENT_PHRASES),
    topic: Object.entries(TOPICS).map(([meaning, { phrases }]) => ({
        meaning,
        pattern: patternOf(phrases),
    })),
};

const sources = [
    filler.source,
    ...[...cues, ...Object.values(kinds).flat()].map(
        ({ pattern }) => pattern.source,
    ),
];
// Most runs of words mean nothing, and one test tells that far sooner than a hundred.
const anyMeaning = new RegExp(sources.join("|"));

/** Every word that has a meaning without the account's own names. */
export const VOCABULARY = new Set(
    [
        ...sources,
        ...Object.entries(SYNONYMS).flat(),
        ...EVERYDAY_WORDS,
        PERIOD_WORDS,
        BOUND_WORDS,
    ]
        .join(" ")
        .match(/[a-z]+/g),
);

export const isFiller = word => filler.test(plainWord(word));

/** True for a word that means something by itself, and so cannot alone be taken for a name. */
export function isCommonWord(word) {
    const meaning = meaningOf(plainWord(word));
    return meaning !== null && !meaning.topic;
}

/**
 * What the vocabulary makes of a phrase, or null. It can mean several things at once: "fastest" is
 * both a measure and a rank.
 */
export function meaningOf(plain) {
    if (!anyMeaning.test(plain)) return null;

    const matching = patterns =>
        patterns
            .filter(({ pattern }) => pattern.test(plain))
            .map(({ meaning }) => meaning);

    const found = Object.entries(kinds)
        .map(([kind, patterns]) => [kind, matching(patterns)[0]])
        .filter(([, meaning]) => meaning);
    const foundCues = matching(cues);
    if (found.length + foundCues.length > 0)
        return { ...Object.fromEntries(found), cues: foundCues };
    return { isFiller: true };
}
