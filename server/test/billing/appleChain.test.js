import assert from "node:assert/strict";
import { test } from "node:test";
import { readSignedData } from "../../src/billing/apple/signedData.js";
import {
    AUTHORITY,
    createAppleSigner,
    INTERMEDIATE_MARK,
} from "./appleSigner.js";

const PAYLOAD = { quantity: 1, signedDate: Date.parse("2024-06-01") };
const EXPIRED = { notAfter: new Date("2024-05-01") };

const apple = await createAppleSigner();
const stranger = await createAppleSigner();

const assertRefused = (jws, root = apple.root) =>
    assert.rejects(readSignedData(jws, root), { code: "invalid_receipt" });
const encoded = json => Buffer.from(JSON.stringify(json)).toString("base64url");

test("data signed under the configured root is read", async () => {
    const jws = await apple.sign(PAYLOAD);
    assert.deepEqual(await readSignedData(jws, apple.root), PAYLOAD);
});

test("a receipt outlasts the certificate that signed it", async () => {
    const { sign, root } = await createAppleSigner({
        signer: { notAfter: new Date("2024-07-01") },
    });
    assert.deepEqual(await readSignedData(await sign(PAYLOAD), root), PAYLOAD);
});

test("the root inside the token is never trusted", async () => {
    await assertRefused(await stranger.sign(PAYLOAD));
});

test("a signer that Apple's intermediate did not issue is refused", async () => {
    const borrowed = [stranger.chain[0], ...apple.chain.slice(1)];
    await assertRefused(await stranger.sign(PAYLOAD, borrowed));
});

test("Apple's chain does not vouch for another key's signature", async () => {
    await assertRefused(await stranger.sign(PAYLOAD, apple.chain));
});

test("a chain of two is refused", async () => {
    await assertRefused(await apple.sign(PAYLOAD, apple.chain.slice(0, 2)));
});

test("a payload changed after signing is refused", async () => {
    const [header, , signature] = (await apple.sign(PAYLOAD)).split(".");
    const changed = encoded({ ...PAYLOAD, quantity: 10 });
    await assertRefused(`${header}.${changed}.${signature}`);
});

test("an unsigned token is refused", async () => {
    const header = encoded({ alg: "none", x5c: apple.chain });
    await assertRefused(`${header}.${encoded(PAYLOAD)}.`);
});

test("a payload with no signing date is refused", async () => {
    await assertRefused(await apple.sign({ quantity: 1 }));
});

const FAULTS = {
    "a signer without the App Store's mark": { signer: { extensions: [] } },
    "an intermediate without Apple's mark": {
        intermediate: { extensions: [AUTHORITY] },
    },
    "an intermediate that is no authority": {
        intermediate: { extensions: [INTERMEDIATE_MARK] },
    },
    "a signer not yet valid": { signer: { notBefore: new Date("2025-01-01") } },
    "an expired signer": { signer: EXPIRED },
    "an expired intermediate": { intermediate: EXPIRED },
    "an expired root": { root: EXPIRED },
};

for (const [fault, changes] of Object.entries(FAULTS)) {
    test(`a chain with ${fault} is refused`, async () => {
        const { sign, root } = await createAppleSigner(changes);
        await assertRefused(await sign(PAYLOAD), root);
    });
}
