import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { plain, printed, turned } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const { recognise, sell } = await startRecogniser();
const BOOK = "The Glass Orchard Mara Quill";
const cover = await printed("THE GLASS\nORCHARD\nMara Quill");
const titleOf = async (...photos) => (await recognise(...photos)).title;

for (const degrees of [0, 20, 90, 180, 270]) {
    test(`a cover turned by ${degrees} degrees is named by its print`, async () => {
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

test("a seller's remarks need not be on the item", async () => {
    const listing =
        "The Glass Orchard by Mara Quill (2004, Paperback) Very Good Condition";
    await sell(listing);
    assert.equal(await titleOf(cover), listing);
});

test("print spread over several photos adds up", async () => {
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
    assert.equal(await titleOf(cover), null);
});

test("a neighbouring model number is offered, not named", async () => {
    await sell("Pyrex 403 Butterprint Mixing Bowl");
    const { title, candidates } = await recognise(
        await printed("PYREX\nButterprint\n404 Mixing Bowl"),
    );
    assert.deepEqual(
        [title, candidates],
        [null, ["Pyrex 403 Butterprint Mixing Bowl"]],
    );
});

test("print that fits a film and its sequel offers both", async () => {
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
        await titleOf(
            await printed("ROBOT HOLIDAY\nThe Complete\nSecond Season"),
        ),
        null,
    );
});

test("no more than three candidates are offered", async () => {
    for (const format of ["DVD", "VHS", "Blu-ray", "Paperback"])
        await sell(`Robot Holiday ${format}`);
    assert.equal(
        (await recognise(await printed("ROBOT\nHOLIDAY"))).candidates.length,
        3,
    );
});

test("several listings of one product are not rivals", async () => {
    await sell(BOOK);
    await sell(`${BOOK} novel`);
    assert.equal(await titleOf(cover), BOOK);
});

test("an item is never named after a listing for parts", async () => {
    await sell("Sony Walkman Sports Cassette Player for parts");
    assert.equal(
        await titleOf(await printed("SONY\nWalkman Sports\nCassette Player")),
        null,
    );
});

test("a blank wall is nothing", async () => {
    await sell(BOOK);
    assert.deepEqual(await recognise(await plain("white")), {
        title: null,
        isGuess: false,
        category: null,
        barcode: null,
        kind: null,
        candidates: [],
    });
});

test("a sliver of a picture is nothing, not an error", async () => {
    assert.equal(
        await titleOf(
            await sharp(cover).resize(4000, 1, { fit: "fill" }).toBuffer(),
        ),
        null,
    );
});
