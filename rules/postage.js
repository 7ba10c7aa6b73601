import * as yup from "yup";
import { amountByCurrency, cents, flag, mapOf, text } from "./fields.js";

/**
 * @typedef {object} Postage What it costs the seller to post one item.
 * @property {"platform"|"buyer"|"light"|"medium"|"heavy"} size
 * @property {?number} amount Null stands for the platform's usual shipping.
 */

export const POSTAGE_NAMES = {
    platform: "The platform's usual",
    buyer: "Buyer pays",
    light: "Light",
    medium: "Medium",
    heavy: "Heavy",
};

/** The sizes whose amounts the user can edit. */
export const PARCEL_SIZES = ["light", "medium", "heavy"];

// Round figures for a tracked parcel within the US. Other currencies start without amounts.
const STARTING_AMOUNTS = { USD: { light: 5_00, medium: 9_00, heavy: 15_00 } };

// Several times the kinds that the catalogue lists.
export const MAX_POSTAGE_KINDS = 2000;

const SIZE_MESSAGE =
    "The postage size must be platform, buyer, light, medium or heavy";
const sizeField = yup
    .string()
    .typeError(SIZE_MESSAGE)
    .oneOf(Object.keys(POSTAGE_NAMES), SIZE_MESSAGE)
    .required(SIZE_MESSAGE);
const settingOf = size => `${size}Postage`;
const byParcelSize = valueOf =>
    Object.fromEntries(PARCEL_SIZES.map(size => [size, valueOf(size)]));

export const POSTAGE_SETTINGS = {
    lightPostage: amountByCurrency(),
    mediumPostage: amountByCurrency(),
    heavyPostage: amountByCurrency(),
    postageByKind: {
        // A dot would split the key's path when edits merge.
        schema: mapOf(text(100).matches(/^[^.]+$/), sizeField),
        blank: {},
        isMap: true,
    },
};

export const postageSchema = yup
    .object({
        size: sizeField,
        amount: cents().nullable().defined("Send the postage's amount"),
    })
    .strict()
    .noUnknown("Postage has only a size and an amount")
    .typeError("Send the postage as a size and an amount");

/** The form has an amount for each parcel size, and needs the chosen one. */
export const postageFormSchema = yup.object({
    size: sizeField,
    remembers: flag(),
    ...byParcelSize(size =>
        cents()
            .nullable()
            .when("size", {
                is: size,
                then: amount => amount.required("Enter an amount"),
            }),
    ),
});

/** The account's amount for each parcel size in `currency`, or null where it has none. */
export const parcelAmounts = (settings, currency) =>
    byParcelSize(
        size =>
            settings[settingOf(size)][currency] ??
            STARTING_AMOUNTS[currency]?.[size] ??
            null,
    );

/** @returns {Postage} */
export const postageOfSize = (size, amounts) => ({
    size,
    amount: { ...amounts, platform: null, buyer: 0 }[size],
});

/** A scan's own postage, or else the one remembered for its kind. @returns {Postage} */
export function postageFor({ postage, postageKind, currency }, settings) {
    if (postage) return postage;
    const size = settings.postageByKind[postageKind] ?? "platform";
    const remembered = postageOfSize(size, parcelAmounts(settings, currency));
    return remembered.amount === null ? postageOfSize("platform") : remembered;
}

/** The settings that keep a postage form's amounts, and its size for the scan's kind. */
export function postageSettings(values, { postageKind, currency }) {
    const amounts = PARCEL_SIZES.filter(size => values[size] !== null).map(
        size => [settingOf(size), { [currency]: values[size] }],
    );
    return {
        ...Object.fromEntries(amounts),
        ...(postageKind && { postageByKind: { [postageKind]: values.size } }),
    };
}
