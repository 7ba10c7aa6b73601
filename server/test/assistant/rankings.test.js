import assert from "node:assert/strict";
import { test } from "node:test";
import { answer } from "../../src/assistant/answerer.js";
import {
    askWith,
    figuresOf,
    itemsWith,
    leadOf,
    summaryWith,
    textOf,
} from "./shop.js";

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
        /^You have 1 item in stock and held for over 90 days/,
    );
});

test("two names are compared", () => {
    assert.match(
        textOf("Poshmark or eBay"),
        /^Poshmark leads, with \$50\.00 profit.*eBay has \$45\.00/,
    );
});

test("one name is judged against everything else", () => {
    assert.match(
        textOf("are shoes worthwhile"),
        /\$40\.00 a sale, against \$7\.50 a sale on everything else/,
    );
});

test("the same time last year ends on the same day", () => {
    assert.match(
        textOf("profit vs the same time last year"),
        /\$0\.00 profit from Jan 1 to Mar 17, 2026/,
    );
});

test("a running month is set against the same days of the last, as in Analytics", () => {
    const items = itemsWith("Frye boots", {
        soldDate: "2027-02-25",
        soldPrice: 500_00,
    });
    assert.match(
        askWith({ items }, "Am I up or down from last month?").text,
        /^Up by \$70\.00.*Feb 1 to Feb 17/,
    );
});

test("on its last day, a short month is set against all of the one before, as in Analytics", () => {
    const summary = { ...summaryWith({}), today: "2027-02-28" };
    const { text } = answer({ question: "this month vs last month", summary });
    assert.match(text, /in January 2027\.$/);
});

test("“up in” a past month sets it against the month before it", () => {
    assert.deepEqual(figuresOf("were sales up in February"), [
        "February 2027 $125.00",
        "January 2027 $0.00",
    ]);
});

test("brands are ranked from the titles", () => {
    assert.equal(leadOf("best brand"), "Nike $50.00");
});

test("“by” names the measure to rank by", () => {
    assert.equal(leadOf("best source by ROI"), "Goodwill 500%");
});

test("“more on weekends” compares the days of the week", () => {
    assert.equal(leadOf("do I make more on weekends"), "Tuesdays $50.00");
});

test("a month against last year is against that month of it", () => {
    assert.deepEqual(figuresOf("February vs last year"), [
        "February 2027 $30.00",
        "February 2026 $0.00",
    ]);
});
