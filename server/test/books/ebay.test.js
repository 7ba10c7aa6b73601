import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { ebayMovement, ebayOrders, ebayTransactions } from "./reports.js";
import { bookkeeper, skipReasons } from "./support.js";

const server = await startTestServer();
after(server.stop);

const LABEL = ebayMovement("Shipping label", "-8.25");
const FULL_REFUND = ebayMovement("Refund", "-50");

async function sellerWith(...files) {
    const seller = await bookkeeper(server);
    for (const file of files) await seller.import(file);
    return seller;
}

test("an order's price is its unit price times its quantity", async () => {
    const seller = await sellerWith(ebayOrders({ Quantity: "3" }));
    assert.deepEqual(
        await seller.books("sold_price", "sold_date", "platform", "notes"),
        [["120.00", "2026-03-04", "eBay", "Quantity: 3"]],
    );
});

test("an order's summary row is no sale, and its shipping is split by price", async () => {
    const line = { "Shipping And Handling": "", "Paid On Date": "" };
    const seller = await sellerWith(
        ebayOrders(
            { "Item Title": "" },
            { ...line, "Item Title": "Chisel", "Sold For": "$10.00" },
            { ...line, "Item Title": "Mallet", "Sold For": "$30.00" },
        ),
    );
    assert.deepEqual(await seller.books("title", "shipping_charged"), [
        ["Chisel", "2.50"],
        ["Mallet", "7.50"],
    ]);
});

test("an unpaid order is skipped until a report shows it paid", async () => {
    const seller = await sellerWith();
    assert.equal(
        skipReasons(await seller.import(ebayOrders({ "Paid On Date": "" })))[0],
        "Unpaid",
    );
    assert.equal((await seller.import(ebayOrders({}))).counts.add, 1);
});

test("a report without fees has them estimated from the platform, and says so", async () => {
    const seller = await sellerWith();
    await seller.post("/platforms", { name: "EBAY", feePct: 10, feeFixed: 30 });
    assert.equal((await seller.import(ebayOrders({}))).estimatedFees, 1);
    assert.deepEqual(await seller.books("platform", "fees"), [
        ["EBAY", "5.30"],
    ]);
});

test("labels and ad fees on their own rows go to their order", async () => {
    const seller = await sellerWith(
        ebayTransactions(LABEL, LABEL, ebayMovement("Other fee", "-2"), {}),
    );
    assert.deepEqual(
        await seller.books("fees", "shipping", "shipping_charged"),
        [["8.50", "16.50", "10.00"]],
    );
});

test("a payout is no sale", async () => {
    const seller = await sellerWith();
    const summary = await seller.import(
        ebayTransactions(
            ebayMovement("Payout", "-90", { "Order number": "--" }),
        ),
    );
    assert.deepEqual(skipReasons(summary), ["Not a sale: Payout."]);
});

test("an older transaction report is recognised", async () => {
    const seller = await sellerWith(
        ebayTransactions({}).replace("creation date", "date"),
    );
    assert.deepEqual(await seller.books("sold_date"), [["2026-03-04"]]);
});

test("eBay's two reports of a sale make one item with its real fees, in either order", async () => {
    const reports = [ebayOrders({}), ebayTransactions({}, LABEL)];
    for (const files of [reports, reports.toReversed()]) {
        const seller = await sellerWith(...files);
        assert.deepEqual(await seller.books("fees", "shipping"), [
            ["6.50", "8.25"],
        ]);
    }
});

test("a label in another month's report counts once, whichever report comes first", async () => {
    const [sale, label] = [ebayTransactions({}), ebayTransactions(LABEL)];
    for (const files of [
        [sale, label, label, sale],
        [label, sale, ebayTransactions({}, LABEL)],
    ]) {
        const seller = await sellerWith(...files);
        assert.deepEqual(await seller.books("shipping"), [["8.25"]]);
    }
});

test("a sale refunded in the same report is skipped", async () => {
    const seller = await sellerWith();
    assert.deepEqual(
        skipReasons(await seller.import(ebayTransactions(FULL_REFUND, {}))),
        ["Refunded"],
    );
    assert.deepEqual(await seller.books("title"), []);
});

test("a refund undoes a sale imported earlier", async () => {
    const seller = await sellerWith(
        ebayOrders({}),
        ebayTransactions(FULL_REFUND),
    );
    assert.deepEqual(await seller.books("status", "sold_price", "fees"), [
        ["sourced", "", "0.00"],
    ]);
});

test("an older report doesn't bring a refunded sale back", async () => {
    const seller = await sellerWith(
        ebayTransactions({}),
        ebayTransactions(FULL_REFUND),
        ebayTransactions({}),
    );
    assert.deepEqual(await seller.books("status"), [["sourced"]]);
});

test("a refund imported before its sale keeps the sale out", async () => {
    const seller = await sellerWith(
        ebayTransactions(FULL_REFUND),
        ebayOrders({}),
    );
    assert.deepEqual(await seller.books("title"), []);
});

test("a partial refund lowers the price and the fees", async () => {
    const refund = ebayMovement("Refund", "-5", {
        "Final Value Fee - variable": "0.6",
    });
    const seller = await sellerWith(
        ebayTransactions({}),
        ebayTransactions(refund),
    );
    assert.deepEqual(await seller.books("sold_price", "fees"), [
        ["35.00", "5.90"],
    ]);
});

test("a refund of one item leaves the rest of its order sold", async () => {
    const refund = ebayMovement("Refund", "-50", { "Item title": "Mallet" });
    const seller = await sellerWith(
        ebayTransactions(
            { "Item title": "Chisel" },
            { "Item title": "Mallet" },
            refund,
        ),
    );
    assert.deepEqual(await seller.books("title", "sold_price"), [
        ["Chisel", "40.00"],
    ]);
});

test("an item that is refunded and sold again stays one item", async () => {
    const resale = {
        "Order number": "22-222",
        "Item subtotal": "36",
        "Transaction creation date": "Apr 2, 2026",
    };
    const april = ebayTransactions(resale, FULL_REFUND);
    const seller = await sellerWith(ebayTransactions({}), april, april);
    assert.deepEqual(await seller.books("sold_price", "sold_date"), [
        ["36.00", "2026-04-02"],
    ]);
});

test("a sale whose title differs between the two reports is one item", async () => {
    const variation = ebayTransactions({ "Item title": "Hanes Tee[Blue,XL]" });
    const seller = await sellerWith(
        ebayOrders({ "Item Title": "Hanes Tee" }),
        variation,
        variation,
    );
    assert.deepEqual(await seller.books("title", "fees"), [
        ["Hanes Tee", "6.50"],
    ]);
});

test("the older sales history reads like the orders report", async () => {
    const seller = await sellerWith(
        ebayOrders({ Quantity: "2" }).replace("Sold For", "Sale Price"),
    );
    assert.deepEqual(await seller.books("sold_price", "platform"), [
        ["80.00", "eBay"],
    ]);
});

test("a partial refund above the price leaves the rest of the shipping as income", async () => {
    const seller = await sellerWith(
        ebayTransactions(
            { "Item subtotal": "8", "Shipping and handling": "25" },
            ebayMovement("Refund", "-10"),
        ),
    );
    assert.deepEqual(await seller.books("sold_price", "shipping_charged"), [
        ["0.00", "23.00"],
    ]);
});

test("a lost payment dispute undoes its sale", async () => {
    const seller = await sellerWith(
        ebayTransactions({}),
        ebayTransactions(ebayMovement("Payment dispute", "-50")),
    );
    assert.deepEqual(await seller.books("status"), [["sourced"]]);
});
