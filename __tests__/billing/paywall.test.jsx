import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openApp, tap } from "../support/app";
import { newUser, sql } from "../support/backend";
import { goOffline } from "../support/signal";
import {
    BUY_PACK,
    buyBeforehand,
    openPaywall,
    paywall,
    SUBSCRIBE,
} from "./steps";

const offers = () =>
    screen.getAllByRole("radio").map(offer => offer.props.accessibilityLabel);

test("the paywall shows the plans and packs at the store's prices", async () => {
    await openPaywall(await newUser(), "Upgrade");
    expect(offers()).toEqual([
        "Monthly, $9.99 a month",
        "Yearly, $79.99 a year, Save 33%",
        "10 credits, $2.99",
        "30 credits, $6.99",
        "100 credits, $17.99",
    ]);
});

test("the paywall has what store review asks for", async () => {
    await openPaywall(await newUser(), "Upgrade");
    await tap(/^Yearly/, "radio");

    expect(
        screen.getByText("Renews every year until you cancel."),
    ).toBeVisible();
    expect(screen.getByText("Restore purchases")).toBeVisible();
    expect(screen.getByRole("link", { name: "Terms" })).toBeVisible();
    expect(screen.getByRole("link", { name: "Privacy" })).toBeVisible();
});

test("a subscriber is not offered a second subscription", async () => {
    const user = await newUser();
    await buyBeforehand(user, "plan_monthly");
    await openPaywall(user);
    expect(screen.queryByText("Subscription")).toBeNull();
});

test("subscribing returns to Settings, which shows the plan", async () => {
    await openPaywall(await newUser(), "Upgrade");
    await tap(SUBSCRIBE);

    expect(await screen.findByText("Subscriber")).toBeVisible();
    expect(paywall()).toBeNull();
});

test("a double tap buys once", async () => {
    const { billing } = await openPaywall(await newUser());
    jest.spyOn(billing, "purchase");
    const button = screen.getByRole("button", { name: BUY_PACK });
    await act(async () => fireEvent.press(button));
    await act(async () => fireEvent.press(button));

    await screen.findByText("10 credits added.");
    expect(billing.purchase).toHaveBeenCalledTimes(1);
});

test("a refused purchase stays on the paywall with the store's message", async () => {
    const { billing } = await openPaywall(await newUser());
    billing.setOutcome("fail");
    await tap(BUY_PACK);

    expect(await screen.findByText("Your payment was declined.")).toBeVisible();
    expect(paywall()).toBeVisible();
});

test("a cancelled purchase says so, and is not an error", async () => {
    const { billing } = await openPaywall(await newUser());
    billing.setOutcome("cancel");
    await tap(BUY_PACK);

    await screen.findByText("Purchase cancelled. You haven't been charged.");
    expect(screen.queryByRole("alert")).toBeNull();
});

test("a pending purchase grants nothing until it is approved", async () => {
    const user = await newUser();
    const { billing } = await openPaywall(user);
    billing.setOutcome("pending");
    await tap(BUY_PACK);
    await screen.findByText(/waiting for approval/);
    expect((await user.get("/usage")).credits).toBe(0);

    await act(billing.approvePending);
    await waitFor(() => expect(paywall()).not.toBeOnTheScreen());
    expect(screen.getByText("10 credits")).toBeVisible();
});

test("nothing can be bought offline", async () => {
    await openPaywall(await newUser());
    goOffline();

    await screen.findByText("Offline. Buying needs a signal.");
    expect(screen.getByRole("button", { name: BUY_PACK })).toBeDisabled();
});

test("prices that fail to load can be tried again", async () => {
    const { billing } = await openApp(await newUser());
    jest.spyOn(billing, "getProducts").mockRejectedValueOnce(
        new Error("Can't reach the store."),
    );
    await tap(/^Settings/);
    await tap("Buy credits");
    await screen.findByText("Can't reach the store.");

    await tap("Try again");
    expect(await screen.findByText("$2.99")).toBeVisible();
});

test("a debt is explained before the next pack is bought", async () => {
    const user = await newUser();
    await sql("update users set credits = -4 where id = $1", [user.id]);
    await openPaywall(user);
    expect(await screen.findByText(/You owe 4 credits/)).toBeVisible();
});
