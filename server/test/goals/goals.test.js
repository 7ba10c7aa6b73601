import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(() => server.stop());

const goalsOf = async user => (await user.get("/goals")).body.goals;

test("setting a month's goal again replaces it", async () => {
    const user = await server.signIn();
    await user.put("/goals/2027-01", {
        profitTarget: 50000,
        itemsSoldTarget: 20,
    });
    await user.put("/goals/2027-01", { profitTarget: 80000 });

    assert.deepEqual(await goalsOf(user), [
        {
            month: "2027-01",
            currency: "USD",
            profitTarget: 80000,
            itemsSoldTarget: null,
        },
    ]);
});

test("goals come newest first", async () => {
    const user = await server.signIn();
    await user.put("/goals/2026-12", { profitTarget: 100 });
    await user.put("/goals/2027-01", { profitTarget: 100 });

    assert.deepEqual(
        (await goalsOf(user)).map(goal => goal.month),
        ["2027-01", "2026-12"],
    );
});

test("a goal keeps the currency that it was set in", async () => {
    const user = await server.signIn();
    await user.put("/goals/2027-01", { profitTarget: 80000 });
    await user.patch("/account", { currency: "EUR" });

    assert.equal((await goalsOf(user))[0].currency, "USD");
});

test("one account never sees another's goals", async () => {
    const owner = await server.signIn();
    await owner.put("/goals/2027-01", { profitTarget: 80000 });

    assert.deepEqual(await goalsOf(await server.signIn()), []);
});

for (const [name, month, goal, field] of [
    ["a thirteenth month", "2027-13", { profitTarget: 100 }, "month"],
    [
        "a date in place of a month",
        "2027-01-05",
        { profitTarget: 100 },
        "month",
    ],
    ["no profit target", "2027-01", { itemsSoldTarget: 5 }, "profitTarget"],
    ["a negative profit", "2027-01", { profitTarget: -1 }, "profitTarget"],
    [
        "half an item",
        "2027-01",
        { profitTarget: 100, itemsSoldTarget: 2.5 },
        "itemsSoldTarget",
    ],
    [
        "billions of items",
        "2027-01",
        { profitTarget: 100, itemsSoldTarget: 3e9 },
        "itemsSoldTarget",
    ],
]) {
    test(`a goal with ${name} is refused`, async () => {
        const user = await server.signIn();
        const { status, body } = await user.put(`/goals/${month}`, goal);
        assert.deepEqual([status, body.field], [400, field]);
    });
}
