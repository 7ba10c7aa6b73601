import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isSameProduct } from "../../src/catalogue/compare.js";
import { readListing, readProduct } from "../../src/catalogue/listing.js";
import { BRANDS } from "../../src/catalogue/lists/brands.js";
import { nameIn } from "../../src/catalogue/names.js";

test("sellers' chatter is in no field of a product", () => {
    assert.deepEqual(
        readProduct(
            "RARE Vintage Nikon FM2 camera, tested! Free fast shipping",
        ),
        readProduct("Nikon FM2 camera"),
    );
});

for (const [what, title, field, value] of [
    ["a brand's nickname", "TNF Nuptse jacket", "brands", ["thenorthface"]],
    ["a model however it is spaced", "Nikon FM 2", "models", ["fm2"]],
    ["the last of its first nouns", "Filson wool sweater vest", "kind", "vest"],
    ["a sequel", "Rocky II VHS", "variants", ["rocky.2"]],
    [
        "a generation after the kind",
        "Pixel 6 phone Pro",
        "variants",
        ["pixel.6", "pixel.6.pro"],
    ],
    [
        "a box after a model's letter",
        "Xbox Series X box only",
        "forms",
        ["empty"],
    ],
    ["a named edition", "Monopoly Alaska Edition", "editions", ["alaska"]],
    [
        "an unlisted collaborator",
        "Vans x Peanuts shoes",
        "editions",
        ["peanut"],
    ],
    [
        "any maker's collaborator",
        "Yeti x Huckberry mug",
        "editions",
        ["huckberry"],
    ],
    [
        "a model that opens like a generation",
        "Texas Instruments TI 89",
        "models",
        ["ti89"],
    ],
    ["no imitation in a style number", "Coach style 9966 bag", "variants", []],
    [
        "no model in a garment's bare size",
        "Gap shirt white 15.5 34",
        "models",
        [],
    ],
    ["no model in a men's size", "Asics Kayano mens 11", "models", []],
    ["a model after a shoe's name", "Nike shoes Air Max 95", "models", ["95"]],
    ["counted extras", "Wii console 2 controllers", "kind", "gameconsole"],
    [
        "extras after a device and a dash",
        "Nikon D90 camera - strap",
        "parts",
        [],
    ],
    ["extras after a camera's body", "Nikon D90 body, charger", "parts", []],
    [
        "a console by its capacity, whatever follows",
        "PS3 320GB console controller headset",
        "kind",
        "gameconsole",
    ],
    ["a capacity in one unit", "iPod Classic 1TB", "measures", ["1000gb"]],
    ["a part", "KitchenAid mixer dough hook", "parts", ["hook"]],
    ["no part in a description", "Chaco strap sandals", "parts", []],
    ["what comes with it", "Nikon FM2 with strap", "extras", ["strap"]],
    ["no extras in a film's name", "Gone with the Wind DVD", "extras", []],
    ["what it is made for", "Cage for Nikon Z6", "madeFor", ["nikon", "z6"]],
    ["a quantity", "Waterford goblets set of 6", "quantity", 6],
    ["a copy", "Eames lounge chair replica", "forms", ["copy"]],
    [
        "a console in a system's name alone",
        "Sega Dreamcast white",
        "kind",
        "gameconsole",
    ],
    [
        "a console in its edition, whatever games it names",
        "Xbox One S Digital Edition Sea of Thieves Minecraft",
        "kind",
        "gameconsole",
    ],
    [
        "a game in a title beside a system",
        "Crazy Taxi Dreamcast",
        "kind",
        "videogame",
    ],
]) {
    test(`a title gives ${what}`, () => {
        assert.deepEqual(readProduct(title)[field], value);
    });
}

test("a size is kept apart from the product", () => {
    assert.deepEqual(readListing("Wrangler 13MWZ jeans 34x32"), {
        ...readListing("Wrangler 13MWZ jeans"),
        size: "34x32",
    });
});

for (const [title, stated, condition] of [
    ["Filson vest", null, null],
    ["Filson vest NWT", null, "new"],
    ["Filson vest like new", null, "used"],
    ["Filson vest NWT", "Pre-owned", "used"],
    ["Filson vest", "Very good", "used"],
    ["Filson vest", "Neu (Sonstige)", "new"],
    ["Nikon FM2 not working", "Used", "broken"],
    ["New Balance 574 shoes", null, null],
    ["Brave New World paperback", null, null],
    ["New York Yankees jersey", "Very good", "used"],
    ["Broken Arrow DVD", null, null],
    ["Nikon FM2 with new battery", null, null],
]) {
    test(`"${title}", stated as ${stated}, has the condition ${condition}`, () => {
        assert.equal(readListing(title, stated).condition, condition);
    });
}

test("a name keeps the seller's spelling of its terms and nothing else", () => {
    const title = "WOW! Minolta X-700 (tested) Film Camera NEW";

    assert.equal(
        nameIn(title, readProduct(title).terms),
        "Minolta X-700 Film Camera",
    );
});

test("a title that only adds a description is of the same product", () => {
    assert.equal(isSameProduct("nikon fm2", "Nikon FM-2 black camera"), true);
});

test("a title that adds a part is of another product", () => {
    assert.equal(isSameProduct("nikon fm2", "Nikon FM2 strap"), false);
});

test("any text reads into terms that a search needs no quoting for", () => {
    const piece = fc.oneof(
        fc.string({ unit: "grapheme", maxLength: 6 }),
        fc.constantFrom(
            "II",
            "x",
            "for",
            "with",
            "by",
            "2",
            "1e9",
            "5 gb",
            "Sony",
            "PS",
            "plus",
            "edition",
            "’",
        ),
    );
    fc.assert(
        fc.property(
            fc.array(piece),
            fc.constantFrom("", " "),
            (pieces, gap) => {
                for (const term of readProduct(pieces.join(gap)).terms)
                    assert.match(term, /^[\p{L}\d.]+$/u);
            },
        ),
        { seed: 13, numRuns: 1000 },
    );
});

test("every listed brand is read as one brand", () => {
    const misread = BRANDS.filter(
        ({ name }) => readListing(name).product.brands.length !== 1,
    );

    assert.deepEqual(misread, []);
});
