import { MONTH_FIRST } from "../../csv/cells.js";
import { amount, date, label, required, text, total } from "../columns.js";
import { reversalIn, sale } from "../entries.js";

/** The buyer's shipping fee pays for Mercari's label and never reaches the seller. */
export const mercari = {
    name: "Mercari sales report",
    platform: "Mercari",
    currency: "USD",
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
    },
    usualDateOrder: () => MONTH_FIRST,
    // The date tells a cancelled sale from a later sale of the same listing.
    orderOf: row => row.listing && `${row.listing} ${row.soldDate}`,

    readOrder: rows =>
        rows.map(row => ({
            ...sale(row, { fees: row.fees, shipping: row.shipping }),
            reversed:
                reversalIn(row.status) ??
                (row.cancelledOn ? "Cancelled" : undefined),
            isProvisional: !/complete/i.test(row.status),
        })),
};
