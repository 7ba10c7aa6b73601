import assert from "node:assert/strict";
import { test } from "node:test";
import {
    askWith,
    bought,
    figuresOf,
    ITEMS,
    leadOf,
    sold,
    textOf,
} from "./shop.js";

test("an answer states its filters and its period", () => {
    assert.equal(
        textOf("february poshmark footwear earnings"),
        "You made $30.00 profit on 1 sale in Shoes on Poshmark in February 2027.",
    );
});

test("with no period, an answer covers all time", () => {
    assert.match(
        textOf("what have I earned"),
        /\$95\.00 profit on 4 sales, all time/,
    );
});

test("ROI is total profit over total cost", () => {
    assert.equal(leadOf("return on investment"), "ROI 95%");
});

test("margin is profit over revenue", () => {
    assert.equal(leadOf("profit margin"), "Margin 38%");
});

test("spending counts what was bought in the period, sold or not", () => {
    assert.equal(leadOf("what did I spend in March"), "Cost $19.00");
});

test("cost of goods counts what was sold in the period", () => {
    assert.equal(leadOf("cost of goods in March"), "Cost of items sold $15.00");
});

test("what is paid to a platform is its fees", () => {
    assert.equal(leadOf("what have I paid Poshmark"), "Fees $30.00");
});

test("an expense as a percentage is of revenue", () => {
    assert.equal(leadOf("fees as a percentage"), "Fees, share of sales 16%");
});

test("an average is per sale", () => {
    assert.equal(leadOf("average profit"), "Profit a sale $23.75");
});

test("a rate spreads a total over its period", () => {
    assert.equal(leadOf("profit per week in February"), "Average a week $7.50");
});

test("a share is of all the sales like it", () => {
    assert.equal(leadOf("what portion of revenue is from eBay"), "Share 38%");
});

test("stock is valued at its list price, or else its cost", () => {
    assert.equal(leadOf("value of my stock"), "Value $146.00");
});

test("selling everything listed is estimated after each platform's fees", () => {
    assert.equal(
        leadOf("what would I make if it all sold"),
        "Estimated profit $88.00",
    );
});

test("days to sell is the median from listing to sale", () => {
    assert.equal(leadOf("how fast do things sell"), "Days to sell 20 days");
});

test("sell-through sets a period's sales against what is listed now", () => {
    assert.equal(leadOf("sell-through in March"), "Sell-through 50%");
});

test("buying and selling can be set side by side", () => {
    assert.deepEqual(figuresOf("what did I spend vs make in March"), [
        "Cost $19.00",
        "Profit $70.00",
    ]);
});

test("the break-even price covers the cost and the platform's fees", () => {
    assert.equal(leadOf("break even on the wool coat"), "Price $25.00");
});

test("of several like items, break-even is given for the one that cost the most", () => {
    const items = [
        ...ITEMS,
        bought("Navy coat", "Clothing", "", 4, "2027-03-01"),
    ];
    assert.match(
        askWith({ items }, "break even on the coat").text,
        /Pendleton wool coat at \$25\.00.*cost the most of 2 items/,
    );
});

test("an offer on a platform that the account lacks gets no figures", () => {
    assert.deepEqual(figuresOf("if I sell the coat for 50 on etsy"), []);
});

test("a wanted profit raises the lowest price", () => {
    assert.equal(
        leadOf("lowest I can go on the coat and still make $20"),
        "Price $50.00",
    );
});

test("an offer is worked out on the platform that is named", () => {
    assert.equal(
        leadOf("if I sell the coat for 50 on facebook"),
        "Profit $25.00",
    );
});

test("a goal answer gives what is left and the pace needed", () => {
    assert.match(
        textOf("how is my goal going"),
        /on track for your March 2027 profit goal.*\$30\.00 in 15 days, or \$2\.00 a day/,
    );
});

test("a past month is held against its own goal", () => {
    assert.match(
        textOf("did I reach my February goal"),
        /missed your February 2027 profit goal/,
    );
});

test("a month without a goal says so", () => {
    assert.match(textOf("January goal"), /no goal in January 2027/);
});

test("the ROI target is held against this month", () => {
    assert.match(
        textOf("is my ROI above my target"),
        /meeting your ROI target of 50%.*466%.*March 2027/,
    );
});

const uncosted = {
    ...bought("Atlas", "Books", "", 0, null),
    ...sold(500, "2027-03-03"),
    cost: null,
};

test("a sale of unknown cost is left out of profit, and the answer says so", () => {
    const { text } = askWith(
        { items: [...ITEMS, uncosted] },
        "profit in March",
    );
    assert.match(
        text,
        /\$70\.00 profit on 3 sales.*leaves out 1 sale without a cost/,
    );
});

test("profit is unknown, not zero, when no sale has a cost", () => {
    assert.equal(
        askWith({ items: [uncosted] }, "profit").figures[0].value,
        null,
    );
});
