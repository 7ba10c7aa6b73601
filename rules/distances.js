// A trip is kept as a distance. What it counts for depends on the rate that the user set for its tax year.
import * as yup from "yup";
import { currencyCode, text } from "./fields.js";
import { groupBy, sumOf } from "./lists.js";
import { CURRENCIES } from "./money.js";
import { recordKind } from "./records/kind.js";

const UNITS = {
    mi: { name: "mile", kilometres: 1.609344 },
    km: { name: "kilometre", kilometres: 1 },
};

const MILE_CURRENCIES = ["USD", "GBP"];
const MAX_DISTANCE = 100_000;
const MAX_RATE = 100_00;

const positiveDecimal = (max, message) =>
    yup
        .number()
        .strict()
        .typeError(message)
        .moreThan(0, message)
        .max(max, message)
        .test({
            message,
            skipAbsent: true,
            test: value => Number(value.toFixed(2)) === value,
        });

export const distanceField = () =>
    positiveDecimal(MAX_DISTANCE, "Enter a distance like 12.5");

export const distanceUnitField = () =>
    text(2).oneOf(Object.keys(UNITS), "The unit must be mi or km");

/** What the user counts for each mile or kilometre. The id is the tax year, and for a second rate in it also the currency. */
export const DISTANCE_RATES = recordKind({
    name: "distance_rates",
    noun: "mileage rate",
    limit: 150,
    id: text(8).matches(
        /^(19[5-9]|20\d)\d(-[A-Z]{3})?$/,
        "Give a year like 2026",
    ),
    hasNaturalId: true,
    isPermanent: true,
    titleOf: rate => `${rate.id} mileage rate`,
    fields: {
        currency: { schema: currencyCode() },
        // In cents, which here need not be whole: 72.5.
        rate: {
            schema: positiveDecimal(
                MAX_RATE,
                "Enter a rate like 0.50",
            ).required("Enter your rate"),
        },
        distanceUnit: {
            schema: distanceUnitField().required("Choose miles or kilometres"),
        },
    },
});

/** A tax year's rate, or null if it has none in `currency`. */
export function rateFor(year, { distanceRates, currency }) {
    return (
        distanceRates.find(
            rate => rate.id.startsWith(year) && rate.currency === currency,
        ) ?? null
    );
}

/** The id to save a tax year's rate under, so that it replaces none in another currency. */
export function rateIdFor(year, books) {
    const isTaken = books.distanceRates.some(({ id }) => id === String(year));
    const newId = isTaken ? `${year}-${books.currency}` : String(year);
    return rateFor(year, books)?.id ?? newId;
}

// Distances and rates have two decimals. In hundredths they are whole, so sums and products are exact.
const hundredths = value => Math.round(value * 100);

export function tripCost(trip, { rate, distanceUnit }) {
    const conversion =
        UNITS[trip.distanceUnit].kilometres / UNITS[distanceUnit].kilometres;
    return Math.round(
        (hundredths(trip.distance) * hundredths(rate) * conversion) / 10_000,
    );
}

/** `{distance, distanceUnit}` for each unit that the trips use. */
export function totalDistances(trips) {
    return [...groupBy(trips, trip => trip.distanceUnit)].map(
        ([distanceUnit, group]) => ({
            distanceUnit,
            distance: sumOf(group, trip => hundredths(trip.distance)) / 100,
        }),
    );
}

/** The unit of the latest trip. Before the first, the one that goes with the currency. */
export function usualDistanceUnit({ expenses, currency }) {
    const latest = expenses
        .filter(expense => expense.distance !== null)
        .reduce((last, trip) => (last?.date > trip.date ? last : trip), null);
    return (
        latest?.distanceUnit ??
        (MILE_CURRENCIES.includes(currency) ? "mi" : "km")
    );
}

/** "1,204.5 mi". */
export function distanceText({ distance, distanceUnit }) {
    return `${distance.toLocaleString("en-US")}\u00a0${distanceUnit}`;
}

/** Reads a typed rate as cents: "0.725" → 72.5. Gives null for anything unclear. */
export function parseRate(typed) {
    const digits = typed.trim().replace(",", ".");
    return /^(\d+\.?|\d*\.\d{1,4})$/.test(digits)
        ? Math.round(Number(digits) * 10_000) / 100
        : null;
}

/** 72.5 → "0.725", and 70 → "0.70". */
export function rateDigits(rate) {
    return (rate / 100).toFixed(4).replace(/0{1,2}$/, "");
}

/** "$0.725 a mile". */
export function rateText({ rate, distanceUnit, currency }) {
    return `${CURRENCIES[currency].symbol}${rateDigits(rate)} a ${UNITS[distanceUnit].name}`;
}
