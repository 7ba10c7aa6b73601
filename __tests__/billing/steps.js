import { screen } from "@testing-library/react-native";
import { createFakeBilling } from "../../dev/billing";
import { openApp, tap } from "../support/app";

export const SUBSCRIBE = "Subscribe for $9.99 a month";
export const BUY_PACK = "Buy 10 credits for $2.99";

export const paywall = () =>
    screen.queryByRole("heading", { name: "Get more scans" });

/** Opens the paywall from a row of Settings. */
export async function openPaywall(user, row = "Buy credits") {
    const phone = await openApp(user);
    await tap(/^Settings/);
    await tap(new RegExp(`^${row}`));
    await screen.findByText("Credit packs");
    return phone;
}

/** Pays at this phone's store, and stops there as a crash would. */
export async function payOnly(user, productId) {
    const { purchase } = await createFakeBilling().purchase(productId, user.id);
    return purchase;
}

/** Buys at this phone's store before the app opens. */
export async function buyBeforehand(user, productId) {
    const purchase = await payOnly(user, productId);
    await user.post("/billing/verify", purchase);
    await createFakeBilling().finish(purchase);
}
