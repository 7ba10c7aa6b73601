import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { DAY_MS } from "../../src/core/clock.js";
import { listSnapshots } from "../../src/snapshots/store.js";
import { startTestServer } from "../support/server.js";

const TODAY = "2026-07-31";

const server = await startTestServer();
after(() => server.stop());
beforeEach(() => server.clock.set(`${TODAY}T20:00:00Z`));

const runJob = () => server.runJob("write_snapshots");

async function addItem(user, fields) {
    const address = `/items/${randomUUID()}`;
    await user.put(address, {
        title: "Lamp",
        cost: 1000,
        purchaseDate: TODAY,
        ...fields,
    });
    return address;
}

async function sellerWith(fields, timeZone) {
    const user = await server.signIn({ timeZone });
    return { user, address: await addItem(user, fields) };
}

const byDate = snapshots =>
    Object.fromEntries(snapshots.map(day => [day.date, day.portfolioValue]));
const valuesOf = async user =>
    byDate((await user.get("/snapshots")).body.snapshots);
const writtenFor = async ({ id }) =>
    byDate(await listSnapshots(server.db, { id, currency: "USD" }));

async function onTheNextDay() {
    await runJob();
    server.clock.advance(DAY_MS);
}

test("a snapshot is the list price, or else the cost, of each item in stock", async () => {
    const { user } = await sellerWith({ cost: 1000 });
    await addItem(user, { status: "unsold", listPrice: 2500 });
    await addItem(user, { status: "sold", soldPrice: 9000, soldDate: TODAY });
    await addItem(user, { removedDate: TODAY, removalReason: "kept" });
    await runJob();

    assert.deepEqual(await writtenFor(user), { [TODAY]: 3500 });
});

test("each account's snapshots run to its own calendar day", async () => {
    const inSydney = await sellerWith({}, "Australia/Sydney");
    const inHonolulu = await sellerWith({}, "Pacific/Honolulu");
    await runJob();

    assert.deepEqual(Object.keys(await writtenFor(inSydney.user)), [
        TODAY,
        "2026-08-01",
    ]);
    assert.deepEqual(Object.keys(await writtenFor(inHonolulu.user)), [TODAY]);
});

test("two workers at once write each day once", async () => {
    const { user } = await sellerWith({});
    await Promise.all([runJob(), runJob()]);

    assert.deepEqual(await writtenFor(user), { [TODAY]: 1000 });
});

test("a corrected cost corrects the days already recorded", async () => {
    const { user, address } = await sellerWith({ cost: 1299_00 });
    await onTheNextDay();
    await user.patch(address, { cost: 12_99 });

    assert.deepEqual(Object.values(await valuesOf(user)), [12_99, 12_99]);
});

test("back-dated stock enters from the day that it was bought", async () => {
    const { user } = await sellerWith({});
    await runJob();
    await addItem(user, { cost: 300, purchaseDate: "2026-07-29" });

    assert.deepEqual(Object.values(await valuesOf(user)), [300, 300, 1300]);
});

test("a deleted item leaves the days already recorded", async () => {
    const { user, address } = await sellerWith({ purchaseDate: "2026-07-29" });
    await addItem(user, { cost: 300 });
    await runJob();
    await user.delete(address);

    assert.deepEqual(await valuesOf(user), { [TODAY]: 300 });
});

test("a markdown leaves the days before it as they were", async () => {
    const { user, address } = await sellerWith({
        status: "listed",
        listPrice: 5000,
        listedDate: TODAY,
    });
    await onTheNextDay();
    await user.patch(address, { listPrice: 3000 });

    assert.deepEqual(Object.values(await valuesOf(user)), [5000, 3000]);
});

test("missed days are filled with what was in stock on each", async () => {
    const { user, address } = await sellerWith({});
    await runJob();
    server.clock.advance(4 * DAY_MS);
    await user.patch(address, {
        status: "listed",
        listPrice: 4000,
        listedDate: "2026-08-02",
    });
    await user.patch(address, {
        status: "sold",
        soldPrice: 3800,
        soldDate: "2026-08-04",
    });
    await runJob();

    assert.deepEqual(
        Object.values(await writtenFor(user)),
        [1000, 1000, 4000, 4000, 0],
    );
});

test("each currency has a history of its own", async () => {
    const { user } = await sellerWith({ cost: 1000 });
    await addItem(user, { currency: "EUR", cost: 700 });
    await user.patch("/account", { currency: "EUR" });
    assert.deepEqual(await valuesOf(user), { [TODAY]: 700 });

    await user.patch("/account", { currency: "USD" });
    assert.deepEqual(await valuesOf(user), { [TODAY]: 1000 });
});
