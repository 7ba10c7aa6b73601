import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { startGoogleShop } from "./googleShop.js";

const { server, play, logLines, subscribe, send, stop } =
    await startGoogleShop();
after(stop);

const refusal = (code, reason, message) => ({
    error: { code, message, errors: [{ reason }] },
});

const NO_PERMISSION = refusal(
    401,
    "permissionDenied",
    "Insufficient permissions.",
);
const WRONG_PRODUCT = refusal(
    400,
    "purchaseTokenDoesNotMatchProductId",
    "Not this product.",
);

async function sendRefused(answer, token = randomUUID()) {
    play.packs.set(token, answer);
    return send(await server.signIn(), token);
}

test("a missing permission is logged in Google's words", async () => {
    await sendRefused(NO_PERMISSION);
    assert.match(logLines.at(-1), /permissionDenied: Insufficient permissions/);
});

test("a refused token is logged with Google's reason", async () => {
    await sendRefused(WRONG_PRODUCT);
    assert.match(logLines.at(-1), /purchaseTokenDoesNotMatchProductId/);
});

test("the user is not shown Google's reason", async () => {
    const { body } = await sendRefused(WRONG_PRODUCT);
    assert.deepEqual(body, {
        code: "invalid_receipt",
        message: "The store doesn't recognise this purchase.",
    });
});

test("a token that Google quotes stays out of the log", async () => {
    await sendRefused(refusal(400, "invalid", "Bad value abc123"), "abc123");
    assert.match(logLines.at(-1), /Bad value \[token\]/);
});

test("an APP_ID that Play does not know is not blamed on the receipt", async () => {
    const { status } = await sendRefused(refusal(404, "applicationNotFound"));
    assert.equal(status, 500);
});

test("a refused renewal check is logged with Google's reason", async () => {
    const user = await server.signIn();
    const token = subscribe(user);
    await send(user, token);
    play.plans.set(token, NO_PERMISSION);
    server.clock.advance(2 * DAY_MS);

    await server.runJob("check_play_renewals");
    assert.match(
        logLines.at(-1),
        /Can't check a Play purchase.*permissionDenied/,
    );
});
