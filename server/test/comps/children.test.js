import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { emptyStore, openStore, pricesFrom } from "./helpers.js";

const store = await openStore();
const { sell, lookUp } = store;
after(store.close);
beforeEach(() => emptyStore(store.db));

const JACKET = "Patagonia Nano Puff Jacket";
const SHOE = "Nike Dunk Low Panda";

for (const [how, adults, childs] of [
    ["a word", JACKET, `${JACKET} Boys`],
    [
        "a word beside only a brand",
        "Converse Chuck Taylor",
        "Converse Chuck Taylor toddler",
    ],
    ["a word beside only a line", "Jordan 4 Bred", "Jordan 4 Bred kids"],
    ["a word beside only a name", SHOE, "Dunk Low Panda toddler"],
    [
        "a word beside a hero",
        "Gap Spider-Man Hoodie",
        "Gap Spider-Man Hoodie Boys",
    ],
    [
        "a word beside a band",
        "Beach Boys Tour T-Shirt Men's",
        "Beach Boys Tour T-Shirt toddler",
    ],
    [
        "a word on sports gear",
        "Rawlings Sandlot Baseball Glove",
        "Rawlings Sandlot Baseball Glove Youth",
    ],
    ["a youth size", SHOE, `${SHOE} Size 5.5Y`],
    ["a youth size beside a woman's", SHOE, `${SHOE} 6Y / Women's 7.5`],
    ["its school", SHOE, `${SHOE} (GS)`],
    ["a toddler's shoe size", SHOE, `${SHOE} size 8C`],
    ["a toddler's size", JACKET, `${JACKET} size 4T`],
    ["an age", JACKET, `${JACKET} 12-18 months`],
]) {
    test(`a child's thing, told by ${how}, is no comp for an adult's`, async () => {
        await sell(adults, pricesFrom(60, 3));
        await sell(childs, pricesFrom(55));

        assert.deepEqual((await lookUp(adults)).titles, [adults]);
    });

    test(`a child's thing, told by ${how}, gets no confidence from an adult's`, async () => {
        await sell(adults, pricesFrom(60));

        assert.equal((await lookUp(childs)).confidence, "low");
    });
}

for (const [what, title, otherTitle] of [
    ["a colour", JACKET, `${JACKET} baby blue`],
    [
        "a wool",
        "Eileen Fisher Alpaca Cardigan",
        "Eileen Fisher Baby Alpaca Cardigan",
    ],
    [
        "a name on a man's shirt",
        "Pet Sounds T-Shirt",
        "Pet Sounds Beach Boys T-Shirt Men's",
    ],
    [
        "a name that both titles have",
        "Beach Boys Pet Sounds T-Shirt",
        "Beach Boys Pet Sounds T-Shirt Men's",
    ],
    [
        "half of a word",
        "Free People Babydoll Dress",
        "Free People Baby Doll Dress",
    ],
    [
        "a narrow width",
        "Frye Harness Boots",
        "Frye Harness Boots Men's size 10C",
    ],
    ["a watch's warranty", "Seiko SKX007", "Seiko SKX007 12 months warranty"],
]) {
    test(`${what} makes nothing a child's`, async () => {
        await sell(title, pricesFrom(60, 3));
        await sell(otherTitle, pricesFrom(60, 2));

        assert.equal((await lookUp(title)).confidence, "high");
    });
}

test("children's sizes of one shoe are comps of each other", async () => {
    await sell(`${SHOE} GS`, pricesFrom(40, 3));
    await sell(`${SHOE} Youth`, pricesFrom(40, 2));

    assert.equal((await lookUp(`${SHOE} 6y`)).confidence, "high");
});

test("a toddler's shoe gets no confidence from a youth's", async () => {
    await sell(`${SHOE} size 6Y`, pricesFrom(70));

    assert.equal((await lookUp(`${SHOE} toddler`)).confidence, "low");
});
