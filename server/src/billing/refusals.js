import { Refusal } from "../core/refusal.js";

export class InvalidReceipt extends Refusal {
    /** The reason is for the operator's log. The user never sees it. */
    constructor(reason) {
        super(
            400,
            "invalid_receipt",
            "The store doesn't recognise this purchase.",
        );
        this.reason = reason;
    }
}

/** A 503, so that the phone keeps the purchase and sends it again. */
export const storeNotSetUp = () =>
    new Refusal(
        503,
        "store_not_set_up",
        "Purchases can't be confirmed right now. Try again later.",
    );
