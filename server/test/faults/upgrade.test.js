import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { addJob } from "../../src/core/addJob.js";
import { openDatabase } from "../../src/core/database.js";
import { upgrade } from "../../src/upgrade.js";
import { createScratchDatabase } from "../support/database.js";
import { captionReader, photoOf } from "../support/photos.js";
import { CAMERA, settled, startServerWithSales } from "../support/scans.js";

const MIGRATIONS_IN_1_1 = 14;
const email = "early@example.com";
const [userId, id, photoId] = [randomUUID(), randomUUID(), randomUUID()];

const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
const old = openDatabase(database.url);
await old.run(
    "insert into users (id, email, time_zone, created_at) values ($1, $2, 'UTC', now())",
    [userId, email],
);
await old.run(
    `insert into photos (user_id, id, image, thumbnail, as_uploaded, created_at)
     values ($1, $2, $3, '', true, now())`,
    [userId, photoId, await photoOf({ title: CAMERA })],
);
await old.run(
    `insert into scans (user_id, id, created_at, currency, photo_ids)
     values ($1, $2, now(), 'USD', $3)`,
    [userId, id, [photoId]],
);
await addJob(old, "run_scan", { userId, id });
await old.close();
await upgrade(database.url);

const server = await startServerWithSales({ database });

test("1.1's scan jobs, which nothing runs now, are gone", async () => {
    assert.deepEqual(
        await server.db.rows("select from graphile_worker.jobs"),
        [],
    );
});

test("a scan that was waiting in 1.1 is run after the upgrade", async () => {
    await server.startWorker({ recogniser: captionReader });
    const { title } = await settled(await server.signIn({ email }), id);
    assert.equal(title, CAMERA);
});
