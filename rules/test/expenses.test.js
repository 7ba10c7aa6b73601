import assert from "node:assert/strict";
import { test } from "node:test";
import { parseRate, rateDigits, rateIdFor } from "../distances.js";
import { expenseCost, expensesByMonth, expenseTotals } from "../expenses.js";
import { booksOf, spent, trip } from "./support/business.js";

const rate = fields => ({
    id: "2027",
    currency: "USD",
    rate: 72.5,
    distanceUnit: "mi",
    ...fields,
});
const costAt = (rates, expense, settings) =>
    expenseCost(expense, booksOf({ distanceRates: rates, ...settings }));

test("a trip is rounded to the nearest cent", () => {
    assert.equal(costAt([rate()], trip({ distance: 8.2 })), 5_95);
});

test("a trip in kilometres is converted to a rate by the mile", () => {
    assert.equal(
        costAt(
            [rate({ rate: 100 })],
            trip({ distance: 100, distanceUnit: "km" }),
        ),
        62_14,
    );
});

test("a trip takes the rate of its tax year, not of its calendar year", () => {
    const rates = [rate(), rate({ id: "2026", rate: 45 })];
    assert.equal(
        costAt(rates, trip({ distance: 10 }), { taxYearStart: "04-06" }),
        4_50,
    );
});

test("a rate in another currency is never applied", () => {
    assert.equal(costAt([rate({ currency: "SEK" })], trip()), null);
});

test("a credit lowers the total", () => {
    const expenses = [
        spent({ amount: 8_00 }),
        spent({ amount: 3_00, isCredit: true }),
    ];
    assert.equal(expenseTotals(expenses, booksOf()).total, 5_00);
});

test("distances add up exactly", () => {
    const trips = [trip({ distance: 0.1 }), trip({ distance: 0.2 })];
    assert.deepEqual(expenseTotals(trips, booksOf()).distances, [
        { distance: 0.3, distanceUnit: "mi" },
    ]);
});

test("months come newest first, each totalled in the account's currency", () => {
    const expenses = [
        spent({ date: "2026-12-31" }),
        spent(),
        spent(),
        spent({ currency: "EUR" }),
    ];
    assert.deepEqual(
        expensesByMonth(booksOf({ expenses })).map(({ month, total }) => [
            month,
            total,
        ]),
        [
            ["2027-01", 16_00],
            ["2026-12", 8_00],
        ],
    );
});

test("a typed rate can have parts of a cent", () => {
    assert.deepEqual(["0.725", ",45", "2", "abc", ""].map(parseRate), [
        72.5,
        45,
        200,
        null,
        null,
    ]);
});

test("a rate is shown with at least two decimals", () => {
    assert.deepEqual([72.5, 70, 200].map(rateDigits), [
        "0.725",
        "0.70",
        "2.00",
    ]);
});

test("a rate in a second currency does not replace the year's first", () => {
    const books = booksOf({ distanceRates: [rate()], currency: "EUR" });
    assert.notEqual(rateIdFor(2027, books), rate().id);
});

test("a trip counts at its year's rate in its own currency", () => {
    const rates = [rate(), rate({ id: "2027-EUR", currency: "EUR", rate: 30 })];
    assert.equal(costAt(rates, trip({ distance: 10, currency: "EUR" })), 3_00);
});
