// A layout describes each column that it needs with one of these builders, which take the
// column's names, old and new. `read(cells, conventions)` gives null for a blank.
import { dateIn } from "@tagworth/rules/dates";
import { sumOf } from "@tagworth/rules/lists";
import moment from "moment";
import { CellError, isBlank, readAmount, readDate } from "../../csv/cells.js";
import { Refusal } from "../../core/refusal.js";

const TIME = /\d{1,2}(:\d\d)+( ?[ap]m)?/i;
const COSTS_NOTHING = /^(free|gift(ed)?)$/i;
const SAYS_NO = /^(n|no|not|nope|false|0)\b|^☐$/i;

const column =
    (kind, read) =>
    (...names) => ({ kind, read, names });

const amountIn = (cell, { decimalMark }) =>
    COSTS_NOTHING.test(cell) ? 0 : readAmount(cell, decimalMark);

/** Text as it was typed. */
export const text = column("text", ([cell]) => cell || null);

/** Text in which "--" or "N/A" means nothing. */
export const label = column("text", ([cell]) => (isBlank(cell) ? null : cell));

/** Whether a cell says yes, by a word, a mark or a date. */
export const tick = column(
    "text",
    ([cell]) => !isBlank(cell) && !SAYS_NO.test(cell),
);

export const currency = column("currency", ([cell]) => cell || null);

export const date = column("date", ([cell], { dateOrder }) =>
    readDate(cell, dateOrder),
);

/** The day that a time in UTC fell on for the seller. */
export const utcDate = column("date", ([cell], { dateOrder, timeZone }) => {
    const day = readDate(cell, dateOrder);
    const time = moment.utc(`${day} ${TIME.exec(cell)?.[0]}`, [
        "YYYY-MM-DD H:m:s",
        "YYYY-MM-DD h:m:s a",
        "YYYY-MM-DD h:m a",
    ]);
    return TIME.test(cell) && time.isValid()
        ? dateIn(timeZone, time.toDate())
        : day;
});

export const amount = column("amount", ([cell], conventions) =>
    amountIn(cell, conventions),
);

const sumOfColumns = countedAs =>
    column("amount", (cells, conventions) => {
        const amounts = cells
            .map(cell => amountIn(cell, conventions))
            .filter(cents => cents !== null);
        return amounts.length > 0 ? sumOf(amounts, countedAs) : null;
    });

/** The sum of every column that has one of the names. */
export const total = sumOfColumns(cents => cents);

/** The same, as if no amount had a minus sign. */
export const unsignedTotal = sumOfColumns(Math.abs);

function wholeNumberIn([cell]) {
    if (isBlank(cell)) return null;
    const number = Number(cell);
    if (!Number.isInteger(number))
        throw new CellError("This isn't a whole number.");
    return number;
}

export const signedCount = column("count", wholeNumberIn);

export const count = column("count", cells => {
    const number = wholeNumberIn(cells);
    if (number < 0) throw new CellError("This can't be negative.");
    return number;
});

/** "13%", "13" and a spreadsheet's "0.13" are all 13. */
export const percent = column("count", ([cell]) => {
    if (isBlank(cell)) return null;
    const number = Number(cell.replace("%", "").replace(",", "."));
    if (!(number >= 0 && number <= 100))
        throw new CellError("This isn't a percentage.");
    return number < 1 && !cell.includes("%") ? number * 100 : number;
});

export const required = description => ({ ...description, isRequired: true });

/** The layout's columns that the file has, each with its `field` and the `indexes` of its cells. */
export function locateColumns(layout, fileNames) {
    const located = Object.entries(layout.columns).map(
        ([field, description]) => ({
            ...description,
            field,
            indexes: description.names.flatMap(name =>
                indexesOf(name, fileNames),
            ),
        }),
    );
    const missing = located.find(
        ({ isRequired, indexes }) => isRequired && indexes.length === 0,
    );
    if (missing) {
        const name = missing.names[0].replaceAll("_", " ");
        throw new Refusal(
            400,
            "missing_columns",
            `This ${layout.name} has no "${name}" column. Download it again with all its columns.`,
        );
    }
    return located.filter(({ indexes }) => indexes.length > 0);
}

/** Where the file has a column, which is `wanted` by its name or by a pattern. */
export function indexesOf(wanted, fileNames) {
    const fits = name =>
        wanted instanceof RegExp ? wanted.test(name) : wanted === name;
    return [...fileNames.keys()].filter(index => fits(fileNames[index]));
}
