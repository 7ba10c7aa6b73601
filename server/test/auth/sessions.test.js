import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

test("a request without a session is refused", async () => {
    assert.equal((await server.visitor.get("/account")).status, 401);
});

test("the database never holds the token itself", async () => {
    const user = await server.signIn();
    const { tokenHash } = await server.db.row(
        "select token_hash from sessions where user_id = $1",
        [user.id],
    );
    assert.ok(
        ![tokenHash.toString(), tokenHash.toString("base64url")].includes(
            user.token,
        ),
    );
});

test("signing out ends that phone's session and no other", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn({ email: phone.email });
    await phone.post("/auth/sign-out");
    assert.equal((await phone.get("/account")).status, 401);
    assert.equal((await tablet.get("/account")).status, 200);
});

test("a session ends after 90 days without use", async () => {
    const [used, idle] = [await server.signIn(), await server.signIn()];
    server.clock.advance(60 * DAY_MS);
    await used.get("/account");
    server.clock.advance(31 * DAY_MS);
    assert.equal((await used.get("/account")).status, 200);
    assert.equal((await idle.get("/account")).status, 401);
});
