import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MAX_IMPORT_BYTES } from "@tagworth/rules/importExport";
import { zipSync } from "fflate";
import writeExcelFile from "write-excel-file/node";
import { startTestServer } from "../support/server.js";
import { bookkeeper, sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const STOCK = [
    ["Item", "Cost"],
    ["Lamp", 4],
];
const workbookOf = tabs =>
    writeExcelFile(
        Object.entries(tabs).map(([sheet, data]) => ({
            sheet,
            data,
            dateFormat: "dd/mm/yyyy",
        })),
    ).toBuffer();

test("a workbook's dates and numbers are read whatever their format", async () => {
    const file = await workbookOf({
        Stock: [
            ["My finds"],
            [],
            ["Item", "Bought", "Cost"],
            ["Café chair", new Date("2026-04-03"), 1.299],
        ],
    });
    const seller = await sellerWith(server, file);
    assert.deepEqual(await seller.itemRows("title", "purchase_date", "cost"), [
        ["Café chair", "2026-04-03", "1.30"],
    ]);
});

test("the one tab that lists items is found", async () => {
    const seller = await sellerWith(
        server,
        await workbookOf({
            "Read me": [["Fill in the next tab"]],
            Stock: STOCK,
        }),
    );
    assert.deepEqual(await seller.itemRows("title"), [["Lamp"]]);
});

test("of several tabs of items, the seller chooses one", async () => {
    const file = await workbookOf({
        March: STOCK,
        April: [STOCK[0], ["Vase", 2]],
    });
    const seller = await bookkeeper(server);
    assert.equal((await seller.import(file)).code, "choose_tab");

    await seller.import(file, { tab: "April" });
    assert.deepEqual(await seller.itemRows("title"), [["Vase"]]);
});

test("a zip that is no workbook is refused with what to do", async () => {
    const seller = await bookkeeper(server);
    assert.match(
        (await seller.import(zipSync({ "notes.txt": Buffer.from("Lamp") })))
            .message,
        /Save it again/,
    );
});

test("a workbook that unpacks past the size limit is refused", async () => {
    const seller = await bookkeeper(server);
    const file = zipSync(
        { "xl/worksheets/sheet1.xml": Buffer.alloc(MAX_IMPORT_BYTES + 1) },
        { level: 1 },
    );
    assert.equal((await seller.import(file)).status, 413);
});

const lampCosting = (value, format) =>
    workbookOf({
        "Odds & ends": [
            [],
            [null, "Item", "Cost"],
            [null, "Lamp", { value, format }],
        ],
    });

for (const format of [
    "[$£-809]#,##0.00",
    '#,##0.00\\ "€"',
    "[$CAD] 0.00",
    '_-"£"* #,##0.00_-;[Red]\\-"£"* #,##0.00_-',
]) {
    test(`amounts formatted as ${format} are refused in a dollar account`, async () => {
        const seller = await bookkeeper(server);
        assert.equal(
            (await seller.import(await lampCosting(4, format))).code,
            "other_currency",
        );
    });
}

for (const format of ['"£"0.00', "[$GBP] 0.00", "[$-409]0.00", "0.00\\ _€"]) {
    test(`amounts formatted as ${format} are read in a pound account`, async () => {
        const seller = await bookkeeper(server, { currency: "GBP" });
        await seller.import(await lampCosting(-1234.567, format));
        assert.deepEqual(await seller.itemRows("cost"), [["1234.57"]]);
    });
}

test("a fee formatted as a percentage is a rate", async () => {
    const file = await workbookOf({
        Sales: [
            ["Item", "Date sold", "Sold for", "Fee"],
            ["Lamp", "2026-04-03", 50, { value: 0.1325, format: "0.00%" }],
        ],
    });
    const seller = await sellerWith(server, file);
    assert.deepEqual(await seller.itemRows("fees"), [["6.63"]]);
});
