import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../dates.js";
import { portfolioHistory, portfolioLine, portfolioOf } from "../portfolio.js";
import { sold, stocked } from "./support/business.js";

const TODAY = "2027-01-05";

const valuesOf = points => points.map(point => point.portfolioValue);

// Dates in any order, missing or in the future, as imports and slips of the thumb leave them.
const anyDate = fc
    .integer({ min: -8, max: 3 })
    .map(days => addDays(TODAY, days));
const anyItems = fc.array(
    fc
        .record({
            cost: fc.option(fc.nat(5000)),
            listPrice: fc.option(fc.nat(5000)),
            purchaseDate: fc.option(anyDate),
            listedDate: fc.option(anyDate),
            soldDate: fc.option(anyDate, { freq: 2 }),
        })
        .map(fields => (fields.soldDate ? sold(fields) : stocked(fields))),
);

function assertOfEveryHistory(holds) {
    const property = fc.property(anyItems, items =>
        holds(valuesOf(portfolioHistory(items, null, TODAY)), items),
    );
    fc.assert(property, { seed: 8, numRuns: 300 });
}

test("an item is worth its cost until it is listed, and nothing once it is sold", () => {
    const item = sold({ listPrice: 4500, listedDate: "2027-01-03" });
    assert.deepEqual(
        valuesOf(portfolioHistory([item], null, TODAY)),
        [1000, 1000, 4500, 4500, 0],
    );
});

test("an item with neither a list price nor a cost is counted as left out", () => {
    const { value, unvaluedCount } = portfolioOf([
        stocked(),
        stocked({ cost: null }),
    ]);
    assert.deepEqual([value, unvaluedCount], [1000, 1]);
});

test("a history always ends at the portfolio's value now", () => {
    assertOfEveryHistory(
        (values, items) => values.at(-1) === portfolioOf(items).value,
    );
});

test("a history never falls below zero", () => {
    assertOfEveryHistory(values => values.every(value => value >= 0));
});

test("a history goes back ten years at most", () => {
    const [first] = portfolioHistory(
        [stocked({ purchaseDate: "1950-01-01" })],
        null,
        TODAY,
    );
    assert.deepEqual(first, { date: "2017-01-04", portfolioValue: 1000 });
});

test("the line keeps the recorded days, and takes later ones and today from the items", () => {
    const snapshots = [
        { date: "2027-01-03", portfolioValue: 777 },
        { date: TODAY, portfolioValue: 777 },
    ];
    assert.deepEqual(
        valuesOf(portfolioLine([stocked()], snapshots, TODAY)),
        [777, 1000, 1000],
    );
});
