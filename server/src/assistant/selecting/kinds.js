import { isReturn } from "@tagworth/rules/ledger";
import { isRemoved } from "@tagworth/rules/removals";
import { isInStock } from "@tagworth/rules/stock";

/**
 * The records that a measure is taken over.
 *
 * @typedef {object} RowKind
 * @property {string} noun
 * @property {string} tag The word that names these rows in a follow-up.
 * @property {string} allows The words that say no more than "these rows".
 * @property {string} lacks The filters and groups that these rows have no field for.
 * @property {(summary) => object[]} all
 * @property {(row) => string} dateOf The date that a period applies to.
 * @property {string} [datedBy] The tag of a period that is said to apply to that date.
 * @property {string} [verb] What the owner did on that date.
 */

export const boughtOn = item => item.purchaseDate ?? item.presumedPurchaseDate;

export const SALES = {
    noun: "sale",
    tag: "sell",
    allows: "sell sale flip",
    lacks: "held|expenseName|note",
    all: ({ lines }) => lines,
    dateOf: line => line.soldDate,
};

const ITEM_FIELDS =
    "name|items|binName|boughtIn|listedIn|limit|loss|profitable|noCost|free|weekdayName|platform|source|brand|weekday";

/** Expenses belong to no one item, so what is left after them cannot be split. */
export const WHOLE_BUSINESS = {
    ...SALES,
    lacks: `${ITEM_FIELDS}|category|expenseName|note`,
};

export const RETURNS = {
    ...SALES,
    noun: "return",
    tag: "return",
    allows: "return refund sale",
    lacks: `${SALES.lacks}|limit|profitable`,
    all: ({ lines }) => lines.filter(isReturn),
};

export const PURCHASES = {
    noun: "item",
    tag: "buy",
    verb: "bought",
    datedBy: "boughtIn",
    allows: "buy",
    lacks: "platformName|platform|expenseName|note|loss|profitable",
    all: ({ items }) => items,
    dateOf: boughtOn,
};

export const LISTINGS = {
    noun: "item",
    tag: "list",
    verb: "listed",
    datedBy: "listedIn",
    allows: "list",
    lacks: "expenseName|note|loss|profitable",
    all: ({ items }) => items.filter(item => item.listedDate !== null),
    dateOf: item => item.listedDate,
};

export const STOCK = {
    noun: "item",
    tag: "stock",
    allows: "held list",
    lacks: `${LISTINGS.lacks}|period|otherPeriod|weekdayName|weekday|unit|trend|earlier`,
    all: ({ items }) => items.filter(isInStock),
    dateOf: boughtOn,
};

export const REMOVALS = {
    noun: "item",
    lacks: PURCHASES.lacks,
    tag: "removed",
    allows: "gone",
    all: ({ items }) => items.filter(isRemoved),
    dateOf: item => item.removedDate,
};

export const EXPENSES = {
    noun: "expense",
    tag: "expense",
    allows: "expense",
    lacks: ITEM_FIELDS,
    all: ({ expenses }) => expenses,
    dateOf: expense => expense.date,
};
