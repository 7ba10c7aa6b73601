import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { ebayOrders, poshmark, sheet, vendoo } from "./reports.js";
import { bookkeeper } from "./support.js";

const server = await startTestServer();
after(server.stop);

const TOTE = "Madewell Transport Leather Tote";

async function sellerHolding(item) {
    const seller = await bookkeeper(server);
    await seller.addItem({ title: TOTE, ...item });
    return seller;
}

async function actionFor(item, row = {}) {
    const seller = await sellerHolding(item);
    return (await seller.preview(poshmark(row))).rows[0].action;
}

test("the preview proposes the item that a sale looks like", async () => {
    const seller = await sellerHolding({ title: "madewell transport tote" });
    const [row] = (await seller.preview(poshmark({}))).rows;
    assert.deepEqual(
        [row.action, row.looksLike],
        ["update", "madewell transport tote"],
    );
});

test("an item that a report sells keeps its own title and cost", async () => {
    const seller = await sellerHolding({ title: "madewell transport tote" });
    await seller.import(poshmark({ "Cost Price": "$9.00" }));
    assert.deepEqual(
        await seller.books("title", "cost", "sold_price", "fees", "platform"),
        [["madewell transport tote", "5.00", "50.00", "10.00", "Poshmark"]],
    );
});

test("a proposal that the seller turns down stays turned down", async () => {
    const seller = await sellerHolding();
    const [{ line }] = (await seller.preview(poshmark({}))).rows;
    await seller.import(poshmark({}), { newLines: [line] });
    await seller.import(poshmark({}));
    assert.deepEqual(await seller.books("status"), [["sourced"], ["sold"]]);
});

test("one item in stock takes only one of two sales", async () => {
    const seller = await sellerHolding();
    await seller.import(poshmark({}, { "Order Id": "b02" }));
    assert.deepEqual(await seller.books("status", "cost"), [
        ["sold", "5.00"],
        ["sold", ""],
    ]);
});

test("a sale that the seller recorded days later is not counted twice", async () => {
    assert.equal(
        await actionFor({
            status: "sold",
            soldPrice: 50_00,
            soldDate: "2026-03-08",
        }),
        "update",
    );
});

test("the same product sold in another month is another sale", async () => {
    assert.equal(
        await actionFor({
            status: "sold",
            soldPrice: 50_00,
            soldDate: "2026-02-01",
        }),
        "add",
    );
});

test("an item bought after the sale is not the one sold", async () => {
    assert.equal(await actionFor({ purchaseDate: "2026-03-05" }), "add");
});

test("another model number is another item", async () => {
    assert.equal(
        await actionFor(
            { title: "Levi's 505 Jeans" },
            { "Listing Title": "Levi's 501 Jeans" },
        ),
        "add",
    );
});

test("a vague title matches no longer one", async () => {
    assert.equal(await actionFor({ title: "Leather tote" }), "add");
});

test("an item kept in another currency is never matched", async () => {
    assert.equal(await actionFor({ currency: "EUR" }), "add");
});

test("a sale in both Vendoo's export and the marketplace's report is one item", async () => {
    const seller = await bookkeeper(server);
    await seller.import(poshmark({}));
    await seller.import(vendoo({}));
    assert.deepEqual(await seller.books("cost", "sold_price"), [
        ["8.50", "50.00"],
    ]);
});

test("a list of purchases gives an imported sale its cost", async () => {
    const seller = await bookkeeper(server);
    await seller.import(poshmark({}));
    await seller.import(sheet("Item,Bought,Cost", `${TOTE},2026-01-20,6`));
    assert.deepEqual(await seller.books("status", "cost"), [["sold", "6.00"]]);
});

test("an accessory for an item is not that item", async () => {
    assert.equal(
        await actionFor({}, { "Listing Title": `Strap for ${TOTE}` }),
        "add",
    );
});

test("a sale that the seller recorded with its shipping is not counted twice", async () => {
    const seller = await sellerHolding({
        status: "sold",
        soldPrice: 50_00,
        soldDate: "2026-03-05",
    });
    await seller.import(
        ebayOrders({
            "Item Title": TOTE,
            "Sold For": "$40.00",
            "Shipping And Handling": "$10.00",
        }),
    );
    assert.deepEqual(await seller.books("sold_price", "shipping_charged"), [
        ["50.00", "0.00"],
    ]);
});
