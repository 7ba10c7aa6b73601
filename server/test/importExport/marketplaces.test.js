import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import {
    depop,
    ebayOrders,
    ebayTransactions,
    etsy,
    mercari,
    poshmark,
    vendoo,
} from "./reports.js";
import { bookkeeper, skipReasons } from "./support.js";

const server = await startTestServer();
after(server.stop);

const MONEY = ["sold_price", "fees", "shipping", "shipping_charged"];

async function itemRowsFrom(file, ...columns) {
    const seller = await bookkeeper(server);
    await seller.import(file);
    return seller.itemRows(...columns);
}

const previewOf = async file => (await bookkeeper(server)).preview(file);

test("Poshmark's fee is the price less the shipping discount and the earnings", async () => {
    const file = poshmark({
        "Seller Shipping Discount": "$2.00",
        "Upgraded Shipping Label Fee": "$5.00",
        "Net Earnings": "$38.00",
    });
    assert.deepEqual(await itemRowsFrom(file, ...MONEY), [
        ["50.00", "10.00", "7.00", "0.00"],
    ]);
});

test("Poshmark's newer name for earnings is recognised", async () => {
    const file = poshmark({}).replace("Net Earnings", "Your Earnings");
    assert.deepEqual(await itemRowsFrom(file, "fees", "sold_date"), [
        ["10.00", "2026-03-04"],
    ]);
});

test("what a Mercari buyer pays on top is neither income nor a fee", async () => {
    assert.deepEqual(await itemRowsFrom(mercari({}), ...MONEY), [
        ["30.00", "3.00", "0.00", "0.00"],
    ]);
});

test("a cancelled Mercari order is skipped", async () => {
    assert.deepEqual(
        skipReasons(await previewOf(mercari({ "Order Status": "Canceled" }))),
        ["Cancelled"],
    );
});

test("a Depop title is the first line of the description", async () => {
    assert.deepEqual(await itemRowsFrom(depop({}), "title"), [
        ["Carhartt chore coat"],
    ]);
});

test("a Depop bundle shares its first row's money, but each item keeps its own boost", async () => {
    const file = depop(
        { "USPS Cost": "$4.00", "Boosting fee": "$1.00" },
        {
            Description: "Beanie",
            "Item price": "$20.00",
            "USPS Cost": '="-"',
            "Depop Payments fee": '="-"',
            "Boosting fee": "$3.00",
        },
    );
    assert.deepEqual(await itemRowsFrom(file, "fees", "shipping"), [
        ["2.80", "3.00"],
        ["3.60", "1.00"],
    ]);
});

test("a British Depop report has the day first", async () => {
    const seller = await bookkeeper(server, { currency: "GBP" });
    await seller.import(depop({}).replaceAll("$", "£"));
    assert.deepEqual(await seller.itemRows("sold_date", "currency"), [
        ["2026-04-03", "GBP"],
    ]);
});

test("an Etsy order's discount and shipping are split by price", async () => {
    const file = etsy(
        { "Discount Amount": "4", "Order Shipping": "8" },
        { "Item Name": "Servers", "Item Total": "10" },
    );
    assert.deepEqual(
        await itemRowsFrom(file, "sold_price", "shipping_charged"),
        [
            ["27.00", "6.00"],
            ["9.00", "2.00"],
        ],
    );
});

test("shares of an order add up to the cent", async () => {
    const shares = await itemRowsFrom(
        etsy({ "Order Shipping": "10" }, {}, {}),
        "shipping_charged",
    );
    assert.deepEqual(shares.flat().sort(), ["3.33", "3.33", "3.34"]);
});

test("one unreadable row keeps its whole order out", async () => {
    const [first, second] = skipReasons(
        await previewOf(etsy({ "Discount Amount": "#REF!" }, {})),
    );
    assert.match(first, /^Discount Amount: "#REF!"/);
    assert.equal(second, "Line 2 of the same order can't be read.");
});

test("Vendoo's sold, active and draft rows become sold, listed and sourced items", async () => {
    const unsold = { "Sold Date": "", "Sold Platform": "", "Price Sold": "" };
    const file = vendoo(
        {},
        { ...unsold, Status: "Active" },
        { ...unsold, Status: "Draft" },
    );
    assert.deepEqual(
        await itemRowsFrom(file, "status", "cost", "sold_price", "platform"),
        [
            ["sold", "8.50", "50.00", "Poshmark"],
            ["listed", "8.50", "", "eBay"],
            ["sourced", "8.50", "", ""],
        ],
    );
});

test("a report that lacks a needed column is refused with its name", async () => {
    const { message } = await previewOf(
        mercari({}).replace("Item Price", "Something"),
    );
    assert.match(message, /Mercari sales report has no "item price" column/);
});

test("the last row of a download that broke off is skipped", async () => {
    const cut = mercari({}).split("0.00,6.99")[0];
    assert.match(skipReasons(await previewOf(cut))[0], /cut short/);
});

test("buyers' names and addresses are never stored", async () => {
    const seller = await bookkeeper(server);
    for (const report of [depop, ebayOrders, ebayTransactions, etsy, poshmark])
        await seller.import(report({}));

    const stored = await server.db.rows(
        `select items::text from items where user_id = $1
         union all select imported_entries::text from imported_entries where user_id = $1`,
        [seller.id],
    );
    assert.equal(stored.length, 8);
    assert.doesNotMatch(JSON.stringify(stored), /made.up/i);
});

test("a return that was only requested leaves the sale standing", async () => {
    const summary = await previewOf(
        mercari({ "Order Status": "Return requested" }),
    );
    assert.equal(summary.counts.add, 1);
});

test("Mercari's unmarked dollars are refused by an account in pounds", async () => {
    const seller = await bookkeeper(server, { currency: "GBP" });
    assert.equal((await seller.import(mercari({}))).code, "other_currency");
});

test("a Depop report from before Depop Payments is recognised", async () => {
    const summary = await previewOf(
        depop({}).replace("Depop Payments fee", "Depop fee"),
    );
    assert.equal(summary.layout, "Depop sales report");
});
