import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import pino from "pino";
import { DAY_MS } from "../../src/core/clock.js";
import { claimScan } from "../../src/scans/queue.js";
import { MAX_ATTEMPTS, startScanRunner } from "../../src/scans/runner.js";
import { closedGate } from "../support/gate.js";
import { captionReader } from "../support/photos.js";
import {
    BOWL,
    sendScan,
    settled,
    startServerWithSales,
} from "../support/scans.js";
import { until } from "../support/until.js";
import { freeLeft } from "../support/usage.js";
import { endLeases } from "./leases.js";

const server = await startServerWithSales();
beforeEach(() => server.db.run("delete from scans"));

async function accountWithScans(count) {
    const user = await server.signIn();
    const scanIds = [];
    while (scanIds.length < count) scanIds.push((await sendScan(user)).body.id);
    return { ...user, scanIds };
}

/** Claims `count` scans as a worker would, and gives their ids. */
async function claim(count) {
    const ids = [];
    while (ids.length < count) {
        server.clock.advance(1);
        ids.push((await claimScan(server.db, server.clock.now(), DAY_MS))?.id);
    }
    return ids;
}

async function startRunner(
    t,
    recognise = captionReader.recognise,
    leaseStepMs,
) {
    const log = pino({ level: "silent" });
    const runner = await startScanRunner(
        { ...server, log, recogniser: { recognise } },
        leaseStepMs,
    );
    t.after(runner.stop);
}

test("a bystander's scan starts next, however many another account has waiting", async () => {
    await accountWithScans(3);
    await claim(1);
    const bystander = await accountWithScans(1);

    assert.deepEqual(await claim(1), bystander.scanIds);
});

test("busy accounts take turns, each with its scans in the order sent", async () => {
    const [a1, a2, a3] = (await accountWithScans(3)).scanIds;
    const [b1, b2] = (await accountWithScans(2)).scanIds;

    assert.deepEqual(await claim(5), [a1, b1, a2, b2, a3]);
});

test("an account that sends one scan after another does not shut out a busy one", async () => {
    const busy = await accountWithScans(2);
    const steady = await accountWithScans(1);
    await claim(2);
    await sendScan(steady);

    assert.deepEqual(await claim(1), [busy.scanIds[1]]);
});

test("workers that ask at once never get the same scan", async () => {
    const { scanIds } = await accountWithScans(3);
    const claimed = await Promise.all(
        Array.from({ length: 8 }, () => claim(1)),
    );

    assert.deepEqual(claimed.flat().filter(Boolean).sort(), scanIds.sort());
});

test("one account can use every slot, and no more", async t => {
    const recognition = closedGate();
    t.after(recognition.open);
    const recognise = t.mock.fn(scan =>
        recognition.opened.then(() => captionReader.recognise(scan)),
    );
    await accountWithScans(3);
    await startRunner(t, recognise);
    await until(
        () => recognise.mock.callCount() >= server.settings.WORKER_CONCURRENCY,
    );

    assert.equal((await server.visitor.get("/health")).body.waitingScans, 1);
});

test("scans that waited a day for a worker are all run", async t => {
    const user = await accountWithScans(3);
    server.clock.advance(DAY_MS);
    await startRunner(t);

    for (const id of user.scanIds)
        assert.equal((await settled(user, id)).status, "done");
});

test("a running scan is left to its worker, however long it waited first", async () => {
    await accountWithScans(1);
    server.clock.advance(DAY_MS);
    await claim(1);

    assert.deepEqual(await claim(1), [undefined]);
});

test("a scan that keeps killing its worker is failed and refunded without another run", async t => {
    const user = await accountWithScans(1);
    for (let death = 0; death < MAX_ATTEMPTS; death++) {
        await claim(1);
        await endLeases(server);
    }
    await startRunner(t);

    const { failure } = await settled(user, user.scanIds[0]);
    assert.deepEqual([failure, await freeLeft(user)], ["error", 3]);
});

test("a scan that keeps hanging is failed and refunded", async t => {
    const user = await accountWithScans(1);
    await startRunner(t, () => closedGate().opened, 50);

    const { failure } = await settled(user, user.scanIds[0]);
    assert.deepEqual([failure, await freeLeft(user)], ["error", 3]);
});

async function typedScanInAnApi() {
    const user = await server.signIn();
    const { id } = await server.db.row(
        `insert into scans (user_id, id, created_at, currency, title)
         values ($1, $2, now(), 'USD', $3) returning id`,
        [user.id, randomUUID(), BOWL],
    );
    return { user, id };
}

test("a typed scan is left to the API that is running it", async () => {
    await typedScanInAnApi();
    assert.deepEqual(await claim(1), [undefined]);
});

test("a typed scan whose API died is finished by a worker", async t => {
    const { user, id } = await typedScanInAnApi();
    await endLeases(server);
    await startRunner(t);

    assert.equal((await settled(user, id)).compMedian, 48_00);
});
