import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { storeSales } from "../support/marketData.js";
import {
    CAMERA,
    daysAgo,
    emptyStore,
    openStore,
    pricesFrom,
} from "./helpers.js";

const { db, sell, lookUp, close } = await openStore();
after(close);
beforeEach(() => emptyStore(db));

const HOODIE = "Champion Reverse Weave Hoodie";
const SHOE = "Converse Chuck 70";

async function sellHoodies() {
    await sell(HOODIE, pricesFrom(50, 25), { condition: "Brand New" });
    await sell(HOODIE, pricesFrom(20, 5), {
        condition: "Pre-Owned",
        soldDate: daysAgo(40),
    });
}

async function sellShoes() {
    await sell(`${SHOE} canvas shoes`, pricesFrom(40));
    await sell(`${SHOE} Comme des Garçons`, pricesFrom(120, 30));
}

test("the condition is applied before the comps are cut to twenty", async () => {
    await sellHoodies();

    const { compCount, compMedian } = await lookUp(HOODIE, {
        condition: "used",
    });

    assert.deepEqual(
        { compCount, compMedian },
        { compCount: 5, compMedian: 22_00 },
    );
});

for (const condition of ["used", "new"]) {
    test(`a sale that states no condition counts as ${condition}`, async () => {
        await sell(HOODIE, pricesFrom(20));

        assert.equal((await lookUp(HOODIE, { condition })).confidence, "high");
    });
}

test("sales in the other condition alone are similar, and say so", async () => {
    await sell(`${HOODIE} NWT`, pricesFrom(50));

    const { match, doubt } = await lookUp(HOODIE, { condition: "used" });

    assert.deepEqual(
        { match, doubt },
        { match: "similar", doubt: "condition" },
    );
});

test("the count of sales is the true one, not the twenty that are kept", async () => {
    await sellHoodies();

    assert.deepEqual((await lookUp(HOODIE)).saleCounts, {
        same: 30,
        similar: 0,
        isPartial: false,
    });
});

test("a count that the search may have cut short is marked as partial", async () => {
    const sale = {
        soldPrice: 140_00,
        currency: "USD",
        soldDate: daysAgo(2),
        platform: "eBay",
    };
    await storeSales(
        db,
        Array.from({ length: 200 }, (_, n) => ({
            ...sale,
            title: `${CAMERA} #${90_000 + n}`,
        })),
    );

    assert.equal((await lookUp(CAMERA)).saleCounts.isPartial, true);
});

test("a vague title keeps all its sales, as similar ones", async () => {
    for (const number of pricesFrom(60_100, 8))
        await sell(`Playmobil ${number} set`, [25]);

    const { compCount, match, doubt } = await lookUp("playmobil set");

    assert.deepEqual(
        { compCount, match, doubt },
        { compCount: 8, match: "similar", doubt: "vague" },
    );
});

test("a title that covers several products offers each, its own first", async () => {
    await sellShoes();

    assert.deepEqual((await lookUp("converse chuck 70")).choices, [
        { title: "converse chuck 70", label: SHOE },
        { title: `${SHOE} Comme des Garçons`, label: "Comme des Garçons" },
    ]);
});

test("a choice's title finds that product's own sales", async () => {
    await sellShoes();
    const [, choice] = (await lookUp(SHOE)).choices;

    assert.deepEqual((await lookUp(choice.title)).titles, [
        `${SHOE} Comme des Garçons`,
    ]);
});

test("a range with no product of its own asks which model it is", async () => {
    for (const [model, price] of [
        [505, 20],
        [517, 30],
        [550, 15],
    ])
        await sell(`Levi's ${model} jeans`, pricesFrom(price));

    const { doubt, choices } = await lookUp("levis jeans");

    assert.deepEqual(
        { doubt, labels: choices.map(({ label }) => label).sort() },
        { doubt: "mixed", labels: ["505", "517", "550"] },
    );
});

test("a title with one product has no choices", async () => {
    await sell(CAMERA, pricesFrom(140));

    assert.deepEqual((await lookUp("canon ae1")).choices, []);
});

test("a machine has one comp among the sales of its parts", async () => {
    const machine = "1931 Brenner hand crank loom in pine crate, weaves well";
    for (const part of [
        "side drawer",
        "iron wheel and axle",
        "brass handle",
        "belt pulley",
        "tension rod",
    ])
        await sell(`Antique Brenner hand crank loom ${part}`, [15]);
    await sell(machine, [210]);

    assert.deepEqual((await lookUp("Brenner hand crank loom")).titles, [
        machine,
    ]);
});

for (const [what, typed, sold] of [
    ["a game", "gran turismo ps3", "Sony PS3 320GB Console Gran Turismo"],
    ["an accessory", "nikon d90 charger", "Nikon D90 camera with charger"],
    ["a second device", "wii controller", "Wii Console 2 Controllers"],
    ["a part in a bundle", "wii charger", "Wii bundle charger games"],
    ["a component", "radeon 6800 fan", "Radeon 6800 Nitro Gaming triple fan"],
    ["a copy", "Eames lounge chair replica", "Eames lounge chair"],
]) {
    test(`${what} is not even similar to the thing that it goes with`, async () => {
        await sell(sold, pricesFrom(200));

        assert.equal((await lookUp(typed)).compCount, 0);
    });
}

test("a listing that names no kind is of the usual one", async () => {
    await sell("Nikon Z6 camera", [700]);
    await sell("Nikon Z6", pricesFrom(700));

    assert.equal((await lookUp("nikon z6 lens")).compCount, 0);
});

test("a product that is only ever sold as a listed part has similar sales", async () => {
    await sell("MXR Phase 90 pedal", pricesFrom(50));

    assert.equal((await lookUp("mxr phase 90")).match, "similar");
});

test("a rare model is not confidently priced from its common sibling", async () => {
    await sell("Pyrex 475 Gooseberry Casserole", pricesFrom(80));

    assert.equal(
        (await lookUp("Pyrex 475 Atomic Eyes Casserole")).match,
        "similar",
    );
});

test("the brand and kind outrank the size", async () => {
    await sell("Filson vest size 38", pricesFrom(90, 3));
    await sell("Gap vest size 44", pricesFrom(10));

    assert.deepEqual((await lookUp("filson vest size 44")).titles, [
        "Filson vest size 38",
    ]);
});

for (const [typed, sold] of [
    ["tnf fleece jacket", "The North Face Fleece Jacket"],
    ["polo rl oxford shirt", "Ralph Lauren Oxford Shirt"],
    ["brooks bros blazer", "Brooks Brothers Blazer"],
    ["switch lite", "Nintendo Switch Lite Console"],
    ["ipod nano 3rd gen", "iPod Nano 3rd Generation"],
]) {
    test(`"${typed}" is understood`, async () => {
        await sell(sold, pricesFrom(30));

        assert.equal((await lookUp(typed)).confidence, "high");
    });
}
