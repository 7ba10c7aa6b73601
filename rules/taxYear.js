// A tax year is named by the calendar year in which it starts. Its first day is "MM-DD".
import * as yup from "yup";
import {
    addDays,
    addMonths,
    dayText,
    isCalendarDate,
    yearOf,
} from "./dates.js";
import { text } from "./fields.js";

export const NEW_YEARS_DAY = "01-01";

// February 29 can't start every year, so the day is checked against a year without it.
const COMMON_YEAR = 2001;

// Most people do their taxes within this long of a year's end.
const FILING_MONTHS = 4;

const DAY_MESSAGE = "Choose a day that every year has";

const canStartYear = start => isCalendarDate(`${COMMON_YEAR}-${start}`);

export const taxYearStartField = () =>
    text(5).test({
        message: DAY_MESSAGE,
        skipAbsent: true,
        test: canStartYear,
    });

/** "04-06" → `{month: 4, day: 6}`. */
export function firstDayOf(taxYearStart) {
    const [month, day] = taxYearStart.split("-").map(Number);
    return { month, day };
}

export function taxYearStartOf({ month, day }) {
    return [month, day].map(part => String(part).padStart(2, "0")).join("-");
}

/** "Apr 6". */
export function firstDayText(taxYearStart) {
    const date = `${COMMON_YEAR}-${taxYearStart}`;
    return dayText(date, date);
}

export const taxYearFormSchema = yup.object({
    month: yup.number(),
    day: yup
        .number()
        .typeError(DAY_MESSAGE)
        .required(DAY_MESSAGE)
        .test({
            message: DAY_MESSAGE,
            test: (_, { parent }) => canStartYear(taxYearStartOf(parent)),
        }),
});

export const yearField = () =>
    text(4).matches(/^(19[5-9]|20\d)\d$/, "Give a year like 2026");

export function taxYearOf(date, taxYearStart) {
    return date.slice(5) < taxYearStart ? yearOf(date) - 1 : yearOf(date);
}

/** The year whose report is most likely wanted: early in a tax year, the one that has just ended. */
export function yearToReport(today, taxYearStart) {
    return taxYearOf(addMonths(today, -FILING_MONTHS), taxYearStart);
}

export function taxYearPeriod(year, taxYearStart) {
    return {
        from: `${year}-${taxYearStart}`,
        to: addDays(`${year + 1}-${taxYearStart}`, -1),
    };
}

/** "2026", or "2026–27" for a tax year that runs into the next calendar year. */
export function taxYearText(year, taxYearStart) {
    return taxYearStart === NEW_YEARS_DAY
        ? String(year)
        : `${year}–${String(year + 1).slice(2)}`;
}

/** "Apr 6, 2026 to Apr 5, 2027". */
export function dateRangeText({ from, to }) {
    return `${dayText(from, to)} to ${dayText(to)}`;
}
