import {
    amount,
    count,
    currency,
    label,
    required,
    text,
    total,
    utcDate,
} from "../reading/columns.js";
import { CANCELLED, noItem, sale, skipped } from "../reading/entries.js";
import { NET_COLUMN } from "../reading/reconcile.js";
import { isKnownMovement, movement } from "./movements.js";

const CREDIT = /\b(tip|bonus|referral|reimbursement)\b/i;

const costIn = row => row.unitCost && row.unitCost * (row.quantity || 1);

/** The weekly report. Its shipping fee is what the seller paid: a buyer's shipping never reaches them. */
export const whatnotEarnings = {
    name: "Whatnot earnings report",
    platform: "Whatnot",
    signature: ["transaction_type", "transaction_amount", "post_coupon_price"],
    columns: {
        type: label("transaction_type"),
        order: required(label("order_id")),
        reference: label("ledger_transaction_id"),
        soldDate: required(utcDate("order_placed_at_utc")),
        completedOn: utcDate("transaction_completed_at_utc"),
        title: required(text("listing_title")),
        category: label("product_category"),
        sku: label("sku"),
        quantity: count("quantity_sold"),
        unitCost: amount("cost_of_goods"),
        price: amount("post_coupon_price"),
        fees: total(/commission|processing_fee/),
        shipping: amount("shipping_fee", "seller_shipping_charge"),
        net: amount("transaction_amount"),
        currency: currency("transaction_currency"),
    },
    ownTotal: NET_COLUMN,
    readOrder: (rows, { choices }) =>
        rows.map(row => transactionIn(row, choices)),
};

function transactionIn(row, { unknownRows }) {
    const type = inWords(row.type ?? "No type");
    const fees = Math.abs(row.fees);
    const shipping = Math.abs(row.shipping);
    const isOrder = type === "Order earnings";
    const isGiveaway = isOrder && !row.price && row.net <= 0;
    const isUnknown = !isKnownMovement(type) && !CREDIT.test(type);
    const paysLikeASale =
        row.price > 0 && row.net === row.price - fees - shipping;
    if (isOrder ? !isGiveaway : isUnknown && paysLikeASale) {
        return sale(row, {
            category: row.category,
            cost: costIn(row),
            fees,
            shipping,
        });
    }

    const soldDate = row.completedOn ?? row.soldDate;
    const entry = movement(
        { ...row, soldDate, type: isGiveaway ? "Giveaway" : type },
        {
            net: row.net,
            feesBack: fees,
            reference: [row.reference ?? soldDate, row.net],
        },
    );
    if (!isUnknown || entry.skip) return entry;
    return {
        ...(unknownRows === "skip"
            ? skipped(row, `Left out: ${type}.`)
            : entry),
        unknownType: type,
    };
}

/** "ORDER_REFUND" → "Order refund". */
function inWords(type) {
    return (
        type[0].toUpperCase() + type.slice(1).toLowerCase().replaceAll("_", " ")
    );
}

/** One show's orders, without their fees. */
export const whatnotShow = {
    name: "Whatnot show report",
    platform: "Whatnot",
    signature: ["order_numeric_id", "cancelled_or_failed"],
    columns: {
        order: label("order_numeric_id"),
        failure: label("cancelled_or_failed"),
        soldDate: required(utcDate("placed_at")),
        title: required(text("product_name")),
        sku: label("sku"),
        quantity: count("product_quantity"),
        unitCost: amount("cost_per_item"),
        price: required(amount("original_item_price", "sold_price")),
        coupon: amount("coupon_price"),
    },
    readOrder: rows => rows.map(showOrderIn),
};

function showOrderIn(row) {
    if (row.price === 0) return noItem(row, "Not a sale: Giveaway.");
    return {
        ...sale(row, {
            soldPrice: row.price && row.price - (row.coupon ?? 0),
            cost: costIn(row),
        }),
        reversed: row.failure ? CANCELLED : undefined,
        // The earnings report has the same sales, with their fees.
        isProvisional: true,
    };
}
