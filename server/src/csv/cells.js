// Readers for one cell. Each gives null for a blank and throws a CellError rather than guess.
import { isCalendarDate } from "@tagworth/rules/dates";
import {
    CURRENCIES,
    decimalText,
    MAX_AMOUNT,
    parseMoney,
} from "@tagworth/rules/money";
import { foldText } from "@tagworth/rules/text";
import moment from "moment";
import { monthNamed } from "./months.js";

export const DAY_FIRST = "day-first";
export const MONTH_FIRST = "month-first";
export const EITHER_ORDER = "either";

/** A cell that can't be read. It spoils its row, not the file. */
export class CellError extends Error {}

const BLANK = /^([$£€]?\s*[-–—]*\s*€?|n\/?a|none|null|unknown|tbd|\?+)$/i;
// -$5, $-5, 5- and the accountant's ($5) and $(5).
const NEGATIVE = /^([^\d(−-]*)(?:[-−](.+)|\((.+)\)|(.*\d)-)$/;
// The dash in 45,- and 45.– and the Swedish 45:- stands for no cents.
const DASH_FOR_CENTS = /(?<=\d)(?:([.,])|:)[-–—]{1,2}(?![\d-])/;
const LONG_FRACTION = /(?<![\d.,])(\d+)([.,])(\d{3,})(?![\d.,])/;
const CURRENCY_SIGN = /\p{Sc}/u;
const CURRENCY_MARK = /[a-z]{0,2}\p{Sc}|(?<![a-z])[a-z]{3}(?![a-z])/iu;
const CURRENCY_CODES = new Set(Intl.supportedValuesOf("currency"));

const TIME_OF_DAY = /(T|,?\s+(at\s+)?)\d{1,2}:\d{2}.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const DATE_SPELLINGS = [
    /^(?<year>\d{4})[-/. ](?<month>\d{1,2}|\p{L}{3,})[-/. ](?<day>\d{1,2})$/iu,
    /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/,
    /^(?<month>\p{L}{3,})[-/. ]+(?<day>\d{1,2})(st|nd|rd|th)?[-/., ]+(?<year>\d{2}|\d{4})$/iu,
    /^(?<day>\d{1,2})(st|nd|rd|th|er)?[-/. ]+(de |of )?(?<month>\p{L}{3,})[-/., ]+(de )?(?<year>\d{2}|\d{4})$/iu,
];
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{2}|\d{4})$/;

/** Empty, or one of the ways that people write "nothing here". */
export function isBlank(text) {
    return BLANK.test(text);
}

/** Cents, with the cell's sign. The file's `decimalMark`, if known, settles an amount like 1.299. */
export function readAmount(text, decimalMark) {
    if (isBlank(text)) return null;

    const signed = withCentsInDigits(text);
    const negative = NEGATIVE.exec(signed);
    const size = closeUpMark(negative ? negative.slice(1).join("") : signed);
    const cents = parseMoney(withTwoDecimals(size, decimalMark));
    if (cents === null) {
        throw new CellError(
            `${quoted(text)} isn't a clear amount. Write it like 1299.50.`,
        );
    }
    if (cents > MAX_AMOUNT) {
        throw new CellError(`${quoted(text)} is too large an amount.`);
    }
    return negative && cents > 0 ? -cents : cents;
}

export function withCentsInDigits(text) {
    return text.replace(DASH_FOR_CENTS, (_, mark = ",") => `${mark}00`);
}

/** A formula's result is saved with all its decimals. */
function withTwoDecimals(text, decimalMark) {
    return text.replace(LONG_FRACTION, (number, whole, mark, fraction) => {
        if (fraction.length > 3 || mark === decimalMark) {
            return decimalText(Math.round(Number(`${whole}.${fraction}e2`)));
        }
        return decimalMark ? whole + fraction : number;
    });
}

/** The currency sign or code in a cell, or null. */
export function currencyMark(text) {
    const mark = CURRENCY_MARK.exec(closeUpMark(text))?.[0].toUpperCase();
    return mark && (CURRENCY_SIGN.test(mark) || CURRENCY_CODES.has(mark))
        ? mark
        : null;
}

/** The cell's currency mark, if it can't stand for `currency`: "£" in "£5" for USD. */
export function foreignMark(text, currency) {
    const mark = currencyMark(text);
    if (mark === null || mark === currency) return null;
    const isOwnSign =
        CURRENCIES[currency].symbol.endsWith(mark.at(-1)) &&
        currency.startsWith(mark.slice(0, -1));
    return isOwnSign ? null : mark;
}

/** eBay writes "US $5.00". */
function closeUpMark(text) {
    return text.replace(/(?<=[a-z]) (?=\$)/i, "");
}

/**
 * "YYYY-MM-DD": the day as written, whatever time follows it.
 * `order` is DAY_FIRST or MONTH_FIRST, and is needed only for a date like 03/04/2026.
 * `language` is that of a month's name, if it is known.
 */
export function readDate(text, order, language) {
    if (isBlank(text)) return null;

    const day = foldText(withoutTime(text));
    const parts = YEAR_LAST.test(day)
        ? yearLastParts(day, order ?? dateOrderOf(day))
        : DATE_SPELLINGS.find(spelling => spelling.test(day))?.exec(day).groups;
    const date = parts && isoDate(parts, language);
    if (!date || !isCalendarDate(date)) {
        throw new CellError(
            `${quoted(text)} isn't a full date. Write it like 2026-03-31.`,
        );
    }
    return date;
}

/** What a cell shows of its file's date order: DAY_FIRST, MONTH_FIRST, EITHER_ORDER, or null if it has no bearing. */
export function dateOrderOf(text) {
    const [, first, second] =
        YEAR_LAST.exec(withoutTime(text))?.map(Number) ?? [];
    if (first === second || (first > 12 && second > 12)) return null;
    if (first > 12) return DAY_FIRST;
    return second > 12 ? MONTH_FIRST : EITHER_ORDER;
}

/** The order in which a language, such as "de" or "en-US", writes dates. Plain "en" writes them both ways. */
export function dateOrderIn(language) {
    if (language.toLowerCase() === "en") return undefined;
    const parts = new Intl.DateTimeFormat(language)
        .formatToParts()
        .map(part => part.type);
    return parts.indexOf("day") < parts.indexOf("month")
        ? DAY_FIRST
        : MONTH_FIRST;
}

function yearLastParts(text, order) {
    if (order === EITHER_ORDER) {
        throw new CellError(
            `${quoted(text)} could have the day or the month first. Write it like 2026-03-31.`,
        );
    }
    const [, first, second, year] = YEAR_LAST.exec(text);
    return order === DAY_FIRST
        ? { year, month: second, day: first }
        : { year, month: first, day: second };
}

function withoutTime(text) {
    return text.replace(TIME_OF_DAY, "").replace(WEEKDAY, "");
}

function isoDate({ year, month, day }, language) {
    const monthNumber = Number(month) || monthNamed(month, language);
    return [
        year.length === 2 ? moment.parseTwoDigitYear(year) : year,
        String(monthNumber).padStart(2, "0"),
        day.padStart(2, "0"),
    ].join("-");
}

function quoted(text) {
    return JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);
}
