import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { decode } from "../../src/photos/decode.js";
import { cleanImage } from "../../src/photos/images.js";
import { decodePicture, decodeSquare } from "../../src/recognition/pixels.js";
import { closedGate } from "../support/gate.js";
import { plainImage } from "../support/photos.js";

const large = () => plainImage(2100, 600);
const progressive = await large().jpeg({ progressive: true }).toBuffer();

const COSTLY = {
    "progressive JPEGs": progressive,
    "interlaced 16-bit PNGs": await large()
        .toColourspace("rgb16")
        .png({ progressive: true })
        .toBuffer(),
    "lossless WebPs": await large().webp({ lossless: true }).toBuffer(),
};

const CHEAP = {
    "a large baseline JPEG": await large().jpeg().toBuffer(),
    "a small PNG": await plainImage(800, 600).png().toBuffer(),
};

/** Counts the sharp pipelines that run at once, until the test ends. */
function watchPipelines(t) {
    const { toBuffer } = sharp.prototype;
    const counts = { now: 0, most: 0 };
    t.mock.method(sharp.prototype, "toBuffer", function (options) {
        counts.now += 1;
        counts.most = Math.max(counts.most, counts.now);
        return toBuffer.call(this, options).finally(() => (counts.now -= 1));
    });
    return counts;
}

/** Starts to decode a costly picture, and returns once it has its place in line. */
async function joinLine(owner, render) {
    const checked = closedGate();
    const done = decode(progressive, { owner, check: checked.open }, render);
    await checked.opened;
    return { done };
}

for (const [sort, bytes] of Object.entries(COSTLY)) {
    test(`large ${sort} are decoded one at a time, whatever they are for`, async t => {
        const pipelines = watchPipelines(t);
        await Promise.all([
            cleanImage("one account", bytes),
            cleanImage("another account", bytes),
            decodePicture(bytes),
            decodeSquare(bytes, 224),
        ]);
        assert.equal(pipelines.most, 1);
    });
}

for (const [what, bytes] of Object.entries(CHEAP)) {
    test(`${what} does not wait for a costly picture`, async t => {
        const slowDecoding = closedGate();
        t.after(slowDecoding.open);
        await joinLine("busy", () => slowDecoding.opened);

        assert.ok((await cleanImage("bystander", bytes)).length > 0);
    });
}

test("accounts take turns with their costly pictures", async () => {
    const slowDecoding = closedGate();
    const order = [];
    const places = [];
    for (const owner of ["busy", "busy", "busy", "bystander"]) {
        const render = () => slowDecoding.opened.then(() => order.push(owner));
        places.push(await joinLine(owner, render));
    }
    slowDecoding.open();
    await Promise.all(places.map(place => place.done));

    assert.deepEqual(order, ["busy", "bystander", "busy", "busy"]);
});

test("no decoded picture is kept in memory", async () => {
    await cleanImage("an account", progressive);
    assert.equal(sharp.cache().items.current, 0);
});

test("a sale's picture can have over 25 megapixels only as a baseline JPEG", async () => {
    const huge = plainImage(5100, 5000).toColourspace("b-w");
    const jpeg = await huge.clone().jpeg().toBuffer();
    const png = await huge.clone().png({ compressionLevel: 1 }).toBuffer();

    assert.equal((await decodeSquare(jpeg, 224)).width, 224);
    await assert.rejects(decodeSquare(png, 224), /25 megapixels/);
});

test("a sale's picture can't be a drawing, whose cost no header tells", async () => {
    const svg =
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    await assert.rejects(decodeSquare(Buffer.from(svg), 224), /not a JPEG/);
});
