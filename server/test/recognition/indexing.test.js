import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { test } from "node:test";
import { until } from "../support/until.js";
import { colourLook, DRESS, OTHER_DRESS } from "./colourLook.js";
import { plain } from "./drawings.js";
import { startRecogniser } from "./helpers.js";

const look = { ...colourLook };
const { server, recogniser, recognise, sell, saved, indexPictures } =
    await startRecogniser({ look });
const TITLE = "Gunne Sax prairie dress";
const dress = await plain(DRESS);
const HOUR = 3_600_000;

test("a picture is indexed once", async () => {
    await sell(TITLE, { photo: await saved(dress) });
    assert.deepEqual([await indexPictures(), await indexPictures()], [1, 0]);
});

test("a file that is no picture doesn't hold up the others", async () => {
    await sell(TITLE, { photo: await saved(dress) });
    await sell("Zara wrap dress", { photo: await saved("Not found") });
    await indexPictures();
    assert.equal((await recognise(dress)).title, TITLE);
});

test("a picture that failed is tried again after an hour, not before", async () => {
    const photo = await saved("Not found");
    await sell(TITLE, { photo });
    await indexPictures();
    await writeFile(photo, dress);

    assert.equal(await indexPictures(), 0);
    server.clock.advance(HOUR + 1);
    assert.equal(await indexPictures(), 1);
});

test("another look model indexes the pictures anew", async () => {
    await sell(TITLE, { photo: await saved(dress) });
    await indexPictures();
    look.name = "other colours";

    assert.equal((await recognise(dress)).title, null);
    await indexPictures();
    assert.equal((await recognise(dress)).title, TITLE);
});

test("the worker indexes all of an import's pictures, batch after batch", async () => {
    await sell(TITLE, { photo: await saved(dress) });
    for (let count = 0; count < 10; count++)
        await sell("Zara wrap dress", {
            photo: await saved(await plain(OTHER_DRESS)),
        });

    await server.startWorker({ recogniser });
    assert.equal(
        await until(async () => (await recognise(dress)).title),
        TITLE,
    );
});
