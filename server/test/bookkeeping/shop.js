import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { pick } from "@tagworth/rules/lists";
import { sellerWithItem } from "../support/seller.js";

/** On a cost of 10.00 it made 26.00. */
export const DECEMBER_SALE = {
    status: "sold",
    soldDate: "2026-12-20",
    soldPrice: 40_00,
    shippingCharged: 5_00,
    fees: 5_00,
    shipping: 4_00,
};

export const JANUARY_RETURN = {
    date: "2027-01-04",
    refund: 45_00,
    feesRefunded: 4_60,
    returnPostage: 6_00,
    restock: true,
};

/** A new account whose one item sold in December, unless `fields` say otherwise. */
export async function openShop(server, fields = DECEMBER_SALE) {
    const shop = await sellerWithItem(server, fields);
    const { user, id: itemId } = shop;

    return {
        ...shop,
        takeBack: (changes, id = randomUUID()) =>
            user.put(`/returns/${id}`, {
                itemId,
                ...JANUARY_RETURN,
                ...changes,
            }),
        spend: expense =>
            user.put(`/expenses/${randomUUID()}`, {
                date: "2026-08-01",
                category: "supplies",
                ...expense,
            }),
        report: async year =>
            (await user.get(`/year-report?year=${year}`)).body,
    };
}

export function assertHas(record, expected) {
    assert.deepEqual(pick(record, Object.keys(expected)), expected);
}

export function assertFieldError({ status, body }, field) {
    assert.deepEqual([status, body.field], [400, field]);
}
