// A ledger gives a refund a row of its own. matching/refundRows.js finds its sale.
import { sum } from "../amounts.js";
import { unguardFormula } from "../formulas.js";
import { reversalIn } from "../reading/entries.js";
import { hasUnitsBack } from "./rowAmounts.js";
import { meaningOf } from "./statuses.js";

// "Return of the Jedi" is a title, and "Return: lamp" is not.
const SAYS_REFUND =
    /\b(partial(ly)? )?refund(ed)?( for| of)?\b|\breturned\b|^return\s*([-–:]|$)|[-–(]\s*return\)?$/i;
const CHARGE = /\b(fees?|labels?|postage|shipping)\b/i;

/** A ledger can book a refund as an expense, and say so only in its words. */
export function withRefundRecognised(expense) {
    const { date, note, category, other: refund } = expense.adjustment;
    if (!SAYS_REFUND.test(note) || CHARGE.test(note)) return expense;
    const title = note.replace(SAYS_REFUND, "");
    return {
        ...expense,
        isRefundRow: true,
        adjustment: { date, note, category, title, refund },
    };
}

/** In a ledger with a column for money out, a refund under money in came from a supplier. */
export function isRefundReceived(row, { hasOneDate, hasExpenses }) {
    const isOnlyMoneyIn = row.soldPrice > 0 && !row.fees && !row.cost;
    return (
        hasOneDate &&
        hasExpenses &&
        isOnlyMoneyIn &&
        /\brefund\b/i.test(row.title)
    );
}

export function isRefundRow(row, { soldPrice, refund, cost }, { hasOneDate }) {
    if (![undefined, "sold"].includes(meaningOf(row.status))) return false;
    if (!soldPrice) return refund > 0 && !cost;
    return (
        (soldPrice < 0 && statedPrice(row) < 0) ||
        (hasUnitsBack(row) && !meaningOf(row.status)) ||
        (hasOneDate && /^refund$/i.test(row.status))
    );
}

const statedPrice = row =>
    row.soldPrice ?? row.soldTotal ?? row.paidTotal ?? row.payout;

export function refundEntry(row, amounts, { chargeSigns }) {
    const { line, status, notes, soldDate: date } = row;
    const title = unguardFormula(row.title) ?? "";
    // Where signs don't tell, fees were given back and postage was paid.
    const feeSign = amounts.soldPrice > 0 ? 0 : chargeSigns.fees;
    const fees = row.fees * feeSign || -Math.abs(amounts.fees);
    const postage = row.shipping * chargeSigns.shipping || amounts.shipping;
    const isExplained =
        amounts.refund > 0 ||
        (hasUnitsBack(row) && amounts.soldPrice < 0) ||
        reversalIn(status) ||
        [status, title, notes, row.category].some(text =>
            SAYS_REFUND.test(text),
        );
    return {
        line,
        reference: ["refund", date, title],
        isRefundRow: true,
        isUnexplained: !isExplained,
        adjustment: {
            date,
            note: title || "Refund",
            category: "other",
            title: title.replace(SAYS_REFUND, ""),
            refund: refundIn(row, amounts, fees),
            ...(fees && { fees }),
            ...(postage && { returnPostage: postage }),
        },
    };
}

/** What the buyer got back, less any tax. */
function refundIn(row, { soldPrice, shippingCharged, refund }, fees) {
    if (!soldPrice) return refund;
    if (row.soldPrice || row.soldTotal)
        return Math.abs(sum([soldPrice, shippingCharged]));
    return row.paidTotal
        ? Math.abs(row.paidTotal) - Math.abs(row.tax)
        : Math.abs(row.payout) - fees;
}
