import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { MAX_ADDED_SALES } from "@tagworth/rules/scans";
import {
    BOWL,
    daysAgo,
    reread,
    scan,
    scanSeeing,
    startScanningServer,
} from "../support/scans.js";

const server = await startScanningServer();

const UNSOLD = { title: "Zenith Trans-Oceanic H500" };

const setLeftOut = (user, { id }, comp, leftOut) =>
    user.patch(`/scans/${id}/comps/${comp.id}`, { leftOut });

function addSale(user, { id }, fields) {
    return user.post(`/scans/${id}/comps`, {
        id: randomUUID(),
        soldPrice: 80_00,
        soldDate: daysAgo(server, 2),
        platformName: "Auction house",
        ...fields,
    });
}

test("leaving comps out changes the saved verdict, also when the taps arrive together", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    await Promise.all(
        result.comps
            .slice(0, 2)
            .map(comp => setLeftOut(user, result, comp, true)),
    );
    const { verdict, compCount, comps } = await reread(user, result);
    assert.deepEqual([verdict, compCount, comps.length], ["WAIT", 4, 6]);
});

test("putting a comp back restores the result", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    await setLeftOut(user, result, result.comps[0], true);
    assert.deepEqual(
        (await setLeftOut(user, result, result.comps[0], false)).body,
        result,
    );
});

test("an added sale prices an item that had no sales", async () => {
    const user = await server.signIn();
    const result = await scan(user, UNSOLD);
    await addSale(user, result);
    const { verdict, compMedian, comps } = await reread(user, result);
    assert.deepEqual(
        [verdict, compMedian, comps[0].origin],
        ["WAIT", 80_00, "added"],
    );
});

test("a sale sent twice is added once", async () => {
    const user = await server.signIn();
    const result = await scan(user, UNSOLD);
    const id = randomUUID();
    await addSale(user, result, { id });
    assert.equal((await addSale(user, result, { id })).body.compCount, 1);
});

test("an added sale outlives a corrected title", async () => {
    const user = await server.signIn();
    const result = await scan(user, UNSOLD);
    await addSale(user, result);
    const { body } = await user.post(`/scans/${result.id}/title`, {
        title: BOWL,
    });
    assert.deepEqual(
        body.comps.map(comp => comp.origin),
        ["added", "market", "market", "market"],
    );
});

test("a sale in the future is refused", async () => {
    const user = await server.signIn();
    const { status, body } = await addSale(user, await scan(user), {
        soldDate: daysAgo(server, -2),
    });
    assert.deepEqual([status, body.field], [400, "soldDate"]);
});

test("a failed scan takes no added sale, which would make it a free one", async () => {
    const user = await server.signIn();
    assert.equal(
        (await addSale(user, await scanSeeing(user, {}))).body.code,
        "no_result",
    );
});

test("a scan takes no sale past its limit", async () => {
    const user = await server.signIn();
    const result = await scan(user);
    for (let count = 0; count < MAX_ADDED_SALES; count++)
        await addSale(user, result);
    assert.equal((await addSale(user, result)).body.code, "too_many_sales");
});
