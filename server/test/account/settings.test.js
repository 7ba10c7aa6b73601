import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../support/server.js";

const server = await startTestServer();
after(server.stop);

test("a new account is free, with a 50% target and a minimum profit of 5", async () => {
    const user = await server.signIn();
    const { plan, credits, roiTargetPct, minProfit } = (
        await user.get("/account")
    ).body;
    assert.deepEqual(
        [plan, credits, roiTargetPct, minProfit],
        ["free", 0, 50, 5_00],
    );
});

test("two settings changed at once are both kept", async () => {
    const user = await server.signIn();
    await Promise.all([
        user.patch("/account", { minProfit: 15_00 }),
        user.patch("/account", { roiTargetPct: 80 }),
    ]);
    const { minProfit, roiTargetPct } = (await user.get("/account")).body;
    assert.deepEqual([minProfit, roiTargetPct], [15_00, 80]);
});

test("an ROI target over 1000 is refused", async () => {
    const user = await server.signIn();
    const { status, body } = await user.patch("/account", {
        roiTargetPct: 1001,
    });
    assert.deepEqual([status, body.field], [400, "roiTargetPct"]);
});

test("users cannot give themselves credits or a plan", async () => {
    const user = await server.signIn();
    const { body } = await user.patch("/account", {
        credits: 99,
        subscribedUntil: "2099-01-01",
    });
    assert.deepEqual([body.credits, body.plan], [0, "free"]);
});
