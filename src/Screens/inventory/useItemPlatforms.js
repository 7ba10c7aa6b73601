import { estimatedProfit, itemProfit } from "@tagworth/rules/itemFigures";
import { platformFor } from "@tagworth/rules/platforms";
import { useMemo } from "react";
import { useAccount } from "../../Api/account";
import { usePlatforms } from "../../Api/platforms";

/** What the account's platforms mean for its items. */
export function useItemPlatforms() {
    const { defaultPlatformId } = useAccount();
    const { data } = usePlatforms();

    return useMemo(() => {
        const platforms = data ?? [];
        const likelyPlatform = item =>
            platformFor(platforms, item.platformId, defaultPlatformId);
        // Until the platforms have loaded, an estimate would use the wrong fees.
        const estimateOf = item =>
            data ? estimatedProfit(item, likelyPlatform(item)) : null;
        return {
            platforms,
            likelyPlatform,
            platformName: item =>
                platforms.find(({ id }) => id === item.platformId)?.name,
            profitOrEstimate: item => itemProfit(item) ?? estimateOf(item),
        };
    }, [data, defaultPlatformId]);
}
