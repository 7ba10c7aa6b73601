import assert from "node:assert/strict";
import { test } from "node:test";
import {
    BOWL,
    CAMERA,
    scan,
    scanSeeing,
    sell,
    startScanningServer,
} from "../support/scans.js";
import { freeLeft } from "../support/usage.js";

const server = await startScanningServer();

const GAME = { title: "Nintendo Wii Sports Game", barcode: "2000000000015" };
await sell(server, GAME.title, {
    count: 8,
    soldPrice: 22_00,
    barcode: GAME.barcode,
});

const retitle = (user, { id }, title) =>
    user.post(`/scans/${id}/title`, { title });

test("a corrected title gets its own category, comps and verdict", async () => {
    const user = await server.signIn();
    const { body } = await retitle(user, await scan(user), BOWL);
    assert.deepEqual(
        [body.title, body.category, body.compCount, body.verdict],
        [BOWL, "Kitchen", 3, "WAIT"],
    );
});

test("a title is corrected free twice, and then costs a scan", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    const left = [];
    for (const title of [BOWL, CAMERA, BOWL]) {
        const { body } = await retitle(user, result, title);
        left.push({
            corrections: body.correctionsLeft,
            scans: await freeLeft(user),
        });
    }
    assert.deepEqual(left, [
        { corrections: 1, scans: 2 },
        { corrections: 0, scans: 2 },
        { corrections: 0, scans: 1 },
    ]);
});

test("a correction sent twice counts once", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    await retitle(user, result, BOWL);
    assert.equal((await retitle(user, result, BOWL)).body.correctionsLeft, 1);
});

test("typing a title for a failed scan charges it then", async () => {
    const user = await server.signIn();
    const { body } = await retitle(user, await scanSeeing(user, {}), CAMERA);
    assert.deepEqual(
        [body.status, body.failure, await freeLeft(user)],
        ["done", null, 2],
    );
});

test("a failed scan stays as it was when nothing can pay for its title", async () => {
    const user = await server.signIn();
    const failed = await scanSeeing(user, {});
    for (let count = 0; count < 3; count++) await scan(user);

    assert.equal((await retitle(user, failed, CAMERA)).status, 402);
    assert.deepEqual((await user.get(`/scans/${failed.id}`)).body, failed);
});

test("a kind keeps its category when a brand is typed for it", async () => {
    const user = await server.signIn();
    const dress = await scanSeeing(user, {
        kind: "dress",
        category: "Clothing",
    });
    assert.equal(
        (await retitle(user, dress, "Gunne Sax dress")).body.category,
        "Clothing",
    );
});

test("a corrected barcode gives the corrected product's sales from then on", async () => {
    const user = await server.signIn();
    await retitle(user, await scanSeeing(user, GAME), BOWL);
    const { comps } = await scanSeeing(user, GAME);
    assert.deepEqual(
        comps.map(comp => comp.title),
        [BOWL, BOWL, BOWL],
    );
});

test("a title typed for an unknown barcode is remembered", async () => {
    const user = await server.signIn();
    const unknown = { barcode: "2000000000091" };
    await retitle(user, await scanSeeing(user, unknown), CAMERA);
    assert.equal((await scanSeeing(user, unknown)).title, CAMERA);
});

test("one account's correction never reaches another", async () => {
    const user = await server.signIn();
    await retitle(user, await scanSeeing(user, GAME), BOWL);
    assert.equal(
        (await scanSeeing(await server.signIn(), GAME)).title,
        GAME.title,
    );
});
