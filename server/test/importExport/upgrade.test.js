// An account as version 1.1 left it, after importing an eBay report in which one sale stood, one
// was refunded in full and so made no item, and one had its price lowered by a partial refund.
import assert from "node:assert/strict";
import { test } from "node:test";
import { earlyDatabase } from "./earlyAccounts.js";
import { ebayMovement, ebayTransactions } from "./reports.js";
import { fromSheet } from "./sources.js";

const SALE = {
    status: "sold",
    soldPrice: 40_00,
    soldDate: "2026-03-04",
    fees: 6_50,
    shipping: 0,
    shippingCharged: 10_00,
    platform: "eBay",
};

const early = await earlyDatabase();

async function addOrder(user, order, refund) {
    const fields = { ...SALE, title: order };
    const soldPrice = SALE.soldPrice - refund;
    const itemId =
        soldPrice > 0
            ? await early.addItem(user, { ...fields, soldPrice })
            : null;
    await early.addEntry(user, [order, null], itemId, {
        origin: "eBay",
        order,
        fields,
    });
    if (refund)
        await addAdjustment(user, order, -refund, {
            refund,
            fees: 0,
            title: null,
        });
}

function addAdjustment(user, order, gross, adjustment) {
    return early.addEntry(user, [[SALE.soldDate, gross, null]], null, {
        origin: "eBay",
        order,
        adjustment,
    });
}

const user = await early.addUser();
await addOrder(user, "plane", 0);
await addOrder(user, "chisel", 50_00);
await addOrder(user, "mallet", 5_00);

const userWithCredit = await early.addUser();
await addOrder(userWithCredit, "plane", 0);
await addAdjustment(userWithCredit, "plane", -6_00, { shipping: 6_00 });
await addAdjustment(userWithCredit, "plane", 9_00, { shipping: -9_00 });

const userWithLowerPrice = await early.addUser();
await addOrder(userWithLowerPrice, "mallet", 5_00);

const userWithErasedSale = await early.addUser();
await addOrder(userWithErasedSale, "chisel", 50_00);

const signIn = await early.upgrade();
const seller = await signIn(user);

const saleOf = order => ({ "Order number": order, "Item title": order });
const { counts } = await seller.import(
    ebayTransactions(
        ...["plane", "chisel", "mallet"].map(saleOf),
        ebayMovement("Refund", "-50", { "Order number": "chisel" }),
        ebayMovement("Refund", "-5", { "Order number": "mallet" }),
    ),
);

test("a report that 1.1 imported adds and changes no item", () => {
    assert.deepEqual([counts.add, counts.update], [0, 0]);
});

test("a refund that 1.1 took off a price is not taken off again", async () => {
    assert.deepEqual(await seller.itemRows("sold_price", "refunded"), [
        ["40.00", ""],
        ["35.00", ""],
    ]);
});

test("the fees lost on a sale that 1.1 left out become an expense", async () => {
    assert.deepEqual(await seller.expenses("amount"), [[6_50]]);
});

test("a label that 1.1 lost to a larger credit is put back", async () => {
    const credited = await signIn(userWithCredit);
    const label = gross =>
        ebayMovement("Shipping label", gross, { "Order number": "plane" });
    await credited.import(
        ebayTransactions(saleOf("plane"), label("-6"), label("9")),
    );
    assert.deepEqual(await credited.itemRows("shipping"), [["6.00"]]);
});

test("a sheet's refund that 1.1 took off the price is no return", async () => {
    const lowered = await signIn(userWithLowerPrice);
    await fromSheet("2026-03-21,Refund: mallet,-5,")(lowered);
    assert.deepEqual(
        [await lowered.returns("id"), await lowered.expenses("id")],
        [[], []],
    );
});

test("a sheet's refund of a sale that 1.1 left out is no expense", async () => {
    const erased = await signIn(userWithErasedSale);
    await fromSheet("2026-03-21,Refund: chisel,-50,")(erased);
    assert.deepEqual(await erased.expenses("amount"), []);
});
