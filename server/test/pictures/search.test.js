import assert from "node:assert/strict";
import { test } from "node:test";
import { unitVector } from "../../src/recognition/embeddings.js";
import { createPictureSearch } from "../../src/recognition/pictures/search.js";
import { saveEmbedding } from "../../src/recognition/pictures/store.js";
import { openPictureStore } from "./support.js";

const { db, sell } = await openPictureStore();

const range = (first, last) =>
    Array.from({ length: last - first + 1 }, (_, at) => first + at);

/** An embedding at this Hamming distance from the one searched for. */
const embeddingAt = distance =>
    unitVector(new Float32Array(768).fill(1).fill(-1, 768 - distance));

/** Indexes a picture for each embedding, and gives their ids. */
async function indexEmbeddings(embeddings) {
    const sold = await sell("Fenton vase");
    const pictures = await db.rows(
        `insert into comp_pictures (title_id, source)
         select title_id, source || n from comp_pictures, generate_series(1, $2) n where id = $1
         returning id`,
        [sold.id, embeddings.length],
    );
    for (const [n, { id }] of pictures.entries())
        await saveEmbedding(db, id, embeddings[n]);
    return pictures.map(({ id }) => id);
}

const index = distances => indexEmbeddings(distances.map(embeddingAt));

async function distancesFoundBy(search) {
    const pictures = await search.nearest(embeddingAt(0));
    return pictures.map(
        ({ embedding }) => embedding.filter(value => value < 0).length,
    );
}

test("the thirty nearest pictures come in order, however they were indexed", async () => {
    await index([...range(20, 150).reverse(), ...range(1, 19)]);
    assert.deepEqual(
        await distancesFoundBy(createPictureSearch(db)),
        range(1, 30),
    );
});

test("pictures are ranked by their full embeddings, not their bits", async () => {
    const barelyOff = unitVector(embeddingAt(0).fill(-0.001, 0, 6));
    await indexEmbeddings([embeddingAt(5), barelyOff]);
    assert.deepEqual(await distancesFoundBy(createPictureSearch(db)), [6, 5]);
});

test("a picture indexed since the last search is found", async () => {
    const search = createPictureSearch(db);
    await index([5]);
    await distancesFoundBy(search);
    await index([2]);
    assert.deepEqual(await distancesFoundBy(search), [2, 5]);
});

test("two searches at once both find thirty different pictures", async () => {
    const search = createPictureSearch(db);
    await index(range(1, 40));
    assert.deepEqual(
        await Promise.all([search, search].map(distancesFoundBy)),
        [range(1, 30), range(1, 30)],
    );
});

test("pruned pictures give up their places to the next nearest", async () => {
    const search = createPictureSearch(db);
    const nearest = await index(range(1, 105));
    await index(range(106, 110));
    await distancesFoundBy(search);
    await db.run("delete from comp_pictures where id = any($1)", [nearest]);
    assert.deepEqual(await distancesFoundBy(search), range(106, 110));
});

test("a search does not ask after every picture of a large prune", async t => {
    const search = createPictureSearch(db);
    const [first] = await index([1]);
    await db.run(
        `with copies as (
             insert into comp_pictures (title_id, source)
             select title_id, 'copy ' || n from comp_pictures, generate_series(1, 3000) n where id = $1
             returning id
         )
         insert into picture_embeddings (picture_id, bits, embedding)
         select id, bits, '' from copies, picture_embeddings where picture_id = $1`,
        [first],
    );
    const [kept] = await index([2]);
    await search.catchUp();
    await db.run("delete from comp_pictures where id <> $1", [kept]);

    const queries = t.mock.method(db, "rows").mock;
    assert.deepEqual(await distancesFoundBy(search), [2]);
    assert.ok(queries.callCount() < 30);
});

test("a picture that was pruned while it was being indexed is not saved", async () => {
    const { id } = await sell("Vase 1");
    await db.run("delete from comp_pictures");
    await saveEmbedding(db, id, embeddingAt(1));
    assert.deepEqual(await distancesFoundBy(createPictureSearch(db)), []);
});
