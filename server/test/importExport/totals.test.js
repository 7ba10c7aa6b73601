import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { ebayMovement, ebayTransactions, poshmark, sheet } from "./reports.js";
import { bookkeeper } from "./support.js";

const server = await startTestServer();
after(server.stop);

const SOLD = "Lamp,2026-04-01";
const saleWith = (headings, cells) =>
    sheet(`Item,Date sold,${headings}`, `${SOLD},${cells}`);
const previewOf = async (file, choices) =>
    (await bookkeeper(server)).preview(file, choices);

async function itemFrom(file, columns, choices) {
    const seller = await bookkeeper(server);
    const { status, message } = await seller.import(file, choices);
    assert.equal(status, 200, message);
    return (await seller.itemRows(...columns))[0];
}

test("the preview shows that our figures agree with the sheet's profit", async () => {
    const { check } = await previewOf(
        saleWith("Cost,Sold for,Fees,Profit", "4,30,3,23"),
    );
    assert.deepEqual(
        [check.heading, check.stated, check.agrees],
        ["Profit", 23_00, true],
    );
});

test("the profit says whether Shipping was paid or received", async () => {
    const withProfit = profit =>
        itemFrom(
            saleWith("Cost,Sold for,Shipping,Profit", `4,30,5,${profit}`),
            ["shipping", "shipping_charged"],
        );
    assert.deepEqual(
        [await withProfit(21), await withProfit(31)],
        [
            ["5.00", "0.00"],
            ["0.00", "5.00"],
        ],
    );
});

test("shipping income that the revenue already holds counts once", async () => {
    const file = saleWith("Revenue,Shipping income,Fees,Payout", "30,5,3,27");
    assert.deepEqual(await itemFrom(file, ["sold_price", "shipping_charged"]), [
        "25.00",
        "5.00",
    ]);
});

test("a column that we don't know is a fee if the profit says so", async () => {
    assert.deepEqual(
        await itemFrom(
            saleWith("Cost,Sold for,Fees,PayPal,Profit", "4,30,3,1.17,21.83"),
            ["fees"],
        ),
        ["4.17"],
    );
});

test("no fee is estimated for a sheet whose profit has none", async () => {
    assert.deepEqual(
        await itemFrom(
            saleWith("Platform,Cost,Sold for,Profit", "eBay,4,30,26"),
            ["profit"],
        ),
        ["26.00"],
    );
});

test("the profit says whether amounts are for each unit", async () => {
    const file = saleWith("Qty,Cost,Sold for,Profit", "3,4,10,18");
    assert.deepEqual(await itemFrom(file, ["cost", "sold_price"]), [
        "12.00",
        "30.00",
    ]);
});

test("a quantity that nothing explains is asked about", async () => {
    const file = sheet("Item,Qty,Cost", "Mug,3,2");
    assert.equal((await previewOf(file)).question.code, "choose_amounts_for");
    assert.deepEqual(await itemFrom(file, ["cost"], { amountsFor: "each" }), [
        "6.00",
    ]);
});

test("a quantity of one raises no question", async () => {
    assert.equal(
        (await previewOf(sheet("Item,Qty,Cost", "Mug,1,2"))).question,
        null,
    );
});

test("a Total Cost that holds the fees is not all purchase price", async () => {
    assert.deepEqual(
        await itemFrom(
            saleWith("Sold for,Fees,Total Cost,Profit", "30,3,7,23"),
            ["cost"],
        ),
        ["4.00"],
    );
});

for (const [headings, cells] of [
    ["Sold for,Fees,Total Cost", "30,3,7"],
    ["Gross,Shipping charged", "30,5"],
    ["Sold for,Shipping,Label cost", "30,6,5"],
    ["Gross,Fee,Net,Shipping and handling amount", "45,2,43,5"],
]) {
    test(`a column that could count money twice is asked about: ${headings}`, async () => {
        const { question } = await previewOf(saleWith(headings, cells));
        assert.deepEqual(
            [question.code, question.options.length],
            ["choose_columns", 2],
        );
    });
}

const SHORT_PROFIT = saleWith("Cost,Sold for,Profit", "4,30,22");

test("a sheet that no reading agrees with is not saved", async () => {
    const { status, code } = await (
        await bookkeeper(server)
    ).import(SHORT_PROFIT);
    assert.deepEqual([status, code], [400, "totals_differ"]);
});

test("the seller can count the difference as fees", async () => {
    assert.deepEqual(
        await itemFrom(SHORT_PROFIT, ["fees", "profit"], { mismatch: "fees" }),
        ["4.00", "22.00"],
    );
});

test("the seller can import the amounts as they are", async () => {
    assert.deepEqual(
        await itemFrom(SHORT_PROFIT, ["profit"], { mismatch: "ignore" }),
        ["26.00"],
    );
});

test("one slip in a long sheet is pointed out, and holds nothing up", async () => {
    const { question, rows } = await previewOf(
        sheet(SHORT_PROFIT, ...Array(12).fill(`${SOLD},4,30,26`)),
    );
    assert.deepEqual(
        [question, rows[0].mismatch],
        [null, { stated: 22_00, ours: 26_00 }],
    );
});

test("the profit of a row that hasn't sold is not checked", async () => {
    const { check } = await previewOf(
        sheet(
            saleWith("Cost,Sold for,Profit", "4,30,26"),
            "Vase,,6,,-6",
            "Jug,,6,,#VALUE!",
        ),
    );
    assert.deepEqual([check.count, check.agrees], [1, true]);
});

test("a report whose net we can't account for is asked about", async () => {
    assert.equal(
        (await previewOf(ebayTransactions({ "Net amount": "41.50" }))).question
            .code,
        "totals_differ",
    );
});

test("a label that Poshmark charges apart from the earnings is no mismatch", async () => {
    assert.equal(
        (await previewOf(poshmark({ "Upgraded Shipping Label Fee": "$5.00" })))
            .check.agrees,
        true,
    );
});

test("the preview accounts for all of a report's money", async () => {
    const noOrder = { "Order number": "--" };
    const { money } = await previewOf(
        ebayTransactions(
            {},
            ebayMovement("Shipping label", "-8"),
            ebayMovement("Refund", "-5"),
            ebayMovement("Other fee", "-20", noOrder),
            ebayMovement("Payout", "-90", noOrder),
            { "Order number": "2", "Transaction creation date": "soon" },
        ),
    );
    assert.deepEqual(money, {
        sales: 50_00,
        refunds: 5_00,
        fees: 6_50,
        postage: 8_00,
        expenses: 20_00,
        net: 10_50,
        cost: 0,
        listed: 0,
        leftOut: [
            { label: "Skipped rows", amount: 40_00 },
            { label: "Payouts and holds", amount: 90_00 },
        ],
    });
});

test("the money in a column that isn't imported is shown as left out", async () => {
    const { money } = await previewOf(
        saleWith("Sold for,Booth rent", "30,$2.50"),
    );
    assert.deepEqual(money.leftOut, [
        { label: "Column “Booth rent”", amount: 2_50 },
    ]);
});

test("a payout is never explained by moving shipping into the cost", async () => {
    const file = saleWith(
        "Cost,Sold for,Shipping,Fees,Postage,Payout",
        "4,38,8,3,6,29",
    );
    assert.deepEqual(await itemFrom(file, ["cost"]), ["4.00"]);
});

test("shipping income that the payout leaves out is not taken for postage", async () => {
    const file = saleWith("Shipping income,Sold for,Fees,Payout", "5,30,3,27");
    assert.deepEqual(await itemFrom(file, ["shipping", "shipping_charged"]), [
        "0.00",
        "0.00",
    ]);
});

test("no reading hides shipping income behind an empty postage column", async () => {
    assert.deepEqual(
        await itemFrom(
            saleWith("Label cost,Shipping income,Revenue,Payout", "0,6,30,30"),
            ["sold_price", "shipping_charged"],
        ),
        ["24.00", "6.00"],
    );
});

test("the profit says whether a fee of 0.13 is a rate", async () => {
    assert.deepEqual(
        await itemFrom(
            saleWith("Cost,Sold for,Fee,Profit", "4,30,0.13,22.10"),
            ["fees"],
        ),
        ["3.90"],
    );
});
