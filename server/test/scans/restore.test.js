import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { signedCopyOf } from "../../src/scans/signedCopy.js";
import { findScan } from "../../src/scans/store.js";
import {
    BOWL,
    CAMERA,
    reread,
    retitle,
    scan,
    startServerWithSales,
} from "../support/scans.js";
import { creditsOf, freeLeft, signInWith } from "../support/usage.js";
import { backUp } from "../sync/backup.js";

const server = await startServerWithSales();

async function giveBack(user, { id, signedCopy, isDiscarded }) {
    const scans = [{ id, signedCopy, isDiscarded }];
    return (await user.post("/scans/restore", { scans })).body.results[0];
}

async function copyOf(user, { id }) {
    return { id, ...(await user.get(`/scans/${id}/copy`)).body };
}

/** An account that made a scan, and was then restored to before it. */
async function lostScan(fields, credits = 0) {
    const user = await signInWith(server, { credits });
    const restore = await backUp(server, user);
    const lost = await copyOf(
        user,
        await scan(user, { title: CAMERA, ...fields }),
    );
    const row = await findScan(server.db, user.id, lost.id);
    await restore();
    return { user, lost, row };
}

test("a scan that is given back twice takes its credits once", async () => {
    const { user, lost } = await lostScan({ deep: true }, 10);
    await giveBack(user, lost);
    await giveBack(user, lost);
    assert.equal(await creditsOf(user), 7);
});

test("a scan that another phone has run again is not charged for its copy too", async () => {
    const user = await signInWith(server, { credits: 10, isSubscriber: true });
    const restore = await backUp(server, user);
    const { id } = await scan(user, { title: CAMERA });
    await retitle(user, { id }, BOWL);
    const retitled = await copyOf(user, { id });
    await restore();
    await server.db.run(
        "update users set subscribed_until = null where id = $1",
        [user.id],
    );
    await scan(user, { id, title: CAMERA });

    await giveBack(user, retitled);
    const used = await server.db.row(
        "select free_used + included_used as scans from scan_usage where user_id = $1",
        [user.id],
    );
    assert.equal(used.scans, 1);
});

test("a scan that one phone has discarded does not come back from another", async () => {
    const { user, lost } = await lostScan();
    await giveBack(user, { ...lost, isDiscarded: true });
    await giveBack(user, lost);
    assert.equal((await reread(user, lost)).code, "not_found");
});

test("a restore gives back no credits for a discarded scan", async () => {
    const { user, lost } = await lostScan({ deep: true }, 10);
    await giveBack(user, { ...lost, isDiscarded: true });
    assert.equal(await creditsOf(user), 7);
});

test("a scan whose credits the backup lacks comes back with no debt and no free searches", async () => {
    const { user, lost } = await lostScan({ deep: true }, 10);
    await server.db.run("update users set credits = 0 where id = $1", [
        user.id,
    ]);
    const { correctionsLeft } = (await giveBack(user, lost)).scan;
    assert.deepEqual([await creditsOf(user), correctionsLeft], [0, 0]);
});

test("an earlier copy brings back no free correction", async () => {
    const user = await server.signIn();
    const first = await copyOf(user, await scan(user, { title: CAMERA }));
    await retitle(user, first, BOWL);
    await giveBack(user, first);
    const { title, correctionsLeft } = await reread(user, first);
    assert.deepEqual([title, correctionsLeft], [BOWL, 1]);
});

test("a price typed since the restore stands beside a title typed before it", async () => {
    const user = await server.signIn();
    const { id } = await scan(user, { title: CAMERA });
    const restore = await backUp(server, user);
    await retitle(user, { id }, BOWL);
    const retitled = await copyOf(user, { id });
    await restore();
    await user.patch(`/scans/${id}`, { askingPrice: 7_00 });

    const { title, askingPrice } = (await giveBack(user, retitled)).scan;
    assert.deepEqual([title, askingPrice], [BOWL, 7_00]);
});

test("a copy that the server did not sign is not taken", async () => {
    const { user, row } = await lostScan();
    const signedCopy = signedCopyOf(row, user, "a guess");
    assert.ok((await giveBack(user, { id: row.id, signedCopy })).isMissing);
});

test("a copy makes no second scan under another id", async () => {
    const { user, lost } = await lostScan();
    assert.ok((await giveBack(user, { ...lost, id: randomUUID() })).isMissing);
});

test("a stranger can't take a copy", async () => {
    const { lost } = await lostScan();
    assert.ok((await giveBack(await server.signIn(), lost)).isMissing);
});

test("an account that is newer than the backup gets its scans back", async () => {
    const { user, lost } = await lostScan();
    await server.db.run("delete from users where id = $1", [user.id]);
    await server.db.run("delete from deleted_accounts");
    const again = await server.signIn({ email: user.email });
    assert.equal((await giveBack(again, lost)).scan.title, CAMERA);
});

test("a deleted account's scans stay deleted", async () => {
    const { user, lost } = await lostScan();
    await user.delete("/account");
    const again = await server.signIn({ email: user.email });
    assert.ok((await giveBack(again, lost)).isMissing);
});

test("a scan from last month takes none of this month's free scans", async t => {
    t.after(() => server.clock.set(new Date()));
    const user = await server.signIn();
    const { resetsOn } = (await user.get("/usage")).body;
    server.clock.set(Date.parse(resetsOn) - DAY_MS / 2);
    const restore = await backUp(server, user);
    const lost = await copyOf(user, await scan(user, { title: CAMERA }));
    await restore();
    server.clock.advance(DAY_MS);

    const { chargedFrom } = (await giveBack(user, lost)).scan;
    assert.deepEqual([chargedFrom, await freeLeft(user)], ["free", 3]);
});

test("a scan that was discarded and swept is not charged again", async t => {
    t.after(() => server.clock.set(new Date()));
    const user = await signInWith(server, { credits: 10 });
    const discarded = await copyOf(
        user,
        await scan(user, { title: CAMERA, deep: true }),
    );
    await user.delete(`/scans/${discarded.id}`);
    server.clock.advance(31 * DAY_MS);
    await server.runJob("sweep_scans");

    await giveBack(user, discarded);
    assert.equal(await creditsOf(user), 7);
});
