import { screen, waitFor } from "@testing-library/react-native";
import { createFakeBilling } from "../../dev/billing";
import { fakePurchase } from "../../dev/billing/receipts";
import { openApp, tap } from "../support/app";
import { newUser, sql } from "../support/backend";
import { goOffline, goOnline, wiredFetch } from "../support/signal";
import { BUY_PACK, buyBeforehand, openPaywall, payOnly } from "./steps";

afterEach(() => jest.spyOn(global, "fetch").mockRestore());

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

/** Gives the requests that reach the failing route. */
function failVerification() {
    const requests = [];
    jest.spyOn(global, "fetch").mockImplementation(async request => {
        if (!request.url.endsWith("/billing/verify"))
            return wiredFetch(request);
        requests.push(await request.json());
        return new Response(null, { status: 503 });
    });
    return requests;
}

/** Orders a pack as Google Play does for cash: with a receipt, before it is paid for. */
async function orderForCash() {
    const user = await newUser();
    const purchase = {
        ...fakePurchase("credits_10", user.id),
        isPending: true,
    };
    const { billing } = await openPaywall(user);
    jest.spyOn(billing, "purchase").mockResolvedValue({
        status: "pending",
        purchase,
    });
    await tap(BUY_PACK);
    return purchase;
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

test("a payment that the server has yet to confirm cannot be made again", async () => {
    const user = await newUser();
    await payOnly(user, "credits_10");
    failVerification();
    await openPaywall(user);

    await screen.findByText(/Your payment went through/);
    expect(screen.getByRole("button", { name: BUY_PACK })).toBeDisabled();
});

test("a pending purchase is sent to the server, which can then watch for its payment", async () => {
    const requests = failVerification();
    const purchase = await orderForCash();
    await waitFor(() => expect(requests).toEqual([purchase]));
});

test("a pending purchase that the server missed is not called paid", async () => {
    failVerification();
    await orderForCash();
    expect(
        await screen.findByText(/waiting for approval or payment/),
    ).toBeVisible();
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

test("a pack is credited again when a restored backup lacks it", async () => {
    const user = await newUser();
    await payOnly(user, "credits_10");
    await openApp(user);
    await screen.findByText("10 credits added.");

    goOffline();
    await sql("delete from purchases where user_id = $1", [user.id]);
    await sql("update users set credits = 0 where id = $1", [user.id]);
    await sql("delete from feed_cursors where user_id = $1", [user.id]);
    goOnline();
    await waitFor(async () =>
        expect((await user.get("/usage")).credits).toBe(10),
    );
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

test("Restore says when the server refused a receipt", async () => {
    const user = await newUser();
    const unknown = {
        ...fakePurchase("plan_monthly", user.id),
        store: "unknown",
    };
    const billing = { ...createFakeBilling(), restore: async () => [unknown] };

    await restoreInSettings(user, { billing });
    expect(await screen.findByText(/couldn't confirm/)).toBeVisible();
});

test("Restore says when there is nothing to restore", async () => {
    await restoreInSettings(await newUser());
    expect(await screen.findByText(/no subscription to restore/)).toBeVisible();
});
