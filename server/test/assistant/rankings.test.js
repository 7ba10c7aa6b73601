import assert from "node:assert/strict";
import { test } from "node:test";
import { figuresOf, leadOf, textOf } from "./shop.js";

test("the best is the most profitable", () => {
    assert.equal(leadOf("top category"), "Shoes $80.00");
});

test("the worst can be a loss", () => {
    assert.equal(leadOf("weakest source"), "Target −$5.00");
});

test("selling the most is a count", () => {
    assert.equal(leadOf("what do I sell most of"), "Shoes 2");
});

test("the fastest has the fewest days", () => {
    assert.equal(leadOf("what moves quickest"), "Clothing 4 days");
});

test("spellings of one store are one group", () => {
    assert.equal(leadOf("where do I buy the most"), "Goodwill 3");
});

test("the biggest sale is by price, not profit", () => {
    assert.equal(leadOf("biggest sale"), "Frye boots $125.00");
});

test("a number sets the length of a list", () => {
    assert.deepEqual(figuresOf("two best flips"), [
        "Nike Air Max 90 $50.00",
        "Frye boots $30.00",
    ]);
});

test("the latest sale is by date", () => {
    assert.equal(leadOf("most recent sale"), "Free People dress $20.00");
});

test("months come in order, with the empty ones", () => {
    assert.deepEqual(figuresOf("monthly profit this year"), [
        "January 2027 $0.00",
        "February 2027 $30.00",
        "March 2027 $70.00",
    ]);
});

test("a tie is called a tie", () => {
    assert.match(textOf("which platform has the most sales"), /ties with/);
});

test("stale stock states its threshold", () => {
    assert.match(
        textOf("anything stale"),
        /^1 item in stock held over 90 days/,
    );
});

test("two names are compared", () => {
    assert.match(
        textOf("Poshmark or eBay"),
        /^Poshmark has the higher profit, by \$5\.00, all time/,
    );
});

test("one name is judged against everything else", () => {
    assert.deepEqual(figuresOf("are shoes worthwhile"), [
        "Shoes $40.00",
        "Everything else $7.50",
    ]);
});

test("a past period is compared with the present one", () => {
    assert.match(
        textOf("am I making more than last month"),
        /March 2027 has the higher profit, by \$40\.00.*isn't over yet/,
    );
});

test("the same time last year ends on the same day", () => {
    assert.match(
        textOf("profit vs the same time last year"),
        /Jan 1 to Mar 17, 2026: 0 sales/,
    );
});
