// Where the portfolio chart's points and labels go. Its points are consecutive days.
import { dayText } from "@tagworth/rules/dates";
import { CURRENCIES, moneyText } from "@tagworth/rules/money";
import moment from "moment";

export const PLOT_HEIGHT = 150;
// Half a label's height, so that labels centre on their grid lines and the dot is never cut off.
export const INSET = 9;

const MAX_INTERVALS = 4;
// A line along zero still needs an axis above it.
const LOWEST_CEILING = 10_00;
// With an even number of days, the middle one is off centre. Past this many, nobody can tell.
const MANY_DAYS = 14;
const LONGEST_QUARTER_DAYS = 92;

const valuesOf = points => points.map(point => point.portfolioValue);

/** Round amounts for the grid lines, from the top down to zero. */
export function valueTicks(points) {
    const highest = Math.max(...valuesOf(points), LOWEST_CEILING);
    const power = 10 ** Math.floor(Math.log10(highest / MAX_INTERVALS));
    const step =
        power *
        [1, 2, 5, 10].find(times => times * power * MAX_INTERVALS >= highest);
    const intervals = Math.ceil(highest / step);
    return Array.from(
        { length: intervals + 1 },
        (_, n) => (intervals - n) * step,
    );
}

/** 150000 → "$1.5k". */
export function tickText(cents, currency) {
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

/** Converts between points and places on a plot of this width. A lone point sits in the middle. */
export function scaleOf(points, ceiling, width) {
    const last = points.length - 1;
    const span = width - 2 * INSET;
    return {
        xOf: index => INSET + span * (last === 0 ? 0.5 : index / last),
        yOf: value => INSET + (PLOT_HEIGHT - 2 * INSET) * (1 - value / ceiling),
        indexAt: x =>
            Math.min(
                Math.max(Math.round(((x - INSET) / span) * last), 0),
                last,
            ),
    };
}

/** What a screen reader says in place of the picture. */
export function chartSummary(points, currency, today) {
    const pointText = ({ portfolioValue, date }) =>
        `${moneyText(portfolioValue, currency)} on ${dayText(date, today)}`;
    const [first, last] = [points[0], points.at(-1)];
    if (first === last) return `Portfolio value: ${pointText(first)}.`;

    const values = valuesOf(points);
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
