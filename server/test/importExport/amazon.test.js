import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { amazon, amazonMovement, amazonOrders, amazonView } from "./reports.js";
import { bookkeeper, sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const MONEY = ["sold_price", "shipping_charged", "fees", "shipping"];

test("an Amazon order is a sale, with its label and without its tax", async () => {
    const seller = await sellerWith(
        server,
        amazon({}, amazonMovement("Shipping Services", "-6.40")),
    );
    assert.deepEqual(await seller.itemRows("platform", ...MONEY), [
        ["Amazon", "30.00", "4.00", "5.10", "6.40"],
    ]);
});

test("a rebate comes off the shipping before the price", async () => {
    const seller = await sellerWith(
        server,
        amazon({ "promotional rebates": "-5", total: "23.90" }),
    );
    assert.deepEqual(await seller.itemRows("sold_price", "shipping_charged"), [
        ["29.00", "0.00"],
    ]);
});

test("an Amazon refund gives back only the fees that Amazon did", async () => {
    const refund = amazonMovement("Refund", "-29.92", {
        "product sales": "-30",
        "shipping credits": "-4",
        "selling fees": "4.08",
        other: "0",
    });
    const seller = await sellerWith(server, amazon({}, refund));
    assert.deepEqual(await seller.returns("refund", "feesRefunded"), [
        [34_00, 4_08],
    ]);
});

test("Amazon's charges are expenses, and a transfer to the bank is not", async () => {
    const noOrder = { "order id": "" };
    const seller = await sellerWith(
        server,
        amazon(
            amazonMovement("FBA Inventory Fee", "-3.10", {
                ...noOrder,
                description: "FBA storage fee",
            }),
            amazonMovement("Transfer", "-200", noOrder),
        ),
    );
    assert.deepEqual(await seller.expenses("category", "amount"), [
        ["storage", 3_10],
    ]);
});

test("tax that Amazon passes on to the seller is shown as left out", async () => {
    const seller = await bookkeeper(server);
    const { money, check } = await seller.preview(
        amazon({ "marketplace withheld tax": "0", total: "31.00" }),
    );
    assert.deepEqual(
        [money.leftOut, check.agrees],
        [[{ label: "Sales tax", amount: 2_10 }], true],
    );
});

test("a report from another country's Amazon is refused for its currency", async () => {
    const seller = await bookkeeper(server);
    assert.equal(
        (await seller.import(amazon({ marketplace: "amazon.co.uk" }))).code,
        "other_currency",
    );
});

test("Amazon's two layouts give the same sale", async () => {
    const seller = await sellerWith(server, amazon({}));
    assert.equal((await seller.preview(amazonView({}))).counts.unchanged, 1);
});

test("the orders report's purchase date is the day of the sale", async () => {
    const seller = await sellerWith(server, amazonOrders({}));
    assert.deepEqual(
        await seller.itemRows("sold_date", "sold_price", "shipping_charged"),
        [["2026-03-04", "30.00", "4.00"]],
    );
});

test("pending and cancelled Amazon orders are no sales", async () => {
    const seller = await sellerWith(
        server,
        amazonOrders(
            { "order-status": "Pending" },
            { "amazon-order-id": "113-2", "order-status": "Cancelled" },
        ),
    );
    assert.deepEqual(await seller.itemRows("id"), []);
});

test("the transaction report gives the orders report's sales their fees", async () => {
    const seller = await sellerWith(server, amazonOrders({}), amazon({}));
    assert.deepEqual(await seller.itemRows("fees"), [["5.10"]]);
});

test("a payout that the bank sent back is no income", async () => {
    const seller = await sellerWith(
        server,
        amazon(
            amazonMovement("Adjustment", "800", {
                "order id": "",
                description: "Failed disbursement",
            }),
        ),
    );
    assert.deepEqual(await seller.expenses("amount"), []);
});
