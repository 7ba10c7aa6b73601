import { isPlan, PACKS, PLANS } from "@tagworth/rules/products";
import {
    Linking,
    NativeEventEmitter,
    NativeModules,
    Platform,
} from "react-native";

const { StoreBilling } = NativeModules;

const SUBSCRIPTIONS_URL = Platform.select({
    ios: "https://apps.apple.com/account/subscriptions",
    android: "https://play.google.com/store/account/subscriptions",
});

// By the codes that both native modules reject with.
const MESSAGES = {
    network: "Can't reach the store. Check your connection and try again.",
    not_allowed:
        "This phone can't make purchases right now. Check your store account and its payment method.",
    not_for_sale: "This isn't for sale in your store right now.",
    already_owned:
        "Your store account already has this. Tap Restore purchases.",
};
const OTHER_FAILURE = "The store couldn't complete this. Try again.";

function reword(cause) {
    throw new Error(MESSAGES[cause.code] ?? OTHER_FAILURE, { cause });
}

const idsOf = products => products.map(product => product.id);

/** The Billing interface, on StoreKit 2 and Play Billing. docs/billing.md describes it. */
export const billing = {
    getProducts: () =>
        StoreBilling.getProducts(idsOf(PLANS), idsOf(PACKS)).catch(reword),
    purchase: (productId, accountId) =>
        StoreBilling.purchase(productId, isPlan(productId), accountId).catch(
            reword,
        ),
    restore: () => StoreBilling.restore().catch(reword),
    entitlements: () => StoreBilling.entitlements().catch(reword),
    unfinished: () => StoreBilling.unfinished().catch(reword),
    // The server asks Play about refunds itself.
    refunded: async () =>
        Platform.OS === "ios" ? StoreBilling.refunded().catch(reword) : [],
    finish: ({ id, productId }) =>
        StoreBilling.finish(id, isPlan(productId)).catch(reword),
    manageSubscription: () => Linking.openURL(SUBSCRIPTIONS_URL).catch(reword),

    onPurchasesChanged(listener) {
        const subscription = new NativeEventEmitter(StoreBilling).addListener(
            "purchasesChanged",
            listener,
        );
        return () => subscription.remove();
    },
};
