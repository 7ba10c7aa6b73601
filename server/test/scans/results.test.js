import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import {
    BOWL,
    CAMERA,
    reread,
    scan,
    scanSeeing,
    sell,
    sendScan,
    startScanningServer,
    UNSOLD,
} from "../support/scans.js";
import { signInWith } from "../support/usage.js";

const server = await startScanningServer();

test("an accepted scan is pending and has no verdict yet", async () => {
    const { status, body } = await sendScan(await server.signIn());
    assert.deepEqual(
        [status, body.status, body.verdict],
        [202, "pending", null],
    );
});

test("a photo gives the item, its sales and a verdict", async () => {
    const result = await scan(await server.signIn(), { askingPrice: 10_00 });
    const {
        title,
        category,
        comps,
        compMedian,
        suggestedList,
        maxBuy,
        estProfit,
        verdict,
    } = result;
    assert.deepEqual(
        {
            title,
            category,
            sales: comps.length,
            compMedian,
            suggestedList,
            maxBuy,
            estProfit,
            verdict,
        },
        {
            title: CAMERA,
            category: "Cameras",
            sales: 6,
            compMedian: 30_00,
            suggestedList: 29_99,
            maxBuy: 17_39,
            estProfit: 16_09,
            verdict: "BUY",
        },
    );
});

test("a typed title is looked up without a photo", async () => {
    const { verdict, reason } = await scan(await server.signIn(), {
        title: BOWL,
    });
    assert.deepEqual([verdict, reason], ["WAIT", "Only 3 recent sales"]);
});

test("an item that the store has never seen is a PASS for want of sales", async () => {
    const { verdict, reason } = await scan(await server.signIn(), {
        title: UNSOLD,
    });
    assert.deepEqual([verdict, reason], ["PASS", "No sales found"]);
});

test("an unrecognised photo fails with no verdict", async () => {
    const { status, failure, verdict } = await scanSeeing(
        await server.signIn(),
        {},
    );
    assert.deepEqual(
        [status, failure, verdict],
        ["failed", "unrecognised", null],
    );
});

test("an unsure scan offers its kind and candidates", async () => {
    const seen = { kind: "camera", candidates: [CAMERA] };
    const { kind, candidates } = await scanSeeing(await server.signIn(), seen);
    assert.deepEqual({ kind, candidates }, seen);
});

test("an asking price of 0 differs from none", async () => {
    const user = await server.signIn();
    assert.equal((await scan(user, { askingPrice: 0 })).estProfit, 26_09);
    assert.equal((await scan(user, { askingPrice: "" })).estProfit, null);
});

test("a changed asking price is saved and judged", async () => {
    const user = await server.signIn();
    const result = await scan(user, { askingPrice: 10_00 });
    await user.patch(`/scans/${result.id}`, { askingPrice: 27_00 });
    assert.equal(
        (await reread(user, result)).reason,
        "Loses $0.91 at this price",
    );
});

test("a past scan's verdict follows the current settings", async () => {
    const user = await server.signIn();
    const result = await scan(user, { askingPrice: 10_00 });
    await user.patch("/account", { minProfit: 20_00 });
    assert.deepEqual(
        [result.verdict, (await reread(user, result)).verdict],
        ["BUY", "PASS"],
    );
});

test("fees come from the default platform until the scan is switched to another", async () => {
    const user = await server.signIn();
    await user.post("/platforms", { name: "Mercari", feePct: 10 });
    const { body: stall } = await user.post("/platforms", {
        name: "Stall",
        feePct: 0,
    });
    const result = await scan(user);
    const { body: switched } = await user.patch(`/scans/${result.id}`, {
        platformId: stall.id,
    });
    assert.deepEqual([result.net, switched.net], [26_99, 29_99]);
});

test("a scan keeps the currency that it was made in", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    await user.patch("/account", { currency: "EUR" });
    assert.equal((await reread(user, result)).currency, "USD");
});

test("an account sees no comps in another currency", async () => {
    const user = await server.signIn();
    await user.patch("/account", { currency: "EUR" });
    assert.equal((await scan(user)).compCount, 0);
});

test("a past scan keeps its comps and confidence when its sales age and leave the store", async t => {
    const title = "Olympus Stylus Epic DLX";
    await sell(server, title, {
        count: 5,
        soldPrice: 200_00,
        age: 80,
        platform: "Old feed",
    });
    const user = await server.signIn();
    const result = await scan(user, { title });

    await server.db.run("delete from comp_sales where platform = 'Old feed'");
    server.clock.advance(60 * DAY_MS);
    t.after(() => server.clock.set(new Date()));

    assert.equal(result.confidence, "high");
    assert.deepEqual(await reread(user, result), result);
});

test("the history pages through every scan, newest first", async () => {
    const user = await signInWith(server, { isSubscriber: true });
    const ids = [];
    while (ids.length < 32)
        ids.unshift((await sendScan(user, { title: BOWL })).body.id);

    const { body: first } = await user.get("/scans");
    const { body: second } = await user.get(`/scans?before=${first.next}`);
    assert.deepEqual(
        [...first.scans, ...second.scans].map(({ id }) => id),
        ids,
    );
    assert.equal(second.next, null);
});

test("a discarded scan is gone", async () => {
    const user = await server.signIn();
    const { id } = await scan(user);
    await user.delete(`/scans/${id}`);
    assert.equal((await user.get(`/scans/${id}`)).status, 404);
    assert.deepEqual((await user.get("/scans")).body.scans, []);
});

test("a discard sent twice succeeds twice", async () => {
    const user = await server.signIn();
    const { id } = await scan(user);
    await user.delete(`/scans/${id}`);
    assert.equal((await user.delete(`/scans/${id}`)).status, 204);
});

test("a result is compressed for a caller that accepts gzip", async () => {
    const reply = await sendScan(await server.signIn(), { title: CAMERA });
    assert.equal(reply.headers.get("content-encoding"), "gzip");
});
