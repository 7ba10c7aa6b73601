import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { ebayTransactions } from "./reports.js";
import {
    BULK_LABELS,
    ebayRefund,
    fromEbay,
    fromSheet,
    hasRefunded,
    hasSpent,
    importing,
    ledger,
    refundRow,
    sellersOn,
    typedPostage,
    typedReturn,
    typedSale,
} from "./sources.js";
import { bookkeeper } from "./support.js";

const server = await startTestServer();
after(server.stop);

const sellerAfter = sellersOn(server);

test("a bulk label can be for typed postage on a sale of an earlier report", async () => {
    const seller = await bookkeeper(server);
    await typedSale({ shipping: 9_00 })(seller);
    await fromEbay({})(seller);
    await fromEbay(BULK_LABELS)(seller);
    await hasSpent(21_00)(seller);
});

test("a charge that looks like a typed expense is asked about", async () => {
    const seller = await sellerAfter(typedPostage);
    const { code } = await seller.import(ebayTransactions(BULK_LABELS));
    assert.equal(code, "choose_repeated_charges");
});

test("a charge that the seller calls separate stays separate", async () => {
    const seller = await sellerAfter(typedPostage);
    await seller.import(ebayTransactions(BULK_LABELS), {
        repeatedCharges: "separate",
    });
    await fromEbay(BULK_LABELS)(seller);
    await hasSpent(42_00)(seller);
});

test("one typed expense stands for only one of two equal charges", async () => {
    const twoLabels = fromEbay(BULK_LABELS, BULK_LABELS);
    await hasSpent(42_00)(
        await sellerAfter(typedPostage, twoLabels, twoLabels),
    );
});

test("a fee is not taken for postage of the same amount", async () => {
    const fee = fromEbay({ ...BULK_LABELS, Type: "Other fee" });
    await hasSpent(42_00)(await sellerAfter(typedPostage, fee));
});

test("an expense whose note is corrected in the sheet counts once", async () => {
    const seller = await sellerAfter(
        fromSheet("2026-03-04,Tpae,,6"),
        fromSheet("2026-03-04,Tape,,6"),
    );
    await hasSpent(6_00)(seller);
});

test("two equal refunds in one sheet both go to a typed sale", async () => {
    const seller = await sellerAfter(
        typedSale(),
        fromSheet(refundRow(5), refundRow(5)),
    );
    await hasRefunded(10_00)(seller);
});

test("a report's refund does not go to another of its orders", async () => {
    const seller = await sellerAfter(
        fromEbay({}, ebayRefund(10, { "Order number": "22-222" })),
    );
    assert.deepEqual(await seller.returns("refund"), []);
});

test("the seller can keep a refund from the sale that it looks like", async () => {
    const seller = await sellerAfter(typedSale());
    await seller.import(ledger(refundRow(10)), { newLines: [2] });
    await fromSheet(refundRow(10))(seller);
    assert.deepEqual(await seller.returns("refund"), []);
});

test("a report adds the fees that came back to a typed return", async () => {
    const refund = ebayRefund(10, { "Final Value Fee - variable": "1.3" });
    const seller = await sellerAfter(typedReturn(10_00), fromEbay({}, refund));
    assert.deepEqual(await seller.returns("feesRefunded"), [[1_30]]);
});

test("undoing the report that brought a refund's sale makes it an expense again", async () => {
    const seller = await sellerAfter(fromSheet(refundRow(50)), fromEbay({}));
    await seller.undoLastImport();
    assert.deepEqual(
        [await seller.returns("refund"), await seller.expenses("amount")],
        [[], [[50_00]]],
    );
});

test("an export brings its refunds to another account", async () => {
    const first = await sellerAfter(typedReturn(10_00));
    const second = await sellerAfter(importing(await first.exported()));
    await hasRefunded(10_00)(second);
});

test("an old export does not bring back a return that was deleted", async () => {
    const seller = await sellerAfter(typedReturn(10_00));
    const file = await seller.exported();
    await seller.deleteReturn();
    await importing(file)(seller);
    assert.deepEqual(await seller.returns("refund"), []);
});

test("the preview shows an earlier refund in the row of its sale", async () => {
    const seller = await sellerAfter(fromSheet(refundRow(10)));
    const { rows } = await seller.preview(ebayTransactions({}));
    assert.deepEqual(
        rows.map(row => [row.action, row.returns?.length]),
        [
            ["add", 1],
            ["delete", undefined],
        ],
    );
});
