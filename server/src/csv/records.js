import { Refusal } from "../core/refusal.js";
import { openTable } from "./table.js";

/**
 * Streams a CSV with known columns as `{ line, record, problem }`. A record has every required
 * and optional column, as trimmed text that is "" where the file has none.
 */
export async function* readRecords(bytes, { required, optional = [] }) {
    const columns = [...required, ...optional];
    const table = await openTable(bytes, {
        rateHeader: names =>
            columns.filter(column => indexIn(names, column) >= 0).length,
    });
    try {
        checkHeader(table.names, required, columns);
        const indexes = columns.map(column => indexIn(table.names, column));

        for await (const { line, cells, problem } of table.rows) {
            const record = {};
            columns.forEach(
                (column, at) => (record[column] = cells[indexes[at]] ?? ""),
            );
            yield { line, record, problem };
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
