import { EXPENSES } from "@tagworth/rules/expenses";
import { pick } from "@tagworth/rules/lists";
import { isEmpty } from "@tagworth/rules/records/values";
import { costOf } from "../amounts.js";
import { amountsOf } from "../planning/expenseSteps.js";
import { isFullyRefunded } from "../planning/settle.js";
import { CANCELLED } from "../reading/entries.js";
import { isOpen } from "../reading/questions.js";
import { moneyIn } from "./money.js";

// Nobody reads thousands of rows, so each kind is listed only up to a number.
const MOST_PLAIN_ROWS = 500;
const MOST_ROWS_TO_CHECK = 5000;

/** What the seller is told of an import, before and after it is saved. */
export function summaryOf(report, plan) {
    const counts = { add: 0, update: 0, unchanged: 0, skip: 0 };
    const listed = { ...counts };
    const rows = [];
    for (const step of plan.steps) {
        const action = actionOf(step);
        const needsALook =
            action === "skip" ||
            action === "update" ||
            step.isGuess ||
            step.entry.mismatch;
        counts[action] += 1;
        if (
            listed[action] >=
            (needsALook ? MOST_ROWS_TO_CHECK : MOST_PLAIN_ROWS)
        )
            continue;
        listed[action] += 1;
        rows.push(rowOf(step, action));
    }
    const expenses = plan.expenses.filter(step => step.after);
    const repeats = plan.entries
        .filter(entry => entry.countedAs)
        .map(repeatRowOf);
    const deletions = [
        ...plan.deletions.map(deletedItemRowOf),
        ...plan.itemised.map(itemisedRowOf),
        ...plan.expenses.filter(step => !step.after).map(deletedExpenseRowOf),
    ];
    const returned = plan.steps.filter(step => step.changedReturns?.length > 0);

    return {
        ...pick(report, ["layout", "columns", "doubtfulDate", "check"]),
        questions: plan.questions,
        question: plan.questions.find(isOpen) ?? null,
        money: moneyIn(report, plan),
        counts,
        expenseCount: expenses.length,
        repeatCount: repeats.length,
        deletedCount: deletions.length,
        returnCount: returned.length,
        fullRefundCount: returned.filter(step => isFullyRefunded(step.entry))
            .length,
        hasNews:
            counts.add +
                counts.update +
                expenses.length +
                repeats.length +
                deletions.length >
            0,
        estimatedFees: plan.estimatedFees,
        withoutCost: plan.withoutCost,
        newPlatforms: plan.newPlatforms.map(platform => platform.name),
        rows: rows.concat(
            expenses.slice(0, MOST_PLAIN_ROWS).map(expenseRowOf),
            repeats.slice(0, MOST_ROWS_TO_CHECK),
            deletions.slice(0, MOST_ROWS_TO_CHECK),
        ),
    };
}

function actionOf({ skip, item, changes, changedReturns }) {
    if (skip) return "skip";
    if (!item) return "add";
    return isEmpty(changes) && changedReturns.length === 0
        ? "unchanged"
        : "update";
}

function rowOf(
    { entry, item, changes, changedReturns, kept, skip, isGuess, wasDeleted },
    action,
) {
    return {
        line: entry.line,
        action,
        title: entry.fields?.title ?? entry.title ?? "",
        reason: skip ?? (entry.reversed === CANCELLED ? CANCELLED : undefined),
        changes,
        before:
            action === "update" ? pick(item, Object.keys(changes)) : undefined,
        returns: changedReturns?.map(each =>
            pick(each, [
                "date",
                "refund",
                "feesRefunded",
                "returnPostage",
                "restock",
            ]),
        ),
        kept,
        mismatch: entry.mismatch,
        looksLike: isGuess ? item.title : undefined,
        wasDeleted,
        needsSoldDate: entry.needsSoldDate || undefined,
    };
}

function expenseRowOf({ entry, after }) {
    return {
        line: entry.line,
        action: "expense",
        title: EXPENSES.titleOf(after),
        expense: pick(after, ["date", "category", "amount", "isCredit"]),
    };
}

function repeatRowOf(entry) {
    const { adjustment, countedAs } = entry;
    const after = { ...adjustment, ...amountsOf(costOf(adjustment)) };
    return {
        ...expenseRowOf({ entry, after }),
        action: "repeat",
        reason: `Counted already, as ${countedAs}.`,
    };
}

function deletedItemRowOf({ line, item, reason }) {
    return {
        line,
        action: "delete",
        title: item.title,
        reason,
        recordId: item.id,
    };
}

function itemisedRowOf({ expense, detail: { entry, countedAs } }) {
    return {
        ...expenseRowOf({ entry, after: expense }),
        action: "delete",
        reason: `This file has the same money, as ${countedAs}.`,
        recordId: expense.id,
    };
}

function deletedExpenseRowOf({ entry, before }) {
    return {
        ...expenseRowOf({ entry, after: before }),
        action: "delete",
        reason: entry.countedAs
            ? "This expense was counted twice."
            : "This expense now goes with its sale.",
    };
}
