// Charges that the account seems to count already, from another source.
import { addDays, dayText } from "@tagworth/rules/dates";
import { EXPENSES } from "@tagworth/rules/expenses";
import { groupBy, rising } from "@tagworth/rules/lists";
import { countText } from "@tagworth/rules/text";
import { costOf, countersOf, isPaymentFor, uncountedOf } from "../amounts.js";
import { keysOf } from "../matching/entryKeys.js";
import {
    DAYS_TO_RECORD_A_CHARGE,
    daysAround,
} from "../matching/loadRepeats.js";
import { DAYS_TO_RECORD_A_SALE } from "../matching/sameItem.js";
import { kindOf } from "../layouts/movements.js";
import { platformKey } from "../platformNames.js";
import { SHEET } from "../reading/entries.js";
import { canBeRefundedOn, mayBeAbout } from "./refundedSale.js";
import { theReturnOf } from "./returns.js";

/**
 * @typedef {object} Repeat
 * @property {import("../reading/entries.js").Entry} entry
 * @property {Object<string, number>} countedBy
 * @property {string} countedAs
 */

const mayBeOneKind = (a, b) =>
    kindOf(a) === kindOf(b) || [a, b].map(kindOf).includes("other");

/** Makes a function that gives the Repeats among some of the file's `entries`: each has a twin of its amount and about its day. */
export function twinFinder(entries, known) {
    const charges = groupBy(
        otherCharges(entries, known),
        ({ date, cents }) => `${date} ${cents}`,
    );

    function repeatOf(entry) {
        const cents = costOf(entry.adjustment);
        for (const day of daysAround(
            entry.adjustment.date,
            DAYS_TO_RECORD_A_CHARGE,
        )) {
            const alike = charges.get(`${day} ${cents}`) ?? [];
            const place = alike.findIndex(charge =>
                mayBeOneKind(charge, entry.adjustment),
            );
            if (place === -1) continue;
            const [twin] = alike.splice(place, 1);
            return {
                entry,
                countedBy: { [twin.id]: cents },
                countedAs: `“${EXPENSES.titleOf(twin)}” on ${dayText(day)}`,
            };
        }
        return [];
    }
    return some => (charges.size > 0 ? some.flatMap(repeatOf) : []);
}

/** The typed expenses and imported charges that the file's rows could repeat. */
function otherCharges(
    entries,
    { nearbyCharges: { expenses, adjustments }, currency },
) {
    const fileKeys = keysOf(entries.filter(entry => entry.adjustment));
    // Two rows of one file, or of marketplaces' reports, are never one charge.
    const isDistinct = ({ key, origin }) =>
        fileKeys.has(key) || ![origin, entries[0]?.origin].includes(SHEET);
    const taken = new Set([
        ...adjustments.map(entry => entry.expenseId),
        ...adjustments
            .filter(isDistinct)
            .flatMap(entry => [
                entry.key,
                ...Object.keys(entry.countedBy ?? {}),
            ]),
    ]);

    const typed = expenses
        .filter(expense => expense.currency === currency)
        .map(expense => ({
            ...expense,
            cents: expense.isCredit ? -expense.amount : expense.amount,
        }));
    const imported = adjustments
        // A refund that its sale has taken is found by its return.
        .filter(({ adjustment, expenseId }) => expenseId || !adjustment.refund)
        .filter(entry => !entry.countedBy && !entry.isSeparate)
        .map(({ key, adjustment }) => ({
            ...adjustment,
            id: key,
            cents: costOf(adjustment),
        }));
    return [...typed, ...imported].filter(({ id }) => !taken.has(id));
}

/**
 * The Repeats among bulk `labels`: each was bought just after some of the `sales`, whose shipping
 * came from the seller and not from the marketplace.
 */
export function labelsInShipping(labels, sales, earlier) {
    const taken = countersOf(earlier);
    const byPlatform = groupBy(sales, sale => platformKey(sale.platform ?? ""));

    const earliestFirst = labels.toSorted((a, b) =>
        rising(a.adjustment.date, b.adjustment.date),
    );
    return earliestFirst.flatMap(entry => {
        const { date } = entry.adjustment;
        const earliest = addDays(date, -DAYS_TO_RECORD_A_SALE);
        const countedBy = {};
        let left = uncountedOf(entry);
        for (const { saleId, soldDate, shipping } of byPlatform.get(
            platformKey(entry.origin),
        ) ?? []) {
            if (soldDate < earliest || soldDate > date) continue;
            if (left <= 0 || taken.has(saleId)) continue;
            countedBy[saleId] = Math.min(left, shipping);
            left -= countedBy[saleId];
            taken.add(saleId);
        }
        const count = Object.keys(countedBy).length;
        return count > 0
            ? {
                  entry,
                  countedBy,
                  countedAs: `the shipping of ${countText(count, "sale")}`,
              }
            : [];
    });
}

/** The Repeats among a sheet's `refunds`: before version 1.2, each took its whole sale out of the books. */
export function refundsOfErasedSales(refunds, { erasedSales, earlier }) {
    const taken = countersOf(earlier);
    return refunds.flatMap(entry => {
        const { date, refund, title } = entry.adjustment;
        const sale = erasedSales.find(
            ({ key, fields }) =>
                isPaymentFor(fields, refund) &&
                !taken.has(key) &&
                canBeRefundedOn(date, fields) &&
                mayBeAbout(title, fields),
        );
        if (!sale) return [];
        taken.add(sale.key);
        return {
            entry,
            countedBy: { [sale.key]: costOf(entry.adjustment) },
            countedAs: theReturnOf(sale.fields),
        };
    });
}

/** The Repeats among a ledger's `charges`: each is what an item cost, and names it. */
export function purchasesOfItems(
    charges,
    { nearbyCharges, earlier, currency },
) {
    const taken = countersOf(earlier);
    const byDayAndCost = groupBy(
        nearbyCharges.purchases.filter(item => item.currency === currency),
        item => `${item.purchaseDate} ${item.cost}`,
    );
    return charges.flatMap(entry => {
        if (entry.origin !== SHEET) return [];
        const { date, note, other: cents } = entry.adjustment;
        const item = daysAround(date, DAYS_TO_RECORD_A_CHARGE)
            .flatMap(day => byDayAndCost.get(`${day} ${cents}`) ?? [])
            .find(
                ({ id, title }) =>
                    !taken.has(id) && mayBeAbout(note, { title }),
            );
        if (!item) return [];
        taken.add(item.id);
        return {
            entry,
            countedBy: { [item.id]: cents },
            countedAs: `the cost of “${item.title}”`,
        };
    });
}
