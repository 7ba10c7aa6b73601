import assert from "node:assert/strict";
import { test } from "node:test";
import { compFigures, scanFigures } from "../compFigures.js";
import { addDays } from "../dates.js";

const TODAY = "2027-01-07";
const sold = (prices, daysAgo = 0) =>
    prices.map(soldPrice => ({
        soldPrice,
        soldDate: addDays(TODAY, -daysAgo),
        match: "same",
    }));
const similar = (prices, fields) =>
    sold(prices).map(sale => ({ ...sale, match: "similar", ...fields }));

function figuresOfScan(comps, unlistedCounts = { same: 0, similar: 0 }) {
    return scanFigures({ comps, unlistedCounts, appraisedOn: TODAY });
}

test("low and high are the 10th and 90th percentiles, so one freak sale moves neither", () => {
    const { compLow, compMedian, compHigh } = compFigures(
        sold([1, 20, 21, 22, 23, 24, 25, 26, 27, 28, 900]),
        TODAY,
    );
    assert.deepEqual([compLow, compMedian, compHigh], [20, 24, 28]);
});

test("only sales from the last 90 days give confidence", () => {
    const confidenceAt = daysAgo =>
        compFigures(sold([1, 2, 3, 4, 5], daysAgo), TODAY).confidence;
    assert.deepEqual([90, 91].map(confidenceAt), ["high", "low"]);
});

test("a comp that was left out counts for nothing", () => {
    const leftOut = { soldPrice: 900, soldDate: TODAY, leftOut: true };
    assert.deepEqual(
        compFigures([...sold([10, 20]), leftOut], TODAY),
        compFigures(sold([10, 20]), TODAY),
    );
});

test("no comps give no range", () => {
    const { compLow, compMedian, compHigh } = compFigures([], TODAY);
    assert.deepEqual([compLow, compMedian, compHigh], [null, null, null]);
});

test("prices vary widely when the dearest quarter is half as much again as the cheapest", () => {
    assert.ok(compFigures(sold([10, 80, 100, 120, 200]), TODAY).variesWidely);
});

test("the ordinary spread of second-hand prices is not wide", () => {
    assert.ok(!compFigures(sold([10, 85, 100, 120, 200]), TODAY).variesWidely);
});

test("a result that is already in doubt does not also say that prices vary", () => {
    assert.ok(!compFigures(sold([10, 100, 900]), TODAY).variesWidely);
});

test("where there are no comps, similar sales give the figures", () => {
    const { match, compMedian } = compFigures(similar([10, 20, 30]), TODAY);
    assert.deepEqual([match, compMedian], ["similar", 20]);
});

test("similar sales give low confidence however many there are", () => {
    const sales = similar(Array(20).fill(10));
    assert.equal(compFigures(sales, TODAY).confidence, "low");
});

test("comps and similar sales are never added together", () => {
    assert.deepEqual(
        compFigures([...sold([8]), ...similar([200, 210, 220, 230])], TODAY),
        compFigures(sold([8]), TODAY),
    );
});

test("a similar sale that is marked as the same counts as a comp", () => {
    const sales = [
        ...sold([1, 2, 3, 4]),
        ...similar([5], { markedSame: true }),
    ];
    assert.equal(compFigures(sales, TODAY).confidence, "high");
});

test("leaving out the last comp hands the figures to the similar sales", () => {
    const leftOut = { ...sold([8])[0], leftOut: true };
    assert.equal(
        compFigures([leftOut, ...similar([20])], TODAY).compMedian,
        20,
    );
});

test("the number of sales includes those beyond the list", () => {
    const { saleCount } = figuresOfScan(sold([1, 2]), { same: 34, similar: 9 });
    assert.equal(saleCount, 36);
});

test("a sale from before the window is not among its number of sales", () => {
    assert.equal(
        figuresOfScan([...sold([1]), ...sold([2], 2900)]).saleCount,
        1,
    );
});

test("ninety sales in ninety days are seven a week", () => {
    assert.equal(figuresOfScan(sold([1]), { same: 89 }).salesPerWeek, 7);
});

test("similar sales give no weekly pace", () => {
    assert.equal(figuresOfScan(similar([1, 2, 3])).salesPerWeek, null);
});

test("added sales alone give no weekly pace", () => {
    const added = sold([1, 2, 3]).map(sale => ({ ...sale, origin: "added" }));
    assert.equal(figuresOfScan(added).salesPerWeek, null);
});
