import { pipeline } from "node:stream";
import { countText, foldText } from "@tagworth/rules/text";
import { CsvError, parse } from "csv-parse";
import { parse as parseText } from "csv-parse/sync";
import { Refusal } from "../core/refusal.js";
import { piecesOfText } from "./text.js";

const SEPARATORS = [",", ";", "\t", "|"];
// Marketplaces put up to a dozen lines of notes above the header.
const HEADER_SEARCH = { rows: 50, characters: 32 * 1024 };
const PARSE_OPTIONS = {
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    // Without a limit, one unclosed quote would pull the rest of the file into memory.
    max_record_size: 256 * 1024,
};
const LINE_BREAK = /\r\n?|\n/g;
// How an exporter stops Excel from reading a cell as a number: ="0042".
const TEXT_FORMULA = /^="([^"]*)"$/;
const BEYOND_ASCII = /\P{ASCII}/u;

/** "Sold Price ($)" → "sold_price", and "Item #" → "item_number". */
function columnName(heading) {
    const spelled = foldText(heading)
        .replace(/#$/, " number")
        .replace("%", " percent ");
    return (spelled.match(/[\p{L}\p{N}]+/gu) ?? []).join("_");
}

/**
 * Opens a stream of CSV bytes. `rateHeader(names)` says how much a row looks like the header;
 * the best row under any separator wins, and what stands above it is dropped.
 * `rows` streams `{ line, cells, problem }` for each later row that isn't blank.
 */
export async function openTable(bytes, { rateHeader, maxRows = Infinity }) {
    const pieces = piecesOfText(bytes);
    const { value: opening } = await pieces.next();
    const format = {
        ...findHeader(opening.text, rateHeader),
        encoding: opening.encoding,
    };

    async function* wholeText() {
        yield opening.text;
        for await (const { text } of pieces) yield text;
    }
    return {
        headings: format.headings,
        names: format.headings.map(columnName),
        rows: rowsOf(wholeText(), format, maxRows),
        /** Lets go of the stream when `rows` won't be read. */
        close: () => pieces.return(),
    };
}

function findHeader(opening, rateHeader) {
    const candidates = SEPARATORS.flatMap(delimiter =>
        parseText(opening.slice(0, HEADER_SEARCH.characters), {
            ...PARSE_OPTIONS,
            delimiter,
            to: HEADER_SEARCH.rows,
            skip_records_with_error: true,
        }).map((cells, rowsAbove) => {
            const headings = cells.map(cleanCell);
            const rating = rateHeader(headings.map(columnName));
            return { delimiter, rowsAbove, headings, rating };
        }),
    ).filter(({ headings }) => headings.some(columnName));

    if (candidates.length === 0) {
        throw new Refusal(400, "empty_file", "This file is empty.");
    }
    return candidates.reduce((best, next) =>
        next.rating > best.rating ? next : best,
    );
}

async function* rowsOf(text, format, maxRows) {
    let nextLine = 1;
    const parser = parse({
        ...PARSE_OPTIONS,
        delimiter: format.delimiter,
        // The parser's own count takes a quoted "\r\n" for two lines.
        on_record(record) {
            const line = nextLine;
            nextLine += 1 + (record.join().match(LINE_BREAK)?.length ?? 0);
            return { line, cells: record.map(cleanCell) };
        },
    });
    // A failure of either stream surfaces in the loop below.
    pipeline(text, parser, () => {});

    try {
        let rowNumber = -format.rowsAbove - 1;
        for await (const { line, cells } of parser) {
            if (++rowNumber > maxRows) throw tooManyRows(maxRows);
            if (rowNumber > 0 && cells.some(Boolean)) {
                yield { line, cells, problem: problemWith(cells, format) };
            }
        }
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new Refusal(
            400,
            "unclosed_quote",
            `Line ${nextLine} never ends. Look there for a quotation mark that isn't closed.`,
        );
    }
}

function tooManyRows(maxRows) {
    return new Refusal(
        413,
        "too_large",
        `A file can have up to ${countText(maxRows, "row")}, blank ones included.`,
    );
}

function cleanCell(cell) {
    if (cell === "") return cell;
    // PostgreSQL can store neither NUL nor half of a surrogate pair.
    const storable = cell.replaceAll("\0", "").toWellFormed();
    return storable.trim().replace(TEXT_FORMULA, "$1").normalize();
}

function problemWith(cells, { headings, delimiter, encoding }) {
    if (cells.slice(headings.length).some(Boolean)) {
        return `The row has more cells than the header. Put quotation marks around text that holds ${JSON.stringify(delimiter)}.`;
    }
    const swallowsRows = cell =>
        cell.startsWith('"') &&
        /[\r\n]/.test(cell) &&
        cell.split(delimiter).length >= headings.length;
    if (cells.some(swallowsRows)) {
        return "A quotation mark isn't closed, so the row runs into the next ones.";
    }
    // An opening of plain ASCII doesn't tell how a later accent is encoded.
    if (encoding === "ASCII" && cells.some(cell => BEYOND_ASCII.test(cell))) {
        return 'The row has a character of unknown encoding. Save the file as "CSV UTF-8", which adds a byte-order mark.';
    }
    return null;
}
