import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays } from "@tagworth/rules/dates";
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
        await seller.itemRows(
            "title",
            "cost",
            "sold_price",
            "fees",
            "platform",
        ),
        [["madewell transport tote", "5.00", "50.00", "10.00", "Poshmark"]],
    );
});

test("a proposal that the seller turns down stays turned down", async () => {
    const seller = await sellerHolding();
    const [{ line }] = (await seller.preview(poshmark({}))).rows;
    await seller.import(poshmark({}), { newLines: [line] });
    await seller.import(poshmark({}));
    assert.deepEqual(await seller.itemRows("status"), [["sourced"], ["sold"]]);
});

test("one item in stock takes only one of two sales", async () => {
    const seller = await sellerHolding();
    await seller.import(poshmark({}, { "Order Id": "b02" }));
    assert.deepEqual(await seller.itemRows("status", "cost"), [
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
    assert.deepEqual(await seller.itemRows("cost", "sold_price"), [
        ["8.50", "50.00"],
    ]);
});

test("a list of purchases gives an imported sale its cost", async () => {
    const seller = await bookkeeper(server);
    await seller.import(poshmark({}));
    await seller.import(sheet("Item,Bought,Cost", `${TOTE},2026-01-20,6`));
    assert.deepEqual(await seller.itemRows("status", "cost"), [
        ["sold", "6.00"],
    ]);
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
    assert.deepEqual(await seller.itemRows("sold_price", "shipping_charged"), [
        ["50.00", "0.00"],
    ]);
});

test("a sale of something bought on another day for another price is another item", async () => {
    const seller = await sellerHolding();
    const file = sheet(
        "Item,Bought,Cost,Sold for,Date sold",
        `${TOTE},2026-02-10,12,50,2026-03-04`,
    );
    assert.equal((await seller.preview(file)).counts.add, 1);
});

test("every sale finds its item, though hundreds share its title", async () => {
    const days = Array.from({ length: 300 }, (_, n) =>
        addDays("2025-01-01", n),
    );
    const seller = await bookkeeper(server);
    await seller.import(
        sheet(
            "Item,Sold for,Date sold",
            ...days.map((day, n) => `${TOTE},${n + 1},${day}`),
        ),
    );

    const later = days.map((day, n) => ({
        "Price Sold": n + 1,
        "Sold Date": addDays(day, 400),
    }));
    await seller.import(
        sheet(
            "Item,Bought,Cost",
            ...days.map(day => `${TOTE},${addDays(day, 310)},2`),
        ),
    );
    assert.equal(
        (await seller.preview(vendoo(...later.toReversed()))).counts.add,
        0,
    );
});

test("the seller can link a sale to an item with another title", async () => {
    const seller = await bookkeeper(server);
    const { id } = await seller.addItem({ title: "Brown bag" });
    const [{ line }] = (await seller.preview(poshmark({}))).rows;
    await seller.import(poshmark({}), { links: [{ line, itemId: id }] });
    await seller.import(poshmark({}));
    assert.deepEqual(await seller.itemRows("title", "cost", "sold_price"), [
        ["Brown bag", "5.00", "50.00"],
    ]);
});

test("a sale can't be linked to another account's item", async () => {
    const { id } = await (
        await bookkeeper(server)
    ).addItem({ title: "Brown bag" });
    const seller = await bookkeeper(server);
    assert.equal(
        (await seller.import(vendoo({}), { links: [{ line: 2, itemId: id }] }))
            .field,
        "links",
    );
});

async function feesAfterReport(fees) {
    const seller = await bookkeeper(server);
    const { body: platform } = await seller.post("/platforms", {
        name: "Poshmark",
        feePct: 15,
    });
    await seller.addItem({
        title: TOTE,
        status: "sold",
        platformId: platform.id,
        soldPrice: 50_00,
        soldDate: "2026-03-04",
        fees,
    });
    await seller.import(poshmark({}));
    return seller.itemRows("fees");
}

test("a report's fees replace those that Mark sold filled in", async () => {
    assert.deepEqual(await feesAfterReport(7_50), [["10.00"]]);
});

test("a report's fees don't replace those that the seller typed", async () => {
    assert.deepEqual(await feesAfterReport(8_00), [["8.00"]]);
});
