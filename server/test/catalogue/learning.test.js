import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { brandsAmong, vocabularyOf } from "../../src/catalogue/vocabulary.js";
import { emptyStore, openStore } from "../comps/helpers.js";

const { db, sell, close } = await openStore();
after(close);
beforeEach(() => emptyStore(db));

const COLOURS = ["red", "blue", "green", "black", "grey"];

test("a name that opens sellers' titles is learned as a brand", async () => {
    for (const kind of ["parka jacket", "hiking socks", "tote bag"])
        await sell(`Harlow Finch ${kind}`, [30]);

    assert.deepEqual(await brandsAmong(db, ["HARLOW FINCH", "parka"]), [
        { term: "harlowfinch", name: "Harlow Finch" },
    ]);
});

test("a word that opens a few titles but stands inside more is no brand", async () => {
    await sell("Quilted jacket", [30, 31, 32]);
    for (const colour of COLOURS)
        await sell(`Barbour ${colour} quilted jacket`, [60]);

    assert.deepEqual(await brandsAmong(db, ["quilted"]), []);
});

test("a term implies those that nearly always come with it", async () => {
    for (const colour of COLOURS)
        await sell(`Filson Mackinaw ${colour}`, [200]);

    const { impliedBy } = await vocabularyOf(db, ["mackinaw"]);

    assert.deepEqual(impliedBy("mackinaw"), ["filson"]);
});

test("a term whose products sell for more is known to raise the price", async () => {
    for (const colour of COLOURS) {
        await sell(`Gap ${colour} sweater`, [15]);
        await sell(`Gap ${colour} cashmere sweater`, [45]);
    }

    const { effectOf } = await vocabularyOf(db, ["cashmere", "red"]);

    assert.ok(effectOf("cashmere") > 0.5);
    assert.ok(Math.abs(effectOf("red")) < 0.1);
});

test("what only deleted sales taught is forgotten", async () => {
    await sell("Norvane jeans", [30, 31, 32]);
    await emptyStore(db);

    assert.deepEqual(await brandsAmong(db, ["Norvane"]), []);
});
