import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { findOrCreateUser } from "../../src/account/store.js";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { createPictureSearch } from "../../src/recognition/pictures/search.js";
import { findScan } from "../../src/scans/store.js";
import { createScratchDatabase } from "../support/database.js";

const MIGRATIONS_IN_1_0 = 12;
const TITLE = "Gunne Sax prairie dress";
const VECTOR = Float32Array.of(0.6, -0.8);

const database = await createScratchDatabase(MIGRATIONS_IN_1_0);
const db = openDatabase(database.url);
after(() => db.close().then(database.drop));

const user = await findOrCreateUser(
    db,
    { email: "early@example.com" },
    new Date(),
);
const scan = await db.row(
    `insert into scans (user_id, id, created_at, status, currency, title)
     values ($1, $2, now(), 'done', 'USD', $3) returning *`,
    [user.id, randomUUID(), TITLE],
);
await db.run(
    `with title as (insert into comp_titles (title, word_vector) values ($1, '') returning id),
          picture as (insert into comp_pictures (title_id, source) select id, '/dress.jpg' from title returning id)
     insert into picture_looks select id, 'model', '10', $2, '[]' from picture`,
    [TITLE, VECTOR],
);
await migrate(database.url);

test("a scan from 1.0 is kept whole", async () => {
    const upgraded = await findScan(db, user.id, scan.id);
    assert.deepEqual(upgraded, { ...upgraded, ...scan });
});

test("a picture indexed by 1.0 is found without indexing it again", async () => {
    const pictures = await createPictureSearch(db).nearest(VECTOR);
    assert.deepEqual(
        pictures.map(picture => picture.title),
        [TITLE],
    );
});
