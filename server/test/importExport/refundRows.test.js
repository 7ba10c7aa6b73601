import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { bookkeeper, sellerWith } from "./support.js";

const server = await startTestServer();
after(server.stop);

const ledger = (...rows) =>
    sheet("Item,Date sold,Sold for,Fees,Postage", ...rows);
const SALE = "Lamp,2026-03-14,30,4,5";
const REFUND = "Lamp,2026-03-20,-30,,";
const returnsOf = async seller =>
    (await seller.returns("date", "refund", "restock")).sort();
const RETURNED = [["2026-03-20", 30_00, true]];

for (const [shape, file] of Object.entries({
    "a negative price": ledger(SALE, REFUND),
    "Refund in its title": ledger(SALE, "Refund - Lamp,2026-03-20,(30.00),,"),
    "Refund as its type": sheet(
        "Date,Type,Item,Amount",
        "2026-03-14,Sale,Lamp,30",
        "2026-03-20,Refund,Lamp,30",
    ),
    "only an amount under Refund": sheet(
        "Item,Date sold,Sold for,Refund",
        "Lamp,2026-03-14,30,",
        "Lamp,2026-03-20,,30",
    ),
})) {
    test(`a row with ${shape} returns its sale`, async () => {
        assert.deepEqual(
            await returnsOf(await sellerWith(server, file)),
            RETURNED,
        );
    });
}

test("a refund finds its sale in an earlier sheet", async () => {
    const seller = await sellerWith(server, ledger(SALE), ledger(REFUND));
    assert.deepEqual(await returnsOf(seller), RETURNED);
});

test("partial refunds in two sheets both count", async () => {
    const seller = await sellerWith(
        server,
        ledger(SALE, "Lamp refund,2026-03-20,-5,,"),
        ledger("Lamp refund,2026-04-20,-5,,"),
    );
    assert.deepEqual(await seller.returns("refund"), [[5_00], [5_00]]);
});

for (const [signs, ...rows] of [
    ["positive", SALE, "Lamp,2026-03-20,-30,-3,6"],
    ["negative", "Lamp,2026-03-14,30,-4,-5", "Lamp,2026-03-20,-30,3,-6"],
]) {
    test(`fees come back and postage is paid where charges are ${signs}`, async () => {
        const seller = await sellerWith(server, ledger(...rows));
        assert.deepEqual(
            await seller.returns("feesRefunded", "returnPostage"),
            [[3_00, 6_00]],
        );
    });
}

test("a refund without a sale is an expense", async () => {
    const seller = await sellerWith(
        server,
        ledger(SALE, "Vase refund,2026-03-20,-12,,"),
    );
    assert.deepEqual(await seller.expenses("amount"), [[12_00]]);
});

const UNEXPLAINED = ledger(SALE, "Lamp,2026-03-20,-6,,");

test("a negative row that pays back no sale is asked about", async () => {
    const { code } = await (await bookkeeper(server)).import(UNEXPLAINED);
    assert.equal(code, "choose_negative_rows");
});

for (const negativeRows of ["refunds", "expenses"]) {
    test(`the seller can count such rows as ${negativeRows}`, async () => {
        const seller = await bookkeeper(server);
        const { money } = await seller.import(UNEXPLAINED, { negativeRows });
        assert.equal(money[negativeRows], 6_00);
    });
}

test("the seller can leave such rows out", async () => {
    const seller = await bookkeeper(server);
    const { money } = await seller.import(UNEXPLAINED, {
        negativeRows: "skip",
    });
    assert.deepEqual(money.leftOut, [{ label: "Skipped rows", amount: 6_00 }]);
});

test("a sale and its refund bring no news again, together or apart", async () => {
    const seller = await sellerWith(server, ledger(SALE, REFUND));
    for (const rows of [[SALE, REFUND], [SALE], [REFUND]])
        assert.equal((await seller.preview(ledger(...rows))).hasNews, false);
});

test("a refund's corrected date moves its return", async () => {
    const seller = await sellerWith(
        server,
        ledger(SALE, REFUND.replace("03-20", "03-25")),
        ledger(SALE, REFUND),
    );
    assert.deepEqual(await returnsOf(seller), RETURNED);
});

test("a refunded sale can still be corrected", async () => {
    const seller = await sellerWith(server, ledger(SALE, REFUND));
    const { counts } = await seller.import(
        ledger(SALE.replace("03-14", "03-15"), REFUND),
    );
    assert.deepEqual(counts, { add: 0, update: 1, unchanged: 0, skip: 0 });
});

test("a returned item's next sale is of the same item", async () => {
    const seller = await sellerWith(
        server,
        ledger(SALE, REFUND, "Lamp,2026-04-14,28,4,5"),
    );
    assert.deepEqual(await seller.itemRows("sold_price"), [["28.00"]]);
});

test("undoing a refund's import leaves the sale", async () => {
    const seller = await sellerWith(server, ledger(SALE), ledger(REFUND));
    await seller.undoLastImport();
    assert.deepEqual(await seller.itemRows("sold_price", "refunded"), [
        ["30.00", ""],
    ]);
});

for (const [name, noted, refunded] of [
    ["the same refund", 10, "10.00"],
    ["another refund", 5, "15.00"],
]) {
    test(`a sale's own row can tell of ${name}`, async () => {
        const seller = await sellerWith(
            server,
            sheet(
                "Item,Date sold,Sold for,Refund",
                `Lamp,2026-03-14,30,${noted}`,
                "Lamp refund,2026-03-20,-10,",
            ),
        );
        assert.deepEqual(await seller.itemRows("refunded"), [[refunded]]);
    });
}

test("of several sales, a refund takes the earlier one that it pays back", async () => {
    const seller = await sellerWith(
        server,
        ledger(SALE, "Lamp,2026-03-15,45,4,5", "Lamp,2026-04-01,30,4,5"),
        ledger(REFUND),
    );
    assert.deepEqual((await seller.itemRows("sold_date")).sort(), [
        [""],
        ["2026-03-15"],
        ["2026-04-01"],
    ]);
});
