import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { saveItems } from "../../src/items/store.js";
import { LAMP, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

const changesSince = async (user, cursor = 0) =>
    (await user.get(`/items?since=${cursor}`)).body;
const newItem = title => ({ id: randomUUID(), title, currency: "USD" });
const saveInBulk = (user, items) =>
    server.db.transaction(tx =>
        saveItems(tx, user.id, items, server.clock.now()),
    );

test("a second device gets only what has changed", async () => {
    const { user, id, edit } = await sellerWithItem(server);
    await saveInBulk(user, [newItem("Mug")]);
    const { cursor } = await changesSince(user);
    await edit({ listPrice: 30_00 });
    assert.deepEqual(
        (await changesSince(user, cursor)).items.map(item => item.id),
        [id],
    );
});

test("a second device hears of a deletion", async () => {
    const { user, id, address } = await sellerWithItem(server);
    const { cursor } = await changesSince(user);
    await user.delete(address);
    assert.deepEqual((await changesSince(user, cursor)).deletedIds, [id]);
});

test("pages give each item of one large write exactly once", async () => {
    const user = await server.signIn();
    const saved = Array.from({ length: 2100 }, (_, n) => newItem(`Book ${n}`));
    await saveInBulk(user, saved);

    const received = [];
    for (let page = { cursor: 0, more: true }; page.more;) {
        page = await changesSince(user, page.cursor);
        received.push(...page.items);
    }
    assert.deepEqual(
        received.map(item => item.id),
        saved.map(item => item.id),
    );
});

test("a slow write is not missed when a later one is ready to commit first", async () => {
    const user = await server.signIn();
    let quickWrite, firstPage;
    await server.db.transaction(async tx => {
        await saveItems(tx, user.id, [newItem("Slow")], server.clock.now());
        quickWrite = user.put(`/items/${randomUUID()}`, {
            ...LAMP,
            title: "Quick",
        });
        await Promise.race([quickWrite, pause(300)]);
        firstPage = await changesSince(user);
    });
    await quickWrite;

    const secondPage = await changesSince(user, firstPage.cursor);
    const titles = [...firstPage.items, ...secondPage.items].map(
        item => item.title,
    );
    assert.deepEqual(titles.sort(), ["Quick", "Slow"]);
});

test("a cursor that is no cursor is refused", async () => {
    const user = await server.signIn();
    assert.equal((await user.get("/items?since=yesterday")).status, 400);
});

test("a bulk write changes only the fields that it gives", async () => {
    const { user, id, read } = await sellerWithItem(server, {
        notes: "Typed by hand",
    });
    await saveInBulk(user, [{ id, listPrice: 30_00 }]);
    const { listPrice, notes } = await read();
    assert.deepEqual([listPrice, notes], [30_00, "Typed by hand"]);
});

test("a bulk write does not bring a deleted item back", async () => {
    const { user, id, address, read } = await sellerWithItem(server);
    await user.delete(address);
    await saveInBulk(user, [{ ...newItem("Back again"), id }]);
    assert.equal(await read(), undefined);
});
