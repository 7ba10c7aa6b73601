// Each form is made of the fields and rules that the API checks.
import * as yup from "yup";
import {
    itemChangesSchema,
    ITEMS,
    newItemSchema,
    withListedDateCheck,
} from "./items.js";
import { formWithRules } from "./records/forms.js";

const formOver = (item, schema) =>
    withListedDateCheck(formWithRules(schema, ITEMS.rules, item), item);

// A form holds the platforms as a list, which `listedOnOnly` turns into the item's fields.
const platformIds = yup.array();

/** A cost or purchase date that an import left unknown may stay unknown. */
export function detailsFormSchema(item) {
    const { title, cost, purchaseDate } = newItemSchema.fields;
    return formOver(
        item,
        itemChangesSchema.omit(["status", "listedOn"]).shape({
            platformIds,
            title,
            cost: item.cost === null ? cost.nullable() : cost,
            purchaseDate:
                item.purchaseDate === null
                    ? purchaseDate.nullable()
                    : purchaseDate,
        }),
    );
}

export function listingFormSchema(item) {
    return formOver(
        { ...item, status: "listed" },
        itemChangesSchema
            .pick(["listPrice", "listedDate", "bin"])
            .shape({ platformIds }),
    );
}

export function saleFormSchema(item) {
    return formOver(
        { ...item, status: "sold" },
        itemChangesSchema.pick([
            "soldPrice",
            "platformId",
            "fees",
            "shipping",
            "shippingCharged",
            "soldDate",
            "listedDate",
        ]),
    );
}

export const bulkListingSchema = itemChangesSchema
    .pick(["listedDate", "bin"])
    .shape({ platformIds });

export const binFormSchema = yup.object({
    bin: itemChangesSchema.fields.bin.required("Enter a bin"),
});

export const bulkRemovalSchema = itemChangesSchema.pick([
    "removalReason",
    "removedDate",
]);

export const removalFormSchema = item => formOver(item, bulkRemovalSchema);

export const costFormSchema = newItemSchema.pick(["cost"]);
