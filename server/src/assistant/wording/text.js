import { moneyText, percentText } from "@tagworth/rules/money";
import { MONTHS_IN } from "@tagworth/rules/periods";
import { countText } from "@tagworth/rules/text";
import { datesText } from "../calendar.js";

/** Thrown with the reply to a question that gets no figures. */
export class CannotAnswer extends Error {
    constructor(message, suggestions) {
        super(message);
        this.suggestions = suggestions;
    }
}

export const listText = texts => new Intl.ListFormat("en-GB").format(texts);
export const sentences = (...texts) => texts.flat().filter(Boolean).join(" ");
export const capitalised = text => text[0].toUpperCase() + text.slice(1);

export function valueText(value, unit, { currency }) {
    if (value === null) return "–";
    if (unit === "text") return value;
    if (unit === "money") return moneyText(value, currency);
    if (unit === "percent") return percentText(value);
    const rounded = Math.round(value * 10) / 10;
    return unit === "days"
        ? countText(rounded, "day")
        : rounded.toLocaleString("en-US");
}

export function figure(label, value, unit, summary) {
    return { label, value, unit, text: valueText(value, unit, summary) };
}

/** "in March 2027", "on Mar 2, 2027", "from Mar 8 to Mar 14, 2027" or "up to Dec 31, 2026". */
export function whenText(period) {
    const { kind, from, to } = period;
    if (from === null) return datesText(period);
    const preposition = kind in MONTHS_IN ? "in" : from === to ? "on" : "from";
    return `${preposition} ${datesText(period)}`;
}
