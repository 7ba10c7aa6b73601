import assert from "node:assert/strict";
import { test } from "node:test";
import { BOWL, scan, startScanningServer } from "../support/scans.js";

const server = await startScanningServer();
const owner = await server.signIn();
const stranger = await server.signIn();
const owned = await scan(owner);
const path = `/scans/${owned.id}`;

test("another account can neither read nor change a scan", async () => {
    const replies = await Promise.all([
        stranger.get(path),
        stranger.get(`${path}?wait=true`),
        stranger.patch(path, { askingPrice: 1 }),
        stranger.post(`${path}/title`, { title: BOWL }),
        stranger.post(`${path}/comps`, owned.comps[0]),
        stranger.patch(`${path}/comps/${owned.comps[0].id}`, { leftOut: true }),
        stranger.delete(path),
    ]);
    assert.deepEqual(
        new Set(replies.map(reply => reply.status)),
        new Set([404]),
    );
});

test("a photo is served to its owner alone", async () => {
    for (const url of [
        owned.photoUrls[0],
        `${owned.photoUrls[0]}?size=thumb`,
    ]) {
        const replies = await Promise.all(
            [owner, stranger, server.visitor].map(client => client.get(url)),
        );
        assert.deepEqual(
            replies.map(reply => reply.status),
            [200, 404, 401],
        );
    }
});

test("a scan under another account's id is a separate scan", async () => {
    assert.equal(
        (await scan(stranger, { id: owned.id, title: BOWL })).title,
        BOWL,
    );
    assert.deepEqual((await owner.get(path)).body, owned);
});

test("a scan cannot use another account's platform", async () => {
    const { body: stall } = await stranger.post("/platforms", {
        name: "Stall",
        feePct: 0,
    });
    assert.equal(
        (await owner.patch(path, { platformId: stall.id })).status,
        404,
    );
});
