// Tries readings of a sheet on a sample of its rows, against the totals that the sheet works out.
import { isDeepStrictEqual } from "node:util";
import { SHEET_FIELDS, SUMMED_FIELDS } from "@tagworth/rules/importExport";
import { sumOf } from "@tagworth/rules/lists";
import { locateColumns } from "../reading/columns.js";
import { agrees } from "../reading/reconcile.js";
import { changed } from "./readings.js";
import { amountsIn, isCheckable, TOTAL_FORMULAS } from "./rowAmounts.js";
import { lenient, sheetColumns } from "./sheetColumns.js";

const ROWS_PER_COLUMN = 20;
// With more changes than this to what the headings say, a reading could agree by chance.
const MOST_CHANGES = 3;
// Bounds the search in a very wide sheet, to about 700 readings.
const MOST_POSSIBLE_CHANGES = 16;

const BLANK_ROW = Object.fromEntries(
    Object.keys(SHEET_FIELDS).map(field => [field, null]),
);

/** `guessed` is the first reading, which says which columns hold figures. */
export function trialsOn(rows, guessed, { conventions, doubts }) {
    const sample = sampleOf(rows, figureColumns(guessed), doubts);
    const parsed = new Map();

    function valuesOf({ field, indexes, read }, { unsigned }) {
        const key = `${field} ${indexes} ${unsigned.includes(field)}`;
        if (!parsed.has(key)) {
            parsed.set(
                key,
                sample.map(({ cells }) =>
                    read(
                        indexes.map(index => cells[index] ?? ""),
                        conventions,
                    ),
                ),
            );
        }
        return parsed.get(key);
    }

    function readSample(reading) {
        const read = sample.map(({ line }) => ({ ...BLANK_ROW, line }));
        for (const column of figureColumns(reading)) {
            valuesOf(column, reading).forEach(
                (value, index) => (read[index][column.field] = value),
            );
        }
        return read.map(row => ({ row, amounts: amountsIn(row, reading) }));
    }

    /** For each of the sheet's totals, the `formula` that fits best and how many rows it `misses`. */
    function totalsUnder(reading) {
        const read = readSample(reading);
        return Object.entries(TOTAL_FORMULAS).flatMap(([field, formulas]) => {
            const checkable = read.filter(({ row, amounts }) =>
                isCheckable(row, amounts, field),
            );
            const fits = formulas.map(formula => ({
                field,
                formula,
                misses: checkable.filter(
                    ({ row, amounts }) =>
                        !agrees({ stated: row[field], ours: formula(amounts) }),
                ).length,
                count: checkable.length,
            }));
            return checkable.length > 0
                ? fits.sort((a, b) => a.misses - b.misses)[0]
                : [];
        });
    }

    /** A reading that fits under half of the rows gets no credit for them: they agree by chance. */
    const missesUnder = reading =>
        sumOf(totalsUnder(reading), ({ misses, count }) =>
            misses > count / 2 ? count : misses,
        );

    return {
        ownTotalUnder: reading => totalsUnder(reading)[0],

        /** Whether sales write their fees and shipping, and most rows their cost, as positive (1) or negative (-1) amounts. */
        chargeSignsUnder(reading) {
            const read = readSample(reading);
            const sales = read.filter(({ amounts }) => amounts.soldPrice > 0);
            const signOf = field =>
                reading.unsigned.includes(field)
                    ? 0
                    : Math.sign(sumOf(sales, ({ row }) => row[field]));
            return {
                fees: signOf("fees"),
                shipping: signOf("shipping"),
                cost: Math.sign(sumOf(read, ({ row }) => Math.sign(row.cost))),
            };
        },

        /** The reading that misses the fewest rows, by the fewest of `changes` to `start`. */
        best(start, changes) {
            let best = { reading: start, misses: missesUnder(start) };
            for (let size = 1; size <= MOST_CHANGES; size++) {
                for (const some of combinations(
                    changes.slice(0, MOST_POSSIBLE_CHANGES),
                    size,
                )) {
                    if (best.misses === 0) return best.reading;
                    const reading = changed(start, ...some);
                    if (repeatsAField(reading)) continue;
                    const misses = missesUnder(reading);
                    if (misses < best.misses) best = { reading, misses };
                }
            }
            return best.reading;
        },

        /** A row that `other` reads differently, if the sheet's totals don't rule `other` out. */
        rowInDoubt(reading, other) {
            if (missesUnder(other) > missesUnder(reading)) return undefined;
            const otherwise = readSample(other);
            return readSample(reading).find(
                ({ amounts }, index) =>
                    !isDeepStrictEqual(amounts, otherwise[index].amounts),
            )?.row;
        },
    };
}

/** Only the first of those columns would be read, and the other's money lost. */
function repeatsAField({ fields }) {
    const single = fields.filter(
        field => field && !SUMMED_FIELDS.includes(field),
    );
    return new Set(single).size < single.length;
}

function figureColumns(reading) {
    return locateColumns({ columns: sheetColumns(reading) }, reading.fields)
        .filter(({ kind }) => ["amount", "count"].includes(kind))
        .map(lenient);
}

/** Some rows for each column in which it matters: an amount of 0 or a quantity of 1 shows nothing. */
function sampleOf(rows, columns, doubts) {
    const readable = rows.filter(row => !row.problem);
    const telling = columns.flatMap(({ field, indexes }) =>
        indexes.flatMap(index =>
            readable
                .filter(({ cells }) =>
                    field.startsWith("quantity")
                        ? cells[index] > 1
                        : /[1-9]/.test(cells[index]),
                )
                .slice(0, ROWS_PER_COLUMN),
        ),
    );
    const doubtful = doubts.flatMap(doubt =>
        doubt.rows.filter(row => !row.problem).slice(0, ROWS_PER_COLUMN),
    );
    return [...new Set([...telling, ...doubtful])];
}

function* combinations(things, size) {
    if (size === 0) {
        yield [];
        return;
    }
    for (const [index, thing] of things.entries()) {
        for (const rest of combinations(things.slice(index + 1), size - 1))
            yield [thing, ...rest];
    }
}
