import { findProduct } from "@tagworth/rules/products";
import moment from "moment";
import { v4 as uuid } from "uuid";

/** A purchase as the Billing interface gives it. Its receipt is plain JSON that anyone could write. */
export function fakePurchase(productId, accountId) {
    const { period } = findProduct(productId);
    const id = uuid();
    const receipt = JSON.stringify({
        id,
        productId,
        accountId,
        purchasedAt: moment(),
        expiresAt: period ? moment().add(1, period) : null,
    });
    return { id, store: "fake", productId, receipt };
}
