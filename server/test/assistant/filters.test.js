import assert from "node:assert/strict";
import { test } from "node:test";
import { askWith, figuresOf, itemsWith, leadOf, textOf } from "./shop.js";

test("part of a name finds it", () => {
    assert.equal(leadOf("kitchen profit"), "Profit −$5.00");
});

test("a title word and a category narrow each other", () => {
    assert.equal(
        leadOf("what did I pay for nike shoes"),
        "Nike Air Max 90 $10.00",
    );
});

test("a title made of ordinary words is still a title", () => {
    assert.equal(leadOf("profit on air max 90"), "Nike Air Max 90 $50.00");
});

test("a store named with an ordinary word is found after “at”", () => {
    assert.equal(leadOf("what did I spend at target"), "Cost $15.00");
});

test("a name that is a platform and a source is the source when buying", () => {
    assert.match(
        textOf("what did I buy on facebook"),
        /from Facebook Marketplace/,
    );
});

test("a negation covers every name in its list", () => {
    assert.equal(leadOf("profit except shoes and clothing"), "Profit −$5.00");
});

test("“not sold” means in stock", () => {
    assert.equal(leadOf("how many haven't sold"), "Items 3");
});

test("“not listed” means never listed", () => {
    assert.equal(leadOf("what haven't I listed"), "Brass lamp 2 days");
});

test("an amount limits the measure beside it", () => {
    assert.equal(leadOf("how many made over $25"), "Items sold 2");
});

test("“at least” includes the amount itself", () => {
    assert.equal(leadOf("how many sold for at least 80"), "Items sold 2");
});

test("each period dates the event beside it", () => {
    assert.deepEqual(figuresOf("items bought in February and sold in March"), [
        "Nike Air Max 90 $50.00",
    ]);
});

test("an item that has not sold says where it stands", () => {
    assert.match(
        textOf("has the coat sold"),
        /hasn't sold.*listed on Poshmark at \$100\.00/,
    );
});

test("a typo is forgiven, and the answer says how it was read", () => {
    assert.match(
        textOf("cost of the pendelton"),
        /\$20\.00.*I read “pendelton” as “pendleton”/,
    );
});

const PERIODS = {
    yesterday: "Mar 16, 2027",
    "the day before yesterday": "Mar 15, 2027",
    "last week": "Mar 8 to Mar 14, 2027",
    "in the past week": "Mar 11 to Mar 17, 2027",
    "over the weekend": "Mar 13 to Mar 14, 2027",
    "on friday": "Mar 12, 2027",
    "in april": "April 2026",
    "last march": "March 2026",
    "for the fourth quarter": "Q4 2026",
    "since black friday": "Nov 27, 2026 to Mar 17, 2027",
    "nov-feb": "Nov 1, 2026 to Feb 28, 2027",
    "between 12/20 and 1/5": "Dec 20, 2026 to Jan 5, 2027",
    "through february": "up to Feb 28, 2027",
    "in january and february": "Jan 1 to Feb 28, 2027",
    "since the start of the year": "Jan 1 to Mar 17, 2027",
    "over 2026": "in 2026",
    "the week before christmas": "Dec 18 to Dec 24, 2026",
    "before 2027": "up to Dec 31, 2026",
};

for (const [words, dates] of Object.entries(PERIODS)) {
    test(`“${words}” means ${dates}`, () => {
        assert.match(textOf(`revenue ${words}`), new RegExp(` ${dates}\\.$`));
    });
}

test("an account in pounds puts the day first", () => {
    assert.match(
        askWith({ currency: "GBP" }, "revenue on 2/3").text,
        /Mar 2, 2027/,
    );
});

test("the catalogue's other name for a kind of thing finds it", () => {
    assert.equal(leadOf("profit on trainers"), "Profit $80.00");
});

test("an amount with thousands stays in one piece", () => {
    assert.equal(leadOf("how many sold for under $1,200.50"), "Items sold 4");
});

test("an item listed on two platforms counts on each", () => {
    const items = itemsWith("Pendleton wool coat", {
        listedOn: { Poshmark: true, eBay: true },
    });
    assert.equal(
        askWith({ items }, "how many are listed on eBay").figures[0].value,
        1,
    );
});

test("a typo is read as a word that means something by itself", () => {
    assert.match(textOf("shiping in March"), /I read “shiping” as “shipping”/);
});
