import assert from "node:assert/strict";
import { after, test } from "node:test";
import { request } from "node:http";
import { until } from "../support/until.js";
import { startTestServer } from "../support/server.js";
import { poshmark, sheet } from "./reports.js";
import { bookkeeper } from "./support.js";

const server = await startTestServer();
after(server.stop);

const LARGE_FILE = sheet(
    "Item,Notes",
    ...Array(300).fill(`Mug,${"chipped ".repeat(300)}`),
);
const LARGE_PLACES = 3;

/** Starts a large upload that never ends, and gives a function that abandons it. */
async function stalledUpload(seller) {
    const upload = request(`${server.url}/items/import?preview=true`, {
        method: "POST",
        headers: {
            authorization: `Bearer ${seller.token}`,
            "content-type": "multipart/form-data; boundary=edge",
            "content-length": 50_000_000,
        },
    });
    upload.on("error", () => {});
    upload.write(
        '--edge\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n',
    );
    // More than the sockets can buffer, so it is written only once the API is reading it.
    await new Promise(resolve =>
        upload.write(Buffer.alloc(40_000_000, "a"), resolve),
    );
    return () => upload.destroy();
}

async function fillLargeLane(t) {
    for (let place = 0; place < LARGE_PLACES; place++)
        t.after(await stalledUpload(await bookkeeper(server)));
}

const canPreview = async (seller, file) =>
    (await seller.preview(file)).status === 200;

test("an account imports one file at a time", async t => {
    const seller = await bookkeeper(server);
    t.after(await stalledUpload(seller));
    const { status, code } = await seller.preview(poshmark({}));
    assert.deepEqual([status, code], [429, "import_running"]);
});

test("an abandoned upload gives its account's turn back", async () => {
    const seller = await bookkeeper(server);
    const abandon = await stalledUpload(seller);
    abandon();
    await assert.doesNotReject(until(() => canPreview(seller, poshmark({}))));
});

test("a large file is refused while the queue is full", async t => {
    await fillLargeLane(t);
    const { status, code } = await (
        await bookkeeper(server)
    ).preview(LARGE_FILE);
    assert.deepEqual([status, code], [429, "busy"]);
});

test("a small file doesn't wait for large ones", async t => {
    await fillLargeLane(t);
    assert.equal(
        await canPreview(await bookkeeper(server), poshmark({})),
        true,
    );
});

test("a preview that is abandoned in mid-run is dropped", async () => {
    const seller = await bookkeeper(server);
    const sender = new AbortController();
    const body = new FormData();
    body.append("file", new Blob([poshmark({})]), "report.csv");

    await server.db.transaction(async tx => {
        await tx.run("lock table sheet_choices");
        const preview = fetch(`${server.url}/items/import?preview=true`, {
            method: "POST",
            headers: { authorization: `Bearer ${seller.token}` },
            body,
            signal: sender.signal,
        });
        await until(() =>
            tx.row(
                "select from pg_locks where relation = 'sheet_choices'::regclass and not granted",
            ),
        );
        sender.abort();
        await assert.rejects(preview);
        // An empty file is refused before it needs the locked table, but only if it gets its turn.
        await until(
            async () => (await seller.preview("")).code === "empty_file",
        );
    });
});
