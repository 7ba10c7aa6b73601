import assert from "node:assert/strict";
import { test } from "node:test";
import { readSales } from "../../src/marketData/files/salesFile.js";
import { CAMERA, HEADER } from "../comps/helpers.js";

const CLEAN = {
    title: CAMERA,
    sold_price: "142.50",
    currency: "USD",
    sold_date: "2026-03-31",
    platform: "eBay",
};

async function read(...lines) {
    const sales = [];
    const problems = [];
    const options = {
        today: "2026-06-01",
        onBadLine: (line, reason) => problems.push(`${line}: ${reason}`),
    };
    for await (const sale of readSales(
        [Buffer.from(lines.join("\r\n"))],
        options,
    ))
        sales.push(sale);
    return { sales, problems };
}

function readOne(cells) {
    const record = { ...CLEAN, ...cells };
    return read(Object.keys(record).join(), Object.values(record).join());
}

const soldOn = date => `${CAMERA},142.50,USD,${date},eBay`;

test("a file saved by a spreadsheet reads like a clean one", async () => {
    const saved = await read(
        "\ufeffSold in March",
        "",
        "Seller;Platform;Sold Date;Currency;Sold Price;Title",
        `someone;eBay;31.03.2026;usd;$142,50; ${CAMERA} `,
        ";;;;;",
    );

    assert.deepEqual(saved, await readOne());
    assert.equal(saved.sales[0].soldPrice, 142_50);
});

test("a later date settles whether the day or the month comes first", async () => {
    const { sales } = await read(
        HEADER,
        soldOn("03/04/2026"),
        soldOn("25/04/2026"),
    );

    assert.deepEqual(
        sales.map(sale => sale.soldDate),
        ["2026-04-03", "2026-04-25"],
    );
});

test("words in place of a barcode mean that there is none", async () => {
    assert.equal(
        (await readOne({ barcode: "Does not apply" })).sales[0].barcode,
        null,
    );
});

for (const date of ["Sold  31 Mar 2026", "1774958400", "1774958400000"]) {
    test(`a sold date can be written as ${date}`, async () => {
        assert.deepEqual(await readOne({ sold_date: date }), await readOne());
    });
}

test("a barcode can be written as a decimal", async () => {
    assert.deepEqual(
        await readOne({ barcode: "673419267656.0" }),
        await readOne({ barcode: "673419267656" }),
    );
});

for (const [what, cells, reason] of [
    ["no title", { title: "" }, /title is missing/],
    ["an endless title", { title: "x".repeat(301) }, /over 300 characters/],
    ["a price of zero", { sold_price: "0.00" }, /above zero/],
    ["a refund", { sold_price: "-5" }, /above zero/],
    [
        "a sign that contradicts its currency",
        { sold_price: "£5" },
        /in £ but the currency is USD/,
    ],
    ["an unknown currency", { currency: "JPY" }, /must be one of USD/],
    [
        "a date that could be read two ways",
        { sold_date: "03/04/2026" },
        /day or the month first/,
    ],
    ["a date to come", { sold_date: "2026-06-03" }, /in the future/],
    [
        "a link that is no web address",
        { url: "tel:5550100" },
        /starts with https/,
    ],
    [
        "a barcode rounded by a spreadsheet",
        { barcode: "4.54969E+10" },
        /format its column as text/,
    ],
]) {
    test(`a line with ${what} is named and not read`, async () => {
        const { sales, problems } = await readOne(cells);

        assert.deepEqual(sales, []);
        assert.match(problems.join(), reason);
    });
}

test("an id that a spreadsheet rounded spoils its line", async () => {
    const { problems } = await readOne({ sale_id: "1.23457E+11" });

    assert.match(problems[0], /rounded the sale_id/);
});
