import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { bookkeeper } from "./support.js";

const server = await startTestServer();
after(server.stop);

const previewOf = async (...lines) =>
    (await bookkeeper(server)).preview(sheet(...lines));
const guessesFor = async (...lines) =>
    (await previewOf(...lines)).columns.map(column => column.field);

test("of two columns headed Date, the first is the purchase and the second the sale", async () => {
    assert.deepEqual(
        await guessesFor(
            "Item #,Description,Date,Cost,Date,Sale",
            "A1,Lamp,1/20/26,4,2/20/26,30",
        ),
        [null, "title", "purchaseDate", "cost", "soldDate", "soldPrice"],
    );
});

test("a column's cells say what a vague heading means", async () => {
    assert.deepEqual(
        await guessesFor("Item,Bought,Sold,Sold on", "Lamp,4,30,2/20/26"),
        ["title", "cost", "soldPrice", "soldDate"],
    );
    assert.deepEqual(
        await guessesFor(
            "Item,Bought,Sold,Sold on",
            "Lamp,1/20/26,2/20/26,eBay",
        ),
        ["title", "purchaseDate", "soldDate", "platform"],
    );
});

test("Purchase Price is the cost, unless another column is", async () => {
    assert.deepEqual(await guessesFor("Item,Purchase Price", "Lamp,4"), [
        "title",
        "cost",
    ]);
    assert.deepEqual(
        await guessesFor(
            "Item,Purchase Price,My Cost,Date Sold",
            "Lamp,30,4,2/20/26",
        ),
        ["title", "soldPrice", "cost", "soldDate"],
    );
});

test("columns about the buyer and worked-out figures are left alone", async () => {
    assert.deepEqual(
        await guessesFor(
            "Name,Item,Buyer Notes,Fee %,Profit after fees",
            "A,Lamp,B,13,20",
        ),
        [null, "title", null, null, null],
    );
});

test("a column of total fees is not added to its parts", async () => {
    assert.deepEqual(await guessesFor("Item,Ad fee,Total fees", "Lamp,1,5"), [
        "title",
        null,
        "fees",
    ]);
});

test("a sheet with no likely title column asks for one", async () => {
    assert.equal(
        (await previewOf("Ding,Einkauf", "Lampe,4")).question.code,
        "choose_columns",
    );
});

test("a row of familiar words is not mistaken for the header", async () => {
    const { columns } = await previewOf(
        "Item,Cost,A,B,C",
        "Lamp,4,Sold,Thrift store,Marketplace",
    );
    assert.equal(columns[0].heading, "Item");
});

test("headings in camel case are understood", async () => {
    assert.deepEqual(await guessesFor("itemName,soldPrice", "VHS 1989,4"), [
        "title",
        "soldPrice",
    ]);
});

test("a Name beside an address is the buyer's, not the title", async () => {
    assert.deepEqual(
        await guessesFor(
            "Name,Address,Description",
            "Made-up Buyer,9 Made-up Lane,Lamp",
        ),
        [null, null, "title"],
    );
});

test("a sheet without a header is refused rather than losing its first item", async () => {
    assert.equal((await previewOf("Lamp,4.50", "Vase,3")).code, "no_header");
});
