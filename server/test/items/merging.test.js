import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { saleUndone } from "@tagworth/rules/itemStatus";
import {
    LISTING,
    minutesAgo,
    SALE,
    sellerWithItem,
} from "../support/seller.js";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

const NEXT_CENTURY = "2100-01-01T00:00:00Z";
const saleOf = ({ status, soldPrice, soldDate }) => ({
    status,
    soldPrice,
    soldDate,
});

test("the later edit of a field wins, though it arrives first", async () => {
    const { edit, read } = await sellerWithItem(server);
    await edit({ listPrice: 30_00, updatedAt: minutesAgo(1) });
    await edit({ listPrice: 20_00, updatedAt: minutesAgo(2) });
    assert.equal((await read()).listPrice, 30_00);
});

test("an earlier edit of another field is kept", async () => {
    const { edit, read } = await sellerWithItem(server);
    await edit({ listPrice: 30_00, updatedAt: minutesAgo(1) });
    await edit({
        listPrice: 20_00,
        notes: "Rewired",
        updatedAt: minutesAgo(2),
    });
    assert.equal((await read()).notes, "Rewired");
});

test("a time in the future counts as now", async () => {
    const { edit, read } = await sellerWithItem(server);
    await edit({ listPrice: 30_00, updatedAt: NEXT_CENTURY });
    server.clock.advance(1000);
    await edit({ listPrice: 20_00, updatedAt: server.clock.now() });
    assert.equal((await read()).listPrice, 20_00);
});

test("an edit sent again from a fast clock does not beat one made in between", async () => {
    const { edit, read } = await sellerWithItem(server);
    const first = {
        listPrice: 30_00,
        updatedAt: NEXT_CENTURY,
        editId: randomUUID(),
    };
    await edit(first);
    await edit({ listPrice: 20_00 });
    await edit(first);
    assert.equal((await read()).listPrice, 20_00);
});

test("a stale phone's list-price edit does not undo a sale", async () => {
    const { edit, read } = await sellerWithItem(server, LISTING);
    await edit({ ...SALE, updatedAt: minutesAgo(2) });
    await edit({ listPrice: 35_00, updatedAt: minutesAgo(1) });
    assert.deepEqual(saleOf(await read()), SALE);
});

test("a stale phone's Mark listed is told that the item is sold", async () => {
    const { edit } = await sellerWithItem(server);
    await edit({ ...SALE, updatedAt: minutesAgo(2) });
    const { body } = await edit({ ...LISTING, updatedAt: minutesAgo(1) });
    assert.match(body.message, /already sold/);
});

test("a sale made offline beats a later Mark unsold that arrived first", async () => {
    const { edit, read } = await sellerWithItem(server, LISTING);
    await edit({ status: "unsold", updatedAt: minutesAgo(1) });
    await edit({ ...SALE, updatedAt: minutesAgo(2) });
    assert.deepEqual(saleOf(await read()), SALE);
});

test("a sale made offline keeps its platform though the item was listed elsewhere since", async () => {
    const { user, edit, read } = await sellerWithItem(server);
    const addPlatform = async name =>
        (await user.post("/platforms", { name, feePct: 10 })).body.id;
    const ebay = await addPlatform("eBay");
    const stall = await addPlatform("Stall");

    await edit({ ...LISTING, platformId: ebay, updatedAt: minutesAgo(1) });
    await edit({ ...SALE, platformId: stall, updatedAt: minutesAgo(2) });
    assert.equal((await read()).platformId, stall);
});

test("a sale made and undone offline leaves a later Mark unsold standing", async () => {
    const { edit, read } = await sellerWithItem(server, LISTING);
    await edit({ status: "unsold", updatedAt: minutesAgo(1) });
    await edit({ ...SALE, updatedAt: minutesAgo(3) });
    await edit({ ...saleUndone(await read()), updatedAt: minutesAgo(2) });
    assert.equal((await read()).status, "unsold");
});

test("status, sold price and sold date lose together", async () => {
    const { edit, read } = await sellerWithItem(server, SALE);
    await edit({ soldPrice: 50_00, updatedAt: minutesAgo(1) });
    await edit({ ...SALE, soldDate: "2026-07-20", updatedAt: minutesAgo(2) });
    assert.deepEqual(saleOf(await read()), { ...SALE, soldPrice: 50_00 });
});

test("a sale marked by mistake can be undone", async () => {
    const { edit, read } = await sellerWithItem(server, {
        ...LISTING,
        ...SALE,
    });
    await edit(saleUndone(await read()));
    assert.deepEqual(saleOf(await read()), {
        status: "listed",
        soldPrice: null,
        soldDate: null,
    });
});

test("an undo that comes too late leaves the sale's fees", async () => {
    const { edit, read } = await sellerWithItem(server, {
        ...SALE,
        fees: 5_00,
    });
    await edit({ soldPrice: 50_00, updatedAt: minutesAgo(1) });
    await edit({ ...saleUndone(await read()), updatedAt: minutesAgo(2) });
    assert.equal((await read()).fees, 5_00);
});

test("two edits that together put the sale before the purchase do not both land", async () => {
    const { edit, read } = await sellerWithItem(server);
    await edit({ ...SALE, updatedAt: minutesAgo(2) });
    const { status } = await edit({
        purchaseDate: "2026-07-20",
        updatedAt: minutesAgo(1),
    });
    assert.equal(status, 400);
    assert.equal((await read()).purchaseDate, "2026-07-01");
});
