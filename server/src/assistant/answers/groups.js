import { STATUS_NAMES } from "@tagworth/rules/itemStatus";
import { groupBy } from "@tagworth/rules/lists";
import { foldText } from "@tagworth/rules/text";
import {
    addUnits,
    datesText,
    isCalendarUnit,
    unitAround,
    weekdayOf,
    WEEKDAYS,
} from "../calendar.js";
import { dateFieldOf } from "./selection.js";

// A year of days. Past this, stretches with nothing in them are not listed.
const MOST_EMPTY_STRETCHES = 366;

/** Works out a key once for each distinct value, since thousands of items share a few. */
function groupByValue(items, field, keyOf) {
    const byValue = [...groupBy(items, item => item[field])].sort(
        ([, a], [, b]) => b.length - a.length,
    );
    return [...groupBy(byValue, ([value]) => keyOf(value))].map(
        ([key, alike]) => ({
            key,

            items: alike.flatMap(([, group]) => group),
        }),
    );
}

function byName(items, field, filters, summary) {
    const column = field === "platform" ? "platformId" : field;
    const keyOf = value => foldText(value ?? "");
    const spellings = groupBy(
        new Set(summary.items.map(item => item[column])),
        keyOf,
    );

    return groupByValue(items, column, keyOf).map(({ key, items: group }) => {
        if (!key)
            return { label: `No ${field}`, items: group, isUnnamed: true };

        const commonest = group[0][column];
        const label =
            field === "platform"
                ? summary.platforms.find(({ id }) => id === commonest).name
                : commonest;
        const others = filters.names.filter(name => name.field !== field);
        return {
            label,
            items: group,
            focus: {
                names: [
                    ...others,
                    { field, label, values: spellings.get(key) },
                ],
            },
        };
    });
}

function byStretch(items, unit, filters, { today }) {
    const on = dateFieldOf(filters);
    const dated = items.filter(item => item[on]);
    const itemsFrom = new Map(
        groupByValue(dated, on, date => unitAround(unit, date).from).map(
            group => [group.key, group.items],
        ),
    );

    const [period, ...others] = filters.periods;
    const first = period?.from ?? [...itemsFrom.keys()].sort()[0];
    const last = period?.to && period.to < today ? period.to : today;
    if (first && others.length === 0 && !period?.isExcluded) {
        let { from } = unitAround(unit, first);
        for (
            ;
            from <= last && itemsFrom.size < MOST_EMPTY_STRETCHES;
            from = addUnits(from, 1, unit)
        ) {
            if (!itemsFrom.has(from)) itemsFrom.set(from, []);
        }
    }
    return [...itemsFrom.keys()].sort().map(from => {
        const stretch = { ...unitAround(unit, from), on };
        return {
            label: datesText(stretch),
            items: itemsFrom.get(from),
            focus: { periods: [stretch] },
            isRunning: stretch.to >= today,
        };
    });
}

/**
 * Splits items into `{label, items, focus}`, where `focus` is the filter that selects that group.
 * Months and the like come in order of time, the empty ones too.
 */
export function splitItems(items, { groupBy: field, filters }, summary) {
    if (isCalendarUnit(field)) return byStretch(items, field, filters, summary);
    if (field === "status") {
        return groupByValue(items, "status", String).map(
            ({ key, items: group }) => ({
                label: STATUS_NAMES[key],
                items: group,
            }),
        );
    }
    if (field === "weekday") {
        const on = dateFieldOf(filters);
        return groupByValue(
            items.filter(item => item[on]),
            on,
            weekdayOf,
        ).map(({ key, items: group }) => ({
            label: WEEKDAYS[key],
            items: group,
        }));
    }
    return byName(items, field, filters, summary);
}
