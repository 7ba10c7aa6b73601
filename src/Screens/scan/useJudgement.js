import { compFigures } from "@tagworth/rules/compFigures";
import { platformFor } from "@tagworth/rules/platforms";
import { judge } from "@tagworth/rules/verdict";
import { useAccount } from "../../Api/account";
import { usePlatforms } from "../../Api/platforms";

export const VERDICT_LOOKS = {
    BUY: { tone: "gain", icon: "check-circle" },
    WAIT: { tone: "caution", icon: "clock" },
    PASS: { tone: "loss", icon: "x-circle" },
};

/**
 * A done scan's figures and verdict under the current settings. It is worked out on the phone so
 * that every change shows at once. Null until the platforms are known: guessed fees could say BUY.
 */
export function useJudgement(scan) {
    const account = useAccount();
    const { data: platforms } = usePlatforms();
    if (scan.status !== "done" || !platforms) return null;

    // A scan from a list has its figures but not its comps.
    const figures = scan.comps
        ? compFigures(scan.comps, scan.appraisedOn)
        : scan;
    const platform = platformFor(
        platforms,
        scan.platformId,
        account.defaultPlatformId,
    );
    const { askingPrice, currency, isGuess } = scan;
    return {
        figures,
        platform,
        ...judge({
            figures,
            askingPrice,
            platform,
            targets: account,
            currency,
            isGuess,
        }),
    };
}
