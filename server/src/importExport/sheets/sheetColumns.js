import { CellError } from "../../csv/cells.js";
import {
    amount,
    count,
    currency,
    date,
    label,
    percent,
    signedCount,
    text,
    tick,
    total,
    unsignedTotal,
} from "../reading/columns.js";
import { isStatusWord } from "./statuses.js";

// Sellers write "Donated" or "Not sold" where the sale would go.
const MAY_HOLD_STATUS = ["soldPrice", "soldDate", "platform", "listings"];

const unlessStatus = column => ({
    ...column,
    read: (cells, conventions) =>
        isStatusWord(cells[0]) ? null : column.read(cells, conventions),
});

/** A column in which an unreadable cell, such as a formula's #VALUE!, counts as blank. */
export const lenient = column => ({
    ...column,
    read(cells, conventions) {
        try {
            return column.read(cells, conventions);
        } catch (error) {
            if (error instanceof CellError) return null;
            throw error;
        }
    },
});

/** A home-made sheet's columns go by the field that each holds. */
const SHEET_COLUMNS = {
    title: text("title"),
    category: label("category"),
    status: label("status"),
    statusElsewhere: {
        ...text(...MAY_HOLD_STATUS),
        read: cells => cells.find(isStatusWord) ?? null,
    },
    isReturned: tick("isReturned"),
    isDonated: tick("isDonated"),
    quantity: signedCount("quantity"),
    quantitySold: signedCount("quantitySold"),
    quantityLeft: count("quantityLeft"),
    cost: amount("cost"),
    extraCost: total("extraCost"),
    totalCost: amount("totalCost"),
    purchaseDate: date("purchaseDate"),
    source: label("source"),
    bin: label("bin"),
    sku: label("sku"),
    listings: unlessStatus(label("listings")),
    platform: unlessStatus(label("platform")),
    listPrice: amount("listPrice"),
    listedDate: date("listedDate"),
    soldPrice: unlessStatus(amount("soldPrice")),
    soldTotal: amount("soldTotal"),
    paidTotal: amount("paidTotal"),
    discount: amount("discount"),
    soldDate: unlessStatus(date("soldDate")),
    fees: total("fees"),
    feePct: percent("feePct"),
    extraFees: total("extraFees"),
    feeCredit: amount("feeCredit"),
    shipping: total("shipping"),
    shippingCharged: amount("shippingCharged"),
    refund: amount("refund"),
    tax: lenient(total("tax")),
    profit: lenient(amount("profit")),
    payout: lenient(amount("payout")),
    total: lenient(amount("total")),
    currency: currency("currency"),
    notes: text("notes"),
};

export const sheetColumns = ({ unsigned }) => ({
    ...SHEET_COLUMNS,
    ...Object.fromEntries(unsigned.map(field => [field, unsignedTotal(field)])),
});

const ANY_AMOUNT = lenient(amount());

/** The amount in one cell of a table's row, or null. */
export const amountAt = ({ cells }, index, conventions) =>
    ANY_AMOUNT.read([cells[index] ?? ""], conventions);
