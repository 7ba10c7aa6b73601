import { PassThrough, pipeline } from "node:stream";
import { addDays } from "@tagworth/rules/dates";
import gunzipMaybe from "gunzip-maybe";
import { inBatches } from "../../core/inBatches.js";
import {
    CellError,
    DAY_FIRST,
    MONTH_FIRST,
    dateOrderIn,
    dateOrderOf,
} from "../../csv/cells.js";
import { readRecords } from "../../csv/records.js";
import { cutLineGuard } from "./cutLine.js";
import { columnsOf, completed } from "./layout.js";
import { readSale } from "./saleRecord.js";

// How far ahead a date like 25/04/2026 may lie and still settle how 03/04/2026 is read.
const LOOKAHEAD_ROWS = 10_000;

/**
 * Streams the sales in the bytes of a CSV, gzipped or not, and throws if it is cut short.
 * Each line that holds no sale goes to `onBadLine(line, reason)`.
 */
export async function* readSales(
    bytes,
    { layout = {}, needsLastLineBreak, today, photoFolder, onBadLine },
) {
    const { dateLanguage } = layout;
    // It is already tomorrow somewhere.
    const latestDate = addDays(today, 1);
    const ordersSeen = new Set();
    const allRows = rowsOf(bytes, layout, cutLineGuard(needsLastLineBreak));

    for await (const rows of inBatches(allRows, LOOKAHEAD_ROWS)) {
        rows.forEach(({ record }) =>
            ordersSeen.add(dateOrderOf(record.sold_date)),
        );
        const context = {
            dateOrder: dateOrderFrom(ordersSeen, dateLanguage),
            dateLanguage,
            latestDate,
            photoFolder,
        };

        for (const { line, record, problem } of rows) {
            try {
                if (problem) throw new CellError(problem);
                yield readSale(completed(record, layout), context);
            } catch (error) {
                if (!(error instanceof CellError)) throw error;
                onBadLine(line, error.message);
            }
        }
    }
}

function rowsOf(bytes, layout, { watchBytes, watchRows }) {
    // A failure of any stage surfaces when the last is read.
    const unpacked = pipeline(
        bytes,
        gunzipMaybe(),
        new PassThrough(),
        () => {},
    );
    return watchRows(readRecords(watchBytes(unpacked), columnsOf(layout)));
}

/** What the file's own dates show comes before its language. */
function dateOrderFrom(ordersSeen, language) {
    const orders = [DAY_FIRST, MONTH_FIRST].filter(order =>
        ordersSeen.has(order),
    );
    if (orders.length > 1) return undefined;
    return orders[0] ?? (language && dateOrderIn(language));
}
