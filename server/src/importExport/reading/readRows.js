import { addDays } from "@tagworth/rules/dates";
import { groupBy } from "@tagworth/rules/lists";
import { CellError, foreignMark } from "../../csv/cells.js";
import { totalOf } from "../amounts.js";
import { skipped, validated } from "./entries.js";
import { noteIn } from "./notes.js";
import { checkOf, reconcileOrder } from "./reconcile.js";

const NOT_AN_ITEM = "A total or a note, not an item.";

const orderOf = (row, layout) => row.order ?? layout.orderOf?.(row);

/** The `entries` that a table's rows make, their `check`, and the sales `tax` that they leave out. */
export function readRows(table, reading) {
    const { layout, columns, choices } = reading;
    const readRow = rowReader(table.headings, reading);
    const entries = [];
    const rows = [];
    for (const tableRow of table.rows) {
        const row = readRow(tableRow);
        const note = noteIn(row, tableRow.cells, table.headings);
        if (note)
            entries.push(skipped({ line: row.line, title: note }, NOT_AN_ITEM));
        else rows.push(row);
    }

    const { ownTotal } = layout;
    const readOrder = orderReader(reading);
    const comparisons = [];
    for (const order of groupBy(
        rows,
        row => orderOf(row, layout) ?? row.line,
    ).values()) {
        const ofOrder = readOrder(order);
        const comparison =
            ownTotal && reconcileOrder(order, ofOrder, ownTotal, choices);
        if (comparison) comparisons.push(comparison);
        ofOrder.forEach(entry => entries.push(entry));
    }

    const totalColumn = columns.find(({ field }) => field === ownTotal?.field);
    return {
        entries,
        check:
            comparisons.length > 0
                ? checkOf(
                      comparisons,
                      table.headings[totalColumn.indexes[0]],
                      ownTotal,
                  )
                : null,
        tax: totalOf(rows, "tax"),
    };
}

function rowReader(
    headings,
    { layout, columns, conventions, account, choices },
) {
    const blankRow = Object.fromEntries(
        Object.keys(layout.columns).map(field => [field, null]),
    );
    const soldDates = new Map(
        choices.soldDates.map(({ line, date }) => [line, date]),
    );
    const readers = columns.map(column => ({
        ...column,
        read: cellReader(column, { ...conventions, ...account }),
    }));

    return ({ line, cells, problem }) => {
        const row = { line, problem, ...blankRow };
        for (const { field, indexes, read } of readers) {
            if (field === "soldDate" && soldDates.has(line)) {
                row.soldDate = soldDates.get(line);
                continue;
            }
            const {
                value = null,
                error,
                otherCurrency,
            } = read(indexes.map(index => cells[index] ?? ""));
            row[field] = value;
            if (otherCurrency) {
                row.problem ??= `The row's currency is ${otherCurrency}, not ${account.currency}.`;
                row.isForeign = true;
            } else if (error) {
                row.problem ??= `${headings[indexes[0]]}: ${error}`;
                row.unreadField ??= field;
            }
        }
        return row;
    };
}

/** Gives `{value}`, `{error}` or `{otherCurrency}`. Dates and amounts repeat, so each is parsed once. */
function cellReader({ kind, read }, conventions) {
    if (kind === "text") return cells => ({ value: read(cells) });

    function parse(cells) {
        const otherCurrency =
            ["amount", "currency"].includes(kind) &&
            cells
                .map(cell => foreignMark(cell, conventions.currency))
                .find(Boolean);
        if (otherCurrency) return { otherCurrency };
        try {
            return { value: read(cells, conventions) };
        } catch (error) {
            if (!(error instanceof CellError)) throw error;
            return { error: error.message };
        }
    }
    const results = new Map();
    return cells => {
        const key = cells.join("\n");
        if (!results.has(key)) results.set(key, parse(cells));
        return results.get(key);
    };
}

function orderReader({ layout, columns, account, choices }) {
    const origin = layout.platform ?? layout.name;
    const fileFields = columns.map(column => column.field);
    // A marketplace's clock can be a day ahead of the seller's.
    const latestDate = addDays(account.today, layout.platform ? 1 : 0);

    return rows => {
        // An order's money is shared between its rows, so one unreadable row spoils them all.
        const spoiled = rows.find(row => row.problem);
        if (spoiled) {
            return rows.map(row => ({
                ...skipped(
                    row,
                    row.problem ??
                        `Line ${spoiled.line} of the same order can't be read.`,
                ),
                needsSoldDate: row.unreadField === "soldDate",
            }));
        }

        const order = orderOf(rows[0], layout) ?? undefined;
        return layout.readOrder(rows, { fileFields, choices }).map(entry => {
            if (entry.fields && layout.platform)
                entry.fields.platform = layout.platform;
            return validated({ origin, order, ...entry }, latestDate);
        });
    };
}
