import assert from "node:assert/strict";
import { test } from "node:test";
import {
    colourModel,
    DRESS,
    FILM_CAMERA,
    LABEL,
    WALL,
    WOOL_SHIRT,
} from "./colourModel.js";
import { plain, printed } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const { ocr, recognise, titleOf, sell } = await startRecogniser({
    imageModel: colourModel,
});

test("a brand on a label and the kind from another photo make a certain title", async () => {
    const { title, isCertain } = await recognise(
        await plain(WOOL_SHIRT),
        await printed("PENDLETON", LABEL),
    );
    assert.deepEqual([title, isCertain], ["Pendleton wool shirt", true]);
});

test("a label alone gives its brand and asks for the item", async () => {
    const { title, isCertain, nextPhoto } = await recognise(
        await printed("PENDLETON", LABEL),
    );
    assert.deepEqual(
        [title, isCertain, nextPhoto],
        ["Pendleton", false, "item"],
    );
});

test("a label's brand that nobody has sold is suggested as the title", async () => {
    const { suggestedTitle } = await recognise(await printed("QUILLON", LABEL));
    assert.equal(suggestedTitle, "QUILLON");
});

test("a care label's instructions are not suggested as the title", async () => {
    const { suggestedTitle } = await recognise(
        await printed("Wash inside out\nDo not bleach\nDry flat", LABEL),
    );
    assert.equal(suggestedTitle, null);
});

test("a care label is read only once", async t => {
    const { mock } = t.mock.method(ocr, "read");
    await recognise(
        await printed("Wash inside out\nDo not bleach\nDry flat", LABEL),
    );
    assert.equal(mock.callCount(), 1);
});

test("a brand that only the store's sales name reaches the title", async () => {
    await sell([
        "Marlow Finch linen skirt",
        "NWT Marlow Finch blouse M",
        "Marlow Finch cardigan",
    ]);
    assert.equal(
        await titleOf(
            await plain(DRESS),
            await printed("MARLOW\nFINCH", LABEL),
        ),
        "Marlow Finch dress",
    );
});

test("a tag's description does not crowd out its brand", async () => {
    await sell(
        Array.from({ length: 70 }, (_, n) => `Tiered Blouse ${100 + n}`),
    );
    await sell(["Zubo floral summer", "Zubo boho cream", "Zubo striped navy"]);
    const tag = 'ZUBO\n<span size="30pt">TIERED BLOUSE</span>';
    assert.equal(await titleOf(await printed(tag, LABEL)), "Zubo");
});

test("a brand keeps a word that sellers also use as chatter", async () => {
    await sell([
        "Marlow Factory linen skirt",
        "NWT Marlow Factory blouse M",
        "Marlow Factory cardigan",
    ]);
    assert.equal(
        await titleOf(await printed("MARLOW\nFACTORY", LABEL)),
        "Marlow Factory",
    );
});

test("a misread brand is spelled as the store spells it", async () => {
    await sell([
        "Brightwater skirt",
        "Brightwater blouse",
        "Brightwater cardigan",
    ]);
    assert.equal(
        await titleOf(await printed("BRIGHTWATFR", LABEL)),
        "Brightwater",
    );
});

test("a brand's name inside a sentence is not the maker", async () => {
    assert.equal(
        await titleOf(await printed("Best coach in town", WOOL_SHIRT)),
        null,
    );
});

test("a brand's name on a thing of no known kind is only suggested, with the words around it", async () => {
    const { title, suggestedTitle } = await recognise(
        await printed("APPLE\nJUICE", WALL),
    );
    assert.deepEqual([title, suggestedTitle], [null, "APPLE JUICE"]);
});

test("a care label is no product, even when its text is a title", async () => {
    await sell("Pure Cashmere Made in Scotland");
    const { isCertain } = await recognise(
        await printed("Pure Cashmere\nMade in Scotland", LABEL),
    );
    assert.equal(isCertain, false);
});

test("a camera's brand alone is not certain, and asks for the model", async () => {
    const { title, isCertain, nextPhoto } = await recognise(
        await printed("Nikon", FILM_CAMERA),
    );
    assert.deepEqual(
        [title, isCertain, nextPhoto],
        ["Nikon film camera", false, "model"],
    );
});

test("a model number that sellers list with the brand joins the title, and a serial number doesn't", async () => {
    await sell("Nikon FM2 Titan Honeycomb Shutter SLR");
    assert.equal(
        await titleOf(await printed("Nikon\nN7341\nFM2", FILM_CAMERA)),
        "Nikon FM2 film camera",
    );
});
