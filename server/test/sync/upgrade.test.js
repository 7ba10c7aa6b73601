// release-1.1.0.json holds what version 1.1.0 itself stored, on a phone and on its server, after its
// screens were used like this. With a signal, a vase was sold that another phone had deleted, and a
// title was scanned. Without one, that scan's price was changed and a comp left out, a photo was
// scanned, a lamp sold, a coat's sold date corrected, a radio deleted, and a mug added with a photo.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { after, test } from "node:test";
import { platformIn } from "@tagworth/rules/platforms";
import { createScanStore } from "../../../src/stores/scans/scanStore.js";
import { scanSenders } from "../../../src/stores/scans/senders.js";
import { upgradeStorage } from "../../../src/stores/sync/upgrade.js";
import { openDatabase } from "../../src/core/database.js";
import { migrate } from "../../src/core/migrate.js";
import { createScratchDatabase } from "../support/database.js";
import { photoOf } from "../support/photos.js";
import { startTestServer } from "../support/server.js";
import { until } from "../support/until.js";
import { memoryStorage } from "./memoryStorage.js";
import { memoryPhotoFolder, NETWORKS, startPhone } from "./phone.js";

const JPEG = await photoOf({});
const MIGRATIONS_IN_1_1 = 14;
const released = JSON.parse(
    await readFile(new URL("release-1.1.0.json", import.meta.url)),
);

async function startUpgradedServer() {
    const database = await createScratchDatabase(MIGRATIONS_IN_1_1);
    const db = openDatabase(database.url);
    // One statement fills every table, since a user and their default platform refer to each other.
    const inserts = Object.keys(released.tables).map(
        (table, place) => `filled_${table} as (
            insert into ${table} select * from json_populate_recordset(null::${table}, $${place + 1}))`,
    );
    await db.run(
        `with ${inserts.join(", ")} select`,
        Object.values(released.tables),
    );
    await db.close();
    await migrate(database.url);
    return startTestServer({ database });
}

const server = await startUpgradedServer();
after(server.stop);
server.clock.set("2027-01-09T12:00:00Z");
const user = await server.signIn({ email: released.account.email });

async function startUpdatedPhone(storage = memoryStorage(released.storage)) {
    const scans = createScanStore({ storage, onEnded() {} });
    return startPhone(server, user, {
        storage,
        photos: memoryPhotoFolder(
            new Map(released.photoIds.map(id => [id, JPEG])),
        ),
        network: NETWORKS.offline,
        sendersFor: scope =>
            scanSenders({
                scope,
                scans,
                onCharge() {},
                toast: assert.fail,
            }),
    });
}

const titled = (items, title) => items.find(item => item.title === title);
const itemsOnServer = async () => (await user.get("/items")).body.items;

const phone = await startUpdatedPhone();
const beforeSignal = phone.records();
const waitingAtFirst = phone.state().waiting;

// Another phone corrects the coat's price just before this one corrected its date.
const coat = titled(await itemsOnServer(), "Wool coat");
await user.patch(`/items/${coat.id}`, {
    soldPrice: 80_00,
    updatedAt: coat.updatedAt,
});
await phone.reconnect();
await until(() => phone.state().waiting.length === 0);
phone.stop();
const items = await itemsOnServer();
const [photoScan, typedScan] = (await user.get("/scans")).body.scans;

test("an updated phone shows its items and waiting edits before it has a signal", () => {
    assert.deepEqual(
        beforeSignal.items
            .map(({ title, status }) => `${title}: ${status}`)
            .sort(),
        ["Brass lamp: sold", "Mug: sourced", "Wool coat: sold"],
    );
});

for (const [where, records] of [
    ["on the phone", beforeSignal],
    ["on the server", phone.records()],
]) {
    test(`settings, platforms and goals are kept ${where}`, () => {
        const { feeFixed, shippingDefault } = platformIn(
            records.platforms[0],
            "USD",
        );
        assert.deepEqual(
            [
                records.settings[0].minProfits,
                feeFixed,
                shippingDefault,
                records.goals[0].profitTarget,
            ],
            [{ USD: 12_50 }, 40, 4_50, 500_00],
        );
    });
}

test("a waiting sale is sent", () => {
    assert.equal(titled(items, "Brass lamp").soldPrice, 42_00);
});

test("a waiting correction is sent without the price that it did not touch", () => {
    const { soldPrice, soldDate } = titled(items, "Wool coat");
    assert.deepEqual([soldPrice, soldDate], [80_00, "2026-07-20"]);
});

test("a waiting delete is sent", () => {
    assert.equal(titled(items, "Old radio"), undefined);
});

test("a waiting item is sent with its photo", async () => {
    assert.equal(
        (await user.get(`/photos/${titled(items, "Mug").photoId}`)).status,
        200,
    );
});

test("a waiting scan is sent with its photo", () => {
    assert.deepEqual(
        [photoScan.askingPrice, photoScan.photoIds.length],
        [35_00, 1],
    );
});

test("waiting changes to a scan are sent", () => {
    assert.deepEqual([typedScan.askingPrice, typedScan.compCount], [7_00, 1]);
});

test("a refused sale that was still on show becomes the only notice", () => {
    assert.deepEqual(
        phone
            .notices()
            .map(({ snapshot }) => [snapshot.title, snapshot.soldPrice]),
        [["Glass vase", 25_00]],
    );
});

test("no row of the old format is left", async () => {
    const keys = await phone.storage.getAllKeys();
    assert.deepEqual(
        keys.filter(key => key.includes("/v1/")),
        [],
    );
});

for (const writes of [0, 1]) {
    test(`a crash after ${writes} writes of the upgrade loses nothing that waits`, async () => {
        const storage = memoryStorage(released.storage);
        storage.writesLeft = writes;
        await assert.rejects(upgradeStorage(storage, released.account));
        const reopened = await startUpdatedPhone(storage);
        reopened.stop();
        assert.deepEqual(reopened.state().waiting, waitingAtFirst);
    });
}

const PAGE = "<h1>Back soon</h1>";

test("a maintenance page that was stored as an item is left behind", async () => {
    const damaged = await startUpdatedPhone(
        memoryStorage({
            ...released.storage,
            "inventory/v1/item/undefined": JSON.stringify(PAGE),
        }),
    );
    damaged.stop();
    assert.deepEqual(damaged.records().items, beforeSignal.items);
});

test("a maintenance page that was stored as the account does not become the settings", async () => {
    const cache = JSON.parse(released.storage.queries);
    const { state } = cache.clientState.queries.find(
        ({ queryKey }) => queryKey[0] === "account",
    );
    state.data = PAGE;
    const damaged = await startUpdatedPhone(
        memoryStorage({ ...released.storage, queries: JSON.stringify(cache) }),
    );
    damaged.stop();
    assert.equal(damaged.settings().currency, "USD");
});
