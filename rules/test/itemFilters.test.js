import assert from "node:assert/strict";
import { test } from "node:test";
import { addDays } from "../dates.js";
import { filterChoices, filterItems, NO_FILTERS } from "../itemFilters.js";
import { cashTiedUp } from "../staleStock.js";
import { sold, stocked } from "./support/business.js";

const TODAY = "2027-06-01";
const REMOVED = { removedDate: TODAY, removalReason: "lost" };

const listedFor = (days, fields) =>
    stocked({ status: "listed", listedDate: addDays(TODAY, -days), ...fields });
const filtered = (items, filters) =>
    filterItems(items, { ...NO_FILTERS, ...filters }, TODAY);

for (const days of [30, 60, 90]) {
    test(`listed over ${days} days starts on day ${days + 1}`, () => {
        const items = [listedFor(days), listedFor(days + 1)];
        assert.deepEqual(filtered(items, { need: `over${days}` }), [items[1]]);
    });
}

test("a sold, unsold or removed item is not a stale listing", () => {
    const items = [{ status: "sold" }, { status: "unsold" }, REMOVED].map(
        fields => listedFor(99, fields),
    );
    assert.deepEqual(filtered(items, { need: "over30" }), []);
});

test("a listing without a date ages from the day that it was entered", () => {
    const item = stocked({
        status: "listed",
        createdAt: "2027-01-01T12:00:00.000Z",
    });
    assert.deepEqual(filtered([item], { need: "over90" }), [item]);
});

test("never listed leaves out an item whose listing ended, and one that was removed", () => {
    const items = [
        stocked(),
        listedFor(9, { status: "unsold" }),
        stocked(REMOVED),
    ];
    assert.deepEqual(filtered(items, { need: "neverListed" }), [items[0]]);
});

test("a free find does not count as an unknown cost", () => {
    const items = [stocked({ cost: 0 }), stocked({ cost: null })];
    assert.deepEqual(filtered(items, { need: "unknownCost" }), [items[1]]);
});

test("the filter for bin A1 takes a1 and not A12", () => {
    const items = [stocked({ bin: "a1" }), stocked({ bin: "A12" })];
    assert.deepEqual(filtered(items, { bin: "A1" }), [items[0]]);
});

test("a platform's filter takes an item that is cross-listed there, until it sells elsewhere", () => {
    const onBoth = {
        platformId: "ebay",
        listedOn: { ebay: true, depop: true },
    };
    const items = [listedFor(1, onBoth), sold(onBoth)];
    assert.deepEqual(filtered(items, { platformId: "depop" }), [items[0]]);
});

test("each bin is counted within the other filters", () => {
    const items = [
        listedFor(40, { bin: "A1" }),
        listedFor(1, { bin: "A1" }),
        listedFor(1, { bin: "B1" }),
    ];
    const filters = { ...NO_FILTERS, need: "over30" };
    const bins = filterChoices("bin", items, { filters, today: TODAY });
    assert.deepEqual(
        bins.map(choice => [choice.name, choice.items.length]),
        [["A1", 1]],
    );
});

test("cash tied up is the cost of the stock in one currency", () => {
    const items = [
        stocked({ cost: 7_00 }),
        stocked({ cost: null }),
        stocked({ currency: "SEK" }),
        sold(),
    ];
    assert.equal(cashTiedUp(items, "USD"), 7_00);
});
