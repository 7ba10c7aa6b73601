import { accountDeleted } from "../core/refusal.js";
import { takingTurns } from "../core/takingTurns.js";

const inTurn = takingTurns();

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
    return inTurn(userId, () =>
        db.transaction(async tx => {
            const [user] = await lockUsers(tx, [userId]);
            if (!user) throw accountDeleted();
            return work(tx, user);
        }),
    );
}
