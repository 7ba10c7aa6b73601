import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import {
    binMove,
    editsOf,
    listing,
    planBulkChange,
    priceDrop,
    removal,
    undoEdits,
} from "@tagworth/rules/bulkChanges";
import { ITEMS } from "@tagworth/rules/items";
import { listedPlatformIds, listingsToEnd } from "@tagworth/rules/listings";
import { pick } from "@tagworth/rules/lists";
import { orderEdits } from "@tagworth/rules/orders";
import { listItems, saveItems } from "../../src/items/store.js";
import { LAMP, LISTING, SALE } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import { offlinePhone } from "../sync/phone.js";

const server = await startTestServer();
after(server.stop);

const TODAY = "2026-09-01";
const noReturns = () => [];
const TEN_OFF = priceDrop({ percent: 10 });
const DONATION = removal({ removalReason: "donated", removedDate: TODAY });

/** An offline phone that holds a lamp for each set of fields. Listed ones are on eBay. */
async function stockOf(t, fieldSets) {
    const user = await server.signIn();
    const addPlatform = async name =>
        (await user.post("/platforms", { name, feePct: 10 })).body.id;
    const [ebay, depop] = [
        await addPlatform("eBay"),
        await addPlatform("Depop"),
    ];
    const items = fieldSets.map(fields => ({
        ...LAMP,
        id: randomUUID(),
        currency: "USD",
        platformId: ebay,
        ...fields,
    }));
    await server.db.transaction(tx =>
        saveItems(tx, user.id, items, server.clock.now()),
    );
    const phone = await offlinePhone(t, server, user);

    return {
        user,
        phone,
        ebay,
        depop,
        async change(action) {
            const plan = planBulkChange(
                phone.records().items,
                action,
                noReturns,
            );
            await phone.save(editsOf(plan.steps));
            return plan;
        },
        undo: ({ steps }) =>
            phone.save(undoEdits(steps, phone.records().items, noReturns)),
        async synced() {
            await phone.reconnect();
            const saved = await listItems(server.db, user.id);
            return items.map(({ id }) => saved.find(item => item.id === id));
        },
    };
}

test("a price drop rounds down to the cent", async t => {
    const stock = await stockOf(t, [{ listPrice: 29_99 }, LISTING]);
    await stock.change(TEN_OFF);
    assert.deepEqual(
        (await stock.synced()).map(item => item.listPrice),
        [26_99, 40_50],
    );
});

test("a plan counts the items that it leaves alone, by reason", async t => {
    const stock = await stockOf(t, [LISTING, {}, {}, { ...LISTING, ...SALE }]);
    assert.deepEqual((await stock.change(TEN_OFF)).skipped, [
        { reason: "No list price", count: 2 },
        { reason: "Already sold", count: 1 },
    ]);
});

test("one item that would break a rule does not stop the others", async t => {
    const stock = await stockOf(t, [{}, { purchaseDate: "2026-09-02" }]);
    await stock.change(DONATION);
    assert.deepEqual(
        (await stock.synced()).map(item => item.removedDate),
        [TODAY, null],
    );
});

test("listing an item on another platform keeps its first platform and its date", async t => {
    const { ebay, depop, ...stock } = await stockOf(t, [LISTING]);
    await stock.change(listing({ platformIds: [depop], listedDate: TODAY }));
    const [item] = await stock.synced();
    assert.deepEqual(
        [listedPlatformIds(item), item.listedDate],
        [[ebay, depop], LISTING.listedDate],
    );
});

test("a listed item that is donated has a listing to end", async t => {
    const stock = await stockOf(t, [LISTING]);
    await stock.change(DONATION);
    assert.deepEqual((await stock.synced()).map(listingsToEnd), [[stock.ebay]]);
});

const asTheUserSees = item => ({
    ...pick(item, Object.keys(ITEMS.schema.fields)),
    listedOn: listedPlatformIds(item),
});

for (const [name, actionOf] of Object.entries({
    "a listing": ({ depop }) =>
        listing({ platformIds: [depop], listedDate: TODAY, bin: "C3" }),
    "a price drop": () => TEN_OFF,
    "a move": () => binMove({ bin: "B2" }),
    "a removal": () => DONATION,
    "a sale":
        ({ depop }) =>
        () => ({ ...SALE, platformId: depop, fees: 1_00, shipping: 2_00 }),
})) {
    test(`undoing ${name} after it has synced puts every item back as it was`, async t => {
        const stock = await stockOf(t, [
            { listPrice: 9_00, shipping: 5_00 },
            { ...LISTING, bin: "A1" },
            { ...LISTING, status: "unsold" },
        ]);
        const before = await stock.synced();
        const plan = await stock.change(actionOf(stock));
        assert.equal(plan.steps.length, 3);
        await stock.synced();
        await stock.undo(plan);
        assert.deepEqual(
            (await stock.synced()).map(asTheUserSees),
            before.map(asTheUserSees),
        );
    });
}

test("Undo leaves a price that another phone has changed since", async t => {
    const stock = await stockOf(t, [LISTING, LISTING]);
    const plan = await stock.change(TEN_OFF);
    const [{ id }] = await stock.synced();
    await stock.user.patch(`/items/${id}`, { listPrice: 33_00 });
    await stock.synced();
    await stock.undo(plan);
    assert.deepEqual(
        (await stock.synced()).map(item => item.listPrice),
        [33_00, 45_00],
    );
});

test("a change to a thousand items syncs in a few requests", async t => {
    const { phone, user, change } = await stockOf(t, Array(1000).fill(LISTING));
    await change(TEN_OFF);
    let requestCount = 0;
    phone.network = request => {
        requestCount++;
        return request();
    };
    await phone.sync();

    assert.ok(
        (await listItems(server.db, user.id)).every(
            item => item.listPrice === 40_50,
        ),
    );
    assert.ok(requestCount < 12, `${requestCount} requests`);
});

test("undoing a second platform leaves the first one to end if the item is donated", async t => {
    const { ebay, depop, ...stock } = await stockOf(t, [LISTING]);
    await stock.undo(
        await stock.change(
            listing({ platformIds: [depop], listedDate: TODAY }),
        ),
    );
    await stock.change(DONATION);
    assert.deepEqual((await stock.synced()).map(listingsToEnd), [[ebay]]);
});

test("a sale that arrives while Sell together is open is kept in a notice", async t => {
    const { phone, user, synced } = await stockOf(t, [LISTING, LISTING]);
    const selected = phone.records().items;
    await user.patch(`/items/${selected[0].id}`, SALE);
    await synced();

    const order = {
        id: randomUUID(),
        soldDate: TODAY,
        soldPrice: 60_00,
        fees: 0,
        shipping: 0,
        shippingCharged: 0,
    };
    await phone.saveTogether(orderEdits(order, selected));
    await synced();
    assert.deepEqual(
        phone.notices().map(({ setAside }) => setAside.soldPrice),
        [SALE.soldPrice],
    );
});
