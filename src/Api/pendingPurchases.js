// Purchases that await a parent's approval or a cash payment. The App Store lists none, so the phone keeps its own.
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useAccountScope } from "../Config/contexts";

const ROW = "pendingPurchases/v1";
const QUERY_KEY = ["billing", "pending"];
// Neither store says when one is declined or lapses. Google allows three days to pay, and Apple one to approve.
const LAPSES_MS = 3 * 24 * 60 * 60 * 1000;

async function readPending(storage) {
    const saved = JSON.parse(await storage.getItem(ROW)) ?? [];
    return saved.filter(({ askedAt }) => Date.now() - askedAt < LAPSES_MS);
}

/** The ids of the products whose purchase is pending. */
export function usePendingProductIds() {
    const { storage } = useAccountScope();
    const { data = [] } = useQuery({
        queryKey: QUERY_KEY,
        queryFn: () => readPending(storage),
        networkMode: "always",
    });
    return data.map(({ productId }) => productId);
}

/** Gives a function that notes whether a product's purchase is pending. */
export function useSetPending() {
    const { storage } = useAccountScope();
    const queryClient = useQueryClient();

    return async (productId, isPending) => {
        const others = (await readPending(storage)).filter(
            other => other.productId !== productId,
        );
        const pending = isPending
            ? [...others, { productId, askedAt: Date.now() }]
            : others;
        await storage.setItem(ROW, JSON.stringify(pending));
        queryClient.setQueryData(QUERY_KEY, pending);
    };
}
