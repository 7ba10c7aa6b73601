import { Refusal } from "../core/refusal.js";

export const invalidReceipt = () =>
    new Refusal(
        400,
        "invalid_receipt",
        "The store doesn't recognise this purchase.",
    );

/** A 503, so that the phone keeps the purchase and sends it again. */
export const storeNotSetUp = () =>
    new Refusal(
        503,
        "store_not_set_up",
        "Purchases can't be confirmed right now. Try again later.",
    );
