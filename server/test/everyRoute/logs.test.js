import assert from "node:assert/strict";
import { test } from "node:test";
import pino from "pino";
import { captionReader, startServerWithSales } from "../scans/helpers.js";
import { busyAccount, requestsAbout, send } from "./requests.js";

let logged = "";
// The most talkative level that the settings allow.
const log = pino(
    { level: "debug", base: null, timestamp: false },
    { write: line => (logged += line) },
);
const server = await startServerWithSales({ log });
await server.startWorker({ recogniser: captionReader });

test("the log holds no sign-in code or new token", async () => {
    const email = "logged@example.com";
    await server.visitor.post("/auth/code/request", { email });
    const code = server.inbox.get(email);
    const { body } = await server.visitor.post("/auth/code/verify", {
        email,
        code,
    });

    assert.match(logged, /auth\/code\/verify/);
    assert.doesNotMatch(logged, new RegExp(`\\b${code}\\b|${body.token}`));
});

test("no route logs the session's token", async () => {
    const { ids } = await busyAccount(server);
    for (const [route, request] of Object.entries(requestsAbout(ids))) {
        const user = await server.signIn();
        await send(user, route, request);
        assert.ok(!logged.includes(user.token), route);
    }
});
