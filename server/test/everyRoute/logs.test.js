import assert from "node:assert/strict";
import { after, test } from "node:test";
import pino from "pino";
import { playStore } from "../../src/billing/google/playStore.js";
import { startPlayServer } from "../billing/playServer.js";
import { captionReader } from "../support/photos.js";
import { startServerWithSales } from "../support/scans.js";
import { busyAccount, requestsAbout, send } from "./requests.js";

let logged = "";
// The most talkative level that the settings allow.
const log = pino(
    { level: "debug", base: null, timestamp: false },
    { write: line => (logged += line) },
);
const play = await startPlayServer(() => new Date());
after(play.stop);
const server = await startServerWithSales({
    log,
    stores: { google: playStore(play.connection) },
});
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

test("a failed call to Google logs neither the receipt nor our access token", async () => {
    const receipt = "a-purchase-token";
    play.packs.set(receipt, 503);
    const user = await server.signIn();
    await user.post("/billing/verify", {
        store: "google",
        productId: "credits_10",
        receipt,
    });

    assert.match(logged, /status code 503/);
    assert.doesNotMatch(logged, new RegExp(`${receipt}|Bearer`));
});

test("a deleted account is logged by its id, so that it can be deleted from a restored backup", async () => {
    const user = await server.signIn();
    await user.delete("/account");

    assert.ok(
        logged.includes(`"accountId":"${user.id}","msg":"Deleted an account"`),
    );
});
