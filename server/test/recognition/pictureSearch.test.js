import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { createPictureSearch } from "../../src/recognition/pictureSearch.js";
import { saveLook } from "../../src/recognition/pictureStore.js";
import { startTestServer } from "../support/server.js";

const { db, stop } = await startTestServer();
after(stop);
beforeEach(() => db.run("delete from comp_titles"));

const MODEL = "model";
const range = (first, last) =>
    Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** A vector that has `distance` signs other than those of the one searched for. */
const vectorAt = distance =>
    new Float32Array(100).fill(1).fill(-1, 100 - distance);

async function index(distances) {
    for (const distance of distances) {
        const { id } = await db.row(
            `with title as (insert into comp_titles (title, word_vector) values ($1, '') returning id)
             insert into comp_pictures (title_id, source) select id, '/picture.jpg' from title returning id`,
            [distance],
        );
        await saveLook(db, id, {
            model: MODEL,
            vector: vectorAt(distance),
            print: [],
        });
    }
}

async function distancesFoundBy(search) {
    const pictures = await search.picturesNear(MODEL, vectorAt(0));
    return pictures.map(({ title }) => Number(title)).sort((a, b) => a - b);
}

test("the thirty nearest pictures are found, in whatever order they were indexed", async () => {
    await index([...range(20, 70).reverse(), ...range(1, 19)]);
    assert.deepEqual(
        await distancesFoundBy(createPictureSearch(db)),
        range(1, 30),
    );
});

test("a picture indexed since the last search is found", async () => {
    const search = createPictureSearch(db);
    await index([5]);
    await distancesFoundBy(search);
    await index([2]);
    assert.deepEqual(await distancesFoundBy(search), [2, 5]);
});

test("pruned pictures give up their places to the next nearest", async () => {
    const search = createPictureSearch(db);
    await index(range(1, 40));
    await distancesFoundBy(search);
    await db.run("delete from comp_titles where title::integer <= 35");
    assert.deepEqual(await distancesFoundBy(search), range(36, 40));
});
