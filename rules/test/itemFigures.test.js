import assert from "node:assert/strict";
import { test } from "node:test";
import {
    estimatedProfit,
    expectedSaleCosts,
    itemProfit,
    itemRevenue,
    usualFees,
} from "../itemFigures.js";
import { BLANK_ITEM } from "../items.js";

const POSHMARK = {
    feePct: 20,
    feeFixed: 0,
    feeMinimum: 2_95,
    shippingDefault: 1_00,
};
const LISTED = {
    ...BLANK_ITEM,
    status: "listed",
    cost: 10_00,
    listPrice: 50_00,
};
const SOLD = {
    ...LISTED,
    status: "sold",
    soldPrice: 40_00,
    fees: 5_00,
    shipping: 4_00,
};

test("profit is the sold price less cost, fees and shipping", () => {
    assert.equal(itemProfit(SOLD), 21_00);
});

test("shipping charged to the buyer adds to revenue and profit", () => {
    const item = { ...SOLD, shippingCharged: 6_00 };
    assert.deepEqual([itemRevenue(item), itemProfit(item)], [46_00, 27_00]);
});

test("a loss of one cent keeps its sign", () => {
    assert.equal(itemProfit({ ...SOLD, cost: 31_01 }), -1);
});

test("a sale with an unknown cost has revenue but no profit", () => {
    const item = { ...SOLD, cost: null };
    assert.deepEqual([itemRevenue(item), itemProfit(item)], [40_00, null]);
});

test("a free find has a profit", () => {
    assert.equal(itemProfit({ ...SOLD, cost: 0 }), 31_00);
});

test("an item in stock has an estimate but no profit", () => {
    assert.deepEqual(
        [estimatedProfit(LISTED, POSHMARK), itemProfit(LISTED)],
        [29_00, null],
    );
});

test("an item without a list price has no estimate", () => {
    assert.equal(
        estimatedProfit({ ...LISTED, listPrice: null }, POSHMARK),
        null,
    );
});

test("a small sale is expected to pay the platform's minimum fee", () => {
    assert.deepEqual(expectedSaleCosts({ listPrice: 9_00 }, POSHMARK), {
        fees: 2_95,
        shipping: 1_00,
    });
});

test("the usual fee is charged on the buyer's shipping too", () => {
    const sale = { soldPrice: 40_00, shippingCharged: 10_00 };
    assert.equal(usualFees(sale, POSHMARK), 10_00);
});

test("an item's own shipping cost replaces its platform's", () => {
    const heavy = { listPrice: 9_00, shipping: 12_00 };
    assert.equal(expectedSaleCosts(heavy, POSHMARK).shipping, 12_00);
});
