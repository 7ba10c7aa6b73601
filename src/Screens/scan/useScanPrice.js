import { chargeFor, DEEP_SCAN_CREDITS } from "@tagworth/rules/allowance";
import { countText } from "@tagworth/rules/text";
import { useUsage } from "../../Api/usage";

/** What the next scan would take, to follow "Uses": "a scan", "1 credit" or "3 credits". */
export function useScanPrice(deep) {
    const { data: usage } = useUsage();
    const { from } = usage ? chargeFor(usage, deep) : {};

    if (deep && from !== "subscription")
        return countText(DEEP_SCAN_CREDITS, "credit");
    return from === "credit" ? "1 credit" : "a scan";
}
