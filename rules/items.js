import * as yup from "yup";
import {
    calendarDate,
    cents,
    centsOrZero,
    currencyCode,
    id,
    text,
} from "./fields.js";
import { STATUS_NAMES, whyNotMoved } from "./itemStatus.js";

const ITEM_STATUSES = Object.keys(STATUS_NAMES);

export const ITEM_TEXT_LIMITS = {
    title: 300,
    category: 100,
    source: 100,
    notes: 5000,
};

/** What an item holds in each field until it is given something else. */
export const BLANK_ITEM = {
    scanId: null,
    photoId: null,
    category: "",
    cost: null,
    purchaseDate: null,
    source: "",
    platformId: null,
    listPrice: null,
    listedDate: null,
    soldPrice: null,
    soldDate: null,
    fees: 0,
    shipping: 0,
    shippingCharged: 0,
    status: "sourced",
    notes: "",
};

const optionalText = field =>
    text(ITEM_TEXT_LIMITS[field]).transform(value => value ?? "");

/** The fields that an edit may carry. Only an import can leave a cost or purchase date unknown. */
export const itemChangesSchema = yup.object({
    photoId: id().nullable(),
    title: text(ITEM_TEXT_LIMITS.title)
        .nonNullable("Enter a title")
        .min(1, "Enter a title"),
    category: optionalText("category"),
    cost: cents().nonNullable("Enter what you paid, or 0"),
    purchaseDate: calendarDate().nonNullable("Choose the purchase date"),
    source: optionalText("source"),
    platformId: id().nullable(),
    listPrice: cents().nullable(),
    listedDate: calendarDate().nullable(),
    soldPrice: cents().nullable(),
    soldDate: calendarDate().nullable(),
    fees: centsOrZero(),
    shipping: centsOrZero(),
    shippingCharged: centsOrZero(),
    status: text(20).oneOf(
        ITEM_STATUSES,
        `The status must be one of ${ITEM_STATUSES.join(", ")}`,
    ),
    notes: optionalText("notes"),
});

export const newItemSchema = itemChangesSchema.shape({
    scanId: id().nullable(),
    title: itemChangesSchema.fields.title.required("Enter a title"),
    cost: cents().required("Enter what you paid, or 0"),
    currency: currencyCode(),
});

const isSold = item => item.status === "sold";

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

/** The first rule between fields that a whole item breaks, as `{field, message}`, or null. */
export function brokenRule(item) {
    return RULES_ACROSS_FIELDS.find(rule => rule.isBroken(item)) ?? null;
}

/** What is wrong with making `changes` to an item, as `{field, message}`, or null. */
export function problemWithEdit(item, changes) {
    const message = whyNotMoved(item, changes);
    return message
        ? { field: "status", message }
        : brokenRule({ ...item, ...changes });
}
