import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

async function sellerOnEbay() {
    const user = await server.signIn();
    const { body: ebay } = await user.post("/platforms", {
        name: "eBay",
        feePct: 13.6,
        feeFixed: 40,
    });
    return { user, ebay };
}

const defaultOf = async user =>
    (await user.get("/account")).body.defaultPlatformId;

test("the first platform becomes the default", async () => {
    const { user, ebay } = await sellerOnEbay();
    await user.post("/platforms", { name: "Flea market", feePct: 0 });
    assert.equal(await defaultOf(user), ebay.id);
});

test("editing one fee leaves the others alone", async () => {
    const { user, ebay } = await sellerOnEbay();
    await user.patch(`/platforms/${ebay.id}`, { shippingDefault: 4_50 });
    assert.deepEqual((await user.get("/platforms")).body.platforms, [
        { ...ebay, shippingDefault: 4_50 },
    ]);
});

test("a name cannot be used twice, in any letter case", async () => {
    const { user } = await sellerOnEbay();
    assert.equal(
        (await user.post("/platforms", { name: "EBAY ", feePct: 1 })).body.code,
        "name_taken",
    );
});

test("an archived platform stops being the default", async () => {
    const { user, ebay } = await sellerOnEbay();
    await user.patch(`/platforms/${ebay.id}`, { archived: true });
    assert.equal(await defaultOf(user), null);
});

test("an archived platform cannot be made the default", async () => {
    const { user, ebay } = await sellerOnEbay();
    await user.patch(`/platforms/${ebay.id}`, { archived: true });
    assert.equal(
        (await user.patch("/account", { defaultPlatformId: ebay.id })).status,
        409,
    );
});
