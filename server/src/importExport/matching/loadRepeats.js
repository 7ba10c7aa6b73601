// What the account may already hold of a file's refunds and charges.
import { addDays } from "@tagworth/rules/dates";
import { EXPENSES } from "@tagworth/rules/expenses";
import { RETURNS } from "@tagworth/rules/returns";
import { listRecords } from "../../records/store.js";
import { costOf } from "../amounts.js";
import { findAdjustmentsOn, findOrdersSoldOn } from "../saving/entryStore.js";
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

/** The `expenses` and imported `adjustments` from about the time of the file's own. */
export async function findNearbyCharges(db, userId, entries) {
    const charges = entries.filter(entry => entry.adjustment);
    if (charges.length === 0) return { expenses: [], adjustments: [] };

    const days = daysAroundAll(charges, DAYS_TO_RECORD_A_CHARGE);
    const amounts = charges.map(({ adjustment }) =>
        Math.abs(costOf(adjustment)),
    );
    return {
        expenses: await listRecords(db, EXPENSES, userId, {
            date: days,
            amount: [...new Set(amounts)],
        }),
        adjustments: await findAdjustmentsOn(db, userId, days),
    };
}
