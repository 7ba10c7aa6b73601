import { signedOut } from "../core/refusal.js";

const lastInLine = new Map();

/** Reads those of the users that exist, and makes their other writers wait for this transaction. */
export function lockUsers(tx, userIds) {
    return tx.rows(
        "select * from users where id = any($1) order by id for no key update",
        [userIds],
    );
}

/**
 * Runs `work(tx, user)` in a transaction with the user locked. An account's requests wait in line
 * here first: waiting in the database, they would hold the connections that other accounts need.
 */
export function withUserLocked(db, userId, work) {
    const run = () =>
        db.transaction(async tx => {
            const [user] = await lockUsers(tx, [userId]);
            if (!user) throw signedOut();
            return work(tx, user);
        });

    const ahead = lastInLine.get(userId) ?? Promise.resolve();
    const turn = ahead.then(run, run);
    lastInLine.set(userId, turn);
    return turn.finally(() => {
        if (lastInLine.get(userId) === turn) lastInLine.delete(userId);
    });
}
