import { deliveredPurchases, verifyPurchase } from "../Api/billingReceipts.js";

/**
 * How the outbox gives purchases back to a server that was restored from a backup. Its entries are:
 * - "purchaseRestore": `{}`, for all of the phone's receipts
 * - "purchase": `{purchase}`, for one that could not be checked then
 *
 * @returns {Object<string, import("./sync/dispatcher.js").Sender>}
 */
export function purchaseSenders({ scope, billing, onCharge }) {
    const verify = purchase => verifyPurchase(scope, purchase).then(onCharge);

    /** Apple's receipt stays valid after a refund, so the refund goes in its place. */
    async function latestReceipts() {
        const refunded = await billing.refunded();
        const standing = (await deliveredPurchases(scope)).filter(
            ({ id }) => !refunded.some(refund => refund.id === id),
        );
        return [...refunded, ...standing];
    }

    async function sendAll(entry, outbox) {
        for (const purchase of await latestReceipts()) {
            const id = `purchase-${purchase.id}`;
            // It waits in another lane, so that a store that is down holds back no edit.
            await verify(purchase).catch(() =>
                outbox.add([{ type: "purchase", id, purchase }]),
            );
        }
    }

    return {
        purchaseRestore: { lane: "edits", followsRestore: true, send: sendAll },
        purchase: {
            lane: "photos",
            send: ({ purchase }) => verify(purchase),
            onRefused: (entry, error, outbox) => outbox.remove([entry]),
        },
    };
}
