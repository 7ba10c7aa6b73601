import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { NETWORKS, startPhone } from "./phone.js";

const server = await startTestServer();
after(server.stop);

// The server has no such photo, so it refuses the edit if it ever arrives.
const photoId = randomUUID();

const tooWeakForPhotos = (request, sent) =>
    sent.fields?.photoId ? NETWORKS.offline() : request();

async function sellerOnOneBar(t) {
    const seller = await sellerWithItem(server);
    const phone = await startPhone(server, seller.user);
    t.after(() => phone.stop());
    phone.network = tooWeakForPhotos;
    return { ...seller, phone };
}

test("a photo that will not upload does not hold up a sale", async t => {
    const { phone, id, read } = await sellerOnOneBar(t);
    await phone.editItem(id, { photoId });
    await phone.editItem(id, SALE);
    await phone.sync();
    assert.equal((await read()).status, "sold");
});

test("a photo that a sale has overtaken stays on its item", async t => {
    const { phone, id } = await sellerOnOneBar(t);
    await phone.editItem(id, { photoId });
    await phone.editItem(id, SALE);
    await phone.sync();
    assert.equal(phone.item(id).photoId, photoId);
});

test("a refused photo does not take along what was saved with it", async t => {
    const { phone, id, read } = await sellerOnOneBar(t);
    await phone.editItem(id, { photoId, notes: "Rewired" });
    await phone.reconnect();
    assert.equal((await read()).notes, "Rewired");
});

test("deleting an item drops its waiting photo without a complaint", async t => {
    const { phone, id } = await sellerOnOneBar(t);
    await phone.editItem(id, { photoId });
    await phone.deleteItem(id);
    await phone.sync();
    const { waiting, rejected } = phone.state();
    assert.deepEqual({ waiting, rejected }, { waiting: [], rejected: [] });
});
