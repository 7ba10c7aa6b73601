// Scans as release 1.1.0 stored them, after today's migrations.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { systemClock as clock } from "../../src/core/clock.js";
import { openDatabase } from "../../src/core/database.js";
import { retitleScan } from "../../src/scans/searchAgain.js";
import { findScan } from "../../src/scans/store.js";
import { scanView } from "../../src/scans/view.js";
import { upgrade } from "../../src/upgrade.js";
import { createScratchDatabase } from "../support/database.js";
import { BOWL, CAMERA, daysAgo, sell } from "../support/scans.js";

const MIGRATIONS_IN_1_1 = 14;
const PRICES = [28_00, 29_00, 30_00, 31_00, 32_00, 35_00];

const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
const db = openDatabase(database.url);
after(() => db.close().then(database.drop));

const { id: userId } = await db.row(
    "insert into users (email, created_at) values ('early@example.com', now()) returning id",
);

const storedComp = (soldPrice, fields) => ({
    id: randomUUID(),
    title: CAMERA,
    soldPrice,
    soldDate: daysAgo({ clock }, 5),
    platformName: "eBay",
    url: null,
    condition: null,
    origin: "market",
    leftOut: false,
    ...fields,
});
const withDearestLeftOut = () =>
    PRICES.map(price => storedComp(price, { leftOut: price === 35_00 }));
const fourComps = () => PRICES.slice(0, 4).map(price => storedComp(price));

function storeScan({ comps, isGuess = false, candidates = [], barcode }) {
    return db.row(
        `insert into scans (user_id, id, created_at, status, currency, photo_ids, title, appraised_on,
                            charge, comps, is_guess, candidates, barcode)
         values ($1, gen_random_uuid(), now(), 'done', 'USD', array[gen_random_uuid()], $2, $3,
                 '{"from": "credit", "credits": 1}', $4, $5, $6, $7)
         returning id, comps`,
        [
            userId,
            CAMERA,
            daysAgo({ clock }, 0),
            JSON.stringify(comps),
            isGuess,
            candidates,
            barcode,
        ],
    );
}

const plain = await storeScan({ comps: withDearestLeftOut() });
const searchedAgain = await storeScan({ comps: withDearestLeftOut() });
const withOldSale = await storeScan({
    comps: [
        storedComp(10_00),
        storedComp(90_00, { origin: "added", soldDate: "2019-05-04" }),
    ],
});
const guess = await storeScan({
    comps: fourComps(),
    isGuess: true,
    candidates: [BOWL],
});
const confirmed = await storeScan({ comps: fourComps(), isGuess: true });
const corrected = await storeScan({ comps: [], barcode: "2000000000015" });
await db.run(
    "insert into barcode_corrections values ($1, '02000000000015', $2)",
    [userId, CAMERA],
);

await upgrade(database.url);
for (const soldPrice of PRICES)
    await sell({ db, clock }, CAMERA, { count: 1, soldPrice });

const user = await db.row("select * from users");
const open = async ({ id }) =>
    scanView(await findScan(db, userId, id), user, []);

async function searchUnderOwnTitle(scan) {
    await retitleScan(
        { db, clock },
        await findScan(db, userId, scan.id),
        CAMERA,
    );
    return open(scan);
}

test("a past scan opens with its figures and verdict unchanged", async () => {
    const opened = await open(plain);
    assert.deepEqual(opened, {
        ...opened,
        compCount: 5,
        compLow: 28_40,
        compMedian: 30_00,
        compHigh: 31_60,
        confidence: "high",
        maxBuy: 17_39,
        verdict: "BUY",
    });
});

test("a past scan's comps keep their ids, order and marks", async () => {
    assert.deepEqual(
        (await open(plain)).comps,
        plain.comps.map(comp => ({
            ...comp,
            match: "same",
            markedSame: false,
        })),
    );
});

test("a past scan claims no condition and no pace, since it knew neither", async () => {
    const { condition, salesPerWeek } = await open(plain);
    assert.deepEqual([condition, salesPerWeek], ["any", null]);
});

test("a years-old added sale stays in a past scan's figures, but not in its sales in 90 days", async () => {
    const { compMedian, saleCount } = await open(withOldSale);
    assert.deepEqual([compMedian, saleCount], [50_00, 1]);
});

test("a past scan's left-out comp stays out of a new search", async () => {
    const { comps } = await searchUnderOwnTitle(searchedAgain);
    assert.deepEqual(
        comps.filter(comp => comp.leftOut).map(comp => comp.soldPrice),
        [35_00],
    );
});

test("a past scan shows that its title is kept for its barcode", async () => {
    assert.equal((await open(corrected)).titleSource, "remembered");
});

test("a stored guess opens with its figures, as similar sales", async () => {
    const { compCount, compMedian, match, verdict } = await open(guess);
    assert.deepEqual(
        [compCount, compMedian, match, verdict],
        [4, 29_50, "similar", "WAIT"],
    );
});

test("a stored guess offers itself and its rivals as choices", async () => {
    const { choices } = await open(guess);
    assert.deepEqual(
        choices.map(choice => choice.title),
        [CAMERA, BOWL],
    );
});

test("a stored guess is still confirmed free", async () => {
    const { verdict, correctionsLeft } = await searchUnderOwnTitle(confirmed);
    assert.deepEqual([verdict, correctionsLeft], ["BUY", 2]);
});
