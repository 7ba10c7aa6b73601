import * as yup from "yup";
import {
    earlierListingsAfter,
    MOST_EARLIER_LISTINGS,
} from "./earlierListings.js";
import {
    calendarDate,
    cents,
    centsOrZero,
    currencyCode,
    flag,
    id,
    instant,
    mapOf,
    text,
} from "./fields.js";
import {
    deriveSale,
    mergeItemChange,
    mergeItemCopy,
    presumedItem,
} from "./itemMerge.js";
import { isSold, STATUS_NAMES, whyNotMoved } from "./itemStatus.js";
import { problemWithListedDate } from "./listedDates.js";
import { listedOnAfter } from "./listings.js";
import { firstProblem, recordKind } from "./records/kind.js";
import {
    isRemoved,
    problemWithRemoval,
    REMOVAL_REASONS,
    REMOVAL_RULES,
} from "./removals.js";
import { RETURNED_ITEM_RULES } from "./returnRules.js";

const ITEM_STATUSES = Object.keys(STATUS_NAMES);

export const ITEM_TEXT_LIMITS = {
    title: 300,
    category: 100,
    source: 100,
    bin: 50,
    sku: 100,
    notes: 5000,
};

const RULES_ACROSS_FIELDS = [
    {
        field: "listPrice",
        message: "A listed item needs a list price",
        isBroken: item => item.status === "listed" && item.listPrice === null,
    },
    {
        field: "soldPrice",
        message: "Enter what it sold for",
        isBroken: item => isSold(item) && item.soldPrice === null,
    },
    {
        field: "soldDate",
        message: "Choose the date it sold",
        isBroken: item => isSold(item) && item.soldDate === null,
    },
    {
        field: "soldDate",
        givesWay: "purchaseDate",
        message: "The sold date can't be before the purchase date",
        isBroken: ({ soldDate, purchaseDate }) =>
            soldDate !== null &&
            purchaseDate !== null &&
            soldDate < purchaseDate,
    },
    {
        field: "status",
        message: "Only a sold item has a sold price and date",
        isBroken: item =>
            !isSold(item) &&
            (item.soldPrice !== null || item.soldDate !== null),
    },
];

const optionalText = name => ({
    schema: text(ITEM_TEXT_LIMITS[name]).transform(value => value ?? ""),
    blank: "",
});
const optional = schema => ({ schema: schema.nullable(), blank: null });
const status = text(20)
    .meta({ names: STATUS_NAMES })
    .oneOf(
        ITEM_STATUSES,
        `The status must be one of ${ITEM_STATUSES.join(", ")}`,
    );

const removalReason = text(20)
    .meta({ names: REMOVAL_REASONS })
    .oneOf(
        Object.keys(REMOVAL_REASONS),
        "The reason must be donated, lost or kept",
    );
const earlierListings = yup
    .array(
        yup
            .object({
                listPrice: cents().nullable().defined(),
                listedDate: calendarDate().nullable().defined(),
                until: calendarDate().required(),
            })
            .noUnknown(),
    )
    .strict()
    .max(MOST_EARLIER_LISTINGS);

const scanVerdict = yup
    .object({
        verdict: text(4).required().oneOf(["BUY", "WAIT", "PASS"]),
        reason: text(200).required(),
        maxBuy: cents().nullable().defined(),
        compMedian: cents().nullable().defined(),
    })
    .strict()
    .noUnknown()
    .default(undefined)
    .typeError("Send a JSON object");

const hasEverSold = item =>
    item.saleId !== null || Object.keys(item.endedSales).length > 0;

export const ITEMS = recordKind({
    name: "items",
    noun: "item",
    limit: 200_000,
    titleOf: item => item.title,
    fields: {
        // Not a checked link: the scan may still be waiting to upload, or long discarded.
        scanId: optional(id()),
        // What the scan said when the item was bought. The scan's own verdict follows the settings.
        scanVerdict: optional(scanVerdict),
        photoId: { ...optional(id()), linksTo: "photos" },
        title: {
            schema: text(ITEM_TEXT_LIMITS.title)
                .nonNullable("Enter a title")
                .min(1, "Enter a title"),
            erased: "",
        },
        category: optionalText("category"),
        currency: { schema: currencyCode() },
        // Only an import leaves a cost or purchase date unknown, so no edit may blank them.
        cost: {
            schema: cents().nonNullable("Enter what you paid, or 0"),
            blank: null,
        },
        purchaseDate: {
            schema: calendarDate().nonNullable("Choose the purchase date"),
            blank: null,
        },
        source: optionalText("source"),
        bin: optionalText("bin"),
        sku: optionalText("sku"),
        // Where it sold or, until then, the platform whose fees its estimate uses.
        platformId: { ...optional(id()), linksTo: "platforms" },
        listedOn: {
            schema: mapOf(id(), flag().required()).default(undefined),
            blank: {},
            isMap: true,
            linksTo: "platforms",
        },
        listPrice: optional(cents()),
        listedDate: optional(calendarDate()),
        soldPrice: optional(cents()),
        soldDate: optional(calendarDate()),
        fees: { schema: centsOrZero(), blank: 0 },
        shipping: { schema: centsOrZero(), blank: 0 },
        shippingCharged: { schema: centsOrZero(), blank: 0 },
        // A shipping cost of 0 alone would mean the platform's usual one.
        buyerPaysShipping: { schema: flag(), blank: false },
        status: { schema: status, blank: "sourced" },
        notes: optionalText("notes"),
        removedDate: optional(calendarDate()),
        removalReason: optional(removalReason),
        haulId: { ...optional(id()), linksTo: "hauls" },
        // The same in items that were sold together.
        orderId: optional(id()),
        earlierListings: {
            schema: earlierListings,
            blank: [],
            isDerived: true,
        },
        saleId: { ...optional(id()), isDerived: true },
        // Each sale that the item has had: null while it stands, and then when it was last edited.
        endedSales: {
            schema: mapOf(id(), instant().nullable()),
            blank: {},
            isMap: true,
            isDerived: true,
        },
        // The version of each of its returns, so that a delete can tell that it missed one.
        returnVersions: {
            schema: mapOf(id(), id().required()),
            blank: {},
            isMap: true,
            isDerived: true,
            countsAsTyped: true,
        },
        // True for the id of each scan that checked its price.
        priceChecks: {
            schema: mapOf(id(), flag().required()),
            blank: {},
            isMap: true,
            isDerived: true,
        },
        // The last status that it was moved to other than sold.
        stockStatus: {
            ...optional(status.notOneOf(["sold"])),
            isDerived: true,
        },
    },
    related: item =>
        hasEverSold(item) ? { returns: { itemId: item.id } } : {},
    rules: [...RULES_ACROSS_FIELDS, ...REMOVAL_RULES, ...RETURNED_ITEM_RULES],
    problemWithChange(item, changes) {
        const message = whyNotMoved(item, changes);
        if (message) return { field: "status", message };
        return (
            problemWithRemoval(item, changes) ??
            problemWithListedDate(item, changes)
        );
    },
    presumedBase: presumedItem,
    derive: (before, after, day) => ({
        ...deriveSale(before, after),
        removalReason: isRemoved(after) ? after.removalReason : null,
        listedOn: listedOnAfter(before ?? after, after),
        earlierListings: earlierListingsAfter(before ?? after, after, day),
    }),
    mergeChange: mergeItemChange,
    mergeCopy: mergeItemCopy,
});

export const BLANK_ITEM = ITEMS.blank;

export const itemChangesSchema = ITEMS.schema.omit([
    "scanId",
    "scanVerdict",
    "currency",
]);

/** A schema that also checks the order of the dates which its values would change in `item`. */
export const withListedDateCheck = (schema, item) =>
    schema.test((values, { createError }) => {
        const problem = problemWithListedDate(item, values);
        return (
            !problem ||
            createError({ path: problem.field, message: problem.message })
        );
    });

export const newItemSchema = withListedDateCheck(
    ITEMS.schema.shape({
        title: ITEMS.schema.fields.title.required("Enter a title"),
        cost: cents().required("Enter what you paid, or 0"),
    }),
    BLANK_ITEM,
);

/** The first rule between fields that a whole item breaks, as `{field, message}`, or null. */
export function brokenRule(item) {
    return firstProblem(ITEMS.rules, item);
}

/** Why an item with these returns can't take `changes`, or undefined if it can. */
export function whyRefused(item, changes, returns) {
    const problem =
        ITEMS.problemWithChange(item, changes) ??
        firstProblem(ITEMS.rules, { ...item, ...changes }, { returns });
    return problem?.message;
}
