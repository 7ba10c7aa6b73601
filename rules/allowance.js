export const FREE_SCANS = 3;
export const FAIR_USE_SCANS = 500;
export const DEEP_SCAN_CREDITS = 3;

/** What pays for the next scan, as `{ from, credits }`, or why nothing can, as `{ refusal }`. */
export function chargeFor({ plan, freeLeft, includedLeft, credits }, deep) {
    const isSubscriber = plan === "subscriber";
    const price = deep ? DEEP_SCAN_CREDITS : 1;

    if (isSubscriber && includedLeft > 0)
        return { from: "subscription", credits: 0 };
    if (!isSubscriber && !deep && freeLeft > 0)
        return { from: "free", credits: 0 };
    if (credits >= price) return { from: "credit", credits: price };

    if (isSubscriber) return { refusal: "fair_use_reached" };
    return { refusal: deep ? "deep_scan_locked" : "no_scans_left" };
}

/** How many standard scans the account can pay for. A debt of credits takes no monthly scan. */
export function scansLeft({ plan, freeLeft, includedLeft, credits }) {
    return (
        (plan === "subscriber" ? includedLeft : freeLeft) + Math.max(credits, 0)
    );
}
