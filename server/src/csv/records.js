import { Refusal } from "../core/refusal.js";
import { columnName, openTable } from "./table.js";

/**
 * Streams a CSV with known columns as `{ line, cells, problem, record }`. A record has every
 * required and optional column, as trimmed text that is "" where the file has none. `headings` gives
 * the file's own heading for a column that it calls something else: `{ sold_price: "Final bid" }`.
 */
export async function* readRecords(
    bytes,
    { required, optional = [], headings = {} },
) {
    const columns = [...required, ...optional];
    const nameOf = column => columnName(headings[column] ?? column);
    const wanted = columns.map(nameOf);
    const table = await openTable(bytes, {
        rateHeader: names =>
            wanted.filter(column => indexIn(names, column) >= 0).length,
    });
    try {
        checkHeader(table.names, required.map(nameOf), wanted);
        const indexes = wanted.map(column => indexIn(table.names, column));

        for await (const { line, cells, problem } of table.rows) {
            const record = {};
            columns.forEach(
                (column, at) => (record[column] = cells[indexes[at]] ?? ""),
            );
            yield { line, cells, problem, record };
        }
    } finally {
        await table.close();
    }
}

function checkHeader(names, required, columns) {
    const missing = required.filter(column => indexIn(names, column) < 0);
    if (missing.length > 0) {
        throw new Refusal(
            400,
            "missing_columns",
            `The file has no column named ${missing.join(" or ")}.`,
        );
    }
    const repeated = columns.find(
        column => names.filter(name => isSameName(name, column)).length > 1,
    );
    if (repeated) {
        throw new Refusal(
            400,
            "repeated_column",
            `The file has more than one column named ${repeated}.`,
        );
    }
}

function indexIn(names, column) {
    return names.findIndex(name => isSameName(name, column));
}

/** So that a heading "SOLDPRICE" is the column sold_price. */
function isSameName(name, column) {
    return name.replaceAll("_", "") === column.replaceAll("_", "");
}
