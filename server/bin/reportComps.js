import { RECENT_DAYS } from "@tagworth/rules/compFigures";
import { dateIn } from "@tagworth/rules/dates";
import { sumOf } from "@tagworth/rules/lists";
import { countText } from "@tagworth/rules/text";
import { systemClock } from "../src/core/clock.js";
import {
    FRESH_DAYS,
    SCAN_DAYS,
    salesByCategory,
    scansByKind,
} from "../src/marketData/report.js";
import { runCommand } from "./runCommand.js";

await runCommand(async db => {
    const today = dateIn("UTC", systemClock.now());
    printSales(await salesByCategory(db, today));
    printScans(await scansByKind(db, today));
});

function printSales(categories) {
    const total = sumOf(categories, row => row.sales);
    console.log(`The store holds ${countText(total, "sale")}.`);
    if (total === 0) return;

    const rows = categories.map(row => [
        `${row.category ?? "No category"}, ${row.currency}`,
        {
            sales: row.sales,
            [`in ${RECENT_DAYS} days`]: row.recent,
            [`in ${FRESH_DAYS} days`]: row.fresh,
            newest: row.newest,
        },
    ]);
    console.table(Object.fromEntries(rows));
}

function printScans(kinds) {
    const total = sumOf(kinds, row => row.scans);
    console.log(`\n${countText(total, "scan")} in the last ${SCAN_DAYS} days.`);
    if (total === 0) return;

    const rows = kinds.map(row => [row.kind ?? "Other", sharesOf([row])]);
    console.table({ All: sharesOf(kinds), ...Object.fromEntries(rows) });
}

function sharesOf(kinds) {
    const totalOf = field => sumOf(kinds, row => row[field]);
    const percentOf = outcome =>
        Math.round((100 * totalOf(outcome)) / totalOf("scans"));
    return {
        scans: totalOf("scans"),
        "comps %": percentOf("comps"),
        "similar sales %": percentOf("similar"),
        "nothing %": percentOf("nothing"),
    };
}
