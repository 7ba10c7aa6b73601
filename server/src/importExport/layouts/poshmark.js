import { MONTH_FIRST } from "../../csv/cells.js";
import { amount, date, label, required, text } from "../reading/columns.js";
import { reversalIn, sale, skipped } from "../reading/entries.js";
import { NET_COLUMN } from "../reading/reconcile.js";
import { sum } from "../amounts.js";

export const poshmark = {
    name: "Poshmark sales report",
    platform: "Poshmark",
    signature: ["order_price", "seller_shipping_discount"],
    columns: {
        order: required(label("order_id")),
        status: label("order_status"),
        title: required(text("listing_title")),
        sku: label("sku"),
        category: label("category"),
        cost: amount("cost_price"),
        listedDate: date("listing_date"),
        soldDate: required(date("order_date")),
        price: amount("order_price"),
        shippingDiscount: amount("seller_shipping_discount"),
        paidApart: amount("upgraded_shipping_label_fee"),
        net: required(amount("net_earnings", "your_earnings")),
    },
    ownTotal: NET_COLUMN,
    usualDateOrder: () => MONTH_FIRST,
    readOrder: rows => rows.map(saleIn),
};

function saleIn(row) {
    const reversed = reversalIn(row.status);
    if (row.net === null && !reversed)
        return skipped(row, "The sale has no earnings.");

    const fields = {
        category: row.category,
        cost: row.cost,
        listedDate: row.listedDate,
        // The shipping discount comes out of the earnings. A heavier label is paid for separately.
        fees: row.price - sum([row.shippingDiscount, row.net]),
        shipping: sum([row.shippingDiscount, row.paidApart]),
    };
    // A reversed order costs the seller nothing.
    if (reversed) Object.assign(fields, { fees: 0, shipping: 0 });
    return { ...sale(row, fields), reversed };
}
