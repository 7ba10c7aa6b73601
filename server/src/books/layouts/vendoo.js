import { amount, date, label, required, text } from "../columns.js";
import { item, reversalIn, sale } from "../entries.js";

export const vendoo = {
    name: "Vendoo export",
    signature: ["listing_platforms", "sold_platform", "price_sold"],
    columns: {
        title: required(text("title")),
        status: required(label("status")),
        category: label("category"),
        notes: text("internal_notes"),
        cost: amount("cost_of_goods"),
        listPrice: amount("price"),
        listedDate: date("listed_date"),
        listedOn: label("listing_platforms"),
        price: amount("price_sold"),
        soldDate: required(date("sold_date")),
        soldOn: label("sold_platform"),
        fees: amount("marketplace_fees"),
        shipping: amount("shipping_expenses"),
    },
    readOrder: rows => rows.map(itemIn),
};

function itemIn(row) {
    const {
        title,
        category,
        notes,
        cost,
        listPrice,
        listedDate,
        fees,
        shipping,
    } = row;
    const listing = { title, category, notes, cost, listPrice, listedDate };
    const reversed = reversalIn(row.status);
    if (/^sold/i.test(row.status) || row.soldDate || reversed) {
        return {
            ...sale(row, { ...listing, platform: row.soldOn, fees, shipping }),
            reversed,
        };
    }
    return item(row, {
        ...listing,
        status:
            /^(active|listed)/i.test(row.status) && listPrice !== null
                ? "listed"
                : "sourced",
        // An item has one platform, so one that is cross-listed has none until it sells.
        platform: row.listedOn?.includes(",") ? null : row.listedOn,
    });
}
