import { screen } from "@testing-library/react-native";
import { createFakeBilling } from "../../dev/billing";
import { openApp, tap } from "../support/app";
import { newUser } from "../support/backend";
import { goOffline, goOnline } from "../support/signal";
import { BUY_PACK, buyBeforehand, openPaywall, payOnly } from "./steps";

async function buyAsTheSignalDrops() {
    const user = await newUser();
    const phone = await openPaywall(user);
    let closeStoreSheet;
    jest.spyOn(phone.billing, "purchase").mockReturnValue(
        new Promise(resolve => (closeStoreSheet = resolve)),
    );
    await tap(BUY_PACK);

    const purchase = await payOnly(user, "credits_10");
    goOffline();
    closeStoreSheet({ status: "bought", purchase });
    await screen.findByText(/Your payment went through/);
    return phone;
}

async function restoreInSettings(user, overrides) {
    await openApp(user, overrides);
    await tap(/^Settings/);
    await tap("Restore purchases");
}

test("a purchase made just before a crash is credited at the next launch", async () => {
    const user = await newUser();
    await payOnly(user, "credits_10");
    const { billing } = await openApp(user);

    await screen.findByText("10 credits added.");
    expect(screen.getByText("13 scans left")).toBeVisible();
    expect(await billing.unfinished()).toEqual([]);
});

test("a purchase is not finished before the server has credited it", async () => {
    const { billing } = await buyAsTheSignalDrops();
    expect(await billing.unfinished()).toHaveLength(1);
});

test("a purchase that lost the signal is credited when it returns", async () => {
    await buyAsTheSignalDrops();
    goOnline();
    expect(await screen.findByText("10 credits added.")).toBeVisible();
});

test("a receipt that the server refuses does not hold up the next", async () => {
    const user = await newUser();
    const paid = await payOnly(user, "credits_10");
    const billing = createFakeBilling();
    jest.spyOn(billing, "unfinished").mockResolvedValue([
        { ...paid, store: "unknown" },
        paid,
    ]);

    await openApp(user, { billing });
    expect(await screen.findByText("13 scans left")).toBeVisible();
});

test("a subscription that the phone already knows of needs no Restore", async () => {
    const deleted = await newUser();
    await buyBeforehand(deleted, "plan_monthly");
    await deleted.delete("/account");

    await openApp(await newUser());
    expect(await screen.findByText("500 scans left")).toBeVisible();
});

test("Restore brings a deleted account's subscription to the new one", async () => {
    const deleted = await newUser();
    await buyBeforehand(deleted, "plan_monthly");
    await deleted.delete("/account");

    const billing = { ...createFakeBilling(), entitlements: async () => [] };
    await restoreInSettings(await newUser(), { billing });
    expect(await screen.findByText("Subscriber")).toBeVisible();
});

test("Restore says when the subscription is another account's", async () => {
    await buyBeforehand(await newUser(), "plan_monthly");
    await restoreInSettings(await newUser());
    expect(await screen.findByText(/another Tagworth account/)).toBeVisible();
});

test("Restore says when there is nothing to restore", async () => {
    await restoreInSettings(await newUser());
    expect(await screen.findByText(/no subscription to restore/)).toBeVisible();
});
