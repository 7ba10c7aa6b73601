import { Refusal } from "../core/refusal.js";

// The encoding, the separator and the header are all judged from this much of the file.
const OPENING_BYTES = 1024 * 1024;
// A zip (Excel, Numbers, OpenOffice) and Excel's older .xls.
const WORKBOOK_SIGNATURES = ["504b0304", "d0cf11e0"];

/** The text of a stream of bytes, in pieces. The first piece is the file's whole opening. */
export async function* textOf(bytes) {
    let decoder;
    for await (const chunk of withWholeOpening(bytes)) {
        decoder ??= decoderFor(chunk);
        yield decoder.decode(chunk, { stream: true });
    }
}

function decoderFor(opening) {
    if (WORKBOOK_SIGNATURES.includes(opening.toString("hex", 0, 4))) {
        throw new Refusal(
            400,
            "workbook",
            "This is a workbook, not a CSV file. In Excel choose File > Save As > CSV UTF-8, " +
                "in Numbers File > Export To > CSV, or in Google Sheets File > Download > CSV.",
        );
    }
    return new TextDecoder();
}

async function* withWholeOpening(bytes) {
    const opening = [];
    let size = 0;
    for await (const chunk of bytes) {
        if (size >= OPENING_BYTES) {
            yield Buffer.from(chunk);
            continue;
        }
        opening.push(chunk);
        size += chunk.length;
        if (size >= OPENING_BYTES) yield Buffer.concat(opening);
    }
    if (size < OPENING_BYTES) yield Buffer.concat(opening);
}
