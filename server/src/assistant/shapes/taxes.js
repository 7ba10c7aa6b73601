import { yearOf } from "@tagworth/rules/dates";
import { moneyText } from "@tagworth/rules/money";
import { profitStatement, REPORT_DISCLAIMER } from "@tagworth/rules/statements";
import {
    dateRangeText,
    NEW_YEARS_DAY,
    taxYearOf,
    yearToReport,
} from "@tagworth/rules/taxYear";
import { yearReport } from "@tagworth/rules/yearReport";
import { find } from "../patterns.js";
import { CannotAnswer, figure, listText, sentences } from "../wording/text.js";

function yearIn(parts, { today, taxYearStart }) {
    const asked = find(parts, "period");
    if (!asked) return yearToReport(today, taxYearStart);
    const { kind, unit, from } = asked.value;
    if ((kind ?? unit) !== "year")
        throw new CannotAnswer("The year's report covers a whole tax year.", [
            "What do I need for my taxes?",
            `What was my net profit ${asked.text}?`,
        ]);
    // "Last year" means the last tax year, which need not be the last calendar year.
    return /\d{4}/.test(asked.text)
        ? yearOf(from)
        : taxYearOf(today, taxYearStart) + yearOf(from) - yearOf(today);
}

export const taxes = {
    forms: `tax,
        howMuch make|profit|revenue|sell tax:for,
        profit|net|revenue|expense|sale|cogs tax:for`,
    allows: "how should need total period",
    examples: ["What do I need for my taxes?"],
    answer({ parts, summary }) {
        const year = yearIn(parts, summary);
        const report = yearReport(summary, year);
        const money = cents => moneyText(cents, summary.currency);
        const dates =
            summary.taxYearStart === NEW_YEARS_DAY
                ? ""
                : ` (${dateRangeText(report)})`;
        const problems = report.problems.map(({ title }) => title);
        return {
            text: sentences(
                `Your ${report.name} report${dates} has the figures: ${money(report.revenue)} in sales and ${money(report.netProfit)} net profit.`,
                problems.length > 0 && `First fix ${listText(problems)}.`,
                REPORT_DISCLAIMER,
            ),
            figures: profitStatement(report).map(({ label, cents }) =>
                figure(label, cents, "money", summary),
            ),
            link: {
                label: `Open the ${report.name} report`,
                screen: "YearReport",
                params: { year },
            },
        };
    },
};
