// No store lists a pack once it is delivered, so the phone keeps its receipt in case a restored backup lacks it.
import { endpoints } from "../Config/endpoints.js";

const ROW = "deliveredPurchases/v2";
// Under the 30 days for which Play lists refunds, so that a restored server still learns of one.
const KEEP_MS = 28 * 24 * 60 * 60 * 1000;

/** Gives `{ outcome, usage }`. A purchase that is sent again credits once. */
export const verifyPurchase = ({ api }, purchase) =>
    api.post(endpoints.verifyPurchase, purchase);

export async function deliveredPurchases({ storage }) {
    const saved = JSON.parse(await storage.getItem(ROW)) ?? [];
    return saved.filter(
        ({ deliveredAt }) => Date.now() - deliveredAt < KEEP_MS,
    );
}

export async function keepDelivered(scope, purchase, deliveredAt = Date.now()) {
    const others = (await deliveredPurchases(scope)).filter(
        other => other.id !== purchase.id,
    );
    const delivered = [...others, { ...purchase, deliveredAt }];
    await scope.storage.setItem(ROW, JSON.stringify(delivered));
}
