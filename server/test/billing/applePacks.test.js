import assert from "node:assert/strict";
import { after, test } from "node:test";
import { withUserLocked } from "../../src/account/lock.js";
import { takeCharge } from "../../src/usage/charges.js";
import { creditsOf } from "../support/usage.js";
import { startAppleShop } from "./appleShop.js";
import { createAppleSigner } from "./appleSigner.js";

const { server, sign, pack, refunded, send, sendReceipt, notify } =
    await startAppleShop();
after(() => server.stop());

async function userWithPack() {
    const user = await server.signIn();
    const bought = pack(user);
    const receipt = await sign(bought);
    await sendReceipt(user, receipt);
    return { user, bought, receipt };
}

const payForDeepScan = ({ id }) =>
    withUserLocked(server.db, id, (tx, user) =>
        takeCharge(tx, user, true, server.clock.now()),
    );

test("a pack adds its credits, and the answer shows them", async () => {
    const user = await server.signIn();
    const { body } = await send(user, pack(user));
    assert.deepEqual([body.outcome, body.usage.credits], ["granted", 10]);
});

test("three of a pack in one purchase add three times its credits", async () => {
    const user = await server.signIn();
    await send(user, pack(user, { quantity: 3 }));
    assert.equal(await creditsOf(user), 30);
});

test("the receipt says what was bought, whatever the phone claims", async () => {
    const user = await server.signIn();
    await sendReceipt(user, await sign(pack(user)), "credits_100");
    assert.equal(await creditsOf(user), 10);
});

test("a receipt sent twenty times at once credits once", async () => {
    const user = await server.signIn();
    const receipt = await sign(pack(user));
    const answers = await Promise.all(
        Array.from({ length: 20 }, () => sendReceipt(user, receipt)),
    );

    assert.ok(answers.every(({ body }) => body.outcome === "granted"));
    assert.equal(await creditsOf(user), 10);
});

test("a receipt that names nobody credits one of the accounts racing to send it", async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
    const receipt = await sign(pack(null));
    await Promise.all(users.map(user => sendReceipt(user, receipt)));

    const credits = await Promise.all(users.map(creditsOf));
    assert.deepEqual(credits.sort(), [0, 0, 0, 10]);
});

test("a receipt sent from another account credits its buyer only", async () => {
    const [buyer, other] = [await server.signIn(), await server.signIn()];
    const { body } = await send(other, pack(buyer));

    assert.equal(body.outcome, "other_account");
    assert.deepEqual([await creditsOf(buyer), await creditsOf(other)], [10, 0]);
});

test("a deleted account's pack never credits again", async () => {
    const { user, receipt } = await userWithPack();
    await user.delete("/account");

    const reborn = await server.signIn({ email: user.email });
    const { body } = await sendReceipt(reborn, receipt);
    assert.deepEqual([body.outcome, body.usage.credits], ["ended", 0]);
});

test("no purchase names an account once it is deleted", async () => {
    const { user, bought } = await userWithPack();
    await user.delete("/account");
    await notify("REFUND", refunded(bought));

    const kept = JSON.stringify(await server.db.rows("table purchases"));
    assert.ok(kept.includes(bought.transactionId));
    assert.ok(!kept.includes(user.id));
});

test("Apple's notice credits a pack that the phone never sent", async () => {
    const user = await server.signIn();
    await notify("ONE_TIME_CHARGE", pack(user));
    assert.equal(await creditsOf(user), 10);
});

test("a pack that Apple announced with no account waits for its receipt", async () => {
    const user = await server.signIn();
    const redeemed = pack(null);
    const receipt = await sign(redeemed);
    await notify("ONE_TIME_CHARGE", redeemed);
    await sendReceipt(user, receipt);
    assert.equal(await creditsOf(user), 10);
});

test("a refund withdraws the credits once, however often it is announced", async () => {
    const { user, bought } = await userWithPack();
    await notify("REFUND", refunded(bought));
    await notify("REFUND", refunded(bought));
    assert.equal(await creditsOf(user), 0);
});

test("a receipt from before a refund brings nothing back", async () => {
    const { user, bought, receipt } = await userWithPack();
    await notify("REFUND", refunded(bought));

    const { body } = await sendReceipt(user, receipt);
    assert.deepEqual([body.outcome, body.usage.credits], ["ended", 0]);
});

test("a reversed refund gives the credits back", async () => {
    const { user, bought } = await userWithPack();
    await notify("REFUND", refunded(bought));
    await notify("REFUND_REVERSED", bought);
    assert.equal(await creditsOf(user), 10);
});

test("a refund of spent credits leaves a debt that the next pack pays first", async () => {
    const { user, bought } = await userWithPack();
    await payForDeepScan(user);
    await notify("REFUND", refunded(bought));
    assert.equal(await creditsOf(user), -3);

    await send(user, pack(user));
    assert.equal(await creditsOf(user), 7);
});

test("App Review's sandbox purchases count", async () => {
    const user = await server.signIn();
    await send(user, pack(user, { environment: "Sandbox" }));
    assert.equal(await creditsOf(user), 10);
});

for (const foreign of [
    { environment: "Xcode" },
    { environment: "LocalTesting" },
    { bundleId: "com.example.other" },
    { productId: "gold_coins" },
]) {
    test(`a receipt with ${JSON.stringify(foreign)} is refused`, async () => {
        const user = await server.signIn();
        const receipt = await sign(pack(user, foreign));
        const { status, body } = await sendReceipt(user, receipt);
        assert.deepEqual([status, body.code], [400, "invalid_receipt"]);
    });
}

test("Apple's test notification is answered with 200", async () => {
    assert.equal((await notify("TEST")).status, 200);
});

test("a notification that Apple did not sign is refused", async () => {
    const stranger = await createAppleSigner();
    const answer = await server.visitor.post("/billing/apple-notifications", {
        signedPayload: await stranger.sign({ signedDate: Date.now() }),
    });
    assert.equal(answer.status, 400);
});
