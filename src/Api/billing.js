import { PRODUCTS } from "@tagworth/rules/products";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccountScope, useServices, useSync } from "../Config/contexts";
import { keepDelivered, verifyPurchase } from "./billingReceipts";
import { isTransient } from "./failures";
import { useSetPending } from "./pendingPurchases";
import { USAGE_KEY, useUsage } from "./usage";

const LATE_PURCHASES_KEY = ["billing", "late"];

/** What the store sells here, in our order, each with its `price` and `priceText`. */
export function useProducts() {
    const { billing } = useServices();
    return useQuery({
        queryKey: ["billing", "products"],
        async queryFn() {
            const offers = await billing.getProducts();
            if (offers.length === 0)
                throw new Error("The store has nothing for sale right now.");
            return PRODUCTS.flatMap(product => {
                const offer = offers.find(({ id }) => id === product.id);
                return offer ? [{ ...product, ...offer }] : [];
            });
        },
    });
}

/**
 * Gives a function that sends purchases to the server, and gives each back with its `outcome`.
 * The store keeps a purchase until it is finished, so that comes last. A pending purchase is
 * sent too, so that the server can watch for its payment while the app is closed.
 */
function useDelivery() {
    const { billing } = useServices();
    const scope = useAccountScope();
    const { sync } = useSync();
    const queryClient = useQueryClient();
    const setPending = useSetPending();

    async function finish(purchase, outcome) {
        if (outcome === "granted") {
            await keepDelivered(scope, purchase);
            // Only a cursor from after the purchase can show that a restore has undone it.
            sync();
        }
        await billing.finish(purchase);
    }

    async function deliver(purchase) {
        const { outcome, usage } = await verifyPurchase(scope, purchase);
        await queryClient.cancelQueries({ queryKey: USAGE_KEY });
        queryClient.setQueryData(USAGE_KEY, usage);
        await setPending(purchase.productId, outcome === "pending");

        // The user has what they paid for. A purchase that fails to finish just comes round again.
        if (outcome !== "pending")
            await finish(purchase, outcome).catch(() => {});
        return outcome;
    }

    return async purchases => {
        const delivered = [];
        for (const purchase of purchases) {
            const outcome = await deliver(purchase).catch(error => {
                if (purchase.isPending) return "pending";
                if (isTransient(error)) throw error;
                return "refused";
            });
            delivered.push({ ...purchase, outcome });
        }
        return delivered;
    };
}

/** Buys a product. Gives its delivery's outcome, or "cancelled", "pending" or "unconfirmed". */
export function useBuy(accountId) {
    const { billing } = useServices();
    const deliverAll = useDelivery();
    const queryClient = useQueryClient();
    const setPending = useSetPending();

    return useMutation({
        async mutationFn(productId) {
            const { status, purchase } = await billing.purchase(
                productId,
                accountId,
            );
            if (status === "pending") await setPending(productId, true);
            if (!purchase) return status;
            try {
                const [{ outcome }] = await deliverAll([purchase]);
                return outcome;
            } catch {
                queryClient.invalidateQueries({ queryKey: LATE_PURCHASES_KEY });
                return "unconfirmed";
            }
        },
    });
}

/** Gives "restored", "other_account", "refused" or "nothing_to_restore". */
export function useRestore() {
    const { billing } = useServices();
    const deliverAll = useDelivery();

    return useMutation({
        async mutationFn() {
            const delivered = await deliverAll([
                ...(await billing.restore()),
                ...(await billing.unfinished()),
            ]);
            const outcomes = delivered.map(purchase => purchase.outcome);
            if (outcomes.includes("granted")) return "restored";
            if (outcomes.includes("other_account")) return "other_account";
            if (outcomes.includes("refused")) return "refused";
            return "nothing_to_restore";
        },
    });
}

/**
 * Delivers what a crash, a lost signal or a late approval left unfinished, and gives the purchases
 * granted. As a query, it runs at launch and whenever the user or the signal comes back.
 */
export function useLatePurchases() {
    const { billing } = useServices();
    const deliverAll = useDelivery();

    return useQuery({
        queryKey: LATE_PURCHASES_KEY,
        async queryFn() {
            const delivered = await deliverAll(await billing.unfinished());
            return delivered.filter(({ outcome }) => outcome === "granted");
        },
        staleTime: 0,
        retry: (failures, error) => isTransient(error),
    });
}

/** While the server sees a free account, shows it any subscription that the phone's store holds. */
export function useEntitlementCheck() {
    const { billing } = useServices();
    const deliverAll = useDelivery();
    const { data: usage } = useUsage();

    useQuery({
        queryKey: ["billing", "entitlements"],
        queryFn: async () => deliverAll(await billing.entitlements()),
        enabled: usage?.plan === "free",
    });
}
