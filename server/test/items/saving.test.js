import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { LAMP, LISTING, SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

const add = (user, fields) => user.put(`/items/${randomUUID()}`, fields);

test("a title and a cost make a sourced item", async () => {
    const { body } = await add(await server.signIn(), {
        title: "Mug",
        cost: 0,
    });
    assert.deepEqual(
        [body.status, body.cost, body.currency],
        ["sourced", 0, "USD"],
    );
});

test("an item without a purchase date was bought on the account's own day", async () => {
    const user = await server.signIn({ timeZone: "Australia/Sydney" });
    const { body } = await add(user, {
        title: "Mug",
        cost: 1_00,
        updatedAt: "2026-07-12T20:00:00Z",
    });
    assert.equal(body.purchaseDate, "2026-07-13");
});

for (const timeZone of ["Australia/Sydney", "Pacific/Honolulu"]) {
    test(`13 July entered in ${timeZone} stays 13 July`, async () => {
        const user = await server.signIn({ timeZone });
        await add(user, { ...LAMP, purchaseDate: "2026-07-13" });
        assert.equal(
            (await user.get("/items")).body.items[0].purchaseDate,
            "2026-07-13",
        );
    });
}

test("saving an item five times leaves its dates alone", async () => {
    const { edit, read } = await sellerWithItem(server, {
        ...LISTING,
        ...SALE,
    });
    const before = await read();
    for (let time = 0; time < 5; time++) {
        assert.equal((await edit(await read())).status, 200);
    }
    assert.deepEqual(await read(), before);
});

test("an add sent again leaves later edits alone", async () => {
    const { user, address, edit, read } = await sellerWithItem(server);
    await edit({ title: "Brass floor lamp" });
    await user.put(address, LAMP);
    assert.equal((await read()).title, "Brass floor lamp");
});

test("an item keeps its currency when the account's changes", async () => {
    const { user, edit, read } = await sellerWithItem(server);
    await user.patch("/account", { currency: "EUR" });
    await edit({ cost: 12_00, currency: "EUR" });
    assert.equal((await read()).currency, "USD");
});

test("a deleted item stays deleted", async () => {
    const { user, address, edit, read } = await sellerWithItem(server);
    await user.delete(address);
    assert.equal((await edit({ title: "Back again" })).status, 410);
    assert.equal((await user.put(address, LAMP)).status, 410);
    assert.equal(await read(), undefined);
});

test("a delete sent again succeeds", async () => {
    const { user, address } = await sellerWithItem(server);
    await user.delete(address);
    assert.equal((await user.delete(address)).status, 204);
});

test("a sale keeps a platform that was archived since", async () => {
    const { user, edit } = await sellerWithItem(server);
    const { body: etsy } = await user.post("/platforms", {
        name: "Etsy",
        feePct: 9.5,
    });
    await user.patch(`/platforms/${etsy.id}`, { archived: true });
    assert.equal(
        (await edit({ ...SALE, platformId: etsy.id })).body.platformId,
        etsy.id,
    );
});

for (const field of ["scanId", "photoId", "platformId"]) {
    test(`a ${field} that the account lacks is not found`, async () => {
        const { status, body } = await add(await server.signIn(), {
            ...LAMP,
            [field]: randomUUID(),
        });
        assert.deepEqual([status, body.field], [404, field]);
    });
}

const BAD_EDITS = [
    ["a blank title", { title: "  " }, "title"],
    ["a NUL in the notes", { notes: "a\0b" }, "notes"],
    ["a negative cost", { cost: -1 }, "cost"],
    ["a fraction of a cent", { cost: 10.5 }, "cost"],
    ["a price given as text", { listPrice: "16,55" }, "listPrice"],
    ["30 February", { purchaseDate: "2026-02-30" }, "purchaseDate"],
    [
        "a time that cannot be",
        { updatedAt: "2026-13-45T99:00:00Z" },
        "updatedAt",
    ],
    ["an unknown status", { status: "lost" }, "status"],
    ["listing without a price", { status: "listed" }, "listPrice"],
    ["a sale without a price", { ...SALE, soldPrice: null }, "soldPrice"],
    ["a sale without a date", { ...SALE, soldDate: null }, "soldDate"],
    [
        "a sale before the purchase",
        { ...SALE, soldDate: "2026-06-30" },
        "soldDate",
    ],
    ["a sold price on an item in stock", { soldPrice: 5_00 }, "status"],
    ["Mark unsold on an item never listed", { status: "unsold" }, "status"],
];

for (const [name, changes, field] of BAD_EDITS) {
    test(`${name} is refused and changes nothing`, async () => {
        const { edit, read } = await sellerWithItem(server);
        const before = await read();
        const { status, body } = await edit({
            source: "Estate sale",
            ...changes,
        });
        assert.deepEqual([status, body.field], [400, field]);
        assert.deepEqual(await read(), before);
    });
}
