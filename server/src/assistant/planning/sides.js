// A comparison has sides. Each is the part of the filters that differs: `{periods}` or `{names}`.
import { addDays, daysBetween } from "@tagworth/rules/dates";
import { isWithin } from "@tagworth/rules/periods";
import {
    isCalendarUnit,
    shiftPeriod,
    unitAround,
    unitsEnding,
    unitSoFar,
} from "../calendar.js";
import { familyOf, namesBuyingAndSelling, says, wanted } from "./asked.js";

const TREND_DAYS = 30;

const soFar = (period, today) =>
    period.kind && isWithin(today, period)
        ? unitSoFar(period.kind, today)
        : period;

function withPeriodBefore(period, today) {
    const unit = period.kind ?? period.unit;
    if (!unit)
        return [
            period,
            unitsEnding(
                addDays(period.from, -1),
                daysBetween(period.from, period.to) + 1,
                "day",
            ),
        ];
    const later = soFar(period, today);
    return [later, shiftPeriod(later, -1, unit)];
}

/** "Am I selling more?" compares with the past, but "what sells more?" ranks. */
function asksForTrend(asked) {
    // A figure for each month shows a trend already.
    if (asked.groupings.some(isCalendarUnit) && asked.ranks.length === 0)
        return false;
    const comparesSomethingElse =
        asked.groupings.length > 0 ||
        says(asked, "what", "where", "should", "need");
    return (
        says(asked, "trend") ||
        (says(asked, "comparative") && !comparesSomethingElse)
    );
}

/** The periods of the question, with the one that "better than last month" leaves unsaid. */
export function periodsOf(asked, today) {
    const periods = asked.periods.filter(
        period => period.kind !== "all" || says(asked, "compare"),
    );
    if ((asked.intent || namesBuyingAndSelling(asked)) && !asked.earlierBy)
        return periods;

    const [period] = wanted(periods);
    const comparesNames =
        wanted(asked.names).length > 1 || says(asked, "others");
    const isTrend = !comparesNames && asksForTrend(asked);
    const isComparison =
        isTrend ||
        (!comparesNames &&
            says(asked, "compare") &&
            asked.groupings.length === 0);

    if (asked.earlierBy) {
        const later = period?.from
            ? soFar(period, today)
            : unitSoFar(asked.earlierBy, today);
        const earlier = shiftPeriod(later, -1, asked.earlierBy);
        return isComparison || says(asked, "compare")
            ? [later, earlier]
            : [earlier];
    }
    if (!isComparison || periods.length > 1) return periods;
    if (!period?.from)
        return isTrend
            ? withPeriodBefore(unitsEnding(today, TREND_DAYS, "day"), today)
            : periods;

    // "The change from May to June".
    if (period.ends?.every(({ kind }) => kind && kind !== "day"))
        return period.ends;
    if (period.since?.kind)
        return [unitAround(period.since.kind, today), period.since];
    const isYardstick =
        says(asked, "compare") && period.kind && !isWithin(today, period);
    return isYardstick
        ? [unitAround(period.kind, today), period]
        : withPeriodBefore(period, today);
}

function namesCompared(asked) {
    const names = wanted(asked.names);
    const alike = names.filter(name =>
        names.some(
            other => other !== name && familyOf(other) === familyOf(name),
        ),
    );
    if (alike.length > 0)
        return alike.filter(name => familyOf(name) === familyOf(alike[0]));
    return names.length === 2 &&
        says(asked, "compare") &&
        !says(asked, "others")
        ? names
        : [];
}

export function sidesOf(asked, { names, periods }) {
    if (says(asked, "combined") && !says(asked, "others")) return [];
    const without = (list, taken) =>
        list.filter(entry => !taken.includes(entry));

    const dated = wanted(periods).filter(
        ({ on }) => on === wanted(periods)[0].on,
    );
    if (dated.length > 1)
        return dated.map(period => ({
            period,
            periods: [...without(periods, dated), period],
        }));

    const compared = namesCompared(asked);
    if (compared.length > 0)
        return compared.map(name => ({
            name,
            names: [...without(names, compared), name],
        }));

    const name = wanted(names).at(-1);
    if (!name || asked.status || !says(asked, "others", "worthIt", "should"))
        return [];
    return [name, { ...name, isExcluded: true }].map(side => ({
        name: side,
        names: [...without(names, [name]), side],
    }));
}
