// Sheets that list money in and out, of which only some rows are items.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { bookkeeper, sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const ledger = (...rows) =>
    sheet("Date,Type,Description,Amount", "2026-03-14,Sale,Lamp,60", ...rows);

for (const [type, category] of [
    ["Postage", "postage"],
    ["Subscription", "fees"],
    ["Mileage", "other"],
]) {
    test(`a row of the type ${type} is an expense`, async () => {
        const seller = await sellerWith(
            server,
            ledger(`2026-03-15,${type},March,9`),
        );
        assert.deepEqual(await seller.expenses("category", "amount"), [
            [category, 9_00],
        ]);
    });
}

test("a payout is left out", async () => {
    const { money } = await (
        await bookkeeper(server)
    ).preview(ledger("2026-03-15,Payout,To bank,50"));
    assert.deepEqual(money.leftOut, [
        { label: "Payouts and holds", amount: 50_00 },
    ]);
});

const UNFAMILIAR = ledger(
    "2026-03-15,Booth,Flea market,25",
    "2026-03-15,Petrol,Shell,30",
);

test("rows of an unfamiliar type are asked about", async () => {
    const { code } = await (await bookkeeper(server)).import(UNFAMILIAR);
    assert.equal(code, "choose_unmarked_rows");
});

test("the seller can count such rows as expenses", async () => {
    const { money } = await (
        await bookkeeper(server)
    ).import(UNFAMILIAR, { unmarkedRows: "expenses" });
    assert.deepEqual([money.sales, money.expenses], [60_00, 55_00]);
});

test("money out for inventory is the cost of what later sells", async () => {
    const seller = await sellerWith(
        server,
        ledger("2026-03-01,Inventory,Lamp,-8"),
    );
    assert.deepEqual(await seller.itemRows("cost", "sold_price"), [
        ["8.00", "60.00"],
    ]);
});

for (const [shape, ...lines] of [
    [
        "Income and Expense as types",
        "Date,In or out,Description,Amount",
        "2026-03-14,Income,Lamp,60",
        "2026-03-15,Expense,Tape,4",
    ],
    [
        "Money in and Money out",
        "Date,Details,Money in,Money out",
        "2026-03-14,Lamp,60,",
        "2026-03-15,Tape,,4",
    ],
]) {
    test(`a ledger can have ${shape}`, async () => {
        const { money } = await (
            await bookkeeper(server)
        ).import(sheet(...lines));
        assert.deepEqual([money.sales, money.expenses], [60_00, 4_00]);
    });
}

test("a sheet that names its rows as expenses makes no items", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Date,Expense,Category,Cost",
            "2026-03-14,Mailers,Supplies,12.99",
        ),
    );
    assert.deepEqual(await seller.expenses("category", "amount"), [
        ["supplies", 12_99],
    ]);
});

test("the seller can say that all rows are expenses", async () => {
    const seller = await bookkeeper(server);
    await seller.import(
        sheet("Date,Description,Amount", "2026-03-14,Mailers,12.99"),
        { rowKind: "expenses" },
    );
    assert.deepEqual(await seller.expenses("date", "amount"), [
        ["2026-03-14", 12_99],
    ]);
});

test("a discount that no total explains is asked about", async () => {
    const { code } = await (
        await bookkeeper(server)
    ).import(sheet("Date sold,Item,Price,Discount", "2026-03-14,Lamp,40,4"));
    assert.equal(code, "choose_columns");
});

test("ticks under Listed are not taken for dates", async () => {
    const seller = await sellerWith(
        server,
        sheet("Item,Cost,Listed?", "Lamp,5,TRUE", "Vase,3,FALSE"),
    );
    assert.deepEqual(await seller.itemRows("title"), [["Lamp"], ["Vase"]]);
});

test("weeks, averages and worded totals are no items", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Item,Cost",
            "Week 1,",
            "Total Recall DVD,5",
            "Total for March,5",
            "Total spent so far:,5",
            "Average,5",
        ),
    );
    assert.deepEqual(await seller.itemRows("title"), [["Total Recall DVD"]]);
});

test("a negative amount among expenses is a credit", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Date,Expense,Amount",
            "2026-03-14,Mailers,12",
            "2026-03-14,Printer,89",
            "2026-03-20,Printer refund,-89",
        ),
    );
    assert.deepEqual(await seller.expenses("isCredit"), [
        [false],
        [false],
        [true],
    ]);
});

test("Advertising is also a category of things that sell", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Item,Category,Sold for,Date sold",
            "Coke sign,Advertising,40,2026-03-14",
        ),
    );
    assert.deepEqual(await seller.itemRows("status", "category"), [
        ["sold", "Advertising"],
    ]);
});

test("a refund under a ledger's income is a credit, not a sale", async () => {
    const seller = await sellerWith(
        server,
        sheet(
            "Date,Description,Income,Expense",
            "2026-03-21,Printer refund,30,",
        ),
    );
    assert.deepEqual(await seller.expenses("amount", "isCredit"), [
        [30_00, true],
    ]);
});
