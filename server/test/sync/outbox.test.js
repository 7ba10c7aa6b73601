import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { API_HEADER } from "@tagworth/rules/api";
import { DISTANCE_RATES } from "@tagworth/rules/distances";
import { ITEM_TEXT_LIMITS, ITEMS } from "@tagworth/rules/items";
import { PLATFORMS } from "@tagworth/rules/platforms";
import { addition } from "@tagworth/rules/records/edits";
import { createOutbox } from "../../../src/stores/sync/outbox.js";
import { LAMP, LISTING, SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { memoryStorage } from "./memoryStorage.js";
import { answering, NETWORKS, offlinePhone } from "./phone.js";

const server = await startTestServer();
after(server.stop);

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const MUG = { ...LAMP, title: "Mug", currency: "USD" };

/** A phone that has downloaded one item and then lost its signal. */
async function offlineSeller(t, phoneOptions) {
    const seller = await sellerWithItem(server);
    const phone = await offlinePhone(t, server, seller.user, phoneOptions);
    return { ...seller, phone };
}

const titlesOnServer = async user =>
    (await user.get("/items")).body.items.map(item => item.title);

test("the app opens with no connection and shows its edits", async t => {
    const { phone, id } = await offlineSeller(t);
    await phone.editItem(id, { listPrice: 30_00 });
    await phone.restart();
    assert.equal(phone.item(id).listPrice, 30_00);
});

test("edits replay in order after a restart", async t => {
    const { phone, user } = await offlineSeller(t);
    const id = await phone.addItem(MUG);
    for (const changes of [LISTING, { status: "unsold" }, LISTING, SALE]) {
        await phone.editItem(id, changes);
    }
    await phone.restart();
    await phone.reconnect();
    assert.deepEqual(phone.notices(), []);
    assert.equal((await user.get("/items")).body.items.at(-1).status, "sold");
});

test("a year's mileage rate can be set again", async t => {
    const { phone } = await offlineSeller(t);
    const year = { id: "2026", currency: "USD", distanceUnit: "mi" };
    await phone.add(DISTANCE_RATES, { ...year, rate: 50 });
    await phone.add(DISTANCE_RATES, { ...year, rate: 70 });
    await phone.reconnect();
    assert.equal(phone.records().distance_rates[0].rate, 70);
});

test("two adds at once with one id make one item", async t => {
    const { phone } = await offlineSeller(t);
    const mug = { ...MUG, id: randomUUID() };
    await Promise.all([phone.addItem(mug), phone.addItem(mug)]);
    assert.equal(phone.state().waiting.length, 1);
});

test("an edit that cannot be stored fails and is not shown", async t => {
    const { phone, id } = await offlineSeller(t);
    phone.storage.writesLeft = 0;
    await assert.rejects(phone.editItem(id, { listPrice: 30_00 }));
    assert.equal(phone.item(id).listPrice, null);
});

test("an edit that the server would refuse is never queued", async t => {
    const { phone, id } = await offlineSeller(t);
    await assert.rejects(
        phone.editItem(id, { status: "listed" }),
        /needs a list price/,
    );
    assert.deepEqual(phone.state().waiting, []);
});

test("an expired session with 30 queued edits loses none", async t => {
    const { phone, user } = await offlineSeller(t);
    const titles = Array.from({ length: 30 }, (_, n) => `Book ${n}`);
    for (const title of titles) await phone.addItem({ ...MUG, title });
    await user.post("/auth/sign-out");
    await phone.reconnect();
    assert.equal(phone.state().syncError.status, 401);

    const again = await server.signIn({ email: user.email });
    phone.token = again.token;
    await phone.restart();
    assert.deepEqual(await titlesOnServer(again), [LAMP.title, ...titles]);
});

const fromApi = status =>
    answering(status, { code: "any" }, { [API_HEADER]: "1" });

for (const [answer, network] of [
    ["408", fromApi(408)],
    ["429", fromApi(429)],
    ["500", fromApi(500)],
    ["maintenance page answered with 200", NETWORKS.maintenancePage],
    ["proxy's 403 in JSON", NETWORKS.proxyRefusal],
    ["proxy's 404 page", answering(404, "<h1>Not Found</h1>")],
]) {
    test(`a ${answer} keeps the edit waiting`, async t => {
        const { phone, id } = await offlineSeller(t);
        phone.network = network;
        await phone.editItem(id, SALE);
        await phone.sync();
        assert.equal(phone.state().waiting.length, 1);
    });
}

test("a failed edit is tried again without being asked", async t => {
    const { phone, id, read } = await offlineSeller(t);
    await phone.editItem(id, SALE);
    await phone.sync();
    phone.network = NETWORKS.good;
    await new Promise(resolve =>
        phone.store.subscribe(state => state.syncError ?? resolve()),
    );
    assert.equal((await read()).status, "sold");
});

/** The phone saves a platform and a note together, but the platform's name has been taken. */
async function sellerWithRefusal(t) {
    const seller = await offlineSeller(t);
    const { phone, user, id } = seller;
    const stall = { name: "Stall", feePct: 0 };
    await user.post("/platforms", stall);
    await phone.saveTogether([
        {
            kind: ITEMS,
            action: "change",
            recordId: id,
            fields: { source: "Fair" },
        },
        {
            kind: PLATFORMS,
            action: "add",
            recordId: randomUUID(),
            fields: stall,
        },
    ]);
    await phone.editItem(id, { notes: "Rewired" });
    await phone.reconnect();
    return seller;
}

test("a refused edit is rolled back", async t => {
    const { phone } = await sellerWithRefusal(t);
    assert.equal(phone.records().platforms.length, 1);
});

test("edits saved together are refused together", async t => {
    const { read } = await sellerWithRefusal(t);
    assert.equal((await read()).source, "");
});

test("a refused edit does not block the rest", async t => {
    const { read } = await sellerWithRefusal(t);
    assert.equal((await read()).notes, "Rewired");
});

test("a refusal's message outlasts a restart", async t => {
    const { phone } = await sellerWithRefusal(t);
    await phone.restart();
    assert.match(phone.notices()[0].message, /already have a platform/);
});

test("many edits go in one request", async t => {
    const { phone } = await offlineSeller(t);
    for (let n = 0; n < 50; n++) await phone.addItem(MUG);
    await phone.sync();
    phone.network = t.mock.fn(NETWORKS.good);
    await phone.sync();
    assert.deepEqual(
        [phone.network.mock.callCount(), phone.state().waiting],
        [1, []],
    );
});

test("an item is kept though its scan and photo have been cleared away", async t => {
    const { phone, user } = await offlineSeller(t);
    await phone.addItem({
        ...MUG,
        scanId: randomUUID(),
        photoId: randomUUID(),
    });
    await phone.reconnect();
    assert.deepEqual(await titlesOnServer(user), [LAMP.title, MUG.title]);
});

test("a phone whose clock is a year slow still has the last word", async t => {
    const { phone, id, edit, read } = await offlineSeller(t, {
        clockError: -YEAR_MS,
    });
    await edit({ listPrice: 20_00 });
    server.clock.advance(60_000);
    await phone.editItem(id, { listPrice: 30_00 });
    await phone.reconnect();
    assert.equal((await read()).listPrice, 30_00);
});

test("a phone whose clock is a year fast does not beat a later edit", async t => {
    const { phone, id, edit, read } = await offlineSeller(t, {
        clockError: YEAR_MS,
    });
    await phone.editItem(id, { listPrice: 30_00 });
    server.clock.advance(60_000);
    await edit({ listPrice: 20_00 });
    await phone.reconnect();
    assert.equal((await read()).listPrice, 20_00);
});

test("a clock set back between two edits does not swap them", async t => {
    const { phone, id, read } = await offlineSeller(t);
    await phone.editItem(id, { listPrice: 20_00 });
    phone.clockError = -YEAR_MS;
    await phone.editItem(id, { listPrice: 30_00 });
    await phone.reconnect();
    assert.equal((await read()).listPrice, 30_00);
});

test("a crash during a download misses no item", async t => {
    const { phone, user } = await offlineSeller(t);
    await user.put(`/items/${randomUUID()}`, MUG);
    await user.put(`/items/${randomUUID()}`, MUG);
    phone.storage.writesLeft = 0;
    await phone.reconnect();
    await phone.restart();
    assert.equal(phone.records().items.length, 3);
});

test("edits that must go together but fit no request are never queued", async t => {
    const { phone } = await offlineSeller(t);
    const notes = "茶".repeat(ITEM_TEXT_LIMITS.notes);
    const mugs = Array.from({ length: 300 }, () =>
        addition(ITEMS, randomUUID(), { ...MUG, notes }),
    );
    await assert.rejects(phone.saveTogether(mugs), /too much to save at once/);
    assert.deepEqual(phone.state().waiting, []);
});

test("an answer that arrives as its entry is being removed does not bring it back", async () => {
    const outbox = createOutbox({ storage: memoryStorage(), onChange() {} });
    const scan = { id: randomUUID(), type: "scan" };
    await outbox.add([scan]);
    await Promise.all([
        outbox.remove([scan]),
        outbox.update(scan.id, { refusal: { status: 402 } }),
    ]);
    assert.deepEqual(outbox.list(), []);
});
