import { randomUUID } from "node:crypto";
import { addDays } from "@tagworth/rules/dates";
import { LAMP, SALE } from "../../server/test/support/seller.js";

/** Gives the account two notices, from a phone that had not heard of an item's sale. */
export async function addNotices(user) {
    const recordId = randomUUID();
    const base = { ...LAMP, title: "Oak mantel clock", currency: "USD" };
    await user.put(`/items/${recordId}`, { ...base, ...SALE });

    const staleEdit = fields => ({
        id: randomUUID(),
        kind: "items",
        action: "change",
        recordId,
        updatedAt: new Date().toISOString(),
        base,
        fields,
    });
    await user.post("/sync", {
        edits: [
            staleEdit({ ...SALE, soldPrice: SALE.soldPrice + 12_00 }),
            staleEdit({ purchaseDate: addDays(SALE.soldDate, 2) }),
        ],
    });
}
