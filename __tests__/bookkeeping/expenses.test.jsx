import { screen } from "@testing-library/react-native";
import { figure, openAnalytics, saleMaking, TODAY } from "../analytics/steps";
import { row, sellerWith } from "../inventory/steps";
import { tap, type } from "../support/app";
import { samplePhoto } from "../support/device";
import { goOffline, goOnline } from "../support/signal";
import { expectRecords, openFromDrawer, spend } from "./steps";

const openExpenses = user => openFromDrawer(user, "Expenses");

test("an expense added offline shows at once, and syncs with its receipt", async () => {
    const user = await sellerWith();
    const phone = await openExpenses(user);
    phone.gallery.takePhoto.mockResolvedValue(samplePhoto("blank-wall"));
    goOffline();
    await tap("Add expense");
    await type("Amount", "8.25");
    await tap("Add receipt");
    await tap("Take a photo");
    await row("View or change receipt");
    await tap("Save expense");
    await row(/^Supplies, .*\$8\.25, with a receipt/);
    goOnline();

    await expectRecords(user, "expenses", [
        { date: TODAY, amount: 8_25, photoId: expect.any(String) },
    ]);
});

test("an expense needs an amount", async () => {
    await openExpenses(await sellerWith());
    await tap("Add expense");
    await tap("Save expense");

    expect(await screen.findByText("Enter the amount")).toBeVisible();
});

test("each month has its total", async () => {
    const user = await sellerWith();
    for (const date of ["2026-08-01", "2026-08-31", "2026-09-01"])
        await spend(user, { date, amount: 5_00 });
    await openExpenses(user);

    expect(await figure("August 2026: $10.00")).toBeVisible();
    expect(await figure("September 2026: $5.00")).toBeVisible();
});

test("a trip counts once its year has a rate", async () => {
    await openExpenses(await sellerWith());
    await tap("Add trip");
    await type("Distance", "10");
    await tap("Save expense");
    await row(/^Mileage, .*No rate/);
    await tap("Set rate");
    await type("Rate", "0.725");
    await tap("Save rate");

    expect(await row(/^Mileage, .*\$7\.25/)).toBeVisible();
});

async function openRateSheet(user) {
    await openExpenses(user);
    await tap("Add trip");
    await tap("Set rate");
}

test("a rate shows what it comes to as it is typed", async () => {
    await openRateSheet(await sellerWith());
    await type("Rate", "70");

    expect(await screen.findByText("100 mi is $7,000.00")).toBeVisible();
});

test("a rate says that it replaces the year's rate in another currency", async () => {
    const user = await sellerWith();
    await user.put(`/distance-rates/${TODAY.slice(0, 4)}`, {
        currency: "GBP",
        rate: 45,
        distanceUnit: "mi",
    });
    await openRateSheet(user);

    expect(await screen.findByText(/replaces £0\.45 a mile/)).toBeVisible();
});

test("an amount that is changed into a trip keeps only the distance", async () => {
    const user = await sellerWith();
    await spend(user, { amount: 5_00 });
    await openExpenses(user);
    await tap(/^Supplies/);
    await tap("Mileage", "radio");
    await type("Distance", "12.5");
    await tap("Save expense");

    await expectRecords(user, "expenses", [{ amount: null, distance: 12.5 }]);
});

test("an expense can be deleted", async () => {
    const user = await sellerWith();
    await spend(user, { amount: 5_00 });
    await openExpenses(user);
    await tap(/^Supplies/);
    await tap("Delete expense");
    await tap("Delete");

    expect(await screen.findByText("No expenses yet")).toBeVisible();
});

test("Analytics takes expenses off net profit, and not off profit", async () => {
    const user = await sellerWith(saleMaking(30_00));
    await spend(user, { amount: 8_00 });
    await openAnalytics(user);

    expect(await screen.findByText("Net profit $22.00")).toBeVisible();
    expect(await figure("Profit: $30.00")).toBeVisible();
});

test("a seller with no expenses sees no net profit", async () => {
    await openAnalytics(await sellerWith(saleMaking(30_00)));
    await figure("Left as profit: $30.00");

    expect(screen.queryByText(/Net profit/)).toBeNull();
});
