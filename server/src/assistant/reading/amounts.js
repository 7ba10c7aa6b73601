import { parseMoney } from "@tagworth/rules/money";

const DAYS_IN = { day: 1, d: 1, week: 7, month: 30, year: 365 };

const NUMBER = "[$£€₹]?\\d[\\d.,]*k?";
const AMOUNT = `(?<amount>(${NUMBER})(d| (dollar|money|percent|day|week|month|year))?|(a|one) (dollar|day|week|month|year))`;

const BOUNDS = [
    [
        "over",
        `(over|above|(more|greater|higher|longer|older) than|exceeding) ${AMOUNT}( old| ago)?`,
    ],
    [
        "under",
        `(under|below|(less|lower|cheaper|newer|fewer) than) ${AMOUNT}( old| ago)?`,
    ],
    ["atLeast", `at least ${AMOUNT}( old| ago)?`],
    ["atLeast", `${AMOUNT} (or|and) (more|up|over|above|longer|older)`],
    ["atMost", `(at most|up to|within|no more than) ${AMOUNT}`],
    ["atMost", `${AMOUNT} (or|and) (less|under|below)`],
].map(([relation, pattern]) => ({
    relation,
    pattern: new RegExp(`^${pattern}$`),
}));

const WHOLE_AMOUNT = new RegExp(`^${AMOUNT}$`);

export const BOUND_WORDS =
    "over above under below greater older newer within least between";

/** `{value, unit}`, where the unit is "money", "days", "percent" or, for a bare number, null. */
function amountOf(text) {
    if (!WHOLE_AMOUNT.test(text)) return null;
    const [, digits, thousands, word] = /^([^a-z ]+)(k?) ?(.*)$/.exec(
        text.replace(/^(a|one) /, "1 "),
    );
    const hundredths = parseMoney(digits);
    if (hundredths === null) return null;

    const value = (hundredths * (thousands ? 1000 : 1)) / 100;
    if (word in DAYS_IN) return { value: value * DAYS_IN[word], unit: "days" };
    if (word === "percent") return { value, unit: "percent" };
    return { value, unit: word || /^\D/.test(digits) ? "money" : null };
}

/** Reads "over $50", "between 10 and 20 dollars" or "for free" as `{bounds}`, and "25" as `{amount}`. */
export function readAmount(plain) {
    if (/^(for free|free|freeby)$/.test(plain)) {
        return {
            bounds: [
                {
                    relation: "atMost",
                    value: 0,
                    unit: "money",
                    measure: "cost",
                },
            ],
        };
    }

    const [low, high] =
        /^between (.+) (?:and|to) (.+)$/.exec(plain)?.slice(1).map(amountOf) ??
        [];
    if (low && high && (low.unit === high.unit || high.unit !== "days")) {
        const unit = high.unit ?? low.unit;
        return {
            bounds: [
                { ...low, unit, relation: "atLeast" },
                { ...high, unit, relation: "atMost" },
            ],
        };
    }

    const bound = BOUNDS.find(({ pattern }) => pattern.test(plain));
    const amount = amountOf(
        bound ? bound.pattern.exec(plain).groups.amount : plain,
    );
    if (!amount) return null;
    return bound
        ? { bounds: [{ ...amount, relation: bound.relation }] }
        : { amount };
}
