import assert from "node:assert/strict";
import { test } from "node:test";
import { figuresOf, leadOf, textOf } from "./shop.js";

test("a measure may be said again on the other side", () => {
    assert.equal(
        textOf("February sales vs November sales"),
        textOf("February vs November sales"),
    );
});

test("the top of a cost is the highest, not the best", () => {
    assert.equal(leadOf("top platform by fees"), "Poshmark $30.00");
});

test("“where” fees are paid is a platform, not a store", () => {
    assert.equal(leadOf("where do I pay the most fees"), "Poshmark $30.00");
});

test("“did I list” is no request for a list", () => {
    assert.match(textOf("did I list anything in March"), /^You listed 2 items/);
});

test("“that made money” leaves losses out of a ranking", () => {
    assert.match(
        textOf("least profitable sale that made money"),
        /lowest of 3 sales at a profit/,
    );
});

test("what a platform paid is not what it was paid", () => {
    assert.equal(leadOf("How much did eBay pay me?"), "Paid to you $83.00");
});

test("profit before fees has the fees added back", () => {
    assert.equal(
        leadOf("What's my profit before fees?"),
        "Profit before fees $137.00",
    );
});

test("days with a sale are not days to sell", () => {
    assert.equal(
        leadOf("How many days did I sell something in March?"),
        "Days with a sale 2 days",
    );
});

test("a limit on the whole total gets a yes or a no", () => {
    assert.match(
        textOf("did I make over $80 in March"),
        /^No\. You made \$70\.00/,
    );
});

test("a measure asked of the winner does not pick the winner", () => {
    assert.equal(leadOf("the ROI on my biggest sale"), "Frye boots 42%");
});

test("a measure after “did my” does not pick the winner", () => {
    assert.equal(
        textOf("what did my best flip cost"),
        "You paid $10.00 for Nike Air Max 90.",
    );
});

test("a second question can ask about the winner", () => {
    assert.deepEqual(figuresOf("top category and what is its ROI"), [
        "Shoes $80.00",
        "ROI 100%",
    ]);
});

test("the platform of one sale is not a ranking of platforms", () => {
    assert.match(
        textOf("which platform was my best flip on"),
        /^Nike Air Max 90.*on eBay/,
    );
});

test("two states are counted apart", () => {
    assert.deepEqual(figuresOf("how many listed and unlisted"), [
        "Items 2",
        "Items 1",
    ]);
});

test("a figure for each item still ranks the groups", () => {
    assert.equal(
        leadOf("which platform has the best profit per item"),
        "Poshmark $25.00",
    );
});

test("the cost of selling is fees, not goods", () => {
    assert.equal(leadOf("what does it cost me to sell on eBay"), "Fees $12.00");
});

test("the most expensive platform is the one with the highest fees", () => {
    assert.equal(
        leadOf("which platform is the most expensive"),
        "Poshmark 19%",
    );
});

test("a closing “at” asks for a price", () => {
    assert.equal(
        leadOf("what do I sell shoes at"),
        "Average sold price $102.50",
    );
});

test("what a platform made me is my profit on it", () => {
    assert.equal(leadOf("how much did eBay make me"), "Profit $45.00");
});

test("a month that may be the best is ranked among all months", () => {
    assert.equal(leadOf("was February my best month"), "March 2027 $70.00");
});

test("“second best” skips the best", () => {
    assert.equal(leadOf("second best category"), "Clothing $20.00");
});

test("“best and worst” gives both", () => {
    assert.deepEqual(figuresOf("best and worst category"), [
        "Shoes $80.00",
        "Home & Kitchen −$5.00",
    ]);
});

test("“how many were profitable” counts the sales that made money", () => {
    assert.equal(leadOf("how many sales were profitable"), "Items sold 3");
});

test("the share that sold is of the items named", () => {
    assert.equal(
        leadOf("what percent of my clothing has sold"),
        "Share sold 33%",
    );
});

test("the share of sales that lost money is by count", () => {
    assert.equal(leadOf("what percent of sales lost money"), "Share 25%");
});

test("a change from one month to another compares the two", () => {
    assert.match(
        textOf("how did profit change from November to February"),
        /^Up by \$35\.00/,
    );
});

test("“best sell-through” is not “best selling”", () => {
    assert.equal(leadOf("category with the best sell through"), "Shoes 100%");
});

test("“over a month ago” is an age, not last month", () => {
    assert.match(
        textOf("unsold items bought over a month ago"),
        /^You have 1 item in stock for over 30 days/,
    );
});

test("“take in fees” is not revenue", () => {
    assert.equal(leadOf("what did Poshmark take in fees"), "Fees $30.00");
});

test("“the fees” are those of the last answer", () => {
    assert.equal(
        leadOf("biggest sale", "what were the fees"),
        "Frye boots $25.00",
    );
});

test("a month that is still running has not missed its goal", () => {
    assert.match(
        textOf("how many months did I miss my goal"),
        /profit goal in 0 months so far, and missed it in 1\./,
    );
});

test("a platform's fee rate is not its share of all fees", () => {
    assert.equal(
        leadOf("my fee percentage on eBay"),
        "Fees, share of sales 12%",
    );
});

test("the lowest group is not called a loss when it made money", () => {
    assert.match(
        textOf("which platforms lose money"),
        /^None lost money overall/,
    );
});

test("buying set against selling is not one period against another", () => {
    assert.match(
        textOf("did I sell more than I bought in March"),
        /^You made 2 sales in March 2027.*You bought 3 items in March 2027/,
    );
});

test("having to pay fees is no tax question", () => {
    assert.equal(
        textOf("how much did I have to pay in fees"),
        textOf("how much did I pay in fees"),
    );
});

const SAME_AS = {
    "by ROI which category is best": "best category by ROI",
    "profit wise how am I doing": "profit",
    "which one of my platforms has the lowest fees":
        "which platform has the lowest fees",
    "which platform has the highest profit per sale":
        "which platform has the highest average profit",
    "someone offered 50 for the coat, should I take it":
        "what if I take 50 for the coat",
    "how much was I paid": "my payout",
    "did anyone buy shoes in March": "did I sell shoes in March",
    "did sales fall": "are sales down",
    "may I see my sales": "my sales",
    "how much did I bring home": "my net profit",
    "have I ever lost money": "which sales lost money",
    "did I make over $40 on a sale": "what made over $40",
    "how old is my oldest item": "my oldest item",
    "what is my slowest moving inventory": "my oldest item",
    "how many items did I buy and sell in March":
        "did I buy more than I sold in March",
    "what sold for a profit": "which items made money",
    "what sold for the least profit": "least profitable sale",
    "what do I list clothing at": "average list price of clothing",
    "when did I last go to Goodwill": "my last buy at Goodwill",
    "where do I keep the lamp": "where is the lamp",
    "what do I need to list next": "what should I list next",
    "my net loss": "my net profit",
    "profit after returns": "profit",
    "profit without fees": "profit before fees",
};

for (const [question, plainer] of Object.entries(SAME_AS)) {
    test(`“${question}” means “${plainer}”`, () => {
        assert.notDeepEqual(figuresOf(question), []);
        assert.equal(textOf(question), textOf(plainer));
    });
}

test("a threshold may stand before its measure", () => {
    assert.match(textOf("did I make over 3 sales"), /^Yes\. You made 4 sales/);
});

test("selling more is a matter of the number of sales", () => {
    assert.match(textOf("did I sell more in February"), /^Up by 1: 1 sale in/);
});
