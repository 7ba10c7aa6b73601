// The yup fields that every schema is built from, for forms and for the API alike.
import * as yup from "yup";
import { isCalendarDate } from "./dates.js";
import { CURRENCIES, MAX_AMOUNT } from "./money.js";

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// PostgreSQL can store neither NUL nor half of a surrogate pair.
const STORABLE_TEXT = /^[^\0\ud800-\udfff]*$/u;

const INSTANT_MESSAGE = "Give the time like 2027-01-31T09:30:00Z";
// Several times the largest record, which is an item with the longest notes.
const MAX_JSON_LENGTH = 64_000;

export const EARLIEST_DATE = "1950-01-01";
export const LATEST_DATE = "2099-12-31";

export const cents = () =>
    yup
        .number()
        .strict()
        .meta({ unit: "cents" })
        .typeError("Enter an amount like 12.50")
        .integer("Use at most two decimal places")
        .min(0, "The amount can't be negative")
        .max(MAX_AMOUNT, "The amount must be under 1,000,000");

export const centsOrZero = () => cents().nonNullable("Enter an amount, or 0");

export const percent = max =>
    yup
        .number()
        .strict()
        .typeError("Enter a number like 12.5")
        .min(0, `Enter a number from 0 to ${max}`)
        .max(max, `Enter a number from 0 to ${max}`)
        .test({
            message: "Use at most two decimal places",
            skipAbsent: true,
            test: value => Number(value.toFixed(2)) === value,
        });

export const text = maxLength =>
    yup
        .string()
        .typeError("Enter text")
        .trim()
        .max(maxLength, `Use at most ${maxLength} characters`)
        .matches(STORABLE_TEXT, "Remove the unreadable character");

export const calendarDate = () =>
    yup
        .string()
        .meta({ unit: "date" })
        .typeError("Choose a real date")
        .test({
            message: "Choose a real date",
            skipAbsent: true,
            test: value =>
                isCalendarDate(value) &&
                value >= EARLIEST_DATE &&
                value <= LATEST_DATE,
        });

export const id = () =>
    yup
        .string()
        .typeError("The id must be a UUID")
        .lowercase()
        .matches(UUID, "The id must be a UUID");

export const flag = () => yup.boolean().typeError("Use true or false");

export const currencyCode = () =>
    text(3).oneOf(Object.keys(CURRENCIES), "Choose a currency from the list");

export const instant = () =>
    text(40)
        .datetime({ message: INSTANT_MESSAGE, allowOffset: true })
        .test({
            message: INSTANT_MESSAGE,
            skipAbsent: true,
            test: value => Date.parse(value) >= 0,
        });

const anyObject = () => yup.object().strict().typeError("Send a JSON object");

/** An object with any keys that `keySchema` accepts. */
export const mapOf = (keySchema, valueSchema) =>
    anyObject().test({
        message: "${path} has an invalid entry",
        skipAbsent: true,
        test: map =>
            Object.entries(map).every(
                ([key, value]) =>
                    keySchema.isValidSync(key, { strict: true }) &&
                    valueSchema.isValidSync(value, { strict: true }),
            ),
    });

/** A record's field for a setting that has an amount of its own in each currency. Null unsets one. */
export const amountByCurrency = () => ({
    schema: mapOf(currencyCode(), cents().nullable()),
    blank: {},
    isMap: true,
    isByCurrency: true,
});

export const jsonObject = () =>
    anyObject().test({
        message: "${path} is too large or has an unreadable character",
        skipAbsent: true,
        test(object) {
            const texts = [];
            const json = JSON.stringify(object, (key, value) => {
                texts.push(key, typeof value === "string" ? value : "");
                return value;
            });
            return (
                json.length <= MAX_JSON_LENGTH &&
                texts.every(part => STORABLE_TEXT.test(part))
            );
        },
    });
