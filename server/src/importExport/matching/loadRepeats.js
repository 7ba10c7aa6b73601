// What the account may already hold of a file's refunds and charges.
import { addDays, addMonths, monthOf } from "@tagworth/rules/dates";
import { EXPENSES } from "@tagworth/rules/expenses";
import { ITEMS } from "@tagworth/rules/items";
import { MAX_AMOUNT } from "@tagworth/rules/money";
import { RETURNS } from "@tagworth/rules/returns";
import { listRecords } from "../../records/store.js";
import { costOf, countersOf } from "../amounts.js";
import { kindOf } from "../layouts/movements.js";
import { SHEET } from "../reading/entries.js";
import {
    findAdjustmentsOn,
    findEntriesOfExpenses,
    findEntriesOfMonths,
    findOrdersSoldOn,
} from "../saving/entryStore.js";
import { keysOf } from "./entryKeys.js";
import { DAYS_TO_RECORD_A_SALE } from "./sameItem.js";

// Under a week, so that a weekly charge is not taken for the one before it.
export const DAYS_TO_RECORD_A_CHARGE = 3;

/** Labels that a marketplace charged to no order. */
export const isBulkLabel = ({ order, adjustment }) =>
    !order && adjustment?.shipping > 0;

/** The days up to `most` before and after a date, nearest first. */
export function daysAround(date, most) {
    const offsets = Array.from({ length: most }, (_, day) => [
        -day - 1,
        day + 1,
    ]);
    return [date, ...offsets.flat().map(days => addDays(date, days))];
}

function daysAroundAll(entries, most) {
    const dates = new Set(entries.map(({ adjustment }) => adjustment.date));
    return [...new Set([...dates].flatMap(date => daysAround(date, most)))];
}

/** The ids of the items that had a return at about the time of one of the file's refunds. */
export async function findReturnedItemIds(db, userId, entries) {
    const refunds = entries.filter(entry => entry.adjustment?.refund);
    if (refunds.length === 0) return [];
    const returns = await listRecords(db, RETURNS, userId, {
        date: daysAroundAll(refunds, DAYS_TO_RECORD_A_SALE),
    });
    return returns.map(({ itemId }) => itemId);
}

/** The orders from earlier reports that the file's bulk labels may be for. */
export async function findOrdersNearBulkLabels(db, userId, entries) {
    const labels = entries.filter(isBulkLabel);
    if (labels.length === 0) return [];
    return findOrdersSoldOn(
        db,
        userId,
        labels[0].origin,
        daysAroundAll(labels, DAYS_TO_RECORD_A_SALE),
    );
}

/** The `expenses`, `purchases` and imported `adjustments` from about the time of the file's charges. */
export async function findNearbyCharges(db, userId, entries) {
    const charges = entries.filter(entry => entry.adjustment);
    if (charges.length === 0)
        return { expenses: [], purchases: [], adjustments: [] };

    const days = daysAroundAll(charges, DAYS_TO_RECORD_A_CHARGE);
    const amounts = charges.map(({ adjustment }) =>
        Math.abs(costOf(adjustment)),
    );
    return {
        expenses: await listRecords(db, EXPENSES, userId, {
            date: days,
            amount: [...new Set(amounts)],
        }),
        purchases: await listRecords(db, ITEMS, userId, {
            purchaseDate: days,
            cost: [...new Set(amounts)],
        }),
        adjustments: await findAdjustmentsOn(db, userId, days),
    };
}

/** The imported `entries` and `typed` expenses of the months that a sheet's expenses could sum up. */
export async function findMonthsCharges(db, userId, entries) {
    const dates = entries
        .filter(
            ({ origin, adjustment }) =>
                origin === SHEET &&
                adjustment &&
                kindOf(adjustment) !== "other",
        )
        .map(({ adjustment }) => adjustment.date);
    if (dates.length === 0) return { entries: [], typed: [] };

    const days = [...new Set(dates)].flatMap(date => [
        date,
        addMonths(date, -1),
    ]);
    const months = [...new Set(days.map(monthOf))];
    const expenses = await db.rows(
        `select id, currency, date, category, note, amount, is_credit from expenses
         where user_id = $1 and deleted_at is null and amount > 0 and to_char(date, 'YYYY-MM') = any($2)`,
        [userId, months],
    );
    const withEntries = await withTheirEntries(db, userId, expenses);
    return {
        entries: await findEntriesOfMonths(db, userId, months),
        typed: withEntries
            .filter(each => !each.madeBy)
            .map(each => each.expense),
    };
}

/** Each `expense` of one of these amounts, with the entry that it was `madeBy` unless it was typed. */
export async function findExpensesOf(db, userId, amounts) {
    const possible = new Set(
        amounts.filter(cents => cents > 0 && cents <= MAX_AMOUNT),
    );
    if (possible.size === 0) return [];
    const expenses = await listRecords(db, EXPENSES, userId, {
        amount: [...possible],
    });
    return withTheirEntries(db, userId, expenses);
}

async function withTheirEntries(db, userId, expenses) {
    const entries = await findEntriesOfExpenses(
        db,
        userId,
        expenses.map(({ id }) => id),
    );
    const byExpense = new Map(entries.map(entry => [entry.expenseId, entry]));
    return expenses.map(expense => ({
        expense,
        madeBy: byExpense.get(expense.id),
    }));
}

/** The ids and keys of the records that counted some of the file's money, and have since been deleted or undone. */
export async function findGoneCounters(db, userId, entries, earlier) {
    const fileKeys = keysOf(entries.filter(entry => entry.adjustment));
    const ids = [...countersOf(earlier.filter(({ key }) => fileKeys.has(key)))];
    if (ids.length === 0) return new Set();
    const gone = await db.rows(
        `select unnest($2::text[]) as id
         except select key from imported_entries where user_id = $1 and key = any($2)
         except select id::text from expenses where user_id = $1 and deleted_at is null
         except select unnest(array[id, sale_id])::text from returns where user_id = $1 and deleted_at is null
         except select unnest(array[id, sale_id])::text from items where user_id = $1 and deleted_at is null`,
        [userId, ids],
    );
    return new Set(gone.map(({ id }) => id));
}
