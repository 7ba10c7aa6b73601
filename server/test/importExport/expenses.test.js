import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { ebayMovement, ebayTransactions, mercari, sheet } from "./reports.js";
import { sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const NO_ORDER = { "Order number": "--" };
const BULK_LABELS = ebayMovement("Shipping label", "-31", NO_ORDER);
const LABEL = ebayMovement("Shipping label", "-8.25");

test("labels bought in bulk are a postage expense", async () => {
    const seller = await sellerWith(server, ebayTransactions(BULK_LABELS));
    assert.deepEqual(await seller.expenses("date", "category", "amount"), [
        ["2026-03-04", "postage", 31_00],
    ]);
});

test("a charge without an order takes its category from its description", async () => {
    const fee = Description =>
        ebayMovement("Other fee", "-9", { ...NO_ORDER, Description });
    const seller = await sellerWith(
        server,
        ebayTransactions(fee("Store subscription"), fee("Promoted Listings")),
    );
    assert.deepEqual(await seller.expenses("category"), [
        ["fees"],
        ["advertising"],
    ]);
});

test("an expense is imported once", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions(BULK_LABELS),
        ebayTransactions({}, BULK_LABELS),
    );
    assert.equal((await seller.expenses("id")).length, 1);
});

test("an expense that the seller deleted stays deleted", async () => {
    const seller = await sellerWith(server, ebayTransactions(BULK_LABELS));
    await seller.deleteExpense();
    assert.equal(
        (await seller.import(ebayTransactions(BULK_LABELS))).expenseCount,
        0,
    );
});

test("a credit that is more than its order's postage is not dropped", async () => {
    const seller = await sellerWith(
        server,
        ebayTransactions({}, LABEL, ebayMovement("Shipping label", "11")),
    );
    assert.deepEqual(await seller.expenses("amount", "isCredit"), [
        [11_00, true],
    ]);
});

for (const row of [LABEL, ebayMovement("Refund", "-8.25")]) {
    test(`a ${row.Type.toLowerCase()} is an expense only until its sale is imported`, async () => {
        const seller = await sellerWith(server, ebayTransactions(row));
        assert.deepEqual(await seller.expenses("amount"), [[8_25]]);
        await seller.import(ebayTransactions({}));
        assert.deepEqual(await seller.expenses("amount"), []);
    });
}

test("the penalty for a cancelled Mercari order is an expense", async () => {
    const seller = await sellerWith(
        server,
        mercari({ "Order Status": "Canceled", "Net Seller Proceeds": "-1.50" }),
    );
    assert.deepEqual(await seller.expenses("category", "amount"), [
        ["fees", 1_50],
    ]);
});

test("a sheet's row marked Expense is no item", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Date,Type,Item,Amount",
            "2026-03-01,Sale,Lamp,30",
            "2026-03-02,Expense,Tape,-6",
        ),
    );
    assert.deepEqual(
        [await seller.itemRows("title"), await seller.expenses("amount")],
        [[["Lamp"]], [[6_00]]],
    );
});

test("a ledger's row with only money out is an expense", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Date,Description,Income,Expense",
            "2026-03-01,Lamp,30,",
            "2026-03-02,Tape,,6",
        ),
    );
    assert.deepEqual(await seller.expenses("amount"), [[6_00]]);
});
