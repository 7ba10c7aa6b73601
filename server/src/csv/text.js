import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { Refusal } from "../core/refusal.js";

// About 5,000 rows, which is enough to hold the header and to judge the encoding by.
const BLOCK_BYTES = 1024 * 1024;
const DETECTION = {
    // What spreadsheets write where Tagworth is used.
    includeEncodings: [
        "ascii",
        "utf-8",
        "utf-16-le",
        "utf-16-be",
        "windows-1252",
    ],
    maxBytes: Number.MAX_SAFE_INTEGER,
};

/** The text of a stream of bytes, a block at a time. */
export async function* blocksOfText(bytes) {
    let encoding = "ascii";
    let decoder;
    for await (const block of inBlocks(bytes)) {
        // ASCII is part of UTF-8 and of Windows-1252, so the first accent decides between them.
        if (encoding === "ascii") {
            encoding = chardet.detect(block, DETECTION).encoding;
            if (!encoding) throw notText();
            decoder = iconv.getDecoder(encoding);
        }
        yield decoder.write(block);
    }
    yield decoder.end() ?? "";
}

function notText() {
    return new Refusal(
        400,
        "not_csv",
        "This isn't a CSV file that we can read. In Excel choose File > Save As > CSV UTF-8, " +
            "in Numbers File > Export To > CSV, or in Google Sheets File > Download > CSV.",
    );
}

async function* inBlocks(bytes) {
    let chunks = [];
    let size = 0;
    for await (const chunk of bytes) {
        chunks.push(chunk);
        size += chunk.length;
        if (size < BLOCK_BYTES) continue;
        yield Buffer.concat(chunks);
        chunks = [];
        size = 0;
    }
    yield Buffer.concat(chunks);
}
