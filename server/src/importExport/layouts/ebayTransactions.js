import { currencyMark } from "../../csv/cells.js";
import {
    amount,
    count,
    currency,
    date,
    label,
    required,
    total,
} from "../reading/columns.js";
import { sale } from "../reading/entries.js";
import { NET_COLUMN } from "../reading/reconcile.js";
import { splitByPrice, sum } from "../amounts.js";
import { SHIPPING_CHARGED, SKU, summaryAndItems } from "./ebay.js";
import { movement } from "./movements.js";

/** Money that leaves the seller is negative here. Labels, ads and refunds have rows of their own. */
export const ebayTransactions = {
    name: "eBay transaction report",
    platform: "eBay",
    signature: ["type", "order_number", "gross_transaction_amount"],
    columns: {
        type: label("type"),
        order: label("order_number"),
        soldDate: required(
            date("transaction_creation_date", "transaction_date"),
        ),
        title: required(label("item_title")),
        sku: label(SKU),
        quantity: count("quantity"),
        price: required(amount("item_subtotal")),
        shippingCharged: SHIPPING_CHARGED,
        fees: total(/^final_value_fee|_fee$/, "charity_donation"),
        gross: amount("gross_transaction_amount"),
        currency: currency("transaction_currency"),
        reference: label("reference_id"),
        description: label("description"),
        tax: amount("seller_collected_tax"),
        net: amount("net_amount"),
        payoutCurrency: label("payout_currency"),
    },
    ownTotal: {
        ...NET_COLUMN,
        compare: (rows, entries) =>
            rows.some(isConverted) ? null : NET_COLUMN.compare(rows, entries),
    },

    readOrder(rows) {
        const isSale = row => /^order/i.test(row.type);
        return [
            ...salesIn(rows.filter(isSale)),
            ...rows.filter(row => !isSale(row)).map(movementIn),
        ];
    },
};

function salesIn(rows) {
    const { summary, items } = summaryAndItems(rows);
    const amountsOf = field => {
        const own = items.map(row => row[field] ?? 0);
        const prices = items.map(row => row.price);
        return sum(own) === 0
            ? splitByPrice(summary?.[field] ?? 0, prices)
            : own;
    };

    const fees = amountsOf("fees");
    const shippingCharged = amountsOf("shippingCharged");
    return items.map((row, index) =>
        sale(row, {
            fees: Math.abs(fees[index]),
            shipping: 0,
            shippingCharged: shippingCharged[index],
        }),
    );
}

function movementIn(row) {
    const isRefund = /refund|claim|dispute/i.test(row.type);
    const net =
        (isConverted(row) ? null : row.net) ??
        sum([row.gross, isRefund ? row.fees : 0]);
    return movement(row, {
        net: net - sum([row.tax]),
        feesBack: net - (row.gross ?? net),
        reference: [row.soldDate, row.gross, row.reference],
    });
}

/** The net amount is in the payout's currency, and the others are in the sale's. */
function isConverted(row) {
    const marks = [row.payoutCurrency, row.currency]
        .filter(Boolean)
        .map(currencyMark);
    return new Set(marks).size > 1;
}
