import { ITEM_TEXT_LIMITS } from "@tagworth/rules/items";
import { amount, date, label, required, text } from "../reading/columns.js";
import { dateOrderByCurrency } from "../reading/conventions.js";
import { sale } from "../reading/entries.js";
import { splitByPrice, sum, totalOf } from "../amounts.js";

/** The buyer's shipping cost pays for Depop's label and never reaches the seller. */
export const depop = {
    name: "Depop sales report",
    platform: "Depop",
    signature: ["date_of_sale", "time_of_sale", /^depop_/],
    columns: {
        soldDate: date("date_of_sale"),
        time: label("time_of_sale"),
        buyer: label("buyer"),
        title: required(text("description")),
        sku: label("sku"),
        category: label("category"),
        listedDate: date("date_of_listing"),
        price: required(amount("item_price")),
        fees: amount("depop_fee"),
        paymentFee: amount(/^(depop_payments|payment|paypal)_fee$/),
        boostingFee: amount("boosting_fee"),
        shipping: amount("usps_cost"),
        refund: amount("refunded_to_buyer_amount"),
        feesRefunded: amount("fees_refunded_to_seller"),
    },
    usualDateOrder: dateOrderByCurrency,
    orderOf: row => `${row.soldDate} ${row.time} ${row.buyer}`,

    readOrder(rows) {
        const order = storedOrderId(rows);
        const fees = ["fees", "paymentFee", "boostingFee"].map(field =>
            amountsOf(rows, field),
        );
        const shipping = amountsOf(rows, "shipping");
        const sales = rows.map((row, index) =>
            sale(row, {
                title: row.title && firstLine(row.title),
                category: row.category,
                listedDate: row.listedDate,
                fees: sum(fees.map(amounts => amounts[index])),
                shipping: shipping[index],
            }),
        );
        return [...sales, ...refundsIn(rows)].map(entry => ({
            ...entry,
            order,
        }));
    },
};

/** Orders have no id. This one leaves out the buyer, and the hour, which spreadsheets respell. */
function storedOrderId(rows) {
    const [{ soldDate, time }] = rows;
    const minute = /:\d\d/.exec(time)?.[0];
    return `${soldDate} ${minute} ${totalOf(rows, "price")}`;
}

/** An amount that only a bundle's first row has is for the whole bundle. */
function amountsOf(rows, field) {
    const amounts = rows.map(row => row[field]);
    const prices = rows.map(row => row.price);
    return amounts.includes(null)
        ? splitByPrice(sum(amounts), prices)
        : amounts;
}

/** The report gives no date for a refund. */
function refundsIn(rows) {
    const [{ line, soldDate: date }] = rows;
    const refund = Math.abs(totalOf(rows, "refund"));
    const fees = -Math.abs(totalOf(rows, "feesRefunded"));
    const adjustment = {
        refund,
        fees,
        date,
        note: "Refund",
        category: "other",
    };
    return refund > 0 ? [{ line, adjustment }] : [];
}

function firstLine(description) {
    return description
        .split(/[\r\n]/)[0]
        .slice(0, ITEM_TEXT_LIMITS.title)
        .toWellFormed()
        .trim();
}
