// The ledger as a spreadsheet: a row for each thing that happened, and a column for each figure of
// the year's report. A column adds up to its figure.
import { EXPENSE_CATEGORIES, expenseCost } from "@tagworth/rules/expenses";
import { itemRevenue } from "@tagworth/rules/itemFigures";
import {
    isReturn,
    ledgerLines,
    lineProfit,
    returnsByItem,
} from "@tagworth/rules/ledger";
import { rising } from "@tagworth/rules/lists";
import { decimalText, negated } from "@tagworth/rules/money";
import { receiptFileName } from "@tagworth/rules/receipts";
import { isRemoved, REMOVAL_REASONS } from "@tagworth/rules/removals";
import { acquiredOn } from "@tagworth/rules/stock";
import { taxYearPeriod } from "@tagworth/rules/taxYear";
import { recordsBehind } from "@tagworth/rules/yearReport";
import { guardFormula } from "../../importExport/formulas.js";

const COLUMNS = {
    date: String,
    type: String,
    description: guardFormula,
    category: guardFormula,
    platform: guardFormula,
    source: guardFormula,
    currency: String,
    revenue: decimalText,
    refunds: decimalText,
    fees: decimalText,
    postage: decimalText,
    cost_of_goods_sold: decimalText,
    expenses: decimalText,
    net_profit: decimalText,
    opening_stock: decimalText,
    purchases: decimalText,
    removals: decimalText,
    closing_stock: decimalText,
    distance: String,
    distance_unit: String,
    item_id: String,
    haul_id: String,
    order_id: String,
    receipt: String,
};

// Rows spread this after their date: in Node 20, objects that start with a spread take four times as long.
const aboutItem = item => ({
    description: item.title,
    category: item.category,
    source: item.source,
    currency: item.currency,
    item_id: item.id,
});

function typeOf(line) {
    if (!isReturn(line)) return "Sale";
    return line.restock ? "Return, restocked" : "Return";
}

const lineRow = (line, { platforms }) => ({
    date: line.soldDate,
    type: typeOf(line),
    ...aboutItem(line),
    platform: platforms.find(({ id }) => id === line.platformId)?.name,
    revenue: isReturn(line) ? null : itemRevenue(line),
    refunds: line.refund,
    fees: line.fees,
    postage: line.shipping,
    cost_of_goods_sold: line.cost,
    net_profit: lineProfit(line),
    order_id: line.orderId,
});

const removalRow = item => ({
    date: item.removedDate,
    type: REMOVAL_REASONS[item.removalReason],
    ...aboutItem(item),
    removals: item.cost,
    net_profit: item.removalReason === "lost" ? negated(item.cost) : null,
});

function expenseRow(expense, books) {
    const cost = expenseCost(expense, books);
    return {
        date: expense.date,
        type: "Expense",
        description: expense.note,
        category: EXPENSE_CATEGORIES[expense.category],
        currency: expense.currency,
        expenses: cost,
        net_profit: cost === null ? null : negated(cost),
        distance: expense.distance,
        distance_unit: expense.distanceUnit,
        receipt: expense.photoId && receiptFileName(expense),
    };
}

function eventRows({ purchases, lines, removals, expenses }, books) {
    const returnsOf = returnsByItem(books.returns);
    return [
        ...purchases.map(item => ({
            date: acquiredOn(item, returnsOf(item)),
            type: "Purchase",
            ...aboutItem(item),
            purchases: item.cost,
            haul_id: item.haulId,
        })),
        ...lines.map(line => lineRow(line, books)),
        ...removals.map(removalRow),
        ...expenses.map(expense => expenseRow(expense, books)),
    ].sort((a, b) => rising(a.date, b.date));
}

function yearRows(books, year) {
    const period = taxYearPeriod(year, books.taxYearStart);
    const records = recordsBehind(books, period);
    return [
        ...records.openingStock.map(item => ({
            date: period.from,
            type: "Opening stock",
            ...aboutItem(item),
            opening_stock: item.cost,
        })),
        ...eventRows(records, books),
        ...records.closingStock.map(item => ({
            date: period.to,
            type: "Closing stock",
            ...aboutItem(item),
            closing_stock: item.cost,
        })),
    ];
}

function allRows(books) {
    const { items, expenses } = books;
    return eventRows(
        {
            purchases: items,
            lines: ledgerLines(books),
            removals: items.filter(isRemoved),
            expenses,
        },
        books,
    );
}

/** The cells behind one tax year's report, under their headings. With no year, every record in any currency. */
export function ledgerTable(books, year) {
    const columns = Object.entries(COLUMNS);
    const rows = year ? yearRows(books, year) : allRows(books);
    return [
        Object.keys(COLUMNS),
        ...rows.map(row =>
            columns.map(([name, print]) =>
                (row[name] ?? null) === null ? null : print(row[name]),
            ),
        ),
    ];
}
