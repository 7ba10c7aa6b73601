import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { saveItems } from "../../src/items/store.js";
import {
    recordSnapshots,
    rebuildSnapshots,
} from "../../src/snapshots/store.js";
import { startTestServer } from "../support/server.js";

const TODAY = "2026-07-31";

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.clock.set(`${TODAY}T20:00:00Z`));

const runJob = () => server.runJob("write_snapshots");

async function save(user, fields) {
    const item = {
        id: randomUUID(),
        title: "Lamp",
        currency: "USD",
        cost: 1000,
        purchaseDate: TODAY,
        ...fields,
    };
    await server.db.transaction(tx =>
        saveItems(tx, user.id, [item], server.clock.now()),
    );
    return item;
}

async function sellerWith(fields, timeZone) {
    const user = await server.signIn({ timeZone });
    return { ...user, item: await save(user, fields) };
}

async function valuesOf(user) {
    const { snapshots } = (await user.get("/snapshots")).body;
    return Object.fromEntries(
        snapshots.map(day => [day.date, day.portfolioValue]),
    );
}

/** What a worker does that found the account due before its latest edit. */
const recordLate = user =>
    recordSnapshots(server.db, [
        {
            id: user.id,
            currency: "USD",
            revision: 1,
            lastRecorded: null,
            today: TODAY,
        },
    ]);

test("a snapshot is the list price, or else the cost, of each item not sold", async () => {
    const user = await sellerWith({ cost: 1000 });
    await save(user, { status: "unsold", listPrice: 2500 });
    await save(user, { status: "sold", soldPrice: 9000, soldDate: TODAY });
    await runJob();

    assert.deepEqual(await valuesOf(user), { [TODAY]: 3500 });
});

test("each account's snapshots run to its own calendar day", async () => {
    const inSydney = await sellerWith({}, "Australia/Sydney");
    const inHonolulu = await sellerWith({}, "Pacific/Honolulu");
    await runJob();

    assert.deepEqual(Object.keys(await valuesOf(inSydney)), [
        TODAY,
        "2026-08-01",
    ]);
    assert.deepEqual(Object.keys(await valuesOf(inHonolulu)), [TODAY]);
});

test("a second run changes nothing", async () => {
    const user = await sellerWith({});
    await runJob();
    await runJob();

    assert.deepEqual(await valuesOf(user), { [TODAY]: 1000 });
});

test("two workers at once reach every account of several batches", async () => {
    const users = await Promise.all(
        Array.from({ length: 120 }, () => sellerWith({})),
    );
    await Promise.all([runJob(), runJob()]);

    for (const user of users)
        assert.deepEqual(await valuesOf(user), { [TODAY]: 1000 });
});

test("a later run on the same day takes in that day's edits", async () => {
    const user = await sellerWith({});
    await runJob();
    await user.delete(`/items/${user.item.id}`);
    await runJob();

    assert.deepEqual(await valuesOf(user), { [TODAY]: 0 });
});

test("a markdown leaves the days before it as they were", async () => {
    const user = await sellerWith({
        status: "listed",
        listPrice: 5000,
        listedDate: TODAY,
    });
    await runJob();
    server.clock.advance(DAY_MS);
    await save(user, { ...user.item, listPrice: 3000 });
    await runJob();

    assert.deepEqual(await valuesOf(user), {
        [TODAY]: 5000,
        "2026-08-01": 3000,
    });
});

test("missed days are filled with what was in stock on each", async () => {
    const user = await sellerWith({});
    await runJob();
    server.clock.advance(4 * DAY_MS);
    await save(user, {
        ...user.item,
        listPrice: 4000,
        listedDate: "2026-08-02",
        status: "sold",
        soldPrice: 3800,
        soldDate: "2026-08-04",
    });
    await runJob();

    assert.deepEqual(
        Object.values(await valuesOf(user)),
        [1000, 1000, 4000, 4000, 0],
    );
});

test("each currency has a history of its own", async () => {
    const user = await sellerWith({ cost: 1000 });
    await save(user, { currency: "EUR", cost: 700 });
    await runJob();
    await user.patch("/account", { currency: "EUR" });
    await runJob();
    assert.deepEqual(await valuesOf(user), { [TODAY]: 700 });

    await user.patch("/account", { currency: "USD" });
    assert.deepEqual(await valuesOf(user), { [TODAY]: 1000 });
});

test("a slow worker never overwrites a newer snapshot", async () => {
    const user = await sellerWith({});
    await runJob();
    await save(user, { cost: 500 });
    await recordLate(user);

    assert.deepEqual(await valuesOf(user), { [TODAY]: 1000 });
});

test("an account deleted during a run does not stop it", async () => {
    await assert.doesNotReject(recordLate({ id: randomUUID() }));
});

test("rebuilding takes in items from before the first snapshot", async () => {
    const user = await sellerWith({});
    await runJob();
    await save(user, { cost: 300, purchaseDate: "2026-07-29" });
    await server.db.transaction(tx =>
        rebuildSnapshots(tx, { id: user.id, currency: "USD" }, TODAY),
    );

    assert.deepEqual(Object.values(await valuesOf(user)), [300, 300, 1300]);
});
