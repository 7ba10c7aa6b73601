// Counting money once must not drop money that is real.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { ebayMovement, ebayTransactions } from "./reports.js";
import {
    BULK_LABELS,
    ebayRefund,
    fromEbay,
    fromSheet,
    hasRefunded,
    hasSpent,
    ledger,
    refundRow,
    sellersOn,
    typedExpense,
    typedPostage,
    typedReturn,
    typedSale,
} from "./sources.js";

const server = await startTestServer();
after(server.stop);

const sellerAfter = sellersOn(server);
const SEPARATE = { repeatedCharges: "separate" };
const TWO_LABELS = ebayTransactions(BULK_LABELS, BULK_LABELS);
const twoLabels = fromEbay(BULK_LABELS, BULK_LABELS);
const typedTotal = typedExpense("March labels", "2026-03-31", 42_00);

async function undoFirstImport(seller) {
    const { imports } = (await seller.get("/imports")).body;
    await seller.delete(`/imports/${imports.at(-1).id}`);
}

test("a small return does not stand for a report's full refund", async () => {
    const seller = await sellerAfter(
        typedReturn(5_00),
        fromEbay({}, ebayRefund(50)),
    );
    await hasRefunded(50_00)(seller);
});

test("a small return does not stand for a sheet's full refund", async () => {
    const seller = await sellerAfter(
        typedReturn(5_00),
        fromSheet(refundRow(40)),
    );
    await hasRefunded(40_00)(seller);
});

test("a refund goes to the sale that it pays back, not to another's return", async () => {
    const seller = await sellerAfter(
        typedReturn(40_00),
        typedSale({ soldPrice: 55_00 }),
        fromSheet(refundRow(55)),
    );
    assert.deepEqual(await seller.returns("refund"), [[40_00], [55_00]]);
});

test("a refund goes to the sale that it names, not to a return of its amount", async () => {
    const seller = await sellerAfter(
        typedReturn(10_00),
        typedSale({ title: "Stanley thermos" }),
        fromSheet("2026-03-21,Refund: Stanley thermos,-10,"),
    );
    assert.deepEqual(await seller.itemRows("refunded"), [["10.00"], ["10.00"]]);
});

test("a refund that shares only its amount and a word with a return is asked about", async () => {
    const seller = await sellerAfter(typedReturn(10_00));
    const { code } = await seller.import(
        ledger("2026-03-21,Refund: Stanley thermos,-10,"),
    );
    assert.equal(code, "choose_repeated_charges");
});

test("the preview lists a refund that a return counts already", async () => {
    const seller = await sellerAfter(typedReturn(10_00));
    const { rows } = await seller.preview(ledger(refundRow(10)));
    assert.deepEqual(
        rows.map(row => row.action),
        ["repeat"],
    );
});

test("a smaller refund that the seller calls separate is a second return", async () => {
    const seller = await sellerAfter(typedReturn(15_00));
    await seller.import(ledger(refundRow(10)), SEPARATE);
    await hasRefunded(25_00)(seller);
});

test("a separate refund that its sale has no room for is an expense", async () => {
    const seller = await sellerAfter(typedReturn(40_00));
    await seller.import(ledger(refundRow(10)), SEPARATE);
    await hasSpent(10_00)(seller);
});

test("a report adds the return label to a typed return", async () => {
    const seller = await sellerAfter(
        typedReturn(40_00),
        fromEbay(
            {},
            ebayRefund(40),
            ebayMovement("Return shipping label", "-7"),
        ),
    );
    assert.deepEqual(await seller.returns("returnPostage"), [[7_00]]);
});

test("a charge counts again once the expense that stood for it is deleted", async () => {
    const seller = await sellerAfter(typedPostage, fromEbay(BULK_LABELS));
    await seller.deleteExpense();
    await fromEbay(BULK_LABELS)(seller);
    await hasSpent(21_00)(seller);
});

test("a return that a sheet made stays deleted", async () => {
    const seller = await sellerAfter(typedSale(), fromSheet(refundRow(10)));
    await seller.deleteReturn();
    await fromSheet(refundRow(10))(seller);
    await hasRefunded(0)(seller);
});

test("undoing keeps an expense that stands for a later import's charge", async () => {
    const seller = await sellerAfter(
        fromSheet("2026-03-04,eBay labels,,21"),
        fromEbay(BULK_LABELS),
        undoFirstImport,
    );
    await hasSpent(21_00)(seller);
});

for (const [how, report] of [
    ["with", fromEbay({}, ebayRefund(10))],
    ["without", fromEbay(ebayRefund(10))],
]) {
    test(`undoing keeps a return that a later report told of ${how} its sale`, async () => {
        const seller = await sellerAfter(
            typedSale(),
            fromSheet(refundRow(10)),
            report,
            undoFirstImport,
        );
        await hasRefunded(10_00)(seller);
    });
}

test("a typed expense is not deleted without an answer", async () => {
    const seller = await sellerAfter(typedTotal);
    assert.equal(
        (await seller.import(TWO_LABELS)).code,
        "choose_repeated_charges",
    );
});

test("an expense that only has a refund's amount is left alone", async () => {
    const seller = await sellerAfter(
        typedExpense("Lunch", "2026-03-20", 10_00),
        fromEbay({}, ebayRefund(10)),
    );
    await hasSpent(10_00)(seller);
});

test("a total that the seller keeps is not asked about again", async () => {
    const seller = await sellerAfter(typedTotal);
    const keptIds = (await seller.expenses("id")).flat();
    await seller.import(TWO_LABELS, { repeatedCharges: "same", keptIds });
    await twoLabels(seller);
    await hasSpent(84_00)(seller);
});

test("a total stays if the seller has deleted one of its parts", async () => {
    const seller = await sellerAfter(twoLabels);
    await seller.deleteExpense();
    await typedTotal(seller);
    assert.equal((await seller.preview(TWO_LABELS)).deletedCount, 0);
});

test("undoing brings back the total that its parts replaced", async () => {
    const seller = await sellerAfter(typedTotal, twoLabels);
    await seller.undoLastImport();
    assert.deepEqual(await seller.expenses("note"), [["March labels"]]);
});

test("a sheet's total that was replaced and brought back is undone with its sheet", async () => {
    const seller = await sellerAfter(
        fromSheet("2026-03-31,Postage,,42"),
        twoLabels,
    );
    await seller.undoLastImport();
    await seller.undoLastImport();
    await hasSpent(0)(seller);
});
