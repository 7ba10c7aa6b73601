// What one cell leaves open, the rest of its file often settles.
import { CURRENCIES } from "@tagworth/rules/money";
import { Refusal } from "../../core/refusal.js";
import {
    currencyMark,
    DAY_FIRST,
    dateOrderOf,
    EITHER_ORDER,
    foreignMark,
    MONTH_FIRST,
    withCentsInDigits,
} from "../../csv/cells.js";

const CURRENCY_IN_HEADING = new RegExp(
    `\\p{Sc}|\\b(${Object.keys(CURRENCIES).join("|")})\\b`,
    "giu",
);
const DECIMAL_MARK = /[.,](?=\d{1,2}\D*$)/;

export const dateOrderByCurrency = currency =>
    currency === "USD" ? MONTH_FIRST : DAY_FIRST;

/**
 * How the file writes dates and amounts. `doubtfulDate` is a date that could be read either
 * way round, when neither the file nor its layout says which.
 */
export function conventionsOf(rows, columns, usualDateOrder) {
    const dates = distinctCells(rows, columns, ["date"]);
    const orders = new Set(dates.map(dateOrderOf));
    const shownOrders = [DAY_FIRST, MONTH_FIRST].filter(order =>
        orders.has(order),
    );
    const dateOrder =
        shownOrders.length === 1 ? shownOrders[0] : usualDateOrder;

    const amounts = distinctCells(rows, columns, ["amount"]);
    const marks = new Set(
        amounts.flatMap(
            cell => withCentsInDigits(cell).match(DECIMAL_MARK) ?? [],
        ),
    );
    return {
        dateOrder,
        doubtfulDate: dateOrder
            ? undefined
            : dates.find(cell => dateOrderOf(cell) === EITHER_ORDER),
        decimalMark: marks.size === 1 ? [...marks][0] : undefined,
    };
}

/** Refuses a file that names another currency and never the account's. */
export function checkCurrency(table, { layout, columns, currency }) {
    const { headings, rows } = table;
    const marked = [
        layout.currencyIn?.(table) ?? "",
        ...(headings.join().match(CURRENCY_IN_HEADING) ?? []),
        ...distinctCells(rows, columns, ["amount", "currency"]),
    ].filter(currencyMark);
    if (
        marked.length > 0 &&
        marked.every(cell => foreignMark(cell, currency))
    ) {
        throw new Refusal(
            400,
            "other_currency",
            `This file's amounts are in ${currencyMark(marked[0])}, but your account's currency is ${currency}. ` +
                "Change the currency in Settings, then import it.",
        );
    }
}

function distinctCells(rows, columns, kinds) {
    const indexes = columns
        .filter(({ kind }) => kinds.includes(kind))
        .flatMap(column => column.indexes);
    const distinct = new Set();
    for (const { cells, problem } of rows) {
        if (!problem)
            indexes.forEach(index => distinct.add(cells[index] ?? ""));
    }
    return [...distinct];
}
