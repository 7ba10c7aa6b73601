import { pipeline } from "node:stream";
import { countText, foldText } from "@tagworth/rules/text";
import { parse } from "csv-parse";
import { parse as parseText } from "csv-parse/sync";
import { Refusal } from "../core/refusal.js";
import { blocksOfText } from "./text.js";

const SEPARATORS = [",", ";", "\t", "|"];
// Marketplaces put up to a dozen lines of notes above the header.
const HEADER_SEARCH = { rows: 50, characters: 32 * 1024 };
const PARSE_OPTIONS = {
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: true,
    // Without a limit, one unclosed quote would pull the rest of the file into memory.
    max_record_size: 256 * 1024,
};
// Between the words of "soldPrice", but not inside "eBay".
const CAMEL_CASE_JOINT = /(?<=[a-z]{3})(?=[A-Z][a-z])/g;
const LINE_BREAK = /\r\n?|\n/g;
// How an exporter stops Excel from reading a cell as a number: ="0042".
const TEXT_FORMULA = /^="([^"]*)"$/;
const ENDLESS_ROW = Symbol("a row with an unclosed quote");

/** "Sold Price ($)" → "sold_price", "Item #" → "item_number", and "# Sold" → "number_sold". */
export function columnName(heading) {
    const spelled = foldText(heading.replace(CAMEL_CASE_JOINT, " "))
        .replace(/#$|^#(?= ?(of|sold)\b)/, " number ")
        .replace("%", " percent ");
    return (spelled.match(/[\p{L}\p{N}]+/gu) ?? []).join("_");
}

/**
 * Opens a stream of CSV bytes. `rateHeader(names)` says how much a row looks like the header;
 * the best row under any separator wins, and what stands above it is dropped.
 * `rows` streams `{ line, cells, problem }` for each later row that isn't blank.
 */
export async function openTable(bytes, { rateHeader, maxRows = Infinity }) {
    const blocks = blocksOfText(bytes);
    const { value: opening } = await blocks.next();
    const { delimiter, headings, above } = findHeader(opening, rateHeader);
    const format = { delimiter, headings, headerLine: linesIn(above) };

    // The parser is several times slower on rows that are wider than the first one it sees.
    async function* textFromHeader() {
        yield opening.slice(above.length);
        yield* blocks;
    }
    return {
        headings,
        names: headings.map(columnName),
        rows: rowsOf(textFromHeader(), format, maxRows),
        /** Lets go of the stream when `rows` won't be read. */
        close: () => blocks.return(),
    };
}

function findHeader(opening, rateHeader) {
    const start = Buffer.from(opening.slice(0, HEADER_SEARCH.characters));
    let best = { rating: -Infinity };
    for (const delimiter of SEPARATORS) {
        const rows = parseText(start, {
            ...PARSE_OPTIONS,
            delimiter,
            to: HEADER_SEARCH.rows,
            info: true,
        });
        for (const [index, { record }] of rows.entries()) {
            const headings = record.map(cleanCell);
            const names = headings.map(columnName);
            const rating = rateHeader(names);
            if (names.some(Boolean) && rating > best.rating) {
                const above = start.toString(
                    "utf8",
                    0,
                    rows[index - 1]?.info.bytes ?? 0,
                );
                best = { rating, delimiter, headings, above };
            }
        }
    }
    if (!best.headings)
        throw new Refusal(400, "empty_file", "This file is empty.");
    return best;
}

async function* rowsOf(text, format, maxRows) {
    const parser = parse({ ...PARSE_OPTIONS, delimiter: format.delimiter });
    // An error would overtake the rows still in the stream, and then its line would be unknown.
    parser.once("skip", () => parser.push(ENDLESS_ROW));
    // A failure of either stream surfaces in the loop below.
    pipeline(text, parser, () => {});

    let nextLine = format.headerLine;
    let rowCount = 0;
    for await (const record of parser) {
        const line = nextLine;
        if (record === ENDLESS_ROW) throw unclosedQuote(line);
        // The parser's own count takes a quoted "\r\n" for two lines.
        nextLine += linesIn(record.join());
        if (line === format.headerLine) continue;
        if (++rowCount > maxRows) throw tooManyRows(maxRows);

        const cells = record.map(cleanCell);
        if (cells.some(Boolean))
            yield { line, cells, problem: problemWith(cells, format) };
    }
}

function linesIn(text) {
    return 1 + (text.match(LINE_BREAK)?.length ?? 0);
}

function unclosedQuote(line) {
    return new Refusal(
        400,
        "unclosed_quote",
        `Line ${line} never ends. Look there for a quotation mark that isn't closed.`,
    );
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

function problemWith(cells, { headings, delimiter }) {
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
    return null;
}
