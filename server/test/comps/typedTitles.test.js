import assert from "node:assert/strict";
import { after, test } from "node:test";
import { CAMERA, openStore, pricesFrom } from "./helpers.js";

const store = await openStore();
const { sell, lookUp } = store;
after(store.close);

const JEANS = "Levi's 501 Original Fit Jeans";
const GAME = "Pokémon Emerald Game Boy Advance";
const DISH = "CorningWare Blue Cornflower Casserole";
const SHIRT = "Pendleton Wool Board Shirt";
const OTHERS = [
    "Lilly Pulitzer Shift Dress",
    "Catan Board Game",
    "Cannon Bath Towel",
    "Dress",
    "Shrek",
];
for (const title of [CAMERA, JEANS, GAME, DISH, SHIRT, ...OTHERS])
    await sell(title, pricesFrom(40));

for (const [typed, title] of [
    ["canon ae1", CAMERA],
    ["cannon ae1", CAMERA],
    ["vintage CANON AE 1 camera tested works", CAMERA],
    ["canon ae1 no box", CAMERA],
    ["levis 501", JEANS],
    ["Levi’s 501 jean size 32", JEANS],
    ["pokemon emerald", GAME],
    ["pokmon emreald gameboy", GAME],
    ["corning ware cornflower", DISH],
    ["Pendelton wool shirt", SHIRT],
    ["shrek", "Shrek"],
]) {
    test(`"${typed}" finds the sales of ${title}`, async () => {
        const { titles, compCount } = await lookUp(typed);

        assert.deepEqual(
            { titles, compCount },
            { titles: [title], compCount: 6 },
        );
    });
}

for (const [what, typed] of [
    ["a kind of thing", "camera"],
    ["a kind in two words", "board game"],
    ["a kind that sellers use as a whole title", "dress"],
    ["a colour and a kind", "blue casserole"],
    ["a narrower kind", "shift dress"],
    ["a measure and a kind", "35mm camera"],
    ["a brand", "Pendleton"],
    ["a brand in two words", "Lilly Pulitzer"],
    ["a brand and a kind that is priced by model", "Canon film camera"],
    ["one word of a longer title", "towel"],
]) {
    test(`${what} finds sales but is never confident`, async () => {
        const { compCount, confidence } = await lookUp(typed);

        assert.ok(compCount > 0);
        assert.equal(confidence, "low");
    });
}

test("an unlisted brand is known by its listings having little else in common", async () => {
    for (const rest of [
        "alpine hooded ski parka down filled",
        "canvas messenger satchel brass buckle strapless",
        "merino crew hiking socks cushioned heel",
        "titanium folding camp stove piezo igniter",
        "quilted picnic blanket waterproof tartan backing",
    ]) {
        await sell(`Harlow Finch ${rest}`, [30]);
    }

    assert.equal((await lookUp("Harlow Finch")).confidence, "low");
});

test("a range whose listings name different models is never confident", async () => {
    for (const model of [3400, 5480, 5590, 7280, 7490])
        await sell(`Dell Latitude ${model} Laptop`, [200]);

    assert.equal((await lookUp("Dell Latitude")).confidence, "low");
});

test("an unlisted brand and a kind are enough when listings lead with the brand", async () => {
    await sell("Norvane Slim Straight Jeans", pricesFrom(30));

    assert.equal((await lookUp("Norvane jeans")).confidence, "high");
});
