import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import {
    ebayListings,
    ebayMovement,
    ebayOrders,
    ebayTransactions,
} from "./reports.js";
import { sellerWith, skipReasons } from "./support.js";

const server = await startTestServer();
after(server.stop);

const LABEL = ebayMovement("Shipping label", "-8.25");

test("an order's price is its unit price times its quantity", async () => {
    const seller = await sellerWith(server, ebayOrders({ Quantity: "3" }));
    assert.deepEqual(
        await seller.itemRows("sold_price", "sold_date", "platform", "notes"),
        [["120.00", "2026-03-04", "eBay", "Quantity: 3"]],
    );
});

test("an order's summary row is no sale, and its shipping is split by price", async () => {
    const line = { "Shipping And Handling": "", "Paid On Date": "" };
    const seller = await sellerWith(
        server,
        ebayOrders(
            { "Item Title": "" },
            { ...line, "Item Title": "Chisel", "Sold For": "$10.00" },
            { ...line, "Item Title": "Mallet", "Sold For": "$30.00" },
        ),
    );
    assert.deepEqual(await seller.itemRows("title", "shipping_charged"), [
        ["Chisel", "2.50"],
        ["Mallet", "7.50"],
    ]);
});

test("an unpaid order is skipped until a report shows it paid", async () => {
    const seller = await sellerWith(server);
    assert.equal(
        skipReasons(await seller.import(ebayOrders({ "Paid On Date": "" })))[0],
        "Unpaid",
    );
    assert.equal((await seller.import(ebayOrders({}))).counts.add, 1);
});

test("a report without fees has them estimated from the platform, and says so", async () => {
    const seller = await sellerWith(server);
    await seller.post("/platforms", { name: "EBAY", feePct: 10, feeFixed: 30 });
    assert.equal((await seller.import(ebayOrders({}))).estimatedFees, 1);
    assert.deepEqual(await seller.itemRows("platform", "fees"), [
        ["EBAY", "5.30"],
    ]);
});

test("labels and ad fees on their own rows go to their order", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions(LABEL, LABEL, ebayMovement("Other fee", "-2"), {}),
    );
    assert.deepEqual(
        await seller.itemRows("fees", "shipping", "shipping_charged"),
        [["8.50", "16.50", "10.00"]],
    );
});

test("a payout is no sale", async () => {
    const seller = await sellerWith(server);
    const summary = await seller.import(
        ebayTransactions(
            ebayMovement("Payout", "-90", { "Order number": "--" }),
        ),
    );
    assert.deepEqual(skipReasons(summary), ["Not a sale: Payout."]);
});

test("an older transaction report is recognised", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions({}).replace("creation date", "date"),
    );
    assert.deepEqual(await seller.itemRows("sold_date"), [["2026-03-04"]]);
});

test("eBay's two reports of a sale make one item with its real fees, in either order", async () => {
    const reports = [ebayOrders({}), ebayTransactions({}, LABEL)];
    for (const files of [reports, reports.toReversed()]) {
        const seller = await sellerWith(server, ...files);
        assert.deepEqual(await seller.itemRows("fees", "shipping"), [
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
        const seller = await sellerWith(server, ...files);
        assert.deepEqual(await seller.itemRows("shipping"), [["8.25"]]);
    }
});

test("a sale whose title differs between the two reports is one item", async () => {
    const variation = ebayTransactions({ "Item title": "Hanes Tee[Blue,XL]" });
    const seller = await sellerWith(
        server,
        ebayOrders({ "Item Title": "Hanes Tee" }),
        variation,
        variation,
    );
    assert.deepEqual(await seller.itemRows("title", "fees"), [
        ["Hanes Tee", "6.50"],
    ]);
});

test("the older sales history reads like the orders report", async () => {
    const seller = await sellerWith(
        server,
        ebayOrders({ Quantity: "2" }).replace("Sold For", "Sale Price"),
    );
    assert.deepEqual(await seller.itemRows("sold_price", "platform"), [
        ["80.00", "eBay"],
    ]);
});

test("an active listing becomes a listed item, and its SKU is no amount", async () => {
    const seller = await sellerWith(server, ebayListings({}));
    assert.deepEqual(
        await seller.itemRows(
            "status",
            "platform",
            "list_price",
            "listed_date",
            "shipping",
        ),
        [["listed", "eBay", "45.00", "2026-02-10", "0.00"]],
    );
});

test("a later listings report changes the list price", async () => {
    const seller = await sellerWith(
        server,
        ebayListings({}),
        ebayListings({ "Current price": "39.0" }),
    );
    assert.deepEqual(await seller.itemRows("list_price"), [["39.00"]]);
});

test("a listing with variations is one item, worth them all", async () => {
    const variation = { "Current price": "", "Variation details": "Size=S" };
    const seller = await sellerWith(
        server,
        ebayListings(
            { "Available quantity": "2", "Variation details": "Size=S;M" },
            variation,
            { ...variation, "Start price": "50" },
        ),
    );
    assert.deepEqual(await seller.itemRows("list_price", "notes"), [
        ["95.00", "Quantity: 2"],
    ]);
});

test("a listing that sells stays one item", async () => {
    const seller = await sellerWith(
        server,
        ebayListings({}),
        ebayTransactions({}),
        ebayListings({}),
    );
    assert.deepEqual(
        await seller.itemRows("status", "list_price", "sold_price"),
        [["sold", "45.00", "40.00"]],
    );
});

test("the units that a listing has left after a sale stay in stock", async () => {
    const twoLeft = ebayListings({
        "Available quantity": "2",
        "Sold quantity": "1",
    });
    const seller = await sellerWith(
        server,
        ebayListings({ "Available quantity": "3" }),
        ebayTransactions({}),
        twoLeft,
        twoLeft,
    );
    assert.deepEqual(await seller.itemRows("status", "list_price"), [
        ["sold", "135.00"],
        ["listed", "90.00"],
    ]);
});
