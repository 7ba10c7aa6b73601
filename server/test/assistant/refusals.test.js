import assert from "node:assert/strict";
import { test } from "node:test";
import { SUGGESTED_QUESTIONS } from "@tagworth/rules/assistant";
import fc from "fast-check";
import { SHAPES } from "../../src/assistant/shapes/index.js";
import { ask, askWith, figuresOf, ITEMS, textOf } from "./shop.js";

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
    const items = [{ ...ITEMS[0], title: "Scarpa climbing shoes" }];
    assert.match(
        askWith({ items }, "are my fees climbing").text,
        /didn't understand “climbing”/,
    );
});

test("time in business is not answered with days to sell", () => {
    assert.match(
        textOf("how long have I been selling"),
        /^Bob Ross mug sold on Nov 27, 2026/,
    );
});

test("cash in hand is not answered with the value of stock", () => {
    assert.deepEqual(figuresOf("how much cash do I have"), []);
});

test("cash that is in stock is not taken for a balance", () => {
    assert.match(
        textOf("how much cash do I have tied up"),
        /^You have \$34\.00 tied up/,
    );
});

test("a short word is not respelled into another product", () => {
    assert.match(textOf("profit on books"), /didn't understand “books”/);
});

test("a platform that the account lacks has no sales", () => {
    assert.match(
        textOf("Etsy profit"),
        /^You have no sales on Etsy.*isn't one of your platforms/,
    );
});

test("an unknown period is not taken for all time", () => {
    assert.match(textOf("profit since easter"), /didn't understand .*“easter”/);
});

test("a date that does not exist is not understood", () => {
    assert.match(textOf("profit on 2/31"), /didn't understand/);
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
not,vs,and,it,those,what about,if,should,goal,break even,trend,sell through,over $20,60 days,5,constructor,
expenses,net,returns,miles,taxes,in stock,end of last year,no cost,donated,mark down,brand,my,second,week,take,get,have,2030`.split(
        /,\s*/,
    );
const jumble = fc
    .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 5 })
    .map(words => words.join(" "));
const SEEDED = { seed: 1, numRuns: 150 };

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

test("every example of a shape has an answer with figures", () => {
    for (const question of SHAPES.flatMap(shape => shape.examples ?? []))
        assert.notDeepEqual(figuresOf(question), [], question);
});

test("a refusal quotes the word that was left over", () => {
    assert.match(textOf("median ROI"), /can't fit “median”/);
});

test("a refusal offers the nearest question, with the same name and period", () => {
    assert.equal(
        ask("median ROI on ebay in march").suggestions[0],
        "What's my ROI on eBay in march?",
    );
});

test("every question that a refusal offers can be answered", () => {
    fc.assert(
        fc.property(jumble, question => {
            for (const offered of ask(`${question} zorp`).suggestions)
                assert.equal(ask(offered).suggestions, undefined, offered);
        }),
        { ...SEEDED, numRuns: 40 },
    );
});
