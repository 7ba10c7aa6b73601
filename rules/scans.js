import * as yup from "yup";
import { calendarDate, cents, flag, id, text } from "./fields.js";
import { MAX_PLATFORM_NAME } from "./platforms.js";

export const MAX_DEEP_PHOTOS = 4;
export const FREE_CORRECTIONS = 2;
export const MAX_ADDED_SALES = 20;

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

const titleOtherThan = (title, message) =>
    yup.object({ title: titleSchema.fields.title.notOneOf([title], message) });

/** For a scan that found only the `kind` of thing: searching for that alone would waste a scan. */
export const titleBeyondKindSchema = kind =>
    titleOtherThan(kind, "Add the brand or model");

/** For a `guess` that the user turned down: searching for it would confirm it. */
export const titleBesideGuessSchema = guess =>
    titleOtherThan(guess, "Change the title to what the item is");

export const photoScanSchema = yup.object({
    id: id().required("The scan needs an id"),
    deep: flag().default(false),
    askingPrice: cents().nullable().default(null),
});

export const typedScanSchema = photoScanSchema.concat(titleSchema);

export const scanChangesSchema = yup.object({
    askingPrice: cents().nullable(),
    platformId: id().nullable(),
});

export const addedSaleSchema = yup.object({
    id: id().required("The sale needs an id"),
    soldPrice: cents()
        .required("Enter what it sold for")
        .min(1, "Enter an amount above 0"),
    soldDate: calendarDate().required("Choose the day it sold"),
    platformName: text(MAX_PLATFORM_NAME).required("Enter where it sold"),
    title: text(MAX_TITLE_LENGTH).nullable(),
});

export const compChangesSchema = yup.object({
    leftOut: flag().required("Use true or false"),
});
