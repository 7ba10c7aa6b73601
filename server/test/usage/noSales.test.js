import assert from "node:assert/strict";
import { test } from "node:test";
import {
    BOWL,
    CAMERA,
    reprice,
    reread,
    retitle,
    scan,
    sell,
    startScanningServer,
    UNSOLD,
} from "../support/scans.js";
import { creditsOf, freeLeft, signInWith } from "../support/usage.js";

const server = await startScanningServer();

/** A scan that found no sales of `title`, which has sold since. */
async function scanBeforeFirstSale(title) {
    const user = await server.signIn();
    const result = await scan(user, { title });
    await sell(server, title, { count: 2, soldPrice: 90_00 });
    return { user, result };
}

test("a scan that finds no sales gives its charge back", async () => {
    const user = await server.signIn();
    const { status, chargedFrom } = await scan(user, { title: UNSOLD });
    assert.deepEqual(
        [status, chargedFrom, await freeLeft(user)],
        ["done", null, 3],
    );
});

test("a Deep Scan that finds no sales gives its credits back", async () => {
    const user = await signInWith(server, { credits: 3 });
    await scan(user, { title: UNSOLD, deep: true });
    assert.equal(await creditsOf(user), 3);
});

test("it is charged once a corrected title finds sales, and keeps its free corrections", async () => {
    const user = await server.signIn();
    const { body } = await retitle(
        user,
        await scan(user, { title: UNSOLD }),
        CAMERA,
    );
    assert.deepEqual([body.correctionsLeft, await freeLeft(user)], [2, 2]);
});

test("it is charged once its own title finds sales", async () => {
    const { user, result } = await scanBeforeFirstSale("Olivetti Lettera 32");
    await retitle(user, result, result.title);
    assert.equal(await freeLeft(user), 2);
});

test("it is charged once another condition finds sales", async () => {
    const { user, result } = await scanBeforeFirstSale("Coleman 200A Lantern");
    await reprice(user, result, "any");
    assert.equal(await freeLeft(user), 2);
});

test("searches that arrive together charge it once", async () => {
    const { user, result } = await scanBeforeFirstSale("Vitamix 5200 Blender");
    await Promise.all([1, 2, 3].map(() => retitle(user, result, result.title)));
    assert.equal(await freeLeft(user), 2);
});

test("it shows no sales that cannot be paid for", async () => {
    const { user, result } = await scanBeforeFirstSale("Ping Anser Putter");
    for (let count = 0; count < 3; count++) await scan(user);

    assert.equal((await retitle(user, result, result.title)).status, 402);
    assert.deepEqual(await reread(user, result), result);
});

test("a priced scan gets no refund by taking a title without sales", async () => {
    const user = await server.signIn();
    await retitle(user, await scan(user), UNSOLD);
    assert.equal(await freeLeft(user), 2);
});

test("past the free corrections, a title costs a scan only if it finds sales", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    const left = [];
    for (const title of [BOWL, CAMERA, UNSOLD, BOWL]) {
        await retitle(user, result, title);
        left.push(await freeLeft(user));
    }
    assert.deepEqual(left, [2, 2, 2, 1]);
});
