import { monthOf } from "@tagworth/rules/dates";
import { screen } from "@testing-library/react-native";
import { A_MONTH_AGO, figure, saleMaking, TODAY } from "../analytics/steps";
import { sellerWith } from "../inventory/steps";
import { openApp, tap, type } from "../support/app";
import { goOffline } from "../support/signal";

async function openGoals(user) {
    await openApp(user);
    await tap(/^Goals/);
}

test("saved goals show what is left of each", async () => {
    await openGoals(await sellerWith(saleMaking(30_00)));
    await tap("Set goals");
    await type("Profit to make", "800");
    await type("Items to sell", "20");
    await tap("Save goals");

    expect(await figure("To go: $770.00")).toBeVisible();
    expect(await figure("To go: 19 sales")).toBeVisible();
});

test("a new month offers last month's goals", async () => {
    const user = await sellerWith(saleMaking(30_00));
    await user.put(`/goals/${monthOf(A_MONTH_AGO)}`, {
        profitTarget: 500_00,
        itemsSoldTarget: 12,
    });
    await openGoals(user);
    await screen.findByText(/you aimed for \$500 profit and 12 sales\.$/);
    await tap("Use the same goals");

    expect(await screen.findByText("$30.00 of $500")).toBeVisible();
});

test("a losing month shows as negative", async () => {
    const user = await sellerWith(saleMaking(-4_35));
    await user.put(`/goals/${monthOf(TODAY)}`, { profitTarget: 100_00 });
    await openGoals(user);

    expect(await screen.findByText("−$4.35 of $100")).toBeVisible();
});

test("a goal that is reached asks for no pace", async () => {
    const user = await sellerWith(saleMaking(120_00));
    await user.put(`/goals/${monthOf(TODAY)}`, { profitTarget: 100_00 });
    await openGoals(user);

    await screen.findByText("$120.00 of $100");
    expect(screen.queryByText("Pace needed")).toBeNull();
});

test("an earlier month is judged by its own sales", async () => {
    const user = await sellerWith(
        saleMaking(500_00),
        saleMaking(20_00, { soldDate: A_MONTH_AGO }),
    );
    await user.put(`/goals/${monthOf(A_MONTH_AGO)}`, { profitTarget: 100_00 });
    await openGoals(user);

    expect(await screen.findByText("$20.00 of $100")).toBeVisible();
    expect(screen.getByText("Missed")).toBeVisible();
});

test("an unclear amount is an error beside its field", async () => {
    await openGoals(await sellerWith());
    await tap("Set goals");
    await type("Profit to make", "8oo");
    await tap("Save goals");

    expect(
        await screen.findByText("Enter an amount like 12.50"),
    ).toBeOnTheScreen();
});

test("a goal saved with no signal shows as saved", async () => {
    await openGoals(await sellerWith());
    await tap("Set goals");
    await type("Profit to make", "800");
    goOffline();
    await tap("Save goals");

    expect(
        await screen.findByRole("button", { name: "Edit goals" }),
    ).toBeVisible();
});

test("a profit goal is not relabelled by a change of currency", async () => {
    const user = await sellerWith();
    await user.put(`/goals/${monthOf(TODAY)}`, { profitTarget: 100_00 });
    await user.patch("/account", { currency: "EUR" });
    await openGoals(user);

    expect(await screen.findByText(/profit goal is in USD/)).toBeVisible();
    expect(screen.queryByText(/€100/)).toBeNull();
});
