import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";
import { connectStores } from "../../src/billing/stores.js";
import { startTestServer } from "../support/server.js";
import { createAppleSigner } from "./appleSigner.js";

const apple = await createAppleSigner();
const folder = await mkdtemp(join(tmpdir(), "tagworth-stores-"));

/** The production stores, with Apple set up and Google not. */
async function storesTrusting(rootBytes) {
    const file = join(folder, randomUUID());
    await writeFile(file, rootBytes);
    return connectStores({
        APP_ID: "com.tagworth.app",
        APPLE_ROOT_CERT_FILE: file,
    });
}

const ROOT_FILES = {
    DER: Buffer.from(apple.root.rawData),
    PEM: apple.root.toString("pem"),
};

const server = await startTestServer({
    stores: await storesTrusting(ROOT_FILES.DER),
});
after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

async function refusalOf(purchase) {
    const user = await server.signIn();
    const receipt = JSON.stringify({
        id: randomUUID(),
        productId: "credits_10",
        accountId: user.id,
        purchasedAt: new Date(),
    });
    const { status, body } = await user.post("/billing/verify", {
        productId: "credits_10",
        receipt,
        ...purchase,
    });
    return `${status} ${body.code}`;
}

for (const [format, bytes] of Object.entries(ROOT_FILES)) {
    test(`Apple's root can be a ${format} file`, async () => {
        const stores = await storesTrusting(bytes);
        const notification = await apple.sign({ signedDate: Date.now() });
        await assert.doesNotReject(stores.apple.readNotification(notification));
    });
}

for (const store of ["fake", "apple", "constructor"]) {
    test(`production refuses a fake receipt that names the store "${store}"`, async () => {
        assert.equal(await refusalOf({ store }), "400 invalid_receipt");
    });
}

test("a store that is not set up asks the phone to try later", async () => {
    assert.equal(await refusalOf({ store: "google" }), "503 store_not_set_up");
});

test("a product that is not for sale is refused before any store is asked", async () => {
    const purchase = { store: "google", productId: "gold_coins" };
    assert.equal(await refusalOf(purchase), "400 invalid");
});

test("Play's jobs do nothing where Google is not set up", async () => {
    await assert.doesNotReject(server.runJob("check_play_renewals"));
    await assert.doesNotReject(server.runJob("check_play_refunds"));
});
