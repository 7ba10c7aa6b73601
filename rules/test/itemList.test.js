import assert from "node:assert/strict";
import { test } from "node:test";
import { ITEM_ORDERS, sortItems, usualValues } from "../itemList.js";
import { BLANK_ITEM } from "../items.js";
import { searchOver } from "../itemSearch.js";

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

const SHELVED = [
    item("Lamp", { bin: "A1", sku: "TW-10" }),
    item("Vase", { bin: "A12", sku: "TW-100" }),
    item("Galaxy A12 phone"),
    item("Mug", { notes: "In a1, at the back" }),
    item("Rug", { bin: "Shelf 2" }),
    item("2 stools", { bin: "Shelf 12" }),
];

for (const [query, found] of [
    ["a1", ["Lamp", "Mug"]],
    ["bin A1", ["Lamp"]],
    ["tw-10", ["Lamp"]],
    ["shelf 2", ["Rug"]],
    ["shelf", ["Rug", "2 stools"]],
    ["vase a12", ["Vase"]],
    ["vase a1", []],
]) {
    test(`a bin or SKU matches whole: "${query}" finds [${found}]`, () => {
        assert.deepEqual(titles(searchOver(SHELVED)(query)), found);
    });
}

test("SEK 90 does not rank above $70", () => {
    const items = [
        item("Krona", { cost: 90_00, currency: "SEK" }),
        item("Cheap", { cost: 1_00, currency: "USD" }),
        item("Dear", { cost: 70_00, currency: "USD" }),
    ];
    assert.deepEqual(
        titles(sortItems(items, ITEM_ORDERS.cost, { currency: "USD" })),
        ["Dear", "Cheap", "Krona"],
    );
});

test("bins sort in shelf order, with unshelved items last", () => {
    const items = ["", "A10", "b1", "a2"].map(bin => item(bin, { bin }));
    assert.deepEqual(titles(sortItems(items, ITEM_ORDERS.bin)), [
        "a2",
        "A10",
        "b1",
        "",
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
