import { MAX_IMPORT_ROWS } from "@tagworth/rules/books";
import { Refusal } from "../core/refusal.js";
import { openTable } from "../csv/table.js";
import { locateColumns } from "./columns.js";
import { checkCurrency, conventionsOf } from "./conventions.js";
import { countKnownHeadings, guessFields } from "./guessFields.js";
import { knownLayout } from "./layouts/index.js";
import { sheetLayout } from "./layouts/sheet.js";
import { entriesIn } from "./readRows.js";

const SLICE_BYTES = 256 * 1024;
// Anything longer is a note or a description.
const LONGEST_HEADING = 60;

const isFigure = name => /^[\d_]+$/.test(name);

/**
 * Reads a seller's file as entries. Where only the seller knows how to read it, the report has
 * a `question` and no entries until `choices` answers it.
 */
export async function readReport(file, currency, choices) {
    const table = await loadTable(file);
    const known = knownLayout(table.names);
    if (!known) checkForHeader(table);
    const fields = known ? null : fieldsOf(table, choices);
    const layout = known ?? sheetLayout(fields, table.names);
    const columns = locateColumns(layout, fields ?? table.names);
    if (layout.platform) flagCutOffRow(table);
    checkCurrency(table, { layout, columns, currency });

    const { doubtfulDate = null, ...conventions } = conventionsOf(
        table.rows,
        columns,
        layout.usualDateOrder?.(currency),
    );
    if (doubtfulDate) conventions.dateOrder = choices.dateOrder;
    const question = questionAbout(
        fields,
        choices.dateOrder ? null : doubtfulDate,
    );
    const soldDates = new Map(
        choices.soldDates.map(({ line, date }) => [line, date]),
    );

    return {
        layout: layout.name,
        columns: fields && describeColumns(table, fields),
        doubtfulDate,
        question,
        hasFees:
            layout.derivesFees || columns.some(({ field }) => field === "fees"),
        entries: question
            ? []
            : entriesIn(table, {
                  layout,
                  columns,
                  conventions,
                  currency,
                  soldDates,
              }),
    };
}

async function loadTable(file) {
    const table = await openTable(inSlices(file), {
        rateHeader,
        maxRows: MAX_IMPORT_ROWS,
    });
    const rows = [];
    for await (const row of table.rows) rows.push(row);
    if (rows.length === 0) {
        throw new Refusal(
            400,
            "empty_file",
            "This file has no rows below its header.",
        );
    }
    return { headings: table.headings, names: table.names, rows };
}

/** So that a file with too many rows is refused before all of it is parsed. */
function* inSlices(file) {
    for (let start = 0; start < file.length; start += SLICE_BYTES) {
        yield file.subarray(start, start + SLICE_BYTES);
    }
}

/** A known layout's header beats familiar headings, which beat a row that is merely all words. */
function rateHeader(names) {
    if (knownLayout(names)) return Infinity;
    const headings = names.filter(
        name => name && name.length <= LONGEST_HEADING,
    );
    const wordy = headings.filter(name => !/\d/.test(name));
    // "Sold, Thrift store, 12.50, 3/4/26" has familiar words too, but its figures give it away.
    const figures = headings.filter(isFigure);
    const known = countKnownHeadings(headings) - figures.length;
    return known > 1 ? known : wordy.length / (wordy.length + 1);
}

/** In a sheet without a header, an item would be taken for one and so be lost. */
function checkForHeader({ names, rows }) {
    if (names.some(isFigure) && !guessFields(names, rows).includes("title")) {
        throw new Refusal(
            400,
            "no_header",
            "This file has no header. Add a first row that names each column, such as Item, Cost and Sold for.",
        );
    }
}

/** A marketplace writes whole rows, so a short last one means that the download broke off. */
function flagCutOffRow({ rows, names }) {
    const last = rows.at(-1);
    if (last.cells.length <= names.findLastIndex(Boolean)) {
        last.problem ??= "The row is cut short. Download the report again.";
    }
}

function fieldsOf({ names, rows }, choices) {
    return choices.columns
        ? names.map((name, index) => choices.columns[index] ?? null)
        : guessFields(names, rows);
}

function describeColumns({ headings, rows }, fields) {
    return headings.map((heading, index) => ({
        heading,
        example:
            rows
                .find(row => row.cells[index])
                ?.cells[index].slice(0, LONGEST_HEADING) ?? "",
        field: fields[index],
    }));
}

function questionAbout(fields, doubtfulDate) {
    if (fields && !fields.includes("title")) {
        return {
            code: "choose_columns",
            message:
                "No column looks like the items' titles. Choose the one that holds them.",
        };
    }
    if (doubtfulDate) {
        return {
            code: "choose_date_order",
            message: `The date ${doubtfulDate} could have the day or the month first. Choose which.`,
        };
    }
    return null;
}
