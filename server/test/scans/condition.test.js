import assert from "node:assert/strict";
import { test } from "node:test";
import {
    reprice,
    scan,
    scanSeeing,
    sell,
    startScanningServer,
} from "../support/scans.js";
import { freeLeft } from "../support/usage.js";

const server = await startScanningServer();

const PEDAL = "Boss DS-1 Distortion Pedal";
await sell(server, PEDAL, {
    count: 6,
    soldPrice: 38_00,
    condition: "Used",
    age: 40,
});
await sell(server, PEDAL, { count: 30, soldPrice: 50_00, condition: "New" });

async function scanSwitchedTo(condition) {
    const user = await server.signIn();
    const { body } = await reprice(
        user,
        await scan(user, { title: PEDAL }),
        condition,
    );
    return { user, result: body };
}

test("a scan is priced as used, however many new ones sold since", async () => {
    const { condition, compCount, compMedian } = await scan(
        await server.signIn(),
        { title: PEDAL },
    );
    assert.deepEqual([condition, compCount, compMedian], ["used", 6, 38_00]);
});

test("switching to new prices the item by new ones", async () => {
    const { result } = await scanSwitchedTo("new");
    assert.deepEqual([result.compLow, result.compHigh], [50_00, 50_00]);
});

test("a result gives the true number of sales and their pace, beyond the 20 that it lists", async () => {
    const { result } = await scanSwitchedTo("any");
    assert.deepEqual(
        [result.compCount, result.saleCount, result.salesPerWeek],
        [20, 36, 2.8],
    );
});

test("switching uses neither a scan nor a correction", async () => {
    const { user, result } = await scanSwitchedTo("new");
    assert.deepEqual([result.correctionsLeft, await freeLeft(user)], [2, 2]);
});

test("the next scan has the condition that was last chosen", async () => {
    const { user } = await scanSwitchedTo("new");
    assert.equal((await scan(user)).condition, "new");
});

test("a new scan can name its own condition", async () => {
    const result = await scan(await server.signIn(), {
        title: PEDAL,
        condition: "new",
    });
    assert.equal(result.compMedian, 50_00);
});

test("an item that sold only in another condition says so", async () => {
    const title = "Fluke 87V Multimeter";
    await sell(server, title, {
        count: 6,
        soldPrice: 300_00,
        condition: "New",
    });
    const { verdict, reason } = await scan(await server.signIn(), { title });
    assert.deepEqual(
        [verdict, reason],
        ["WAIT", "Sold only in another condition"],
    );
});

test("a sale shows the condition that only its title gives", async () => {
    const title = "Sony Discman D-EJ011";
    await sell(server, `${title} pre-owned`, { count: 1, soldPrice: 36_00 });
    const { comps } = await scan(await server.signIn(), { title });
    assert.equal(comps[0].condition, "Used");
});

test("a scan without a result has no condition to switch", async () => {
    const user = await server.signIn();
    const { body } = await reprice(user, await scanSeeing(user, {}), "new");
    assert.equal(body.code, "no_result");
});
