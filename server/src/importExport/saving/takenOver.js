import { EXPENSES } from "@tagworth/rules/expenses";
import { NOTICES } from "@tagworth/rules/records/notices";
import { filterValues, isEmpty } from "@tagworth/rules/records/values";
import { newNotice } from "../../records/notices.js";
import { listRecords, writeRecords } from "../../records/store.js";

// Once an import has made an expense, later ones change only these.
const IMPORTED_FIELDS = ["amount", "isCredit"];

/** An expense is deleted when its sale or its parts are imported. What the seller had entered on it becomes a notice. */
export async function reportTakenOver(tx, userId, changes, now) {
    const ids = changes
        .filter(({ kind, after }) => kind === EXPENSES.name && !after)
        .map(({ id }) => id);
    if (ids.length === 0) return;

    const expenses = await listRecords(tx, EXPENSES, userId, { id: ids });
    const notices = expenses
        .map(lossOf)
        .filter(loss => !isEmpty(loss.setAside))
        .map(loss => newNotice(EXPENSES, loss.snapshot.id, loss, now));
    await writeRecords(tx, NOTICES, userId, notices, now);
}

const lossOf = expense => ({
    reason: "takenOver",
    setAside: filterValues(
        EXPENSES,
        expense,
        path => path in expense.editedAt && !IMPORTED_FIELDS.includes(path),
    ),
    snapshot: expense,
    typedAt: expense.updatedAt,
});
