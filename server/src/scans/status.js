import { Refusal } from "../core/refusal.js";

export function refuseIfPending({ status }) {
    if (status !== "pending") return;
    throw new Refusal(
        409,
        "pending",
        "This scan is still running. Try again in a moment.",
    );
}

export function refuseUnlessDone({ status }) {
    if (status === "done") return;
    throw new Refusal(409, "no_result", "This scan has no result yet.");
}
