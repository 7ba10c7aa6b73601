import assert from "node:assert/strict";
import { after, test } from "node:test";
import { smtpMailer } from "../../src/auth/mailer.js";
import { startMailServer } from "../support/mailServer.js";
import { startTestServer } from "../support/server.js";

let mail = await startMailServer();
const server = await startTestServer({
    mailer: smtpMailer({
        SMTP_URL: mail.url,
        MAIL_FROM: "codes@tagworth.example",
    }),
});
after(() => Promise.all([server.stop(), mail.stop()]));

const requestCode = email =>
    server.visitor.post("/auth/code/request", { email });

async function whileMailIsDown(work) {
    await mail.stop();
    const result = await work();
    mail = await startMailServer(mail.port);
    return result;
}

test("the code that arrives by SMTP signs the user in", async () => {
    const email = "first@example.com";
    await requestCode(email);
    const [{ to, text }] = mail.messages;
    const [, code] = text.match(/Enter (\d{6})/);

    assert.deepEqual(to, [email]);
    assert.equal(
        (await server.visitor.post("/auth/code/verify", { email, code }))
            .status,
        200,
    );
});

test("with the mail server down, the user is told that nothing was sent", async () => {
    const { status, body } = await whileMailIsDown(() =>
        requestCode("second@example.com"),
    );
    assert.deepEqual([status, body.code], [503, "mail_failed"]);
});

test("codes that could not be sent do not count toward the limit", async () => {
    const email = "third@example.com";
    await whileMailIsDown(() =>
        Promise.all(Array(5).fill(email).map(requestCode)),
    );
    assert.equal((await requestCode(email)).status, 200);
});

test("a mail outage is not blamed on the address", async () => {
    const { body } = await whileMailIsDown(() =>
        requestCode("fourth@example.com"),
    );
    assert.match(body.message, /The problem is on our side/);
});

test("a mailbox that does not exist is an error in the email field", async () => {
    mail.refusals.set("typo@example.com", "5.1.1 No such user");
    const { status, body } = await requestCode("typo@example.com");
    assert.deepEqual([status, body.field], [400, "email"]);
});

test("a mail server that refuses to relay for us is not blamed on the address", async () => {
    mail.refusals.set("fifth@example.com", "5.7.1 Relaying denied");
    const { body } = await requestCode("fifth@example.com");
    assert.equal(body.code, "mail_failed");
});
