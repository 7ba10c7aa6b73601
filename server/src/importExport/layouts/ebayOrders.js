import {
    amount,
    count,
    date,
    label,
    required,
    text,
} from "../reading/columns.js";
import { reversalIn, sale, skipped, UNPAID } from "../reading/entries.js";
import { splitByPrice, totalOf } from "../amounts.js";
import { SHIPPING_CHARGED, SKU, summaryAndItems } from "./ebay.js";

// The older sales history says "Sale Price".
const UNIT_PRICE = /^(sold_for|sale_price)$/;

export const ebayOrders = {
    name: "eBay orders report",
    platform: "eBay",
    signature: ["sales_record_number", UNIT_PRICE],
    columns: {
        record: label("sales_record_number"),
        order: label("order_number"),
        status: label("order_status"),
        title: required(text("item_title")),
        sku: label(SKU),
        quantity: count("quantity"),
        unitPrice: amount(UNIT_PRICE),
        shippingCharged: SHIPPING_CHARGED,
        soldDate: required(date("sale_date")),
        paidOn: required(label("paid_on_date")),
    },
    orderOf: row => row.record,

    readOrder(rows) {
        const { summary, items } = summaryAndItems(rows);
        if (!rows.some(row => row.paidOn))
            return items.map(row =>
                skipped({ ...row, price: row.unitPrice }, UNPAID),
            );

        const prices = items.map(
            row => row.unitPrice && row.unitPrice * (row.quantity ?? 1),
        );
        const shipping = splitByPrice(
            summary?.shippingCharged ?? totalOf(items, "shippingCharged"),
            prices,
        );
        return items.map((row, index) => ({
            ...sale(row, {
                soldPrice: prices[index],
                shippingCharged: shipping[index],
            }),
            reversed: reversalIn(row.status ?? summary?.status),
            // The transaction report has the same sales, with their fees.
            isProvisional: true,
        }));
    },
};
