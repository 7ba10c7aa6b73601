import { SUMMED_FIELDS } from "@tagworth/rules/books";
import { isBlank } from "../csv/cells.js";
import { GUESSES, NEVER_IMPORTED } from "./headings.js";

const ROWS_TO_SAMPLE = 200;
const LONGEST_VALUE = 50;
const LOOKS_LIKE = {
    date: /^\d+[-/.] ?\w+[-/.] ?\d+|^\d+\/\d+$|^20\d{6}$|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W+\d+\w*(\W+\d+)*( ?[ap]m)?$/i,
    amount: /^\W*([a-z]{1,3}\W+)?[\d.,' ]+(e[-+]?\d+)?\W*([a-z]{3})?$/i,
};

/** How many of a row's cells read as a heading that sellers use. */
export function countKnownHeadings(names) {
    const isKnown = words =>
        words === "date" || GUESSES.some(({ heading }) => heading.test(words));
    return names.map(headingWords).filter(isKnown).length;
}

/** The field that each column of a home-made sheet seems to hold, or null. */
export function guessFields(names, rows) {
    const sample = rows.slice(0, ROWS_TO_SAMPLE);
    const columns = withBuyerNamed(names.map(headingWords)).map(
        (words, index) => ({
            words,
            guesses: guessesFor(
                words,
                sample.map(row => row.cells[index] ?? ""),
            ),
            field: null,
        }),
    );
    const isPlaced = field => columns.some(column => column.field === field);

    for (const guess of GUESSES) {
        const { field, needs } = guess;
        for (const column of columns) {
            if (!column.guesses.includes(guess)) continue;
            const isOpen = SUMMED_FIELDS.includes(field) || !isPlaced(field);
            if (isOpen && (!needs || isPlaced(needs))) column.field ??= field;
        }
    }
    placeBareDates(columns, isPlaced);
    SUMMED_FIELDS.forEach(field => dropPartsOfTotal(columns, field));
    return columns.map(column => column.field);
}

function headingWords(name) {
    return name.replaceAll("_", " ").replace(/ (usd|cad|gbp|eur|aud)$/, "");
}

/** Beside an address, "Name" is the buyer's and not the item's. */
function withBuyerNamed(headings) {
    const hasAddress = headings.some(words =>
        /\b(address|email)\b/.test(words),
    );
    return headings.map(words =>
        hasAddress && words === "name" ? "buyer name" : words,
    );
}

/** Where a heading such as "Sold" fits several guesses, the column's cells choose between them. */
function guessesFor(words, cells) {
    if (NEVER_IMPORTED.test(words)) return [];
    const byHeading = GUESSES.filter(({ heading }) => heading.test(words));
    const filled = cells.filter(cell => !isBlank(cell));
    if (filled.length === 0) return byHeading;

    const kind = kindOf(filled);
    const byCells = byHeading.filter(guess => guess.kind === kind);
    if (byCells.length > 0) return byCells;

    // "VHS 1989" is a title though it looks like an amount, and odd cells under "Cost" are
    // reported row by row. "Shipping", however, may well hold carriers.
    const hasLetters = filled.some(cell => /\p{L}/u.test(cell));
    return byHeading.filter(guess =>
        guess.kind === "text"
            ? hasLetters
            : !guess.field.startsWith("shipping"),
    );
}

function kindOf(cells) {
    const values = cells.map(cell => cell.slice(0, LONGEST_VALUE));
    const isMostly = kind =>
        values.filter(value => LOOKS_LIKE[kind].test(value)).length >=
        values.length / 2;
    return Object.keys(LOOKS_LIKE).find(isMostly) ?? "text";
}

/** Columns headed only "Date" are taken to come in the order of the cost and the sold price. */
function placeBareDates(columns, isPlaced) {
    const bare = columns.filter(column => column.words === "date");
    const fields = columns.map(column => column.field);
    if (
        isPlaced("soldPrice") &&
        fields.indexOf("soldPrice") < fields.indexOf("cost")
    )
        bare.reverse();

    if (bare.length > 0 && isPlaced("soldPrice") && !isPlaced("soldDate"))
        bare.pop().field = "soldDate";
    if (bare.length > 0 && !isPlaced("purchaseDate"))
        bare[0].field = "purchaseDate";
}

/** "Total fees" already holds the other fee columns. */
function dropPartsOfTotal(columns, field) {
    const summed = columns.filter(column => column.field === field);
    const total = summed.find(column => /\btotal\b/.test(column.words));
    for (const column of summed) {
        if (total && column !== total) column.field = null;
    }
}
