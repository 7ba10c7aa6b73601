import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { EXPENSES } from "@tagworth/rules/expenses";
import { ITEMS } from "@tagworth/rules/items";
import { RETURNS } from "@tagworth/rules/returns";
import { withUserLocked } from "../../account/lock.js";
import { accountFull, countRows } from "../../account/rowLimits.js";
import { inBatches } from "../../core/inBatches.js";
import { Refusal } from "../../core/refusal.js";
import { addPlatform } from "../../platforms/store.js";
import { keysOf } from "../matching/entryKeys.js";
import { forgetEntries, IMPORTED_ENTRIES, writeEntries } from "./entryStore.js";
import { finishImport, logBatch, startImport } from "./importLog.js";
import { saveChanges } from "./saveChanges.js";
import { reportTakenOver } from "./takenOver.js";
import { undoImport } from "./undoImport.js";
import { writesOf } from "./writes.js";

// Each batch holds the account's lock for about a tenth of a second.
const WRITES_PER_BATCH = 1000;
const BATCHES_BEFORE_ANALYZE = 6;

/**
 * Carries out a plan in batches, so that the account's scans and edits get their turns between
 * them. If one fails, those before it are undone. Gives the import's id, or null if it wrote nothing.
 */
export async function savePlan(db, userId, plan, details, now) {
    await refuseIfFull(db, userId, plan, details);
    const importId = randomUUID();
    const toDelete = new Map(plan.deletions.map(({ item }) => [item.id, item]));
    const asRead = id => plan.inventory.saved(id) ?? toDelete.get(id);
    let position = 0;
    try {
        for await (const writes of inBatches(
            writesOf(plan),
            WRITES_PER_BATCH,
        )) {
            await withUserLocked(db, userId, async tx => {
                if (position === 0) {
                    await startImport(tx, userId, importId, details, now);
                    for (const platform of plan.newPlatforms)
                        await addPlatform(tx, userId, platform, now);
                }
                const changes = writes.flatMap(write => write.records);
                await refuseIfEdited(tx, userId, changes, asRead);
                await reportTakenOver(tx, userId, changes, now);
                await saveChanges(tx, userId, changes, now);
                await saveEntryChanges(
                    tx,
                    userId,
                    writes.flatMap(write => write.entries),
                );
                await logBatch(tx, userId, { importId, position, writes });
            });
            position += 1;
            if (position === BATCHES_BEFORE_ANALYZE) await updateStatistics(db);
        }
    } catch (error) {
        if (position > 0) await undoImport(db, userId, importId, now);
        throw error;
    }
    if (position === 0) return null;
    if (position > BATCHES_BEFORE_ANALYZE) await updateStatistics(db);
    await finishImport(db, userId, importId);
    return importId;
}

async function saveEntryChanges(tx, userId, changes) {
    const keys = changes.filter(({ after }) => !after).map(({ key }) => key);
    if (keys.length > 0) await forgetEntries(tx, userId, { keys, itemIds: [] });
    await writeEntries(
        tx,
        userId,
        changes.flatMap(({ after }) => after ?? []),
    );
}

/** Until PostgreSQL knows that an account is large and that its ids differ, it reads all its rows to find a few. */
function updateStatistics(db) {
    return db.run(
        `analyze (skip_locked) ${ITEMS.name} (user_id, id), ${RETURNS.name} (user_id, item_id),
                               ${IMPORTED_ENTRIES.name} (user_id, key, item_id)`,
    );
}

async function refuseIfFull(
    db,
    userId,
    { entries, earlier, inventory },
    { addedCount, returnCount, expenseCount },
) {
    const knownKeys = keysOf(earlier);
    const newEntries = entries.filter(
        ({ key, exportedId }) =>
            !knownKeys.has(key) && !inventory.saved(exportedId),
    );
    const additions = [
        [ITEMS, addedCount],
        [RETURNS, returnCount],
        [EXPENSES, expenseCount],
        [IMPORTED_ENTRIES, newEntries.length],
    ];
    for (const [table, count] of additions) {
        if (
            count > 0 &&
            (await countRows(db, userId, table.name)) + count > table.limit
        )
            throw accountFull(table);
    }
}

/** The plan was made without the lock, so a phone may have changed one of its items since. */
async function refuseIfEdited(tx, userId, changes, asRead) {
    const ids = changes
        .filter(({ kind, before }) => kind === ITEMS.name && before)
        .map(({ id }) => id);
    if (ids.length === 0) return;

    const items = await tx.rows(
        "select id, edited_at, deleted_at from items where user_id = $1 and id = any($2)",
        [userId, ids],
    );
    const isEdited = item =>
        item.deletedAt ||
        !isDeepStrictEqual(item.editedAt, asRead(item.id).editedAt);
    if (items.some(isEdited)) {
        throw new Refusal(
            409,
            "edited_meanwhile",
            "One of these items was edited during the import, so nothing was saved. Try again.",
        );
    }
}
