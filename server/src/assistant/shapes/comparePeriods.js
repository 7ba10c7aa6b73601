import { daysBetween } from "@tagworth/rules/dates";
import { isWithin } from "@tagworth/rules/periods";
import moment from "moment";
import {
    addUnits,
    cutTo,
    datesText,
    shiftPeriod,
    unitAround,
} from "../calendar.js";
import { EVERY_MEASURE, usualProfit } from "../measures/index.js";
import { find, has, implied, only, without } from "../patterns.js";
import { select } from "../selecting/select.js";
import { groupFigure, say } from "../wording/figures.js";
import { CannotAnswer, sentences, valueText } from "../wording/text.js";

const MORE = "rank:comparative?";

function periodBefore(period) {
    if (period.kind ?? period.unit)
        return shiftPeriod(period, -1, period.kind ?? period.unit);
    return shiftPeriod(period, -daysBetween(period.from, period.to) - 1, "day");
}

/** The two periods that a question sets side by side, in any order. */
function periodsOf(parts, today) {
    const [first, second] = only(parts, "dates");
    const earlier = find(parts, "earlier")?.value;
    const period = first?.value ?? unitAround(earlier ?? "month", today);
    if (!period.from || second?.value.from === null)
        throw new CannotAnswer(
            "I can only compare periods that have a first day.",
        );

    // "May vs last year" means the May before.
    if (second?.text === "last year" && period.kind !== "year")
        return [period, shiftPeriod(period, -1, "year")];
    if (second) return [period, second.value];
    if (earlier) return [period, shiftPeriod(period, -1, earlier)];
    if (period.ends) return period.ends;
    // "Up from May" and "better than May" measure the present against May, unlike "up in May".
    const past = period.since ?? period;
    const isBaseline =
        period.since || has(parts, "vs+dates") || has(parts, "dates:from|on");
    if (!isBaseline || past.to >= today) return [period, periodBefore(period)];
    return [
        past,
        past.kind
            ? unitAround(past.kind, today)
            : shiftPeriod(past, daysBetween(past.to, today), "day"),
    ];
}

/** While the later period runs, the earlier one is cut to the same point, as in Analytics. */
function cutToMatch(earlier, later, today) {
    const unit = later.kind ?? later.unit;
    const isRunning =
        unit && isWithin(today, later) && today < unitAround(unit, today).to;
    if (!isRunning || earlier.kind !== unit) return earlier;
    const steps = moment.utc(earlier.from).diff(later.from, unit);
    return cutTo({ to: addUnits(today, steps, unit) }, earlier);
}

function changeText(now, then, summary) {
    if (now.value === null || then.value === null) return "It's";
    if (now.value === then.value) return "Level:";
    const size = valueText(Math.abs(now.value - then.value), now.unit, summary);
    return `${now.value > then.value ? "Up" : "Down"} by ${size.replace("%", " points")}:`;
}

function answer(selection) {
    const { parts, summary } = selection;
    const { today } = summary;
    const [earlier, later] = periodsOf(parts, today).toSorted((a, b) =>
        daysBetween(b.from, a.from),
    );
    if (datesText(earlier) === datesText(later))
        throw new CannotAnswer(`I read both of those as ${datesText(later)}.`);

    const cut = cutToMatch(earlier, later, today);
    const tag = find(parts, "dates")?.tag ?? "period";
    const sides = [...new Set([later, cut, earlier])].map(dates => ({
        ...select(selection, [...without(parts, "dates"), implied(tag, dates)]),
        label: datesText(dates),
    }));
    const figures = sides.map(groupFigure);
    const text = sentences(
        changeText(figures[0], figures[1], summary),
        say(`{phrase}${later.to > today ? " so far" : ""}{scope},`, sides[0]),
        say("against {phrase}{scope}.", { ...sides[1], words: "" }),
        cut !== earlier && "That sets the same days side by side.",
    );
    const rows = sides[0].rows.concat(sides[1].rows);
    return { text: text + say("{notes}", { ...selection, rows }), figures };
}

export const comparePeriods = {
    forms: `vs? ... ${MORE} ... dates? ... ${MORE} vs+dates|earlier,
        vs? ${MORE} dates ${MORE} vs+dates|earlier ... ${MORE} ...,
        which unit? ... rank ... dates+vs+dates,
        edge|what+[vs] ... dates,
        ... ${MORE} ... trend ... vs? !what+trend:bare !what+trend:up|down,
        ... [earlier]+edge|name,
        edge|asking+[earlier] ... trend? !earlier+period:bare !earlier+any:i`,
    allows: "which how",
    measures: [
        ...EVERY_MEASURE.filter(({ kind }) => kind.tag !== "stock"),
        usualProfit(""),
    ],
    takesNoRows: true,
    examples: ["How does this month compare to last month?"],
    answer,
};
