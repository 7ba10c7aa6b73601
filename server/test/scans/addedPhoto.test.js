import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { settleScan } from "../../src/scans/settle.js";
import { findScan } from "../../src/scans/store.js";
import { formOf, photoOf } from "../support/photos.js";
import {
    BOWL,
    CAMERA,
    contentOf,
    reread,
    retitle,
    scan,
    scanSeeing,
    sendScan,
    settled,
    startScanningServer,
    startServerWithSales,
    UNSOLD,
} from "../support/scans.js";
import { freeLeft, signInWith } from "../support/usage.js";

const server = await startScanningServer();
const withoutWorker = await startServerWithSales();

const UNSURE = { title: "Dish", isCertain: false, lookAlikes: [BOWL] };

async function sendPhoto(user, result, seen, id = randomUUID()) {
    const form = formOf([await photoOf(seen)], { id });
    return user.post(`/scans/${result.id}/photos`, form);
}

async function scanTwoPhotos(firstSeen, secondSeen) {
    const user = await server.signIn();
    const first = await scanSeeing(user, firstSeen);
    await sendPhoto(user, first, secondSeen);
    return { user, first, second: await settled(user, first.id) };
}

/** A scan whose first photo failed at its third attempt a day ago, and whose second waits for a worker. */
async function waitingSecondPhoto() {
    const user = await withoutWorker.signIn();
    const first = { ...(await sendScan(user)).body, userId: user.id };
    await withoutWorker.db.run("update scans set attempts = 3");
    await settleScan(withoutWorker.db, first, { failure: "unrecognised" });
    withoutWorker.clock.advance(DAY_MS);
    await sendPhoto(user, first, {});
    return { user, first };
}

test("a photo of the label firms up an uncertain scan", async () => {
    const { second } = await scanTwoPhotos(UNSURE, { title: CAMERA });
    assert.deepEqual(
        [second.title, second.verdict, second.photoIds.length],
        [CAMERA, "BUY", 2],
    );
});

test("the second photo is one of the free corrections", async () => {
    const { user, second } = await scanTwoPhotos(UNSURE, { title: CAMERA });
    assert.deepEqual([second.correctionsLeft, await freeLeft(user)], [1, 2]);
});

test("a second photo that is sent again counts once", async () => {
    const { user, second } = await scanTwoPhotos(UNSURE, { title: CAMERA });
    const { body } = await sendPhoto(
        user,
        second,
        { title: CAMERA },
        second.photoIds[1],
    );
    assert.deepEqual(body, second);
});

test("a second photo that shows nothing leaves the result, its charge and its corrections", async () => {
    const { first, second } = await scanTwoPhotos(UNSURE, { title: null });
    const { photoIds, photoUrls } = second;
    assert.deepEqual(contentOf(second), {
        ...contentOf(first),
        photoIds,
        photoUrls,
    });
});

test("a name without sales that the second photo reads is suggested beside the first result", async () => {
    const { second } = await scanTwoPhotos(UNSURE, {
        title: UNSOLD,
        lookAlikes: [],
    });
    assert.deepEqual(
        [second.compMedian, second.suggestedTitle],
        [48_00, UNSOLD],
    );
});

test("a failed scan is charged when its second photo finds sales", async () => {
    const { user, second } = await scanTwoPhotos({}, { title: CAMERA });
    assert.deepEqual([second.verdict, await freeLeft(user)], ["BUY", 2]);
});

test("a scan that fails twice costs nothing", async () => {
    const { user, second } = await scanTwoPhotos({}, {});
    assert.deepEqual([second.status, await freeLeft(user)], ["failed", 3]);
});

test("a scan takes no third photo", async () => {
    const { user, second } = await scanTwoPhotos(UNSURE, UNSURE);
    assert.equal(
        (await sendPhoto(user, second, {})).body.code,
        "no_more_photos",
    );
});

test("a scan with no free correction left takes no photo", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    for (const title of [BOWL, CAMERA]) await retitle(user, result, title);
    assert.equal(
        (await sendPhoto(user, result, {})).body.code,
        "no_more_photos",
    );
});

test("a Deep Scan takes no later photo", async () => {
    const user = await signInWith(server, { isSubscriber: true });
    const result = await scan(user, { deep: true });
    assert.equal(
        (await sendPhoto(user, result, {})).body.code,
        "no_more_photos",
    );
});

test("a new photo starts the scan's attempts afresh", async () => {
    const { first } = await waitingSecondPhoto();
    const { attempts } = await findScan(
        withoutWorker.db,
        first.userId,
        first.id,
    );
    assert.equal(attempts, 0);
});

test("a late answer about the first photo does not end the run on both", async () => {
    const { user, first } = await waitingSecondPhoto();
    await settleScan(withoutWorker.db, first, { failure: "unrecognised" });
    assert.equal((await reread(user, first)).status, "pending");
});
