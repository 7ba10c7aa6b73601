import assert from "node:assert/strict";
import { test } from "node:test";
import { leadOf, textOf } from "./shop.js";

const NOT_UNDERSTOOD = {
    "two rankings at once": "highest ROI with lowest cost",
    "an item from each group": "best flip on each platform",
    "groups sorted by date": "newest category",
    "a limit on a group's total": "which platforms made over $40",
    "a limit on the whole total": "did I make over $60 in March",
    "a measure used as a filter": "how many sales had shipping",
    "a share of anything but revenue": "fees as a percent of profit",
    "sides that differ in two things": "shoes on eBay vs clothing on Poshmark",
    "a measure for each name": "profit on eBay and fees on Poshmark",
    "a measure for each period": "revenue in February and profit in March",
    "a comparison with no other side": "is this month better than usual",
    "a second question with its own ranking":
        "what did I make and what was my best sale",
    "two statuses added up": "how many listed and unlisted",
    "a median that is not worked out": "median ROI",
    "a total asked for as a date": "when did I lose money",
    "a price used as a filter": "do expensive items sell slower",
    "the cost of a whole trip": "what did I spend last time at Goodwill",
    "free shipping": "sales with free shipping",
    "days counted from the start": "profit in my first 90 days",
    "a goal for a week": "did I hit my goal last week",
    "a split of a fixed answer": "which platform hits my ROI target",
    "a selling platform used as a source": "what did I buy on eBay",
    "one period for two events": "profit from things bought and sold in March",
};

for (const [arrangement, question] of Object.entries(NOT_UNDERSTOOD)) {
    test(`a question with ${arrangement} is not answered as another`, () => {
        assert.match(textOf(question), /^I didn't understand how “.+” fits/);
    });
}

test("a follow-up to a refused question is not answered as a new one", () => {
    assert.match(
        textOf("how many views on eBay", "and on posh"),
        /ask this one in full/,
    );
});

test("a measure asked of the winner does not pick the winner", () => {
    assert.match(textOf("the ROI on my biggest sale"), /^Frye boots.*ROI: 42%/);
});

test("a measure after “did my” does not pick the winner", () => {
    assert.match(
        textOf("what did my best flip cost"),
        /^Nike Air Max 90.*Cost: \$10\.00/,
    );
});

test("a second question can ask about the winner", () => {
    assert.match(
        textOf("top category and what is its ROI"),
        /^Shoes is highest, with \$80\.00 profit and 100% ROI/,
    );
});

test("the platform of one sale is not a ranking of platforms", () => {
    assert.match(
        textOf("which platform was my best flip on"),
        /^Nike Air Max 90.*on eBay/,
    );
});

test("a figure for each item still ranks the groups", () => {
    assert.equal(
        leadOf("which platform has the best profit per item"),
        "Poshmark $25.00",
    );
});

test("the latest sales can be averaged", () => {
    assert.match(
        textOf("average price of my last 2 sales"),
        /come to \$55\.00 average sold price/,
    );
});

test("a month that may be the best is ranked among all months", () => {
    assert.equal(leadOf("was February my best month"), "March 2027 $70.00");
});

test("“second best” skips the best", () => {
    assert.match(textOf("second best category"), /^Clothing is second highest/);
});

test("“best and worst” gives both", () => {
    assert.match(
        textOf("best and worst category"),
        /Kitchen is lowest.*Shoes is highest/,
    );
});

test("“how many were profitable” counts the sales that made money", () => {
    assert.equal(leadOf("how many sales were profitable"), "Items 3");
});

test("the share that sold is of the items named", () => {
    assert.equal(
        leadOf("what percent of my clothing has sold"),
        "Items, share 33%",
    );
});

test("the share of sales that lost money is by count", () => {
    assert.equal(
        leadOf("what percent of sales lost money"),
        "Items, share 25%",
    );
});

test("a change from one month to another compares the two", () => {
    assert.match(
        textOf("how did profit change from February to March"),
        /^March 2027 has the higher profit, by \$40\.00/,
    );
});

test("“best sell-through” is not “best selling”", () => {
    assert.equal(leadOf("category with the best sell through"), "Shoes 100%");
});

test("“over a month ago” is an age, not last month", () => {
    assert.match(
        textOf("unsold items bought over a month ago"),
        /^1 item in stock held over 30 days/,
    );
});

test("“take in fees” is not revenue", () => {
    assert.equal(leadOf("what did Poshmark take in fees"), "Fees $30.00");
});

test("“the fees” are those of the last answer", () => {
    assert.equal(leadOf("biggest sale", "what were the fees"), "Fees $25.00");
});

test("a month that is still running has not missed its goal", () => {
    assert.match(
        textOf("how many months did I miss my goal"),
        /profit goal in 0 months and missed it in 1\./,
    );
});
