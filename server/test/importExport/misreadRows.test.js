// Rows that an earlier import took for something else.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import {
    ebayListings,
    ebayTransactions,
    sheet,
    shopGoodwill,
} from "./reports.js";
import { sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const PLANE = "Stanley No. 4 Hand Plane";
const planeMarked = status =>
    sheet(
        "Item,Cost,Sold for,Date sold,Status",
        `${PLANE},7,40,2026-03-04,${status}`,
    );

test("a sale whose row now says In stock is undone", async () => {
    const seller = await sellerWith(
        server,
        planeMarked("Sold"),
        planeMarked("In stock"),
    );
    assert.deepEqual(await seller.itemRows("status", "sold_price"), [
        ["listed", ""],
    ]);
});

test("that row can be marked Sold again", async () => {
    const seller = await sellerWith(
        server,
        ...["Sold", "In stock", "Sold"].map(planeMarked),
    );
    assert.deepEqual(await seller.itemRows("status"), [["sold"]]);
});

test("a sheet can't undo a sale that a marketplace has reported", async () => {
    const seller = await sellerWith(
        server,
        planeMarked("Sold"),
        ebayTransactions({}),
        planeMarked("In stock"),
    );
    assert.deepEqual((await seller.itemRows("sold_price"))[0], ["40.00"]);
});

test("a purchase that was imported as a sale becomes stock", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Sold for,Date sold", "Box of chisels,20,2026-03-04"),
        shopGoodwill({}),
    );
    assert.deepEqual(await seller.itemRows("status", "cost"), [
        ["sourced", "33.50"],
    ]);
});

test("that purchase brings no news a second time", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Sold for,Date sold", "Box of chisels,20,2026-03-04"),
        shopGoodwill({}),
    );
    assert.equal((await seller.preview(shopGoodwill({}))).hasNews, false);
});

test("a list of stock doesn't undo a sale that was made on the day of purchase", async () => {
    const seller = await sellerWith(
        server,
        planeMarked("Sold"),
        sheet("Item,Cost,Date bought,List price", `${PLANE},7,2026-03-04,40`),
    );
    assert.deepEqual(await seller.itemRows("status"), [["sold"]]);
});

test("a marketplace replaces the platform and postage that a sheet gave unlisted stock", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Cost,Site,Postage", `${PLANE},7,US,731`),
        ebayListings({}),
        ebayTransactions({}),
    );
    assert.deepEqual(await seller.itemRows("platform", "shipping"), [
        ["eBay", "0.00"],
    ]);
});

test("estimated fees are taken back once the sheet's profit shows none", async () => {
    const [headings, cells] = [
        "Item,Cost,Sold for,Date sold,Platform",
        "Lamp,4,30,2026-03-04,eBay",
    ];
    const seller = await sellerWith(
        server,
        sheet(headings, cells),
        sheet(`${headings},Profit`, `${cells},26`),
    );
    assert.deepEqual(await seller.itemRows("profit"), [["26.00"]]);
});
