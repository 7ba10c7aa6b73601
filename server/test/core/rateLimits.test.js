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

async function statusFor(server, forwardedFor, body = {}) {
    const { status } = await server.visitor.send(
        "POST",
        "/auth/code/verify",
        body,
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

test("an address that the caller put before the proxy's entry does not lift the limit", async () => {
    await exhaustLimit(proxied, "192.0.2.4");
    assert.equal(await statusFor(proxied, "192.0.2.5, 192.0.2.4"), 429);
});

test("the addresses of one IPv6 network share a limit", async () => {
    await exhaustLimit(proxied, "2001:db8:0:1::1");
    assert.equal(await statusFor(proxied, "2001:db8:0:1::2"), 429);
    assert.equal(await statusFor(proxied, "2001:db8:0:2::1"), 400);
});

test("a caller who changes address gets no more guesses at a code", async () => {
    const email = "guessed@example.com";
    await proxied.visitor.post("/auth/code/request", { email });
    const code = proxied.inbox.get(email) === "000000" ? "111111" : "000000";

    const statuses = [];
    for (const host of [11, 12, 13, 14, 15])
        statuses.push(
            await statusFor(proxied, `192.0.2.${host}`, { email, code }),
        );
    assert.deepEqual(statuses, [400, 400, 400, 400, 429]);
});

test("a limit lifts when its window ends", async () => {
    await exhaustLimit(proxied, "192.0.2.3");
    proxied.clock.advance(MINUTE_MS);
    assert.equal(await statusFor(proxied, "192.0.2.3"), 400);
});
