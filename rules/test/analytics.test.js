import assert from "node:assert/strict";
import { test } from "node:test";
import {
    bestPlatform,
    salesByField,
    salesByPlatform,
    salesTotals,
    sellingSpeed,
} from "../analytics.js";
import { periodTotals } from "../analyticsReport.js";
import { monthPeriod } from "../periods.js";
import { booksOf, refunded, sold, stocked } from "./support/business.js";

const PLATFORMS = [
    { id: "a", name: "eBay" },
    { id: "b", name: "Depop" },
];

const januaryOf = items =>
    periodTotals(booksOf({ items }), monthPeriod("2027-01"));
const februaryOf = records =>
    periodTotals(booksOf(records), monthPeriod("2027-02"));
const bestOf = sales => bestPlatform(salesByPlatform(sales, PLATFORMS))?.name;

test("a period counts only the items sold in it", () => {
    const totals = januaryOf([
        sold(),
        sold({ soldDate: "2027-02-01" }),
        stocked({ listPrice: 9000 }),
    ]);
    assert.deepEqual([totals.itemsSold, totals.profit], [1, 3000]);
});

test("ROI is total profit over total cost, not the average of each sale's", () => {
    const sales = [
        sold({ cost: 100, soldPrice: 1100 }),
        sold({ cost: 900, soldPrice: 900 }),
    ];
    assert.equal(salesTotals(sales).roiPct, 100);
});

test("a return takes its refund and postage, less fees given back, off its own month", () => {
    const returns = [
        refunded({ refund: 15_00, returnPostage: 6_00, feesRefunded: 2_00 }),
    ];
    assert.equal(
        februaryOf({ items: [sold({ fees: 5_00 })], returns }).profit,
        -19_00,
    );
});

test("restocking brings the item's cost back", () => {
    const returns = [refunded({ refund: 40_00, restock: true, sale: sold() })];
    assert.equal(februaryOf({ items: [stocked()], returns }).profit, -30_00);
});

test("restocking an earlier month's sale doesn't shrink the cost that ROI is measured by", () => {
    const items = [
        stocked(),
        sold({ id: "vase", soldPrice: 60_00, soldDate: "2027-02-01" }),
    ];
    const returns = [refunded({ refund: 40_00, restock: true, sale: sold() })];
    assert.equal(februaryOf({ items, returns }).roiPct, 200);
});

test("free finds have a profit and no ROI", () => {
    const { profit, roiPct } = salesTotals([sold({ cost: 0 })]);
    assert.deepEqual([profit, roiPct], [4000, null]);
});

test("shipping that the buyer paid is revenue", () => {
    assert.equal(salesTotals([sold({ shippingCharged: 500 })]).revenue, 4500);
});

test("a sale with no cost counts in revenue and items sold, but not in profit or ROI", () => {
    const { revenue, itemsSold, profit, roiPct, unknownCostCount } =
        salesTotals([sold(), sold({ cost: null })]);
    assert.deepEqual(
        { revenue, itemsSold, profit, roiPct, unknownCostCount },
        {
            revenue: 8000,
            itemsSold: 2,
            profit: 3000,
            roiPct: 300,
            unknownCostCount: 1,
        },
    );
});

test("a sale in another currency is counted as left out", () => {
    const { profit, otherCurrencyCount } = januaryOf([
        sold(),
        sold({ currency: "EUR" }),
    ]);
    assert.deepEqual([profit, otherCurrencyCount], [3000, 1]);
});

test("the average sold price is over every sale", () => {
    const sales = [1000, 2000].map(soldPrice => sold({ soldPrice }));
    assert.equal(salesTotals(sales).averageSoldPrice, 1500);
});

test("an average loss of under a cent is still a loss", () => {
    const sales = [999, 1000, 1000].map(soldPrice => sold({ soldPrice }));
    assert.equal(salesTotals(sales).averageProfit, -1);
});

test("the best platform has the highest total profit, not the most sales", () => {
    const small = sold({ platformId: "a", soldPrice: 1500 });
    assert.equal(bestOf([small, small, sold({ platformId: "b" })]), "Depop");
});

test("a platform with no sale is not better than one with a loss", () => {
    assert.equal(bestOf([sold({ platformId: "b", soldPrice: 100 })]), "Depop");
});

test("sales without a platform, or without a cost, make no platform the best", () => {
    assert.equal(
        bestOf([sold(), sold({ platformId: "a", cost: null })]),
        undefined,
    );
});

test("spellings of one source are one group, under the commonest", () => {
    const sales = ["goodwill", "Goodwill", "Goodwill", ""].map(source =>
        sold({ source }),
    );
    assert.deepEqual(
        salesByField(sales, "source").map(group => [
            group.name,
            group.itemsSold,
        ]),
        [
            ["Goodwill", 3],
            ["No source", 1],
        ],
    );
});

test("days to sell is the median of the sales that have a listed date", () => {
    const sales = ["2027-01-04", "2027-01-02", "2026-01-05", null].map(
        listedDate => sold({ listedDate }),
    );
    assert.deepEqual(sellingSpeed(sales), { medianDays: 3, undatedCount: 1 });
});
