/** A subscriber who has run out already has the plan, so they are offered credits. */
export function paywallParams(reason) {
    return {
        reason,
        focus: reason === "fair_use_reached" ? "credits" : "plans",
    };
}
