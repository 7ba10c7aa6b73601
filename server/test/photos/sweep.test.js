import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { sweepPhotos } from "../../src/photos/sweep.js";
import { daysAgo, scan, startScanningServer } from "../support/scans.js";

const server = await startScanningServer();

async function sweepAfter(days) {
    server.clock.advance(days * DAY_MS);
    await server.runJob("sweep_scans");
    await server.runJob("sweep_photos");
}

async function scannedItem() {
    const user = await server.signIn();
    const { id, title, currency, photoIds, photoUrls } = await scan(user);
    const itemPath = `/items/${randomUUID()}`;
    const item = {
        scanId: id,
        photoId: photoIds[0],
        title,
        currency,
        cost: 5_00,
        purchaseDate: daysAgo(server, 0),
    };
    return {
        id,
        discard: () => user.delete(`/scans/${id}`),
        addToInventory: () => user.put(itemPath, item),
        deleteFromInventory: () => user.delete(itemPath),
        hasPhoto: async () => (await user.get(photoUrls[0])).status === 200,
    };
}

test("a kept scan keeps its photo", async () => {
    const find = await scannedItem();
    await sweepAfter(0);
    await sweepAfter(31);
    assert.equal(await find.hasPhoto(), true);
});

test("a discarded scan and its photo are deleted after 30 days", async () => {
    const find = await scannedItem();
    await find.discard();
    await sweepAfter(0);
    await sweepAfter(31);
    assert.equal(await find.hasPhoto(), false);
    assert.equal(
        await server.db.row("select from scans where id = $1", [find.id]),
        null,
    );
});

test("an item keeps the photo of its discarded scan", async () => {
    const find = await scannedItem();
    await find.addToInventory();
    await find.discard();
    await sweepAfter(0);
    await sweepAfter(31);
    assert.equal(await find.hasPhoto(), true);
});

test("an item that syncs weeks after its scan was discarded still gets the photo", async () => {
    const find = await scannedItem();
    await find.discard();
    await sweepAfter(0);
    await sweepAfter(29);
    await find.addToInventory();
    await sweepAfter(31);
    assert.equal(await find.hasPhoto(), true);
});

test("a deleted item's photo is deleted in its turn", async () => {
    const find = await scannedItem();
    await find.addToInventory();
    await find.discard();
    await find.deleteFromInventory();
    await sweepAfter(0);
    await sweepAfter(31);
    assert.equal(await find.hasPhoto(), false);
});

test("the sweep does not read the scans again for each unused photo", async () => {
    const user = await server.signIn();
    await server.db.transaction(async tx => {
        await tx.run(
            `with added as (
                 insert into photos (user_id, id, image, thumbnail, created_at)
                 select $1, gen_random_uuid(), '', '', now() from generate_series(1, 1000) returning id)
             insert into scans (user_id, id, created_at, status, currency, photo_ids)
             select $1, id, now(), 'done', 'USD', array[id] from added limit 500`,
            [user.id],
        );
        // These statistics say that no photo is unused, and the first sweep outdates them.
        await tx.run("analyze photos, scans");
        await sweepPhotos(tx, server.clock.now());

        const before = await scansReadBy(tx);
        await sweepPhotos(tx, server.clock.now());
        const timesRead = ((await scansReadBy(tx)) - before) / 500;
        assert.ok(timesRead < 3, `Each scan was read ${timesRead} times`);
    });
});

async function scansReadBy(tx) {
    const { count } = await tx.row(
        "select seq_tup_read + idx_tup_fetch as count from pg_stat_xact_user_tables where relname = 'scans'",
    );
    return count;
}
