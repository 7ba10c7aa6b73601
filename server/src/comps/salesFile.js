import { addDays } from "@tagworth/rules/dates";
import {
    CellError,
    DAY_FIRST,
    MONTH_FIRST,
    dateOrderOf,
} from "../csv/cells.js";
import { readRecords } from "../csv/records.js";
import { inBatches } from "../core/inBatches.js";
import { SALE_COLUMNS, readSale } from "./saleRecord.js";

// How far ahead a date like 25/04/2026 may lie and still settle how 03/04/2026 is read.
const LOOKAHEAD_ROWS = 10_000;

/** Streams the sales in a CSV's bytes. Each line that holds none goes to `onBadLine(line, reason)`. */
export async function* readSales(bytes, { today, photoFolder, onBadLine }) {
    // It is already tomorrow somewhere.
    const latestDate = addDays(today, 1);
    const ordersSeen = new Set();

    for await (const rows of inBatches(
        readRecords(bytes, SALE_COLUMNS),
        LOOKAHEAD_ROWS,
    )) {
        rows.forEach(({ record }) =>
            ordersSeen.add(dateOrderOf(record.sold_date)),
        );
        const context = {
            dateOrder: soleOrder(ordersSeen),
            latestDate,
            photoFolder,
        };

        for (const { line, record, problem } of rows) {
            try {
                if (problem) throw new CellError(problem);
                yield readSale(record, context);
            } catch (error) {
                if (!(error instanceof CellError)) throw error;
                onBadLine(line, error.message);
            }
        }
    }
}

function soleOrder(ordersSeen) {
    const orders = [DAY_FIRST, MONTH_FIRST].filter(order =>
        ordersSeen.has(order),
    );
    return orders.length === 1 ? orders[0] : undefined;
}
