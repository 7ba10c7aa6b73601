// Whether a row and an item with a like title can be the same thing.
import { daysBetween } from "@tagworth/rules/dates";
import { isSold } from "@tagworth/rules/itemStatus";
import { isRemoved } from "@tagworth/rules/removals";
import { isPaymentFor } from "../amounts.js";

// Sellers often mark an item sold when they ship it or are paid.
export const DAYS_TO_RECORD_A_SALE = 7;

const TELLING_FIELDS = [
    "status",
    "soldDate",
    "soldPrice",
    "purchaseDate",
    "cost",
    "platform",
    "sku",
];

const agree = (stated, held) =>
    stated === undefined || held === null || stated === held;

export function couldBe(entry, item) {
    if (!isSold(entry.fields)) return isSamePurchase(entry, item);
    return isSold(item) ? isSameSale(entry, item) : couldHaveSold(entry, item);
}

export function closeness({ fields }, item) {
    return TELLING_FIELDS.filter(field => fields[field] === item[field]).length;
}

/** A purchase date alone proves little, since the app fills in the day that the item was added. */
function isOtherPurchase(fields, item) {
    return (
        !agree(fields.purchaseDate, item.purchaseDate) &&
        fields.cost !== item.cost
    );
}

function couldHaveSold({ fields }, item) {
    return (
        (item.purchaseDate === null || item.purchaseDate <= fields.soldDate) &&
        !isRemoved(item) &&
        !isOtherPurchase(fields, item) &&
        item.returns.every(
            ({ restock, date }) => !restock || date <= fields.soldDate,
        )
    );
}

function isSamePurchase({ fields, order, isUnitsLeft }, item) {
    if (
        !agree(fields.purchaseDate, item.purchaseDate) ||
        !agree(fields.cost, item.cost)
    )
        return false;
    if (!isSold(item)) return true;
    if (isUnitsLeft) return false;
    // A listing that is still active is of something in stock.
    if (fields.removalReason || (order && fields.status === "listed"))
        return false;

    // A list of purchases can supply the cost of a sale that a marketplace reported without one.
    const ownedSince = fields.purchaseDate ?? fields.listedDate;
    return ownedSince ? ownedSince <= item.soldDate : item.cost === null;
}

function isSameSale({ origin, order, fields }, item) {
    // One source never gives a sale two orders or two dates.
    const isReported = item.imports.some(
        earlier => earlier.origin === origin && earlier.saleId === item.saleId,
    );
    if (isReported && order) return false;
    if (!agree(fields.platform, item.platform) || isOtherPurchase(fields, item))
        return false;
    if (fields.soldDate === item.soldDate) return true;

    // Sellers often note what the buyer paid, shipping included.
    return (
        !isReported &&
        isPaymentFor(fields, item.soldPrice) &&
        Math.abs(daysBetween(fields.soldDate, item.soldDate)) <=
            DAYS_TO_RECORD_A_SALE
    );
}
