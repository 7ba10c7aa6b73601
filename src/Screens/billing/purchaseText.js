import { findProduct, isPlan } from "@tagworth/rules/products";

const NOTICES = {
    cancelled: {
        tone: "info",
        message: "Purchase cancelled. You haven't been charged.",
    },
    unconfirmed: {
        tone: "caution",
        message:
            "Your payment went through. We'll add your purchase as soon as we can confirm it.",
    },
    refused: {
        tone: "loss",
        message:
            "We couldn't confirm this purchase. We'll try again when you next open Tagworth.",
    },
    ended: {
        tone: "loss",
        message: "This purchase has expired or was refunded.",
    },
    other_account: {
        tone: "loss",
        message:
            "This purchase belongs to another Tagworth account. Sign in to that one to use it.",
    },
    restored: { tone: "gain", message: "Your purchases are restored." },
    nothing_to_restore: {
        tone: "info",
        message: "This store account has no subscription to restore.",
    },
};

/** What to say about a finished Buy or Restore, as a Notice's props, if anything. */
export function noticeFor({ data: outcome, error }) {
    return error ? { tone: "loss", message: error.message } : NOTICES[outcome];
}

export function pendingText(productId) {
    const { name } = findProduct(productId);
    const purchase = isPlan(productId)
        ? `Your ${name.toLowerCase()} plan`
        : `Your pack of ${name}`;
    return `${purchase} is waiting for approval or payment.`;
}

export function grantedText(productId) {
    return isPlan(productId)
        ? "Your subscription is active."
        : `${findProduct(productId).name} added.`;
}

/** "$9.99 a month", or "$2.99" for a pack. */
export function billedText({ priceText, period }) {
    return period ? `${priceText} a ${period}` : priceText;
}
