import assert from "node:assert/strict";
import { after, test } from "node:test";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { unitVector } from "../../src/recognition/embeddings.js";
import { bitsOf } from "../../src/recognition/pictures/hammingIndex.js";
import { createPictureSearch } from "../../src/recognition/pictures/search.js";
import { createScratchDatabase } from "../support/database.js";

const MIGRATIONS_IN_1_1 = 14;
const EMBEDDING = unitVector(
    Float32Array.from({ length: 768 }, (_, at) => Math.sin(at * at)),
);

const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
const db = openDatabase(database.url);
after(() => db.close().then(database.drop));

await db.run(
    `with title as (insert into comp_titles (title, word_vector) values ('Fenton vase', '') returning id)
     insert into comp_pictures (title_id, source)
     select id, unnest(array['indexed', 'other weights', 'failed twice', 'given up', 'waiting']) from title`,
);
await db.run(
    `insert into picture_looks
     select id, model, $1, $2, '[]' from comp_pictures
     join (values ('indexed', 'Xenova/siglip-base-patch16-224'), ('other weights', '/srv/model')) models (source, model) using (source)`,
    [Array.from(EMBEDDING, value => Number(value > 0)).join(""), EMBEDDING],
);
await db.run(
    `insert into picture_failures
     select id, attempts, '2027-01-01 12:00Z', 'Timed out' from comp_pictures
     join (values ('failed twice', 2), ('given up', 5)) failures (source, attempts) using (source)`,
);
await migrate(database.url);

const queueEntry = source =>
    db.row(
        "select index_due_at, index_attempts, index_error from comp_pictures where source = $1",
        [source],
    );

test("pictures indexed by 1.1 are found, with their embeddings unchanged", async () => {
    const pictures = await createPictureSearch(db).nearest(EMBEDDING);
    assert.deepEqual(
        pictures.map(picture => picture.embedding),
        [EMBEDDING, EMBEDDING],
    );
});

test("their 1-bit embeddings are the ones that indexing now makes", async () => {
    assert.deepEqual(
        await db.rows("select distinct bits from picture_embeddings"),
        [{ bits: bitsOf(EMBEDDING) }],
    );
});

test("only pictures that were waiting, or embedded by unknown weights, are due at once", async () => {
    assert.deepEqual(
        await db.rows(
            "select source from comp_pictures where index_due_at = '-infinity' order by source",
        ),
        [{ source: "other weights" }, { source: "waiting" }],
    );
});

test("a picture that failed keeps its reason and its next try", async () => {
    assert.deepEqual(await queueEntry("failed twice"), {
        indexDueAt: new Date("2027-01-01T16:00Z"),
        indexAttempts: 2,
        indexError: "Timed out",
    });
});

test("a picture that was given up stays given up", async () => {
    assert.equal((await queueEntry("given up")).indexDueAt, null);
});
