import assert from "node:assert/strict";
import { test } from "node:test";
import {
    axisOf,
    colourModel,
    DRESS,
    DVD,
    embeddingOf,
    FILM_ON_COVER,
    GAME_CASE,
    PAGE,
} from "./colourModel.js";
import { page, plain, printed } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const { ocr, recognise, titleOf, sell, sellPictured } = await startRecogniser({
    imageModel: colourModel,
});

test("a film's name on what looks like a dress is not certain", async () => {
    await sell(FILM_ON_COVER);
    const { isCertain } = await recognise(
        await printed("Winter\nHarbour Lights", DRESS),
    );
    assert.equal(isCertain, false);
});

test("a disc is not priced as the tape of the same film", async () => {
    await sell("Robot Holiday VHS");
    assert.equal(await titleOf(await printed("ROBOT\nHOLIDAY", DVD)), null);
});

test("a film's merchandise is no rival to its disc", async () => {
    await sell([`${FILM_ON_COVER} DVD`, `${FILM_ON_COVER} mug`]);
    const { title, isCertain } = await recognise(
        await printed("Winter\nHarbour Lights", DVD),
    );
    assert.deepEqual([title, isCertain], [`${FILM_ON_COVER} DVD`, true]);
});

test("the image model chooses among titles that the text leaves open", async () => {
    await sell(["Winter Harbour Ghosts DVD", `${FILM_ON_COVER} DVD`]);
    assert.equal(
        await titleOf(await printed("Winter Harbour", DVD)),
        `${FILM_ON_COVER} DVD`,
    );
});

test("a plainly read title is certain though the image model hardly knows its cover", async t => {
    t.mock.method(colourModel, "embedText", async () =>
        embeddingOf({ [axisOf("DVD")]: 0.52 }),
    );
    await sell("Robot Holiday");
    const { isCertain } = await recognise(await printed("ROBOT\nHOLIDAY", DVD));
    assert.equal(isCertain, true);
});

test("a cover that can't be read is named by a sale's picture of it", async () => {
    await sellPictured(`${FILM_ON_COVER} (DVD) NEW SEALED`, await plain(DVD));
    const { title, isCertain } = await recognise(await plain(DVD));
    assert.deepEqual([title, isCertain], [`${FILM_ON_COVER} DVD`, true]);
});

test("the text on a cover that the store lacks is suggested as the title", async () => {
    const { suggestedTitle } = await recognise(
        await printed("ROBOT\nHOLIDAY", DVD),
    );
    assert.equal(suggestedTitle, "ROBOT HOLIDAY");
});

test("a cover whose name reads the same twice is read no further", async t => {
    const { mock } = t.mock.method(ocr, "read");
    await recognise(await printed("ROBOT\nHOLIDAY", DVD));
    assert.equal(mock.callCount(), 3);
});

test("the console's logo on a game's case does not make it a console", async () => {
    await sell(["PlayStation 5 console", "Sony PlayStation 5 825GB"]);
    const { title, candidates } = await recognise(
        await printed("PlayStation 5", GAME_CASE),
    );
    assert.deepEqual([title, candidates], [null, []]);
});

test("a console that is pictured with a game is not the game's look-alike", async () => {
    await sellPictured(
        ["PlayStation 5 console", "Robot Holiday PS5 game"],
        await plain(GAME_CASE),
    );
    const { lookAlikes } = await recognise(await plain(GAME_CASE));
    assert.deepEqual(lookAlikes, ["Robot Holiday PS5 game"]);
});

test("a game is not certain until its system is read", async () => {
    await sell("Robot Holiday Xbox game");
    const { isCertain } = await recognise(
        await printed("ROBOT\nHOLIDAY", GAME_CASE),
    );
    assert.equal(isCertain, false);
});

test("a game is named with the system that is printed on its case", async () => {
    await sell(["Robot Holiday Xbox game", "Robot Holiday PlayStation 4 game"]);
    assert.equal(
        await titleOf(await printed("PS4\nROBOT\nHOLIDAY", GAME_CASE)),
        "Robot Holiday PlayStation 4 game",
    );
});

test("an ISBN is found in the small type of a page", async () => {
    await sell("Quillon Almanac", { barcode: "9780306406157" });
    assert.equal(
        await titleOf(await page("ISBN 978-0-306-40615-7", PAGE)),
        "Quillon Almanac",
    );
});

test("an ISBN's repeated digits are all read", async () => {
    await sell("Quillon Almanac", { barcode: "9781999900014" });
    assert.equal(
        await titleOf(await page("ISBN 1-9999000-1-4", PAGE)),
        "Quillon Almanac",
    );
});
