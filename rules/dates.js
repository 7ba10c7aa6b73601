// A calendar date is the text "YYYY-MM-DD" and a month is "YYYY-MM". Both sort as text.
// Arithmetic runs in UTC, where every day has 24 hours, so no time zone can move a date.
import moment from "moment";

const DATE_FORMAT = "YYYY-MM-DD";
const DAY_MS = 24 * 60 * 60 * 1000;

/** In lower case, for reading what people type. */
export const MONTH_NAMES = moment.months().map(name => name.toLowerCase());

// Making a DateTimeFormat costs far more than using one.
const calendars = new Map();

function calendarOf(timeZone) {
    if (!calendars.has(timeZone)) {
        const parts = { year: "numeric", month: "2-digit", day: "2-digit" };
        calendars.set(
            timeZone,
            new Intl.DateTimeFormat("en-US", { timeZone, ...parts }),
        );
    }
    return calendars.get(timeZone);
}

/** The date that a wall calendar in `timeZone` shows at `instant`. */
export function dateIn(timeZone, instant) {
    const [month, day, year] = calendarOf(timeZone)
        .format(instant)
        .match(/\d+/g);
    return `${year}-${month}-${day}`;
}

export function isTimeZone(timeZone) {
    try {
        return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
    } catch {
        return false;
    }
}

export function isCalendarDate(text) {
    return (
        /^\d{4}-\d{2}-\d{2}$/.test(text) &&
        !Number.isNaN(Date.parse(text)) &&
        addDays(text, 0) === text
    );
}

export function addDays(date, days) {
    return new Date(Date.parse(date) + days * DAY_MS)
        .toISOString()
        .slice(0, 10);
}

/** January 31 plus one month is the last day of February. */
export function addMonths(date, months) {
    return moment.utc(date).add(months, "months").format(DATE_FORMAT);
}

export function daysBetween(from, to) {
    return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function yearOf(date) {
    return Number(date.slice(0, 4));
}

export function monthOf(date) {
    return date.slice(0, 7);
}

/** "Jan 4" in the year of `today`, otherwise "Jan 4, 2026". */
export function dayText(date, today) {
    const isThisYear = date.slice(0, 4) === today?.slice(0, 4);
    return moment.utc(date).format(isThisYear ? "MMM D" : "MMM D, YYYY");
}

/** "January 2027". */
export function monthText(month) {
    return moment.utc(month).format("MMMM YYYY");
}
