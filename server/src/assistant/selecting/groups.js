// A group is a selection of some of another's rows, with a `label` and the `part` that would pick it.
// The rows that have no platform, category or the like make a group without a part.
import { firstBusinessDay } from "@tagworth/rules/analyticsReport";
import { codeKey } from "@tagworth/rules/bins";
import { addDays } from "@tagworth/rules/dates";
import { groupBy } from "@tagworth/rules/lists";
import { memoize } from "../../core/memoize.js";
import { cutTo, datesText, unitAround } from "../calendar.js";
import { implied } from "../patterns.js";
import { FIELDS } from "./fields.js";
import { EXPENSES, RETURNS } from "./kinds.js";

/** Spellings of one name are one group, labelled with the commonest. */
function byField(field, selection) {
    const uses = selection.rows.flatMap(row => {
        const [first = "", ...others] = FIELDS[field].of(row, selection);
        return [first, ...others].map(name => ({ name, row }));
    });
    const keyOf = memoize(codeKey);
    return [...groupBy(uses, use => keyOf(use.name)).values()].map(alike => {
        const spellings = [...groupBy(alike, use => use.name).values()];
        const [[{ name }]] = spellings.sort((a, b) => b.length - a.length);
        const value = { label: name, values: [name] };
        return {
            ...selection,
            label: name || `No ${field}`,
            part: name ? implied(`${field}Name`, value) : undefined,
            rows: alike.map(use => use.row),
        };
    });
}

/** The days of a selection's period that lie between the start of business and today. */
export function daysSoFar({ kind, rows, period, summary }) {
    const { today } = summary;
    const from =
        period.from || kind === RETURNS
            ? unitAround("month", firstBusinessDay(summary, today)).from
            : rows.map(kind.dateOf).reduce((a, b) => (a < b ? a : b), today);
    return cutTo(period, { from, to: today });
}

/** Every such unit so far, the empty ones too, oldest first. The period may cut the first and last short. */
function byUnit(unit, selection) {
    const startOf = memoize(date => unitAround(unit, date).from);
    const units = groupBy(selection.rows, row =>
        startOf(selection.kind.dateOf(row)),
    );
    const groups = [];
    const { from, to } = daysSoFar(selection);
    for (let day = from; day <= to; day = addDays(groups.at(-1).period.to, 1)) {
        const period = cutTo(selection.period, unitAround(unit, day));
        groups.push({
            ...selection,
            label: datesText(period),
            part: implied("period", period),
            period,
            rows: units.get(startOf(day)) ?? [],
        });
    }
    return groups;
}

export function groupsOf(selection, tag) {
    if (!FIELDS[tag]) return byUnit(tag, selection);
    return byField(selection.kind === EXPENSES ? "expense" : tag, selection);
}
