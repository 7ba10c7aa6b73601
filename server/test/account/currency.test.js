import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { CAMERA, reread, scan, startScanningServer } from "../support/scans.js";

const server = await startScanningServer();

async function signInFrom(currency, email = `${randomUUID()}@example.com`) {
    await server.visitor.post("/auth/code/request", { email });
    const code = server.inbox.get(email);
    const { body } = await server.visitor.post("/auth/code/verify", {
        email,
        code,
        currency,
    });
    return body.account;
}

async function sellerWithPostage() {
    const user = await server.signIn();
    const { body } = await user.post("/platforms", {
        name: "eBay",
        feePct: 10,
        shippingDefault: 4_00,
    });
    return { user, address: `/platforms/${body.id}` };
}

const postageOf = async user =>
    (await user.get("/platforms")).body.platforms[0].shippingDefault;

test("a new account starts in its phone's currency", async () => {
    assert.equal((await signInFrom("SEK")).currency, "SEK");
});

test("signing in from another region leaves the currency alone", async () => {
    const { email } = await signInFrom("SEK");
    assert.equal((await signInFrom("EUR", email)).currency, "SEK");
});

test("postage and a minimum profit in kronor do not change a scan in dollars", async () => {
    const { user, address } = await sellerWithPostage();
    const inDollars = await scan(user, { title: CAMERA });
    await user.patch("/account", { currency: "SEK", minProfit: 50_00 });
    await user.patch(address, { shippingDefault: 60_00 });
    assert.deepEqual(await reread(user, inDollars), inDollars);
});

test("postage in dollars is not read as kronor", async () => {
    const { user } = await sellerWithPostage();
    await user.patch("/account", { currency: "SEK" });
    assert.equal(await postageOf(user), 0);
});

test("going back to a currency finds its amounts again", async () => {
    const { user, address } = await sellerWithPostage();
    await user.patch("/account", { currency: "SEK" });
    await user.patch(address, { shippingDefault: 60_00 });
    await user.patch("/account", { currency: "USD" });
    assert.equal(await postageOf(user), 4_00);
});
