// A stray is an adjustment that no sale from its own source takes. It is an expense, unless the
// seller or another file has already put the same money in the books.
import { uncountedOf } from "../amounts.js";
import { keysOf } from "../matching/entryKeys.js";
import { isBulkLabel } from "../matching/loadRepeats.js";
import { repeatQuestion } from "../reading/questions.js";
import { labelsInShipping, twinFinder } from "./repeats.js";
import { placeRefunds } from "./strayRefunds.js";

/** Notes in the entries' `countedBy` what other records count already. Call its two steps in turn. */
export function startCountingOnce(entries, known, choices) {
    const newLines = new Set(choices.newLines);
    const expenses = new Map(known.expenses.map(each => [each.id, each]));
    const earlierKeys = keysOf(known.earlier.filter(entry => entry.adjustment));
    const twinsOf = twinFinder(entries, known);
    const questions = [];

    /** It is new, or still the expense that an import made of it. */
    function isOpen(entry) {
        if (!entry.adjustment?.date || entry.isSeparate || entry.isClosed)
            return false;
        if (!earlierKeys.has(entry.key)) return true;
        const expense = expenses.get(entry.expenseId);
        return (
            expense?.currency === known.currency &&
            !expense.deletedAt &&
            expense.amount === Math.abs(uncountedOf(entry))
        );
    }

    function askAbout(repeats) {
        for (const { entry, countedBy, countedAs } of repeats) {
            questions[0] ??= repeatQuestion(
                entry.adjustment,
                countedAs,
                choices,
            );
            if (
                choices.repeatedCharges === "separate" ||
                newLines.has(entry.line)
            )
                entry.isSeparate = true;
            else
                Object.assign(entry, {
                    countedAs,
                    countedBy: { ...entry.countedBy, ...countedBy },
                });
        }
    }

    return {
        questions,

        /** Before orders are settled, so that no sale takes a label that is an expense already. */
        matchCharges() {
            const mayRepeat = ({ adjustment, countedBy }) =>
                !countedBy && !adjustment.refund && !adjustment.isSellingFee;
            askAbout(twinsOf(entries.filter(isOpen).filter(mayRepeat)));
        },

        /** Once the items are planned. Gives further `steps`, and the strays that are now `counted` in some way. */
        placeStrays(steps, { now, before }, context) {
            const isStrayIn =
                ({ leftovers }) =>
                entry =>
                    isOpen(entry) &&
                    !entry.saleKey &&
                    leftovers.get(entry.key) === uncountedOf(entry);
            const ofFile = entries.filter(isStrayIn(now));
            const ofEarlierFiles = known.earlier
                .filter(entry => !now.leftovers.has(entry.key))
                .filter(isStrayIn(before))
                .map(entry => ({ ...entry }));
            const strays = [...ofFile, ...ofEarlierFiles];

            const isUnplaced = entry =>
                entry.adjustment.refund &&
                !entry.countedBy &&
                !entry.isSeparate;
            for (const entry of ofFile.filter(isUnplaced))
                if (newLines.has(entry.line)) entry.isSeparate = true;
            const refundSteps = placeRefunds(
                strays.filter(isUnplaced),
                steps,
                context,
            );
            askAbout(twinsOf(ofFile.filter(isUnplaced)));

            const labels = strays.filter(isBulkLabel);
            if (labels.length > 0) {
                const earlierSales = ofFile.some(isBulkLabel)
                    ? before.items
                    : [];
                const sales = withSellersShipping(
                    steps,
                    earlierSales,
                    context.inventory,
                );
                askAbout(labelsInShipping(labels, sales, known.earlier));
            }
            return {
                steps: refundSteps,
                counted: strays.filter(
                    entry => entry.countedBy || entry.isSeparate,
                ),
            };
        },
    };
}

/** The sales that a sheet now gives shipping, or that have some though their marketplace reported no label. */
function withSellersShipping(steps, earlierSales, inventory) {
    const hasNoLabel = ({ order, fields }) => order && fields.shipping === 0;
    const fileKeys = keysOf(steps.map(step => step.entry));
    return [
        ...steps.filter(
            ({ entry, changes }) =>
                hasNoLabel(entry) || (!entry.order && changes.shipping),
        ),
        ...earlierSales.filter(
            entry => hasNoLabel(entry) && !fileKeys.has(entry.key),
        ),
    ].flatMap(({ itemId, saleId }) =>
        inventory.get(itemId)
            ? inventory
                  .salesOf(itemId)
                  .filter(sale => sale.saleId === saleId && sale.shipping > 0)
            : [],
    );
}
