// Puts a selection's measure into words and figures.
import { isReturn } from "@tagworth/rules/ledger";
import { countText } from "@tagworth/rules/text";
import { MEASURES } from "../measures/index.js";
import { has } from "../patterns.js";
import { SALES, STOCK } from "../selecting/kinds.js";
import { countOf } from "../selecting/select.js";
import { figure, whenText } from "./text.js";

const FIELD_NAMES = { listPrice: "list price", listedDate: "listed date" };

const measuring = (name, selection) => ({
    ...selection,
    measure: MEASURES[name],
});

export function figureOf(selection) {
    const { label, of, unit } = selection.measure;
    return figure(label, of(selection), unit, selection.summary);
}

/** The figures that a measure `shows` beside its own. */
export function figuresBeside(selection) {
    return (selection.measure.shows?.split(" ") ?? []).flatMap(name => {
        const shown = figureOf(measuring(name.replace("?", ""), selection));
        return name.endsWith("?") && !shown.value ? [] : shown;
    });
}

const BLANKS = {
    /** "$21.00". */
    value(selection) {
        const { value, text } = figureOf(selection);
        return value === null ? "an unknown amount" : text;
    },
    /** "$21.00 profit" or "8 sales". */
    phrase(selection) {
        const { label, unit, kind, phrase } = selection.measure;
        const { value, text } = figureOf(selection);
        const noun = label.replace(/^.(?=[a-z])/, first => first.toLowerCase());
        if (value === null) return `no known ${noun}`;
        if (unit === "count")
            return `${text} ${kind.noun}${text === "1" ? "" : "s"}`;
        return say(phrase ?? `{value} ${noun}`, selection);
    },
    /** "8 sales" or "no sales". */
    count: selection =>
        countText(countOf(selection), selection.kind.noun).replace(/^0/, "no"),
    /** " on eBay in March 2027", or " on eBay, all time". */
    scope({ kind, words, period, filters }) {
        if (period.kind !== "all")
            return `${words}${has(filters, "dates") ? ", sold" : ""} ${whenText(period)}`;
        const isTimeless = kind === STOCK || has(filters, "dates|items|noCost");
        return isTimeless ? words : `${words}, all time`;
    },
    rows: selection => say("{count}{scope}", selection),
    title: ({ rows }) => rows[0].title,
    label: ({ label }) => label,
    /** Sentences on the returns that the measure took in and the rows that it had to leave out. */
    notes({ measure: { needsField: field }, kind, rows }) {
        const returns = field === "cost" ? rows.filter(isReturn).length : 0;
        const lacking = rows.filter(
            row => row[field] === null && !isReturn(row),
        );
        return (
            (returns > 0
                ? ` It allows for ${countText(returns, "return")}.`
                : "") +
            (lacking.length > 0
                ? ` It leaves out ${countText(lacking.length, kind.noun)} without a ${FIELD_NAMES[field] ?? field}.`
                : "")
        );
    },
};

/** The one way to word a figure: fills in a template's BLANKS, and the values of other measures by name. */
export const say = (template, selection) =>
    template.replace(
        /{(\w+)}/g,
        (_, name) =>
            BLANKS[name]?.(selection) ??
            BLANKS.value(measuring(name, selection)),
    );

/** A group's figure, with its size and, for sales, how they did. */
export function groupFigure(group) {
    const { label, unit, besideGroups = ["profit", "roi"] } = group.measure;
    const isSales = group.kind === SALES && countOf(group) > 0;
    const details = (isSales ? besideGroups : [])
        .filter(name => MEASURES[name].label !== label)
        .map(name => say("{phrase}", measuring(name, group)));
    if (unit !== "count") details.unshift(say("{count}", group));
    return {
        ...figureOf(group),
        label: group.label,
        detail: details.join(" · "),
    };
}
