import assert from "node:assert/strict";
import { after, test } from "node:test";
import { playStore } from "../../src/billing/google/playStore.js";
import { creditsOf } from "../support/usage.js";
import { startGoogleShop } from "./googleShop.js";

const { server, play, buyPack, send, stop } = await startGoogleShop();
after(stop);

test("a token sent twenty times at once credits once", async () => {
    const user = await server.signIn();
    const token = buyPack(user);
    const answers = await Promise.all(
        Array.from({ length: 20 }, () => send(user, token)),
    );

    assert.ok(answers.every(({ body }) => body.outcome === "granted"));
    assert.equal(await creditsOf(user), 10);
});

test("two of a pack in one purchase add twice its credits", async () => {
    const user = await server.signIn();
    await send(user, buyPack(user, { quantity: 2 }));
    assert.equal(await creditsOf(user), 20);
});

test("a token sent from another account credits its buyer only", async () => {
    const [buyer, other] = [await server.signIn(), await server.signIn()];
    await send(other, buyPack(buyer));
    assert.deepEqual([await creditsOf(buyer), await creditsOf(other)], [10, 0]);
});

test("a purchase whose account id is not one of ours goes to its sender", async () => {
    const user = await server.signIn();
    await send(user, buyPack({ id: "not a UUID" }));
    assert.equal(await creditsOf(user), 10);
});

test("a pack credits only once it is paid for", async () => {
    const user = await server.signIn();
    const token = buyPack(user, { purchaseState: 2 });
    const { body } = await send(user, token);
    assert.deepEqual([body.outcome, body.usage.credits], ["pending", 0]);

    play.packs.get(token).purchaseState = 0;
    await send(user, token);
    assert.equal(await creditsOf(user), 10);
});

test("a cancelled pack credits nothing", async () => {
    const user = await server.signIn();
    const { body } = await send(user, buyPack(user, { purchaseState: 1 }));
    assert.deepEqual([body.outcome, body.usage.credits], ["ended", 0]);
});

test("a token that Play does not know is refused", async () => {
    const { status, body } = await send(await server.signIn(), "made-up");
    assert.deepEqual([status, body.code], [400, "invalid_receipt"]);
});

test("a token with something added is not a second purchase", async () => {
    const user = await server.signIn();
    const token = buyPack(user);
    for (const ending of ["", "?again", "#again", "/", " "])
        await send(user, token + ending);
    assert.equal(await creditsOf(user), 10);
});

test("an outage at Google is our error, so the phone will send the token again", async () => {
    play.packs.set("during-an-outage", 503);
    const { status } = await send(await server.signIn(), "during-an-outage");
    assert.equal(status, 500);
});

test("a wrong service account is not blamed on the receipt", async () => {
    const { connection } = play;
    const store = playStore({
        ...connection,
        serviceAccount: {
            ...connection.serviceAccount,
            client_email: "wrong@tagworth.example",
        },
    });
    const purchase = { productId: "credits_10", receipt: buyPack({}) };

    await assert.rejects(
        store.verify(purchase, server.clock.now()),
        /Can't sign in to Google Play.*invalid_grant: Invalid JWT Signature/,
    );
});

test("one sign-in at Google serves many purchases", async () => {
    const user = await server.signIn();
    await send(user, buyPack(user));
    const before = play.signIns;
    await send(user, buyPack(user));
    assert.equal(play.signIns, before);
});

test("refunds on every page of Play's list are withdrawn, once each", async () => {
    const user = await server.signIn();
    const tokens = [buyPack(user), buyPack(user), buyPack(user)];
    for (const token of tokens) await send(user, token);
    play.voidedTokens.push("never-sent", tokens[0], tokens[1]);

    await server.runJob("check_play_refunds");
    await server.runJob("check_play_refunds");
    assert.equal(await creditsOf(user), 10);
});

test("a voided pack stays withdrawn even while Play still calls it purchased", async () => {
    const user = await server.signIn();
    const token = buyPack(user);
    await send(user, token);
    play.voidedTokens.push(token);
    await server.runJob("check_play_refunds");

    const { body } = await send(user, token);
    assert.deepEqual([body.outcome, body.usage.credits], ["ended", 0]);
});
