import assert from "node:assert/strict";
import { after, test } from "node:test";
import { creditsOf, planOf } from "../support/usage.js";
import { startAppleShop } from "./appleShop.js";

const {
    server,
    sign,
    pack,
    plan,
    refunded,
    prorated,
    send,
    sendReceipt,
    notify,
} = await startAppleShop();
after(() => server.stop());

/** A buyer of 30 credits, after a refund of this many thousandths of a percent. */
async function partlyRefunded(percentage) {
    const user = await server.signIn();
    const bought = pack(user, { productId: "credits_30" });
    const receipt = await sign(bought);
    await sendReceipt(user, receipt);
    await notify("REFUND", prorated(bought, percentage));
    return { user, bought, receipt };
}

for (const [percentage, left] of [
    [15, 30],
    [33_333, 20],
    [40_000, 18],
    [100_000, 0],
]) {
    test(`a refund of ${percentage / 1000}% leaves ${left} of 30 credits`, async () => {
        const { user } = await partlyRefunded(percentage);
        assert.equal(await creditsOf(user), left);
    });
}

test("the refunded share counts against every pack of a purchase", async () => {
    const user = await server.signIn();
    const bought = pack(user, { quantity: 4 });
    await send(user, bought);
    await notify("REFUND", prorated(bought, 25_000));
    assert.equal(await creditsOf(user), 30);
});

test("a prorated refund that is announced twice counts once", async () => {
    const { user, bought } = await partlyRefunded(40_000);
    await notify("REFUND", prorated(bought, 40_000));
    assert.equal(await creditsOf(user), 18);
});

test("a receipt from before a prorated refund brings nothing back", async () => {
    const { user, receipt } = await partlyRefunded(40_000);
    await sendReceipt(user, receipt);
    assert.equal(await creditsOf(user), 18);
});

test("a prorated refund that arrives before its purchase credits the rest", async () => {
    const user = await server.signIn();
    await notify("REFUND", prorated(pack(user), 40_000));
    assert.equal(await creditsOf(user), 6);
});

test("a full refund after a prorated one takes the rest", async () => {
    const { user, bought } = await partlyRefunded(40_000);
    await notify("REFUND", refunded(bought));
    assert.equal(await creditsOf(user), 0);
});

test("a reversed prorated refund makes the pack whole", async () => {
    const { user, bought } = await partlyRefunded(40_000);
    await notify("REFUND_REVERSED", bought);
    assert.equal(await creditsOf(user), 30);
});

test("a prorated refund ends a plan", async () => {
    const user = await server.signIn();
    const period = plan(user);
    await send(user, period);
    await notify("REFUND", prorated(period, 40_000));
    assert.equal(await planOf(user), "free");
});
