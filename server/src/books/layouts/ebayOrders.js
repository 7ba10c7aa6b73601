import { amount, count, date, label, required, text } from "../columns.js";
import { reversalIn, sale, skipped, UNPAID } from "../entries.js";
import { splitByPrice, sum } from "../amounts.js";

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
        quantity: count("quantity"),
        unitPrice: amount(UNIT_PRICE),
        shippingCharged: amount(
            "shipping_and_handling",
            "postage_and_packaging",
            "postage_and_handling",
        ),
        soldDate: required(date("sale_date")),
        paidOn: required(label("paid_on_date")),
    },
    orderOf: row => row.order ?? row.record,

    readOrder(rows) {
        // An order of several items has a row without a title that sums them up.
        const summary = rows.length > 1 && rows.find(row => !row.title);
        const items = rows.filter(row => row !== summary);
        if (!rows.some(row => row.paidOn))
            return items.map(row => skipped(row, UNPAID));

        const prices = items.map(
            row => row.unitPrice && row.unitPrice * (row.quantity ?? 1),
        );
        const shipping = splitByPrice(
            summary?.shippingCharged ??
                sum(items.map(row => row.shippingCharged)),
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
