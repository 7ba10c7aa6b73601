import assert from "node:assert/strict";
import { test } from "node:test";
import { BOWL, CAMERA, scan, startServerWithSales } from "../support/scans.js";

const server = await startServerWithSales();

const setPostage = (user, { id }, postage) =>
    user.patch(`/scans/${id}`, { postage });

async function sellerWho({
    shippingDefault = 4_00,
    name = "Stall",
    ...settings
}) {
    const user = await server.signIn();
    await user.post("/platforms", { name, feePct: 10, shippingDefault });
    await user.patch("/account", settings);
    return user;
}

test("a scan's own postage takes the place of the platform's, apart from the fees", async () => {
    const user = await sellerWho({});
    const result = await scan(user, { title: CAMERA });
    const { body } = await setPostage(user, result, {
        size: "heavy",
        amount: 12_00,
    });

    assert.deepEqual(
        [body.fees, body.shipping, body.net],
        [3_00, 12_00, 14_99],
    );
});

test("postage that the buyer pays costs the seller nothing", async () => {
    const user = await sellerWho({ postageByKind: { camera: "buyer" } });
    assert.equal((await scan(user, { title: CAMERA })).shipping, 0);
});

test("postage remembered for one kind leaves other kinds alone", async () => {
    const user = await sellerWho({
        postageByKind: { camera: "medium" },
        mediumPostage: { USD: 8_50 },
    });
    const results = [
        await scan(user, { title: CAMERA }),
        await scan(user, { title: BOWL }),
    ];

    assert.deepEqual(
        results.map(result => result.shipping),
        [8_50, 4_00],
    );
});

test("dollar postage is never applied to a scan in euros", async () => {
    const user = await sellerWho({
        postageByKind: { camera: "medium" },
        currency: "EUR",
    });
    assert.equal((await scan(user, { title: CAMERA })).shipping, 0);
});

test("a local sale needs no postage", async () => {
    const user = await sellerWho({
        name: "Local sale",
        shippingDefault: 0,
        postageByKind: { camera: "heavy" },
    });
    assert.equal((await scan(user, { title: CAMERA })).shipping, 0);
});

for (const postage of [
    5_00,
    { size: "huge", amount: 1 },
    { size: "light" },
    { size: "light", amount: -1 },
]) {
    test(`${JSON.stringify(postage)} is refused as postage`, async () => {
        const user = await server.signIn();
        const { status } = await setPostage(
            user,
            await scan(user, { title: CAMERA }),
            postage,
        );
        assert.equal(status, 400);
    });
}
