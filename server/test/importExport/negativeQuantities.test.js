import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import { sheet } from "./reports.js";
import { bookkeeper, sellerWith, skipReasons } from "./support.js";

const server = await startTestServer();
after(server.stop);

const square = (...rows) =>
    sheet(
        "Date,Item,Qty,Gross Sales,Discounts,Net Sales,Tax,Event Type",
        ...rows,
    );
const unitPrices = (...rows) => sheet("Date sold,Item,Qty,Unit price", ...rows);

async function refundsIn(file) {
    const seller = await sellerWith(server, file);
    return seller.returns("refund", "restock");
}

test("a negative quantity at a negative price is a refund", async () => {
    const file = square(
        "2026-03-01,Mug,2.0,$36.00,$0.00,$36.00,$2.88,Payment",
        "2026-03-05,Mug,-1.0,-$18.00,$0.00,-$18.00,-$1.44,Refund",
    );
    assert.deepEqual(await refundsIn(file), [[18_00, false]]);
});

test("a discount comes off a refund as it did off the sale", async () => {
    const seller = await sellerWith(
        server,
        square(
            "2026-03-01,Vase,1.0,$18.00,-$3.00,$15.00,$1.20,Payment",
            "2026-03-05,Vase,-1.0,-$18.00,$3.00,-$15.00,-$1.20,Refund",
        ),
    );
    assert.deepEqual(
        [await seller.returns("refund"), await seller.expenses("amount")],
        [[[15_00]], []],
    );
});

test("a negative quantity refunds the unit price for each unit", async () => {
    const file = unitPrices("2026-03-01,Mug,2,10", "2026-03-05,Mug,-2,10");
    assert.deepEqual(await refundsIn(file), [[20_00, true]]);
});

test("a negative quantity at a positive price that pays back no sale is asked about", async () => {
    const seller = await bookkeeper(server);
    const { code } = await seller.import(unitPrices("2026-03-05,Mug,-1,10"));
    assert.equal(code, "choose_negative_rows");
});

test("stock with a negative quantity is skipped", async () => {
    const seller = await bookkeeper(server);
    const summary = await seller.preview(
        sheet("Item,Qty,Unit cost", "Mug,-2,10"),
    );
    assert.deepEqual(skipReasons(summary), ["The quantity is negative."]);
});
