// Notices a file that stops in the middle of its last line.

// How many lines before the last show what a whole one looks like.
const LINES_COMPARED = 200;
const LINE_ENDS = Buffer.from("\r\n");
// Nothing can follow a price's cents or its currency's mark.
const WHOLE_PRICE = /([.,]\d\d|[^\d.,])$/;

/**
 * Pass a file's bytes through `watchBytes` and its rows through `watchRows`, which throws at the end
 * of a cut one. Spreadsheets often save a whole file without its last line break, so unless the file
 * `needsLastLineBreak`, its last line must also look unfinished.
 */
export function cutLineGuard(needsLastLineBreak) {
    let lastByte;

    async function* watchBytes(bytes) {
        for await (const chunk of bytes) {
            // UTF-16 pads a line break with a zero.
            lastByte = chunk.findLast(Boolean) ?? lastByte;
            yield chunk;
        }
    }

    async function* watchRows(rows) {
        const recent = [];
        for await (const row of rows) {
            if (recent.push(row) > LINES_COMPARED) recent.shift();
            yield row;
        }
        const last = recent.pop();
        if (!last || LINE_ENDS.includes(lastByte)) return;
        if (needsLastLineBreak || looksCut(last, recent))
            throw new Error(
                `The file seems to stop in the middle of line ${last.line}. If that line is whole, end it with a line break.`,
            );
    }

    return { watchBytes, watchRows };
}

function looksCut({ cells, record }, earlier) {
    const alike = earlier.filter(row => row.cells.length <= cells.length);
    const lacksCells = earlier.length > 0 && alike.length === 0;
    if (lacksCells) return true;

    const end = cells.at(-1);
    if (end === record.sold_price) return !WHOLE_PRICE.test(end);
    // Whole barcodes differ in length, and a cut one only fails to match.
    if (end === "" || end === record.barcode) return false;

    const shapes = alike.map(row => shapeOf(row.cells.at(-1)));
    return (
        !shapes.includes(shapeOf(end)) &&
        shapes.some(shape => shape.startsWith(shapeOf(end)))
    );
}

/** "2026-03-3" is the start of "2026-04-15", as far as its shape goes. */
const shapeOf = cell => cell.replace(/\d/g, "0");
