// Before version 1.2, a file that was not a known report was read as a list of items, fee rows and
// all. Nothing says which row such an entry came from, but all its values are in that row's cells.
import { groupBy } from "@tagworth/rules/lists";
import { DAY_FIRST, isBlank, MONTH_FIRST } from "../../csv/cells.js";
import { knownLayout, wasReadAsSheet } from "../layouts/index.js";
import { platformKey } from "../platformNames.js";
import { amount, date, indexesOf } from "../reading/columns.js";
import { quantityNote, reversalIn } from "../reading/entries.js";
import {
    findDoubtfulEntries,
    hasDoubtfulEntries,
} from "../saving/entryStore.js";
import { lenient } from "../sheets/sheetColumns.js";

// With the title and the status. An entry that says less could be from many a row.
const FEWEST_FIELDS = 4;
// The headings under which these fields were looked for.
const HEADINGS = {
    title: /title|desc|^(item|product|name|what|arti[ck]|listing)/,
    status: /status/,
    category: /category|^(item_)?type$/,
    cost: /cost|cog|paid|spent|invest|^(purchase|buy|bought)/,
};
// Each of these was the sum of some of the columns with such a heading.
const SUMMED_HEADINGS = {
    fees: /fee|commission|fvf/,
    shipping: /ship|postage|label/,
};
// Bounds the sums that are tried for a row, to 1,024.
const MOST_PARTS = 10;

const amountIn = cell => lenient(amount()).read([cell], {});
const datesIn = cell =>
    [MONTH_FIRST, DAY_FIRST].map(dateOrder =>
        lenient(date()).read([cell], { dateOrder }),
    );

/** A Map from each of a table's lines that was imported before 1.2 to the entry that was made of it. */
export async function findOldReadings(db, userId, { names, rows }) {
    const readings = new Map();
    if (!wasReadAsSheet(names) || !(await hasDoubtfulEntries(db, userId)))
        return readings;

    const texts = [...new Set(rows.flatMap(row => row.cells))];
    const byTitle = groupBy(
        (await findDoubtfulEntries(db, userId, texts)).filter(
            ({ fields }) => Object.keys(fields).length >= FEWEST_FIELDS,
        ),
        entry => entry.fields.title,
    );
    const isReport = Boolean(knownLayout(names));
    for (const { line, cells } of rows) {
        const titled = cells
            .map(cell => byTitle.get(cell))
            .find(entries => entries?.length > 0);
        if (!titled) continue;
        const isInRow = valueFinder(cells, names);
        const place = titled.findIndex(
            ({ fields }) =>
                Object.entries(fields).every(isInRow) &&
                (isReport || fitsHeadings(fields, cells, names)),
        );
        if (place !== -1) readings.set(line, titled.splice(place, 1)[0]);
    }
    return readings;
}

/** A real item's values can be in another sheet's row too, such as the ledger's line for its purchase. */
function fitsHeadings({ title, category, cost }, cells, names) {
    const cellsOf = field =>
        indexesOf(HEADINGS[field], names).map(index => cells[index] ?? "");
    return (
        cellsOf("title").includes(title) &&
        !cellsOf("status").some(reversalIn) &&
        (category !== undefined || cellsOf("category").every(isBlank)) &&
        (cost === undefined ||
            cellsOf("cost").some(cell => Math.abs(amountIn(cell)) === cost))
    );
}

/** Makes a function that says whether a `[field, value]` could have been read from these cells. */
function valueFinder(cells, names) {
    const amounts = cells.map(amountIn);
    const dates = cells.flatMap(datesIn);
    const platforms = cells.map(platformKey);

    return ([field, value]) => {
        if (field === "status") return true;
        if (field === "platform") return platforms.includes(platformKey(value));
        if (field.endsWith("Date")) return dates.includes(value);
        if (field in SUMMED_HEADINGS) {
            const parts = indexesOf(SUMMED_HEADINGS[field], names).map(
                index => amounts[index],
            );
            return sumsOfSome(parts).some(total => Math.abs(total) === value);
        }
        if (field === "cost")
            return amounts.includes(value) || amounts.includes(-value);
        if (typeof value === "number") return amounts.includes(value);
        return cells.some(
            cell => value === cell || value === quantityNote(cell),
        );
    };
}

function sumsOfSome(amounts) {
    return amounts
        .filter(Boolean)
        .slice(0, MOST_PARTS)
        .reduce(
            (sums, cents) => [...sums, ...sums.map(total => total + cents)],
            [0],
        );
}
