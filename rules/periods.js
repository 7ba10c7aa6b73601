// A period is `{from, to}`, two calendar dates that both belong to it. Null leaves an end open.
import { addDays, addMonths, monthOf, monthText } from "./dates.js";

export const ALL_TIME = { kind: "all", from: null, to: null };

export const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

const monthIndexOf = date => Number(date.slice(5, 7)) - 1;

/** The calendar "month", "quarter" or "year" that holds `date`, or "all" time. */
export function periodOf(kind, date) {
    if (kind === "all") return ALL_TIME;
    const months = MONTHS_IN[kind];
    const from = addMonths(
        `${monthOf(date)}-01`,
        -(monthIndexOf(date) % months),
    );
    return { kind, from, to: addDays(addMonths(from, months), -1) };
}

export function monthPeriod(month) {
    return periodOf("month", `${month}-01`);
}

/** The month, quarter or year that is `steps` later, or earlier if negative. */
export function stepPeriod({ kind, from }, steps) {
    return periodOf(kind, addMonths(from, steps * MONTHS_IN[kind]));
}

/** The period before, cut to the same point if this one is still running, so that the two compare. */
export function periodToCompare(period, today) {
    const before = stepPeriod(period, -1);
    return today < period.to
        ? { ...before, to: addMonths(today, -MONTHS_IN[period.kind]) }
        : before;
}

/** An unknown date is in no period. */
export function isWithin(date, { from, to }) {
    return (
        date !== null &&
        (from === null || date >= from) &&
        (to === null || date <= to)
    );
}

/** "January". */
export function monthName(month) {
    return monthText(month).split(" ")[0];
}

/** "January 2027", "Q1 2027", "2027" or "All time". */
export function periodText({ kind, from }) {
    if (kind === "all") return "All time";
    if (kind === "month") return monthText(monthOf(from));
    const year = from.slice(0, 4);
    return kind === "year" ? year : `Q${monthIndexOf(from) / 3 + 1} ${year}`;
}
