import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { MINUTE_MS, shifted } from "../../src/core/clock.js";
import { claimScan } from "../../src/scans/queue.js";
import { startScanRunner } from "../../src/scans/runner.js";
import { createHeartbeat } from "../../src/scans/workers.js";
import { captionReader } from "../support/photos.js";
import { sendScan } from "../support/scans.js";
import { startTestServer } from "../support/server.js";

let now = new Date();
const advance = ms => (now = shifted(now, ms));

const server = await startTestServer({ clock: { now: () => now } });
after(server.stop);
beforeEach(() => server.db.run("delete from scans; delete from workers"));

const worker = { ...server, recogniser: captionReader };
const health = async () => (await server.visitor.get("/health")).body;

async function scanThatHasWaited(ms) {
    await sendScan(await server.signIn());
    advance(ms);
}

test("with no worker, health says so but is still a 200", async () => {
    const { status, body } = await server.visitor.get("/health");
    assert.deepEqual(
        [status, body.status, body.workers],
        [200, "no_worker", 0],
    );
});

test("a running worker is counted", async t => {
    t.after((await startScanRunner(worker)).stop);
    const { status, workers } = await health();
    assert.deepEqual([status, workers], ["ok", 1]);
});

test("workers that lack the image model are counted apart", async () => {
    for (const imageModel of [null, {}, {}])
        await createHeartbeat({ ...server, recogniser: { imageModel } }).beat();
    const { workers, workersWithoutImageModel } = await health();
    assert.deepEqual([workers, workersWithoutImageModel], [3, 1]);
});

test("a worker that was stopped is not counted", async () => {
    await (await startScanRunner(worker)).stop();
    assert.equal((await health()).workers, 0);
});

test("a worker that has fallen silent is not counted", async () => {
    await createHeartbeat(worker).beat();
    await server.db.run(
        "update workers set seen_at = seen_at - interval '21 seconds'",
    );
    assert.equal((await health()).workers, 0);
});

test("health gives how many scans wait, and the longest wait", async () => {
    await scanThatHasWaited(3000);
    await scanThatHasWaited(2000);
    const { waitingScans, longestWaitMs } = await health();
    assert.deepEqual([waitingScans, longestWaitMs], [2, 5000]);
});

test("health gives the median wait of the scans lately started", async () => {
    for (const ms of [100, 9000, 400]) {
        await scanThatHasWaited(ms);
        await claimScan(server.db, now, MINUTE_MS);
    }
    assert.equal((await health()).recentWaitMs, 400);
});

test("health is slow once a scan has waited over a minute for a live worker", async () => {
    await createHeartbeat(worker).beat();
    await scanThatHasWaited(MINUTE_MS + 1);
    assert.equal((await health()).status, "slow");
});

test("health has no rate limit, which a load balancer would share with phones", async () => {
    const { headers } = await server.visitor.get("/health");
    assert.equal(headers.get("x-ratelimit-limit"), null);
});
