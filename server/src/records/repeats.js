/** Notes the edits' ids, and gives those that have not been applied before. */
export async function withoutRepeats(tx, userId, edits, now) {
    const ids = edits.map(edit => edit.id).filter(Boolean);
    if (ids.length === 0) return edits;

    const added = await tx.rows(
        `insert into applied_edits (user_id, id, received_at) select $1, unnest($2::uuid[]), $3
         on conflict do nothing returning id`,
        [userId, ids, now],
    );
    const newIds = new Set(added.map(row => row.id));
    return edits.filter(edit => !edit.id || newIds.has(edit.id));
}

export function forgetEditsBefore(db, instant) {
    return db.run("delete from applied_edits where received_at < $1", [
        instant,
    ]);
}
