/** What the dev API hands in for the real stores. It believes every receipt of the fake one. */
export const fakeStores = {
    fake: {
        async verify({ receipt }, now) {
            const { id, productId, accountId, purchasedAt, expiresAt } =
                JSON.parse(receipt);
            return {
                store: "fake",
                reference: id,
                productId,
                accountId,
                purchasedAt: new Date(purchasedAt),
                statedAt: now,
                expiresAt: expiresAt && new Date(expiresAt),
                isRevoked: false,
            };
        },
    },
};
