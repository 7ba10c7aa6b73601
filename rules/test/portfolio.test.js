import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays } from "../dates.js";
import { earlierListingsAfter } from "../earlierListings.js";
import { portfolioHistory, portfolioOf } from "../portfolio.js";
import { refunded, sold, stocked } from "./support/business.js";

const TODAY = "2027-01-05";

const historyOf = (items, returns = []) =>
    portfolioHistory({ items, returns }, TODAY);
const valuesOf = (items, returns) =>
    historyOf(items, returns).map(point => point.portfolioValue);

const LISTED = stocked({
    status: "listed",
    listPrice: 5000,
    listedDate: "2027-01-02",
});

function edited(item, changes, day) {
    const after = { ...item, ...changes };
    return {
        ...after,
        earlierListings: earlierListingsAfter(item, after, day),
    };
}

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
        holds(valuesOf(items), items),
    );
    fc.assert(property, { seed: 8, numRuns: 300 });
}

test("an item is worth its cost until it is listed, and nothing once it is sold", () => {
    const item = sold({ listPrice: 4500, listedDate: "2027-01-03" });
    assert.deepEqual(valuesOf([item]), [1000, 1000, 4500, 4500, 0]);
});

test("an imported sale with no purchase date counts from its listing", () => {
    const item = sold({
        createdAt: `${TODAY}T12:00:00.000Z`,
        purchaseDate: null,
        listPrice: 4500,
        listedDate: "2027-01-03",
    });
    assert.deepEqual(valuesOf([item]), [4500, 4500, 0]);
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
        (values, items) => (values.at(-1) ?? 0) === portfolioOf(items).value,
    );
});

test("a history never falls below zero", () => {
    assertOfEveryHistory(values => values.every(value => value >= 0));
});

test("a history goes back ten years at most", () => {
    const [first] = historyOf([stocked({ purchaseDate: "1950-01-01" })]);
    assert.deepEqual(first, { date: "2017-01-04", portfolioValue: 1000 });
});

test("each markdown counts from the day that it was made", () => {
    const once = edited(LISTED, { listPrice: 4000 }, "2027-01-03");
    const twice = edited(once, { listPrice: 3000 }, "2027-01-04");
    assert.deepEqual(valuesOf([twice]), [1000, 5000, 4000, 3000, 3000]);
});

test("a price that is changed twice in a day leaves no trace of the first change", () => {
    const once = edited(LISTED, { listPrice: 4000 }, "2027-01-04");
    const twice = edited(once, { listPrice: 3000 }, "2027-01-04");
    assert.deepEqual(valuesOf([twice]), [1000, 5000, 5000, 3000, 3000]);
});

test("a list price with a slipped decimal point leaves the line once it is corrected", () => {
    const corrected = edited(
        { ...LISTED, listPrice: 1299_00 },
        { listPrice: 12_99 },
        TODAY,
    );
    assert.deepEqual(valuesOf([corrected]), [1000, 1299, 1299, 1299, 1299]);
});

test("listing an item again leaves its earlier listing in the line", () => {
    const relisted = edited(
        { ...LISTED, status: "unsold" },
        { status: "listed", listedDate: "2027-01-04" },
        "2027-01-04",
    );
    assert.deepEqual(valuesOf([relisted]), [1000, 5000, 5000, 5000, 5000]);
});

test("a removed item leaves the line on the day of its removal", () => {
    assert.deepEqual(
        valuesOf([stocked({ removedDate: "2027-01-03" })]),
        [1000, 1000, 0, 0, 0],
    );
});

test("a restocked item is out of the line from its sale until its return", () => {
    const returns = [
        refunded({
            date: "2027-01-04",
            restock: true,
            sale: { soldDate: "2027-01-02" },
        }),
    ];
    assert.deepEqual(valuesOf([stocked()], returns), [1000, 0, 0, 1000, 1000]);
});

const SINCE_AUTUMN = {
    ...LISTED,
    purchaseDate: "2026-10-01",
    listedDate: "2026-10-01",
    editedAt: { listPrice: "2026-10-01T12:00:00.000Z" },
};

test("a clearance at a tenth of a months-old price leaves the days before it", () => {
    const cleared = edited(SINCE_AUTUMN, { listPrice: 500 }, TODAY);
    assert.deepEqual(valuesOf([cleared]).slice(-2), [5000, 500]);
});

test("a price that is put to a tenth within days was a slip", () => {
    const corrected = edited(SINCE_AUTUMN, { listPrice: 500 }, "2026-10-03");
    assert.equal(valuesOf([corrected])[0], 500);
});

test("a season of daily markdowns leaves the first price in the line", () => {
    let item = SINCE_AUTUMN;
    for (let days = 1; days <= 90; days++) {
        const day = addDays(item.listedDate, days);
        item = edited(item, { listPrice: 5000 - days }, day);
    }
    assert.equal(valuesOf([item])[0], 5000);
});
