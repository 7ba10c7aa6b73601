import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { findLookAlikeSales } from "../../src/comps/lookAlikeSales.js";
import { daysAgo, emptyStore, openStore, TODAY } from "./helpers.js";

const { db, sell, close } = await openStore();
beforeEach(() => emptyStore(db));
after(close);

async function pricesOf(titles, condition) {
    const search = { currency: "USD", today: TODAY, condition };
    const sales = await findLookAlikeSales(db, titles, search);
    return sales.map(sale => sale.soldPrice);
}

test("one busy title can't fill the list", async () => {
    await sell("Red kettle", [10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20]);
    await sell("Blue kettle", [30]);
    const prices = await pricesOf(["Red kettle", "Blue kettle"]);
    assert.deepEqual(prices.slice(5), [30_00]);
});

test("a lone look-alike gives a range of sales, the newest first", async () => {
    await sell("Red kettle", [10], { soldDate: daysAgo(9) });
    await sell("Red kettle", [12]);
    assert.deepEqual(await pricesOf(["Red kettle"]), [12_00, 10_00]);
});

test("a look-alike sold in another currency is skipped", async () => {
    await sell("Red kettle", [12], { currency: "GBP" });
    assert.deepEqual(await pricesOf(["Red kettle"]), []);
});

test("a look-alike sold before the scan's window is skipped", async () => {
    await sell("Red kettle", [12], { soldDate: daysAgo(91) });
    assert.deepEqual(await pricesOf(["Red kettle"]), []);
});

test("a look-alike that sold new does not price a used item", async () => {
    await sell("Red kettle", [10], { soldDate: daysAgo(9), condition: "Used" });
    await sell("Red kettle", [25], { condition: "New" });
    assert.deepEqual(await pricesOf(["Red kettle"], "used"), [10_00]);
});
