// The rows of a transaction report that are not sales: labels, fees, refunds and payouts.
import { negated } from "@tagworth/rules/money";
import { noItem } from "../reading/entries.js";

// These move the seller's own money between accounts. eBay's "Charge" tops up a negative balance.
const TRANSFER =
    /payout|transfer|withdrawal|withheld|\bhold\b|reserve|loan|^(charge|debt|purchase)$/i;
// Amazon calls a payout that the bank sent back an "Adjustment".
const FAILED_TRANSFER = /failed (disbursement|payout|transfer)/i;
const POSTAGE = /label|shipping|delivery|carrier|postage/i;
const RETURN_POSTAGE = /return|refund shipping/i;
const REFUND = /refund|claim|dispute|chargeback/i;
const FEE = /fee|^order/i;

const EXPENSE_CATEGORIES = [
    ["advertising", /promot|advert|\bads?\b|boost|giveaway/i],
    ["supplies", /supplies|packaging/i],
    ["equipment", /equipment/i],
    ["storage", /storage/i],
    ["postage", POSTAGE],
    ["fees", /fee|subscription|^order/i],
];

/** The category of expense that a note's words suggest. */
export const categoryIn = note =>
    EXPENSE_CATEGORIES.find(([, words]) => words.test(note))?.[0] ?? "other";

/** An expense's category, or the one that its note suggests if it has none. */
export const kindOf = ({ category, note }) =>
    category === "other" ? categoryIn(note) : category;

/** Whether a row's type says what became of its money. */
export function isKnownMovement(type) {
    return [
        TRANSFER,
        REFUND,
        ...EXPENSE_CATEGORIES.map(([, words]) => words),
    ].some(words => words.test(type));
}

/**
 * The entry for such a row. `net` is what it did to the seller's balance, `feesBack` the fees that
 * a refund gave back, and `reference` tells the row from the others of its order.
 */
export function movement(row, { net, feesBack, reference }) {
    const { line, title, soldDate: date } = row;
    const type = row.type ?? "No type";
    const isTransfer =
        (TRANSFER.test(type) || FAILED_TRANSFER.test(row.description)) &&
        !FEE.test(type);
    if (isTransfer || !net) {
        return {
            ...noItem(
                { line, title: title ?? type, net },
                `Not a sale: ${type}.`,
            ),
            isTransfer,
        };
    }

    const note = [type, row.description].filter(Boolean).join(": ");
    const category = categoryIn(note);
    const entryFor = amounts => ({
        line,
        reference,
        adjustment: { date, note, category, ...amounts },
    });

    if (POSTAGE.test(type)) {
        return entryFor(
            RETURN_POSTAGE.test(note)
                ? { returnPostage: -net }
                : { shipping: -net },
        );
    }
    if (REFUND.test(type) && net < 0 && feesBack > net) {
        return entryFor({
            refund: feesBack - net,
            fees: negated(feesBack),
            title,
            category: "other",
        });
    }
    return entryFor(FEE.test(type) ? { fees: -net } : { other: -net });
}
