import assert from "node:assert/strict";
import { test } from "node:test";
import { BOWL, CAMERA, scan, startServerWithSales } from "../support/scans.js";

const server = await startServerWithSales();
const user = await server.signIn();
const GAME = "Pokémon Emerald";
for (const title of [GAME, BOWL]) await scan(user, { title });
await scan(user, { title: CAMERA, isOwned: true });

const found = async search =>
    (await user.get(`/scans?q=${encodeURIComponent(search)}`)).body.scans;
const titlesFound = async search =>
    (await found(search)).map(({ title }) => title);

test("a search needs all of its words, in any order", async () => {
    assert.deepEqual(await titlesFound("BOWL pyrex"), [BOWL]);
});

test("a search ignores accents", async () => {
    assert.deepEqual(await titlesFound("pokemon"), [GAME]);
});

test("a search finds a category", async () => {
    assert.deepEqual(await titlesFound("kitchen"), [BOWL]);
});

test("a percent sign is searched for as text", async () => {
    assert.deepEqual(await titlesFound("%"), []);
});

test("a scan of the user's own item has a value and no verdict", async () => {
    const [{ compMedian, verdict }] = await found("canon");
    assert.deepEqual([compMedian, verdict], [30_00, null]);
});
