// Runs on a thread (see queue.js), with database connections of its own.
import { dateIn } from "@tagworth/rules/dates";
import { omit } from "@tagworth/rules/lists";
import { workerData } from "piscina";
import { REPORT_TASKS } from "../bookkeeping/report/tasks.js";
import { openDatabase } from "../core/database.js";
import { Refusal } from "../core/refusal.js";
import { findOldReadings } from "./matching/oldReadings.js";
import { planImport } from "./planning/plan.js";
import { summaryOf } from "./preview/summary.js";
import { alreadyRunning } from "./queue.js";
import { loadTable } from "./reading/loadTable.js";
import { readReport } from "./reading/readReport.js";
import { savePlan } from "./saving/savePlan.js";
import { recallChoices, rememberChoices } from "./saving/sheetChoices.js";
import { undoImport } from "./saving/undoImport.js";

const TASKS = { preview, save, undo, ...REPORT_TASKS };

export default async function runTask({ name, input }) {
    const db = openDatabase(workerData.databaseUrl);
    try {
        return { result: await TASKS[name](db, input) };
    } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        // An error that is thrown from one thread to another loses its class and fields.
        const { statusCode, code, message, details } = error;
        return { refusal: { statusCode, code, message, details } };
    } finally {
        await db.close();
    }
}

async function preview(db, upload) {
    const { account, report, choices } = await read(db, upload);
    return summaryOf(report, await planImport(db, account, report, choices));
}

async function save(db, upload) {
    const { account, report, choices, headerKey } = await read(db, upload);
    return withImportLock(db, account.id, async () => {
        const plan = await planImport(db, account, report, choices);
        const summary = summaryOf(report, plan);
        const {
            question,
            layout,
            counts,
            returnCount,
            expenseCount,
            deletedCount,
        } = summary;
        if (question) throw new Refusal(400, question.code, question.message);

        const details = {
            fileName: upload.fileName,
            layout,
            addedCount: counts.add,
            updatedCount: counts.update,
            returnCount,
            expenseCount,
            deletedCount,
        };
        const importId = await savePlan(
            db,
            account.id,
            plan,
            details,
            upload.now,
        );
        // What was odd in one report says nothing about the next report.
        const lasting = omit(choices, [
            "repeatedCharges",
            ...(report.columns ? [] : ["mismatch", "unknownRows"]),
        ]);
        await rememberChoices(
            db,
            account.id,
            { headerKey, importId, choices: lasting },
            upload.now,
        );
        return summary;
    });
}

function undo(db, { user, importId, now }) {
    return withImportLock(db, user.id, () =>
        undoImport(db, user.id, importId, now),
    );
}

async function read(
    db,
    { user: { id, currency, timeZone }, file, choices: given, now },
) {
    const account = { id, currency, timeZone, today: dateIn(timeZone, now) };
    const table = await loadTable(file, given.tab);
    const { headerKey, choices } = await recallChoices(db, id, table, given);
    return {
        account,
        report: {
            ...readReport(table, account, choices),
            oldReadings: await findOldReadings(db, id, table),
        },
        choices,
        headerKey,
    };
}

/** Keeps two APIs from importing into one account at once. Scans and edits don't wait for it. */
function withImportLock(db, userId, work) {
    return db.transaction(async tx => {
        const { isMine } = await tx.row(
            "select pg_try_advisory_xact_lock(hashtextextended($1, 0)) as is_mine",
            [`import ${userId}`],
        );
        if (!isMine) throw alreadyRunning();
        return work();
    });
}
