import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { CAMERA, emptyStore, openStore, pricesFrom } from "./helpers.js";

const store = await openStore();
const { sell, lookUp } = store;
after(store.close);
beforeEach(() => emptyStore(store.db));

const WORDY_PHONE =
    "Apple iPhone 12 64GB Black Unlocked Smartphone A2172 Clean IMEI Battery Health 88 Light Scratches";
const SAME_PRODUCTS = [
    ["is far wordier", "Apple iPhone 12 64GB", WORDY_PHONE],
    ["leaves out the brand", "Apple iPhone 12 64GB", "iPhone 12 64GB Blue"],
    ["leaves out the kind", "Levi's 501 Jeans", "Levis 501 button fly"],
    [
        "has another waist and leg",
        "Levi's 501 Jeans 34x32",
        "Levi's 501 Jeans W31 L30",
    ],
    [
        "gives the unit of a bare number",
        "MacBook Air 13 2017",
        'MacBook Air 13.3" 2017',
    ],
    ["gives a capacity's unit", "Steam Deck 512", "Steam Deck 512GB"],
    ["gives a zoom's unit", "Canon EF-S 18-55", "Canon EF-S 18-55mm"],
    ["leaves out the unit", "Nikon Nikkor 50mm lens", "Nikon Nikkor 50 lens"],
    [
        "leads with its part number",
        "iPad Air 2",
        'Apple A1566 iPad Air 2 64GB 9.7"',
    ],
    [
        "adds its model's line",
        "Sony D-171 CD player black",
        "Sony Discman D-171 CD player",
    ],
    [
        "writes the aperture with an f",
        "Canon 50mm 1.8 STM",
        "Canon 50mm f/1.8 STM",
    ],
    [
        "writes the aperture as a ratio",
        "Canon 50mm F1.8 STM",
        "Canon 50mm 1:1.8 STM",
    ],
    [
        "puts its mount before its focal length",
        "Canon 50mm 1.8 STM",
        "Canon EF 50mm 1.8 STM",
    ],
    [
        "names a line without its maker",
        "Metroid Dread Nintendo Switch",
        "Metroid Dread (Switch)",
    ],
    ["spells the generation otherwise", "Sony A7 Mark 2", "Sony A7II body"],
];

for (const [how, title, otherTitle] of SAME_PRODUCTS) {
    test(`a listing that ${how} counts towards five comps`, async () => {
        await sell(title, pricesFrom(140, 3));
        await sell(otherTitle, pricesFrom(140, 2));

        assert.equal((await lookUp(title)).confidence, "high");
    });
}

test("differently worded listings of one product are all comps", async () => {
    const titles = [
        "Vintage Canon AE-1 35mm SLR Film Camera TESTED",
        "CANON AE1 35mm film camera, chrome",
        "Canon AE-1 SLR Film Camera with strap",
        "Canon AE 1 35 mm Camera Japan",
        "Film Camera Canon AE-1 35mm manual focus",
    ];
    for (const title of titles) await sell(title, [140]);

    assert.deepEqual((await lookUp(CAMERA)).titles, titles.sort());
});

async function sellScattered(title) {
    const prices = {
        faded: 45,
        workwear: 60,
        Seattle: 75,
        hunting: 95,
        rugged: 120,
    };
    for (const [word, price] of Object.entries(prices))
        await sell(`${title} ${word}`, [price]);
}

test("five plainly worded sales are confident, though their prices scatter", async () => {
    await sellScattered("Filson Mackinaw Vest");

    assert.equal((await lookUp("filson mackinaw vest")).confidence, "high");
});

test("plainly worded sales are only similar if max buy would lose on the cheap ones", async () => {
    const prices = {
        rugged: 42,
        warm: 45,
        thick: 100,
        handsome: 110,
        sturdy: 120,
    };
    for (const [word, price] of Object.entries(prices))
        await sell(`Filson Mackinaw Vest ${word}`, [price]);

    assert.equal((await lookUp("filson mackinaw vest")).match, "similar");
});

test("scattered sales that mostly add the same name are only similar", async () => {
    await sell("Filson Mackinaw Vest Alaskan", [45, 60, 95, 120]);
    await sell("Filson Mackinaw Vest rugged", [75]);

    assert.equal((await lookUp("filson mackinaw vest")).match, "similar");
});

test("a tersely listed accessory does not hide the product's own sales", async () => {
    await sell("iPhone 12 case", pricesFrom(5));
    await sell(WORDY_PHONE, pricesFrom(200));

    assert.deepEqual((await lookUp("iphone 12")).titles, [WORDY_PHONE]);
});

test("two words that open wordy listings of one kind name a product", async () => {
    for (const rest of [
        "complete bowling tennis boxing",
        "Selects scratch free resurfaced",
        "game disc and cardboard sleeve",
        "NTSC family party favourite",
        "game clean quick dispatch",
    ]) {
        await sell(`Wii Sports ${rest}`, [20]);
    }

    assert.equal((await lookUp("wii sports")).confidence, "high");
});

test("a console's name is enough by itself", async () => {
    for (const colour of ["Indigo", "Jet", "Platinum", "Spice", "Pearl"])
        await sell(`Nintendo GameCube ${colour} Console`, [80]);

    assert.equal((await lookUp("gamecube")).confidence, "high");
});
