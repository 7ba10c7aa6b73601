import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "../../src/core/clock.js";
import { apiClient } from "../support/client.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

let email;
beforeEach(() => {
    email = `${randomUUID()}@example.com`;
    server.clock.advance(DAY_MS);
});

const requestCode = () => server.visitor.post("/auth/code/request", { email });
const verify = (code, extra) =>
    server.visitor.post("/auth/code/verify", { email, code, ...extra });

async function mailedCode() {
    await requestCode();
    return server.inbox.get(email);
}

function guessWrong(times, code) {
    const wrong = code === "000000" ? "000001" : "000000";
    return Promise.all(Array.from({ length: times }, () => verify(wrong)));
}

test("a mailed code opens a new account in the phone's time zone", async () => {
    const { body } = await verify(await mailedCode(), {
        timeZone: "Australia/Sydney",
    });
    const account = await apiClient(server.url, body.token).get("/account");
    assert.deepEqual(
        [account.body.email, account.body.timeZone],
        [email, "Australia/Sydney"],
    );
});

test("an address is the same account in any letter case", async () => {
    const first = await verify(await mailedCode());
    const second = await verify(await mailedCode(), {
        email: ` ${email.toUpperCase()} `,
    });
    assert.equal(second.body.account.id, first.body.account.id);
});

test("a code works once, even when sent several times at once", async () => {
    const code = await mailedCode();
    const answers = await Promise.all([
        verify(code),
        verify(code),
        verify(code),
    ]);
    assert.deepEqual(
        answers.map(answer => answer.status).sort(),
        [200, 400, 400],
    );
});

test("a code expires after ten minutes", async () => {
    const code = await mailedCode();
    server.clock.advance(10 * MINUTE_MS);
    assert.equal((await verify(code)).body.code, "wrong_code");
});

test("five wrong codes lock out even the right one", async () => {
    const code = await mailedCode();
    await guessWrong(5, code);
    const { status, body } = await verify(code);
    assert.deepEqual(
        [status, body.message],
        [429, "Too many wrong codes. Try again in 15 minutes."],
    );
});

test("the lock lifts after 15 minutes", async () => {
    await guessWrong(5, await mailedCode());
    server.clock.advance(15 * MINUTE_MS);
    assert.equal((await verify(await mailedCode())).status, 200);
});

test("asking for a new code does not forgive wrong guesses", async () => {
    await guessWrong(4, await mailedCode());
    const [fifth] = await guessWrong(1, await mailedCode());
    assert.equal(fifth.body.code, "locked");
});

test("an address is sent at most five codes in 15 minutes", async () => {
    const answers = await Promise.all(Array.from({ length: 7 }, requestCode));
    assert.deepEqual(
        answers.map(answer => answer.status).sort(),
        [200, 200, 200, 200, 200, 429, 429],
    );
});

test("the database never holds the code itself", async () => {
    const code = await mailedCode();
    const { codeHash } = await server.db.row(
        "select code_hash from sign_in_codes where email = $1",
        [email],
    );
    assert.ok(!codeHash.includes(code));
});

test("an unknown time zone is refused without using the code up", async () => {
    const code = await mailedCode();
    assert.equal(
        (await verify(code, { timeZone: "Mars/Olympus" })).body.field,
        "timeZone",
    );
    assert.equal((await verify(code)).status, 200);
});

test("an address that would add a mail header is refused", async () => {
    email = "a@example.com\r\nBcc: b@example.com";
    assert.equal((await requestCode()).status, 400);
});

test("an address that never signed in is forgotten after a day", async () => {
    await requestCode();
    server.clock.advance(2 * DAY_MS);
    await server.runJob("sweep_sign_ins");
    assert.deepEqual(
        await server.db.rows("select email from sign_in_codes"),
        [],
    );
});
