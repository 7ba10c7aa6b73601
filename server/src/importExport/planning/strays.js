// A stray is an adjustment that no sale from its own source takes. It is an expense, unless the
// seller or another file has already put the same money in the books.
import { omit } from "@tagworth/rules/lists";
import { isEmpty } from "@tagworth/rules/records/values";
import { uncountedOf } from "../amounts.js";
import { keysOf } from "../matching/entryKeys.js";
import { isBulkLabel } from "../matching/loadRepeats.js";
import { repeatQuestion } from "../reading/questions.js";
import { totalsOfKnownCharges } from "./monthlyTotals.js";
import {
    labelsInShipping,
    purchasesOfItems,
    refundsOfErasedSales,
    twinFinder,
} from "./repeats.js";
import { placeRefunds } from "./strayRefunds.js";

/** Notes in the entries' `countedBy` what other records count already. Call its steps in turn. */
export function startCountingOnce(entries, known, choices) {
    const newLines = new Set(choices.newLines);
    const expenses = new Map(known.expenses.map(each => [each.id, each]));
    const earlierKeys = keysOf(known.earlier.filter(entry => entry.adjustment));
    for (const entry of entries.filter(each => each.countedBy)) {
        dropGoneCounters(entry, known.goneCounters);
        if (!entry.countedBy && !entry.expenseId) earlierKeys.delete(entry.key);
    }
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

    /** Raises the question. Until it is answered, the preview shows the money counted once. */
    function isSameMoney(charge, countedAs) {
        questions[0] ??= repeatQuestion(charge, countedAs, choices);
        return choices.repeatedCharges !== "separate";
    }

    function askAbout(repeats) {
        for (const { entry, countedBy, countedAs } of repeats) {
            if (
                !isSameMoney(entry.adjustment, countedAs) ||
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
            const charges = () => entries.filter(isOpen).filter(mayRepeat);
            askAbout(twinsOf(charges()));
            askAbout(purchasesOfItems(charges(), known));
            askAbout(totalsOfKnownCharges(charges(), entries, known));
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
                isSameMoney,
            );
            askAbout(twinsOf(ofFile.filter(isUnplaced)));
            askAbout(refundsOfErasedSales(ofFile.filter(isUnplaced), known));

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

        /** Gives those of the `itemised` expenses that are to be deleted. The others are not asked about again. */
        confirm(itemised) {
            const confirmed = [];
            for (const each of itemised) {
                const { id } = each.expense;
                const { entry, countedAs } = each.detail;
                if (
                    isSameMoney(each.expense, countedAs) &&
                    !choices.keptIds.includes(id)
                )
                    confirmed.push(each);
                else entry.separateFrom = [...(entry.separateFrom ?? []), id];
            }
            return confirmed;
        },
    };
}

/** Money counts again once the record that stood for it is gone. A deleted return of the entry's own stays deleted. */
function dropGoneCounters(entry, gone) {
    if (entry.returnIds) return;
    const ids = Object.keys(entry.countedBy);
    const standing = omit(
        entry.countedBy,
        ids.filter(id => gone.has(id)),
    );
    entry.countedBy = isEmpty(standing) ? undefined : standing;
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
