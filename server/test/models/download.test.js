import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { download } from "../../src/recognition/models/download.js";
import { until } from "../support/until.js";
import { recordingLog, scratchFolder, startHub } from "./hub.js";

const MB = 1_000_000;
const WEIGHTS = Buffer.alloc(3 * MB, "0123456");
const FIRST_MB = WEIGHTS.subarray(0, MB);

async function setUp(t, files = { weights: WEIGHTS }) {
    const hub = await startHub(t, files);
    const file = join(await scratchFolder(t), "weights");
    const log = recordingLog();
    const wanted = {
        url: `${hub.url}/weights`,
        file,
        size: WEIGHTS.length,
        sha256: hash("sha256", WEIGHTS),
    };
    return {
        file,
        log,
        requests: hub.respond.mock,
        answerOnce: answer =>
            hub.respond.mock.mockImplementationOnce((_, response) =>
                answer(response),
            ),
        run: signal => download(wanted, { log, signal }),
        isWhole: async () => WEIGHTS.equals(await readFile(file)),
    };
}

test("a download that was cut off asks only for the rest", async t => {
    const { run, file, answerOnce, requests, isWhole } = await setUp(t);
    answerOnce(async response => {
        response.writeHead(206).write(FIRST_MB);
        await until(async () => (await stat(file)).size === MB);
        response.destroy();
    });
    await assert.rejects(run());

    await run();
    assert.equal(requests.calls[1].arguments[0].headers.range, `bytes=${MB}-`);
    assert.ok(await isWhole());
});

test("a server that ignores ranges sends the whole file again", async t => {
    const { run, file, answerOnce, isWhole } = await setUp(t);
    await writeFile(file, FIRST_MB);
    answerOnce(response => response.end(WEIGHTS));
    await run();
    assert.ok(await isWhole());
});

test("a file with the wrong hash is refused", async t => {
    const { run } = await setUp(t, { weights: Buffer.alloc(WEIGHTS.length) });
    await assert.rejects(run(), /does not have the expected SHA-256/);
});

test("a damaged file is downloaded afresh at the next try", async t => {
    const { run, file, isWhole } = await setUp(t);
    await writeFile(file, "damaged");
    await assert.rejects(run());
    await run();
    assert.ok(await isWhole());
});

test("a whole file is not downloaded again", async t => {
    const { run, file, requests } = await setUp(t);
    await writeFile(file, WEIGHTS);
    await run();
    assert.equal(requests.callCount(), 0);
});

test("two workers can download to one file at once", async t => {
    const { run, isWhole } = await setUp(t);
    await Promise.all([run(), run()]);
    assert.ok(await isWhole());
});

test("progress counts what an earlier try downloaded", async t => {
    const { run, file, log } = await setUp(t);
    await writeFile(file, FIRST_MB);
    await run();
    assert.equal(log.lines[0], "Downloading weights: 1 of 3 MB");
});

test("a refusal names the address and the status", async t => {
    const { run } = await setUp(t, {});
    await assert.rejects(run(), /Can't download http:.*\/weights: .*404/);
});

test("a stalled download ends when the worker stops", async t => {
    const { run, answerOnce } = await setUp(t);
    const stopping = new AbortController();
    answerOnce(response => response.write(FIRST_MB, () => stopping.abort()));
    await assert.rejects(run(stopping.signal), /aborted/);
});
