import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { plain, printed, turned } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const { recognise, titleOf, sell } = await startRecogniser();
const BOOK = "The Glass Orchard Mara Quill";
const cover = await printed("THE GLASS\nORCHARD\nMara Quill");
const isCertainOf = async photo => (await recognise(photo)).isCertain;

for (const degrees of [0, 20, 90, 180, 270]) {
    test(`a cover turned by ${degrees} degrees is named by its text`, async () => {
        await sell(BOOK);
        assert.equal(await titleOf(await turned(cover, degrees)), BOOK);
    });
}

test("a greyscale photo is read like any other", async () => {
    await sell(BOOK);
    assert.equal(
        await titleOf(
            await sharp(cover).toColourspace("b-w").jpeg().toBuffer(),
        ),
        BOOK,
    );
});

test("dropped spaces and a wrong letter don't hide a title", async () => {
    await sell(BOOK);
    assert.equal(
        await titleOf(await printed("THEGLASS\nORCHAHD\nMaraQuill")),
        BOOK,
    );
});

test("tall, thin lettering is read", async () => {
    await sell(BOOK);
    const squeezed = sharp(cover)
        .resize(160, 960, { fit: "fill" })
        .extend({ left: 280, right: 280, background: "white" });
    assert.equal(await titleOf(await squeezed.toBuffer()), BOOK);
});

test("an author's initial stands for the name", async () => {
    await sell("The Orchard Mara Quill");
    assert.equal(
        await titleOf(await printed("THE ORCHARD\nM. Quill")),
        "The Orchard Mara Quill",
    );
});

test("a word split over two lines is one word", async () => {
    await sell("Thunderstruck DVD");
    assert.equal(
        await titleOf(await printed("THUNDER\nSTRUCK")),
        "Thunderstruck DVD",
    );
});

test("a seller's remarks stay out of the name", async () => {
    await sell("Robot Holiday (DVD, 2004) Comedy NEW SEALED");
    assert.equal(
        await titleOf(await printed("ROBOT\nHOLIDAY")),
        "Robot Holiday DVD",
    );
});

test("small words inside a name are kept", async () => {
    await sell("The Baron's New Orchard (DVD) New");
    assert.equal(
        await titleOf(await printed("THE BARON'S\nNEW ORCHARD")),
        "The Baron's New Orchard DVD",
    );
});

test("small words that open a name are kept", async () => {
    await sell("SEALED The New Quillon Almanac");
    assert.equal(
        await titleOf(await printed("The New\nQuillon Almanac")),
        "The New Quillon Almanac",
    );
});

test("two films that share a word are not one product", async () => {
    await sell(["Robot Holiday DVD", "Viking Holiday DVD"]);
    assert.equal(await isCertainOf(await printed("HOLIDAY")), false);
});

test("a subtitle that was read tells a film from its better-selling original", async () => {
    await sell([
        "Robot Holiday DVD",
        "Robot Holiday DVD Comedy",
        "Robot Holiday Unplugged DVD",
    ]);
    assert.equal(
        await titleOf(await printed("ROBOT HOLIDAY\nUnplugged")),
        "Robot Holiday Unplugged DVD",
    );
});

test("text spread over several photos adds up", async () => {
    await sell(BOOK);
    assert.equal(
        await titleOf(
            await printed("THE GLASS"),
            await printed("ORCHARD\nMara Quill"),
        ),
        BOOK,
    );
});

test("another book by the same author is not the item", async () => {
    await sell("The Glass Mountain Mara Quill");
    assert.equal(await isCertainOf(cover), false);
});

test("a neighbouring model number is only offered", async () => {
    await sell("Pyrex 403 Butterprint Mixing Bowl");
    const { isCertain, candidates } = await recognise(
        await printed("PYREX\nButterprint\n404 Mixing Bowl"),
    );
    assert.deepEqual(
        [isCertain, candidates],
        [false, ["Pyrex 403 Butterprint Mixing Bowl"]],
    );
});

test("text that fits a film and its sequel offers both", async () => {
    await sell("Robot Holiday DVD");
    await sell("Robot Holiday 2 DVD");
    const { candidates } = await recognise(await printed("ROBOT\nHOLIDAY"));
    assert.deepEqual(candidates, ["Robot Holiday DVD", "Robot Holiday 2 DVD"]);
});

test("a sequel is not taken for the first film", async () => {
    await sell("Robot Holiday DVD");
    assert.equal(await titleOf(await printed("ROBOT\nHOLIDAY 2")), null);
});

test("one season is not taken for another", async () => {
    await sell("Robot Holiday: The Complete Third Season DVD");
    assert.equal(
        await isCertainOf(
            await printed("ROBOT HOLIDAY\nThe Complete\nSecond Season"),
        ),
        false,
    );
});

test("a title that was sold in several formats offers them", async () => {
    await sell(["Robot Holiday DVD", "Robot Holiday Blu-ray"]);
    const { candidates } = await recognise(await printed("ROBOT\nHOLIDAY"));
    assert.deepEqual(candidates.sort(), [
        "Robot Holiday Blu-ray",
        "Robot Holiday DVD",
    ]);
});

test("sellers' wordings of one product support it together", async () => {
    await sell([
        `${BOOK} novel`,
        `${BOOK} thriller ex library`,
        "Mara Quill GLASS ORCHARD bestseller",
    ]);
    const { title, isCertain } = await recognise(cover);
    assert.deepEqual([title, isCertain], [BOOK, true]);
});

test("an item is never named after a listing for parts", async () => {
    await sell("Halden Sportline Cassette Player for parts");
    assert.equal(
        await titleOf(await printed("HALDEN\nSportline\nCassette Player")),
        null,
    );
});

test("a blank wall has no name and no suggestion", async () => {
    await sell(BOOK);
    const { title, suggestedTitle } = await recognise(await plain("white"));
    assert.deepEqual([title, suggestedTitle], [null, null]);
});

test("a sliver of a picture is nothing, not an error", async () => {
    assert.equal(
        await titleOf(
            await sharp(cover).resize(4000, 1, { fit: "fill" }).toBuffer(),
        ),
        null,
    );
});
