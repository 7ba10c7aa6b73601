import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { saveItems } from "../../src/items/store.js";
import {
    BOWL,
    CAMERA,
    daysAgo,
    scan,
    startScanningServer,
} from "../support/scans.js";

const server = await startScanningServer();

const soldBowl = fields => ({
    id: randomUUID(),
    title: BOWL,
    currency: "USD",
    status: "sold",
    soldPrice: 50_00,
    soldDate: daysAgo(server, 10),
    ...fields,
});

const record = (user, items) =>
    server.db.transaction(tx =>
        saveItems(tx, user.id, items, server.clock.now()),
    );

async function sellerOf(items) {
    const user = await server.signIn();
    await record(user, items);
    return user;
}

async function ownComps(user, title = BOWL) {
    return (await scan(user, { title })).comps.filter(
        comp => comp.origin === "own",
    );
}

test("the user's own sales count toward confidence", async () => {
    const user = await sellerOf([soldBowl(), soldBowl()]);
    const { compCount, verdict } = await scan(user, { title: BOWL });
    assert.deepEqual([compCount, verdict], [5, "BUY"]);
});

test("an own sale is marked, and shows its price and platform", async () => {
    const user = await server.signIn();
    const { body: stall } = await user.post("/platforms", {
        name: "Stall",
        feePct: 0,
    });
    await record(user, [soldBowl({ platformId: stall.id })]);
    const [{ soldPrice, platformName }] = await ownComps(user);
    assert.deepEqual([soldPrice, platformName], [50_00, "Stall"]);
});

test("one account's sales never price another's scan", async () => {
    await sellerOf([soldBowl()]);
    assert.equal(
        (await scan(await server.signIn(), { title: BOWL })).compCount,
        3,
    );
});

const NOT_COMPS = {
    "a sale of another product": { title: CAMERA },
    "a sale in another currency": { currency: "EUR" },
    "a sale from before the scan's window": { soldDate: daysAgo(server, 100) },
    "an item given away": { soldPrice: 0 },
    "an item sold together with others": { orderId: randomUUID() },
    "an item that is only listed": {
        status: "listed",
        listPrice: 50_00,
        soldPrice: null,
        soldDate: null,
    },
};

for (const [what, fields] of Object.entries(NOT_COMPS)) {
    test(`${what} is not a comp`, async () => {
        assert.deepEqual(
            await ownComps(await sellerOf([soldBowl(fields)])),
            [],
        );
    });
}

test("a deleted sale is not a comp", async () => {
    const bowl = soldBowl();
    const user = await sellerOf([bowl]);
    await user.delete(`/items/${bowl.id}`);
    assert.deepEqual(await ownComps(user), []);
});

test("an own sale is found among a thousand newer ones, whatever its accents", async () => {
    const others = Array.from({ length: 1000 }, (_, number) =>
        soldBowl({
            title: `Nintendo Game Boy game ${number}`,
            soldDate: daysAgo(server, 1),
        }),
    );
    const user = await sellerOf([
        ...others,
        soldBowl({ title: "Pokémon Émeraude" }),
    ]);
    assert.equal((await ownComps(user, "pokemon emeraude")).length, 1);
});
