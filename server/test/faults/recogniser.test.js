import assert from "node:assert/strict";
import { test } from "node:test";
import pino from "pino";
import { captionReader } from "../support/photos.js";
import { scan, startServerWithSales } from "../support/scans.js";
import { usageOf } from "../support/usage.js";

const server = await startServerWithSales();
await server.startWorker({
    recogniser: captionReader,
    log: pino({ level: "silent" }),
});

const crash = () => Promise.reject(new Error("The model ran out of memory"));

test("a scan that meets an error once is tried again", async t => {
    t.mock.method(captionReader, "recognise", crash, { times: 1 });
    assert.equal((await scan(await server.signIn())).status, "done");
});

test("a scan that keeps meeting an error fails as our fault and is refunded", async t => {
    t.mock.method(captionReader, "recognise", crash);
    const user = await server.signIn();
    const { failure } = await scan(user);
    assert.deepEqual([failure, (await usageOf(user)).freeLeft], ["error", 3]);
});
