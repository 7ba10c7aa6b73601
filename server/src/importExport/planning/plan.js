import { isInStock } from "@tagworth/rules/stock";
import { listPlatforms } from "../../platforms/store.js";
import { uncountedOf } from "../amounts.js";
import { withEarlierEntries } from "../matching/earlierEntries.js";
import { addKeys, addSheetId, byKey } from "../matching/entryKeys.js";
import { openInventory } from "../matching/inventory.js";
import { loadKnown } from "../matching/loadKnown.js";
import { findExpensesOf } from "../matching/loadRepeats.js";
import { startPairing } from "../matching/pairing.js";
import { linkRefundRows } from "../matching/refundRows.js";
import { followRunningCounts } from "../matching/runningCounts.js";
import { bySoldDate, CANCELLED } from "../reading/entries.js";
import {
    estimateCosts,
    estimateFees,
    withdrawFeeEstimates,
} from "./estimates.js";
import { expenseSteps } from "./expenseSteps.js";
import { detailsIn, itemisedAmong } from "./itemised.js";
import { itemStep } from "./itemStep.js";
import { sortMisreadItems, withoutDeleted } from "./misreadItems.js";
import { missingPlatforms, respellPlatforms } from "./platforms.js";
import { isFullyRefunded, settle } from "./settle.js";
import { startCountingOnce } from "./strays.js";

/**
 * What a file does to an account. The preview shows it, and saving carries it out.
 *
 * @typedef {object} Plan
 * @property {import("../reading/questions.js").Question[]} questions The report's, and those that depend on earlier imports.
 * @property {import("./itemStep.js").ItemStep[]} steps In the file's order.
 * @property {import("./expenseSteps.js").ExpenseStep[]} expenses
 * @property {import("./misreadItems.js").Deletion[]} deletions
 * @property {object[]} keptReadings The old readings of the items that the seller kept from deletion.
 * @property {import("./itemised.js").Itemised[]} itemised The seller's own expenses to delete.
 * @property {object} inventory The items before and after the steps.
 * @property {object[]} entries The file's, joined with the `earlier` ones of the same orders.
 * @property {object[]} earlier
 * @property {object[]} newPlatforms
 * @property {number} estimatedFees How many sales have them.
 * @property {number} withoutCost
 */

/** @returns {Promise<Plan>} */
export async function planImport(db, account, report, choices) {
    const platforms = await listPlatforms(db, account.id);
    respellPlatforms(report.entries, platforms);
    const readable = report.entries.filter(entry => !entry.skip);
    addKeys(readable);
    const otherItemIds = [...choices.links, ...report.oldReadings.values()].map(
        ({ itemId }) => itemId,
    );
    const stored = {
        ...account,
        platforms,
        ...(await loadKnown(db, account.id, readable, otherItemIds)),
    };
    const { deletions, keptReadings, toMend } = sortMisreadItems(
        report,
        stored,
        choices,
    );
    const known = { ...withoutDeleted(stored, deletions), toMend };

    const questions = [
        ...report.questions,
        ...followRunningCounts(readable, known, choices),
        ...linkRefundRows(readable, known, choices),
    ];

    const entries = withEarlierEntries(
        readable.filter(entry => !entry.skip && !entry.needsNoPlan),
        known.earlier,
    );
    addSheetId(entries);
    const countingOnce = startCountingOnce(entries, known, choices);
    countingOnce.matchCharges();
    const [now, before] = [settle(entries), settle(known.earlier)];
    const inventory = openInventory(known, before.items);
    const context = { inventory, known, choices };
    const steps = itemSteps(now.items, before.items, context);
    const taken = steps.filter(step => !step.skip);
    if (report.check?.isAfterFees) withdrawFeeEstimates(taken, inventory);
    const newPlatforms = missingPlatforms(
        taken.map(step => step.changes),
        platforms,
    );
    const estimatedFees = report.accountsForFees
        ? 0
        : estimateFees(taken, inventory, [...platforms, ...newPlatforms]);
    const withoutCost = estimateCosts(taken, inventory, choices.flatCost);

    const strays = countingOnce.placeStrays(taken, { now, before }, context);
    for (const entry of strays.counted)
        now.leftovers.set(entry.key, uncountedOf(entry));
    const allEntries = [...new Set([...entries, ...strays.counted])];
    const details = detailsIn(allEntries, steps, context);
    const alike = await findExpensesOf(
        db,
        account.id,
        details.flatMap(detail => detail.amounts),
    );
    const itemised = countingOnce.confirm(
        itemisedAmong(alike, details, allEntries, account.currency),
    );

    const skips = report.entries
        .filter(entry => entry.skip)
        .map(entry => ({ entry, skip: entry.skip }));
    return {
        questions: [...questions, ...countingOnce.questions],
        steps: [...steps, ...strays.steps, ...skips].sort(
            (a, b) => a.entry.line - b.entry.line,
        ),
        expenses: expenseSteps(
            allEntries,
            now.leftovers,
            before.leftovers,
            known,
        ),
        deletions,
        keptReadings,
        itemised,
        inventory,
        entries: allEntries,
        earlier: known.earlier,
        newPlatforms,
        estimatedFees,
        withoutCost,
    };
}

function itemSteps(entries, earlier, context) {
    const { inventory, known, choices } = context;
    const previous = byKey(earlier);
    const isOver = entry =>
        entry.isClosed ||
        previous.get(entry.key)?.reversed === CANCELLED ||
        (entry.reversed === CANCELLED && !entry.itemId);
    const live = entries.filter(entry => !isOver(entry));
    const pairing = startPairing(live, inventory, known, choices);

    function stepFor(entry) {
        const pair = pairing.pairOf(entry);
        return itemStep(
            entry,
            pair,
            previous.get((pair?.corrects ?? entry).key),
            context,
        );
    }

    // These go first and one by one, so that the same file can sell what they put in stock.
    const mayAddStock = entry =>
        entry.isPurchase ||
        entry.reversed === CANCELLED ||
        isFullyRefunded(entry);
    const firstSteps = live
        .filter(mayAddStock)
        .sort(bySoldDate)
        .map(entry => {
            if (!entry.isPurchase) pairing.pairLookalikes([entry]);
            const step = stepFor(entry);
            const entersStock =
                entry.isPurchase ||
                entry.reversed === CANCELLED ||
                step.changedReturns?.some(
                    ({ id, restock }) =>
                        restock && !entry.returnIds?.includes(id),
                );
            const item = inventory.get(step.itemId);
            if (entersStock && item && isInStock(item))
                pairing.offer({ ...item });
            return step;
        });

    const others = live.filter(entry => !mayAddStock(entry));
    pairing.pairLookalikes(others);
    return [
        ...firstSteps,
        ...others.map(stepFor),
        ...entries.filter(isOver).map(entry => ({
            entry,
            skip: entry.isClosed
                ? "An earlier import took in this sale's refund."
                : CANCELLED,
        })),
    ];
}
