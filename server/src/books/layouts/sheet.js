import {
    amount,
    count,
    currency,
    date,
    label,
    text,
    total,
} from "../columns.js";
import { item, reversalIn, skipped, UNPAID } from "../entries.js";
import { unguardFormula } from "../formulas.js";

const UNPAID_STATUS = /unpaid|not paid|(awaiting|pending) payment/i;
const SOLD_STATUS = /^(sold|shipped|delivered|complete|(yes|y|true|x)$)/i;
const LISTED_STATUS = /^(listed|active|for sale)/i;
const UNLISTED_STATUS = /^(sourced|draft|unlisted|not listed)/i;
const PER_UNIT = /(^|_)(each|unit|per)(_|$)/;

/**
 * A home-made sheet, with a row an item. Its columns go by the field that each holds:
 * `fields[n]` is the field of the column whose heading reads as `names[n]`.
 */
export function sheetLayout(fields, names) {
    const perUnit = ["cost", "listPrice", "soldPrice"].filter(field =>
        PER_UNIT.test(names[fields.indexOf(field)]),
    );
    const forWholeRow = row => {
        const totals = perUnit.map(field => [
            field,
            row[field] && row[field] * (row.quantity || 1),
        ]);
        return { ...row, ...Object.fromEntries(totals) };
    };

    return {
        name: "Spreadsheet",
        columns: {
            title: text("title"),
            category: label("category"),
            status: label("status"),
            quantity: count("quantity"),
            cost: amount("cost"),
            purchaseDate: date("purchaseDate"),
            source: label("source"),
            platform: label("platform"),
            listPrice: amount("listPrice"),
            listedDate: date("listedDate"),
            soldPrice: amount("soldPrice"),
            soldDate: date("soldDate"),
            fees: total("fees"),
            shipping: total("shipping"),
            shippingCharged: amount("shippingCharged"),
            currency: currency("currency"),
            notes: text("notes"),
        },
        readOrder: rows => rows.map(forWholeRow).map(sheetItemIn),
    };
}

export function sheetItemIn(row) {
    if (UNPAID_STATUS.test(row.status)) return skipped(row, UNPAID);

    // A sheet with one price column keeps the asking price there until the item sells.
    if (LISTED_STATUS.test(row.status) && row.soldPrice && !row.soldDate) {
        return sheetItemIn({
            ...row,
            listPrice: row.listPrice ?? row.soldPrice,
            soldPrice: null,
        });
    }

    const status = statusOf(row);
    const entry = item(row, {
        title: unguardFormula(row.title),
        category: unguardFormula(row.category),
        source: unguardFormula(row.source),
        platform: unguardFormula(row.platform),
        notes: unguardFormula(row.notes),
        status,
        cost: spent(row.cost),
        purchaseDate: row.purchaseDate,
        listPrice: row.listPrice,
        listedDate: row.listedDate,
        soldPrice: status === "sold" ? row.soldPrice : null,
        soldDate: row.soldDate,
        fees: spent(row.fees),
        shipping: spent(row.shipping),
        shippingCharged: row.shippingCharged,
    });
    return { ...entry, reversed: reversalIn(row.status) };
}

function statusOf({ status, soldPrice, soldDate, listPrice }) {
    // A sold price of 0 alone is no sale: formulas put it in the rows of unsold items.
    if (SOLD_STATUS.test(status) || soldPrice || soldDate) return "sold";
    if (/^unsold/i.test(status)) return "unsold";
    return listPrice === null || UNLISTED_STATUS.test(status)
        ? "sourced"
        : "listed";
}

/** Ledgers write what was spent as a negative amount. */
function spent(cents) {
    return cents && Math.abs(cents);
}
