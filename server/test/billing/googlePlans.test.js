import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "../../src/core/clock.js";
import { planOf } from "../support/usage.js";
import { startGoogleShop } from "./googleShop.js";

const { server, play, subscribe, setStanding, send, stop } =
    await startGoogleShop();
after(stop);

const passDays = days => server.clock.advance(days * DAY_MS);
const checkRenewals = () => server.runJob("check_play_renewals");

async function subscriber() {
    const user = await server.signIn();
    const token = subscribe(user);
    await send(user, token);
    return { user, token };
}

const PLAN_IN_STATE = {
    ACTIVE: "subscriber",
    IN_GRACE_PERIOD: "subscriber",
    CANCELED: "subscriber",
    ON_HOLD: "free",
    PAUSED: "free",
    EXPIRED: "free",
};

for (const [state, plan] of Object.entries(PLAN_IN_STATE)) {
    test(`a subscription that is ${state} gives the ${plan} plan`, async () => {
        const { user, token } = await subscriber();
        setStanding(token, state, 5);
        await send(user, token);
        assert.equal(await planOf(user), plan);
    });
}

test("a subscription waiting for its first payment grants nothing", async () => {
    const user = await server.signIn();
    const token = subscribe(user, {
        subscriptionState: "SUBSCRIPTION_STATE_PENDING",
        startTime: undefined,
    });
    const { body } = await send(user, token);
    assert.deepEqual([body.outcome, body.usage.plan], ["pending", "free"]);
});

test("a subscription renews while the app is closed", async () => {
    const { user, token } = await subscriber();
    passDays(30);
    setStanding(token, "ACTIVE", 30);
    await checkRenewals();

    passDays(15);
    assert.equal(await planOf(user), "subscriber");
});

test("a renewing plan does not lapse in the minutes before Play is asked", async () => {
    const { user } = await subscriber();
    server.clock.advance(30 * DAY_MS + 10 * MINUTE_MS);
    assert.equal(await planOf(user), "subscriber");
});

test("a plan runs past its expiry for as long as Play still calls it active", async () => {
    const { user } = await subscriber();
    passDays(30.5);
    await checkRenewals();
    assert.equal(await planOf(user), "subscriber");
});

test("a token that Play has forgotten is not asked about again", async () => {
    const { user, token } = await subscriber();
    passDays(31);
    const renewed = setStanding(token, "ACTIVE", 29);
    play.plans.set(token, 410);
    await checkRenewals();

    play.plans.set(token, renewed);
    await checkRenewals();
    assert.equal(await planOf(user), "free");
});

test("a cancelled plan lapses as soon as its time is up", async () => {
    const { user, token } = await subscriber();
    passDays(2);
    setStanding(token, "CANCELED", 28);
    await checkRenewals();

    server.clock.advance(28 * DAY_MS + MINUTE_MS);
    assert.equal(await planOf(user), "free");
});

test("a plan on hold comes back by itself once the payment is fixed", async () => {
    const { user, token } = await subscriber();
    passDays(31);
    setStanding(token, "ON_HOLD", -1);
    await checkRenewals();

    passDays(2);
    setStanding(token, "ACTIVE", 30);
    await checkRenewals();
    assert.equal(await planOf(user), "subscriber");
});

test("one subscription that cannot be checked does not hold up the next", async () => {
    const [broken, sound] = [await subscriber(), await subscriber()];
    passDays(31);
    play.plans.set(broken.token, 500);
    setStanding(sound.token, "ACTIVE", 29);

    await checkRenewals();
    assert.equal(await planOf(sound.user), "subscriber");
});

test("a renewal missed in an outage is found by the next check", async () => {
    const { user, token } = await subscriber();
    passDays(31);
    const renewed = setStanding(token, "ACTIVE", 29);
    play.plans.set(token, 503);
    await checkRenewals();

    play.plans.set(token, renewed);
    await checkRenewals();
    assert.equal(await planOf(user), "subscriber");
});

test("a refund that revokes a subscription ends the plan", async () => {
    const { user, token } = await subscriber();
    setStanding(token, "EXPIRED", 0);
    play.voidedTokens.push(token);
    await server.runJob("check_play_refunds");
    assert.equal(await planOf(user), "free");
});

test("a refund of an earlier month leaves a running subscription alone", async () => {
    const { user, token } = await subscriber();
    play.voidedTokens.push(token);
    await server.runJob("check_play_refunds");
    assert.equal(await planOf(user), "subscriber");
});

test("a subscription that replaces another withdraws the old one for good", async () => {
    const { user, token } = await subscriber();
    const second = await server.signIn();
    await send(second, subscribe(second, { linkedPurchaseToken: token }));
    await send(user, token);

    assert.deepEqual(
        [await planOf(user), await planOf(second)],
        ["free", "subscriber"],
    );
});

test("Restore moves a deleted account's subscription to the new one", async () => {
    const { user, token } = await subscriber();
    await user.delete("/account");
    const heir = await server.signIn();
    await send(heir, token);
    assert.equal(await planOf(heir), "subscriber");
});
