import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { bookkeeper, sellerWith, skipReasons } from "./support.js";

const server = await startTestServer();
after(server.stop);

const [MARCH, APRIL, MAY] = ["2026-03-14", "2026-04-14", "2026-05-14"];
const socks = (sold, date, bought = 10) =>
    sheet(
        "Item,Date sold,Qty Bought,Qty Sold,Unit Cost,Price Each",
        `Socks,${date},${bought},${sold},2,8`,
    );
const socksWith = (headings, cells) =>
    sheet(
        `Item,Date sold,Qty Sold,Price Each,${headings}`,
        `Socks,${MARCH},3,8,${cells}`,
    );

async function sellerCounting(soldCounts, ...files) {
    const seller = await bookkeeper(server);
    for (const file of files) await seller.import(file, { soldCounts });
    return seller;
}

/** The stock, and then the sales by date. */
const booksOf = async seller =>
    (await seller.itemRows("sold_date", "sold_price", "cost")).sort();
const stockAt = cost => ["", "", cost];
const THREE_IN_MARCH = [MARCH, "24.00", "6.00"];

test("a partly sold row is a sale and stock of the rest", async () => {
    const seller = await sellerWith(server, socks(3, MARCH));
    assert.deepEqual(await booksOf(seller), [stockAt("14.00"), THREE_IN_MARCH]);
});

test("a row with none sold is stock", async () => {
    const seller = await sellerWith(server, socks(0, MARCH));
    assert.deepEqual(await booksOf(seller), [stockAt("20.00")]);
});

test("a row with no count and no date is stock", async () => {
    const seller = await sellerWith(server, socks("", ""));
    assert.deepEqual(await booksOf(seller), [stockAt("20.00")]);
});

test("a row's first sale comes out of its stock", async () => {
    const seller = await sellerWith(server, socks(0, ""), socks(3, MARCH));
    assert.deepEqual(await booksOf(seller), [stockAt("14.00"), THREE_IN_MARCH]);
});

test("a lot's cost is shared between the units sold and those left", async () => {
    const seller = await sellerWith(
        server,
        socksWith("Qty Left,Lot Cost", "7,20"),
    );
    assert.deepEqual(await booksOf(seller), [stockAt("14.00"), THREE_IN_MARCH]);
});

test("a total cost, which may be only that of the units sold, is asked about", async () => {
    const seller = await bookkeeper(server);
    const { code } = await seller.import(
        socksWith("Qty Left,Total Cost", "7,20"),
    );
    assert.equal(code, "choose_cost_for");
});

test("a profit shows that a total cost is for all the units", async () => {
    const seller = await sellerWith(
        server,
        socksWith("Qty Left,Total Cost,Profit", "7,20,18"),
    );
    assert.deepEqual(await booksOf(seller), [stockAt("14.00"), THREE_IN_MARCH]);
});

test("a bare Qty may be those bought or those left", async () => {
    const seller = await bookkeeper(server);
    const { question } = await seller.preview(socksWith("Qty", "10"));
    assert.deepEqual(
        question.options.map(({ label }) => label),
        ["Quantity", "Quantity in stock"],
    );
});

for (const [status, removal] of [
    ["In stock", ""],
    ["Donated", "donated"],
]) {
    test(`${status} on a partly sold row is about the units left`, async () => {
        const seller = await sellerWith(
            server,
            socksWith("Qty Left,Status", `7,${status}`),
        );
        assert.deepEqual(
            await seller.itemRows("sold_price", "removal_reason"),
            [
                ["24.00", ""],
                ["", removal],
            ],
        );
    });
}

test("a higher count on a later date is asked about", async () => {
    const seller = await sellerWith(server, socks(3, MARCH));
    const { code } = await seller.import(socks(5, APRIL));
    assert.equal(code, "choose_sold_counts");
});

test("each rise of a running count is a sale on its own day", async () => {
    const seller = await sellerCounting(
        "running",
        socks(3, MARCH),
        socks(6, APRIL),
        socks(7, MAY),
    );
    assert.deepEqual(await booksOf(seller), [
        stockAt("6.00"),
        THREE_IN_MARCH,
        [APRIL, "24.00", "6.00"],
        [MAY, "8.00", "2.00"],
    ]);
});

test("a count of only the new sales is added whole", async () => {
    const seller = await sellerCounting(
        "new",
        socks(3, MARCH),
        socks(5, APRIL, 7),
    );
    assert.deepEqual(await booksOf(seller), [
        stockAt("4.00"),
        THREE_IN_MARCH,
        [APRIL, "40.00", "10.00"],
    ]);
});

for (const date of [MARCH, APRIL]) {
    test(`selling out on ${date} leaves no stock`, async () => {
        const seller = await sellerCounting(
            "running",
            socks(3, MARCH),
            socks(10, date),
        );
        assert.deepEqual(await booksOf(seller), [
            THREE_IN_MARCH,
            [date, "56.00", "14.00"],
        ]);
    });
}

test("units bought after selling out are new stock", async () => {
    const seller = await sellerCounting(
        "running",
        socks(3, MARCH),
        socks(10, APRIL),
        socks(10, APRIL, 12),
    );
    assert.deepEqual(await booksOf(seller), [
        stockAt("4.00"),
        THREE_IN_MARCH,
        [APRIL, "56.00", "14.00"],
    ]);
});

test("a corrected count updates the sale and the stock", async () => {
    const seller = await sellerWith(server, socks(4, MARCH), socks(3, MARCH));
    assert.deepEqual(await booksOf(seller), [stockAt("14.00"), THREE_IN_MARCH]);
});

const afterFive = () =>
    sellerCounting("running", socks(3, MARCH), socks(5, APRIL));

test("a corrected running count changes only its last sale", async () => {
    const seller = await afterFive();
    await seller.import(socks(4, APRIL));
    assert.deepEqual(await booksOf(seller), [
        stockAt("12.00"),
        THREE_IN_MARCH,
        [APRIL, "8.00", "2.00"],
    ]);
});

test("a running row's corrected title adds nothing", async () => {
    const seller = await afterFive();
    const { counts } = await seller.preview(
        socks(5, APRIL).replace("Socks", "Sock"),
    );
    assert.equal(counts.add, 0);
});

for (const date of [APRIL, MAY]) {
    test(`a count of ${date} below its earlier sales is skipped with the reason`, async () => {
        const seller = await afterFive();
        const [reason] = skipReasons(await seller.preview(socks(2, date)));
        assert.match(reason, /counted more/);
    });
}

for (const [copy, file] of [
    ["the same", socks(5, APRIL)],
    ["an older", socks(3, MARCH)],
]) {
    test(`${copy} copy of a running sheet brings no news`, async () => {
        const seller = await afterFive();
        assert.equal((await seller.preview(file)).hasNews, false);
    });
}

test("undoing a rise puts its units back in stock", async () => {
    const seller = await afterFive();
    await seller.undoLastImport();
    assert.deepEqual(await booksOf(seller), [stockAt("14.00"), THREE_IN_MARCH]);
});

test("a lot that the seller typed in is split, and its cost counts once", async () => {
    const seller = await bookkeeper(server);
    await seller.addItem({ title: "Socks", cost: 20_00 });
    await seller.import(socks(3, MARCH));
    assert.deepEqual(await booksOf(seller), [stockAt("14.00"), THREE_IN_MARCH]);
});

test("the preview gives all of a running row's money, as the sheet does", async () => {
    const { money } = await (await afterFive()).preview(socks(6, MAY));
    assert.equal(money.sales, 48_00);
});
