import { addDays, MONTH_NAMES, yearOf } from "@tagworth/rules/dates";
import { ALL_TIME } from "@tagworth/rules/periods";
import * as chrono from "chrono-node/en";
import moment from "moment";
import {
    addUnits,
    unitAround,
    unitsEnding,
    unitSoFar,
    weekdayOf,
    WEEKDAYS,
} from "../calendar.js";
import { latestYearly, yearly, YEARLY_NAME } from "./yearly.js";

const RECENT_DAYS = 30;
// As in "nov 15 2026". chrono is slow, so it is spared a longer run of numbers.
const MOST_NUMBERS_IN_A_DAY = 2;

const UNIT = "(day|week|month|quarter|year)";

function weekendBefore(date) {
    const sunday = addDays(date, -weekdayOf(date) - 1);
    return { from: addDays(sunday, -1), to: sunday };
}

/** Each pattern comes with a function of today and of what the pattern captured. */
const SIMPLE_PERIODS = [
    [
        "all ?time|ever|lifetime|overall|to date|since (?:i (?:started|began)|the (?:start|beginning)|day (?:1|one))",
        () => ALL_TIME,
    ],
    ["today|this morning", today => unitAround("day", today)],
    ["yesterday|last night", today => unitAround("day", addDays(today, -1))],
    [
        "lately|recently|these day",
        today => unitsEnding(today, RECENT_DAYS, "day"),
    ],
    [
        `(?:this|current|(?:for|of|on) the) ${UNIT}`,
        (today, unit) => unitAround(unit, today),
    ],
    [
        `(?:last|previous|prior|prev) ${UNIT}`,
        (today, unit) => unitAround(unit, addUnits(today, -1, unit)),
    ],
    [
        `next ${UNIT}`,
        (today, unit) => unitAround(unit, addUnits(today, 1, unit)),
    ],
    [
        `${UNIT} before last`,
        (today, unit) => unitAround(unit, addUnits(today, -2, unit)),
    ],
    [
        `(\\d{1,3}|a|one) ${UNIT} ago`,
        (today, count, unit) =>
            unitAround(unit, addUnits(today, -(Number(count) || 1), unit)),
    ],
    [
        `(?:the last|(?:this )?past) ${UNIT}`,
        (today, unit) => unitsEnding(today, 1, unit),
    ],
    [
        `(?:last|past|previous|trailing) ([1-9]\\d{0,2}) (?:of )?${UNIT}`,
        (today, count, unit) => unitsEnding(today, Number(count), unit),
    ],
    [
        "(?:last|past) ([1-9]\\d{0,2})d",
        (today, count) => unitsEnding(today, Number(count), "day"),
    ],
    ["ytd|year to date", today => unitSoFar("year", today)],
    ["qtd|quarter to date", today => unitSoFar("quarter", today)],
    ["mtd|month to date", today => unitSoFar("month", today)],
    [
        `(?:start|beginning|first|1st) of (?:the|this) ${UNIT}`,
        (today, unit) => unitAround("day", unitAround(unit, today).from),
    ],
    ["(?:last|(?:this )?past) weekend", weekendBefore],
    ["(?:this|the) weekend", today => weekendBefore(addDays(today, 2))],
    [
        "(?:year )?(20[0-3]\\d)",
        (today, year) => unitAround("year", `${year}-01-01`),
    ],
    [
        `(?:this |month of )?${YEARLY_NAME}`,
        (today, name) => latestYearly(name, today, ({ from }) => from <= today),
    ],
    [
        `(?:last|this past) ${YEARLY_NAME}`,
        (today, name) => latestYearly(name, today, ({ to }) => to < today),
    ],
    [
        `${YEARLY_NAME} (?:of )?(20\\d\\d)`,
        (today, name, year) => yearly(name, year),
    ],
    [`(20\\d\\d) ${YEARLY_NAME}`, (today, year, name) => yearly(name, year)],
    [
        `${YEARLY_NAME} (?:of )?(this|the|last) year`,
        (today, name, which) =>
            yearly(name, yearOf(today) - (which === "last" ? 1 : 0)),
    ],
].map(([pattern, periodFrom]) => ({
    pattern: new RegExp(`^(?:${pattern})$`),
    periodFrom,
}));

export const PERIOD_WORDS =
    `${SIMPLE_PERIODS.map(({ pattern }) => pattern.source)} ${WEEKDAYS} before after`.toLowerCase();

const NAMES_A_DAY = new RegExp(
    `\\d/\\d|\\d{4}-\\d|${WEEKDAYS.join("|")}|(${MONTH_NAMES.join("|")}) \\d|\\d\\w* (of )?(${MONTH_NAMES.join("|")})`,
    "i",
);

/** A day such as "nov 15th", "11/15" or "last friday", or days such as "dec 1-15". */
function readDays(plain, { today, isDayFirst }) {
    if (
        !NAMES_A_DAY.test(plain) ||
        plain.split(" ").filter(word => /\d/.test(word)).length >
            MOST_NUMBERS_IN_A_DAY ||
        /\b(to|through|at|in|on|for|from)\b/.test(plain)
    )
        return null;
    const [found] = (isDayFirst ? chrono.GB : chrono.casual).parse(
        plain,
        moment(today).hour(12).toDate(),
    );
    if (found?.text !== plain || found.start.isCertain("hour")) return null;

    // chrono gives the nearest such day, but a question about records means the latest one.
    const [from, to] = [found.start, found.end ?? found.start].map(day =>
        moment(day.date()).format("YYYY-MM-DD"),
    );
    const back = from > today && !found.start.isCertain("year") ? -1 : 0;
    const unit = found.start.isCertain("day") ? "year" : "week";
    return {
        kind: from === to ? "day" : undefined,
        from: addUnits(from, back, unit),
        to: addUnits(to, back, unit),
    };
}

function readSimple(plain, calendar) {
    for (const { pattern, periodFrom } of SIMPLE_PERIODS) {
        const match = pattern.exec(plain);
        if (match) return periodFrom(calendar.today, ...match.slice(1));
    }
    const [, rest] = /^(?:over(?= \D)(?!.* ago)|the) (.+)$/.exec(plain) ?? [];
    return rest ? readSimple(rest, calendar) : readDays(plain, calendar);
}

function readRange(plain, calendar) {
    const [, first, last] =
        /^between (.+) and (.+)$/.exec(plain) ??
        /^(.+) (?:to|through) (.+)$/.exec(plain) ??
        [];
    const end = last && readSimple(last === "now" ? "today" : last, calendar);
    if (!end?.to) return null;
    // "November to February" starts in the November before that February.
    const isRelative = /this|last|ago|yesterday/.test(first);
    const start = readSimple(
        first,
        isRelative ? calendar : { ...calendar, today: end.to },
    );
    return start?.from && start.from <= end.to
        ? { from: start.from, to: end.to, ends: [end, start] }
        : null;
}

function readWeekOf(plain, calendar) {
    const [, which, rest] =
        /^(?:over )?(?:the )?(first |last |)week of (.+)$/.exec(plain) ?? [];
    const period = rest && readSimple(rest, calendar);
    if (!period?.from) return null;
    if (which === "")
        return period.kind === "day" ? unitAround("week", period.from) : null;
    return unitsEnding(
        which === "last " ? period.to : addDays(period.from, 6),
        1,
        "week",
    );
}

function readOpenEnded(plain, calendar) {
    const [, side, rest] =
        /^(since|after|before|prior to) (.+)$/.exec(plain) ?? [];
    const period = rest && readSimple(rest, calendar);
    if (!period?.from) return null;
    if (side === "since")
        return { from: period.from, to: calendar.today, since: period };
    if (side === "after")
        return { from: addDays(period.to, 1), to: calendar.today };
    return { from: null, to: addDays(period.from, -1) };
}

const SAME_TIME_BEFORE = new RegExp(
    `^(?:this (?:time|point)|(?:the )?same (?:time|period|point|date|day|week|month|quarter)) (?:last|a) ${UNIT}(?: ago)?$|^the ${UNIT} (?:before|prior)(?: that)?$|^${UNIT} (?:over|on) \\3$`,
);

/**
 * Reads a whole phrase as `{period}`, or as `{earlierBy: unit}` if it is relative to another period,
 * like "the same time last year". `calendar` is `{today, isDayFirst}`.
 */
export function readPeriod(plain, calendar) {
    const earlier = SAME_TIME_BEFORE.exec(plain);
    if (earlier)
        return {
            earlierBy: earlier.slice(1).find(Boolean),
            cues: earlier[3] ? ["compare"] : [],
        };

    const period =
        readRange(plain, calendar) ??
        readSimple(plain, calendar) ??
        readWeekOf(plain, calendar) ??
        readOpenEnded(plain, calendar);
    return period && { period };
}
