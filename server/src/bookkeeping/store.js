import { DISTANCE_RATES } from "@tagworth/rules/distances";
import { EXPENSES } from "@tagworth/rules/expenses";
import { HAULS } from "@tagworth/rules/hauls";
import { ITEMS } from "@tagworth/rules/items";
import { PLATFORMS } from "@tagworth/rules/platforms";
import { RECORDED_VALUES } from "@tagworth/rules/recordedValues";
import { RETURNS } from "@tagworth/rules/returns";
import { listRecords } from "../records/store.js";

/** An account's `Books`, without its goals. `readItems(tx)` can read less of each item. */
export function readBooks(
    db,
    { id, currency, taxYearStart },
    readItems = tx => listRecords(tx, ITEMS, id),
) {
    return db.transaction(async tx => {
        // Restocking moves a sale from its item to its return, so all must be read as of one moment.
        await tx.run("set transaction isolation level repeatable read");
        const list = kind => listRecords(tx, kind, id);
        return {
            currency,
            taxYearStart,
            items: await readItems(tx),
            returns: await list(RETURNS),
            hauls: await list(HAULS),
            expenses: await list(EXPENSES),
            distanceRates: await list(DISTANCE_RATES),
            recordedValues: await list(RECORDED_VALUES),
            platforms: await list(PLATFORMS),
        };
    });
}
