import { itemProfit } from "@tagworth/rules/itemFigures";
import { decimalText } from "@tagworth/rules/money";
import { stringify } from "csv-stringify/sync";
import { guardFormula } from "./formulas.js";
import { tagworth } from "./layouts/tagworth.js";

const COLUMNS = Object.entries({
    ...tagworth.columns,
    profit: { kind: "amount", names: ["profit"] },
});

export function itemsAsCsv(items, platforms) {
    const names = new Map(platforms.map(({ id, name }) => [id, name]));
    const rows = items.map(item => {
        const values = {
            platform: names.get(item.platformId) ?? null,
            profit: itemProfit(item),
            ...item,
        };
        return COLUMNS.map(([field, { kind }]) => cellFor(values[field], kind));
    });
    return stringify([COLUMNS.map(([, column]) => column.names[0]), ...rows], {
        // Without the byte-order mark Excel garbles accents.
        bom: true,
        record_delimiter: "windows",
        // Where Excel splits on semicolons or tabs, what follows one must not start a cell.
        quoted_match: /[;\t\r\n]/,
    });
}

function cellFor(value, kind) {
    if (value === null) return "";
    return kind === "amount" ? decimalText(value) : guardFormula(value);
}
