import assert from "node:assert/strict";
import { test } from "node:test";
import { figuresOf, leadOf, textOf } from "./shop.js";

test("a new name replaces its like and keeps the period", () => {
    assert.equal(
        leadOf("eBay revenue in March", "how about posh"),
        "Revenue $30.00",
    );
});

test("a new period keeps the names", () => {
    assert.equal(leadOf("revenue from shoes", "february?"), "Revenue $125.00");
});

test("a new measure keeps the filters", () => {
    assert.equal(
        leadOf("eBay revenue in March", "and the fees?"),
        "Fees $10.00",
    );
});

test("a new measure keeps the ranking", () => {
    assert.equal(leadOf("top source", "by ROI"), "Goodwill 500%");
});

test("a new rank keeps the grouping", () => {
    assert.equal(
        leadOf("top category", "and the weakest one"),
        "Home & Kitchen −$5.00",
    );
});

test("“it” is the item that came first", () => {
    assert.equal(
        leadOf("biggest sale", "what did it cost"),
        "Frye boots $70.00",
    );
});

test("“those” are the items of the last answer", () => {
    assert.equal(
        leadOf("what did I buy in March", "how many of those sold"),
        "Items sold 1",
    );
});

test("“there” is the store that won, not only its sales", () => {
    assert.equal(
        leadOf("source with the best ROI", "what have I spent there"),
        "Cost $36.00",
    );
});

test("a price alone is an offer on the last item", () => {
    assert.equal(
        leadOf("is the coat listed", "what if I take 50"),
        "Profit $20.00",
    );
});

test("a whole question starts afresh", () => {
    assert.equal(
        leadOf("eBay revenue in March", "what is my profit"),
        "Profit $95.00",
    );
});

test("“that” inside a question does not point back", () => {
    assert.equal(
        leadOf("biggest sale", "how many items that sold"),
        "Items sold 4",
    );
});

test("a follow-up that was not understood can be tried again", () => {
    assert.equal(
        leadOf("eBay revenue in March", "and zorp?", "and posh?"),
        "Revenue $30.00",
    );
});

test("“those” with nothing before it is asked about", () => {
    assert.match(textOf("what did those cost"), /ask the question in full/);
});

test("a follow-up to a refused question is not answered as a new one", () => {
    assert.match(
        textOf("how many views on eBay", "and on posh"),
        /ask the question in full/,
    );
});

test("a period of sales is not carried over to the stock", () => {
    assert.equal(
        leadOf("profit in January", "and what's my stock worth"),
        "Value $146.00",
    );
});

test("“vs” keeps the last question as one side", () => {
    assert.match(
        textOf("revenue on eBay", "vs posh"),
        /^Poshmark leads, with \$155\.00.*eBay has \$95\.00/,
    );
});

test("a question that opens with “monthly” starts afresh", () => {
    assert.match(
        textOf("eBay revenue", "monthly profit"),
        /\$95\.00 profit, all time/,
    );
});

test("“break that down” splits the last figure", () => {
    assert.equal(
        leadOf("revenue in March", "break that down by platform"),
        "eBay $80.00",
    );
});

test("“how does that compare” compares the last figure", () => {
    assert.match(
        textOf("revenue in February", "how does that compare to November"),
        /^Up by \$110\.00/,
    );
});

test("“it” is still the item after a question about its cost", () => {
    assert.equal(
        leadOf("what did the coat cost", "break even on it"),
        "Price $25.00",
    );
});

test("a filter that the last question can't take is not answered with profit", () => {
    assert.deepEqual(figuresOf("what did I spend", "what about eBay"), []);
});

test("a comparison that the last question can't take is not answered with profit", () => {
    assert.deepEqual(figuresOf("my inventory value", "vs last month"), []);
});

test("a name narrows a comparison with the month before", () => {
    assert.match(
        textOf("fees in March", "and the month before", "what about eBay"),
        /^Up by \$10\.00: \$10\.00 in fees so far on eBay/,
    );
});

test("“top 3” after a cost lists the highest", () => {
    assert.equal(leadOf("my fees", "top 3"), "Frye boots $25.00");
});

test("“the month before” keeps the last measure and period", () => {
    assert.match(
        textOf("fees in February", "the month before"),
        /\$25\.00 in fees in February 2027, against/,
    );
});

test("a bare filter that the last question can't take does not start afresh", () => {
    assert.deepEqual(figuresOf("what did I spend", "on eBay"), []);
});

test("a ranking is not dropped to make a comparison fit", () => {
    assert.deepEqual(figuresOf("best platform", "vs last month"), []);
});

test("a follow-up that asks nothing is refused", () => {
    assert.deepEqual(figuresOf("fees in February", "and now"), []);
});

test("“is that good” after a cost is not answered with profit", () => {
    assert.deepEqual(figuresOf("fees in February", "is that good"), []);
});
