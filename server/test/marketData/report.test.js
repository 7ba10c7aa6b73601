import assert from "node:assert/strict";
import { test } from "node:test";
import { salesByCategory, scansByKind } from "../../src/marketData/report.js";
import {
    CAMERA,
    daysAgo,
    scan,
    sell,
    startScanningServer,
} from "../support/scans.js";
import { runBin } from "./commands.js";

const PRIVATE_TITLE = "Grandma Ottilie's whirligig";

const server = await startScanningServer();
const today = daysAgo(server, 0);
await sell(server, CAMERA, { count: 2, age: 120, soldPrice: 30_00 });
const user = await server.signIn();
for (const title of [CAMERA, "Canon film camera", PRIVATE_TITLE])
    await scan(user, { title });

test("the report counts a category's sales by how fresh they are", async () => {
    const [cameras] = await salesByCategory(server.db, today);

    assert.deepEqual(cameras, {
        category: "Cameras",
        currency: "USD",
        sales: 8,
        recent: 6,
        fresh: 6,
        newest: daysAgo(server, 5),
    });
});

test("the report counts what scans found for each kind of item", async () => {
    assert.deepEqual(await scansByKind(server.db, today), [
        { kind: "camera", scans: 2, comps: 1, similar: 1, nothing: 0 },
        { kind: null, scans: 1, comps: 0, similar: 0, nothing: 1 },
    ]);
});

test("the printed report holds nothing that a user typed", async () => {
    const { stdout } = await runBin(
        server.settings.DATABASE_URL,
        "reportComps.js",
    );

    assert.match(stdout, /3 scans in the last 30 days/);
    assert.doesNotMatch(stdout, /ottilie|whirligig|canon/i);
});
