// The sample photos, through the real recogniser and against the sample sales.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { startBackend } from "../dev/testRig/backend.js";
import { scan } from "../server/test/support/scans.js";

const backend = await startBackend();
after(backend.stop);

const SAMPLES = [
    ["canon-box", "Canon AE-1 35mm Film Camera", "BUY"],
    ["pyrex-box", "Pyrex 403 Butterprint Mixing Bowl", "WAIT"],
    ["wii-barcode", "Nintendo Wii Sports Game", "BUY"],
    ["cassette-barcode", "Maxell UR-90 Blank Cassette", "PASS"],
];

async function scanSample(name) {
    const photo = await readFile(
        new URL(`../dev/samples/photos/${name}.jpg`, import.meta.url),
    );
    return scan(await backend.signIn(), { photos: [photo] });
}

for (const [name, ...expected] of SAMPLES) {
    test(`the sample ${name} is a ${expected[1]}`, async () => {
        const { title, verdict } = await scanSample(name);
        assert.deepEqual([title, verdict], expected);
    });
}

test("the sample blank-wall is not recognised", async () => {
    assert.equal((await scanSample("blank-wall")).failure, "unrecognised");
});
