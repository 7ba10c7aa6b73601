import { chargeFor } from "@tagworth/rules/allowance";
import { countText } from "@tagworth/rules/text";
import { isOutOfScans } from "../../../Api/failures";
import { useUsage } from "../../../Api/usage";
import { useSearchAgain } from "../../../stores/scans";
import { useOfferScans } from "../useOfferScans";
import { useScanPrice } from "../useScanPrice";

/**
 * The ways to search again on a scan. `running` is the search under way, or null. If one needs a
 * scan and none is left, the paywall opens, and the search runs after a purchase there.
 */
export function useSearch({ id, deep, chargedFrom, correctionsLeft }, onFound) {
    const offerScans = useOfferScans();
    const price = useScanPrice(deep);
    const { data: usage } = useUsage();
    const { mutate, isPending, error, variables } = useSearchAgain(id);
    const isFree = chargedFrom !== null && correctionsLeft > 0;
    const canPay = Boolean(usage) && !chargeFor(usage, deep).refusal;

    const run = search =>
        mutate(search, {
            onSuccess: onFound,
            onError: failure =>
                isOutOfScans(failure) &&
                offerScans({
                    reason: failure.code,
                    deep,
                    resume: () => run(search),
                }),
        });

    return {
        byTitle: title => run({ title }),
        byBarcode: () => run({ forgetsTitle: true }),
        inCondition: condition => run({ condition }),
        retry: () => run(variables),
        running: isPending ? variables : null,
        isRunning: isPending,
        error,
        /** It was refused for want of scans, and some have arrived since. */
        isNowPaidFor: isOutOfScans(error) && canPay,
        /** What a search under another title would cost. */
        costText: isFree
            ? `${countText(correctionsLeft, "free correction")} left for this scan.`
            : `Uses ${price} only if it finds sales.`,
    };
}
