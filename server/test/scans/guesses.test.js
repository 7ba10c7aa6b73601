import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
    BOWL,
    CAMERA,
    daysAgo,
    scanSeeing,
    sell,
    startScanningServer,
} from "../support/scans.js";
import { freeLeft } from "../support/usage.js";

const server = await startScanningServer();

async function scanGuessing(title) {
    const user = await server.signIn();
    const guess = await scanSeeing(user, {
        title,
        isGuess: true,
        candidates: [BOWL],
    });
    const answer = async chosen =>
        (await user.post(`/scans/${guess.id}/title`, { title: chosen })).body;
    return { user, guess, answer };
}

test("a guess gets too few comps for high confidence", async () => {
    const { guess } = await scanGuessing(CAMERA);
    assert.deepEqual([guess.compCount, guess.confidence], [4, "low"]);
});

test("a confirmed guess gets all its comps", async () => {
    const { answer } = await scanGuessing(CAMERA);
    const { isGuess, compCount, verdict } = await answer(CAMERA);
    assert.deepEqual([isGuess, compCount, verdict], [false, 6, "BUY"]);
});

test("confirming uses neither a scan nor a correction", async () => {
    const { user, answer } = await scanGuessing(CAMERA);
    const { correctionsLeft } = await answer(CAMERA);
    assert.deepEqual([correctionsLeft, await freeLeft(user)], [2, 2]);
});

test("another title ends the guess at no charge", async () => {
    const { user, answer } = await scanGuessing(CAMERA);
    const { title, isGuess } = await answer(BOWL);
    assert.deepEqual([title, isGuess, await freeLeft(user)], [BOWL, false, 2]);
});

test("a guess that was turned down stays on offer", async () => {
    const { answer } = await scanGuessing(CAMERA);
    assert.deepEqual((await answer(BOWL)).candidates, [CAMERA]);
});

test("a comp that was left out of a guess stays out once it is confirmed", async () => {
    const title = "Sunvale Apple Cider";
    for (const soldPrice of [5_00, 6_00, 7_00])
        await sell(server, title, { count: 1, soldPrice });
    const { user, guess, answer } = await scanGuessing(title);
    const dearest = guess.comps.find(comp => comp.soldPrice === 7_00);
    await user.patch(`/scans/${guess.id}/comps/${dearest.id}`, {
        leftOut: true,
    });

    assert.equal((await answer(title)).compMedian, 5_50);
});

test("a sale can't be added to a guess", async () => {
    const { user, guess } = await scanGuessing(CAMERA);
    const { status, body } = await user.post(`/scans/${guess.id}/comps`, {
        id: randomUUID(),
        soldPrice: 30_00,
        soldDate: daysAgo(server, 1),
        platformName: "eBay",
    });
    assert.deepEqual([status, body.code], [409, "unconfirmed"]);
});

test("a guess with no sales is offered as a candidate, uncharged", async () => {
    const { user, guess } = await scanGuessing("Brightmoor Orange Juice");
    assert.deepEqual(
        [guess.status, guess.candidates, await freeLeft(user)],
        ["failed", ["Brightmoor Orange Juice", BOWL], 3],
    );
});
