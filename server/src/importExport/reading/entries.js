import { FIELD_LABELS } from "@tagworth/rules/importExport";
import { yearOf } from "@tagworth/rules/dates";
import { EARLIEST_DATE, LATEST_DATE } from "@tagworth/rules/fields";
import {
    BLANK_ITEM,
    brokenRule,
    ITEM_TEXT_LIMITS,
} from "@tagworth/rules/items";
import { rising } from "@tagworth/rules/lists";
import { MAX_AMOUNT } from "@tagworth/rules/money";
import { MAX_PLATFORM_NAME } from "@tagworth/rules/platforms";
import { costOf } from "../amounts.js";
import { platformsIn } from "../platformNames.js";

/**
 * What a layout makes of a row, the same for every kind of file. It has `fields`, an `adjustment`
 * or a reason to `skip` the row.
 *
 * @typedef {object} Entry
 * @property {number} line
 * @property {string} origin The marketplace, or else the kind of file.
 * @property {string} [order]
 * @property {string} [unknownType] The row's type, if only the seller can say what it means.
 *
 * Of an item:
 * @property {object} [fields] Only those that the file states. Its `platform` is a name, and its
 *     `listings` are the names of all that it is listed on.
 * @property {string} [reversed] CANCELLED or REFUNDED, if the row's status says so.
 * @property {number} [refund] What the item's own row says was refunded.
 * @property {{fees: number, shipping: number}} [included] The part of those fields that another
 *     report of the order gives as adjustments.
 * @property {boolean} [isProvisional] Any other report of the sale knows better.
 * @property {boolean} [isPurchase] Another row of the same file may sell the item.
 * @property {{soldDate: string, soldPrice: number}} [ifSold] The sale that a row of stock could be taken for.
 * @property {number} [unitsSold] How many an active listing has sold so far.
 * @property {string} [exportedId] The item's id, in our own export.
 *
 * Of a sheet's row that counts its units:
 * @property {number} [quantitySold] It may be a running count.
 * @property {boolean} [isSoldOut] That count is all that the row had.
 * @property {number} [lotCost] What the units sold and those left cost together.
 * @property {boolean} [isUnitsLeft] The entry is the row's unsold part.
 *
 * Of money on a row of its own:
 * @property {Adjustment} [adjustment]
 * @property {*} [reference] Tells it from the other adjustments of its order.
 * @property {boolean} [isRefundRow] It is from a sheet, and names its sale only by title.
 * @property {boolean} [isUnexplained] Only its minus sign suggests that it is a refund.
 *
 * Of a row that is left out:
 * @property {string} [skip]
 * @property {number} [amount] The money in it.
 * @property {boolean} [isNoItem] It was understood, and is about no item.
 *
 * Added by matching, or recalled from an earlier import:
 * @property {string} key The same for this row in any later file.
 * @property {string} [itemId] With `saleId`, `returnIds` and `expenseId`, the records that it made.
 * @property {string} [sheetId] The same in the rows of one sheet, as it grows.
 * @property {boolean} [wasOnlyRow] It was all that its sheet held.
 * @property {object} [soldBefore] The part of a running count and its amounts that earlier imports
 *     made into sales, with their `itemIds`.
 * @property {{soldDate: string, quantitySold: number}} [leftAfter] The count that left these units.
 * @property {string} [saleKey] The key of the sale that a refund row is for.
 * @property {boolean} [needsNoPlan] That sale is not in the file, and has had the refund already.
 * @property {number} [place] How many of its order's adjustments earlier imports had brought.
 * @property {Object<string, number>} [countedBy] The cents of its adjustment that other records count
 *     already, by each one's id or key.
 * @property {string} [countedAs] Those records in words, if this import found them.
 * @property {boolean} [isSeparate] The seller said that no other record counts it.
 * @property {string[]} [separateFrom] The expenses that the seller said are other money.
 * @property {boolean} [mayBeMisread] It was read as a sheet's row before version 1.2.
 * @property {boolean} [isClosed] Its order was refunded in an import from before there were returns.
 *
 * @typedef {object} Adjustment Money on a row of its own. A credit is negative.
 * @property {string} date
 * @property {string} note
 * @property {string} category Its expense's category, if no sale takes it.
 * @property {string} [title] The item that a refund is for.
 * @property {number} [refund]
 * @property {number} [fees]
 * @property {boolean} [isSellingFee] Its `fees` are the marketplace's main ones, and so replace an estimate.
 * @property {number} [shipping]
 * @property {number} [returnPostage]
 * @property {number} [other]
 */

const TEXT_LIMITS = { ...ITEM_TEXT_LIMITS, platform: MAX_PLATFORM_NAME };

// "Partially refunded", "No returns", or a "Return requested" that may yet be turned down.
const SALE_STILL_STANDS =
    /partial|request|pending|progress|denied|declined|\bnot?\b/i;
const NO_SOLD_DATE = "The sale has no date.";
const FUTURE_SALE = "The sale is dated in the future.";

/** The `origin` of every home-made sheet. */
export const SHEET = "Spreadsheet";

export const UNPAID = "Unpaid";
export const CANCELLED = "Cancelled";
export const REFUNDED = "Refunded";

export const bySoldDate = (a, b) =>
    rising(a.fields.soldDate ?? "", b.fields.soldDate ?? "");

export const quantityNote = units => `Quantity: ${units}`;

export function item(row, fields) {
    const stated = {};
    for (const field in fields) {
        if (fields[field] !== null && fields[field] !== undefined)
            stated[field] = fields[field];
    }
    if (row.quantity > 1) stated.notes ??= quantityNote(row.quantity);
    return { line: row.line, fields: stated };
}

export function sale(row, fields) {
    return item(row, {
        status: "sold",
        title: row.title,
        sku: row.sku,
        soldPrice: row.price,
        soldDate: row.soldDate,
        ...fields,
    });
}

/** An item's `platform` and `listings`, from the cell that says where it was listed. */
export function platformFields(status, listedOn, platform) {
    const listings = platformsIn(listedOn);
    if (status === "listed" && listings.length > 0)
        return { platform: platform ?? listings[0], listings };
    // Of several platforms, any could have made the sale.
    return {
        platform: platform ?? (listings.length === 1 ? listings[0] : null),
    };
}

export function skipped(row, reason) {
    const amount = row.isForeign
        ? null
        : row.price || row.soldPrice || row.net || row.cost || row.fees;
    return {
        line: row.line,
        title: row.title,
        skip: reason,
        amount: amount || undefined,
    };
}

export const noItem = (row, reason) => ({
    ...skipped(row, reason),
    isNoItem: true,
});

/** CANCELLED or REFUNDED if that is what an order's status says. */
export function reversalIn(status) {
    if (SALE_STILL_STANDS.test(status)) return undefined;
    if (/cancel|void/i.test(status)) return CANCELLED;
    return /refund|return/i.test(status) ? REFUNDED : undefined;
}

/** The entry, or its row left out if it would not make a valid record. */
export function validated(entry, latestDate) {
    const { line, fields, adjustment, reversed } = entry;
    if (
        adjustment &&
        !(adjustment.date >= EARLIEST_DATE && adjustment.date <= latestDate)
    ) {
        return skipped(
            { line, title: adjustment.note, net: costOf(adjustment) },
            "The row has no date, or one in the future.",
        );
    }
    if (!fields) return entry;

    const problem =
        reversed && fields.status !== "sold"
            ? reversed
            : problemWith(fields, latestDate);
    if (!problem) return entry;
    const reason = reversed ?? problem;
    return {
        ...skipped({ line, ...fields }, reason),
        needsSoldDate: [NO_SOLD_DATE, FUTURE_SALE].includes(reason),
    };
}

function problemWith(fields, latestDate) {
    if (!fields.title) return "The row has no title.";
    if (fields.status === "sold") {
        if (fields.soldPrice === undefined) return "The sale has no price.";
        if (fields.soldDate === undefined) return NO_SOLD_DATE;
        if (fields.soldDate > latestDate) return FUTURE_SALE;
    }
    for (const field in fields) {
        const problem = problemWithValue(field, fields[field]);
        if (problem) return `${FIELD_LABELS[field]} ${problem}.`;
    }
    const rule = brokenRule({
        ...BLANK_ITEM,
        removedDate: fields.removalReason ? latestDate : null,
        ...fields,
    });
    return rule && `${rule.message}.`;
}

function problemWithValue(field, value) {
    if (typeof value === "number") {
        if (value < 0) return "can't be negative";
        return value > MAX_AMOUNT ? "is too large" : null;
    }
    if (field === "listings") {
        return value.some(name => name.length > MAX_PLATFORM_NAME)
            ? `has a name of over ${MAX_PLATFORM_NAME} characters`
            : null;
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
