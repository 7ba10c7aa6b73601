import { MONTH_FIRST } from "../../csv/cells.js";
import { amount, date, label, required, text } from "../columns.js";
import { reversalIn, sale, skipped } from "../entries.js";
import { sum } from "../amounts.js";

export const poshmark = {
    name: "Poshmark sales report",
    platform: "Poshmark",
    signature: ["order_price", "seller_shipping_discount"],
    columns: {
        order: required(label("order_id")),
        status: label("order_status"),
        title: required(text("listing_title")),
        category: label("category"),
        cost: amount("cost_price"),
        listedDate: date("listing_date"),
        soldDate: required(date("order_date")),
        price: amount("order_price"),
        shippingDiscount: amount("seller_shipping_discount"),
        labelUpgrade: amount("upgraded_shipping_label_fee"),
        earnings: required(amount("net_earnings", "your_earnings")),
    },
    derivesFees: true,
    usualDateOrder: () => MONTH_FIRST,
    orderOf: row => row.order,
    readOrder: rows => rows.map(saleIn),
};

function saleIn(row) {
    const reversed = reversalIn(row.status);
    if (row.earnings === null && !reversed)
        return skipped(row, "The sale has no earnings.");

    const fields = {
        category: row.category,
        cost: row.cost,
        listedDate: row.listedDate,
        // The shipping discount comes out of the earnings. A heavier label is paid for separately.
        fees: row.price - sum([row.shippingDiscount, row.earnings]),
        shipping: sum([row.shippingDiscount, row.labelUpgrade]),
    };
    return { ...sale(row, fields), reversed };
}
