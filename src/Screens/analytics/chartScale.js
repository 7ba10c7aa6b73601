// Where the charts' marks and labels go. The portfolio's points are consecutive days.
import { dayText } from "@tagworth/rules/dates";
import { CURRENCIES, moneyText } from "@tagworth/rules/money";
import moment from "moment";

export const PLOT_HEIGHT = 120;
// Larger labels would run into each other.
export const AXIS_TEXT_SCALE = 1.15;
// Half a label's height, so that labels centre on their grid lines and the dot is never cut off.
export const INSET = 9;

const MAX_INTERVALS = 4;
// A line along zero still needs an axis above it.
const LOWEST_CEILING = 10_00;
// With an even number of days, the middle one is off centre. Past this many, nobody can tell.
const MANY_DAYS = 14;
const LONGEST_QUARTER_DAYS = 92;

/** Round amounts for the grid lines, from the top down to zero, or to below the lowest loss. */
export function valueTicks(values) {
    const highest = Math.max(...values, LOWEST_CEILING);
    const lowest = Math.min(...values, 0);
    const span = highest - lowest;
    const power = 10 ** Math.floor(Math.log10(span / MAX_INTERVALS));
    const step =
        power *
        [1, 2, 5, 10].find(times => times * power * MAX_INTERVALS >= span);
    const [top, bottom] = [
        Math.ceil(highest / step),
        Math.floor(lowest / step),
    ];
    return Array.from({ length: top - bottom + 1 }, (_, n) => (top - n) * step);
}

/** 150000 → "$1.5k". */
export function tickText(cents, currency) {
    if (cents < 0) return `\u2212${tickText(-cents, currency)}`;

    const units = cents / 100;
    const { symbol } = CURRENCIES[currency];
    if (units >= 1e6) return `${symbol}${units / 1e6}M`;
    return units >= 1e3 ? `${symbol}${units / 1e3}k` : `${symbol}${units}`;
}

/** The labels of the first, middle and last days. Over more than a quarter they name months. */
export function dateLabels(points) {
    const last = points.length - 1;
    const hasMiddle = last % 2 === 0 || last > MANY_DAYS;
    const indexes = new Set([0, hasMiddle ? Math.round(last / 2) : 0, last]);
    const format = points.length > LONGEST_QUARTER_DAYS ? "MMM YYYY" : "MMM D";
    return [...indexes].map(index =>
        moment.utc(points[index].date).format(format),
    );
}

/** A function from an amount to its height on a plot with these ticks. */
export function yScale(ticks) {
    const [top, bottom] = [ticks[0], ticks.at(-1)];
    return value =>
        INSET + ((PLOT_HEIGHT - 2 * INSET) * (top - value)) / (top - bottom);
}

/** A function from a point's index to its place across a plot. A lone point sits in the middle. */
export function xScale(count, width) {
    return index =>
        INSET + (width - 2 * INSET) * (count === 1 ? 0.5 : index / (count - 1));
}

/** What a screen reader says in place of the picture. */
export function chartSummary(points, currency, today) {
    const pointText = ({ portfolioValue, date }) =>
        `${moneyText(portfolioValue, currency)} on ${dayText(date, today)}`;
    const [first, last] = [points[0], points.at(-1)];
    if (first === last) return `Portfolio value: ${pointText(first)}.`;

    const values = points.map(point => point.portfolioValue);
    const lowest = points[values.indexOf(Math.min(...values))];
    const highest = points[values.indexOf(Math.max(...values))];
    if (lowest === highest) {
        return `Portfolio value: ${pointText(first)}, unchanged through ${dayText(last.date, today)}.`;
    }
    return (
        `Portfolio value: from ${pointText(first)} to ${pointText(last)}. ` +
        `Highest ${pointText(highest)}, lowest ${pointText(lowest)}.`
    );
}
