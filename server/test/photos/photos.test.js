import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import sharp from "sharp";
import { formOf, plainImage } from "../support/photos.js";
import { scan, sendScan, startScanningServer } from "../support/scans.js";
import { startTestServer } from "../support/server.js";
import { until } from "../support/until.js";

const server = await startTestServer();
after(server.stop);

const sidewaysWithLocation = await plainImage(800, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
        IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
    })
    .jpeg()
    .toBuffer();
const UPRIGHT_AND_BARE = { width: 600, height: 800, exif: undefined };

async function factsOf(bytes) {
    const { width, height, exif } = await sharp(bytes).metadata();
    return { width, height, exif };
}

const served = async (user, url) => factsOf((await user.get(url)).bytes);

async function uploadedPhoto() {
    const user = await server.signIn();
    const { body } = await user.put(
        `/photos/${randomUUID()}`,
        formOf([sidewaysWithLocation]),
    );
    return { user, url: body.url };
}

test("an item's photo is served upright and without its location", async () => {
    const { user, url } = await uploadedPhoto();
    assert.deepEqual(await served(user, url), UPRIGHT_AND_BARE);
});

test("a thumbnail is the same photo, small", async () => {
    const { user, url } = await uploadedPhoto();
    assert.deepEqual(await served(user, `${url}?size=thumb`), {
        width: 240,
        height: 320,
        exif: undefined,
    });
});

test("a second upload under a photo's id succeeds and changes nothing", async () => {
    const { user, url } = await uploadedPhoto();
    const { status } = await user.put(
        url,
        formOf([await plainImage(9, 9).png().toBuffer()]),
    );
    assert.equal(status, 200);
    assert.deepEqual(await served(user, url), UPRIGHT_AND_BARE);
});

test("a pending scan's photo is served upright and without its location", async () => {
    const user = await server.signIn();
    const { body } = await sendScan(user, { photos: [sidewaysWithLocation] });
    assert.deepEqual(await served(user, body.photoUrls[0]), UPRIGHT_AND_BARE);
});

test("the database keeps no location once the scan has ended", async () => {
    const { db, signIn } = await startScanningServer();
    await scan(await signIn(), { photos: [sidewaysWithLocation] });
    const { image } = await until(() =>
        db.row("select image from photos where not as_uploaded"),
    );
    assert.deepEqual(await factsOf(image), UPRIGHT_AND_BARE);
});
