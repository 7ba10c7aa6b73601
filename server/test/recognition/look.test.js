import assert from "node:assert/strict";
import { test } from "node:test";
import {
    CAMERA_IN_SHADE,
    CARE_LABEL,
    colourLook,
    DRESS,
    DVD,
    FILM_CAMERA,
    FILM_ON_COVER,
    JUICE,
    JUICE_ON_SHELF,
    OTHER_DRESS,
    WALL,
    WOOL_SHIRT,
} from "./colourLook.js";
import { plain, printed } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const { recognise, sell, saved, indexPictures, text } = await startRecogniser({
    look: colourLook,
});
const titleOf = async (...photos) => (await recognise(...photos)).title;

async function sellPictured(title, colour) {
    await sell(title, { photo: await saved(await plain(colour)) });
    await indexPictures();
}

test("a kind alone gives a category but no title", async () => {
    assert.deepEqual(await recognise(await plain(DRESS)), {
        title: null,
        isGuess: false,
        category: "Clothing",
        barcode: null,
        kind: "dress",
        candidates: [],
    });
});

test("a wall has no kind", async () => {
    assert.equal((await recognise(await plain(WALL))).kind, null);
});

test("a care label is no product, even when its print is a title", async () => {
    await sell("Pure Cashmere Made in Scotland");
    const { title, candidates } = await recognise(
        await printed("Pure Cashmere\nMade in Scotland", CARE_LABEL),
    );
    assert.deepEqual([title, candidates], [null, []]);
});

test("a care label on its own is not read", async t => {
    const { mock } = t.mock.method(text, "read");
    await recognise(await printed("Pure Cashmere", CARE_LABEL));
    assert.equal(mock.callCount(), 0);
});

test("a brand on a label and the kind from another photo make a title", async () => {
    assert.equal(
        await titleOf(
            await plain(WOOL_SHIRT),
            await printed("PENDLETON", CARE_LABEL),
        ),
        "Pendleton wool shirt",
    );
});

test("the label knows better than the look what sort of shirt it is", async () => {
    assert.equal(
        await titleOf(await printed("WRANGLER\nDenim", WOOL_SHIRT)),
        "Wrangler denim shirt",
    );
});

test("a brand's name inside a sentence is not the maker", async () => {
    assert.equal(
        await titleOf(await printed("Best coach in town", WOOL_SHIRT)),
        null,
    );
});

test("print that fits no title costs no second run of the look model", async t => {
    const { mock } = t.mock.method(colourLook, "embedPicture");
    await recognise(await printed("Best coach in town", WOOL_SHIRT));
    assert.equal(mock.callCount(), 1);
});

test("a camera is not named by its brand alone", async () => {
    assert.equal(await titleOf(await printed("Nikon", FILM_CAMERA)), null);
});

test("a model number that sellers list with the brand joins the title, and a serial number doesn't", async () => {
    await sell("Nikon FM2 35mm SLR body, chrome");
    assert.equal(
        await titleOf(await printed("Nikon\nN7341\nFM2", FILM_CAMERA)),
        "Nikon FM2 film camera",
    );
});

test("a film's name on what looks like a dress is offered, not named", async () => {
    await sell(FILM_ON_COVER);
    const { title, candidates } = await recognise(
        await printed("Winter\nHarbour Lights", DRESS),
    );
    assert.deepEqual([title, candidates], [null, [FILM_ON_COVER]]);
});

test("a disc is not priced as the tape of the same film", async () => {
    await sell("Robot Holiday VHS");
    assert.equal(await titleOf(await printed("ROBOT\nHOLIDAY", DVD)), null);
});

test("the look chooses among titles that the print leaves open", async () => {
    await sell("Winter Harbour Ghosts DVD");
    await sell(`${FILM_ON_COVER} DVD`);
    assert.equal(
        await titleOf(await printed("Winter Harbour", DVD)),
        `${FILM_ON_COVER} DVD`,
    );
});

test("an item is named after the sale whose picture it matches", async () => {
    await sellPictured("Gunne Sax prairie dress", DRESS);
    await sellPictured("Zara wrap dress", OTHER_DRESS);
    assert.equal(await titleOf(await plain(DRESS)), "Gunne Sax prairie dress");
});

test("a picture of another thing of the same kind names nothing", async () => {
    await sellPictured("Zara wrap dress", OTHER_DRESS);
    assert.equal(await titleOf(await plain(DRESS)), null);
});

test("two products that look the same are both offered", async () => {
    await sellPictured("Gunne Sax prairie dress", DRESS);
    await sellPictured("Zara wrap dress", DRESS);
    const { candidates } = await recognise(await plain(DRESS));
    assert.deepEqual(candidates.sort(), [
        "Gunne Sax prairie dress",
        "Zara wrap dress",
    ]);
});

test("a pack that looks like a sale's picture is only a guess", async () => {
    await sellPictured("Sunvale Orange Juice", JUICE);
    const { title, isGuess } = await recognise(await plain(JUICE_ON_SHELF));
    assert.deepEqual([title, isGuess], ["Sunvale Orange Juice", true]);
});

test("a guess comes with the other flavours that look the same", async () => {
    await sellPictured("Sunvale Orange Juice", JUICE);
    await sellPictured("Sunvale Mandarin Juice", JUICE);
    const { title, candidates } = await recognise(await plain(JUICE_ON_SHELF));
    assert.deepEqual([title, ...candidates].sort(), [
        "Sunvale Mandarin Juice",
        "Sunvale Orange Juice",
    ]);
});

test("a pack whose title is printed on it is no guess", async () => {
    await sellPictured("Sunvale Orange Juice", JUICE);
    const { title, isGuess } = await recognise(
        await printed("Sunvale\nOrange Juice", JUICE_ON_SHELF),
    );
    assert.deepEqual([title, isGuess], ["Sunvale Orange Juice", false]);
});

test("a flavour that is printed on the pack beats another flavour's picture", async () => {
    await sellPictured("Sunvale Orange Juice", JUICE);
    await sell("Sunvale Mandarin Juice");
    assert.equal(
        await titleOf(await printed("Sunvale\nMandarin Juice", JUICE_ON_SHELF)),
        "Sunvale Mandarin Juice",
    );
});

test("a pack's print is only a guess while another product's picture matches", async () => {
    await sellPictured("Brightmoor Orange Juice", JUICE);
    await sell("Sunvale Mandarin Juice");
    const { isGuess } = await recognise(
        await printed("Sunvale\nMandarin Juice", JUICE_ON_SHELF),
    );
    assert.equal(isGuess, true);
});

test("a photo of a label doesn't stop a pack from being guessed", async () => {
    await sellPictured("Sunvale Orange Juice", JUICE_ON_SHELF);
    assert.equal(
        await titleOf(await plain(JUICE), await plain(CARE_LABEL)),
        "Sunvale Orange Juice",
    );
});

test("a close picture with the same print is a guess at any kind of thing", async () => {
    const photo = await saved(await printed("Autofocus Zoom", FILM_CAMERA));
    await sell("Olympus Stylus 140", { photo });
    await indexPictures();
    const { title, isGuess } = await recognise(
        await printed("Autofocus Zoom", CAMERA_IN_SHADE),
    );
    assert.deepEqual([title, isGuess], ["Olympus Stylus 140", true]);
});
