import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { CAMERA, emptyStore, openStore, pricesFrom } from "./helpers.js";

const store = await openStore();
const { sell, lookUp } = store;
after(store.close);
beforeEach(() => emptyStore(store.db));

const CARD = "1980 Topps Rickey Henderson Rookie Card";
const OTHER_PRODUCTS = [
    ["a lot", CAMERA, `Lot of 3 ${CAMERA}s`],
    ["several at once", CARD, `3x ${CARD}`],
    [
        "a much larger set",
        "Waterford Lismore Goblets set of 2",
        "Waterford Lismore Goblets set of 12",
    ],
    ["a broken one", CAMERA, `${CAMERA} not working`],
    ["an empty box", CAMERA, `${CAMERA} BOX ONLY`],
    ["an accessory", CAMERA, `${CAMERA} Strap`],
    ["something made for it", CAMERA, `Grip for ${CAMERA}`],
    ["a graded copy", CARD, `${CARD} PSA9`],
    ["a pick-your-own listing", CARD, `${CARD} you pick`],
    [
        "another generation",
        "Sony Alpha A7 Camera Body",
        "Sony Alpha A7II Camera Body",
    ],
    [
        "a generation written as a mark",
        "Canon 5D Camera Body",
        "Canon 5D Mk2 Camera Body",
    ],
    [
        "a model with a letter added",
        "Sony Alpha A7 Camera Body",
        "Sony Alpha A7R Camera Body",
    ],
    [
        "a model whose letter stands elsewhere",
        "1893-S Morgan Dollar",
        "1893-O Morgan Dollar U.S. Mint",
    ],
    [
        "a model whose number stands elsewhere",
        "Sony PlayStation 4 Console",
        "Sony PlayStation 5 Console 4K",
    ],
    ["a collaboration", "Vans Old Skool shoes", "Vans Old Skool Supreme shoes"],
    ["two labels together", "Adidas Gazelle", "Adidas Gucci Gazelle"],
    [
        "a special edition",
        "Nintendo 3DS Console",
        "Nintendo 3DS Console Zelda Edition",
    ],
    ["a bundle", "Nintendo 3DS Console", "Nintendo 3DS Console Bundle"],
    ["an imitation", "Stickley Morris Chair", "Stickley style Morris Chair"],
    [
        "the original of an imitation",
        "Stickley style Morris Chair",
        "Stickley Morris Chair",
    ],
    ["a copy", CARD, `${CARD} reproduction`],
    [
        "another garment of its line",
        "Patagonia Nano Puff Jacket",
        "Patagonia Nano Puff Vest",
    ],
    [
        "another line of its brand",
        "Nike white leather mid shoes",
        "Nike Air Jordan white leather mid",
    ],
    [
        "a laptop that has the processor",
        "AMD Ryzen 5 5600H",
        "Lenovo 82JW Legion AMD Ryzen 5 5600H 16GB 512GB",
    ],
    [
        "a laptop that comes with the accessory",
        "Wacom stylus",
        "Wacom MobileStudio Core i7 Quadro 16GB RAM 512GB SSD 15 inch UHD stylus",
    ],
    ["a capacity with its model's number", "iPhone 16", "iPhone 16GB"],
    [
        "a film format with its model's number",
        "Olympus 35 camera",
        "Olympus Stylus 35mm camera",
    ],
    [
        "a zoom that ends where it begins",
        "Canon 55-250 lens",
        "Canon 18-55mm lens",
    ],
    ["a faster lens", "Canon EF 50mm f/1.8 lens", "Canon EF 50mm f/1.4 lens"],
    [
        "a camera that came with the lens",
        "Canon FD 50mm 1.8",
        "Canon AE-1 camera FD 50mm 1.8",
    ],
    ["a sequel", "Shrek Widescreen DVD", "Shrek 2 Widescreen DVD"],
    [
        "another capacity",
        "Chanel No 5 Eau de Parfum 100ml",
        "Chanel No 5 Eau de Parfum 7.5ml",
    ],
    ["a game for a console", "Xbox 360", "Halo 3 Xbox 360"],
    ["another model", CAMERA, "Canon A-1 35mm Film Camera"],
    [
        "another model number",
        "Pyrex 403 Butterprint Mixing Bowl",
        "Pyrex 402 Butterprint Mixing Bowl",
    ],
    [
        "a model that only mentions it",
        "Nikon D3500 camera",
        "Nikon D3100 camera D3500",
    ],
    ["a plainer model", "Canon AE-1 Program 35mm Film Camera", CAMERA],
    [
        "another of its series",
        "Nintendo Game Boy Advance Pokémon Ruby",
        "Nintendo Game Boy Advance Pokémon Emerald",
    ],
];

for (const [what, title, otherTitle] of OTHER_PRODUCTS) {
    test(`${what} is no comp beside a product's own sales`, async () => {
        await sell(title, pricesFrom(140, 3));
        await sell(otherTitle, pricesFrom(300));

        assert.deepEqual((await lookUp(title)).titles, [title]);
    });

    test(`${what} alone never makes a product confident`, async () => {
        await sell(otherTitle, pricesFrom(300));

        assert.equal((await lookUp(title)).confidence, "low");
    });
}

test("a sale whose condition is for parts is no comp", async () => {
    await sell(CAMERA, pricesFrom(30), {
        condition: "For parts or not working",
    });

    assert.equal((await lookUp(CAMERA)).compCount, 0);
});

test("a broken item is priced from broken ones", async () => {
    await sell(CAMERA, pricesFrom(140));
    await sell(`${CAMERA} for parts`, pricesFrom(30));

    assert.deepEqual((await lookUp("Canon AE-1 for parts")).titles, [
        `${CAMERA} for parts`,
    ]);
});

test("a longer title with a price of its own is another product", async () => {
    await sell("Nintendo Wii Sports", pricesFrom(20, 3));
    await sell("Nintendo Wii Sports Resort", pricesFrom(35, 10));

    assert.deepEqual((await lookUp("Nintendo Wii Sports")).titles, [
        "Nintendo Wii Sports",
    ]);
});

test("a short title is priced from the plainer of two products that hold it", async () => {
    await sell(CAMERA, pricesFrom(140));
    await sell("Canon AE-1 Program 35mm Film Camera", pricesFrom(200));

    assert.deepEqual((await lookUp("canon ae1")).titles, [CAMERA]);
});

test("five sales with every word of the title leave out those that lack one", async () => {
    const shoe = "Air Jordan 1 Retro High Off White";
    await sell(`${shoe} Chicago`, pricesFrom(2500, 5));
    await sell(`${shoe} Blue`, pricesFrom(900));

    assert.deepEqual(
        (await lookUp("air jordan 1 high off white chicago")).titles,
        [`${shoe} Chicago`],
    );
});

for (const [what, title, otherTitle] of [
    ["no brand", "Tiffany 925 heart ring", "925 heart ring"],
    ["another brand", "Sony 50mm prime lens", "Canon 50mm prime lens"],
    ["another kind", "Tiffany 925 heart ring", "Tiffany 925 heart necklace"],
]) {
    test(`the same number with ${what} is no comp, even at the same price`, async () => {
        await sell(title, pricesFrom(140, 3));
        await sell(otherTitle, pricesFrom(140, 3));

        assert.deepEqual((await lookUp(title)).titles, [title]);
    });
}

test("loose matches whose prices disagree are all given, as similar sales", async () => {
    const prices = {
        brass: 20,
        nickel: 35,
        plated: 60,
        railroad: 240,
        hunter: 400,
        platinum: 1800,
    };
    for (const [word, price] of Object.entries(prices))
        await sell(`Elgin Pocket Watch ${word}`, [price]);

    const { compCount, match } = await lookUp("Elgin Pocket Watch");

    assert.deepEqual({ compCount, match }, { compCount: 6, match: "similar" });
});

test("a game gets no price from listings that share only its system", async () => {
    await sell("PlayStation 4 Glacier Mailed Promptly", pricesFrom(180));

    assert.equal((await lookUp("ps4 gravity rush")).compCount, 0);
});

test("a game gets no price from another thing that it came with", async () => {
    await sell(
        "Sapphire Nitro Radeon RX 6800 OC Triple Gravity Rush",
        pricesFrom(600),
    );

    assert.equal((await lookUp("ps4 gravity rush")).compCount, 0);
});

test("a garment gets no price from the device whose name is on it", async () => {
    await sell("Sony PlayStation 4 Console", pricesFrom(180));

    assert.equal((await lookUp("playstation 4 hoodie")).compCount, 0);
});

test("one sale with a short title's name does not make comps of those without it", async () => {
    await sell("Vans Old Skool Bandana", [60]);
    for (const colour of ["black", "navy", "red", "green", "white", "grey"])
        await sell(`Vans Old Skool ${colour}`, [60]);

    assert.equal((await lookUp("vans old skool bandana")).confidence, "low");
});

test("two sales with a short title's name are not made up to five by others", async () => {
    await sell("Vans Old Skool Bandana", pricesFrom(60, 2));
    for (const colour of ["black", "navy", "red"])
        await sell(`Vans Old Skool ${colour}`, [60]);

    assert.equal((await lookUp("vans old skool bandana")).confidence, "low");
});

test("a numbered size that no sale has is never confident", async () => {
    await sell("Wagner 12 Inch Cast Iron Skillet", pricesFrom(60, 12));

    assert.equal(
        (await lookUp("wagner cast iron skillet 6")).confidence,
        "low",
    );
});

test("another brand is no comp where nearly every sale of the kind is the wanted brand's", async () => {
    for (const colour of ["black", "navy", "red", "green", "white", "grey"])
        await sell(`Champion hoodie ${colour}`, [20]);
    await sell("Gucci hoodie", pricesFrom(400, 2));

    const { compCount, choices } = await lookUp("champion hoodie");

    assert.deepEqual({ compCount, choices }, { compCount: 6, choices: [] });
});

test("a name that several generations of console share is not enough by itself", async () => {
    for (const word of ["Tidy", "Quiet", "Nippy", "Loaded", "Cherished"])
        await sell(`Sony PlayStation ${word} Console`, [400]);

    assert.equal((await lookUp("playstation")).confidence, "low");
});
