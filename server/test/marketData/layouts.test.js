import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import iconv from "iconv-lite";
import { readSales } from "../../src/marketData/files/salesFile.js";

const FROM_EBAY = { platform: "eBay", currency: "USD" };
const PRICE_LAST = "title,sold_date,sold_price\nLamp,2026-03-01,19.99\n";
const EVERY_COLUMN = [
    "title,sold_price,currency,sold_date,platform,sale_id",
    "Lamp,19.99,USD,2026-03-01,eBay,1001",
    "Vase,249.99,USD,2026-03-21,eBay,1002",
].join("\n");

async function read(file, layout = FROM_EBAY) {
    const sales = [];
    const options = { layout, today: "2026-06-01", onBadLine: () => {} };
    for await (const sale of readSales([Buffer.from(file)], options))
        sales.push(sale);
    return sales;
}

test("a file is read under the headings, platform and currency that the operator names", async () => {
    const [sale] = await read("Name,Final bid,Ended\nLamp,31,2026-03-01\n", {
        columns: { title: "name", sold_price: "Final Bid", sold_date: "Ended" },
        platform: "Tradera",
        currency: "SEK",
    });

    assert.deepEqual(
        [sale.title, sale.soldPrice, sale.platform, sale.currency],
        ["Lamp", 31_00, "Tradera", "SEK"],
    );
});

test("a sale's own currency comes before the named one", async () => {
    const [sale] = await read(EVERY_COLUMN, { currency: "EUR" });

    assert.equal(sale.currency, "USD");
});

test("a named column that the file lacks is refused", async () => {
    await assert.rejects(
        read(EVERY_COLUMN, { columns: { sale_id: "Item ID" } }),
        /no column named item_id/,
    );
});

test("the dates' language says whether the day comes first", async () => {
    const [sale] = await read(
        "title,sold_price,sold_date\nLamp,4,03.04.2026\n",
        { ...FROM_EBAY, dateLanguage: "de" },
    );

    assert.equal(sale.soldDate, "2026-04-03");
});

test("a gzipped file reads like the plain one", async () => {
    assert.deepEqual(
        await read(gzipSync(EVERY_COLUMN)),
        await read(EVERY_COLUMN),
    );
});

test("half a gzipped file is refused", async () => {
    await assert.rejects(
        read(gzipSync(EVERY_COLUMN).subarray(0, -20)),
        /unexpected end of file/,
    );
});

for (const [where, file] of [
    ["a price", `${PRICE_LAST}Vase,2026-03-21,2`],
    ["a price's cents", `${PRICE_LAST}Vase,2026-03-21,249.9`],
    ["an id", EVERY_COLUMN.slice(0, -1)],
    ["a cell before the last", EVERY_COLUMN.slice(0, -7)],
    [
        "a date",
        "title,sold_price,sold_date\nLamp,4,2026-03-01\nVase,5,2026-03-2",
    ],
]) {
    test(`a file that stops in ${where} is refused by its line`, async () => {
        await assert.rejects(read(file), /stop in the middle of line 3/);
    });
}

for (const [what, file] of [
    ["no last line break", EVERY_COLUMN],
    ["a whole price at its very end", `${PRICE_LAST}Vase,2026-03-21,249.99`],
    [
        "its last line break in UTF-16",
        iconv.encode(`${PRICE_LAST}Vase,2026-03-21,2\n`, "utf16"),
    ],
]) {
    test(`a whole file with ${what} is read`, async () => {
        assert.equal((await read(file)).length, 2);
    });
}
