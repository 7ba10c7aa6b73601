import assert from "node:assert/strict";
import { test } from "node:test";
import { SUGGESTED_QUESTIONS } from "@tagworth/rules/assistant";
import fc from "fast-check";
import { askWith, figuresOf, ITEMS, textOf } from "./shop.js";

test("a store that the account never used is named, not ignored", () => {
    assert.match(textOf("profit from Plato's"), /didn't understand “platos”/);
});

test("a store is not mistaken for a word in a title", () => {
    assert.match(
        textOf("what did I spend at Ross"),
        /didn't understand “ross”/,
    );
});

test("a verb is not mistaken for a word in a title", () => {
    const items = [{ ...ITEMS[0], title: "Hoka running shoes" }];
    assert.match(
        askWith({ items }, "what are fees running").text,
        /didn't understand “running”/,
    );
});

test("time in business is not answered with days to sell", () => {
    assert.match(
        textOf("how long have I been selling"),
        /doesn't record when you started/,
    );
});

test("cash in hand is not answered with the value of stock", () => {
    assert.match(textOf("how much cash do I have"), /doesn't record bank/);
});

test("cash that is in stock is not taken for a balance", () => {
    assert.match(textOf("how much cash do I have tied up"), /^\$34\.00 spent/);
});

test("a short word is not respelled into another product", () => {
    assert.match(textOf("profit on books"), /didn't understand “books”/);
});

test("a platform that the account lacks has no sales", () => {
    assert.match(
        textOf("Etsy profit"),
        /^No sales on Etsy.*isn't one of your platforms/,
    );
});

test("an unknown period is not taken for all time", () => {
    assert.match(
        textOf("profit since easter"),
        /didn't understand “since easter”/,
    );
});

test("a date that does not exist is not understood", () => {
    assert.match(textOf("profit on 2/31"), /didn't understand/);
});

test("a negation with nothing to turn is not dropped", () => {
    assert.match(textOf("profit without fees"), /didn't understand “without”/);
});

test("a number with no role is not dropped", () => {
    assert.match(textOf("profit 45"), /didn't understand “45”/);
});

test("two groupings are not cut down to one", () => {
    assert.match(
        textOf("best platform for each category"),
        /one thing at a time/,
    );
});

test("past stock is not answered with today's", () => {
    assert.match(textOf("inventory value last month"), /as it is today/);
});

test("the future is not answered with the past", () => {
    assert.match(textOf("what will my profit be in May"), /can't predict/);
});

test("investment advice is declined", () => {
    assert.match(
        textOf("is gold a smart investment"),
        /can't give investment advice/,
    );
});

test("tax advice is declined", () => {
    assert.match(textOf("can I deduct my shipping"), /can't give tax advice/);
});

test("legal advice is declined", () => {
    assert.match(textOf("is it legal to sell Nike"), /can't give legal advice/);
});

test("what is not recorded is not answered with what is", () => {
    assert.match(textOf("how many views on my listings"), /doesn't record/);
});

test("every suggested question has an answer with figures", () => {
    for (const question of SUGGESTED_QUESTIONS)
        assert.notDeepEqual(figuresOf(question), [], question);
});

const WORDS =
    `how many,how much,what,where,when,profit,roi,fees,cost,worth,sold,bought,listed,unsold,stale,lost,best,worst,oldest,fastest,last,more,
average,percent,per month,by month,platform,source,weekday,ebay,etsy,shoes,nike,coat,goodwill,march,last year,all time,before 2027,the month before,
not,vs,and,it,those,what about,if,should,goal,break even,trend,sell through,over $20,60 days,5,constructor`.split(
        /,\s*/,
    );
const jumble = fc
    .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 5 })
    .map(words => words.join(" "));
const SEEDED = { seed: 1, numRuns: 300 };

test("any jumble of known words gets a readable reply, in an empty shop too", () => {
    fc.assert(
        fc.property(
            fc.constantFrom(ITEMS, []),
            jumble,
            jumble,
            (items, ...questions) => {
                const { text, figures } = askWith({ items }, ...questions);
                assert.doesNotMatch(
                    [text, ...figures.map(figure => figure.text)].join(" "),
                    /undefined|NaN|null|Invalid|Infinity|false/,
                );
            },
        ),
        SEEDED,
    );
});

test("a question with an unknown word never gets figures", () => {
    fc.assert(
        fc.property(jumble, jumble, (before, after) => {
            assert.deepEqual(figuresOf(`${before} zorp ${after}`), []);
        }),
        SEEDED,
    );
});
