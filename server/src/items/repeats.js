import { DAY_MS, shifted } from "../core/clock.js";

// A phone repeats an edit as soon as it has a signal. One that comes later still is merged by
// its time, like any other.
const REMEMBERED_MS = 90 * DAY_MS;

/** Notes that an edit is being made. Gives false if it was made before. */
export async function noteEdit(tx, userId, editId, now) {
    const added = await tx.run(
        "insert into item_edits (user_id, id, received_at) values ($1, $2, $3) on conflict do nothing",
        [userId, editId, now],
    );
    return added === 1;
}

export function forgetOldEdits(db, now) {
    return db.run("delete from item_edits where received_at < $1", [
        shifted(now, -REMEMBERED_MS),
    ]);
}
