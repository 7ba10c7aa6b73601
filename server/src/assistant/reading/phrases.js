import { EXPENSE_CATEGORIES } from "@tagworth/rules/expenses";
import { EXPENSE_PHRASES, FILLER, PHRASES } from "../vocabulary/phrases.js";
import { EVERYDAY_WORDS, SYNONYMS } from "../vocabulary/synonyms.js";
import { TOPICS } from "../vocabulary/topics.js";
import { BOUND_WORDS } from "./amounts.js";
import { PERIOD_WORDS } from "./periods.js";

const entry = (phrases, meaning) => ({
    pattern: new RegExp(`^(${phrases.split(/,\s+/).join("|")})$`),
    meaning,
});

const MEANINGS = [
    ...Object.entries(PHRASES).map(([tags, phrases]) =>
        entry(
            phrases,
            tags.split(" ").map(tag => ({ tag })),
        ),
    ),
    ...Object.entries(EXPENSE_PHRASES).map(([category, phrases]) => {
        const label = EXPENSE_CATEGORIES[category].toLowerCase();
        return entry(phrases, [
            { tag: "expenseName", value: { label, values: [label] } },
        ]);
    }),
    ...Object.entries(TOPICS).map(([value, { phrases }]) =>
        entry(phrases, [{ tag: "topic", value }]),
    ),
    entry(FILLER, []),
];

// Most runs of words mean nothing, and one test tells that far sooner than a hundred.
const ANY_MEANING = new RegExp(
    MEANINGS.map(({ pattern }) => pattern.source).join("|"),
);

/** The `{tag, value}`s that a phrase stands for: none if it is filler, and null if it is unknown. */
export function meaningOf(plain) {
    return ANY_MEANING.test(plain)
        ? MEANINGS.find(({ pattern }) => pattern.test(plain)).meaning
        : null;
}

/** Every word that questions are made of, apart from the account's own names. */
export const QUESTION_WORDS = new Set(
    `${Object.values(PHRASES)} ${Object.values(EXPENSE_PHRASES)} ${FILLER} ${[...SYNONYMS.keys()]}
     ${EVERYDAY_WORDS} ${PERIOD_WORDS} ${BOUND_WORDS}`.match(/[a-z]+/g),
);
