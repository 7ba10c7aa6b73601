// A layout turns rows into entries, which are the same for every kind of file:
// - an item, `{line, fields}`, whose fields are only those that the file states. It can be
//   `reversed` ("Refunded"), or `isProvisional` if any other report of the sale knows better;
// - an adjustment to its order's sales, `{line, adjustment: {shipping, fees, refund, title}}`;
// - a row that is left out, `{line, title, skip}`, where `skip` is the reason.
import { SHEET_FIELDS } from "@tagworth/rules/books";
import { yearOf } from "@tagworth/rules/dates";
import { EARLIEST_DATE, LATEST_DATE } from "@tagworth/rules/fields";
import {
    BLANK_ITEM,
    brokenRule,
    ITEM_TEXT_LIMITS,
} from "@tagworth/rules/items";
import { MAX_AMOUNT } from "@tagworth/rules/money";
import { MAX_PLATFORM_NAME } from "@tagworth/rules/platforms";

const TEXT_LIMITS = { ...ITEM_TEXT_LIMITS, platform: MAX_PLATFORM_NAME };

// "Partially refunded", "No returns", or a "Return requested" that may yet be turned down.
const SALE_STILL_STANDS =
    /partial|request|pending|progress|denied|declined|\bnot?\b/i;
const NO_SOLD_DATE = "The sale has no date.";

export const UNPAID = "Unpaid";

export function item(row, fields) {
    const stated = {};
    for (const field in fields) {
        if (fields[field] !== null && fields[field] !== undefined)
            stated[field] = fields[field];
    }
    if (row.quantity > 1) stated.notes ??= `Quantity: ${row.quantity}`;
    return { line: row.line, fields: stated };
}

export function sale(row, fields) {
    return item(row, {
        status: "sold",
        title: row.title,
        soldPrice: row.price,
        soldDate: row.soldDate,
        ...fields,
    });
}

export function skipped({ line, title }, reason) {
    return { line, title, skip: reason };
}

/** "Cancelled" or "Refunded" if that is what an order's status says. */
export function reversalIn(status) {
    if (SALE_STILL_STANDS.test(status)) return undefined;
    if (/cancel|void/i.test(status)) return "Cancelled";
    return /refund|return/i.test(status) ? "Refunded" : undefined;
}

/** The entry, or its row left out if it would not make a valid item. */
export function validated(entry) {
    const { line, fields, reversed } = entry;
    const problem = fields && problemWith(fields);
    if (!problem) return entry;
    const reason = reversed ?? problem;
    return {
        ...skipped({ line, title: fields.title }, reason),
        needsSoldDate: reason === NO_SOLD_DATE,
    };
}

function problemWith(fields) {
    if (!fields.title) return "The row has no title.";
    if (fields.status === "sold") {
        if (fields.soldPrice === undefined) return "The sale has no price.";
        if (fields.soldDate === undefined) return NO_SOLD_DATE;
    }
    for (const field in fields) {
        const problem = problemWithValue(field, fields[field]);
        if (problem) return `${SHEET_FIELDS[field]} ${problem}.`;
    }
    const rule = brokenRule({ ...BLANK_ITEM, ...fields });
    return rule && `${rule.message}.`;
}

function problemWithValue(field, value) {
    if (typeof value === "number") {
        if (value < 0) return "can't be negative";
        return value > MAX_AMOUNT ? "is too large" : null;
    }
    if (field.endsWith("Date")) {
        return value < EARLIEST_DATE || value > LATEST_DATE
            ? `can't be in ${yearOf(value)}`
            : null;
    }
    return value.length > TEXT_LIMITS[field]
        ? `is longer than ${TEXT_LIMITS[field]} characters`
        : null;
}
