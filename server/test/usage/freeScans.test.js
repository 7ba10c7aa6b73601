import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
    BOWL,
    scan,
    scanSeeing,
    sendScan,
    startScanningServer,
} from "../support/scans.js";
import { freeLeft } from "../support/usage.js";

const server = await startScanningServer();

const twentyAtOnce = send => Promise.all(Array.from({ length: 20 }, send));

test("acceptance 1: a new account completes three scans, and the server refuses a fourth", async () => {
    const user = await server.signIn();
    for (let count = 0; count < 3; count++)
        assert.equal((await scan(user)).status, "done");

    const { status, body } = await sendScan(user);
    assert.deepEqual([status, body.code], [402, "no_scans_left"]);
    assert.equal(await freeLeft(user), 0);
});

test("twenty uploads at once give exactly three scans", async () => {
    const user = await server.signIn();
    const replies = await twentyAtOnce(() => sendScan(user));
    assert.deepEqual(replies.map(reply => reply.status).sort(), [
        ...Array(3).fill(202),
        ...Array(17).fill(402),
    ]);
    assert.equal((await user.get("/scans")).body.scans.length, 3);
});

test("a repeated upload is charged once", async () => {
    const user = await server.signIn();
    const id = randomUUID();
    await twentyAtOnce(() => sendScan(user, { id }));
    assert.equal(await freeLeft(user), 2);
});

test("repeating the upload that took the last free scan is not refused", async () => {
    const user = await server.signIn();
    await scan(user);
    await scan(user);
    const { id } = await scan(user);
    assert.equal((await sendScan(user, { id })).status, 202);
});

test("a typed title costs a scan like any other", async () => {
    const user = await server.signIn();
    await scan(user, { title: BOWL });
    assert.equal(await freeLeft(user), 2);
});

test("an unrecognised photo gives its free scan back", async () => {
    const user = await server.signIn();
    const { chargedFrom } = await scanSeeing(user, {});
    assert.deepEqual([chargedFrom, await freeLeft(user)], [null, 3]);
});

test("a photo that gives only the kind of thing costs nothing", async () => {
    const user = await server.signIn();
    await scanSeeing(user, { kind: "dress", category: "Clothing" });
    assert.equal(await freeLeft(user), 3);
});

test("discarding a scan gives nothing back", async () => {
    const user = await server.signIn();
    await user.delete(`/scans/${(await scan(user)).id}`);
    assert.equal(await freeLeft(user), 2);
});

test("a late repeat of a discarded scan's upload is not charged", async () => {
    const user = await server.signIn();
    const { id } = await scan(user);
    await user.delete(`/scans/${id}`);
    const { status } = await sendScan(user, { id });
    assert.deepEqual([status, await freeLeft(user)], [410, 2]);
});
