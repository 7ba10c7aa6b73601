import { createAsyncStorage } from "@react-native-async-storage/async-storage";
import { moneyText } from "@tagworth/rules/money";
import { isPlan } from "@tagworth/rules/products";
import { fakePurchase } from "./receipts.js";

export const OUTCOMES = ["succeed", "cancel", "fail", "pending"];

const PRICES = {
    plan_monthly: 999,
    plan_yearly: 7999,
    credits_10: 299,
    credits_30: 699,
    credits_100: 1799,
};

/**
 * The Billing interface with no store behind it. `outcome` says how purchases end.
 * Like a real store, it remembers them across launches and accounts.
 */
export function createFakeBilling({ outcome = "succeed" } = {}) {
    const storage = createAsyncStorage("fake-store");
    const listeners = new Set();

    const save = (purchase, stage) =>
        storage.setItem(purchase.id, JSON.stringify({ ...purchase, stage }));

    async function purchasesAt(...stages) {
        const saved = await storage.getMany(await storage.getAllKeys());
        return Object.values(saved)
            .map(json => JSON.parse(json))
            .filter(purchase => stages.includes(purchase.stage));
    }

    async function subscriptions() {
        const paid = await purchasesAt("unfinished", "finished");
        return paid.filter(purchase => isPlan(purchase.productId));
    }

    return {
        getProducts: async () =>
            Object.entries(PRICES).map(([id, cents]) => ({
                id,
                price: cents / 100,
                priceText: moneyText(cents, "USD"),
            })),

        async purchase(productId, accountId) {
            if (outcome === "cancel") return { status: "cancelled" };
            if (outcome === "fail")
                throw new Error("Your payment was declined.");

            const purchase = fakePurchase(productId, accountId);
            if (outcome === "pending") {
                await save(purchase, "pending");
                return { status: "pending" };
            }
            await save(purchase, "unfinished");
            return { status: "bought", purchase };
        },

        restore: subscriptions,
        entitlements: subscriptions,
        unfinished: () => purchasesAt("unfinished"),
        refunded: async () => [],
        finish: purchase => save(purchase, "finished"),

        onPurchasesChanged(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        async manageSubscription() {
            throw new Error("The fake store has no subscriptions page.");
        },

        // The rest is for the developer, and no part of the interface.
        setOutcome(next) {
            outcome = next;
        },

        async approvePending() {
            for (const purchase of await purchasesAt("pending"))
                await save(purchase, "unfinished");
            listeners.forEach(listener => listener());
        },
    };
}
