import { MONTH_FIRST } from "../../csv/cells.js";
import {
    amount,
    count,
    currency,
    date,
    label,
    required,
    text,
    total,
} from "../reading/columns.js";
import { sale, skipped, UNPAID } from "../reading/entries.js";
import { splitByPrice, totalOf } from "../amounts.js";

export const etsy = {
    name: "Etsy sold order items report",
    platform: "Etsy",
    signature: ["listing_id", "item_total", "order_id"],
    columns: {
        order: label("order_id"),
        title: required(text("item_name")),
        soldDate: required(date("sale_date")),
        paidOn: required(label("date_paid")),
        sku: label("sku"),
        quantity: count("quantity"),
        price: amount("item_total"),
        discount: total("discount_amount", "inperson_discount"),
        shippingCharged: amount("order_shipping", "order_delivery"),
        shippingDiscount: amount("shipping_discount", "delivery_discount"),
        currency: currency("currency"),
    },
    usualDateOrder: () => MONTH_FIRST,

    readOrder(rows) {
        if (!rows.some(row => row.paidOn))
            return rows.map(row => skipped(row, UNPAID));

        // The first row carries the discount and the shipping of the whole order.
        const prices = rows.map(row => row.price);
        const discounts = splitByPrice(totalOf(rows, "discount"), prices);
        const shipping = splitByPrice(
            Math.max(
                0,
                totalOf(rows, "shippingCharged") -
                    totalOf(rows, "shippingDiscount"),
            ),
            prices,
        );
        return rows.map((row, index) =>
            sale(row, {
                soldPrice: row.price && row.price - discounts[index],
                shippingCharged: shipping[index],
            }),
        );
    },
};
