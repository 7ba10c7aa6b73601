import assert from "node:assert/strict";
import { test } from "node:test";
import {
    analyticsReport,
    goalResults,
    periodTotals,
} from "../analyticsReport.js";
import { addDays, addMonths, monthOf } from "../dates.js";
import { pick, sumOf } from "../lists.js";
import { isWithin, periodOf } from "../periods.js";
import { portfolioHistory, portfolioOf } from "../portfolio.js";
import { returnUndoneEdits } from "../returns.js";
import {
    expenseStatement,
    profitStatement,
    stockStatement,
} from "../statements.js";
import { costOf } from "../stock.js";
import { periodReport, yearReport } from "../yearReport.js";
import {
    assertOfEveryBusiness,
    withEdits,
    withGaps,
    YEARS,
} from "./support/randomBusiness.js";

const SUMMED_FIGURES = [
    "itemsSold",
    "revenue",
    "refunds",
    "fees",
    "postage",
    "purchases",
    "removals",
    "costOfGoodsSold",
    "profit",
    "expenses",
    "netProfit",
];

const assertOfEveryYear = check =>
    assertOfEveryBusiness((books, days) => {
        for (const year of YEARS) check(yearReport(books, year), books, days);
    });

/** For what must hold even when records are incomplete. */
const assertOfAnyBooks = check =>
    assertOfEveryYear((report, books) => {
        const incomplete = withGaps(books);
        check(report, books);
        check(yearReport(incomplete, report.year), incomplete);
    });

test("opening stock plus purchases, less removals and closing stock, is the cost of goods sold", () => {
    assertOfAnyBooks(
        ({
            openingStock,
            purchases,
            removals,
            closingStock,
            costOfGoodsSold,
        }) =>
            assert.equal(
                openingStock + purchases - removals - closingStock,
                costOfGoodsSold,
            ),
    );
});

test("closing stock is what was on the shelf at the year's end", () => {
    assertOfEveryYear((report, books, days) =>
        assert.equal(
            report.closingStock,
            days.findLast(day => day.date <= report.to).shelfCost,
        ),
    );
});

test("each year opens as the last one closed", () => {
    assertOfAnyBooks((report, books) =>
        assert.equal(
            report.openingStock,
            yearReport(books, report.year - 1).closingStock,
        ),
    );
});

test("a year's profit is what its sales and returns made, one by one", () => {
    assertOfEveryYear((report, books, days) => {
        const inYear = days.filter(day => isWithin(day.date, report));
        assert.equal(
            report.profit,
            sumOf(inYear, day => day.profit),
        );
    });
});

test("the months add up to the year", () => {
    assertOfAnyBooks((report, books) => {
        const months = Array.from({ length: 12 }, (_, month) =>
            periodReport(books, {
                from: addMonths(report.from, month),
                to: addDays(addMonths(report.from, month + 1), -1),
            }),
        );
        for (const figure of SUMMED_FIGURES)
            assert.equal(
                sumOf(months, month => month[figure]),
                report[figure],
                figure,
            );
    });
});

test("the platforms add up to the year", () => {
    assertOfAnyBooks(report => {
        for (const figure of [
            "itemsSold",
            "revenue",
            "refunds",
            "fees",
            "postage",
        ])
            assert.equal(
                sumOf(report.platforms, platform => platform[figure]),
                report[figure],
                figure,
            );
    });
});

test("every total of a statement is the sum of the lines above it", () => {
    assertOfAnyBooks(report => {
        for (const statementOf of [
            profitStatement,
            stockStatement,
            expenseStatement,
        ]) {
            let sum = 0;
            for (const { label, cents, isTotal } of statementOf(report)) {
                if (isTotal) assert.equal(cents, sum, label);
                else sum += cents;
            }
        }
    });
});

test("a later event changes no earlier period", () => {
    const figuresOf = (books, period) =>
        pick(periodReport(books, period), [
            ...SUMMED_FIGURES,
            "openingStock",
            "closingStock",
        ]);

    assertOfEveryBusiness((books, days) => {
        for (const day of days) {
            const before = {
                from: addDays(day.date, -60),
                to: addDays(day.date, -1),
            };
            assert.deepEqual(
                figuresOf(books, before),
                figuresOf(day.books, before),
            );
        }
    });
});

test("undoing a return leaves every year as it was before the return", () => {
    const reportsOf = books =>
        YEARS.map(year =>
            pick(yearReport(books, year), [...SUMMED_FIGURES, "closingStock"]),
        );

    assertOfEveryBusiness((_, days) => {
        for (const [place, { books, date }] of days.slice(1).entries()) {
            const before = days[place].books;
            if (books.returns.length === before.returns.length) continue;

            const undone = withEdits(
                books,
                returnUndoneEdits(books.returns.at(-1)),
                date,
            );
            assert.deepEqual(reportsOf(undone), reportsOf(before));
        }
    });
});

test("a haul's items always cost its total, however often it is split", () => {
    assertOfEveryBusiness(({ hauls, items }) => {
        for (const haul of hauls)
            assert.equal(
                costOf(items.filter(item => item.haulId === haul.id)),
                haul.total,
            );
    });
});

test("Home, Analytics, its chart, Goals and the report agree on a month's profit", () => {
    assertOfEveryBusiness((books, days) => {
        const today = days.at(-1).date;
        const period = periodOf("month", today);
        const goals = [
            { month: monthOf(today), currency: "USD", profitTarget: 1 },
        ];
        const analytics = analyticsReport(books, period, today);
        const { profit } = periodReport(books, period);

        assert.equal(periodTotals(books, period).profit, profit);
        assert.equal(analytics.totals.profit, profit);
        assert.equal(analytics.months.at(-1).profit, profit);
        assert.equal(
            goalResults({ ...books, goals }, period, today)[0].profit.achieved,
            profit,
        );
    });
});

test("every sales total is a number, or null when it is unknown", () => {
    assertOfAnyBooks((report, books) => {
        for (const [name, total] of Object.entries(periodTotals(books, report)))
            assert.ok(total === null || Number.isFinite(total), name);
    });
});

test("Analytics and the report agree on a calendar year's net profit", () => {
    assertOfEveryBusiness(business => {
        const books = { ...business, taxYearStart: "01-01" };
        const { net } = analyticsReport(
            books,
            periodOf("year", "2026-01-01"),
            "2027-01-08",
        );
        assert.equal(net.netProfit, yearReport(books, 2026).netProfit);
    });
});

test("the portfolio line ends at the value of what is in stock", () => {
    assertOfEveryBusiness((books, days) => {
        const line = portfolioHistory(books, days.at(-1).date);
        assert.equal(
            line.at(-1)?.portfolioValue ?? 0,
            portfolioOf(books.items).value,
        );
    });
});

test("a business that is recorded in full has nothing to check", () => {
    assertOfEveryYear(report => assert.deepEqual(report.problems, []));
});
