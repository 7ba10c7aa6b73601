import { monthOf } from "@tagworth/rules/dates";
import { screen } from "@testing-library/react-native";
import { figure, saleMaking, TODAY } from "../analytics/steps";
import { sellerWith } from "../inventory/steps";
import { openApp } from "../support/app";
import { sql } from "../support/backend";
import { goOffline } from "../support/signal";

async function openWithGoal(profitTarget, ...items) {
    const user = await sellerWith(...items);
    await user.put(`/goals/${monthOf(TODAY)}`, { profitTarget });
    await openApp(user);
}

test("Home shows this month's profit against its goal", async () => {
    await openWithGoal(800_00, saleMaking(200_00));
    expect(await figure("Profit: $200.00")).toBeVisible();
    expect(await screen.findByText("25% of your $800 goal")).toBeVisible();
});

test("a loss of one cent shows as a loss", async () => {
    await openApp(await sellerWith(saleMaking(-1)));
    expect(await figure("Profit: −$0.01")).toHaveTextContent(/Loss/);
});

test("each tile carries its figure", async () => {
    await openWithGoal(800_00, saleMaking(20_00), { title: "Vase" });
    for (const name of [
        "Inventory, 1 in stock",
        "Analytics, ROI 200%",
        "Goals, $780.00 to go",
    ]) {
        expect(await screen.findByRole("button", { name })).toBeVisible();
    }
});

test("sales that all lack a cost give an unknown profit, not zero", async () => {
    const user = await sellerWith(saleMaking(30_00));
    await sql("update items set cost = null where user_id = $1", [user.id]);
    await openApp(user);

    expect(await figure("Profit: Unknown")).toBeVisible();
    expect(screen.getByText(/leave out 1 sale with no cost/)).toBeVisible();
});

test("a phone that has never had a signal can scan, and shows no profit", async () => {
    const user = await sellerWith(saleMaking(30_00));
    goOffline();
    await openApp(user);

    expect(
        await screen.findByRole("button", { name: "Scan an item" }),
    ).toBeVisible();
    expect(screen.queryByLabelText(/^Profit/)).toBeNull();
});

test("Home says when the signal has gone", async () => {
    await openApp(await sellerWith(saleMaking(30_00)));
    await figure("Profit: $30.00");
    goOffline();
    expect(
        await screen.findByText(/^Offline\. You can still scan/),
    ).toBeVisible();
});

test("the Settings row shows the buying targets", async () => {
    const user = await sellerWith();
    await user.patch("/account", { roiTargetPct: 80, minProfit: 12_50 });
    await openApp(user);

    expect(
        await screen.findByRole("button", {
            name: /^Settings, .*\$12\.50 profit and 80%/,
        }),
    ).toBeVisible();
});
