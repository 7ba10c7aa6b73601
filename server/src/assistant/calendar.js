// The assistant also knows days and weeks, besides the months, quarters and years of Analytics.
import { addDays, addMonths, dayText } from "@tagworth/rules/dates";
import { MONTHS_IN, periodOf, periodText } from "@tagworth/rules/periods";

export const WEEKDAYS = [
    "Monday",
    "Tuesday",
    "Wednesday",
    "Thursday",
    "Friday",
    "Saturday",
    "Sunday",
];

const DAYS_IN = { day: 1, week: 7 };

/** 0 for Monday to 6 for Sunday. */
export const weekdayOf = date => (new Date(date).getUTCDay() + 6) % 7;

export function addUnits(date, count, unit) {
    return unit in DAYS_IN
        ? addDays(date, count * DAYS_IN[unit])
        : addMonths(date, count * MONTHS_IN[unit]);
}

/** The day, week, month, quarter or year that holds `date`. A week starts on Monday. */
export function unitAround(unit, date) {
    if (unit in MONTHS_IN) return periodOf(unit, date);
    const from = unit === "week" ? addDays(date, -weekdayOf(date)) : date;
    return { kind: unit, from, to: addDays(from, DAYS_IN[unit] - 1) };
}

/** The `count` days, weeks or months that end on `date`. */
export function unitsEnding(date, count, unit = "day") {
    return { from: addDays(addUnits(date, -count, unit), 1), to: date };
}

/** The same dates, `count` units later. A whole month stays a whole month. */
export function shiftPeriod(period, count, unit) {
    const from = addUnits(period.from, count, unit);
    return period.kind
        ? unitAround(period.kind, from)
        : { from, to: addUnits(period.to, count, unit) };
}

/** The days of `period` that lie within `bounds`: the period itself, if all do. */
export function cutTo(bounds, period) {
    const from = bounds.from > period.from ? bounds.from : period.from;
    const to = bounds.to < period.to ? bounds.to : period.to;
    return from === period.from && to === period.to ? period : { from, to };
}

/** "all time", "October 2026" or "Nov 15, 2026 to Dec 15, 2026". */
export function datesText({ kind, from, to }) {
    if (kind === "all") return "all time";
    if (kind in MONTHS_IN) return periodText({ kind, from });
    if (from === null) return `up to ${dayText(to)}`;
    return from === to
        ? dayText(from)
        : `${dayText(from, to)} to ${dayText(to)}`;
}
