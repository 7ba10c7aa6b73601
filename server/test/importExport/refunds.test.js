import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import {
    depop,
    ebayMovement,
    ebayOrders,
    ebayTransactions,
    sheet,
} from "./reports.js";
import { sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const refundOf = (gross, others) =>
    ebayMovement("Refund", gross, {
        "Transaction creation date": "Mar 20, 2026",
        ...others,
    });
const FULL_REFUND = refundOf("-50", { "Final Value Fee - variable": "6.1" });
const LABEL = ebayMovement("Shipping label", "-8.25");
const RESALE = {
    "Order number": "22-222",
    "Item subtotal": "36",
    "Transaction creation date": "Apr 2, 2026",
};

test("a refund becomes a return on its own day, with the fees given back", async () => {
    const seller = await sellerWith(server, ebayTransactions({}, FULL_REFUND));
    assert.deepEqual(await seller.returns("date", "refund", "feesRefunded"), [
        ["2026-03-20", 50_00, 6_10],
    ]);
});

test("a refunded sale keeps the fees and postage that it lost", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions({}, LABEL, FULL_REFUND),
    );
    const [[sale]] = await seller.returns("sale");
    assert.deepEqual(
        [sale.soldDate, sale.fees, sale.shipping],
        ["2026-03-04", 6_50, 8_25],
    );
});

test("a full refund puts an item that was imported earlier back in stock", async () => {
    const seller = await sellerWith(
        server,
        ebayOrders({}),
        ebayTransactions(FULL_REFUND),
    );
    assert.deepEqual(await seller.itemRows("status", "sold_price"), [
        ["sourced", ""],
    ]);
});

test("an item that the seller never got back stays sold", async () => {
    const seller = await sellerWith(server);
    await seller.import(ebayTransactions({}, FULL_REFUND), { restock: false });
    assert.deepEqual(await seller.itemRows("status", "refunded"), [
        ["sold", "50.00"],
    ]);
});

test("a partial refund leaves the sale as it was", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions({}),
        ebayTransactions(refundOf("-5")),
    );
    assert.deepEqual(await seller.itemRows("sold_price", "fees", "refunded"), [
        ["40.00", "6.50", "5.00"],
    ]);
});

test("a report with a refund has no news the second time", async () => {
    const file = ebayTransactions({}, LABEL, FULL_REFUND, RESALE);
    const seller = await sellerWith(server, file);
    assert.equal((await seller.preview(file)).hasNews, false);
});

test("an older report doesn't bring a refunded sale back", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions({}),
        ebayTransactions(FULL_REFUND),
        ebayTransactions({}),
    );
    assert.deepEqual(await seller.itemRows("status"), [["sourced"]]);
});

test("a label that is reported after the refund goes to the refunded sale", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions({}, FULL_REFUND, RESALE),
        ebayTransactions(LABEL),
    );
    const [[sale]] = await seller.returns("sale");
    assert.deepEqual(
        [sale.shipping, await seller.itemRows("shipping")],
        [8_25, [["0.00"]]],
    );
});

test("a return label is the return's postage", async () => {
    const label = ebayMovement("Shipping label", "-7", {
        Description: "Return label",
    });
    const seller = await sellerWith(
        server,
        ebayTransactions(label, {}, FULL_REFUND),
    );
    assert.deepEqual(await seller.returns("returnPostage"), [[7_00]]);
});

test("a refund of one item leaves the rest of its order sold", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions(
            { "Item title": "Chisel" },
            { "Item title": "Mallet" },
            refundOf("-50", { "Item title": "Mallet" }),
        ),
    );
    assert.deepEqual(await seller.itemRows("title", "status"), [
        ["Chisel", "sold"],
        ["Mallet", "sourced"],
    ]);
});

for (const [when, files] of Object.entries({
    "in one report": [ebayTransactions(RESALE, FULL_REFUND, {})],
    "in a later report": [
        ebayTransactions({}),
        ebayTransactions(RESALE, FULL_REFUND),
    ],
    "after the refund's report": [
        ebayTransactions({}, FULL_REFUND),
        ebayTransactions(RESALE),
    ],
})) {
    test(`an item that is refunded and sold again ${when} stays one item`, async () => {
        const seller = await sellerWith(server, ...files);
        assert.deepEqual(await seller.itemRows("sold_price", "sold_date"), [
            ["36.00", "2026-04-02"],
        ]);
    });
}

test("a return that the seller entered is not entered twice", async () => {
    const seller = await sellerWith(server);
    await seller.addItem({
        title: "Stanley No. 4 Hand Plane",
        status: "sold",
        soldPrice: 40_00,
        shippingCharged: 10_00,
        soldDate: "2026-03-04",
    });
    await seller.enterReturn({
        date: "2026-03-22",
        refund: 50_00,
        restock: true,
    });

    await seller.import(ebayTransactions({}, FULL_REFUND));
    assert.deepEqual(
        [await seller.returns("date"), await seller.itemRows("status")],
        [[["2026-03-22"]], [["sourced"]]],
    );
});

test("a return that the seller undid stays undone", async () => {
    const file = ebayTransactions({}, refundOf("-5"));
    const seller = await sellerWith(server, file);
    await seller.deleteReturn();
    await seller.import(file);
    assert.deepEqual(await seller.returns("id"), []);
});

test("a lost payment dispute is a return", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions({}, ebayMovement("Payment dispute", "-50")),
    );
    assert.deepEqual(await seller.returns("refund"), [[50_00]]);
});

test("a Depop refund counts only the seller's part of what the buyer got back", async () => {
    const seller = await sellerWith(
        server,
        depop({
            "Refunded to buyer amount": "$71.20",
            "Fees refunded to seller": "$13.60",
        }),
    );
    assert.deepEqual(
        [
            await seller.returns("refund", "feesRefunded"),
            await seller.expenses("amount"),
        ],
        [[[60_00, 2_40]], []],
    );
});

test("a sheet's row marked Returned is a sale refunded in full", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Item,Status,Sold for,Date sold,Fees",
            "Lamp,Returned,30,2026-04-01,4",
        ),
    );
    assert.deepEqual(
        await seller.returns("refund", "feesRefunded", "restock"),
        [[30_00, 0, true]],
    );
});

test("a refund that fits either item of an order is counted once", async () => {
    const items = [{ "Item title": "Chisel" }, { "Item title": "Mallet" }];
    const seller = await sellerWith(
        server,
        ebayTransactions(...items, FULL_REFUND),
        ebayTransactions(...items.toReversed()),
    );
    assert.deepEqual(await seller.returns("refund"), [[50_00]]);
});
