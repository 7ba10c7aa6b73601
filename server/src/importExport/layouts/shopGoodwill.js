import { MONTH_FIRST } from "../../csv/cells.js";
import { splitByPrice, sum } from "../amounts.js";
import {
    amount,
    count,
    date,
    label,
    required,
    text,
    total,
} from "../reading/columns.js";
import { item } from "../reading/entries.js";

/** What the seller bought. An item costs its price and its share of tax, shipping and handling. */
export const shopGoodwill = {
    name: "ShopGoodwill orders",
    signature: ["item_end_time", "item_price", "handling_price"],
    columns: {
        order: label("order_number"),
        title: required(text("item")),
        category: label("category"),
        quantity: count("quantity"),
        purchaseDate: required(date("order_date", "payment_date")),
        price: amount("item_price"),
        extras: total(
            "tax",
            "additional_fee",
            "shipping_price",
            "handling_price",
            "donation",
        ),
        payment: amount("payment_amount"),
    },
    currencyIn: () => "USD",
    usualDateOrder: () => MONTH_FIRST,

    ownTotal: {
        field: "payment",
        isAfterFees: false,
        compare(rows, entries) {
            if (rows[0].payment === null || entries.some(entry => entry.skip))
                return null;
            const ours = sum(entries.map(entry => entry.fields.cost));
            const payments = rows.map(row => row.payment);
            return {
                stated: payments[0] === ours ? ours : sum(payments),
                ours,
            };
        },
    },

    readOrder(rows) {
        const costs = costsOf(rows);
        return rows.map((row, index) => ({
            ...item(row, {
                status: "sourced",
                title: row.title,
                category: row.category?.split(">")[0].trim(),
                source: "ShopGoodwill",
                purchaseDate: row.purchaseDate,
                cost: costs[index],
            }),
            ifSold: { soldDate: row.purchaseDate, soldPrice: row.price },
        }));
    },
};

/** The payment shows whether an order's rows each repeat its extras, or each have their own. */
function costsOf(rows) {
    const [{ payment, extras }] = rows;
    const prices = rows.map(row => row.price * (row.quantity || 1));
    const shares =
        payment === sum([...prices, extras])
            ? splitByPrice(extras ?? 0, prices)
            : rows.map(row => row.extras);
    return prices.map((price, index) => sum([price, shares[index]]));
}
