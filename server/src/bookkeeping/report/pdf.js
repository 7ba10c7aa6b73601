import { buffer } from "node:stream/consumers";
import { dayText } from "@tagworth/rules/dates";
import { sumOf } from "@tagworth/rules/lists";
import { moneyText } from "@tagworth/rules/money";
import {
    distanceSummary,
    expenseStatement,
    lineAmountText,
    profitStatement,
    REPORT_DISCLAIMER,
    STOCK_NOTE,
    stockStatement,
} from "@tagworth/rules/statements";
import { dateRangeText } from "@tagworth/rules/taxYear";
import {
    COLORS,
    fullColumn,
    MARGIN,
    newDocument,
    write,
    writeHeading,
    writeNote,
    writeTable,
} from "./page.js";

const BANNER_HEIGHT = 108;
const GUTTER = 24;
const SECTION_GAP = 16;

const PLATFORM_AMOUNTS = {
    revenue: "Sales",
    refunds: "Refunds",
    fees: "Fees",
    postage: "Shipping",
};

const PROFIT_NOTE =
    "Sales include shipping that buyers paid. Fees are less those given back, and shipping includes that of returns.";

function writeBanner(document, report, { email, today }) {
    const column = fullColumn(document);
    const lines = (align, label, figure, detail) => {
        document.y = 24;
        write(document, label, column, { color: "inverse", size: 10, align });
        write(document, figure, column, {
            color: "inverse",
            size: 22,
            font: "strong",
            align,
        });
        write(document, detail, column, { color: "inverse", align });
    };
    const title = `${report.name} report${today <= report.to ? ", so far" : ""}`;

    document
        .rect(0, 0, document.page.width, BANNER_HEIGHT)
        .fill(COLORS.primary);
    lines("left", "Tagworth", title, dateRangeText(report));
    lines(
        "right",
        "Net profit",
        moneyText(report.netProfit, report.currency),
        `Amounts in ${report.currency}`,
    );

    document.y = BANNER_HEIGHT + 6;
    writeNote(document, `The books of ${email}`, column);
    document.y += 8;
}

function writeStatement(document, { title, lines, note }, column, currency) {
    writeHeading(document, title, column);
    const rows = lines.map(line => ({
        name: line.label,
        figures: [lineAmountText(line, currency)],
        isTotal: line.isTotal,
    }));
    writeTable(document, rows, column);
    if (note) writeNote(document, note, column);
    document.y += SECTION_GAP;
}

/** The three sums, in two columns. At their longest they still fit the first page. */
function writeStatements(document, report) {
    const width = (fullColumn(document).width - GUTTER) / 2;
    const left = { x: MARGIN, width };
    const right = { x: MARGIN + width + GUTTER, width };
    const top = document.y;
    const { currency } = report;

    writeStatement(
        document,
        {
            title: "Profit and loss",
            lines: profitStatement(report),
            note: PROFIT_NOTE,
        },
        left,
        currency,
    );
    writeProblems(document, report.problems, left);
    const leftBottom = document.y;

    document.y = top;
    writeStatement(
        document,
        { title: "Stock", lines: stockStatement(report), note: STOCK_NOTE },
        right,
        currency,
    );
    writeStatement(
        document,
        {
            title: "Expenses by category",
            lines: expenseStatement(report),
            note: distanceSummary(report),
        },
        right,
        currency,
    );
    document.y = Math.max(document.y, leftBottom);
}

function writeProblems(document, problems, column) {
    if (problems.length === 0) return;

    writeHeading(document, "Check these first", column, "caution");
    for (const { title, effect } of problems) {
        write(document, `${title}. ${effect}`, column, { size: 8 });
        document.y += 2;
    }
    document.y += SECTION_GAP;
}

function writePlatforms(document, { platforms, currency }) {
    if (platforms.length === 0) return;

    const rowOf = (name, some) => {
        const totalOf = figure => sumOf(some, each => each[figure]);
        return {
            name,
            figures: [
                totalOf("itemsSold").toLocaleString("en-US"),
                ...Object.keys(PLATFORM_AMOUNTS).map(amount =>
                    moneyText(totalOf(amount), currency),
                ),
            ],
        };
    };
    const rows = [
        {
            name: "Platform",
            figures: ["Sold", ...Object.values(PLATFORM_AMOUNTS)],
            isHeader: true,
        },
        ...platforms.map(platform => rowOf(platform.name, [platform])),
        { ...rowOf("All platforms", platforms), isTotal: true },
    ];

    const column = fullColumn(document);
    writeHeading(document, "Sales by platform", column);
    writeTable(document, rows, column);
}

function writeFooters(document, today) {
    const { count } = document.bufferedPageRange();
    for (let index = 0; index < count; index++) {
        document.switchToPage(index);
        // Text below the margin would otherwise start a new page.
        document.page.margins.bottom = 0;
        const foot = (text, align) => {
            document.y = document.page.height - MARGIN + 12;
            write(document, text, fullColumn(document), {
                size: 8,
                color: "muted",
                align,
            });
        };
        foot(
            `Made with Tagworth on ${dayText(today)}. ${REPORT_DISCLAIMER}`,
            "left",
        );
        foot(`Page ${index + 1} of ${count}`, "right");
    }
}

/** The bytes of a `yearReport` as a PDF. */
export function reportAsPdf(report, { email, today }) {
    const document = newDocument({
        title: `Tagworth report, ${report.name}`,
        currency: report.currency,
        today,
    });
    writeBanner(document, report, { email, today });
    writeStatements(document, report);
    writePlatforms(document, report);
    writeFooters(document, today);
    document.end();
    return buffer(document);
}
