// Amazon gives a seller's transactions in two layouts, where money that leaves the seller is negative,
// and their orders in a third.
import { negated } from "@tagworth/rules/money";
import { sum } from "../amounts.js";
import {
    amount,
    count,
    currency,
    date,
    label,
    required,
    total,
    utcDate,
} from "../reading/columns.js";
import { dateOrderByCurrency } from "../reading/conventions.js";
import { reversalIn, sale, skipped, UNPAID } from "../reading/entries.js";
import { NET_COLUMN } from "../reading/reconcile.js";
import { movement } from "./movements.js";

const STORE_CURRENCIES = new Map([
    ["amazon.com", "USD"],
    ["amazon.ca", "CAD"],
    ["amazon.co.uk", "GBP"],
    ["amazon.com.au", "AUD"],
    ["amazon.com.mx", "MXN"],
    ["amazon.in", "INR"],
    ...["de", "es", "fr", "ie", "it", "nl"].map(country => [
        `amazon.${country}`,
        "EUR",
    ]),
]);

const ORDER_ID = /^(amazon_)?order_id$/;

const AMAZON = {
    platform: "Amazon",
    ownTotal: NET_COLUMN,
    usualDateOrder: dateOrderByCurrency,
    readOrder: rows => rows.map(entryIn),
};

/** From Payments > Reports repository. */
export const amazonReport = {
    ...AMAZON,
    name: "Amazon transaction report",
    signature: ["settlement_id", "product_sales", "selling_fees"],
    columns: {
        type: required(label("type")),
        order: required(label("order_id")),
        soldDate: required(date("date_time")),
        title: required(label("description")),
        sku: label("sku"),
        quantity: count("quantity"),
        price: amount("product_sales"),
        shippingCharged: total(/^(shipping|postage|gift_?wrap)_credits$/),
        rebates: amount("promotional_rebates"),
        fees: total(/_fees$/, "other"),
        // The buyer pays the regulatory fee, and Amazon withholds it with the tax.
        tax: total(
            /(^|_)(tax|tcs|tds)(_|$)/,
            "regulatory_fee",
            "low_value_goods",
        ),
        net: required(amount("total")),
    },
    currencyIn({ names, rows }) {
        const column = names.indexOf("marketplace");
        return rows
            .map(({ cells }) =>
                STORE_CURRENCIES.get(cells[column]?.toLowerCase()),
            )
            .find(Boolean);
    },
};

/** From Payments > Transaction view. */
export const amazonView = {
    ...AMAZON,
    name: "Amazon transaction view",
    signature: ["total_product_charges", "amazon_fees"],
    columns: {
        type: required(label("transaction_type")),
        order: required(label("order_id")),
        soldDate: required(date("date")),
        title: required(label("product_details")),
        price: amount("total_product_charges"),
        shippingCharged: amount("other"),
        rebates: amount("total_promotional_rebates"),
        fees: amount("amazon_fees"),
        net: required(amount(/^total(_[a-z]{3})?$/)),
    },
};

/** From Orders > Order reports. Its amounts are for all of a row's units, and it has no fees. */
export const amazonOrders = {
    name: "Amazon orders report",
    platform: "Amazon",
    signature: [
        ORDER_ID,
        "purchase_date",
        "product_name",
        "ship_service_level",
    ],
    columns: {
        order: label(ORDER_ID),
        status: label("item_status"),
        orderStatus: label("order_status"),
        soldDate: utcDate("purchase_date"),
        title: label("product_name"),
        sku: label("sku"),
        quantity: count(/^quantity(_purchased|_shipped)?$/),
        price: required(amount("item_price")),
        discount: amount("item_promotion_discount"),
        shippingCharged: total("shipping_price", "gift_wrap_price"),
        shippingDiscount: amount("ship_promotion_discount"),
        currency: currency("currency"),
    },
    usualDateOrder: dateOrderByCurrency,
    readOrder: rows => rows.map(orderIn),
};

function orderIn(row) {
    if (/^pending/i.test(row.orderStatus)) return skipped(row, UNPAID);
    return {
        ...sale(row, {
            soldPrice: row.price && row.price - Math.abs(row.discount),
            shippingCharged:
                row.shippingCharged - Math.abs(row.shippingDiscount),
        }),
        reversed: reversalIn(`${row.status} ${row.orderStatus}`),
        // The transaction report has the same sales, with their fees.
        isProvisional: true,
    };
}

function entryIn(row) {
    const fees = row.fees ?? 0;
    if (!/^order( payment)?$/i.test(row.type) || !(row.price > 0)) {
        return movement(
            { ...row, description: row.title },
            {
                net: row.net - (row.tax ?? 0),
                feesBack: fees,
                reference: [row.soldDate, row.net],
            },
        );
    }
    // Most rebates are free shipping, so they come off the shipping before the price.
    const shippingLeft = sum([row.shippingCharged, row.rebates]);
    return sale(row, {
        soldPrice: row.price + Math.min(0, shippingLeft),
        shippingCharged: Math.max(0, shippingLeft),
        fees: negated(fees),
        shipping: 0,
    });
}
