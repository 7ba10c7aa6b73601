import assert from "node:assert/strict";
import { test } from "node:test";
import { addJob } from "../../src/core/addJob.js";
import { apiClient } from "../support/client.js";
import {
    scan,
    sendScan,
    settled,
    startServerWithSales,
} from "../support/scans.js";
import { until } from "../support/until.js";
import { freeLeft } from "../support/usage.js";
import { startDatabaseProxy } from "./databaseProxy.js";
import { startApiProcess, startWorkerProcess } from "./processes.js";

const server = await startServerWithSales();

const behind = proxy => ({ settings: { DATABASE_URL: proxy.url } });

async function sweepHasRun() {
    return !(await server.db.row(
        "select from graphile_worker.jobs where task_identifier = 'sweep_sign_ins'",
    ));
}

test("a scan that ends while the database is away is finished once it is back", async t => {
    const database = await startDatabaseProxy(t, server);
    const worker = await startWorkerProcess(t, behind(database), {
        hold: true,
    });
    const user = await server.signIn();
    const [, { body }] = await Promise.all([
        worker.startsRecognising(),
        sendScan(user),
    ]);

    database.goAway();
    worker.release();
    await worker.logs(/Can't give a scan back/);
    await database.comeBack();

    const { status } = await settled(user, body.id);
    assert.deepEqual([status, await freeLeft(user)], ["done", 2]);
});

test("a job that fails while the database is away is run again once it is back", async t => {
    const database = await startDatabaseProxy(t, server);
    const worker = await startWorkerProcess(t, behind(database));

    await server.db.transaction(async tx => {
        // The sweep stalls on this table until the transaction ends.
        await tx.run("lock table sign_in_codes");
        await addJob(server.db, "sweep_sign_ins");
        await until(() =>
            tx.row(
                "select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))",
            ),
        );
        database.goAway();
        await worker.logs(/Can't restart the jobs/);
    });
    await database.comeBack();

    assert.ok(await until(sweepHasRun));
});

test("an idle worker takes scans again after an outage", async t => {
    const database = await startDatabaseProxy(t, server);
    const worker = await startWorkerProcess(t, behind(database));
    database.goAway();
    await worker.logs(/Can't take scans/);
    await database.comeBack();

    assert.equal((await scan(await server.signIn())).status, "done");
});

test("a worker can be stopped while the database is away", async t => {
    const database = await startDatabaseProxy(t, server);
    const worker = await startWorkerProcess(t, behind(database));
    database.goAway();
    await worker.logs(/Can't take scans/);

    assert.equal(await worker.signal("SIGTERM"), 0);
});

test("an API's health is 500 while the database is away, and 200 once it is back", async t => {
    const database = await startDatabaseProxy(t, server);
    const api = await startApiProcess(t, behind(database));
    const health = () => apiClient(api.url).get("/health");

    database.goAway();
    const during = await health();
    await database.comeBack();

    assert.deepEqual([during.status, (await health()).status], [500, 200]);
});
