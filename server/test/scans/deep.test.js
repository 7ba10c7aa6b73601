import assert from "node:assert/strict";
import { test } from "node:test";
import { captionReader, photoOf } from "../support/photos.js";
import {
    CAMERA,
    scan,
    sell,
    sendScan,
    startScanningServer,
} from "../support/scans.js";
import { signInWith } from "../support/usage.js";

const server = await startScanningServer();
const user = await signInWith(server, { isSubscriber: true });

const somePhotos = count =>
    Promise.all(
        Array.from({ length: count }, (_, side) =>
            photoOf({ title: CAMERA, side }),
        ),
    );

test("recognition gets every photo, in order and exactly as it was sent", async t => {
    const recognise = t.mock.method(captionReader, "recognise");
    const photos = await somePhotos(4);
    await scan(user, { deep: true, photos });
    assert.deepEqual(recognise.mock.calls[0].arguments[0].photos, photos);
});

test("a Deep Scan takes no fifth photo", async () => {
    const { body } = await sendScan(user, {
        deep: true,
        photos: await somePhotos(5),
    });
    assert.equal(body.code, "too_many_photos");
});

test("a standard scan takes no second photo", async () => {
    const { body } = await sendScan(user, { photos: await somePhotos(2) });
    assert.equal(body.code, "too_many_photos");
});

test("a Deep Scan keeps 60 comps where a standard one keeps 20", async () => {
    const title = "Sony WM-FX290 Walkman";
    await sell(server, title, { count: 70, soldPrice: 40_00 });
    assert.equal((await scan(user, { title })).compCount, 20);
    assert.equal((await scan(user, { title, deep: true })).compCount, 60);
});

test("a Deep Scan looks back 180 days where a standard one looks back 90", async () => {
    const title = "Technics SL-1200MK2 Turntable";
    for (const age of [90, 91, 180, 181])
        await sell(server, title, { count: 1, soldPrice: 600_00, age });
    assert.equal((await scan(user, { title })).compCount, 1);
    assert.equal((await scan(user, { title, deep: true })).compCount, 3);
});
