import { estimatedProfit } from "@tagworth/rules/itemFigures";
import { platformIdsOf } from "@tagworth/rules/itemFilters";
import { isSold } from "@tagworth/rules/itemStatus";
import { profitAfterReturns } from "@tagworth/rules/ledger";
import { platformFor, PLATFORMS, platformsIn } from "@tagworth/rules/platforms";
import { useMemo } from "react";
import { useAccount } from "../../stores/account";
import { useRecords } from "../../stores/records";
import { useItemReturns } from "./useItemReturns";

/** What the account's platforms mean for its items, each in its own currency. */
export function useItemPlatforms() {
    const { defaultPlatformId } = useAccount();
    const platforms = useRecords(PLATFORMS);
    const returnsOf = useItemReturns();

    return useMemo(() => {
        const byCurrency = {};
        const platformsOf = item =>
            (byCurrency[item.currency] ??= platformsIn(
                platforms,
                item.currency,
            ));
        const likelyPlatform = item =>
            platformFor(
                platformsOf(item),
                platformIdsOf(item)[0] ?? item.platformId,
                defaultPlatformId,
            );
        const nameOf = platformId =>
            platforms.find(({ id }) => id === platformId)?.name;
        return {
            platformsOf,
            likelyPlatform,
            nameOf,
            platformNames: item => platformIdsOf(item).map(nameOf),
            profitOrEstimate: item =>
                isSold(item)
                    ? profitAfterReturns(item, returnsOf(item))
                    : estimatedProfit(item, likelyPlatform(item)),
        };
    }, [platforms, defaultPlatformId, returnsOf]);
}
