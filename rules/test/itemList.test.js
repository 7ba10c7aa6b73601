import assert from "node:assert/strict";
import { test } from "node:test";
import {
    ITEM_FILTERS,
    ITEM_ORDERS,
    searchOver,
    sortItems,
    usualValues,
} from "../itemList.js";
import { BLANK_ITEM } from "../items.js";

const item = (title, fields) => ({
    ...BLANK_ITEM,
    id: title,
    title,
    createdAt: "2026-07-01T00:00:00.000Z",
    ...fields,
});
const titles = items => items.map(({ title }) => title);

const STOCK = [
    item("Café table"),
    item("50% wool scarf"),
    item("500 piece puzzle"),
    item("SKU_12 cable"),
    item("Levi's jeans", { source: "Goodwill", notes: "Torn hem" }),
];

for (const [query, found] of [
    ["50%", "50% wool scarf"],
    ["_", "SKU_12 cable"],
    ["cafe", "Café table"],
    ["TABLE  café ", "Café table"],
    ["levi’s", "Levi's jeans"],
    ["goodwill torn", "Levi's jeans"],
]) {
    test(`a search for "${query}" finds only "${found}"`, () => {
        assert.deepEqual(titles(searchOver(STOCK)(query)), [found]);
    });
}

test("a search is text and never a pattern", () => {
    assert.deepEqual(searchOver(STOCK)(".*"), []);
});

test("a free find does not count as an unknown cost", () => {
    const items = [item("Free", { cost: 0 }), item("Imported", { cost: null })];
    assert.deepEqual(titles(items.filter(ITEM_FILTERS.unknownCost.matches)), [
        "Imported",
    ]);
});

test("of two items bought on one day, the one added last is the newest", () => {
    const purchaseDate = "2026-07-01";
    const items = [
        item("First", { purchaseDate }),
        item("Second", { purchaseDate, createdAt: "2026-07-01T09:00:00.000Z" }),
    ];
    assert.deepEqual(titles(sortItems(items, ITEM_ORDERS.newest)), [
        "Second",
        "First",
    ]);
});

test("an item without a date comes last in either direction", () => {
    const items = [
        item("Undated"),
        item("Dated", { purchaseDate: "2026-07-01" }),
    ];
    for (const order of [ITEM_ORDERS.newest, ITEM_ORDERS.oldest]) {
        assert.deepEqual(titles(sortItems(items, order)), ["Dated", "Undated"]);
    }
});

test("titles sort without regard to case or accents", () => {
    const items = [item("Zither"), item("étagère"), item("Fan")];
    assert.deepEqual(titles(sortItems(items, ITEM_ORDERS.title)), [
        "étagère",
        "Fan",
        "Zither",
    ]);
});

test("the most used source is suggested first", () => {
    const items = ["Garage", "", "Goodwill", "Goodwill"].map(source =>
        item("Mug", { source }),
    );
    assert.deepEqual(usualValues(items, "source"), ["Goodwill", "Garage"]);
});
