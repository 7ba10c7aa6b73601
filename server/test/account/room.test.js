import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { formOf, photoOf } from "../support/photos.js";
import { sendScan } from "../support/scans.js";
import { startTestServer } from "../support/server.js";
import { freeLeft } from "../support/usage.js";

const server = await startTestServer();
after(server.stop);

const full = await server.signIn();
await server.db.run(
    `insert into photos (user_id, id, image, thumbnail, created_at)
     select $1, gen_random_uuid(), '', '', now() from generate_series(1, 50000)`,
    [full.id],
);

const upload = async user =>
    user.put(`/photos/${randomUUID()}`, formOf([await photoOf({})]));

test("a photo past the account's limit is refused", async () => {
    assert.match((await upload(full)).body.message, /up to 50,000 photos/);
});

test("a scan that is refused for lack of room is not charged", async () => {
    const { body } = await sendScan(full);
    assert.deepEqual([body.code, await freeLeft(full)], ["account_full", 3]);
});

test("a full account takes no room from another", async () => {
    assert.equal((await upload(await server.signIn())).status, 200);
});
