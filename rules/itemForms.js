// Each form is made of the fields and rules that the API checks.
import { brokenRule, itemChangesSchema, newItemSchema } from "./items.js";

/** Also checks the rules between fields, on `item` as the form would leave it. */
function formOver(item, schema) {
    return schema.test((values, { createError }) => {
        const rule = brokenRule({ ...item, ...values });
        return (
            !rule || createError({ path: rule.field, message: rule.message })
        );
    });
}

/** A cost or purchase date that an import left unknown may stay unknown. */
export function detailsFormSchema(item) {
    const { title, cost, purchaseDate } = newItemSchema.fields;
    return formOver(
        item,
        itemChangesSchema.omit(["status"]).shape({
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
        itemChangesSchema.pick(["listPrice", "platformId", "listedDate"]),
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
        ]),
    );
}

export const costFormSchema = newItemSchema.pick(["cost"]);

/** The item's values for the fields of a form. */
export function formValues(schema, item) {
    return Object.fromEntries(
        Object.keys(schema.fields).map(field => [field, item[field]]),
    );
}
