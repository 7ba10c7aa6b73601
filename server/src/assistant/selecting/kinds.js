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
 * @property {string} lacks The words that these rows have no field for.
 * @property {(summary) => object[]} all
 * @property {(row) => string} dateOf The date that a period applies to.
 * @property {string} [datedBy] The tag of a period that is said to apply to that date.
 * @property {string} [verb] What the owner did on that date.
 */

export const boughtOn = item => item.purchaseDate ?? item.presumedPurchaseDate;

// "On sales", "from my eBay sales", "for my May eBay sales".
const ON_SALES =
    "sale|flip:attached filter:attached+[sale|flip] filter:attached+filter+[sale|flip]";

export const SALES = {
    noun: "sale",
    tag: "sell",
    allows: `${ON_SALES} sell:implied sell:selling goods|filter|what|which|show|category+[sell:describing] [sell]+limit|loss|profitable`,
    lacks: "held|expenseName|note",
    all: ({ lines }) => lines,
    dateOf: line => line.soldDate,
};

const ITEM_FIELDS =
    "name|items|binName|boughtIn|listedIn|limit|loss|profitable|noCost|weekdayName|platform|source|brand|weekday";

/** Expenses belong to no one item, so what is left after them cannot be split. */
export const WHOLE_BUSINESS = {
    ...SALES,
    lacks: `${ITEM_FIELDS}|category|expenseName|note`,
};

export const RETURNS = {
    ...SALES,
    noun: "return",
    tag: "return",
    allows: `${ON_SALES} return:implied return:attached:plural`,
    lacks: `${SALES.lacks}|limit|profitable`,
    all: ({ lines }) => lines.filter(isReturn),
};

export const PURCHASES = {
    noun: "item",
    tag: "buy",
    verb: "bought",
    datedBy: "boughtIn",
    allows: "buy:implied",
    lacks: "platformName|platform|expenseName|note|sale|flip|loss|profitable",
    all: ({ items }) => items,
    dateOf: boughtOn,
};

export const LISTINGS = {
    noun: "item",
    tag: "list",
    verb: "listed",
    datedBy: "listedIn",
    allows: "list",
    lacks: "expenseName|note|sale|flip|loss|profitable",
    all: ({ items }) => items.filter(item => item.listedDate !== null),
    dateOf: item => item.listedDate,
};

export const STOCK = {
    noun: "item",
    tag: "stock",
    allows: "held list",
    lacks: `${LISTINGS.lacks}|period|weekdayName|weekday|unit|trend|earlier`,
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
    allows: "expense:implied",
    lacks: ITEM_FIELDS,
    all: ({ expenses }) => expenses,
    dateOf: expense => expense.date,
};
