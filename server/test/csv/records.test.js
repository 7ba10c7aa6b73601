import assert from "node:assert/strict";
import { test } from "node:test";
import iconv from "iconv-lite";
import writeExcelFile from "write-excel-file/node";
import { readRecords } from "../../src/csv/records.js";

const COLUMNS = { required: ["title", "sold_price"], optional: ["url"] };
const CLEAN =
    'title,sold_price\n"Men’s café apron, 5½"" strap",12.50\nCrème brûlée torch,8\n';
const RECORDS = [
    { title: 'Men’s café apron, 5½" strap', sold_price: "12.50", url: "" },
    { title: "Crème brûlée torch", sold_price: "8", url: "" },
];

async function read(...chunks) {
    const rows = [];
    for await (const row of readRecords(
        chunks.map(chunk => Buffer.from(chunk)),
        COLUMNS,
    ))
        rows.push(row);
    return rows;
}

const separatedBy = separator => CLEAN.replace(/,(?! )/g, separator);
const SAVED_WITH = {
    semicolons: separatedBy(";"),
    tabs: separatedBy("\t"),
    "spaces after the commas": separatedBy(", "),
    "Windows line ends": CLEAN.replaceAll("\n", "\r\n"),
    "old Mac line ends": CLEAN.replaceAll("\n", "\r"),
    "mixed line ends": CLEAN.replace("\n", "\r\n"),
    "other letter case": CLEAN.replace("title,sold_price", "TITLE,Sold Price "),
    "title rows": `Sales; by title\n\n${CLEAN}`,
    "a separator hint": `sep=;\n${separatedBy(";")}`,
    "blank rows": CLEAN.replaceAll("\n", "\n,\n  \n"),
    "a byte-order mark": `\ufeff${CLEAN}`,
    "UTF-16LE": iconv.encode(CLEAN, "utf16le", { addBOM: true }),
    "UTF-16BE": iconv.encode(CLEAN, "utf16be", { addBOM: true }),
    "Windows-1252": iconv.encode(CLEAN, "windows-1252"),
};

for (const [difference, file] of Object.entries(SAVED_WITH)) {
    test(`a file saved with ${difference} reads like a clean one`, async () => {
        assert.deepEqual(
            (await read(file)).map(row => row.record),
            RECORDS,
        );
    });
}

test("a Windows-1252 file of a few words keeps its accents", async () => {
    const [{ record }] = await read(
        iconv.encode("title,sold_price\nSøholm vase,4\n", "windows-1252"),
    );
    assert.equal(record.title, "Søholm vase");
});

test("a UTF-8 file of English prose keeps its one accent", async () => {
    const title =
        "Café chair" + " that is one of the best in the store".repeat(20);
    const [{ record }] = await read("title,sold_price\n", title, ",4\n");
    assert.equal(record.title, title);
});

test("line numbers count title rows, blank rows and breaks inside a cell", async () => {
    const rows = await read(
        'Report\r\ntitle,sold_price\r\n"Two\r\nlines",1\r\n\r\nLamp,2',
    );
    assert.deepEqual(
        rows.map(row => row.line),
        [3, 6],
    );
});

test("an inch mark needs no quoting", async () => {
    const [{ record }] = await read('title,sold_price\n12" skillet,20');
    assert.equal(record.title, '12" skillet');
});

test("a row that spills past the header is flagged", async () => {
    const [{ problem }] = await read("title,sold_price\nLamp,1,200.00");
    assert.match(problem, /more cells than the header/);
});

test("a stray quotation mark that swallows rows is flagged", async () => {
    const [{ problem }] = await read(
        'title,sold_price\n"Lamp,1\nVase,2\n12" pan,3',
    );
    assert.match(problem, /quotation mark/);
});

test("a quotation mark that never closes is refused with its line", async () => {
    await assert.rejects(
        read('title,sold_price\nVase,2\n"Lamp,1\nPan,3'),
        /Line 3/,
    );
});

const PLAIN_OPENING = `title,sold_price\n${`${"Plain lamp ".repeat(100)},1\n`.repeat(1000)}`;

test("a long UTF-8 file can have its first accent at the end", async () => {
    const rows = await read(PLAIN_OPENING, "Café chair,2");
    assert.equal(rows.at(-1).record.title, "Café chair");
});

test("a long Windows-1252 file can have its first accent at the end", async () => {
    const rows = await read(
        PLAIN_OPENING,
        iconv.encode("Café chair,2", "windows-1252"),
    );
    assert.equal(rows.at(-1).record.title, "Café chair");
});

test("an unclosed quotation mark early in a long file is refused with its line", async () => {
    await assert.rejects(
        read(PLAIN_OPENING.replace(",1\n", ',1\n"')),
        /Line 3/,
    );
});

test("rows arrive before the file has ended", async () => {
    function* endlessFile() {
        yield Buffer.from("title,sold_price\n");
        for (;;) yield Buffer.from(`${"Lamp ".repeat(200)},1\n`);
    }
    const records = readRecords(endlessFile(), COLUMNS);
    assert.equal((await records.next()).value.line, 2);
    await records.return();
});

test("a missing column is named", async () => {
    await assert.rejects(
        read("title,price\nLamp,1"),
        /no column named sold_price/,
    );
});

test("a repeated column is named", async () => {
    await assert.rejects(
        read("title,sold_price,Title\nLamp,1,Vase"),
        /more than one column named title/,
    );
});

test("a workbook is refused with how to save it as CSV", async () => {
    const workbook = await writeExcelFile([["title", "sold_price"]]).toBuffer();
    await assert.rejects(read(workbook), /Save As > CSV/);
});

test("a PDF is refused", async () => {
    await assert.rejects(read("%PDF-1.7\n1 0 obj"), { code: "not_csv" });
});

test("an empty file is refused", async () => {
    await assert.rejects(read(""), { code: "empty_file" });
});

test("a column can be found under another heading", async () => {
    const records = readRecords([Buffer.from("Title,Final bid ($)\nLamp,4")], {
        ...COLUMNS,
        headings: { sold_price: "Final Bid" },
    });
    assert.equal((await records.next()).value.record.sold_price, "4");
    await records.return();
});
