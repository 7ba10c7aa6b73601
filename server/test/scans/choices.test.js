import assert from "node:assert/strict";
import { test } from "node:test";
import {
    BOWL,
    reprice,
    retitle,
    scan,
    scanSeeing,
    sell,
    startScanningServer,
} from "../support/scans.js";
import { freeLeft } from "../support/usage.js";

const server = await startScanningServer();

const BONSAI = "LEGO 10281 Bonsai Tree";
const CASTLE = "LEGO 71043 Hogwarts Castle";
await sell(server, BONSAI, { count: 8, soldPrice: 27_00, condition: "Used" });
await sell(server, CASTLE, { count: 6, soldPrice: 275_00, condition: "Used" });
await sell(server, CASTLE, { count: 6, soldPrice: 390_00, condition: "New" });

const pricesOf = ({ choices }) =>
    Object.fromEntries(choices.map(({ title, median }) => [title, median]));

async function scanOfBrand() {
    const user = await server.signIn();
    return { user, result: await scan(user, { title: "LEGO" }) };
}

test("a title that covers several products offers them with their prices", async () => {
    const { result } = await scanOfBrand();
    assert.deepEqual(pricesOf(result), { [BONSAI]: 27_00, [CASTLE]: 275_00 });
});

test("a doubtful result counts every one of its sales", async () => {
    const { result } = await scanOfBrand();
    assert.deepEqual(
        [result.match, result.saleCount, result.confidence],
        ["similar", 14, "low"],
    );
});

test("a choice gives its own verdict", async () => {
    const { user, result } = await scanOfBrand();
    const { body } = await retitle(user, result, CASTLE);
    assert.deepEqual([body.verdict, body.compMedian], ["BUY", 275_00]);
});

test("choosing is free, also after a change of mind", async () => {
    const { user, result } = await scanOfBrand();
    for (const title of [CASTLE, BONSAI]) await retitle(user, result, title);
    const { body } = await retitle(user, result, CASTLE);
    assert.deepEqual([body.correctionsLeft, await freeLeft(user)], [2, 2]);
});

test("the choices' prices follow the condition", async () => {
    const { user, result } = await scanOfBrand();
    const { body } = await reprice(user, result, "new");
    assert.equal(pricesOf(body)[CASTLE], 390_00);
});

test("a corrected title ends the earlier choices", async () => {
    const { user, result } = await scanOfBrand();
    await retitle(user, result, BOWL);
    assert.equal((await retitle(user, result, CASTLE)).body.correctionsLeft, 0);
});

test("a choice leads to no further free choices", async () => {
    const user = await server.signIn();
    const result = await scanSeeing(user, {
        title: BOWL,
        candidates: ["LEGO"],
    });
    await retitle(user, result, "LEGO");
    assert.equal((await retitle(user, result, CASTLE)).body.correctionsLeft, 1);
});

test("the products that a photo could show are priced as choices", async () => {
    const seen = { title: "LEGO", candidates: [CASTLE] };
    const result = await scanSeeing(await server.signIn(), seen);
    assert.deepEqual(pricesOf(result), { [CASTLE]: 275_00 });
});
