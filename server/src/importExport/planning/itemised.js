// The seller's own expenses that a file gives in more detail: as a return, or as a month's charges.
import { daysBetween } from "@tagworth/rules/dates";
import { groupBy } from "@tagworth/rules/lists";
import { keysOf, orderKeyOf } from "../matching/entryKeys.js";
import { DAYS_TO_RECORD_A_SALE } from "../matching/sameItem.js";
import { SHEET } from "../reading/entries.js";
import { chargesIn, couldBeTotal, monthlyTotals } from "./monthlyTotals.js";
import { canBeRefundedOn, mayBeAbout } from "./refundedSale.js";
import { lossBy, theReturnOf } from "./returns.js";

const SAYS_REFUND = /refund|return|chargeback|money back/i;

/**
 * @typedef {object} Detail Money that the books will hold once the file is saved.
 * @property {import("../reading/entries.js").Entry} entry The first that tells of it.
 * @property {number[]} amounts What an expense for it could come to.
 * @property {function(object): boolean} fits Whether such an expense could be for it.
 * @property {string} countedAs
 *
 * @typedef {object} Itemised
 * @property {object} expense
 * @property {object} [madeBy] The entry of the sheet that it came from.
 * @property {Detail} detail
 */

/** @returns {Detail[]} */
export function detailsIn(entries, steps, context) {
    const skipped = new Set(
        steps.filter(step => step.skip).map(step => orderKeyOf(step.entry)),
    );
    const adjustments = entries.filter(
        entry => entry.adjustment && !skipped.has(orderKeyOf(entry)),
    );
    // The account's own export only repeats its books.
    const taken = steps.filter(
        step => !step.skip && step.entry.exportedId !== step.itemId,
    );
    return [
        ...returnsIn(adjustments, taken, context),
        ...totalsIn(adjustments, taken, context),
    ];
}

function returnsIn(adjustments, steps, { inventory }) {
    const bySale = new Map(steps.map(({ saleId, entry }) => [saleId, entry]));
    const byReturn = new Map(
        adjustments.flatMap(entry =>
            Object.keys(entry.countedBy ?? {}).map(id => [id, entry]),
        ),
    );
    return inventory
        .allPlanned()
        .flatMap(item => (item.deletedAt ? [] : item.returns))
        .flatMap(each => {
            const entry = byReturn.get(each.id) ?? bySale.get(each.saleId);
            const sale = inventory
                .salesOf(each.itemId)
                .find(({ saleId }) => saleId === each.saleId);
            if (!entry || !sale) return [];
            return {
                entry,
                amounts: [each.refund, lossBy(each)],
                fits: expense => couldBeReturn(expense, each, sale),
                countedAs: theReturnOf(sale),
            };
        });
}

function couldBeReturn({ date, note, category }, saleReturn, sale) {
    // A file that gives a refund no day dates it with the sale.
    const isInTime =
        saleReturn.date === sale.soldDate
            ? canBeRefundedOn(date, sale)
            : Math.abs(daysBetween(saleReturn.date, date)) <=
              DAYS_TO_RECORD_A_SALE;
    return (
        isInTime &&
        (SAYS_REFUND.test(note) ||
            (category === "other" && mayBeAbout(note, sale)))
    );
}

function totalsIn(adjustments, steps, { known }) {
    const deleted = new Set(
        known.expenses.filter(each => each.deletedAt).map(({ id }) => id),
    );
    const charges = [
        ...steps.flatMap(({ entry, kept }) => chargesIn(entry, kept)),
        ...adjustments
            .filter(entry => !deleted.has(entry.expenseId))
            .flatMap(entry => chargesIn(entry)),
    ];
    return monthlyTotals(charges).map(total => ({
        entry: total.parts[0].entry,
        amounts: [total.cents],
        fits: expense => couldBeTotal(expense, total),
        countedAs: total.countedAs,
    }));
}

/**
 * Pairs `details` with `candidates`, which are `{expense, madeBy}`, one to one.
 * @returns {Itemised[]}
 */
export function itemisedAmong(candidates, details, entries, currency) {
    if (candidates.length === 0) return [];
    const fileKeys = keysOf(entries);
    const isOfOtherSheet = ({ origin, key, isSeparate }) =>
        origin === SHEET && !fileKeys.has(key) && !isSeparate;
    const settled = new Set(
        entries.flatMap(({ countedBy = {}, separateFrom = [] }) => [
            ...Object.keys(countedBy),
            ...separateFrom,
        ]),
    );
    const byAmount = groupBy(
        candidates.filter(
            ({ expense, madeBy }) =>
                expense.currency === currency &&
                !expense.isCredit &&
                (!madeBy ||
                    (isOfOtherSheet(madeBy) && !settled.has(madeBy.key))),
        ),
        ({ expense }) => expense.amount,
    );

    return details.flatMap(detail => {
        const match = detail.amounts
            .flatMap(cents => byAmount.get(cents) ?? [])
            .find(
                ({ expense }) =>
                    !settled.has(expense.id) && detail.fits(expense),
            );
        if (!match) return [];
        settled.add(match.expense.id);
        return { ...match, detail };
    });
}
