import {
    amount,
    count,
    currency,
    date,
    label,
    required,
    total,
} from "../columns.js";
import { sale, skipped } from "../entries.js";
import { splitByPrice, sum } from "../amounts.js";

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
        quantity: count("quantity"),
        price: required(amount("item_subtotal")),
        shippingCharged: amount(
            "shipping_and_handling",
            "postage_and_packaging",
            "postage_and_handling",
        ),
        fees: total(/^final_value_fee|_fee$/, "charity_donation"),
        gross: amount("gross_transaction_amount"),
        currency: currency("transaction_currency"),
        reference: label("reference_id"),
    },
    orderOf: row => row.order,

    readOrder(rows) {
        const isSale = row => /^order/i.test(row.type);
        return [
            ...salesIn(rows.filter(isSale)),
            ...rows.filter(row => !isSale(row)).map(adjustmentIn),
        ];
    },
};

function salesIn(rows) {
    // An order of several items can have a row without a title that sums them up.
    const summary = rows.length > 1 && rows.find(row => !row.title);
    const items = rows.filter(row => row !== summary);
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

function adjustmentIn(row) {
    const adjustment = row.order && row.gross && amountsIn(row);
    if (!adjustment) {
        const type = row.type ?? "No type";
        return skipped(
            { line: row.line, title: row.title ?? type },
            `Not a sale: ${type}.`,
        );
    }
    return {
        line: row.line,
        reference: [row.soldDate, row.gross, row.reference],
        adjustment,
    };
}

function amountsIn({ type, gross, fees, title }) {
    if (/label/i.test(type)) return { shipping: -gross };
    if (/fee/i.test(type)) return { fees: -gross };
    if (/refund|claim|dispute/i.test(type) && gross < 0) {
        return { refund: -gross, fees: -(fees ?? 0), title };
    }
    return null;
}
