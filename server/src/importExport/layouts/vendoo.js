import { pick } from "@tagworth/rules/lists";
import { amount, date, label, required, text } from "../reading/columns.js";
import { item, platformFields, reversalIn, sale } from "../reading/entries.js";

const OF_ANY_ROW = [
    "title",
    "category",
    "sku",
    "bin",
    "notes",
    "cost",
    "listPrice",
    "listedDate",
];

export const vendoo = {
    name: "Vendoo export",
    signature: ["listing_platforms", "sold_platform", "price_sold"],
    columns: {
        title: required(text("title")),
        status: required(label("status")),
        category: label("category"),
        sku: label("sku"),
        bin: label("warehouse_location"),
        notes: text("internal_notes"),
        cost: amount("cost_of_goods"),
        listPrice: amount("price"),
        listedDate: date("listed_date"),
        listings: label("listing_platforms"),
        price: amount("price_sold"),
        soldDate: required(date("sold_date")),
        soldOn: label("sold_platform"),
        fees: amount("marketplace_fees"),
        shipping: amount("shipping_expenses"),
    },
    readOrder: rows => rows.map(itemIn),
};

function itemIn(row) {
    const { fees, shipping, listPrice } = row;
    const listing = pick(row, OF_ANY_ROW);
    const reversed = reversalIn(row.status);
    if (/^sold/i.test(row.status) || row.soldDate || reversed) {
        return {
            ...sale(row, { ...listing, platform: row.soldOn, fees, shipping }),
            reversed,
        };
    }
    const status =
        /^(active|listed)/i.test(row.status) && listPrice !== null
            ? "listed"
            : "sourced";
    return item(row, {
        ...listing,
        status,
        ...platformFields(status, row.listings),
    });
}
