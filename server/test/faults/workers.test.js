import assert from "node:assert/strict";
import { beforeEach, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { MAX_ATTEMPTS } from "../../src/scans/runner.js";
import { cutConnections } from "../support/database.js";
import { photoOf } from "../support/photos.js";
import {
    CAMERA,
    scan,
    sendScan,
    settled,
    startServerWithSales,
} from "../support/scans.js";
import { usageOf } from "../support/usage.js";
import { endLeases } from "./leases.js";
import { startWorkerProcess } from "./processes.js";

const server = await startServerWithSales();

// Each test kills its workers, and what they left in the queue is no business of the next.
beforeEach(() => server.db.run("delete from scans"));

const DONE_AND_CHARGED_ONCE = { status: "done", failure: null, freeLeft: 2 };

async function workerInMidScan(t, seen = { title: CAMERA }) {
    const worker = await startWorkerProcess(t, server, { hold: true });
    const user = await server.signIn();
    const photos = [await photoOf(seen)];
    const [, { body }] = await Promise.all([
        worker.startsRecognising(),
        sendScan(user, { photos }),
    ]);

    async function outcome() {
        const { status, failure } = await settled(user, body.id);
        return { status, failure, freeLeft: (await usageOf(user)).freeLeft };
    }
    return { worker, outcome };
}

function finishAndStop(worker) {
    worker.release();
    return worker.signal("SIGTERM");
}

test("a scan whose worker is killed is finished by another", async t => {
    const { worker, outcome } = await workerInMidScan(t);
    await worker.signal("SIGKILL");
    await startWorkerProcess(t, server);
    await endLeases(server);
    assert.deepEqual(await outcome(), DONE_AND_CHARGED_ONCE);
});

test("the late result of a scan that was given up on changes nothing", async t => {
    const { worker, outcome } = await workerInMidScan(t);
    await server.db.run("update scans set attempts = $1", [MAX_ATTEMPTS]);
    await endLeases(server);
    await outcome();

    await finishAndStop(worker);
    assert.deepEqual(await outcome(), {
        status: "failed",
        failure: "error",
        freeLeft: 3,
    });
});

test("a scan that fails on two workers is refunded once", async t => {
    const { worker: slowWorker, outcome } = await workerInMidScan(t, {});
    await startWorkerProcess(t, server);
    slowWorker.signal("SIGSTOP");
    await endLeases(server);
    await outcome();

    slowWorker.signal("SIGCONT");
    await finishAndStop(slowWorker);
    assert.deepEqual(await outcome(), {
        status: "failed",
        failure: "unrecognised",
        freeLeft: 3,
    });
});

test("a worker told to stop finishes the scan in hand", async t => {
    const { worker, outcome } = await workerInMidScan(t);
    const exitCode = worker.signal("SIGTERM");
    assert.equal(
        await Promise.race([exitCode, setTimeout(300, "still working")]),
        "still working",
    );

    worker.release();
    assert.equal(await exitCode, 0);
    assert.deepEqual(await outcome(), DONE_AND_CHARGED_ONCE);
});

test("a scan in hand survives the loss of every database connection", async t => {
    const { worker, outcome } = await workerInMidScan(t);
    await cutConnections(server);
    worker.release();
    assert.deepEqual(await outcome(), DONE_AND_CHARGED_ONCE);
});

test("a worker takes new scans after the loss of every database connection", async t => {
    await startWorkerProcess(t, server);
    const user = await server.signIn();
    await cutConnections(server);
    assert.equal((await scan(user)).status, "done");
});
