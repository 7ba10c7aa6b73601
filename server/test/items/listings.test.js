import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { saleUndone } from "@tagworth/rules/itemStatus";
import {
    listedOnOnly,
    listedPlatformIds,
    listingsEnded,
    listingsToEnd,
} from "@tagworth/rules/listings";
import { saveItems } from "../../src/items/store.js";
import { LAMP, LISTING, SALE, sellerWithItem } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { offlinePhone, reconnectAll } from "../sync/phone.js";

const server = await startTestServer();
after(server.stop);

async function sellerOnPlatforms(fields) {
    const seller = await sellerWithItem(server, fields);
    const add = async name =>
        (await seller.user.post("/platforms", { name, feePct: 10 })).body.id;
    return {
        ...seller,
        ebay: await add("eBay"),
        depop: await add("Depop"),
        etsy: await add("Etsy"),
    };
}

/** Two offline phones make an edit each, a minute apart, and reconnect. Gives the first phone. */
async function editOnTwoPhones(t, { user, id }, first, second) {
    const a = await offlinePhone(t, server, user);
    const b = await offlinePhone(t, server, user);
    await a.editItem(id, first);
    server.clock.advance(60_000);
    await b.editItem(id, second);
    await reconnectAll(a, b);
    return a;
}

const listedOn = (...ids) => ({
    ...LISTING,
    ...listedOnOnly({ listedOn: {} }, ids),
});

test("a bin from one phone and a SKU from another both stand", async t => {
    const seller = await sellerWithItem(server);
    await editOnTwoPhones(t, seller, { bin: " A1 " }, { sku: "TW-7" });
    const { bin, sku } = await seller.read();
    assert.deepEqual([bin, sku], ["A1", "TW-7"]);
});

test("two phones that list an item on different platforms leave it on both", async t => {
    const { ebay, depop, ...seller } = await sellerOnPlatforms();
    await editOnTwoPhones(t, seller, listedOn(ebay), listedOn(depop));
    assert.deepEqual(listedPlatformIds(await seller.read()), [depop, ebay]);
});

test("two phones can each tick off a listing", async t => {
    const { ebay, depop, etsy, ...seller } = await sellerOnPlatforms();
    await seller.edit(listedOn(ebay, depop, etsy));
    await seller.edit(SALE);
    await editOnTwoPhones(
        t,
        seller,
        listingsEnded([depop]),
        listingsEnded([etsy]),
    );
    assert.deepEqual(listingsToEnd(await seller.read()), []);
});

test("a listing from a phone that missed the sale becomes one to end", async t => {
    const { ebay, depop, ...seller } = await sellerOnPlatforms();
    await editOnTwoPhones(
        t,
        seller,
        { ...SALE, platformId: ebay },
        listedOn(depop),
    );
    const item = await seller.read();
    assert.deepEqual(
        [item.status, item.platformId, listingsToEnd(item)],
        ["sold", ebay, [depop]],
    );
});

test("an item listed by its platformId alone is still up there after a sale elsewhere", async () => {
    const { ebay, depop, edit, read } = await sellerOnPlatforms();
    await edit({ ...LISTING, platformId: ebay });
    await edit({ ...SALE, platformId: depop });
    assert.deepEqual(listingsToEnd(await read()), [ebay]);
});

test("a change of platformId alone moves the listing", async () => {
    const { ebay, depop, etsy, edit, read } = await sellerOnPlatforms();
    await edit(listedOn(ebay, depop));
    await edit({ platformId: etsy });
    assert.deepEqual(listedPlatformIds(await read()), [etsy, depop]);
});

test("undoing a sale made elsewhere leaves the item where it was listed", async () => {
    const { ebay, etsy, edit, read } = await sellerOnPlatforms();
    await edit(listedOn(ebay));
    await edit({ ...SALE, platformId: etsy });
    await edit(saleUndone(await read()));
    assert.deepEqual(listedPlatformIds(await read()), [ebay]);
});

test("an item can't be listed on another account's platform", async () => {
    const { edit } = await sellerWithItem(server);
    const { ebay } = await sellerOnPlatforms();
    const { status, body } = await edit({ listedOn: { [ebay]: true } });
    assert.deepEqual([status, body.field], [404, "listedOn"]);
});

for (const value of [null, [], "eBay", { eBay: true }]) {
    test(`listedOn can't be ${JSON.stringify(value)}`, async () => {
        const { edit } = await sellerWithItem(server);
        assert.equal((await edit({ listedOn: value })).status, 400);
    });
}

for (const [field, date] of [
    ["listedDate", "2026-06-30"],
    ["listedDate", "2026-07-14"],
    ["purchaseDate", "2026-07-03"],
    ["soldDate", "2026-07-01"],
]) {
    test(`a ${field} of ${date} is refused for putting the listing out of order`, async () => {
        const { edit } = await sellerWithItem(server, { ...LISTING, ...SALE });
        const { status, body } = await edit({ [field]: date });
        assert.deepEqual([status, body.field], [400, field]);
    });
}

test("a new item can't be listed before its purchase", async () => {
    const user = await server.signIn();
    const { body } = await user.put(`/items/${randomUUID()}`, {
        ...LAMP,
        listedDate: "2026-06-30",
    });
    assert.equal(body.field, "listedDate");
});

test("an item whose dates were already out of order can still be repriced", async () => {
    const { user, id, edit } = await sellerWithItem(server, LISTING);
    await server.db.transaction(tx =>
        saveItems(
            tx,
            user.id,
            [{ id, listedDate: "2026-06-30" }],
            server.clock.now(),
        ),
    );
    const { body } = await edit({ listPrice: 39_00 });
    assert.deepEqual([body.listPrice, body.listedDate], [39_00, "2026-06-30"]);
});

test("a listed date that falls after another phone's sale is questioned, and the sale stands", async t => {
    const seller = await sellerWithItem(server, LISTING);
    const late = { listedDate: "2026-07-20" };
    const phone = await editOnTwoPhones(t, seller, SALE, late);
    const { soldDate, listedDate } = await seller.read();
    assert.deepEqual(
        [soldDate, listedDate],
        [SALE.soldDate, LISTING.listedDate],
    );
    assert.deepEqual(
        phone.notices().map(notice => notice.setAside),
        [late],
    );
});

test("an item that was added as unsold is unsold again when its sale is undone", async t => {
    const { user, id } = await sellerWithItem(server, {
        ...LISTING,
        status: "unsold",
    });
    const phone = await offlinePhone(t, server, user);
    await phone.editItem(id, SALE);
    await phone.editItem(id, saleUndone(phone.item(id)));
    await phone.reconnect();
    assert.equal(phone.item(id).status, "unsold");
});

test("a listed item goes back to sourced only with its listed date", async () => {
    const { edit } = await sellerWithItem(server, LISTING);
    assert.equal((await edit({ status: "sourced" })).status, 400);
    assert.equal(
        (await edit({ status: "sourced", listedDate: null })).body.status,
        "sourced",
    );
});

for (const [timeZone, updatedAt] of [
    ["America/Los_Angeles", "2026-08-02T03:00:00Z"],
    ["Australia/Sydney", "2026-07-31T22:00:00Z"],
]) {
    test(`a markdown in ${timeZone} is dated by the seller's day`, async () => {
        const { user, edit, read } = await sellerWithItem(server, LISTING);
        await user.patch("/account", { timeZone });
        await edit({ listPrice: 40_00, updatedAt });
        assert.equal((await read()).earlierListings[0].until, "2026-08-01");
    });
}
