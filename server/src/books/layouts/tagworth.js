import { amount, currency, date, label, required, text } from "../columns.js";
import { sheetItemIn } from "./sheet.js";

/** Our own export, which writes these columns in this order. */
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
    },
    readOrder: rows =>
        rows.map(row => ({
            ...sheetItemIn(row),
            exportedId: row.id?.toLowerCase(),
        })),
};
