import * as yup from "yup";
import { calendarDate, cents, flag, id, text } from "./fields.js";
import { MAX_PLATFORM_NAME } from "./platforms.js";
import { postageSchema } from "./postage.js";

export const MAX_DEEP_PHOTOS = 4;
export const FREE_CORRECTIONS = 2;
export const MAX_ADDED_SALES = 20;

/** The most that one request gives back to a restored server. */
export const MAX_RESTORED_SCANS = 25;

/** What a scan can be priced as. */
export const CONDITIONS = ["used", "new", "any"];

/** The server holds a poll this long, or until the scan ends, and the phone then asks again. */
export const POLL_EVERY_MS = 2000;

/** Also the limit for a sale's title, since any of those may be offered to search by. */
export const MAX_TITLE_LENGTH = 300;

export const titleSchema = yup.object({
    // Punctuation alone would cost a scan and could find nothing.
    title: text(MAX_TITLE_LENGTH)
        .required("Enter what the item is")
        .matches(
            /[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]/i,
            "Enter what the item is",
        ),
});

/** For a scan that found only the `kind` of thing: searching for that alone would waste a scan. */
export const titleBeyondKindSchema = kind =>
    yup.object({
        title: titleSchema.fields.title.test({
            message: "Add the brand or model",
            skipAbsent: true,
            test: title => title.toLowerCase() !== kind.toLowerCase(),
        }),
    });

const CONDITION_MESSAGE = "The condition must be used, new or any";
const condition = yup.string().oneOf(CONDITIONS, CONDITION_MESSAGE);

export const conditionSchema = yup.object({
    condition: condition.required(CONDITION_MESSAGE),
});

export const photoScanSchema = yup.object({
    id: id().required("The scan needs an id"),
    deep: flag().default(false),
    askingPrice: cents().nullable().default(null),
    isOwned: flag().default(false),
    condition,
});

export const typedScanSchema = photoScanSchema.concat(titleSchema);

const BARCODE_MESSAGE =
    "The barcode must be the digits of a UPC, an EAN or an ISBN";

export const barcodeScanSchema = photoScanSchema.shape({
    barcode: text(40)
        .required(BARCODE_MESSAGE)
        .matches(/^(\d{8}|\d{12,14})(\+(\d{2}|\d{5}))?$/, BARCODE_MESSAGE),
});

export const scanChangesSchema = yup.object({
    askingPrice: cents().nullable(),
    platformId: id().nullable(),
    postage: postageSchema.nullable().default(undefined),
    isOwned: flag(),
});

export const addedPhotoSchema = yup.object({
    id: id().required("The photo needs an id"),
});

/** A standard scan takes a second photo, as one of its free corrections. A barcode's takes a first. */
export function canAddPhoto({ deep, sentBarcode, photoIds, correctionsLeft }) {
    const hasRoom = sentBarcode ? photoIds.length < 2 : photoIds.length === 1;
    return !deep && hasRoom && correctionsLeft > 0;
}

const soldPrice = cents().min(1, "Enter an amount above 0");
const PRICE_MESSAGE = "Enter what it sold for";

export const addedSaleSchema = yup.object({
    id: id().required("The sale needs an id"),
    soldPrice: soldPrice.required(PRICE_MESSAGE),
    soldDate: calendarDate().required("Choose the day it sold"),
    platformName: text(MAX_PLATFORM_NAME).required("Enter where it sold"),
    title: text(MAX_TITLE_LENGTH).nullable(),
});

/** The form for several prices seen in one place. A price that is left empty is skipped. */
export const seenPricesSchema = addedSaleSchema
    .pick(["soldDate", "platformName"])
    .shape({
        prices: yup
            .array(soldPrice.nullable())
            .strict()
            .test(
                (prices, { createError }) =>
                    prices.some(price => price || price === 0) ||
                    createError({ path: "prices[0]", message: PRICE_MESSAGE }),
            ),
    });

export const compChangesSchema = yup
    .object({ leftOut: flag(), markedSame: flag() })
    .test({
        message: "Send leftOut or markedSame",
        test: changes => Object.keys(changes).length > 0,
    });
