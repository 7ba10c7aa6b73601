import assert from "node:assert/strict";
import { after, test } from "node:test";
import { ITEMS } from "@tagworth/rules/items";
import { sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { startPhone } from "./phone.js";

const server = await startTestServer();
after(server.stop);

async function heldDelete(t) {
    const seller = await sellerWithItem(server);
    const phone = await startPhone(server, seller.user);
    t.after(() => phone.stop());
    const before = phone.item(seller.id);
    const hold = await phone.holdDeletes(ITEMS, [seller.id]);
    await phone.sync();
    return { ...seller, phone, before, hold };
}

test("a held delete shows on the phone and is not sent", async t => {
    const { phone, id, read } = await heldDelete(t);
    assert.equal(phone.item(id), undefined);
    assert.equal((await read()).id, id);
});

test("a held delete that is taken back leaves the item exactly as it was", async t => {
    const { phone, id, before, hold } = await heldDelete(t);
    await hold.takeBack();
    await phone.restart();
    assert.deepEqual(phone.item(id), before);
});

test("a held delete is sent once it is released", async t => {
    const { phone, read, hold } = await heldDelete(t);
    await hold.release();
    await phone.sync();
    assert.equal(await read(), undefined);
});

test("a held delete is sent when the app next opens", async t => {
    const { phone, read } = await heldDelete(t);
    await phone.restart();
    assert.equal(await read(), undefined);
});
