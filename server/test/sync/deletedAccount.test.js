import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ACCOUNT_HEADER } from "@tagworth/rules/api";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

async function isToldOfDeletion({ id, token }) {
    const answer = await fetch(`${server.url}/account`, {
        headers: { authorization: `Bearer ${token}`, [ACCOUNT_HEADER]: id },
    });
    return (await answer.json()).accountDeleted === true;
}

test("a phone is told of an account that the operator deleted in SQL", async () => {
    const user = await server.signIn();
    await server.db.run("delete from users where id = $1", [user.id]);
    assert.equal(await isToldOfDeletion(user), true);
});

test("a phone is told of a deletion that came after its session ended", async () => {
    const user = await server.signIn();
    await user.post("/auth/sign-out");
    const otherPhone = await server.signIn({ email: user.email });
    await otherPhone.delete("/account");
    assert.equal(await isToldOfDeletion(user), true);
});

test("a session that has only ended is not called a deletion", async () => {
    const user = await server.signIn();
    await user.post("/auth/sign-out");
    assert.equal(await isToldOfDeletion(user), false);
});
