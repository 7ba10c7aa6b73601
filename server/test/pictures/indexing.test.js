import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { writeFile } from "node:fs/promises";
import { test } from "node:test";
import pino from "pino";
import { shifted } from "../../src/core/clock.js";
import { indexPictures } from "../../src/recognition/pictures/indexing.js";
import { createPictureSearch } from "../../src/recognition/pictures/search.js";
import { claimPicture } from "../../src/recognition/pictures/store.js";
import { firstPixelModel, openPictureStore, pictureOf } from "./support.js";

const { db, sell } = await openPictureStore();
const log = pino({ level: "silent" });
const START = new Date("2027-01-01T12:00Z");
const HOUR_MS = 3_600_000;
const red = await pictureOf("red");

function index({
    hoursLater = 0,
    imageModel = firstPixelModel,
    whenIdle = () => {},
    signal,
} = {}) {
    const now = shifted(START, hoursLater * HOUR_MS);
    return indexPictures({ db, log, imageModel }, { now, whenIdle, signal });
}

async function titlesByRedness() {
    const pictures = await createPictureSearch(db).nearest(
        Float32Array.of(1, 0, 0),
    );
    return pictures.map(picture => picture.title);
}

async function sellMany(count) {
    for (let n = 0; n < count; n++) await sell("Red vase", red);
}

test("an indexed picture is found by what it shows", async () => {
    await sell("Blue vase", await pictureOf("blue"));
    await sell("Red vase", red);
    await sell("Orange vase", await pictureOf("orange"));
    await index();
    assert.deepEqual(await titlesByRedness(), [
        "Red vase",
        "Orange vase",
        "Blue vase",
    ]);
});

test("a picture is indexed once", async () => {
    await sell("Red vase", red);
    assert.deepEqual(
        [await index(), await index({ hoursLater: 1000 })],
        [1, 0],
    );
});

test("a file that is no picture doesn't hold up the others", async () => {
    await sell("Red vase", red);
    await sell("Blue vase", "Not found");
    await index();
    assert.deepEqual(await titlesByRedness(), ["Red vase"]);
});

test("a picture that fails keeps the reason", async () => {
    await sell("Blue vase", "Not found");
    await index();
    const { indexError } = await db.row(
        "select index_error from comp_pictures",
    );
    assert.match(indexError, /unsupported image format/);
});

test("a picture that failed is tried again after an hour, not before", async () => {
    const { source } = await sell("Red vase", "Not found");
    await index();
    await writeFile(source, red);

    assert.equal(await index({ hoursLater: 0.99 }), 0);
    await index({ hoursLater: 1 });
    assert.deepEqual(await titlesByRedness(), ["Red vase"]);
});

test("a picture is given up after five tries", async () => {
    await sell("Blue vase", "Not found");
    let tries = 0;
    for (let week = 0; week < 8; week++)
        tries += await index({ hoursLater: week * 168 });
    assert.equal(tries, 5);
});

test("a picture whose worker died is taken up after an hour", async () => {
    await sell("Red vase", red);
    await claimPicture(db, START);
    assert.deepEqual([await index(), await index({ hoursLater: 1 })], [0, 1]);
});

test("a second worker indexes other pictures while the first is busy", async () => {
    await sellMany(60);
    let second;
    const first = await index({ whenIdle: () => (second ??= index()) });
    assert.ok(first < 60);
    assert.equal(await second, 60 - first);
});

test("no picture is embedded while a scan is in hand", async t => {
    await sell("Red vase", red);
    const embedImage = t.mock.fn(firstPixelModel.embedImage);
    const scan = new EventEmitter();
    function whenIdle() {
        scan.emit("waitedFor");
        return once(scan, "done");
    }
    const indexing = index({ imageModel: { embedImage }, whenIdle });

    await once(scan, "waitedFor");
    assert.equal(embedImage.mock.callCount(), 0);
    scan.emit("done");
    assert.equal(await indexing, 1);
});

test("a worker that stops leaves the rest due at once", async () => {
    await sellMany(60);
    const stopping = new AbortController();
    const done = await index({
        whenIdle: () => stopping.abort(),
        signal: stopping.signal,
    });
    assert.ok(done < 60);
    assert.equal(await index(), 60 - done);
});
