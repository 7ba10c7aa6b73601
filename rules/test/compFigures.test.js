import assert from "node:assert/strict";
import { test } from "node:test";
import { compFigures } from "../compFigures.js";
import { addDays } from "../dates.js";

const TODAY = "2027-01-07";
const sold = (prices, daysAgo = 0) =>
    prices.map(soldPrice => ({
        soldPrice,
        soldDate: addDays(TODAY, -daysAgo),
    }));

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

test("prices vary widely only when their middle half is spread out", () => {
    assert.equal(
        compFigures(sold([10, 50, 100, 150, 200]), TODAY).variesWidely,
        true,
    );
    assert.equal(
        compFigures(sold([10, 95, 100, 105, 200]), TODAY).variesWidely,
        false,
    );
});
