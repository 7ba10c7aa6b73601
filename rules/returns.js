import isEqual from "fast-deep-equal";
import { v5 as idFromText } from "uuid";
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

const VERSION_NAMESPACE = "0b6f1f0e-5c1d-4a57-9d43-7f3a2c8e6b19";

/** An id that changes with any of a return's figures. Every writer works out the same one. */
function versionOf({ date, refund, feesRefunded, returnPostage, sale }) {
    const figures = { date, refund, feesRefunded, returnPostage, ...sale };
    const text = JSON.stringify(figures, Object.keys(figures).sort());
    return idFromText(text, VERSION_NAMESPACE);
}

/** What an item notes of a return, so that a delete of the item can tell that it missed something. */
const markOnItem = saleReturn => ({
    returnVersions: { [saleReturn.id]: versionOf(saleReturn) },
});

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
    partOf: { link: "itemId", markOf: markOnItem },
    // Undoing a restock puts back the sale as the phone saw it, which would replace the correction.
    whyNotDeleted: ({ sale }, base) =>
        isEqual(sale, base.sale)
            ? null
            : "Its sale had been corrected meanwhile. Undo the return again.",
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

/** If the item has been deleted meanwhile, this edit's base is what its notice can put back. */
const itemEditFor = ({ itemId }, fields) => ({
    ...change(ITEMS, itemId, fields),
    isSideEffect: true,
});

/** The edits that record a return, to be saved together. Throws a ValidationError unless the item is sold. */
export function returnEdits(item, values) {
    if (!item || !isSold(item))
        throw new yup.ValidationError(
            "Only a sold item can be returned",
            undefined,
            "itemId",
        );

    const saleReturn = returnOf(item, values);
    return [
        addition(RETURNS, saleReturn.id, saleReturn),
        itemEditFor(saleReturn, {
            ...(values.restock && saleUndone(item)),
            ...markOnItem(saleReturn),
        }),
    ];
}

/** The edits that correct a return, to be saved together. `saleReturn` is as its form opened. */
export const returnCorrectionEdits = (saleReturn, values) => [
    { ...change(RETURNS, saleReturn.id, values), seen: saleReturn },
    itemEditFor(saleReturn, markOnItem({ ...saleReturn, ...values })),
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
export function returnUndoneEdits(saleReturn) {
    const { restock, sale, saleId } = saleReturn;
    const deleted = deletion(RETURNS, saleReturn.id);
    const soldAgain = { ...sale, saleId, status: "sold" };
    return restock ? [deleted, itemEditFor(saleReturn, soldAgain)] : [deleted];
}
