import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MINUTE_MS } from "../../src/core/clock.js";
import { startTestServer } from "../support/server.js";

const direct = await startTestServer();
const proxied = await startTestServer({
    settings: { TRUSTED_PROXIES: ["127.0.0.1"] },
});
after(() => Promise.all([direct.stop(), proxied.stop()]));

const SIGN_IN_LIMIT = 60;

async function statusFor(server, forwardedFor) {
    const { status } = await server.visitor.send(
        "POST",
        "/auth/code/verify",
        {},
        { "x-forwarded-for": forwardedFor },
    );
    return status;
}

const exhaustLimit = (server, address) =>
    Promise.all(
        Array.from({ length: SIGN_IN_LIMIT }, () => statusFor(server, address)),
    );

test("behind a trusted proxy, each caller has a limit of their own", async () => {
    await exhaustLimit(proxied, "192.0.2.1");
    assert.equal(await statusFor(proxied, "192.0.2.1"), 429);
    assert.equal(await statusFor(proxied, "192.0.2.2"), 400);
});

test("without a trusted proxy, a forged address does not lift the limit", async () => {
    await exhaustLimit(direct, "192.0.2.1");
    assert.equal(await statusFor(direct, "192.0.2.2"), 429);
});

test("a limit lifts when its window ends", async () => {
    await exhaustLimit(proxied, "192.0.2.3");
    proxied.clock.advance(MINUTE_MS);
    assert.equal(await statusFor(proxied, "192.0.2.3"), 400);
});
