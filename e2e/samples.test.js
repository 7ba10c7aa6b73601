// The sample photos, through the real recogniser and against the sample sales.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startBackend } from "../dev/testRig/backend.js";
import { scanSample } from "./support/sampleScans.js";

const backend = await startBackend();
after(backend.stop);

const SAMPLES = [
    ["canon-box", "Canon AE-1 35mm Film Camera", "BUY"],
    ["pyrex-box", "Pyrex 403 Butterprint Mixing Bowl", "WAIT"],
    ["wii-barcode", "Nintendo Wii Sports Game", "BUY"],
    ["cassette-barcode", "Maxell UR-90 Blank Cassette", "PASS"],
];

for (const [name, ...expected] of SAMPLES) {
    test(`the sample ${name} is a ${expected[1]}`, async () => {
        const { title, verdict } = await scanSample(
            await backend.signIn(),
            name,
        );
        assert.deepEqual([title, verdict], expected);
    });
}

test("the sample blank-wall is not recognised", async () => {
    assert.equal(
        (await scanSample(await backend.signIn(), "blank-wall")).failure,
        "unrecognised",
    );
});
