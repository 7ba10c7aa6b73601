// An account's recent imports, each with the writes that undoing it reverses.
const IMPORTS_KEPT = 20;

export function startImport(tx, userId, id, details, now) {
    return tx.run(
        "insert into imports (user_id, id, created_at, details) values ($1, $2, $3, $4)",
        [userId, id, now, details],
    );
}

export function logBatch(tx, userId, { importId, position, writes }) {
    const logged = writes.map(({ entries, ...write }) => ({
        ...write,
        entries: entries.map(({ key, before }) => ({ key, before })),
    }));
    return tx.run(
        "insert into import_batches (user_id, import_id, position, writes) values ($1, $2, $3, $4)",
        [userId, importId, position, JSON.stringify(logged)],
    );
}

export async function finishImport(db, userId, id) {
    await db.run(
        "update imports set is_finished = true where user_id = $1 and id = $2",
        [userId, id],
    );
    await db.run(
        `delete from imports where user_id = $1 and id in
         (select id from imports where user_id = $1 order by created_at desc offset $2)`,
        [userId, IMPORTS_KEPT],
    );
}

/** Newest first. */
export async function listImports(db, userId) {
    const rows = await db.rows(
        "select id, created_at, is_finished, details from imports where user_id = $1 order by created_at desc",
        [userId],
    );
    return rows.map(({ details, ...row }) => ({ ...row, ...details }));
}

/** Removes an import's last batch from the log and gives its writes, or null if none is left. */
export async function takeLastBatch(tx, userId, importId) {
    const batch = await tx.row(
        `delete from import_batches where user_id = $1 and import_id = $2 and position =
         (select max(position) from import_batches where user_id = $1 and import_id = $2)
         returning writes`,
        [userId, importId],
    );
    return batch?.writes ?? null;
}

export function deleteImport(db, userId, id) {
    return db.run("delete from imports where user_id = $1 and id = $2", [
        userId,
        id,
    ]);
}
