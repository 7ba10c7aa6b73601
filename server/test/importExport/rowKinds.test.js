import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet, shopGoodwill } from "./reports.js";
import { bookkeeper, sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const VAGUE = sheet("Date,Item,Price,Shipping", "2026-04-01,Lamp,30,5");

test("rows that could be sales, stock or purchases are not saved until the seller says", async () => {
    const { status, code } = await (await bookkeeper(server)).import(VAGUE);
    assert.deepEqual([status, code], [400, "choose_row_kind"]);
});

for (const [rowKind, item] of Object.entries({
    sales: ["sold", "", "", "30.00"],
    stock: ["listed", "", "30.00", ""],
    purchases: ["sourced", "35.00", "", ""],
})) {
    test(`the price of ${rowKind} goes to its own field`, async () => {
        const seller = await bookkeeper(server);
        await seller.import(VAGUE, { rowKind });
        assert.deepEqual(
            await seller.itemRows("status", "cost", "list_price", "sold_price"),
            [item],
        );
    });
}

for (const [headings, cells] of [
    [
        "Order Date,Item,Item Price,Seller,Service Fee",
        "2026-04-01,Lamp,30,A shop,1",
    ],
    ["Order Date,Item,Price,Status", "2026-04-01,Lamp,30,Delivered"],
    ["Item,Purchase Price,Selling Price", "Lamp,4,30"],
    ["Item,Betrag", "Lamp,30.00"],
]) {
    test(`these headings don't settle what the rows are: ${headings}`, async () => {
        const seller = await bookkeeper(server);
        assert.equal(
            (await seller.preview(sheet(headings, cells))).question.code,
            "choose_row_kind",
        );
    });
}

for (const status of [
    "Unsold",
    "In stock",
    "Available",
    "Not sold",
    "❌ Unsold",
    "Expired",
]) {
    test(`a row marked ${status} is no sale, though it has a price and a date`, async () => {
        const seller = await sellerWith(
            server,
            sheet("Date,Item,Price,Status", `2026-04-01,Lamp,30,${status}`),
        );
        assert.deepEqual(await seller.itemRows("list_price", "sold_price"), [
            ["30.00", ""],
        ]);
    });
}

test("rows marked Donated and Lost leave the stock", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Cost,Status", "Lamp,4,Donated", "Vase,2,lost", "Jug,1,"),
    );
    assert.deepEqual(await seller.itemRows("removal_reason"), [
        ["donated"],
        ["lost"],
        [""],
    ]);
});

test("Donated in place of a sold price removes the item on the row's date", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Sold for,Date sold", "Lamp,Donated,2026-04-01"),
    );
    assert.deepEqual(
        await seller.itemRows("removal_reason", "removed_date", "sold_date"),
        [["donated", "2026-04-01", ""]],
    );
});

test("a ledger's purchase and sale of one thing make one item", async () => {
    const file = sheet(
        "Date,Type,Item,Amount",
        "2026-03-01,Buy,Lamp,-4",
        "2026-04-01,Sale,Lamp,30",
    );
    const seller = await sellerWith(server, file, file);
    assert.deepEqual(
        await seller.itemRows("cost", "purchase_date", "sold_price"),
        [["4.00", "2026-03-01", "30.00"]],
    );
});

test("a ShopGoodwill order is stock that cost all that was paid", async () => {
    const seller = await sellerWith(server, shopGoodwill({}));
    assert.deepEqual(await seller.itemRows("status", "cost", "purchase_date"), [
        ["sourced", "33.50", "2026-03-04"],
    ]);
});

test("ShopGoodwill shipping that is repeated on an order's rows is paid once", async () => {
    const order = { "Payment Amount": "$43.50" };
    const seller = await sellerWith(
        server,
        shopGoodwill(order, { ...order, Item: "Saw", "Item Price": "$10.00" }),
    );
    assert.deepEqual(await seller.itemRows("cost"), [["29.00"], ["14.50"]]);
});

test("a row without a tick under Sold? is no sale", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Date,Item,Price,Sold?",
            "2026-04-01,Lamp,30,x",
            "2026-04-01,Vase,9,",
        ),
    );
    assert.deepEqual(await seller.itemRows("status"), [["sold"], ["listed"]]);
});

test("a sheet's one date is the purchase date of a row with only a cost", async () => {
    const seller = await sellerWith(
        server,
        sheet("Date,Item,Cost,Sold for", "2026-04-01,Vase,3,"),
    );
    assert.deepEqual(await seller.itemRows("purchase_date"), [["2026-04-01"]]);
});

const besideASale = status =>
    sheet(
        "Date,Item,Price,Status",
        "2026-04-01,Lamp,30,Sold",
        `2026-04-01,Vase,9,${status}`,
    );

for (const status of ["", "At the booth"]) {
    test(`beside rows marked Sold, a priced row marked "${status}" is asked about`, async () => {
        const { code } = await (
            await bookkeeper(server)
        ).import(besideASale(status));
        assert.equal(code, "choose_unmarked_rows");
    });
}

test("unmarked rows are stock if the seller says so", async () => {
    const seller = await bookkeeper(server);
    await seller.import(besideASale("At the booth"), { unmarkedRows: "stock" });
    assert.deepEqual(await seller.itemRows("status"), [["sold"], ["listed"]]);
});
