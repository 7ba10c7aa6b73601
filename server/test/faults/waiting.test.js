import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import {
    announceSettled,
    watchSettledScans,
} from "../../src/scans/settledScans.js";
import { cutConnections } from "../support/database.js";
import { sendScan } from "../support/scans.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
const watcher = watchSettledScans(server);
after(watcher.close);
after(server.stop);

/** Waits on a scan that ends just after it is first read. Only the announcement can end the wait. */
function waitForAnnouncement() {
    const key = { userId: randomUUID(), id: randomUUID() };
    const statuses = ["pending", "done"];
    async function read() {
        await announceSettled(server.db, key);
        return { status: statuses.shift() };
    }
    return watcher.readWhenSettled(key, read, DAY_MS);
}

test("a wait ends as soon as the scan does", { timeout: 30_000 }, async () => {
    assert.equal((await waitForAnnouncement()).status, "done");
});

test(
    "waits end promptly again after the listening connection is cut",
    { timeout: 30_000 },
    async () => {
        await waitForAnnouncement();
        await cutConnections(server);
        assert.equal((await waitForAnnouncement()).status, "done");
    },
);

test("a wait for a slow scan answers that it is still pending", async () => {
    const user = await server.signIn();
    const { body } = await sendScan(user);
    assert.equal(
        (await user.get(`/scans/${body.id}?wait=true`)).body.status,
        "pending",
    );
});
