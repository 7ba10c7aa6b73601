// What eBay's reports have in common.
import { amount } from "../reading/columns.js";

export const SKU = /^custom_label/;

export const SHIPPING_CHARGED = amount(
    "shipping_and_handling",
    "postage_and_packaging",
    "postage_and_handling",
);

/** An order of several items can have a row without a title that sums them up. */
export function summaryAndItems(rows) {
    const summary = rows.length > 1 ? rows.find(row => !row.title) : undefined;
    return { summary, items: rows.filter(row => row !== summary) };
}
