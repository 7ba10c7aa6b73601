import chardet from "chardet";
import iconv from "iconv-lite";
import { Refusal } from "../core/refusal.js";

// The encoding is judged from this much of the file: about 5,000 rows, in a tenth of a second.
const OPENING_BYTES = 1024 * 1024;
// What spreadsheets write where Tagworth is used, strictest first. chardet's own ranking goes by
// language, and so takes UTF-8 with much English prose for Latin-1, and a short file for Czech.
const ENCODINGS = [
    "UTF-16LE",
    "UTF-16BE",
    "ASCII",
    "UTF-8",
    "windows-1252",
    "ISO-8859-1",
];
// A zip (Excel, Numbers, OpenOffice) or Excel's older .xls.
const WORKBOOK_SIGNATURE = /^(504b0304|d0cf11e0)/;
// A PDF, JPEG or PNG.
const PICTURE_SIGNATURE = /^(25504446|ffd8ff|89504e47)/;

/** The text of a stream of bytes as `{ text, encoding }`. The first piece is the whole opening. */
export async function* piecesOfText(bytes) {
    let encoding;
    let decoder;
    for await (const chunk of withWholeOpening(bytes)) {
        encoding ??= encodingOf(chunk);
        // ASCII is a subset of UTF-8, in which the rest of a long file can have accents.
        decoder ??= iconv.getDecoder(encoding.replace("ASCII", "UTF-8"));
        yield { text: decoder.write(chunk), encoding };
    }
    yield { text: decoder.end() ?? "", encoding };
}

function encodingOf(opening) {
    const signature = opening.toString("hex", 0, 4);
    if (WORKBOOK_SIGNATURE.test(signature)) {
        throw new Refusal(
            400,
            "workbook",
            "This is a workbook, not a CSV file. In Excel choose File > Save As > CSV UTF-8, " +
                "in Numbers File > Export To > CSV, or in Google Sheets File > Download > CSV.",
        );
    }
    const possible = chardet
        .analyse(opening)
        .filter(match => match.confidence > 0)
        .map(match => match.name);
    const encoding = ENCODINGS.find(name => possible.includes(name));
    if (PICTURE_SIGNATURE.test(signature) || !encoding) {
        throw new Refusal(
            400,
            "not_csv",
            `This isn't a CSV file that we can read. Save it as "CSV UTF-8".`,
        );
    }
    return encoding;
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
