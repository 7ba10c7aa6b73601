import { negated } from "@tagworth/rules/money";
import { sum } from "../amounts.js";
import { amount, date, total } from "../reading/columns.js";
import { sale } from "../reading/entries.js";
import { ebayTransactions } from "./ebayTransactions.js";

/** The transaction report's orders, with each one's labels, ad fees and refunds in its own row. */
export const ebayEarnings = {
    ...ebayTransactions,
    name: "eBay order earnings report",
    signature: ["order_creation_date", "order_number", "order_earnings"],
    columns: {
        ...ebayTransactions.columns,
        soldDate: date("order_creation_date"),
        discount: amount("discount"),
        gross: amount("gross_amount"),
        laterFees: total(/^promoted_listing.*_fee$/, "payment_dispute_fee"),
        labels: amount("shipping_labels", "postage_labels"),
        refund: amount("refunds"),
        net: amount("order_earnings"),
        cost: amount("your_cost"),
    },
    readOrder: rows => rows.map(saleIn),
};

function saleIn(row) {
    const isDiscountInPrice =
        row.gross === sum([row.price, row.shippingCharged, row.tax]);
    const shipping = negated(row.labels ?? 0);
    return {
        ...sale(row, {
            soldPrice:
                row.price &&
                row.price - (isDiscountInPrice ? 0 : Math.abs(row.discount)),
            cost: row.cost ? Math.abs(row.cost) : null,
            fees: negated(row.fees ?? 0),
            shipping,
            shippingCharged: row.shippingCharged,
        }),
        refund: Math.abs(row.refund) || undefined,
        included: { fees: Math.abs(row.laterFees), shipping },
    };
}
