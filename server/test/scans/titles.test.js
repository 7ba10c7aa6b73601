import assert from "node:assert/strict";
import { test } from "node:test";
import {
    BOWL,
    CAMERA,
    contentOf,
    retitle,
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

test("a title in other capitals is no correction", async () => {
    const user = await server.signIn();
    const result = await scan(user, { title: BOWL });
    const { body } = await retitle(user, result, BOWL.toLowerCase());
    assert.equal(body.correctionsLeft, 2);
});

test("the same title finds the sales that have come since, free", async () => {
    const title = "Marantz 2230 Stereo Receiver";
    await sell(server, title, { count: 2, soldPrice: 600_00 });
    const user = await server.signIn();
    const result = await scan(user, { title });
    await sell(server, title, { count: 3, soldPrice: 600_00 });

    const { body } = await retitle(user, result, title);
    assert.deepEqual(
        [body.compCount, body.correctionsLeft, await freeLeft(user)],
        [5, 2, 2],
    );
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

test("a barcode's digits as the title find its sales", async () => {
    const user = await server.signIn();
    const { body } = await retitle(
        user,
        await scanSeeing(user, {}),
        GAME.barcode,
    );
    assert.deepEqual([body.match, body.compMedian], ["same", 22_00]);
});

const forgetTitle = (user, { id }) => user.delete(`/scans/${id}/title`);

async function scanOfCorrectedBarcode(seen) {
    const user = await server.signIn();
    await retitle(user, await scanSeeing(user, seen), BOWL);
    return { user, result: await scanSeeing(user, seen) };
}

test("a scan says when its title is the account's own for the barcode", async () => {
    const { result } = await scanOfCorrectedBarcode(GAME);
    assert.equal(result.titleSource, "remembered");
});

test("forgetting a barcode's title prices the store's product, free", async () => {
    const { user, result } = await scanOfCorrectedBarcode(GAME);
    const { body } = await forgetTitle(user, result);
    assert.deepEqual(
        [body.title, body.compMedian, body.correctionsLeft],
        [GAME.title, 22_00, 2],
    );
});

test("a forgotten title is not given to later scans", async () => {
    const { user, result } = await scanOfCorrectedBarcode(GAME);
    await forgetTitle(user, result);
    assert.equal((await scanSeeing(user, GAME)).title, GAME.title);
});

test("a scan of a barcode that the store lacks keeps its result when the title is forgotten", async () => {
    const { user, result } = await scanOfCorrectedBarcode({
        barcode: "2000000000091",
    });
    assert.deepEqual(contentOf((await forgetTitle(user, result)).body), {
        ...contentOf(result),
        titleSource: "typed",
    });
});

test("a choice among the products under one barcode is not remembered", async () => {
    const user = await server.signIn();
    await retitle(
        user,
        await scanSeeing(user, { ...GAME, candidates: [BOWL] }),
        BOWL,
    );
    assert.equal((await scanSeeing(user, GAME)).title, GAME.title);
});
