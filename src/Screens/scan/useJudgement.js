import { PLATFORMS, platformsIn } from "@tagworth/rules/platforms";
import { judgeScan } from "@tagworth/rules/scanJudgement";
import { useMemo } from "react";
import { useAccount } from "../../stores/account";
import { useLoadState, useRecords } from "../../stores/records";

export const VERDICT_LOOKS = {
    BUY: { tone: "gain", icon: "check-circle" },
    WAIT: { tone: "caution", icon: "clock" },
    PASS: { tone: "loss", icon: "x-circle" },
};

/**
 * Gives a function that judges a done scan, or a waiting one by its earlier result. The phone does
 * this so that every change shows at once. It gives null until the platforms are known, since
 * guessed fees could say BUY.
 */
export function useJudge() {
    const account = useAccount();
    const platforms = useRecords(PLATFORMS);
    const { isLoaded } = useLoadState(PLATFORMS);

    return useMemo(() => {
        const byCurrency = {};
        return scan => {
            const result = scan.earlierResult ?? scan;
            if (result.status !== "done" || !isLoaded) return null;
            byCurrency[result.currency] ??= platformsIn(
                platforms,
                result.currency,
            );
            return judgeScan(result, account, byCurrency[result.currency]);
        };
    }, [account, platforms, isLoaded]);
}

export const useJudgement = scan => useJudge()(scan);
