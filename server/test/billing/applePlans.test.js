import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { planOf } from "../support/usage.js";
import { startAppleShop } from "./appleShop.js";

const { server, sign, plan, renewalOf, refunded, send, sendReceipt, notify } =
    await startAppleShop();
after(() => server.stop());

const passDays = days => server.clock.advance(days * DAY_MS);

async function subscriber() {
    const user = await server.signIn();
    const month = plan(user);
    const receipt = await sign(month);
    await sendReceipt(user, receipt);
    return { user, month, receipt };
}

test("a subscription runs until the date that Apple gives", async () => {
    const { user, month } = await subscriber();
    const { body } = await user.get("/usage");
    assert.deepEqual(
        [body.plan, Date.parse(body.subscribedUntil)],
        ["subscriber", month.expiresDate],
    );
});

test("a subscription that is not renewed lapses", async () => {
    const { user } = await subscriber();
    passDays(31);
    assert.equal(await planOf(user), "free");
});

test("a lapsed subscription's receipt restores nothing", async () => {
    const { user, receipt } = await subscriber();
    passDays(31);
    assert.equal((await sendReceipt(user, receipt)).body.outcome, "ended");
});

test("a subscription renews while the app is closed", async () => {
    const { user, month } = await subscriber();
    await notify("DID_RENEW", renewalOf(month));
    passDays(45);
    assert.equal(await planOf(user), "subscriber");
});

test("a late notice of an earlier month does not undo a renewal", async () => {
    const { user, month } = await subscriber();
    await notify("DID_RENEW", renewalOf(month));
    await notify("SUBSCRIBED", month);
    passDays(45);
    assert.equal(await planOf(user), "subscriber");
});

test("a failed payment keeps the plan through Apple's grace period and no longer", async () => {
    const { user, month } = await subscriber();
    await notify("DID_FAIL_TO_RENEW", month, {
        gracePeriodExpiresDate: month.expiresDate + 16 * DAY_MS,
    });

    passDays(45);
    assert.equal(await planOf(user), "subscriber");
    passDays(2);
    assert.equal(await planOf(user), "free");
});

test("the phone's receipt, which never mentions grace, does not cut it short", async () => {
    const { user, month } = await subscriber();
    await notify("DID_FAIL_TO_RENEW", month, {
        gracePeriodExpiresDate: month.expiresDate + 16 * DAY_MS,
    });
    passDays(35);

    const { body } = await send(user, month);
    assert.deepEqual(
        [body.outcome, body.usage.plan],
        ["granted", "subscriber"],
    );
});

test("a refund ends the plan, and the old receipt cannot revive it", async () => {
    const { user, month, receipt } = await subscriber();
    await notify("REFUND", refunded(month));
    await sendReceipt(user, receipt);
    assert.equal(await planOf(user), "free");
});

test("a refund of last month leaves this month running", async () => {
    const { user, month } = await subscriber();
    await notify("DID_RENEW", renewalOf(month));
    passDays(35);
    await notify("REFUND", refunded(month));
    assert.equal(await planOf(user), "subscriber");
});

test("a refund of one subscription leaves the account's other one", async () => {
    const { user, month } = await subscriber();
    await send(user, plan(user));
    await notify("REFUND", refunded(month));
    assert.equal(await planOf(user), "subscriber");
});

test("Restore never takes a subscription from an account that still exists", async () => {
    const { user, receipt } = await subscriber();
    const { body } = await sendReceipt(await server.signIn(), receipt);

    assert.deepEqual(
        [body.outcome, body.usage.plan],
        ["other_account", "free"],
    );
    assert.equal(await planOf(user), "subscriber");
});

test("Restore moves a deleted account's subscription to one new account", async () => {
    const { user, receipt } = await subscriber();
    await user.delete("/account");

    const heirs = [await server.signIn(), await server.signIn()];
    await Promise.all(heirs.map(heir => sendReceipt(heir, receipt)));
    const plans = await Promise.all(heirs.map(planOf));
    assert.deepEqual(plans.sort(), ["free", "subscriber"]);
});

test("a restored subscription renews for its new account", async () => {
    const { user, month, receipt } = await subscriber();
    await user.delete("/account");
    const heir = await server.signIn();
    await sendReceipt(heir, receipt);

    await notify("DID_RENEW", renewalOf(month));
    passDays(45);
    assert.equal(await planOf(heir), "subscriber");
});

test("subscribing again on the same Apple account serves the account that paid", async () => {
    const { user, month } = await subscriber();
    passDays(40);
    const second = await server.signIn();
    const { originalTransactionId } = month;
    await send(second, plan(second, { originalTransactionId }));
    await send(user, month);

    assert.deepEqual(
        [await planOf(user), await planOf(second)],
        ["free", "subscriber"],
    );
});
