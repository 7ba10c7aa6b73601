import assert from "node:assert/strict";
import { test } from "node:test";
import { askWith, itemsWith, leadOf, textOf } from "./shop.js";

const COAT = "Pendleton wool coat";
const SHELVED = { items: itemsWith(COAT, { bin: "A12", sku: "1042" }) };

test("stock in a past month is what was there at its end", () => {
    assert.equal(
        leadOf("How many items did I have in stock in December?"),
        "Items 2",
    );
});

test("past stock is valued as it was then", () => {
    assert.equal(
        leadOf("what was my inventory worth on Dec 31"),
        "Value $170.00",
    );
});

test("a month starts with the stock that the last one ended with", () => {
    assert.equal(leadOf("stock at cost at the start of March"), "Cost $30.00");
});

test("stock “a month ago” is counted on that very day", () => {
    assert.match(
        textOf("what was my stock worth a month ago"),
        /end of Feb 17, 2027/,
    );
});

test("stock that is from a period was bought in it", () => {
    assert.match(
        textOf("how much of my stock is from last year"),
        /^You have 1 item in stock bought in 2026/,
    );
});

test("“when” of several like items gives the latest one's date", () => {
    assert.match(
        textOf("when did I buy the nike"),
        /^Nike hoodie was bought on Mar 5.*latest of 2 items/,
    );
});

test("an item is found by its bin and SKU", () => {
    assert.equal(
        askWith(SHELVED, "where's the wool coat").text,
        `${COAT} is in Bin A12. Its SKU is 1042.`,
    );
});

test("an item without a bin says so", () => {
    assert.match(textOf("where is the lamp"), /^Brass lamp has no bin/);
});

test("where an item was bought is not where it is", () => {
    assert.match(
        askWith(SHELVED, "where did I buy the coat").text,
        /^Pendleton wool coat was bought.*from Goodwill/,
    );
});

test("a bin lists what is in it", () => {
    assert.equal(askWith(SHELVED, "what's in bin a12").figures[0].label, COAT);
});

test("bin A1 is not bin A12", () => {
    assert.deepEqual(askWith(SHELVED, "what's in bin a1").figures, []);
});

test("a SKU names its item", () => {
    assert.equal(askWith(SHELVED, "where is sku 1042").figures[0].label, COAT);
});

test("items without a cost are listed, sold or not", () => {
    const items = itemsWith("Frye boots", { cost: null });
    assert.equal(
        askWith({ items }, "which items have no cost").figures[0].itemId,
        "Frye boots",
    );
});

test("what to reprice starts with the longest listed", () => {
    assert.equal(
        textOf("what should I reprice"),
        `Start with ${COAT}, which has waited 120 days. You have 1 item listed over 90 days, with $20.00 tied up.`,
    );
});

test("what to list next is what has never been listed", () => {
    assert.equal(leadOf("what should I list next"), "Brass lamp 2 days");
});

test("stock without a cost has an unknown amount tied up", () => {
    const items = itemsWith("Brass lamp", { cost: null });
    assert.match(
        askWith({ items }, "what should I list next").text,
        /with an unknown amount tied up/,
    );
});
