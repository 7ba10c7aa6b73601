import assert from "node:assert/strict";
import { test } from "node:test";
import {
    scan,
    scanSeeing,
    sendScan,
    startScanningServer,
} from "../support/scans.js";
import { signInWith, usageOf } from "../support/usage.js";

const server = await startScanningServer();

async function subscriberWithOneScanLeft(credits) {
    const user = await signInWith(server, { isSubscriber: true, credits });
    await scan(user);
    await server.db.run(
        "update scan_usage set included_used = 499 where user_id = $1",
        [user.id],
    );
    return user;
}

async function payersOfNext(count, user) {
    const payers = [];
    while (payers.length < count) {
        const { body } = await sendScan(user);
        payers.push(body.chargedFrom ?? body.code);
    }
    return payers;
}

test("a free account spends its free scans, then a credit a scan", async () => {
    const user = await signInWith(server, { credits: 2 });
    assert.deepEqual(await payersOfNext(6, user), [
        "free",
        "free",
        "free",
        "credit",
        "credit",
        "no_scans_left",
    ]);
});

test("an account in debt has its free scans and no more", async () => {
    const user = await signInWith(server, { credits: -4 });
    assert.deepEqual(await payersOfNext(4, user), [
        "free",
        "free",
        "free",
        "no_scans_left",
    ]);
});

test("Deep Scan is locked for a free account with under three credits", async () => {
    const { status, body } = await sendScan(
        await signInWith(server, { credits: 2 }),
        { deep: true },
    );
    assert.deepEqual([status, body.code], [402, "deep_scan_locked"]);
});

test("a free account's Deep Scan costs three credits and no free scan", async () => {
    const user = await signInWith(server, { credits: 4 });
    await scan(user, { deep: true });
    const { credits, freeLeft } = await usageOf(user);
    assert.deepEqual({ credits, freeLeft }, { credits: 1, freeLeft: 3 });
});

test("a failed Deep Scan gives its credits back", async () => {
    const user = await signInWith(server, { credits: 3 });
    await scanSeeing(user, {}, { deep: true });
    assert.equal((await usageOf(user)).credits, 3);
});

test("Deep Scans sent at once never overdraw the credits", async () => {
    const user = await signInWith(server, { credits: 7 });
    await Promise.all(
        Array.from({ length: 10 }, () => sendScan(user, { deep: true })),
    );
    assert.equal((await usageOf(user)).credits, 1);
});

test("acceptance 7: a subscriber's Deep Scan leaves the free quota and credits unchanged", async () => {
    const user = await signInWith(server, { isSubscriber: true, credits: 5 });
    const { status } = await scan(user, { deep: true });
    const { freeLeft, credits, includedLeft } = await usageOf(user);
    assert.deepEqual(
        { status, freeLeft, credits, includedLeft },
        { status: "done", freeLeft: 3, credits: 5, includedLeft: 499 },
    );
});

test("a subscriber's failed scan does not count toward the cap", async () => {
    const user = await signInWith(server, { isSubscriber: true });
    await scanSeeing(user, {});
    assert.equal((await usageOf(user)).includedLeft, 500);
});

test("a subscriber past 500 scans uses credits, and is refused without them", async () => {
    const user = await subscriberWithOneScanLeft(1);
    assert.deepEqual(await payersOfNext(3, user), [
        "subscription",
        "credit",
        "fair_use_reached",
    ]);
});

test("a lapsed subscription pays for nothing", async () => {
    const user = await server.signIn();
    await server.db.run(
        "update users set subscribed_until = $2 where id = $1",
        [user.id, server.clock.now()],
    );
    assert.equal(
        (await sendScan(user, { deep: true })).body.code,
        "deep_scan_locked",
    );
});
