import isEqual from "fast-deep-equal";
import { v4 as newId } from "uuid";
import * as yup from "yup";
import { dayText } from "./dates.js";
import { calendarDate, cents, centsOrZero, flag, id } from "./fields.js";
import { ITEMS } from "./items.js";
import { isSold, saleUndone } from "./itemStatus.js";
import { pick } from "./lists.js";
import { addition, change, deletion } from "./records/edits.js";
import { formWithRules } from "./records/forms.js";
import { recordKind } from "./records/kind.js";
import { leftToRefund, RETURN_RULES } from "./returnRules.js";
import { isInStock } from "./stock.js";

// What a return keeps of a sale when it puts the item back in stock.
const keptSaleSchema = yup
    .object({
        soldDate: calendarDate().required(),
        soldPrice: cents().required(),
        shippingCharged: cents().required(),
        fees: cents().required(),
        shipping: cents().required(),
        platformId: id().nullable().defined(),
        listedDate: calendarDate().nullable().defined(),
        orderId: id().nullable().defined(),
    })
    .strict()
    .noUnknown()
    .typeError("Send a JSON object");

export const keptSale = item => pick(item, Object.keys(keptSaleSchema.fields));

const KEPT_SALE_RULES = [
    {
        field: "restock",
        message: "To change whether it was restocked, undo the return",
        isBroken: ({ restock, sale }) => restock !== (sale !== null),
    },
    {
        // Otherwise the copy would silently replace a correction made on another phone.
        field: "itemId",
        message:
            "The sale was changed on another phone. Enter the return again.",
        isBroken: ({ restock, sale, saleId }, { items }) =>
            restock &&
            items.some(
                item =>
                    item.saleId === saleId && !isEqual(keptSale(item), sale),
            ),
    },
];

/** A refund on one sale of an item, in full or in part. A sale can have several. */
export const RETURNS = recordKind({
    name: "returns",
    noun: "return",
    limit: 100_000,
    titleOf: ({ date }) => `Return on ${dayText(date)}`,
    fields: {
        itemId: {
            schema: id().required("Say which item came back"),
            linksTo: "items",
        },
        date: {
            schema: calendarDate().required("Choose the date of the return"),
        },
        refund: {
            schema: cents().required("Enter the refund, or 0"),
            erased: 0,
        },
        feesRefunded: { schema: centsOrZero(), blank: 0 },
        returnPostage: { schema: centsOrZero(), blank: 0 },
        restock: { schema: flag().nonNullable("Use true or false") },
        saleId: { schema: id().nullable(), blank: null, isDerived: true },
        sale: {
            schema: keptSaleSchema.nullable(),
            blank: null,
            isDerived: true,
        },
    },
    related: ({ itemId }) => ({ items: { id: itemId }, returns: { itemId } }),
    rules: [...KEPT_SALE_RULES, ...RETURN_RULES],
});

/** A return of an item's present sale. Restocking clears that sale, so the return then keeps it. */
function returnOf(item, values) {
    return {
        ...RETURNS.blank,
        ...values,
        itemId: item.id,
        saleId: item.saleId,
        sale: values.restock ? keptSale(item) : null,
    };
}

/** What the form starts from: all the money goes back, and so does the item. */
export function fullReturnOf(item, itemReturns, date) {
    return returnOf(item, {
        date,
        refund: leftToRefund(item, itemReturns).payment,
        restock: true,
    });
}

export function returnFormSchema(saleReturn, item, otherReturns) {
    return formWithRules(
        RETURNS.schema.omit(["itemId"]),
        RETURN_RULES,
        saleReturn,
        {
            items: [item],
            returns: otherReturns,
        },
    );
}

/** Entering or correcting a return also edits its item, so that another phone's delete gives a notice. */
const itemEditFor = (itemId, returnId, fields) => ({
    ...change(ITEMS, itemId, {
        ...fields,
        returnVersions: { [returnId]: newId() },
    }),
    isSideEffect: true,
});

/** The edits that record a return, to be saved together. Throws a ValidationError unless the item is sold. */
export function returnEdits(item, { id: returnId, ...values }) {
    if (!item || !isSold(item))
        throw new yup.ValidationError(
            "Only a sold item can be returned",
            undefined,
            "itemId",
        );

    return [
        addition(RETURNS, returnId, returnOf(item, values)),
        itemEditFor(item.id, returnId, values.restock && saleUndone(item)),
    ];
}

/** The edits that correct a return, to be saved together. `saleReturn` is as its form opened. */
export const returnCorrectionEdits = (saleReturn, values) => [
    { ...change(RETURNS, saleReturn.id, values), seen: saleReturn },
    itemEditFor(saleReturn.itemId, saleReturn.id),
];

/** Why a return can't be undone, or null if it can. `itemReturns` are oldest first. */
export function whyNotUndone(saleReturn, item, itemReturns) {
    if (!saleReturn.restock) return null;

    const lastRestock = itemReturns.filter(each => each.restock).at(-1);
    return isInStock(item) && lastRestock.id === saleReturn.id
        ? null
        : "The item has left your stock again since this return. Undo that first.";
}

/** The edits that delete a return and put back the sale that it ended, to be saved together. */
export function returnUndoneEdits({
    id: returnId,
    itemId,
    restock,
    sale,
    saleId,
}) {
    const deleted = deletion(RETURNS, returnId);
    return restock
        ? [deleted, change(ITEMS, itemId, { ...sale, saleId, status: "sold" })]
        : [deleted];
}
