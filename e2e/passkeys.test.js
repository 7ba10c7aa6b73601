import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { MINUTE_MS } from "../server/src/core/clock.js";
import { addAuthenticator } from "./support/passkeys.js";
import { startPreview, tap } from "./support/preview.js";

const preview = await startPreview();
const { backend } = preview;
after(preview.stop);

const ASSERT_PATH = "/auth/passkey/assert";

/** A signed-out phone that holds a passkey, created from the offer after an email sign-in. */
async function phoneWithPasskey() {
    const email = `${randomUUID()}@example.com`;
    const page = await preview.signIn(email);
    await addAuthenticator(page);

    await tap(page, "Create a passkey");
    await page.getByText("Passkey created.").waitFor();
    await page.evaluate(() => localStorage.clear());
    await page.reload();
    return { page, email };
}

async function signInWithPasskey(page) {
    const [response] = await Promise.all([
        page.waitForResponse(`**${ASSERT_PATH}`),
        tap(page, "Sign in with a passkey"),
    ]);
    return {
        sent: response.request().postDataJSON(),
        answer: await response.json(),
    };
}

/** Has the passkey answer a fresh challenge on whatever site the page shows. */
async function signChallenge(page) {
    const { body } = await backend.visitor.post(`${ASSERT_PATH}/options`);
    return page.evaluate(async options => {
        const publicKey =
            PublicKeyCredential.parseRequestOptionsFromJSON(options);
        return (await navigator.credentials.get({ publicKey })).toJSON();
    }, body);
}

test("a passkey signs in to the account that created it", async () => {
    const { page, email } = await phoneWithPasskey();
    const { answer } = await signInWithPasskey(page);
    await page.getByRole("button", { name: "Menu" }).waitFor();
    assert.equal(answer.account.email, email);
});

test("an address locked by wrong codes can still use its passkey", async () => {
    const { page, email } = await phoneWithPasskey();
    await backend.visitor.post("/auth/code/request", { email });
    const code = backend.inbox.get(email) === "000000" ? "000001" : "000000";
    for (let guess = 0; guess < 5; guess++)
        await backend.visitor.post("/auth/code/verify", { email, code });
    const { body } = await backend.visitor.post("/auth/code/request", {
        email,
    });
    assert.equal(body.code, "locked");

    assert.equal((await signInWithPasskey(page)).answer.account.email, email);
});

test("a reused challenge is refused", async () => {
    const { page } = await phoneWithPasskey();
    const { sent } = await signInWithPasskey(page);
    // Phones keep the counter at 0, so the challenge alone has to stop a replay.
    await backend.db.run("update passkeys set counter = 0");
    assert.equal(
        (await backend.visitor.post(ASSERT_PATH, sent)).body.code,
        "passkey_refused",
    );
});

test("a challenge signed on another origin is refused", async () => {
    const { page } = await phoneWithPasskey();
    await page.goto(`http://localhost:${new URL(backend.url).port}/terms`);
    const credential = await signChallenge(page);
    assert.equal(
        (await backend.visitor.post(ASSERT_PATH, { credential })).body.code,
        "passkey_refused",
    );
});

test("a challenge lapses after five minutes", async () => {
    const { page } = await phoneWithPasskey();
    const credential = await signChallenge(page);
    backend.clock.advance(5 * MINUTE_MS);
    assert.equal(
        (await backend.visitor.post(ASSERT_PATH, { credential })).body.code,
        "passkey_refused",
    );
});

test("a passkey removed in Settings no longer signs in", async () => {
    const { page } = await phoneWithPasskey();
    await signInWithPasskey(page);
    await tap(page, "Menu");
    await page
        .getByRole("navigation")
        .getByRole("button", { name: "Settings" })
        .click();
    await tap(page, /^Passkeys/);
    await tap(page, /^Browser, Created/);
    await tap(page, "Remove this passkey");
    await tap(page, "Remove passkey");
    await page.getByText("No passkeys yet").waitFor();

    const credential = await signChallenge(page);
    assert.equal(
        (await backend.visitor.post(ASSERT_PATH, { credential })).body.code,
        "unknown_passkey",
    );
});
