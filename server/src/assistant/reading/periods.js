import { addDays, MONTH_NAMES, yearOf } from "@tagworth/rules/dates";
import { ALL_TIME } from "@tagworth/rules/periods";
import * as chrono from "chrono-node/en";
import moment from "moment";
import {
    addUnits,
    unitAround,
    unitsEnding,
    weekdayOf,
    WEEKDAYS,
} from "../calendar.js";
import { latestYearly, yearly, YEARLY_NAME as NAME } from "./yearly.js";

const RECENT_DAYS = 30;
// As in "nov 15 2026". chrono is slow, so it is spared a longer run of numbers.
const MOST_NUMBERS_IN_A_DAY = 2;

const UNIT = "(day|week|month|quarter|year)";
const MONTH = `(${MONTH_NAMES.join("|")})`;
const BARE_UNIT = new RegExp(`(?<= of )(?:the )?${UNIT}$`);
// "Nov-Feb" arrives without its hyphen.
const TWO_MONTHS = new RegExp(`^${MONTH} ${MONTH}$`);
const NAMES_A_DAY = new RegExp(
    `\\d/\\d|\\d{4}-\\d|${WEEKDAYS.join("|")}|${MONTH} \\d|\\d\\w* (of )?${MONTH}`,
    "i",
);
const SAME_TIME_BEFORE = new RegExp(
    `^(?:this (?:time|point)|(?:the )?same (?:time|period|point|date|day|week|month|quarter)) (?:last|a) ${UNIT}(?: ago)?$|^the ${UNIT} (?:before|prior)(?: that)?$|^${UNIT} (?:over|on) \\3$`,
);

const unitsOn =
    count =>
    (today, unit = "day") =>
        unitAround(unit, addUnits(today, count, unit));
const soFar = unit => today => ({
    unit,
    from: unitAround(unit, today).from,
    to: today,
});
const edgeOf = edge => period => ({ ...unitAround("day", period[edge]), edge });

function weekendBefore(date) {
    const sunday = addDays(date, -weekdayOf(date) - 1);
    return { from: addDays(sunday, -1), to: sunday };
}

/** Sales "a month ago" are that whole month's, but stock is counted `on` the very day. */
function unitsAgo(today, count, unit) {
    const on = addUnits(today, -(Number(count) || 1), unit);
    return { ...unitAround(unit, on), on };
}

/** Each pattern comes with a function of today and of what the pattern captured. */
const PERIODS = {
    "all ?time|ever|lifetime|overall|to date": () => ALL_TIME,
    "since (i started|i began|the start|the beginning|day 1|day one)": () =>
        ALL_TIME,
    "today|this morning": unitsOn(0),
    "yesterday|last night": unitsOn(-1),
    [`(?:this|current|my|(?:for|of|on) the) ${UNIT}`]: unitsOn(0),
    [`(?:last|previous|prior|prev) (?!day)${UNIT}`]: unitsOn(-1),
    [`next ${UNIT}`]: unitsOn(1),
    [`${UNIT} before last`]: unitsOn(-2),
    [`(\\d{1,3}|a|one) ${UNIT} ago`]: unitsAgo,
    "lately|recently|these day": today => unitsEnding(today, RECENT_DAYS),
    [`(?:the last(?! day)|(?:this )?past) ${UNIT}`]: (today, unit) =>
        unitsEnding(today, 1, unit),
    [`(?:last|past|previous|trailing) ([1-9]\\d{0,2})(?:d| (?:of )?${UNIT})`]:
        unitsEnding,
    "year end": today => edgeOf("to")(unitsOn(-1)(today, "year")),
    "ytd|year to date": soFar("year"),
    "qtd|quarter to date": soFar("quarter"),
    "mtd|month to date": soFar("month"),
    "(last|(this )?past) weekend": weekendBefore,
    "(this|the) weekend": today => weekendBefore(addDays(today, 2)),
    "(?:(?:calendar )?year )?(20[0-3]\\d)": (_, year) =>
        unitAround("year", `${year}-01-01`),
    [`(?:this |month of )?${NAME}`]: (today, name) =>
        latestYearly(name, today, ({ from }) => from <= today),
    [`(?:last|this past) ${NAME}`]: (today, name) =>
        latestYearly(name, today, ({ to }) => to < today),
    [`${NAME} (?:of )?(20\\d\\d)`]: (_, name, year) => yearly(name, year),
    [`(20\\d\\d) ${NAME}`]: (_, year, name) => yearly(name, year),
    [`${NAME} (?:of )?(this|the|last) year`]: (today, name, which) =>
        yearly(name, yearOf(today) - (which === "last" ? 1 : 0)),
};

/** Words that make another period of the one after them, each with a function of that one and of today. */
const PREFIXES = {
    // But "over 30 days" and "over a month ago" are ages.
    "the|over(?= \\D| 20[23]\\d)(?!.* ago)": period => period,
    "(start|beginning|first|1st) of": edgeOf("from"),
    "end of": edgeOf("to"),
    "week of": ({ kind, from }) => kind === "day" && unitAround("week", from),
    "first week of": ({ from }) => unitsEnding(addDays(from, 6), 7),
    "last week of": ({ to }) => unitsEnding(to, 7),
    "day before": ({ from }) => unitsEnding(addDays(from, -1), 1),
    "week before": ({ from }) => unitsEnding(addDays(from, -1), 7),
    "day after": ({ to }) => unitsEnding(addDays(to, 1), 1),
    "week after": ({ to }) => unitsEnding(addDays(to, 7), 7),
    since: (since, today) => ({ from: since.from, to: today, since }),
    after: ({ to }, today) => ({ from: addDays(to, 1), to: today }),
    "before|prior to": ({ from }) => ({ from: null, to: addDays(from, -1) }),
    "by|until|through|as of": ({ to }) => ({ from: null, to }),
};

const patternsOf = (table, end) =>
    Object.keys(table).map(key => [
        new RegExp(`^(?:${key})${end}`),
        table[key],
    ]);
const [WHOLE, PREFIXED] = [patternsOf(PERIODS, "$"), patternsOf(PREFIXES, " ")];

export const PERIOD_WORDS =
    `${Object.keys(PERIODS)} ${WEEKDAYS} before after`.toLowerCase();

/** A day such as "nov 15th", "11/15" or "last friday", or days such as "dec 1-15". */
function readDays(plain, { today, isDayFirst }) {
    if (
        !NAMES_A_DAY.test(plain) ||
        plain.match(/\d\S*/g)?.length > MOST_NUMBERS_IN_A_DAY ||
        /\b(to|through|at|in|on|for|from)\b/.test(plain)
    )
        return null;
    const parser = isDayFirst ? chrono.GB : chrono.casual;
    const [found] = parser.parse(plain, moment(today).hour(12).toDate());
    if (found?.text !== plain || found.start.isCertain("hour")) return null;

    // chrono gives the nearest such day, but a question about records means the latest one.
    const days = [found.start, found.end ?? found.start].map(day =>
        moment(day.date()).format("YYYY-MM-DD"),
    );
    const back = days[0] > today && !found.start.isCertain("year") ? -1 : 0;
    const unit = found.start.isCertain("day") ? "year" : "week";
    const [from, to] = days.map(day => addUnits(day, back, unit));
    return from === to ? unitAround("day", from) : { from, to };
}

function readDates(plain, calendar) {
    const [whole, periodOf] = WHOLE.find(([each]) => each.test(plain)) ?? [];
    if (whole) return periodOf(calendar.today, ...whole.exec(plain).slice(1));

    const [prefix, around] = PREFIXED.find(([each]) => each.test(plain)) ?? [];
    if (!prefix) return readDays(plain, calendar);
    const rest = plain.replace(BARE_UNIT, "this $1").replace(prefix, "");
    const period = readDates(rest, calendar);
    return period?.from && around(period, calendar.today);
}

function readRange(plain, calendar) {
    const [, first, last] =
        /^between (.+) and (.+)$/.exec(plain) ??
        /^(.+) (?:to|through|until) (.+)$/.exec(plain) ??
        TWO_MONTHS.exec(plain) ??
        [];
    const end = last && readDates(last === "now" ? "today" : last, calendar);
    if (!end?.to) return null;
    // "November to February" starts in the November before that February.
    const today = /this|last|ago|yesterday/.test(first)
        ? calendar.today
        : end.to;
    const start = readDates(first, { ...calendar, today });
    if (!start?.from || start.from > end.to) return null;
    // But "compare Q4 to Q3" means the latest of each.
    const latest = !/\d{4}|year/.test(last) && readDates(first, calendar);
    return { from: start.from, to: end.to, ends: [end, latest || start] };
}

/**
 * Reads a whole phrase as a "period", as a "moment" like "the end of May", or as "earlier" by some
 * unit, like "the same time last year". `calendar` is `{today, isDayFirst}`.
 */
export function readPeriod(plain, calendar) {
    const earlier = SAME_TIME_BEFORE.exec(plain)?.slice(1).find(Boolean);
    if (earlier) return [{ tag: "earlier", value: earlier }];

    const value = readRange(plain, calendar) ?? readDates(plain, calendar);
    return value && [{ tag: value.edge ? "moment" : "period", value }];
}
