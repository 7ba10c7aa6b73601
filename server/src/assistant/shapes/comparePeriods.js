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
import { select } from "../selecting/select.js";
import { find, has, implied, only, without } from "../vocabulary/tags.js";
import { groupFigure, say } from "../wording/figures.js";
import { CannotAnswer, sentences, valueText } from "../wording/text.js";

const PERIODS = "dates|otherPeriod";
const BASELINES = ["vs+dates", "dates:afterFrom", "dates:afterOn"];

function periodBefore(period) {
    if (period.kind ?? period.unit)
        return shiftPeriod(period, -1, period.kind ?? period.unit);
    return shiftPeriod(period, -daysBetween(period.from, period.to) - 1, "day");
}

/** The two periods that a question sets side by side, in any order. */
function periodsOf(parts, today) {
    const [first, second] = only(parts, PERIODS);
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
        period.since || BASELINES.some(pattern => has(parts, pattern));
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
        ...select(selection, [...without(parts, PERIODS), implied(tag, dates)]),
        label: datesText(dates),
    }));
    const figures = sides.map(groupFigure);
    const text = sentences(
        changeText(figures[0], figures[1], summary),
        say(`{phrase}${later.to > today ? " so far" : ""}{scope},`, sides[0]),
        say("against {phrase}{scope}.", { ...sides[1], words: "" }),
        cut !== earlier && "That sets the same days side by side.",
    );
    return { text, figures };
}

export const comparePeriods = {
    needs: `vs ${PERIODS}, trend !what+trend:bare, earlier !earlier+period:bare !earlier+any:clause`,
    allows: "what which show how vs otherPeriod and+otherPeriod which+unit rank:comparative which|unit+[rank]",
    measures: [
        ...EVERY_MEASURE.filter(({ kind }) => kind.tag !== "stock"),
        usualProfit(""),
    ],
    takesNoRows: true,
    examples: ["How does this month compare to last month?"],
    answer,
};
