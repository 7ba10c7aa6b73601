import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, test } from "node:test";
import { plainImage } from "../support/photos.js";
import { sendScan } from "../support/scans.js";
import { startTestServer } from "../support/server.js";
import { usageOf } from "../support/usage.js";

const server = await startTestServer();
after(server.stop);

const jpeg = await plainImage(800, 600).jpeg().toBuffer();
const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const hugeImage = await plainImage(6000, 4200).jpeg().toBuffer();

const REFUSED = [
    ["a text file", { photos: ["title,price"] }, 415, /isn't a photo/],
    ["an empty file", { photos: [""] }, 415, /isn't a photo/],
    ["a drawing in SVG", { photos: [svg] }, 415, /isn't a photo/],
    [
        "half a JPEG",
        { photos: [jpeg.subarray(0, jpeg.length / 2)] },
        415,
        /isn't a photo/,
    ],
    [
        "a file over the size limit",
        { photos: [randomBytes(11 * 1024 * 1024)] },
        413,
        /10 MB/,
    ],
    [
        "a photo over the pixel limit",
        { photos: [hugeImage] },
        413,
        /25 megapixels/,
    ],
    ["a form with no photo", { photos: [] }, 400, /Add a photo/],
    [
        "an asking price that is not in cents",
        { askingPrice: "12.50" },
        400,
        /whole cents/,
    ],
    ["an id that is not a UUID", { id: "7" }, 400, /UUID/],
    ["a title with no word in it", { title: " ?! " }, 400, /what the item is/],
];

for (const [what, fields, status, message] of REFUSED) {
    test(`${what} is refused clearly and costs nothing`, async () => {
        const user = await server.signIn();
        const reply = await sendScan(user, fields);
        assert.equal(reply.status, status);
        assert.match(reply.body.message, message);
        assert.equal((await usageOf(user)).freeLeft, 3);
    });
}

test("a form that ends in the middle of its photo is refused", async () => {
    const { token } = await server.signIn();
    const response = await fetch(`${server.url}/scans`, {
        method: "POST",
        headers: {
            authorization: `Bearer ${token}`,
            "content-type": "multipart/form-data; boundary=edge",
        },
        body: '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nthe start of',
        signal: AbortSignal.timeout(10_000),
    });
    assert.equal(response.status, 400);
});

test("a scan that is still running takes no title", async () => {
    const user = await server.signIn();
    const { id } = (await sendScan(user)).body;
    const { body } = await user.post(`/scans/${id}/title`, {
        title: "Pyrex 403",
    });
    assert.equal(body.code, "pending");
});
