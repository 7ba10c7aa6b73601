import * as yup from "yup";
import { cents } from "./fields.js";

// 50,000 rows of the widest report, eBay's orders, take about 30 MB.
export const MAX_IMPORT_BYTES = 40_000_000;
export const MAX_IMPORT_ROWS = 100_000;

export const FILE_TOO_LARGE = `A file can be up to ${MAX_IMPORT_BYTES / 1_000_000} MB. Import a shorter period at a time.`;

export const flatCostSchema = yup.object({ flatCost: cents().nullable() });

/** What a column of a home-made sheet can hold. */
export const SHEET_FIELDS = {
    title: "Title",
    category: "Category",
    status: "Status",
    quantity: "Quantity",
    cost: "Cost",
    purchaseDate: "Purchase date",
    source: "Source",
    platform: "Platform",
    listPrice: "List price",
    listedDate: "Listed date",
    soldPrice: "Sold price",
    soldDate: "Sold date",
    fees: "Fees",
    shipping: "Shipping you paid",
    shippingCharged: "Shipping the buyer paid",
    currency: "Currency",
    notes: "Notes",
};

/** Several columns can hold one of these, and are added up. */
export const SUMMED_FIELDS = ["fees", "shipping"];

/** Each column's field, after giving `field` to one column and so taking it from any other. */
export function withColumnField(fields, column, field) {
    return fields.map((current, index) => {
        if (index === column) return field;
        return current === field && !SUMMED_FIELDS.includes(field)
            ? null
            : current;
    });
}

export function exportFileName(year) {
    return year ? `tagworth-sales-${year}.csv` : "tagworth-items.csv";
}
