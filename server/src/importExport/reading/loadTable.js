import { MAX_IMPORT_ROWS } from "@tagworth/rules/importExport";
import { Refusal } from "../../core/refusal.js";
import { openTable } from "../../csv/table.js";
import { knownLayout } from "../layouts/index.js";
import { countKnownHeadings, guessColumns } from "../sheets/guessColumns.js";
import { readWorkbook } from "./workbook.js";

const SLICE_BYTES = 256 * 1024;
// Anything longer is a note or a description.
const LONGEST_HEADING = 60;

const isFigure = name => /^[\d_]+$/.test(name);

/**
 * @typedef {object} Table
 * @property {string[]} headings As the file spells them.
 * @property {string[]} names The headings in snake case.
 * @property {{line: number, cells: string[], problem: ?string}[]} rows
 * @property {string[]} tabs The names of a workbook's tabs.
 * @property {?string} tab Which of them this is. Null until the seller chooses among several.
 */

/** @returns {Promise<Table>} The rows of a CSV file, or of one tab of a workbook. */
export async function loadTable(file, chosenTab) {
    const workbook = await readWorkbook(file);
    if (!workbook) return { ...(await tableIn(file)), tabs: [], tab: null };
    if (workbook.length === 0)
        throw new Refusal(400, "empty_file", "This workbook is empty.");

    const tabs = workbook.map(({ name }) => name);
    const tab =
        workbook.find(({ name }) => name === chosenTab) ??
        (await onlyTabOfItems(workbook));
    return tab
        ? { ...(await tableIn(tab.csv)), tabs, tab: tab.name }
        : { headings: [], names: [], rows: [], tabs, tab: null };
}

async function onlyTabOfItems(workbook) {
    if (workbook.length === 1) return workbook[0];
    const likely = [];
    for (const tab of workbook) {
        const { names, close } = await openTable(inSlices(tab.csv), {
            rateHeader,
        });
        await close();
        if (rateHeader(names) > 1) likely.push(tab);
    }
    return likely.length === 1 ? likely[0] : null;
}

async function tableIn(csv) {
    const table = await openTable(inSlices(csv), {
        rateHeader,
        maxRows: MAX_IMPORT_ROWS,
    });
    const { headings, names } = table;
    const rows = [];
    for await (const row of table.rows) rows.push(row);
    if (rows.length === 0) {
        throw new Refusal(
            400,
            "empty_file",
            "This file has no rows below its header.",
        );
    }
    if (!knownLayout(names)) checkForHeader(names, rows);
    return { headings, names, rows };
}

/** So that a file with too many rows is refused before all of it is parsed. */
function* inSlices(file) {
    for (let start = 0; start < file.length; start += SLICE_BYTES) {
        yield file.subarray(start, start + SLICE_BYTES);
    }
}

/** A known layout's header beats familiar headings, which beat a row that is merely all words. */
function rateHeader(names) {
    if (knownLayout(names)) return Infinity;
    const headings = names.filter(
        name => name && name.length <= LONGEST_HEADING,
    );
    const wordy = headings.filter(name => !/\d/.test(name));
    // "Sold, Thrift store, 12.50, 3/4/26" has familiar words too, but its figures give it away.
    const figures = headings.filter(isFigure);
    const known = countKnownHeadings(headings) - figures.length;
    return known > 1 ? known : wordy.length / (wordy.length + 1);
}

/** In a sheet without a header, an item would be taken for one and so be lost. */
function checkForHeader(names, rows) {
    if (
        names.some(isFigure) &&
        !guessColumns(names, rows).some(({ field }) => field === "title")
    ) {
        throw new Refusal(
            400,
            "no_header",
            "This file has no header. Add a first row that names each column, such as Item, Cost and Sold for.",
        );
    }
}
