import { addDays, addMonths, MONTH_NAMES, yearOf } from "@tagworth/rules/dates";
import { unitAround, weekdayOf } from "../calendar.js";

const months = (first, count, kind) => year => {
    const from = addMonths(`${year}-01-01`, first - 1);
    return { kind, from, to: addDays(addMonths(from, count), -1) };
};
const afterThanksgiving = days => year => {
    const fourthThursday = addDays(
        `${year}-11-28`,
        -((weekdayOf(`${year}-11-28`) + 4) % 7),
    );
    return unitAround("day", addDays(fourthThursday, days));
};

/** What comes round every year, each as a function of the year. */
const YEARLY = {
    ...Object.fromEntries(
        MONTH_NAMES.map((name, index) => [name, months(index + 1, 1, "month")]),
    ),
    "q1|(?:first|1st) quarter": months(1, 3, "quarter"),
    "q2|(?:second|2nd) quarter": months(4, 3, "quarter"),
    "q3|(?:third|3rd) quarter": months(7, 3, "quarter"),
    "q4|(?:fourth|4th) quarter": months(10, 3, "quarter"),
    "h1|first half": months(1, 6),
    "h2|second half": months(7, 6),
    spring: months(3, 3),
    summer: months(6, 3),
    "fall|autumn": months(9, 3),
    winter: months(12, 3),
    "holiday|holiday season": months(11, 2),
    thanksgiving: afterThanksgiving(0),
    "black friday": afterThanksgiving(1),
    "black friday weekend": year => ({
        from: afterThanksgiving(1)(year).from,
        to: afterThanksgiving(4)(year).to,
    }),
    "cyber monday": afterThanksgiving(4),
    "christmas|christmas day": year => unitAround("day", `${year}-12-25`),
    "new year|new year day": year => unitAround("day", `${year}-01-01`),
};

export const YEARLY_NAME = `(${Object.keys(YEARLY).join("|")})`;

export function yearly(name, year) {
    const names = Object.keys(YEARLY).find(pattern =>
        new RegExp(`^(${pattern})$`).test(name),
    );
    return YEARLY[names](year);
}

export function latestYearly(name, today, isAcceptable) {
    return [0, 1, 2]
        .map(back => yearly(name, yearOf(today) - back))
        .find(isAcceptable);
}
