import assert from "node:assert/strict";
import { after, test } from "node:test";
import { creditsOf, planOf } from "../support/usage.js";
import { startGoogleShop } from "./googleShop.js";

const { server, play, buyPack, subscribe, setStanding, send, stop } =
    await startGoogleShop();
after(stop);

const PAID = 0;
const CANCELLED = 1;
const PENDING = 2;
const UNACKNOWLEDGED = 0;
const ACKNOWLEDGED = 1;

const askPlay = () => server.runJob("check_play_renewals");

/** Orders a pack to pay in cash, and never opens the app again. `order` is Play's record of it. */
async function orderForCash() {
    const user = await server.signIn();
    const token = buyPack(user, {
        purchaseState: PENDING,
        acknowledgementState: UNACKNOWLEDGED,
    });
    await send(user, token);
    return { user, token, order: play.packs.get(token) };
}

test("a pack that is not paid for is neither credited nor acknowledged", async () => {
    const { user, order } = await orderForCash();
    await askPlay();
    assert.deepEqual(
        [await creditsOf(user), order.acknowledgementState],
        [0, UNACKNOWLEDGED],
    );
});

test("a pack paid for while the app is closed is credited", async () => {
    const { user, order } = await orderForCash();
    await askPlay();
    order.purchaseState = PAID;
    await askPlay();
    assert.equal(await creditsOf(user), 10);
});

test("a pack paid for while the app is closed is acknowledged, so Play keeps the payment", async () => {
    const { order } = await orderForCash();
    order.purchaseState = PAID;
    await askPlay();
    assert.equal(order.acknowledgementState, ACKNOWLEDGED);
});

test("a late payment that the phone also sends credits once", async () => {
    const { user, token, order } = await orderForCash();
    order.purchaseState = PAID;
    await askPlay();

    const { body } = await send(user, token);
    assert.deepEqual([body.outcome, body.usage.credits], ["granted", 10]);
});

test("an acknowledgement that fails is sent again", async () => {
    const { order } = await orderForCash();
    order.purchaseState = PAID;
    play.acknowledgementError = 503;
    await askPlay();

    play.acknowledgementError = null;
    await askPlay();
    assert.equal(order.acknowledgementState, ACKNOWLEDGED);
});

test("a cancelled order is not asked about again", async () => {
    const { user, order } = await orderForCash();
    order.purchaseState = CANCELLED;
    await askPlay();

    order.purchaseState = PAID;
    await askPlay();
    assert.equal(await creditsOf(user), 0);
});

test("a pack paid for after its account was deleted goes to its next sender", async () => {
    const { user, token, order } = await orderForCash();
    await user.delete("/account");
    order.purchaseState = PAID;

    const reborn = await server.signIn();
    await send(reborn, token);
    assert.equal(await creditsOf(reborn), 10);
});

test("a plan paid for while the app is closed starts", async () => {
    const user = await server.signIn();
    const token = subscribe(user, {
        subscriptionState: "SUBSCRIPTION_STATE_PENDING",
        startTime: undefined,
    });
    await send(user, token);

    setStanding(token, "ACTIVE", 30);
    play.plans.get(token).startTime = server.clock.now();
    await askPlay();
    assert.equal(await planOf(user), "subscriber");
});

test("a plan that the phone failed to acknowledge is acknowledged", async () => {
    const user = await server.signIn();
    const token = subscribe(user, {
        acknowledgementState: "ACKNOWLEDGEMENT_STATE_PENDING",
    });
    await send(user, token);

    await askPlay();
    assert.equal(
        play.plans.get(token).acknowledgementState,
        "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
    );
});
