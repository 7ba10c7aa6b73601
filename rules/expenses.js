import { inCurrency } from "./analytics.js";
import { monthOf } from "./dates.js";
import {
    distanceField,
    distanceUnitField,
    rateFor,
    totalDistances,
    tripCost,
} from "./distances.js";
import { calendarDate, cents, currencyCode, flag, id, text } from "./fields.js";
import { groupBy, rising, sumOf } from "./lists.js";
import { negated } from "./money.js";
import { isWithin } from "./periods.js";
import { formWithRules } from "./records/forms.js";
import { recordKind } from "./records/kind.js";
import { taxYearOf } from "./taxYear.js";

export const EXPENSE_CATEGORIES = {
    supplies: "Supplies",
    postage: "Shipping",
    mileage: "Mileage",
    travel: "Travel",
    fees: "Fees",
    advertising: "Advertising",
    storage: "Storage",
    equipment: "Equipment",
    other: "Other",
};

const CATEGORIES = Object.keys(EXPENSE_CATEGORIES);

export const MAX_NOTE_LENGTH = 500;

export const isTrip = expense => expense.distance !== null;

const isUnmeasured = expense => expense.amount === null && !isTrip(expense);

const RULES = [
    {
        field: "distance",
        message: "Enter the distance",
        isBroken: expense =>
            expense.category === "mileage" && isUnmeasured(expense),
    },
    { field: "amount", message: "Enter the amount", isBroken: isUnmeasured },
    {
        field: "amount",
        message: "Enter an amount or a distance, not both",
        isBroken: expense => expense.amount !== null && isTrip(expense),
    },
    {
        field: "category",
        message: "Only mileage has a distance",
        isBroken: expense => isTrip(expense) && expense.category !== "mileage",
    },
    {
        field: "distanceUnit",
        message: "Choose miles or kilometres",
        isBroken: expense => isTrip(expense) && expense.distanceUnit === null,
    },
    {
        field: "distanceUnit",
        message: "Only a distance has a unit",
        isBroken: expense =>
            expense.amount !== null && expense.distanceUnit !== null,
    },
];

/** A cost of the business that belongs to no one item. A trip has a distance in place of an amount. */
export const EXPENSES = recordKind({
    name: "expenses",
    noun: "expense",
    limit: 200_000,
    titleOf: ({ note, category }) => note || EXPENSE_CATEGORIES[category],
    fields: {
        currency: { schema: currencyCode() },
        date: { schema: calendarDate().required("Choose the date") },
        category: {
            schema: text(20)
                .meta({ names: EXPENSE_CATEGORIES })
                .required("Choose a category")
                .oneOf(
                    CATEGORIES,
                    `The category must be one of ${CATEGORIES.join(", ")}`,
                ),
        },
        amount: { schema: cents().nullable(), blank: null },
        // The amount came back, as a marketplace's credit does.
        isCredit: {
            schema: flag().nonNullable("Use true or false"),
            blank: false,
        },
        distance: { schema: distanceField().nullable(), blank: null },
        distanceUnit: { schema: distanceUnitField().nullable(), blank: null },
        note: {
            schema: text(MAX_NOTE_LENGTH).transform(value => value ?? ""),
            blank: "",
        },
        photoId: { schema: id().nullable(), blank: null, linksTo: "photos" },
    },
    rules: RULES,
});

export const expenseFormSchema = formWithRules(
    EXPENSES.schema.omit(["currency", "isCredit"]),
    RULES,
);

export function expensesIn(period, expenses) {
    return expenses.filter(expense => isWithin(expense.date, period));
}

/**
 * What an expense takes off net profit. Each trip is rounded to the cent by itself, so that months
 * add up to the year. It is null for a trip whose tax year has no rate.
 */
export function expenseCost(expense, { distanceRates, taxYearStart }) {
    const { amount, isCredit, date, currency } = expense;
    if (!isTrip(expense)) return isCredit ? negated(amount) : amount;

    const rate = rateFor(taxYearOf(date, taxYearStart), {
        distanceRates,
        currency,
    });
    return rate && tripCost(expense, rate);
}

/** What some expenses of one currency add up to, in all and by category, with the distance driven. */
export function expenseTotals(expenses, books) {
    const costOf = some => sumOf(some, each => expenseCost(each, books) ?? 0);
    const trips = expenses.filter(isTrip);

    return {
        total: costOf(expenses),
        byCategory: [...groupBy(expenses, expense => expense.category)]
            .map(([category, group]) => ({ category, amount: costOf(group) }))
            .sort(
                (a, b) => b.amount - a.amount || rising(a.category, b.category),
            ),
        distances: totalDistances(trips),
        unratedTripCount: trips.filter(
            trip => expenseCost(trip, books) === null,
        ).length,
    };
}

/** `{month, total, expenses}`, newest first. A total covers only the account's currency. */
export function expensesByMonth(books) {
    const newestFirst = [...books.expenses].sort(
        (a, b) => rising(b.date, a.date) || rising(b.createdAt, a.createdAt),
    );
    return [...groupBy(newestFirst, expense => monthOf(expense.date))].map(
        ([month, expenses]) => ({
            month,
            total: expenseTotals(inCurrency(expenses, books.currency), books)
                .total,
            expenses,
        }),
    );
}
