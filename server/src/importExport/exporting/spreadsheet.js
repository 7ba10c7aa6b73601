import { stringify } from "csv-stringify/sync";

const FORMAT = {
    record_delimiter: "windows",
    // Where Excel splits on semicolons or tabs, what follows one must not start a cell.
    quoted_match: /[;\t\r\n]/,
};

/** Rows of cells as a CSV file, or the start of one. Without the byte-order mark Excel garbles accents. */
export const spreadsheetText = rows =>
    stringify(rows, { ...FORMAT, bom: true });

/** More rows for the end of such a file. */
export const furtherRowsText = rows => stringify(rows, FORMAT);
