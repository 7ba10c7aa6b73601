import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { ApiError } from "../../../src/Api/failures.js";
import { LAMP, LISTING, SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { NETWORKS, startPhone } from "./phone.js";

const server = await startTestServer();
after(server.stop);

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const MUG = { ...LAMP, title: "Mug", currency: "USD" };

/** A phone that has downloaded one item and then lost its signal. */
async function offlineSeller(t, phoneOptions) {
    const seller = await sellerWithItem(server);
    const phone = await startPhone(server, seller.user, phoneOptions);
    t.after(() => phone.stop());
    phone.network = NETWORKS.offline;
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
    assert.deepEqual(phone.state().rejected, []);
    assert.equal((await user.get("/items")).body.items.at(-1).status, "sold");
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

for (const [answer, error] of [
    ["408", new ApiError(408, { code: "invalid" })],
    ["429", new ApiError(429, { code: "rate_limited" })],
    ["500", new ApiError(500, { code: "server_error" })],
    ["proxy's 404 page", new ApiError(404, "<h1>Not Found</h1>")],
]) {
    test(`a ${answer} keeps the edit waiting`, async t => {
        const { phone, id } = await offlineSeller(t);
        phone.network = () => Promise.reject(error);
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

async function sellerWithRejection(t) {
    const seller = await offlineSeller(t);
    await seller.edit(SALE);
    server.clock.advance(1000);
    await seller.phone.editItem(seller.id, LISTING);
    await seller.phone.editItem(seller.id, { notes: "Rewired" });
    await seller.phone.reconnect();
    return seller;
}

test("a rejected edit is rolled back", async t => {
    const { phone, id } = await sellerWithRejection(t);
    assert.deepEqual(
        [phone.item(id).status, phone.item(id).listPrice],
        ["sold", null],
    );
});

test("a rejected edit does not block the rest", async t => {
    const { read } = await sellerWithRejection(t);
    assert.equal((await read()).notes, "Rewired");
});

test("a rejection's message outlasts a restart", async t => {
    const { phone } = await sellerWithRejection(t);
    await phone.restart();
    assert.match(phone.state().rejected[0].rejection, /already sold/);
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

for (const writes of [0, 1, 2]) {
    test(`a crash after ${writes} writes of a download misses no item`, async t => {
        const { phone, user } = await offlineSeller(t);
        await user.put(`/items/${randomUUID()}`, MUG);
        await user.put(`/items/${randomUUID()}`, MUG);
        phone.storage.writesLeft = writes;
        await phone.reconnect();
        await phone.restart();
        assert.equal(phone.state().items.length, 3);
    });
}
