import * as yup from "yup";
import { cents } from "./fields.js";
import { omit } from "./lists.js";
import { foldText } from "./text.js";

// Enough for the export of a full account, at 400 bytes an item.
export const MAX_IMPORT_BYTES = 80_000_000;
export const MAX_IMPORT_ROWS = 200_000;

export const FILE_TOO_LARGE = `A file can be up to ${MAX_IMPORT_BYTES / 1_000_000} MB. Import a shorter period at a time.`;

export const flatCostSchema = yup.object({ flatCost: cents().nullable() });

/** What a column of a home-made sheet can hold. */
export const SHEET_FIELDS = {
    title: "Title",
    category: "Category",
    status: "Status",
    isReturned: "Returned, yes or no",
    isDonated: "Donated, yes or no",
    quantity: "Quantity",
    quantitySold: "Quantity sold",
    quantityLeft: "Quantity in stock",
    cost: "Cost",
    extraCost: "Added to the cost",
    totalCost: "Cost with fees and shipping",
    purchaseDate: "Purchase date",
    source: "Source",
    bin: "Bin",
    sku: "SKU",
    platform: "Platform",
    listings: "Listed on",
    listPrice: "List price",
    listedDate: "Listed date",
    soldPrice: "Sold price",
    soldTotal: "Sold price with shipping",
    paidTotal: "Sold price with shipping and tax",
    discount: "Discount",
    soldDate: "Sold date",
    fees: "Fees",
    feePct: "Fee percentage",
    extraFees: "Added to the fees",
    feeCredit: "Fees given back",
    shipping: "Shipping you paid",
    shippingCharged: "Shipping the buyer paid",
    refund: "Refund",
    tax: "Sales tax the buyer paid",
    profit: "Profit, to check against",
    payout: "Payout, to check against",
    total: "Total, to check against",
    currency: "Currency",
    notes: "Notes",
};

/** Every field that an import can set on an item has a label here. */
export const FIELD_LABELS = {
    ...SHEET_FIELDS,
    removalReason: "Removed as",
    removedDate: "Removed on",
};

/** The answers to the questions that an import can ask, by the choice that holds each. */
export const ANSWERS = {
    rowKind: {
        sales: "Things I sold",
        stock: "Stock, at my list prices",
        purchases: "Things I bought",
        expenses: "Expenses",
    },
    unmarkedRows: {
        sold: "Sold",
        stock: "Still in stock",
        expenses: "Expenses",
    },
    dateOrder: { "month-first": "Month first", "day-first": "Day first" },
    amountsFor: { each: "Each one", row: "All of them together" },
    costFor: { bought: "All that I bought", sold: "Only those sold" },
    oppositeSigns: {
        charges: "I paid both",
        credits: "The smaller was given back",
    },
    soldCounts: { running: "All sold so far", new: "Only the new sales" },
    negativeRows: {
        refunds: "Refunds",
        expenses: "Expenses",
        skip: "Leave them out",
    },
    repeatedCharges: {
        same: "The same money: count it once",
        separate: "Different: count both",
    },
    unknownRows: {
        expenses: "Count them as expenses and credits",
        skip: "Leave them out",
    },
    mismatch: {
        fees: "Count it as fees",
        ignore: "Import the amounts as they are",
    },
};

/** Several columns can hold one of these, and are added up. */
export const SUMMED_FIELDS = [
    "extraCost",
    "fees",
    "extraFees",
    "shipping",
    "tax",
];

/** Each column's field, after giving `field` to one column and so taking it from any other. */
export function withColumnField(fields, column, field) {
    return fields.map((current, index) => {
        if (index === column) return field;
        return current === field && !SUMMED_FIELDS.includes(field)
            ? null
            : current;
    });
}

/** An import's choices after `changes`, less those that the changes make meaningless. */
export function withChoices(choices, changes) {
    if ("tab" in changes) return changes;
    return {
        ...omit(
            choices,
            "rowKind" in changes ? ["columns", "columnAnswers"] : [],
        ),
        ...changes,
    };
}

/** The items of `stock` that a sale could be of, those that share the most words with it first. */
export function stockToLink({ title, soldDate }, stock) {
    const wordsOf = text =>
        foldText(text)
            .replace(/['’]/g, "")
            .split(/[\s,./()-]+/)
            .filter(Boolean);
    const words = new Set(wordsOf(title));
    return stock
        .filter(
            ({ purchaseDate }) =>
                purchaseDate === null || purchaseDate <= soldDate,
        )
        .map(item => ({
            item,
            shared: wordsOf(item.title).filter(word => words.has(word)).length,
        }))
        .sort((a, b) => b.shared - a.shared)
        .map(({ item }) => item);
}

export function exportFileName(year) {
    return year ? `tagworth-sales-${year}.csv` : "tagworth-items.csv";
}
