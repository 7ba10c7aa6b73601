import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

export const LAMP = {
    title: "Brass lamp",
    cost: 10_00,
    purchaseDate: "2026-07-01",
};
export const SALE = {
    status: "sold",
    soldPrice: 40_00,
    soldDate: "2026-07-13",
};
export const LISTING = {
    status: "listed",
    listPrice: 45_00,
    listedDate: "2026-07-02",
};

export const minutesAgo = minutes =>
    new Date(Date.now() - minutes * 60_000).toISOString();

/** A new account with one item. `edit(changes)` sends changes to it, and `read()` reads it back. */
export async function sellerWithItem(server, fields) {
    const user = await server.signIn();
    const id = randomUUID();
    const address = `/items/${id}`;
    assert.equal((await user.put(address, { ...LAMP, ...fields })).status, 200);

    return {
        user,
        id,
        address,
        edit: changes => user.patch(address, changes),
        read: async () =>
            (await user.get("/items")).body.items.find(item => item.id === id),
    };
}
