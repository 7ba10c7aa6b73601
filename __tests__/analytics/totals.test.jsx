import { randomUUID } from "node:crypto";
import { addDays } from "@tagworth/rules/dates";
import { screen } from "@testing-library/react-native";
import { sellerWith } from "../inventory/steps";
import { openApp, tap, type } from "../support/app";
import { goOffline } from "../support/signal";
import { A_MONTH_AGO, figure, openAnalytics, saleMaking, TODAY } from "./steps";

async function goToTheLamp() {
    await tap("Back");
    await tap(/^Inventory/);
    await tap(/^Brass lamp/);
}

async function goFromInventoryToAnalytics() {
    await screen.findByRole("heading", { name: "Inventory" });
    await tap("Back");
    await tap(/^Analytics/);
    await screen.findByRole("heading", { name: "Analytics" });
}

async function sellTheLamp({ price, fees, shipping }) {
    await goToTheLamp();
    await tap("Mark sold");
    await type("Sold price", price);
    await type("Fees", fees);
    await type("Shipping cost", shipping);
    await tap("Save sale");
    await screen.findByRole("button", { name: "Undo sale" });
    await tap("Back");
    await goFromInventoryToAnalytics();
}

test("acceptance 8: cost 10, sold at 40 with fees 5 and shipping 4, raises this month's profit by 21", async () => {
    await openAnalytics(
        await sellerWith(
            { cost: 10_00 },
            saleMaking(100_00, { title: "Vase" }),
        ),
    );
    await figure("Profit: $100.00");

    await sellTheLamp({ price: "40", fees: "5", shipping: "4" });
    expect(await figure("Profit: $121.00")).toBeVisible();
});

test("acceptance 12: deleting a sold item takes it out of the totals", async () => {
    await openAnalytics(
        await sellerWith(
            saleMaking(30_00),
            saleMaking(5_00, { title: "Vase" }),
        ),
    );
    await figure("Profit: $35.00");

    await goToTheLamp();
    await tap("Delete item");
    await tap("Delete");
    await goFromInventoryToAnalytics();

    for (const total of [
        "Profit: $5.00",
        "Revenue: $15.00",
        "ROI: 50%",
        "Items sold: 1",
    ]) {
        expect(await figure(total)).toBeVisible();
    }
});

test("a sale made offline is in the totals at once", async () => {
    await openAnalytics(await sellerWith({ cost: 10_00 }));
    await figure("Today: $10.00");
    goOffline();

    await sellTheLamp({ price: "25", fees: "0", shipping: "0" });
    expect(await figure("Profit: $15.00")).toBeVisible();
    expect(await figure("Today: $0.00")).toBeVisible();
});

test("a step back shows the month before", async () => {
    await openAnalytics(
        await sellerWith(
            saleMaking(30_00),
            saleMaking(7_00, { soldDate: A_MONTH_AGO }),
        ),
    );
    await tap("Previous month");
    expect(await figure("Profit: $7.00")).toBeVisible();
});

test("the steps stop at the first purchase and at today", async () => {
    await openAnalytics(await sellerWith({ purchaseDate: TODAY }));
    expect(
        await screen.findByRole("button", { name: "Previous month" }),
    ).toBeDisabled();
    expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

test("all time counts every sale", async () => {
    await openAnalytics(
        await sellerWith(
            saleMaking(30_00),
            saleMaking(7_00, { soldDate: A_MONTH_AGO }),
        ),
    );
    await tap("All time", "radio");
    expect(await figure("Profit: $37.00")).toBeVisible();
});

test("this month's profit is set against the same point last month", async () => {
    await openAnalytics(
        await sellerWith(
            saleMaking(30_00),
            saleMaking(7_00, { soldDate: A_MONTH_AGO }),
        ),
    );
    expect(
        await screen.findByText("Profit, up $23.00 from this time last month"),
    ).toBeVisible();
});

test("only the platform with the most profit is marked best", async () => {
    const user = await sellerWith();
    for (const [name, profit] of Object.entries({
        Depop: 10_00,
        eBay: 30_00,
    })) {
        const { id } = await user.post("/platforms", { name, feePct: 0 });
        await user.put(
            `/items/${randomUUID()}`,
            saleMaking(profit, { title: "Vase", platformId: id }),
        );
    }
    await openAnalytics(user);

    expect(await figure("eBay, best: $30.00, 1 sold, ROI 300%")).toBeVisible();
    expect(await figure("Depop: $10.00, 1 sold, ROI 100%")).toBeVisible();
});

test("profit is broken down by category and by source", async () => {
    await openAnalytics(
        await sellerWith(
            saleMaking(30_00, { category: "Home", source: "Goodwill" }),
            saleMaking(-4_00, { category: "Toys", source: "Goodwill" }),
        ),
    );
    await tap("Category", "radio");
    expect(await figure(/^Toys: −\$4\.00/)).toBeVisible();
    await tap("Source", "radio");
    expect(await figure(/^Goodwill: \$26\.00/)).toBeVisible();
});

test("days to sell runs from listing to sale", async () => {
    await openAnalytics(
        await sellerWith(
            saleMaking(30_00, {
                listPrice: 45_00,
                listedDate: addDays(TODAY, -9),
            }),
        ),
    );
    expect(await figure("Days to sell: 9")).toBeVisible();
});

test("the totals say how many sales in another currency they leave out", async () => {
    await openAnalytics(
        await sellerWith(
            saleMaking(30_00),
            saleMaking(99_00, { currency: "EUR" }),
        ),
    );
    expect(await figure("Profit: $30.00")).toBeVisible();
    expect(
        screen.getByText("Totals leave out 1 sale in another currency."),
    ).toBeVisible();
});

test("an account with no items is asked to scan its first", async () => {
    await openAnalytics(await sellerWith());
    expect(await screen.findByText("No figures yet")).toBeVisible();
    expect(
        screen.getByRole("button", { name: "Scan your first item" }),
    ).toBeVisible();
});

test("items that could not be fetched never show as a profit of zero", async () => {
    const user = await sellerWith(saleMaking(30_00));
    goOffline();
    await openApp(user);
    await tap(/^Analytics/);

    expect(await screen.findByText("You're offline")).toBeVisible();
    expect(screen.queryByText("$0.00")).toBeNull();
});
