// Every amount is a whole number of cents, so only currencies with two decimals are offered.
export const CURRENCIES = {
    USD: { name: "US dollar", symbol: "$" },
    CAD: { name: "Canadian dollar", symbol: "CA$" },
    GBP: { name: "British pound", symbol: "£" },
    EUR: { name: "Euro", symbol: "€" },
    AUD: { name: "Australian dollar", symbol: "A$" },
    NZD: { name: "New Zealand dollar", symbol: "NZ$" },
    CHF: { name: "Swiss franc", symbol: "CHF\u00a0" },
    SEK: { name: "Swedish krona", symbol: "SEK\u00a0" },
    NOK: { name: "Norwegian krone", symbol: "NOK\u00a0" },
    DKK: { name: "Danish krone", symbol: "DKK\u00a0" },
    PLN: { name: "Polish złoty", symbol: "PLN\u00a0" },
    MXN: { name: "Mexican peso", symbol: "MX$" },
    INR: { name: "Indian rupee", symbol: "₹" },
};

export const MAX_AMOUNT = 999_999_99;

const MINUS = "\u2212";
const CURRENCY_MARK = `(?:[a-z]{0,2}[$£€₹]|${Object.keys(CURRENCIES).join("|")})`;
const CURRENCY_AT_EITHER_END = new RegExp(
    `^${CURRENCY_MARK}\\s*|\\s*${CURRENCY_MARK}$`,
    "gi",
);
const AMOUNT_SPELLINGS = [
    /^(\d*)(?:[.,](\d{0,2}))?$/, // 1299.00 and 16,55
    /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,299.00 and 1,299
    /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.299,00 but not 1.299, which may be a slip for 1.29
    /^([1-9]\d{0,2}(?:[\s']\d{3})+)(?:[.,](\d{1,2}))?$/, // 1 299,00 and 1'299.00
];

/** Reads a typed amount as cents. Gives null for anything negative or unclear. */
export function parseMoney(typed) {
    const digits = typed.trim().replace(CURRENCY_AT_EITHER_END, "");
    const spelling = AMOUNT_SPELLINGS.find(pattern => pattern.test(digits));
    if (!spelling || !/\d/.test(digits)) return null;

    const [, whole, fraction = ""] = spelling.exec(digits);
    return (
        Number(whole.replace(/\D/g, "")) * 100 + Number(fraction.padEnd(2, "0"))
    );
}

/** 129950 → "1299.50", for fields and files. */
export function decimalText(cents) {
    return (cents / 100).toFixed(2);
}

/** -129950 → "−$1,299.50". */
export function moneyText(cents, currency) {
    const digits = groupThousands(decimalText(Math.abs(cents)));
    return `${cents < 0 ? MINUS : ""}${CURRENCIES[currency].symbol}${digits}`;
}

/** Like moneyText, but 500 → "$5". It never rounds. */
export function shortMoneyText(cents, currency) {
    return moneyText(cents, currency).replace(/\.00$/, "");
}

/** Unlike a plain minus sign, this never makes −0. */
export const negated = cents => 0 - cents;

/** Profit as a percentage of cost, or null when nothing was paid. */
export function roiOf(profit, cost) {
    return cost > 0 ? (profit * 100) / cost : null;
}

/**
 * Rounds toward zero, so that an ROI just short of its target never reads as the target.
 * The smallest loss still reads as a loss.
 */
export function percentText(percent) {
    if (percent === null) return "–";
    if (percent === 0) return "0%";

    const size = Math.max(Math.abs(percent), 0.01);
    const decimals = size < 1 ? 2 : size < 10 ? 1 : 0;
    const [whole, fraction] = size.toFixed(8).split(".");
    const shown = Number(`${whole}.${fraction.slice(0, decimals)}`);
    return `${percent < 0 ? MINUS : ""}${groupThousands(String(shown))}%`;
}

function groupThousands(digits) {
    return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ",");
}
