import {
    amount,
    currency,
    date,
    label,
    required,
    text,
} from "../reading/columns.js";
import { sheetEntry } from "../sheets/sheetEntry.js";
import { meaningOf, REMOVALS } from "../sheets/statuses.js";

/** Our own export. */
export const tagworth = {
    name: "Tagworth export",
    signature: [
        "id",
        "purchase_date",
        "listed_date",
        "sold_price",
        "shipping_charged",
    ],
    columns: {
        id: label("id"),
        title: required(text("title")),
        category: text("category"),
        status: label("status"),
        cost: amount("cost"),
        purchaseDate: date("purchase_date"),
        source: text("source"),
        platform: text("platform"),
        listPrice: amount("list_price"),
        listedDate: date("listed_date"),
        soldPrice: amount("sold_price"),
        soldDate: date("sold_date"),
        fees: amount("fees"),
        shipping: amount("shipping"),
        shippingCharged: amount("shipping_charged"),
        notes: text("notes"),
        currency: currency("currency"),
        refund: amount("refunded"),
        removedDate: date("removed_date"),
        removalReason: label("removal_reason"),
        updatedAt: label("updated_at"),
        bin: text("bin"),
        sku: text("sku"),
        listings: text("listed_on"),
    },

    readOrder([row], { fileFields }) {
        const entry = sheetEntry(row);
        const removalReason = meaningOf(row.removalReason);
        if (entry.fields && REMOVALS.includes(removalReason)) {
            entry.fields.removalReason = removalReason;
            if (row.removedDate) entry.fields.removedDate = row.removedDate;
        }
        return [
            {
                ...entry,
                exportedId: row.id?.toLowerCase(),
                exportedVersion: row.updatedAt,
                fileFields,
            },
        ];
    },
};
