import { knownLayout } from "../layouts/index.js";
import { interpretSheet } from "../sheets/interpretSheet.js";
import { locateColumns } from "./columns.js";
import { checkCurrency, conventionsOf } from "./conventions.js";
import {
    dateOrderQuestion,
    isOpen,
    mismatchQuestion,
    tabQuestion,
    unknownTypeQuestion,
} from "./questions.js";
import { readRows } from "./readRows.js";
import { mostlyAgrees } from "./reconcile.js";

/**
 * @typedef {object} Report
 * @property {string} layout The kind of file, by name.
 * @property {import("./entries.js").Entry[]} entries None while a question about how to read them is open.
 * @property {import("./questions.js").Question[]} questions
 * @property {?import("./reconcile.js").Check} check
 * @property {{label: string, amount: number}[]} unusedAmounts The money in columns that aren't imported.
 * @property {?object[]} columns What each column of a home-made sheet holds.
 * @property {?string} doubtfulDate
 * @property {boolean} accountsForFees If not, its sales' fees have to be estimated.
 */

const UNREAD = {
    layout: "Workbook",
    columns: null,
    doubtfulDate: null,
    entries: [],
    check: null,
    unusedAmounts: [],
};

/**
 * Reads a table for an `account`, which is `{currency, timeZone, today}`.
 * @returns {Report}
 */
export function readReport(table, account, choices) {
    const questions = table.tabs.length > 1 ? [tabQuestion(table)] : [];
    if (questions.some(isOpen)) return { ...UNREAD, questions };

    const known = knownLayout(table.names);
    const sheet = known ? null : interpretSheet(table, choices);
    const layout = known ?? sheet.layout;
    const columns = locateColumns(layout, sheet?.fields ?? table.names);
    if (layout.platform) flagCutOffRow(table);
    checkCurrency(table, { layout, columns, currency: account.currency });
    if (sheet) questions.push(...sheet.questions);

    const { doubtfulDate = null, ...conventions } = conventionsOf(
        table.rows,
        columns,
        layout.usualDateOrder?.(account.currency),
    );
    if (doubtfulDate) {
        conventions.dateOrder = choices.dateOrder;
        questions.push(dateOrderQuestion(doubtfulDate, choices));
    }
    const report = {
        ...UNREAD,
        layout: layout.name,
        columns: sheet?.columns ?? null,
        doubtfulDate,
        questions,
    };
    if (questions.some(isOpen)) return report;

    const { entries, check, tax } = readRows(table, {
        layout,
        columns,
        conventions,
        account,
        choices,
    });
    const unknown = entries.find(entry => entry.unknownType);
    if (unknown) questions.push(unknownTypeQuestion(unknown, choices));
    if (check && (choices.mismatch || !mostlyAgrees(check)))
        questions.push(mismatchQuestion(check, choices));
    return {
        ...report,
        entries,
        check,
        unusedAmounts: [
            { label: "Sales tax", amount: tax },
            ...(sheet?.unusedAmounts ?? []),
        ],
        accountsForFees:
            Boolean(check?.isAfterFees) ||
            givesFees(columns.map(({ field }) => field)),
    };
}

function givesFees(fields) {
    return [["fees"], ["feePct"], ["cost", "totalCost"]].some(needed =>
        needed.every(field => fields.includes(field)),
    );
}

/** A marketplace writes whole rows, so a short last one means that the download broke off. */
function flagCutOffRow({ rows, names }) {
    const last = rows.at(-1);
    if (last.cells.length <= names.findLastIndex(Boolean)) {
        last.problem ??= "The row is cut short. Download the report again.";
    }
}
