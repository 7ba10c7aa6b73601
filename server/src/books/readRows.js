import { groupBy } from "@tagworth/rules/lists";
import { CellError, foreignMark } from "../csv/cells.js";
import { skipped, validated } from "./entries.js";
import { noteIn } from "./notes.js";

const NOT_AN_ITEM = "A total or a note, not an item.";

/** The entries that a table's rows make under `reading`: its layout, columns and conventions. */
export function entriesIn(table, reading) {
    const { layout } = reading;
    const blankRow = Object.fromEntries(
        Object.keys(layout.columns).map(field => [field, null]),
    );
    const notes = [];
    const rows = [];
    for (const tableRow of table.rows) {
        const row = readRow(tableRow, blankRow, table.headings, reading);
        const note = noteIn(row, tableRow.cells, table.headings);
        if (note) notes.push(skipped({ ...row, title: note }, NOT_AN_ITEM));
        else rows.push(row);
    }
    const orders = groupBy(rows, row => layout.orderOf?.(row) ?? row.line);
    return [...orders.values()]
        .flatMap(order => entriesOfOrder(order, layout))
        .concat(notes);
}

function readRow(
    { line, cells, problem },
    blankRow,
    headings,
    { columns, conventions, currency, soldDates },
) {
    const row = { line, problem, ...blankRow };
    for (const { field, kind, indexes, read } of columns) {
        const ownCells = indexes.map(index => cells[index] ?? "");
        if (kind === "amount" || kind === "currency") {
            const mark = ownCells
                .map(cell => foreignMark(cell, currency))
                .find(Boolean);
            if (mark)
                row.problem ??= `The row's currency is ${mark}, not ${currency}.`;
        }
        try {
            const isAnswered = field === "soldDate" && soldDates.has(line);
            row[field] = isAnswered
                ? soldDates.get(line)
                : read(ownCells, conventions);
        } catch (error) {
            if (!(error instanceof CellError)) throw error;
            row.problem ??= `${headings[indexes[0]]}: ${error.message}`;
            row.unreadField ??= field;
        }
    }
    return row;
}

function entriesOfOrder(rows, layout) {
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

    const origin = layout.platform ?? layout.name;
    const order = layout.orderOf?.(rows[0]) ?? undefined;
    return layout.readOrder(rows).map(entry => {
        if (entry.fields && layout.platform)
            entry.fields.platform = layout.platform;
        return validated({ origin, order, ...entry });
    });
}
