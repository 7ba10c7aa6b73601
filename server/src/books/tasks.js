// Runs on a thread (see threads.js), with a database connection of its own.
import { workerData } from "piscina";
import { withUserLocked } from "../account/lock.js";
import { openDatabase } from "../core/database.js";
import { Refusal } from "../core/refusal.js";
import { listItems } from "../items/store.js";
import { listPlatforms } from "../platforms/store.js";
import { itemsAsCsv } from "./exportItems.js";
import { planImport } from "./plan.js";
import { readReport } from "./readReport.js";
import { savePlan } from "./savePlan.js";
import { loadBooks } from "./store.js";
import { summaryOf } from "./summary.js";

const TASKS = { previewImport, saveImport, exportItems };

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

async function previewImport(db, { user, file, choices }) {
    const report = await readReport(file, user.currency, choices);
    const plan = planImport(report, await loadBooks(db, user), choices);
    return summaryOf(report, plan);
}

async function saveImport(db, { user, file, choices, now }) {
    const report = await readReport(file, user.currency, choices);
    const { question } = report;
    if (question) throw new Refusal(400, question.code, question.message);

    return withUserLocked(db, user.id, async tx => {
        const plan = planImport(report, await loadBooks(tx, user), choices);
        await savePlan(tx, user, plan, now);
        return summaryOf(report, plan);
    });
}

async function exportItems(db, { user, year }) {
    const items = await listItems(db, user.id);
    const chosen = year
        ? items.filter(item => item.soldDate?.startsWith(year))
        : items;
    return itemsAsCsv(chosen, await listPlatforms(db, user.id));
}
