import assert from "node:assert/strict";
import { test } from "node:test";
import { NOTHING_SEEN } from "../../src/recognition/answer.js";
import { barcoded, plain, printed, turned } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const { recogniser, recognise, titleOf, sell } = await startRecogniser();
const GAME = "Harbour Lights Board Game";
const EAN = "5012345678900";
const OTHER_EAN = "5012345678917";
const SHOP_STICKER = "2000000000015";
const ISBN = "9780306406157";
const COMIC = "0712345678904";

test("a known barcode names its product", async () => {
    await sell(GAME, { barcode: EAN, category: "Board games" });
    assert.deepEqual(await recognise(await barcoded(EAN)), {
        ...NOTHING_SEEN,
        title: GAME,
        isCertain: true,
        category: "Board games",
        barcode: EAN,
    });
});

test("a barcode's name is what its sellers agree on", async () => {
    await sell(
        [
            `NEW SEALED ${GAME}`,
            `${GAME} family night`,
            `${GAME} (2004) shelf B12`,
        ],
        { barcode: EAN },
    );
    const { title, isCertain } = await recognise(await barcoded(EAN));
    assert.deepEqual([title, isCertain], [GAME, true]);
});

test("an unknown barcode is suggested as the title", async () => {
    const { title, suggestedTitle } = await recognise(await barcoded(ISBN));
    assert.deepEqual([title, suggestedTitle], [null, ISBN]);
});

for (const degrees of [30, 45, 90, 125, 180]) {
    test(`a barcode turned by ${degrees} degrees is read`, async () => {
        await sell(GAME, { barcode: EAN });
        assert.equal(
            (await recognise(await turned(await barcoded(EAN), degrees))).title,
            GAME,
        );
    });
}

for (const stored of ["04965802", "049000006582"]) {
    test(`a short UPC finds sales stored under ${stored}`, async () => {
        await sell(GAME, { barcode: stored });
        assert.equal(
            (await recognise(await barcoded("04965802", "UPCE"))).title,
            GAME,
        );
    });
}

test("the digits under unreadable bars name the product", async () => {
    await sell(GAME, { barcode: "625034201058" });
    assert.equal((await recognise(await printed("25034 20105"))).title, GAME);
});

test("a printed number that the store doesn't know is no barcode", async () => {
    assert.equal((await recognise(await printed("25034 20105"))).barcode, null);
});

test("a barcode on any of the photos counts", async () => {
    await sell(GAME, { barcode: EAN });
    assert.equal(
        (await recognise(await plain("white"), await barcoded(EAN))).title,
        GAME,
    );
});

test("the account's own title for a barcode beats the store's", async () => {
    await sell(GAME, { barcode: EAN });
    const { title } = await recogniser.recognise({
        photos: [await barcoded(EAN)],
        correctedTitle: async barcode =>
            barcode === EAN ? "Harbour Lights Expansion" : null,
    });
    assert.equal(title, "Harbour Lights Expansion");
});

test("a barcode that several products share is a choice between them", async () => {
    await sell([GAME, GAME, "Quillon Almanac", "Quillon Almanac"], {
        barcode: EAN,
    });
    const { isCertain, candidates } = await recognise(await barcoded(EAN));
    assert.deepEqual(
        [isCertain, candidates.sort()],
        [false, [GAME, "Quillon Almanac"]],
    );
});

test("a series whose names differ by one word is a choice", async () => {
    const [castle, harbour] = ["Castle", "Harbour"].map(
        scene => `Halden ${scene} jigsaw puzzle`,
    );
    await sell([castle, castle, castle, castle, harbour, harbour], {
        barcode: EAN,
    });
    const { isCertain, candidates } = await recognise(await barcoded(EAN));
    assert.deepEqual([isCertain, candidates], [false, [castle, harbour]]);
});

test("sales that agree only on a brand are a choice", async () => {
    const cars = ["Hot Wheels Deora", "Hot Wheels Silhouette"];
    await sell(cars, { barcode: EAN });
    const { isCertain, candidates } = await recognise(await barcoded(EAN));
    assert.deepEqual([isCertain, candidates], [false, cars]);
});

test("chatter that sellers repeat does not make a choice", async () => {
    const wordings = [`${GAME} family night`, `${GAME} attic clearout`];
    await sell([GAME, ...wordings, ...wordings], { barcode: EAN });
    const { title, isCertain } = await recognise(await barcoded(EAN));
    assert.deepEqual([title, isCertain], [GAME, true]);
});

test("a shared barcode is not given, so no title is remembered for it", async () => {
    await sell([GAME, "Quillon Almanac"], { barcode: EAN });
    assert.equal((await recognise(await barcoded(EAN))).barcode, null);
});

test("the item's text settles a shared barcode", async () => {
    await sell([GAME, "Quillon Almanac"], { barcode: EAN });
    assert.equal(
        await titleOf(await printed("QUILLON\nALMANAC"), await barcoded(EAN)),
        "Quillon Almanac",
    );
});

test("one seller's wrong barcode does not make a choice", async () => {
    await sell([GAME, GAME, GAME, "Quillon Almanac"], { barcode: EAN });
    assert.equal((await recognise(await barcoded(EAN))).isCertain, true);
});

test("a shop's sticker beside the maker's barcode is ignored", async () => {
    await sell("Quillon Almanac", { barcode: SHOP_STICKER });
    await sell(GAME, { barcode: EAN });
    assert.equal(await titleOf(await barcoded([SHOP_STICKER, EAN])), GAME);
});

test("of two barcodes in the frame, the one that the store knows counts", async () => {
    await sell(GAME, { barcode: EAN });
    assert.equal(await titleOf(await barcoded([OTHER_EAN, EAN])), GAME);
});

test("of two unknown barcodes, the ISBN is suggested", async () => {
    const { suggestedTitle } = await recognise(
        await barcoded([OTHER_EAN, ISBN]),
    );
    assert.equal(suggestedTitle, ISBN);
});

test("two known products in the frame are a choice", async () => {
    await sell([GAME, GAME, GAME], { barcode: EAN });
    await sell("Quillon Almanac", { barcode: OTHER_EAN });
    const { candidates } = await recognise(await barcoded([OTHER_EAN, EAN]));
    assert.deepEqual(candidates, [GAME, "Quillon Almanac"]);
});

test("a book's price add-on is ignored", async () => {
    await sell("Quillon Almanac", { barcode: ISBN });
    assert.equal(
        await titleOf(await barcoded(`${ISBN}+51299`)),
        "Quillon Almanac",
    );
});

test("a printed ISBN-10 finds the book's EAN", async () => {
    await sell("Quillon Almanac", { barcode: ISBN });
    assert.equal(
        await titleOf(await printed("ISBN 0-306-40615-2")),
        "Quillon Almanac",
    );
});

test("a comic's add-on picks its issue", async () => {
    await sell(
        ["Newt Squad #1 comic", "Newt Squad #1 comic", "Newt Squad #12 comic"],
        { barcode: COMIC },
    );
    const { title, isCertain } = await recognise(
        await barcoded(`${COMIC}+01211`),
    );
    assert.deepEqual([title, isCertain], ["Newt Squad #12 comic", true]);
});

test("an issue that the store lacks is not taken for the one that it has", async () => {
    await sell("Newt Squad #1 comic", { barcode: COMIC });
    assert.equal(
        (await recognise(await barcoded(`${COMIC}+01211`))).isCertain,
        false,
    );
});

test("an issue that the store lacks is suggested by its number", async () => {
    await sell("Newt Squad #1 comic", { barcode: COMIC });
    const { suggestedTitle } = await recognise(
        await barcoded(`${COMIC}+01211`),
    );
    assert.equal(suggestedTitle, "Newt Squad #12 comic");
});

test("a comic whose add-on was not read is not taken for the only issue in the store", async () => {
    await sell("Newt Squad #1 comic", { barcode: COMIC });
    assert.equal((await recognise(await barcoded(COMIC))).isCertain, false);
});

test("a store that keeps add-ons is searched by them", async () => {
    await sell("Newt Squad Winter Special", { barcode: `${COMIC}+01211` });
    await sell("Newt Squad Summer Special", { barcode: `${COMIC}+01311` });
    assert.equal(
        await titleOf(await barcoded(`${COMIC}+01211`)),
        "Newt Squad Winter Special",
    );
});

test("without its add-on, a barcode offers the issues that the store keeps by add-on", async () => {
    await sell("Newt Squad #12 comic", { barcode: `${COMIC}+01211` });
    const { isCertain, candidates } = await recognise(await barcoded(COMIC));
    assert.deepEqual(
        [isCertain, candidates],
        [false, ["Newt Squad #12 comic"]],
    );
});
