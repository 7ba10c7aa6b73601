import assert from "node:assert/strict";
import { test } from "node:test";
import { figuresOf, leadOf, textOf } from "./shop.js";

const NOT_UNDERSTOOD = {
    "two rankings at once": "highest ROI with lowest cost",
    "a ranking within a winner": "worst of my best category",
    "an item from each group": "best flip on each platform",
    "an item from every group": "top item on every platform",
    "two groupings": "best platform for each category",
    "groups sorted by date": "newest category",
    "a count of groups": "how many months was I profitable",
    "a limit on a group's total": "which platforms made over $40",
    "a measure used as a filter": "how many sales had shipping",
    "a share of anything but revenue": "fees as a percent of profit",
    "sides that differ in two things": "shoes on eBay vs clothing on Poshmark",
    "a name for each period": "eBay in February vs Poshmark in March",
    "a measure for each name": "profit on eBay and fees on Poshmark",
    "a measure for each period": "revenue in February and profit in March",
    "sales on one side and fees on the other": "January sales vs March fees",
    "a period that may cover one half or both":
        "how many did I sell and what did I make in March",
    "a comparison with no other side": "is this month better than usual",
    "a median that is not worked out": "median ROI",
    "a sum of two measures": "profit plus fees",
    "a price used as a filter": "do expensive items sell slower",
    "the cost of a whole trip": "what did I spend last time at Goodwill",
    "free shipping": "sales with free shipping",
    "a negation with nothing to turn": "profit without shipping",
    "a number with no role": "profit 45",
    "days counted from the start": "profit in my first 90 days",
    "days without a sale": "how many days did I not sell anything",
    "the future": "what will my profit be in May",
    "what is possible": "how much can I spend this month",
    "a goal for a week": "did I hit my goal last week",
    "a split of a fixed answer": "which platform hits my ROI target",
    "a selling platform used as a source": "what did I buy on eBay",
    "a source used as a place to sell": "what did I sell at the estate sale",
    "a source that pays": "how much did Goodwill pay me",
    "only the days with a sale": "what did I make per day I sold something",
    "two platforms at once": "how many are listed on both eBay and Poshmark",
    "expenses of one platform": "expenses on eBay",
    "past listings": "how many items did I have listed in January",
    "one period for two events": "profit from things bought and sold in March",
    "a measure of several winners": "profit on my top 2 categories",
    "a platform that earns": "how much did eBay make",
    "a platform that refunds": "how much did eBay refund me",
    "a move between platforms": "how many items did I move to eBay",
    "a count of hauls": "how many hauls did I do",
    "a verb that would be filler": "how many items are out",
    "a number that may be money or a count": "did I sell over 30 in March",
    "stock that went": "how much inventory did I go through last month",
    "the origin of stock": "where did my stock come from",
    "the cost of an action": "how much does it cost to list on eBay",
    "a claim about every item": "did everything sell",
    "a last day that is not yesterday": "what was my last day with a sale",
    "a claim about every platform": "did I sell on every platform",
    "a claim about each sale": "did I make a profit on each sale",
    "the time to sell out": "how long to sell everything",
    "an action that is yet to come": "how many items to buy",
    "a period counted from a winner": "the day before my best day",
    "a period counted from an event": "the month before I sold shoes",
    "a winner from each period": "best sale in March vs February",
    "a condition on ranked groups": "worst month that made money",
    "two months that are not compared": "profit in November and February",
    "“up to” a month": "sales up to March",
    "a period with an open end": "sales from February on",
    "sales “off” a platform": "how much have I sold off eBay",
    "items that resemble another": "items like my best sale",
    "items that sold beside others": "what sold with shoes",
    "selling out": "what sold out",
    "the cost of shipping that is yet to come": "how much to ship everything",
    "a price that no sale had": "lowest price I never sold at",
    "a measure on each side": "January spending vs March fees",
    "purchases on one side and sales on the other":
        "February purchases vs March sales",
    "another kind of name on each side": "shoes in February vs eBay in March",
    "a ratio the other way up": "revenue as a percent of fees",
    "a rate the other way up": "days per sale",
    "a measure said twice": "fees on my fees",
    "two names that are no list": "profit on eBay on Poshmark",
    "a name beside one that is left out": "profit on eBay not Poshmark",
    "a preposition that attaches nothing": "sales with shipping",
    "a preposition that turns the meaning": "what is out of stock",
    "a negation of something other than goods": "how long did I not sell",
    "what did not sell in a period": "what did I not sell in February",
    "a store that does the buying": "how much did Goodwill spend",
    "a rank used as a verb": "how many sales did I record",
};

for (const [arrangement, question] of Object.entries(NOT_UNDERSTOOD)) {
    test(`a question with ${arrangement} is not answered as another`, () => {
        assert.deepEqual(figuresOf(question), []);
    });
}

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
