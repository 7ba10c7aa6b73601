import { MONTH_FIRST } from "../../csv/cells.js";
import {
    amount,
    date,
    label,
    required,
    text,
    total,
} from "../reading/columns.js";
import { CANCELLED, reversalIn, sale } from "../reading/entries.js";
import { NET_COLUMN } from "../reading/reconcile.js";
import { movement } from "./movements.js";

/** The buyer's shipping fee pays for Mercari's label and never reaches the seller. */
export const mercari = {
    name: "Mercari sales report",
    platform: "Mercari",
    currencyIn: () => "USD",
    signature: ["item_id", "mercari_selling_fee"],
    columns: {
        listing: label("item_id"),
        status: required(label("order_status")),
        cancelledOn: label("canceled_date"),
        title: required(text("item_title")),
        soldDate: required(date("sold_date")),
        price: required(amount("item_price")),
        fees: total(
            "mercari_selling_fee",
            "payment_processing_fee",
            "payment_processing_fee_charged_to_seller",
            "penalty_fee",
        ),
        shipping: total("seller_shipping_fee", "shipping_adjustment_fee"),
        net: amount("net_seller_proceeds"),
    },
    ownTotal: NET_COLUMN,
    usualDateOrder: () => MONTH_FIRST,
    // The date tells a cancelled sale from a later sale of the same listing.
    orderOf: row => row.listing && `${row.listing} ${row.soldDate}`,

    readOrder: rows => rows.flatMap(entriesIn),
};

function entriesIn(row) {
    const reversed =
        reversalIn(row.status) ?? (row.cancelledOn ? CANCELLED : undefined);
    if (!reversed) {
        return {
            ...sale(row, { fees: row.fees, shipping: row.shipping }),
            isProvisional: !/complete/i.test(row.status),
        };
    }
    // Mercari gives its fees and the label back. What it keeps is a penalty.
    const entries = [{ ...sale(row, { fees: 0, shipping: 0 }), reversed }];
    if (row.net < 0)
        entries.push(
            movement(
                { ...row, type: "Penalty fee" },
                { net: row.net, reference: "penalty" },
            ),
        );
    return entries;
}
