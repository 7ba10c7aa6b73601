// Sums set out line by line, and those of the year's report, which its screen and its PDF share.
import { distanceText, rateText } from "./distances.js";
import { EXPENSE_CATEGORIES } from "./expenses.js";
import { moneyText, negated } from "./money.js";
import { REMOVAL_REASONS } from "./removals.js";

/**
 * @typedef {object} StatementLine
 * @property {string} label
 * @property {number} cents
 * @property {boolean} [isDeduction]
 * @property {boolean} [isTotal] Whether it is the sum of the lines above it.
 */

export const plus = (label, cents) => ({ label, cents });
export const less = (label, cents) => ({
    label,
    cents: negated(cents),
    isDeduction: true,
});
export const total = (label, cents) => ({ label, cents, isTotal: true });

/** For lines that most sellers never need: only those that hold something. */
export const ifAny = (...lines) => lines.filter(line => line.cents !== 0);

/** A cost that came back, as after a return, has a plus sign, or it would read as money spent. */
export function lineAmountText({ cents, isDeduction }, currency) {
    return (isDeduction && cents > 0 ? "+" : "") + moneyText(cents, currency);
}

export function profitStatement(report) {
    return [
        plus("Sales", report.revenue),
        less("Refunds", report.refunds),
        less("Cost of goods sold", report.costOfGoodsSold),
        less("Fees", report.fees),
        less("Shipping", report.postage),
        ...ifAny(
            less("Sales with no cost, left out", report.unknownCostProceeds),
        ),
        total("Profit", report.profit),
        less("Expenses", report.expenses),
        ...ifAny(less("Lost stock", report.removalsByReason.lost)),
        total("Net profit", report.netProfit),
    ];
}

export function stockStatement(report) {
    const removals = Object.entries(REMOVAL_REASONS).map(([reason, name]) =>
        less(`Removed: ${name.toLowerCase()}`, report.removalsByReason[reason]),
    );
    return [
        plus("Opening stock", report.openingStock),
        plus("Purchases", report.purchases),
        ...(report.removals === 0 ? [plus("Removals", 0)] : ifAny(...removals)),
        less("Closing stock", report.closingStock),
        total("Cost of goods sold", report.costOfGoodsSold),
    ];
}

export function expenseStatement(report) {
    return [
        ...report.expensesByCategory.map(({ category, amount }) =>
            plus(EXPENSE_CATEGORIES[category], amount),
        ),
        total("All expenses", report.expenses),
    ];
}

/** "412 mi driven, at $0.70 a mile." Null for a year with no trips. */
export function distanceSummary({ distances, distanceRate }) {
    if (distances.length === 0) return null;
    const rate = distanceRate
        ? `at ${rateText(distanceRate)}`
        : "with no rate set";
    return `${distances.map(distanceText).join(" and ")} driven, ${rate}.`;
}

export const STOCK_NOTE =
    "Stock is counted at what you paid. Lost stock comes off net profit; donated and kept items don't.";

export const REPORT_DISCLAIMER =
    "Worked out from your own records. It isn't tax advice.";
