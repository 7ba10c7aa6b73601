import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { whatnot, whatnotShow } from "./reports.js";
import { bookkeeper, sellerWith, skipReasons } from "./support.js";

const server = await startTestServer();
after(server.stop);

const NO_SALE = {
    POST_COUPON_PRICE: "0",
    COMMISSION_FEE: "",
    PAYMENT_PROCESSING_FEE: "",
    TAX_ON_COMMISSION_FEE: "",
};

test("a Whatnot sale has its cost, and its fees with the tax on them", async () => {
    const seller = await sellerWith(server, whatnot({}));
    assert.deepEqual(
        await seller.itemRows("platform", "sold_price", "fees", "cost"),
        [["Whatnot", "12.00", "1.70", "2.00"]],
    );
});

test("an evening show's sales are dated by the seller's day", async () => {
    const seller = await bookkeeper(server, { timeZone: "America/Chicago" });
    await seller.import(whatnot({}));
    assert.deepEqual(await seller.itemRows("sold_date"), [["2026-03-03"]]);
});

test("a giveaway is advertising, and no sale", async () => {
    const seller = await sellerWith(
        server,
        whatnot({
            ...NO_SALE,
            SHIPPING_FEE: "4.20",
            TRANSACTION_AMOUNT: "-4.20",
        }),
    );
    assert.deepEqual(
        [
            await seller.itemRows("title"),
            await seller.expenses("category", "amount"),
        ],
        [[], [["advertising", 4_20]]],
    );
});

test("a tip is a credit", async () => {
    const seller = await sellerWith(
        server,
        whatnot({
            ...NO_SALE,
            TRANSACTION_TYPE: "TIP",
            ORDER_ID: "",
            TRANSACTION_AMOUNT: "3.00",
        }),
    );
    assert.deepEqual(await seller.expenses("amount", "isCredit"), [
        [3_00, true],
    ]);
});

test("the earnings report gives a show's sales their real fees", async () => {
    const seller = await sellerWith(server, whatnotShow({}), whatnot({}));
    assert.deepEqual(await seller.itemRows("fees"), [["1.70"]]);
});

test("a show's failed order is skipped", async () => {
    const seller = await bookkeeper(server);
    assert.deepEqual(
        skipReasons(
            await seller.preview(
                whatnotShow({ cancelled_or_failed: "failed", placed_at: "" }),
            ),
        ),
        ["Cancelled"],
    );
});

const MYSTERY = whatnot({
    ...NO_SALE,
    TRANSACTION_TYPE: "BALANCE_SWEEP",
    ORDER_ID: "",
    TRANSACTION_AMOUNT: "-500.00",
});

test("a row of an unknown type is a sale if its amounts add up as one", async () => {
    const seller = await sellerWith(
        server,
        whatnot({ TRANSACTION_TYPE: "AUCTION_WIN" }),
    );
    assert.deepEqual(await seller.itemRows("sold_price"), [["12.00"]]);
});

test("any other row of an unknown type is asked about", async () => {
    const seller = await bookkeeper(server);
    assert.equal((await seller.import(MYSTERY)).code, "choose_unknown_rows");
});

test("such a row can be counted as an expense", async () => {
    const seller = await bookkeeper(server);
    await seller.import(MYSTERY, { unknownRows: "expenses" });
    assert.deepEqual(await seller.expenses("amount"), [[500_00]]);
});

test("such a row can be left out", async () => {
    const seller = await bookkeeper(server);
    const { money } = await seller.import(MYSTERY, { unknownRows: "skip" });
    assert.deepEqual(money.leftOut, [
        { label: "Skipped rows", amount: 500_00 },
    ]);
});
