import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import {
    BOWL,
    CAMERA,
    daysAgo,
    scanSeeing,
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

test("a guess gets too few comps for a BUY", async () => {
    const { guess } = await scanGuessing(CAMERA);
    assert.deepEqual(
        [guess.compCount, guess.confidence, guess.verdict, guess.reason],
        [4, "low", "WAIT", "Confirm the item first"],
    );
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
    const { user, guess } = await scanGuessing("Sunvale Orange Juice");
    assert.deepEqual(
        [guess.status, guess.candidates, await freeLeft(user)],
        ["failed", ["Sunvale Orange Juice", BOWL], 3],
    );
});
