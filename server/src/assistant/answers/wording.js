import { sellingSpeed } from "@tagworth/rules/analytics";
import { groupBy } from "@tagworth/rules/lists";
import { moneyText, percentText } from "@tagworth/rules/money";
import { countText } from "@tagworth/rules/text";
import { datesText } from "../calendar.js";
import { IN_STOCK } from "../planning/status.js";
import { MEASURES } from "./measures.js";
import { limitOf } from "./selection.js";

const NOUNS = {
    sold: ["sale", "sales"],
    stock: ["item in stock", "items in stock"],
    listed: ["listed item", "listed items"],
    sourced: ["item not listed yet", "items not listed yet"],
    unsold: ["item marked unsold", "items marked unsold"],
    offered: ["item sold or listed", "items sold or listed"],
    any: ["item", "items"],
};
const PREPOSITIONS = {
    platform: "on",
    category: "in",
    source: "from",
    title: "matching",
    weekday: "on",
};
const RELATIONS = {
    over: "over",
    under: "under",
    atLeast: "at least",
    atMost: "at most",
};
const EVENTS = {
    soldDate: "sold",
    purchaseDate: "bought",
    listedDate: "listed",
};
const DURATIONS = {
    daysToSell: "sold in",
    daysHeld: "held",
    daysListed: "up for",
};

export const listText = texts => new Intl.ListFormat("en-GB").format(texts);
export const sentences = (...texts) => texts.flat().filter(Boolean).join(" ");

export function valueText(value, unit, { currency }) {
    if (value === null) return "–";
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

export function figureOf(measure, items, summary) {
    return figure(
        measure.label,
        measure.of(items, summary),
        measure.unit,
        summary,
    );
}

export const nounOf = ({ label }) =>
    label === "ROI" ? label : label.toLowerCase();

export const itemCountText = (count, { status }) =>
    countText(count, ...NOUNS[status]);

/** "$21.00 profit", "184% ROI" or "8 sales". */
export function measureText(measure, items, filters, summary) {
    if (measure.unit === "count") return itemCountText(items.length, filters);
    const { value, text } = figureOf(measure, items, summary);
    return value === null
        ? `an unknown ${nounOf(measure)}`
        : measure.says.replace("#", () => text);
}

/** "$268.10 profit from 8 sales". */
export function resultText(measures, items, filters, summary) {
    const results = measures
        .filter(({ unit }) => unit !== "count")
        .map(measure => measureText(measure, items, filters, summary));
    const count = itemCountText(items.length, filters);
    if (results.length === 0 || items.length === 0) return count;
    return `${listText(results)} ${filters.status === "sold" ? "from" : "across"} ${count}`;
}

export const nameLabel = ({ field, label }) =>
    field === "title" ? `“${label}”` : label;

/** "on eBay or Depop" and "not in Shoes". */
function nameTexts(names) {
    const leadOf = name =>
        `${name.isExcluded ? "not " : ""}${PREPOSITIONS[name.field]}`;
    return [...groupBy(names, leadOf)].map(
        ([lead, alike]) => `${lead} ${alike.map(nameLabel).join(" or ")}`,
    );
}

function boundText(bound, summary) {
    const measure = MEASURES[bound.measure];
    const subject = DURATIONS[bound.measure] ?? `with ${nounOf(measure)}`;
    return `${subject} ${RELATIONS[bound.relation]} ${valueText(limitOf(bound), measure.unit, summary)}`;
}

function periodsText({ periods, status }) {
    if (periods.length === 0)
        return IN_STOCK.includes(status) ? "as of today" : "all time";
    const isPlain = periods.every(({ on }) => on === "soldDate");
    return listText(
        periods.map(period =>
            sentences(
                period.isExcluded && "not",
                !isPlain && EVENTS[period.on],
                datesText(period),
            ),
        ),
    );
}

/** " in Shoes on Poshmark", or nothing when there are no such filters. */
export function narrowingText({ names, bounds, itemIds }, summary) {
    const texts = [
        ...nameTexts(names),
        ...bounds.map(bound => boundText(bound, summary)),
        itemIds && "from the last answer",
    ];
    return texts
        .filter(Boolean)
        .map(text => ` ${text}`)
        .join("");
}

/** The filters and the period that every answer states: " in Shoes on Poshmark, October 2026". */
export function scopeText(filters, summary) {
    return `${narrowingText(filters, summary)}, ${periodsText(filters)}`;
}

export function lackingPlatformNotes({ names }) {
    return names
        .filter(({ values }) => values.length === 0)
        .map(({ label }) => `${label} isn't one of your platforms.`);
}

export function nothingText(filters, summary) {
    return sentences(
        `No ${NOUNS[filters.status][1]}${scopeText(filters, summary)}.`,
        lackingPlatformNotes(filters),
    );
}

/** Which items the measures had to leave out. */
export function gapNotes(measures, items) {
    const uncosted = measures.some(measure => measure.needsCost)
        ? items.filter(item => item.cost === null).length
        : 0;
    const undated = measures.includes(MEASURES.daysToSell)
        ? sellingSpeed(items).undatedCount
        : 0;
    return [
        uncosted > 0 &&
            `Figures that need a cost leave out ${countText(uncosted, "item")} without one.`,
        undated > 0 &&
            `Days to sell leaves out ${countText(undated, "sale")} without a listed date.`,
    ];
}

export function notesOn(measures, items) {
    return [measures[0].definition, ...gapNotes(measures, items)];
}
