// "Date, Item, Price" could list what was sold, what is for sale or what was bought.
import { SUMMED_FIELDS } from "@tagworth/rules/importExport";
import { reversalIn } from "../reading/entries.js";
import { PRICE_FIELDS } from "./rowAmounts.js";
import { isSaleType, meaningOf } from "./statuses.js";

const SAYS_SOLD = /\b(sold|sales?|sell|out|revenue|income|money in)\b/;
// A shop's stock list has one of these too.
const PRICE_TAG = /\b((re)?sales?|sell(ing)?) price\b/;
const SELLING_FEE =
    /\b(final value|fvf|commission|(ebay|etsy|depop|poshmark|mercari|platform|marketplace|selling|seller) fees?)\b/;

// Columns are guessed as if the rows were sales. For other rows, these fields change.
const NOT_SOLD = {
    soldDate: "purchaseDate",
    shippingCharged: null,
    feePct: null,
    quantitySold: null,
    refund: null,
    payout: null,
    profit: null,
};
const BOUGHT = {
    ...NOT_SOLD,
    soldPrice: "cost",
    soldTotal: "cost",
    paidTotal: "cost",
    fees: "extraCost",
    shipping: "extraCost",
    shippingCharged: "extraCost",
    tax: "extraCost",
    platform: "source",
};
const FIELD_CHANGES = {
    sales: {},
    stock: {
        ...NOT_SOLD,
        soldPrice: "listPrice",
        soldTotal: "listPrice",
        paidTotal: "listPrice",
        tax: "extraCost",
    },
    purchases: BOUGHT,
    expenses: BOUGHT,
};

/** "sales" for a sheet that has any, "stock" or "expenses" for one that can have none, or null if it doesn't show. */
export function rowKindShownBy(columns) {
    const columnOf = field => columns.find(column => column.field === field);
    const price = PRICE_FIELDS.map(columnOf).find(Boolean);
    const date = columnOf("soldDate");
    const statuses = columnOf("status")?.cells ?? [];

    const showsSales =
        statuses.some(status => /^\P{L}*(sold|sale|sell)\b/iu.test(status)) ||
        statuses.some(isSaleType) ||
        [date, columnOf("status")].some(column =>
            SAYS_SOLD.test(column?.words),
        ) ||
        (SAYS_SOLD.test(price?.words) && !PRICE_TAG.test(price.words));
    const suggestsSales =
        columnOf("profit") ||
        columnOf("payout") ||
        PRICE_TAG.test(price?.words) ||
        columns.some(
            ({ words }) =>
                SELLING_FEE.test(words) ||
                /^(buyer|customer)( name)?$/.test(words),
        );
    if (showsSales || (price && date && suggestsSales)) return "sales";

    const isForSale = status =>
        ["listed", "inStock", "unsold"].includes(meaningOf(status));
    if (statuses.length > 0 && statuses.every(isForSale)) return "stock";
    if (/\bexpenses?\b/.test(columnOf("title")?.words)) return "expenses";
    if (date || suggestsSales) return null;
    // Beside a cost, a price without a date is the asking price.
    if (columnOf("cost")) return "stock";
    return price || columns.some(column => column.isMoney && !column.field)
        ? null
        : "stock";
}

export const isUnmarked = status => !meaningOf(status) && !reversalIn(status);

/**
 * Where only a status tells a sheet's sales from its stock, the first priced row whose status
 * doesn't, as `{line, status}`.
 */
export function firstUnmarkedRow(columns, rows) {
    const [status, price, date] = ["status", "soldPrice", "soldDate"].map(
        field => columns.findIndex(column => column.field === field),
    );
    const onlyStatusTells =
        ![status, price, date].includes(-1) &&
        columns[status].cells.some(
            cell => /\bsold\b/i.test(cell) || isSaleType(cell),
        ) &&
        !/\b(sold|sale|order)\b/.test(
            `${columns[date].words} ${columns[status].words}`,
        ) &&
        (!SAYS_SOLD.test(columns[price].words) ||
            PRICE_TAG.test(columns[price].words));
    const row =
        onlyStatusTells &&
        rows.find(
            ({ cells }) =>
                /[1-9]/.test(cells[price]) && isUnmarked(cells[status]),
        );
    return row ? { line: row.line, status: row.cells[status] } : null;
}

/** The columns, with the fields that they hold in rows of that kind. */
export function columnsFor(rowKind, columns) {
    const changes = FIELD_CHANGES[rowKind];
    function changed(field) {
        if (!(field in changes)) return field;
        const isTaken =
            !SUMMED_FIELDS.includes(changes[field]) &&
            columns.some(column => column.field === changes[field]);
        return isTaken ? null : changes[field];
    }
    return columns.map(column => ({
        ...column,
        field: changed(column.field),
        alternatives: column.alternatives.map(changed),
    }));
}
