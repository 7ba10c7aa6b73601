import { screen, within } from "@testing-library/react-native";
import { colors } from "../../src/Config/theme";
import { openApp, tap, type } from "../support/app";
import { newUser } from "../support/backend";
import { CANON, productSoldAt, scanTitle, searchFor } from "./scanning";

const fiveSalesAt = price => productSoldAt(...Array(5).fill(price));

async function sellerPaying(feePct) {
    const user = await newUser();
    await user.post("/platforms", { name: "Market", feePct });
    return user;
}

test("acceptance 2: the price to pay shows as 17.99, never 18.00", async () => {
    await openApp(await sellerPaying(10));
    await scanTitle(await fiveSalesAt(30_00));

    expect(screen.getByLabelText("List at: $29.99")).toBeVisible();
    expect(screen.getByText("$17.99")).toBeVisible();
});

test("acceptance 3: raising the minimum profit turns a past BUY into a PASS", async () => {
    const user = await sellerPaying(0);
    await user.patch("/account", { minProfit: 10_00, roiTargetPct: 20 });
    const title = await fiveSalesAt(20_00);
    await openApp(user);
    await scanTitle(title, "8");
    expect(screen.getByText("BUY")).toBeVisible();

    await tap("Back");
    await tap(/^Settings/);
    await tap(/^Minimum profit/);
    await type("Minimum profit", "15");
    await tap("Save targets");
    await tap("Back");
    await tap(new RegExp(title));

    expect(await screen.findByText("PASS")).toBeVisible();
    expect(screen.getByLabelText("Est. profit: $11.99")).toBeVisible();
});

test("acceptance 4: a loss shows as a red negative amount as soon as the price is typed", async () => {
    await openApp(await sellerPaying(0));
    await scanTitle(await fiveSalesAt(20_00));
    await type("Asking price", "20");
    const profit = within(screen.getByLabelText(/^Est. profit/));
    expect(profit.getByText("−$0.01")).toHaveStyle({ color: colors.loss });
});

test("acceptance 5: a good price on three comps shows WAIT and why", async () => {
    await openApp(await newUser());
    await scanTitle(await productSoldAt(50_00, 50_00, 50_00), "5");

    expect(screen.getByText("WAIT")).toBeVisible();
    expect(screen.getByText("Only 3 recent sales")).toBeVisible();
});

test("an unclear asking price takes the verdict away", async () => {
    await openApp(await newUser());
    await scanTitle(CANON, "5");
    await type("Asking price", "1.299");

    expect(screen.getByText("Check the asking price")).toBeVisible();
    expect(screen.queryByText("BUY")).toBeNull();
});

test("an account with no platform is told which fees are assumed", async () => {
    await openApp(await newUser());
    await scanTitle(CANON);
    expect(screen.getByText(/assuming 13%/)).toBeVisible();
    expect(screen.getByLabelText("Shipping: None counted")).toBeVisible();
});

test("switching platform applies its fees", async () => {
    const user = await sellerPaying(0);
    await user.post("/platforms", { name: "Consignment", feePct: 50 });
    await openApp(user);
    await scanTitle(await fiveSalesAt(20_00), "0");
    await tap("Sell on: Market");
    await tap(/Consignment/, "radio");
    expect(await screen.findByLabelText("Est. profit: $9.99")).toBeVisible();
});

test("correcting the title finds other sales and costs no scan", async () => {
    const user = await newUser();
    await openApp(user);
    await scanTitle(CANON);
    await tap(/Wrong item/);
    await searchFor(await fiveSalesAt(30_00));

    expect(await screen.findByLabelText("List at: $29.99")).toBeVisible();
    expect((await user.get("/usage")).freeLeft).toBe(2);
});

test("a discarded scan leaves Home but still counts", async () => {
    await openApp(await newUser());
    await scanTitle(CANON);
    await tap("Discard");
    await tap("Discard scan");

    expect(await screen.findByText("Scan your first item")).toBeVisible();
    expect(screen.getByText("2 scans left")).toBeVisible();
});

test("a past scan opens from the list of scans with its asking price", async () => {
    const phone = await openApp(await newUser());
    await scanTitle(CANON, "35");
    await phone.restart();
    await tap("See all");
    await tap(new RegExp(CANON));
    expect(await screen.findByLabelText("Asking price")).toHaveDisplayValue(
        "35.00",
    );
});
