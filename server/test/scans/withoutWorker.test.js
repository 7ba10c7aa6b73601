import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { BOWL, sendScan, startServerWithSales } from "../support/scans.js";
import { freeLeft } from "../support/usage.js";

// No worker runs, so whatever is queued waits for ever.
const server = await startServerWithSales();

test("a typed title is answered in its own request while photos wait", async () => {
    const user = await server.signIn();
    await sendScan(user);
    const { body } = await sendScan(user, { title: BOWL });

    assert.deepEqual([body.status, body.compMedian], ["done", 48_00]);
});

test("a typed title sent several times at once is charged once", async () => {
    const user = await server.signIn();
    const fields = { id: randomUUID(), title: BOWL };
    await Promise.all([1, 2, 3].map(() => sendScan(user, fields)));

    assert.equal(await freeLeft(user), 2);
});
