import assert from "node:assert/strict";
import { test } from "node:test";
import { barcoded, plain, printed, turned } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const { recogniser, recognise, sell } = await startRecogniser();
const GAME = "Harbour Lights Board Game";
const EAN = "2000000000015";

test("a known barcode names its product", async () => {
    await sell(GAME, { barcode: EAN, category: "Board games" });
    assert.deepEqual(await recognise(await barcoded(EAN)), {
        title: GAME,
        isGuess: false,
        category: "Board games",
        barcode: EAN,
        kind: null,
        candidates: [],
    });
});

test("an unknown barcode is reported without a title", async () => {
    const { title, barcode } = await recognise(await barcoded(EAN));
    assert.deepEqual([title, barcode], [null, EAN]);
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
