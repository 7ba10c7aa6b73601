import assert from "node:assert/strict";
import { after, test } from "node:test";
import { addDays, dateIn } from "@tagworth/rules/dates";
import { LISTING } from "../support/seller.js";
import { startTestServer } from "../support/server.js";
import {
    assertFieldError,
    assertHas,
    DECEMBER_SALE,
    openShop,
} from "./shop.js";

const server = await startTestServer();
after(() => server.stop());

const DONATION = { removedDate: "2026-09-01", removalReason: "donated" };
const TRIP = { category: "mileage", distance: 12.5, distanceUnit: "mi" };

test("undoing a removal puts the item back as it was", async () => {
    const shop = await openShop(server, LISTING);
    await shop.edit(DONATION);
    await shop.edit({ removedDate: null });

    assertHas(await shop.read(), {
        ...LISTING,
        removedDate: null,
        removalReason: null,
    });
});

test("a sold item can't be removed", async () => {
    const shop = await openShop(server);
    assertFieldError(await shop.edit(DONATION), "removedDate");
});

test("a removed item can't be sold", async () => {
    const shop = await openShop(server, DONATION);
    assertFieldError(await shop.edit(DECEMBER_SALE), "removedDate");
});

for (const [what, changes, field] of [
    [
        "before the purchase",
        { ...DONATION, removedDate: "2026-06-30" },
        "removedDate",
    ],
    ["with no reason", { removedDate: "2026-09-01" }, "removalReason"],
    ["with no date", { removalReason: "lost" }, "removedDate"],
]) {
    test(`a removal ${what} is a field error`, async () => {
        const shop = await openShop(server, {});
        assertFieldError(await shop.edit(changes), field);
    });
}

test("an expense takes the account's currency", async () => {
    const shop = await openShop(server);
    await shop.user.patch("/account", { currency: "GBP" });

    assert.equal((await shop.spend({ amount: 8_00 })).body.currency, "GBP");
});

test("a trip is kept as a distance", async () => {
    const shop = await openShop(server);
    await shop.spend(TRIP);

    assertHas((await shop.user.get("/expenses")).body.expenses[0], {
        ...TRIP,
        amount: null,
    });
});

for (const [what, expense, field] of [
    ["no amount", {}, "amount"],
    ["a negative amount", { amount: -1 }, "amount"],
    ["part of a cent", { amount: 1.5 }, "amount"],
    ["an unknown category", { amount: 1, category: "snacks" }, "category"],
    ["an impossible date", { amount: 1, date: "2026-02-30" }, "date"],
    ["a date in the future", { amount: 1, date: "2062-08-01" }, "date"],
    ["an amount in miles", { amount: 1, distanceUnit: "mi" }, "distanceUnit"],
    ["both an amount and a distance", { ...TRIP, amount: 1 }, "amount"],
    ["a distance in no unit", { ...TRIP, distanceUnit: null }, "distanceUnit"],
    [
        "a distance that is not mileage",
        { ...TRIP, category: "supplies" },
        "category",
    ],
]) {
    test(`an expense with ${what} is a field error`, async () => {
        const shop = await openShop(server);
        assertFieldError(await shop.spend(expense), field);
    });
}

test("an expense can't be moved into the future", async () => {
    const shop = await openShop(server);
    const { body: expense } = await shop.spend({ amount: 8_00 });

    assertFieldError(
        await shop.user.patch(`/expenses/${expense.id}`, {
            date: "2062-08-01",
        }),
        "date",
    );
});

test("an expense can be dated tomorrow, for a sender whose day has already turned", async () => {
    const shop = await openShop(server);
    const date = addDays(dateIn("UTC", server.clock.now()), 1);

    assert.equal((await shop.spend({ amount: 8_00, date })).status, 200);
});

test("a tax year can't start on February 29", async () => {
    const user = await server.signIn();
    assertFieldError(
        await user.patch("/account", { taxYearStart: "02-29" }),
        "taxYearStart",
    );
});
