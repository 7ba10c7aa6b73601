import { parseMoney } from "@tagworth/rules/money";

const DAYS_IN = { day: 1, d: 1, week: 7, month: 30, year: 365 };
const AMOUNT =
    /^([$£€₹]?)(\d[\d.,]*)(k?)(d| (?:dollar|money|percent|day|week|month|year)|)$/;
const BOUNDS = [
    [
        "over",
        /^(?:over|above|(?:more|greater|higher|longer|older) than|exceeding) (.+)$/,
    ],
    ["under", /^(?:under|below|(?:less|lower|cheaper|newer|fewer) than) (.+)$/],
    ["at least", /^at least (.+)$/],
    ["at least", /^(.+) (?:or|and) (?:more|up|over|above|longer|older)$/],
    ["at most", /^(?:at most|up to|within|no more than) (.+)$/],
    ["at most", /^(.+) (?:or|and) (?:less|under|below)$/],
];
const BOUNDS_TAGS = { days: "dayBounds", percent: "percentBounds" };

export const BOUND_WORDS =
    "over above under below greater older newer within least between";

/** `{value, unit}`, where the unit is "money", "days", "percent" or, for a bare number, null. */
function amountOf(text) {
    const [, sign, digits, thousands, after] =
        AMOUNT.exec(text.replace(/^(a|one) (?!percent)/, "1 ")) ?? [];
    const hundredths = digits ? parseMoney(digits) : null;
    if (hundredths === null) return null;

    const value = (hundredths * (thousands ? 1000 : 1)) / 100;
    const word = after.trim();
    if (word in DAYS_IN) return { value: value * DAYS_IN[word], unit: "days" };
    if (word === "percent") return { value, unit: "percent" };
    return { value, unit: word || sign ? "money" : null };
}

function boundsOf(text) {
    const [low, high] =
        /^between (.+) (?:and|to) (.+)$/.exec(text)?.slice(1).map(amountOf) ??
        [];
    // The 2 of "between 2 and 3 weeks" has not been counted in days.
    if (low && high && (low.unit || !/(week|month|year)$/.test(text)))
        return [
            { relation: "at least", ...low, unit: high.unit ?? low.unit },
            { relation: "at most", ...high },
        ];

    const [relation, pattern] =
        BOUNDS.find(([, each]) => each.test(text)) ?? [];
    const amount =
        pattern &&
        amountOf(pattern.exec(text)[1].replace(/ (old|ago|to sell)$/, ""));
    return amount && [{ relation, ...amount }];
}

/** Reads "over $50" or "between 10 and 20 dollars" as bounds, "90 days" as a duration and "25" as an amount. */
export function readAmount(plain) {
    const bounds = boundsOf(
        plain.replace(/^(\S+) plus( \w+)?$/, "at least $1$2"),
    );
    if (bounds)
        return [
            { tag: BOUNDS_TAGS[bounds[0].unit] ?? "bounds", value: bounds },
        ];

    const value = amountOf(plain);
    if (value?.unit === "days")
        return [
            { tag: "duration", value: [{ relation: "at least", ...value }] },
        ];
    return (
        value && [
            { tag: value.unit === "percent" ? "unclear" : "amount", value },
        ]
    );
}
