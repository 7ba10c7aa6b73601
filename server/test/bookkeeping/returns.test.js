import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";
import {
    assertFieldError,
    assertHas,
    DECEMBER_SALE,
    openShop,
} from "./shop.js";

const server = await startTestServer();
after(() => server.stop());

const PART_REFUND = {
    refund: 30_00,
    feesRefunded: 0,
    returnPostage: 0,
    restock: false,
};
const SECOND_SALE = {
    status: "sold",
    soldPrice: 30_00,
    soldDate: "2027-01-06",
};

test("a restocked item is back in stock", async () => {
    const shop = await openShop(server);
    await shop.takeBack();

    assertHas(await shop.read(), {
        status: "sourced",
        soldPrice: null,
        fees: 0,
    });
});

test("an item that is not restocked stays sold", async () => {
    const shop = await openShop(server);
    await shop.takeBack(PART_REFUND);

    assertHas(await shop.read(), DECEMBER_SALE);
});

test("a return sent again after the item has resold changes nothing", async () => {
    const shop = await openShop(server);
    const { body: first } = await shop.takeBack();
    await shop.edit(SECOND_SALE);

    assert.deepEqual((await shop.takeBack({}, first.id)).body, first);
    assertHas(await shop.read(), SECOND_SALE);
});

test("an account's returns can be listed", async () => {
    const shop = await openShop(server);
    const { body: saleReturn } = await shop.takeBack();

    assert.deepEqual((await shop.user.get("/returns")).body.returns, [
        saleReturn,
    ]);
});

test("a deleted item's returns are no longer listed", async () => {
    const shop = await openShop(server);
    await shop.takeBack();
    await shop.user.delete(`/items/${shop.id}`);

    assert.deepEqual((await shop.user.get("/returns")).body.returns, []);
});

test("deleting a return puts back the sale that it ended", async () => {
    const shop = await openShop(server);
    const { body } = await shop.takeBack();
    await shop.user.delete(`/returns/${body.id}`);

    assertHas(await shop.read(), DECEMBER_SALE);
});

test("a return can't be deleted once its item has sold again", async () => {
    const shop = await openShop(server);
    const { body } = await shop.takeBack();
    await shop.edit(SECOND_SALE);

    assert.equal((await shop.user.delete(`/returns/${body.id}`)).status, 409);
});

for (const [what, changes, field] of [
    ["a return before its sale", { date: "2026-12-19" }, "date"],
    ["a return in the future", { date: "2072-01-04" }, "date"],
    ["a refund above what was paid", { refund: 45_01 }, "refund"],
    ["a negative refund", { refund: -1 }, "refund"],
    [
        "getting back more fees than were charged",
        { feesRefunded: 5_01 },
        "feesRefunded",
    ],
]) {
    test(`${what} is a field error, and the sale stands`, async () => {
        const shop = await openShop(server);

        assertFieldError(await shop.takeBack(changes), field);
        assertHas(await shop.read(), DECEMBER_SALE);
    });
}

test("refunds of one sale can't together pass what was paid", async () => {
    const shop = await openShop(server);
    await shop.takeBack(PART_REFUND);

    assertFieldError(await shop.takeBack({ refund: 15_01 }), "refund");
});

test("an item in stock can't be returned", async () => {
    const shop = await openShop(server, {});
    assertFieldError(await shop.takeBack(), "itemId");
});

test("an item that doesn't exist can't be returned", async () => {
    const shop = await openShop(server);
    assert.equal((await shop.takeBack({ itemId: randomUUID() })).status, 404);
});

test("whether a return restocked its item can't be edited", async () => {
    const shop = await openShop(server);
    const { body } = await shop.takeBack();

    assertFieldError(
        await shop.user.patch(`/returns/${body.id}`, { restock: false }),
        "restock",
    );
});

for (const [what, changes, field] of [
    ["sell again", { ...SECOND_SALE, soldDate: "2027-01-03" }, "soldDate"],
    [
        "be removed",
        { removedDate: "2027-01-03", removalReason: "lost" },
        "removedDate",
    ],
]) {
    test(`an item can't ${what} before it came back`, async () => {
        const shop = await openShop(server);
        await shop.takeBack();

        assertFieldError(await shop.edit(changes), field);
    });
}

test("a restocked item's purchase can't move past its first sale", async () => {
    const shop = await openShop(server);
    await shop.takeBack();

    assertFieldError(
        await shop.edit({ purchaseDate: "2026-12-21" }),
        "purchaseDate",
    );
});

test("a sold price can't be corrected to below what was refunded", async () => {
    const shop = await openShop(server);
    await shop.takeBack(PART_REFUND);

    assertFieldError(await shop.edit({ soldPrice: 24_99 }), "soldPrice");
});

test("a sale with a refund can't be undone", async () => {
    const shop = await openShop(server);
    await shop.takeBack(PART_REFUND);

    assertFieldError(
        await shop.edit({ status: "sourced", soldPrice: null, soldDate: null }),
        "status",
    );
});
