import { SUMMED_FIELDS } from "@tagworth/rules/importExport";
import { isBlank, withCentsInDigits } from "../../csv/cells.js";
import { isMarketplace, platformsIn } from "../platformNames.js";
import {
    ABOUT_THE_BUYER,
    ESTIMATE,
    EXTRA_FEE,
    GUESSES,
    MAY_HOLD_SHIPPING,
    MAY_HOLD_TAX,
    NOT_MONEY,
    SPECIAL_HEADINGS,
} from "./headings.js";
import { PRICE_FIELDS } from "./rowAmounts.js";
import { isSaleType, isStatusWord } from "./statuses.js";

const CELLS_TO_SAMPLE = 200;
const LONGEST_VALUE = 50;
const LOOKS_LIKE = {
    date: /^\d+[-/.] ?\w+[-/.] ?\d+|^\d+\/\d+$|^20\d{6}$|\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\W+\d+\w*(\W+\d+)*( ?[ap]m)?( [a-z]{3})?$/i,
    amount: /^\W*([a-z]{1,3}\W+)?[\d.,'\s]+(e[-+]?\d+)?\W*([a-z]{3})?$/i,
};
// Odd cells under "Cost" are reported row by row. "Shipping", however, may well hold carriers.
const READ_WHATEVER_THEIR_CELLS = /^(cost|fees)$|^quantity|Price$|Date$/;
const NUMBER_OF_UNITS =
    /^(number|num|no)(( of)? (items|units|pieces)\b|(?= sold$))/;
const isMoneyText = cell => /\p{Sc}|[.,]\d\d$/u.test(withCentsInDigits(cell));
const isTick = cell => /^(true|false|yes|no|[ynx✓✔])$/i.test(cell);
const ALL_GUESSES = [
    ...GUESSES,
    ...SPECIAL_HEADINGS.flatMap(special => special.guesses),
];

/**
 * @typedef {object} SheetColumn
 * @property {string} words Its heading, in lower case and without punctuation.
 * @property {string[]} cells The first of its cells that hold something.
 * @property {?string} field What it seems to hold, if the sheet is one of sales.
 * @property {(?string)[]} alternatives What else it could hold.
 * @property {boolean} isMoney Whether it holds amounts that no other column includes.
 */

/** How many of a row's cells read as a heading that sellers use. */
export function countKnownHeadings(names) {
    const isKnown = words =>
        words === "date" || GUESSES.some(({ heading }) => heading.test(words));
    return names.map(headingWords).filter(isKnown).length;
}

/** @returns {SheetColumn[]} */
export function guessColumns(names, rows) {
    const columns = withBuyerNamed(names.map(headingWords)).map(
        (words, index) => describe(words, filledCells(rows, index)),
    );
    const isPlaced = field => columns.some(column => column.field === field);

    for (const guess of ALL_GUESSES) {
        const { field, needs, unless = [] } = guess;
        for (const column of columns) {
            if (column.field || !column.guesses.includes(guess)) continue;
            const hasRoom =
                (!isPlaced(field) || SUMMED_FIELDS.includes(field)) &&
                !unless.some(isPlaced);
            if (!hasRoom || (needs && !needs.some(isPlaced))) continue;
            column.field = field;
            column.alternatives = alternativesTo(guess, column);
        }
    }
    placeBareDates(columns, isPlaced);
    if (!isPlaced("status")) placeStatusByCells(columns);
    if (!isPlaced("listings")) placeListingsByCells(columns);
    SUMMED_FIELDS.forEach(field => dropRepeatedAmounts(columns, field));
    addFeesToRate(columns);
    return columns;
}

/** The rate in "eBay fee (13%)" only says how the column's amounts were worked out. */
function headingWords(name) {
    return name
        .replaceAll("_", " ")
        .replace(/ (usd|cad|gbp|eur|aud)$/, "")
        .replace(/\b\d+( \d+)? percent\b/, "")
        .replace(NUMBER_OF_UNITS, "quantity")
        .trim();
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

function filledCells(rows, index) {
    const filled = [];
    for (const { cells } of rows) {
        if (cells[index] && !isBlank(cells[index]))
            filled.push(cells[index].slice(0, LONGEST_VALUE));
        if (filled.length === CELLS_TO_SAMPLE) break;
    }
    return filled;
}

function areMostly(cells, fits) {
    return cells.length > 0 && cells.filter(fits).length >= cells.length / 2;
}

function describe(heading, cells) {
    const words = areMostly(cells, cell => cell.endsWith("%"))
        ? `${heading} percent`
        : heading;
    const values = cells.filter(cell => !isStatusWord(cell));
    const kind =
        Object.keys(LOOKS_LIKE).find(each =>
            areMostly(values, cell => LOOKS_LIKE[each].test(cell)),
        ) ?? "text";
    const special = SPECIAL_HEADINGS.find(({ pattern }) => pattern.test(words));
    const isFigures =
        kind === "amount" &&
        !special &&
        !NOT_MONEY.test(words) &&
        !/total/.test(words);

    const byHeading = (special?.guesses ?? GUESSES).filter(
        guess =>
            guess.heading.test(words) &&
            !ABOUT_THE_BUYER.test(words) &&
            !(guess.kind === "amount" && NOT_MONEY.test(words)),
    );
    return {
        words,
        cells,
        guesses:
            cells.length > 0 ? fittingCells(byHeading, kind, cells) : byHeading,
        field: null,
        alternatives: isFigures
            ? [/discount|coupon/.test(words) ? "discount" : "fees"]
            : [],
        isMoney: isFigures && cells.some(isMoneyText),
    };
}

/** Where a heading such as "Sold" fits several guesses, the column's cells choose between them. */
function fittingCells(guesses, kind, cells) {
    const ofKind = guesses.filter(guess => guess.kind === kind);
    if (ofKind.length > 0) return ofKind;

    // "VHS 1989" is a title, though it looks like an amount. "Date paid" is never a cost.
    return guesses.filter(guess => {
        if (guess.kind === "text")
            return cells.some(cell => /\p{L}/u.test(cell));
        // "BIN" is also short for Buy It Now.
        if (guess.kind === "code") return !areMostly(cells, isMoneyText);
        return (
            kind !== "date" &&
            !areMostly(cells, isTick) &&
            READ_WHATEVER_THEIR_CELLS.test(guess.field)
        );
    });
}

function alternativesTo({ field, or = [] }, { words, cells }) {
    if (field === "cost" && /\btotal\b/.test(words)) return ["totalCost"];
    if (/^total expenses?$/.test(words)) return ["totalCost", ...or];
    if (words === "sold" && areMostly(cells, cell => /^\d+$/.test(cell)))
        return ["quantitySold"];
    if (field === "soldPrice" && MAY_HOLD_SHIPPING.test(words))
        return MAY_HOLD_TAX.test(words)
            ? ["soldTotal", "paidTotal"]
            : ["soldTotal"];
    return or;
}

/** Columns headed only "Date" are taken to come in the order of the cost and the sold price. */
function placeBareDates(columns, isPlaced) {
    const bare = columns.filter(column => /^date( time)?$/.test(column.words));
    const fields = columns.map(column => column.field);
    if (
        isPlaced("soldPrice") &&
        fields.indexOf("soldPrice") < fields.indexOf("cost")
    )
        bare.reverse();

    if (bare.length > 0 && PRICE_FIELDS.some(isPlaced) && !isPlaced("soldDate"))
        bare.pop().field = "soldDate";
    if (bare.length > 0 && !isPlaced("purchaseDate"))
        bare[0].field = "purchaseDate";
}

/** A column of "Sold" and "In stock" can be headed anything, such as "State" or "Type". */
function placeStatusByCells(columns) {
    const column = columns.find(
        ({ field, words, cells }) =>
            [null, "category"].includes(field) &&
            !/condition/.test(words) &&
            (areMostly(cells, isStatusWord) || cells.some(isSaleType)),
    );
    if (column) column.field = "status";
}

/** "Platform" can hold "eBay, Poshmark" until an item sells on one of them. */
function placeListingsByCells(columns) {
    const column = columns.find(({ field }) => field === "platform");
    const namesSeveral = cell =>
        platformsIn(cell).filter(isMarketplace).length > 1;
    if (column?.cells.some(namesSeveral)) column.field = "listings";
}

/** Beside "Fee %", "Fee" is what the rate comes to, but "Ad fee" is on top of it. */
function addFeesToRate(columns) {
    const rate = columns.find(({ field }) => field === "feePct");
    if (!rate || EXTRA_FEE.test(rate.words)) return;
    for (const column of columns) {
        if (column.field === "fees" && EXTRA_FEE.test(column.words))
            column.field = "extraFees";
    }
}

/** "Total fees" already holds the other fee columns, and real fees replace "Estimated fees". */
function dropRepeatedAmounts(columns, field) {
    const summed = columns.filter(column => column.field === field);
    const real = summed.filter(column => !ESTIMATE.test(column.words));
    const total = real.find(column => /\btotal\b/.test(column.words));
    const isReplaced = column =>
        !real.includes(column) &&
        real.some(
            ({ guesses, cells }) =>
                cells.length > 0 && guesses.includes(column.guesses[0]),
        );
    for (const column of summed) {
        if (total ? column !== total : isReplaced(column))
            Object.assign(column, {
                field: null,
                alternatives: [field],
                isMoney: !total,
            });
    }
}
