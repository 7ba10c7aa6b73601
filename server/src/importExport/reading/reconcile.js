// Checks what we read against the file's own net, profit or total column.
import { sumOf } from "@tagworth/rules/lists";
import { costOf, payoutOf, sum } from "../amounts.js";

// A sheet works from unrounded amounts, and we round each of them.
const ROUNDING_CENTS = 2;
// A wrong reading spoils many rows. Fewer are slips in the file, which the preview points out.
const MOST_MISMATCHES = 0.1;

/**
 * @typedef {{stated: number, ours: number}} Comparison One order's total, by the file and by us.
 *
 * @typedef {object} Check The comparisons of a whole file, added up.
 * @property {string} heading The column that was compared with.
 * @property {boolean} isAfterFees
 * @property {number} stated
 * @property {number} ours
 * @property {number} count
 * @property {number} mismatchCount How many differed as they were read.
 * @property {boolean} agrees Whether none differs now.
 */

export const agrees = ({ stated, ours }) =>
    Math.abs(stated - ours) <= ROUNDING_CENTS;

export const mostlyAgrees = ({ count, mismatchCount }) =>
    mismatchCount <= count * MOST_MISMATCHES;

/** The `ownTotal` of a layout with a `net` column, which can hold `tax` and leave out what was `paidApart`. */
export const NET_COLUMN = {
    field: "net",
    isAfterFees: true,
    compare(rows, entries) {
        const isLeftOut = entry => entry.skip || entry.reversed;
        const leftOutLines = new Set(
            entries.filter(isLeftOut).map(entry => entry.line),
        );
        const isCounted = ({ line }) => !leftOutLines.has(line);
        const counted = rows.filter(row => isCounted(row) && row.net !== null);
        if (counted.length === 0) return null;

        const netOf = ({ fields, refund = 0, adjustment }) =>
            fields ? payoutOf(fields) - refund : -costOf(adjustment);
        return {
            stated: sumOf(counted, row => row.net),
            ours:
                sumOf(entries.filter(isCounted), netOf) +
                sumOf(counted, row => sum([row.tax, row.paidApart])),
        };
    },
};

/** Compares one order. A difference goes into its fees if the seller chose so, or else is noted on its entry. */
export function reconcileOrder(rows, entries, ownTotal, { mismatch }) {
    const comparison = ownTotal.compare(rows, entries);
    if (!comparison || agrees(comparison)) return comparison;

    const { stated, ours } = comparison;
    const sale = entries.find(entry => entry.fields?.status === "sold");
    const fees = sum([sale?.fields.fees, ours - stated]);
    if (mismatch === "fees" && ownTotal.isAfterFees && sale && fees >= 0) {
        sale.fields.fees = fees;
        return { stated, ours: stated, wasMismatch: true };
    }
    entries[0].mismatch = comparison;
    return { stated, ours, wasMismatch: true };
}

/** @returns {Check} */
export function checkOf(comparisons, heading, { isAfterFees }) {
    return {
        heading,
        isAfterFees,
        stated: sumOf(comparisons, ({ stated }) => stated),
        ours: sumOf(comparisons, ({ ours }) => ours),
        count: comparisons.length,
        mismatchCount: comparisons.filter(each => each.wasMismatch).length,
        agrees: comparisons.every(agrees),
    };
}
