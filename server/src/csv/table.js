import { pipeline } from "node:stream";
import { foldText } from "@tagworth/rules/text";
import { CsvError, parse } from "csv-parse";
import { parse as parseText } from "csv-parse/sync";
import { Refusal } from "../core/refusal.js";
import { textOf } from "./text.js";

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
// What a decoder leaves of a byte that its encoding has no letter for.
const UNDECODED = /[\ufffd\u0080-\u009f]/;

/** "Sold Price ($)" → "sold_price". */
export function columnName(heading) {
    return (foldText(heading).match(/[\p{L}\p{N}]+/gu) ?? []).join("_");
}

/**
 * Opens a stream of CSV bytes. `rateHeader(names)` says how much a row looks like the header;
 * the best row under any separator wins, and what stands above it is dropped.
 * `rows` streams `{ line, cells, problem }` for each later row that isn't blank.
 */
export async function openTable(bytes, rateHeader) {
    const text = textOf(bytes);
    const { value: opening } = await text.next();
    const header = findHeader(opening, rateHeader);

    async function* wholeText() {
        yield opening;
        yield* text;
    }
    return {
        headings: header.headings,
        names: header.headings.map(columnName),
        rows: rowsBelow(header, wholeText()),
        /** Lets go of the stream when `rows` won't be read. */
        close: () => text.return(),
    };
}

function findHeader(opening, rateHeader) {
    const candidates = SEPARATORS.flatMap(delimiter =>
        parseText(opening.slice(0, HEADER_SEARCH.characters), {
            ...PARSE_OPTIONS,
            delimiter,
            to: HEADER_SEARCH.rows,
            skip_records_with_error: true,
        }).map((cells, index) => {
            const headings = cells.map(cleanCell);
            const rating = rateHeader(headings.map(columnName));
            return { delimiter, index, headings, rating };
        }),
    ).filter(({ headings }) => headings.some(columnName));

    if (candidates.length === 0) {
        throw new Refusal(400, "empty_file", "This file is empty.");
    }
    return candidates.reduce((best, next) =>
        next.rating > best.rating ? next : best,
    );
}

async function* rowsBelow(header, text) {
    let nextLine = 1;
    const parser = parse({
        ...PARSE_OPTIONS,
        delimiter: header.delimiter,
        // The parser's own count takes a quoted "\r\n" for two lines.
        on_record(record) {
            const line = nextLine;
            const content = record.join();
            nextLine += 1 + (content.match(LINE_BREAK)?.length ?? 0);
            return { line, record, content };
        },
    });
    // A failure of either stream surfaces in the loop below.
    pipeline(text, parser, () => {});

    try {
        let index = 0;
        for await (const { line, record, content } of parser) {
            if (index++ <= header.index) continue;
            const cells = record.map(cleanCell);
            if (cells.some(Boolean)) {
                yield {
                    line,
                    cells,
                    problem: problemWith(cells, content, header),
                };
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

function cleanCell(cell) {
    if (cell === "") return cell;
    return cell
        .replaceAll("\0", "")
        .trim()
        .replace(TEXT_FORMULA, "$1")
        .normalize();
}

function problemWith(cells, content, { headings, delimiter }) {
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
    if (UNDECODED.test(content)) {
        return 'The row has an unreadable character. Save the file as "CSV UTF-8".';
    }
    return null;
}
